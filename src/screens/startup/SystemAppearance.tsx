import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

/** Applies the theme to what the system draws, and hides the splash screen once mounted. */
export function SystemAppearance({ children }: { children: ReactNode }): ReactNode {
  const { appState, systemUi } = useServices();
  const { scheme, colors } = useTheme();
  const preference = useAppStore('settings', (settings) => settings.theme);

  useEffect(() => {
    systemUi.applyTheme(preference, colors.background);
    // After a background launch, iOS has no window until the app first becomes active.
    return appState.subscribe((status) => {
      if (status === 'active') systemUi.applyTheme(preference, colors.background);
    });
  }, [appState, systemUi, preference, colors]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
