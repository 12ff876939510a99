import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from './components/overlays/OverlayHost';
import { ThemeProvider } from './components/ThemeProvider';
import { StoresContext } from './hooks/useAppStore';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { LockGate } from './screens/lock/LockGate';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { StartupGate } from './screens/startup/StartupGate';
import { getAppInstance } from './stores/appInstance';
import type { AppDependencies } from './types/appDependencies';

function AppContent(): ReactNode {
  return (
    <ThemeProvider>
      <StartupGate>
        <LockGate>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <OverlayHost>
              <AppNavigator />
            </OverlayHost>
          </ErrorBoundary>
        </LockGate>
      </StartupGate>
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const { services, stores } = getAppInstance(dependencies);
  const [queryClient] = useState(() => new QueryClient());
  const { SafeAreaProvider } = dependencies;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <AppContent />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
