import type { PropsWithChildren, ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider,
} from 'react-native-safe-area-context';

/** Without `initialMetrics`, the provider renders nothing until the first native measurement. */
export function SafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <NativeSafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </NativeSafeAreaProvider>
  );
}
