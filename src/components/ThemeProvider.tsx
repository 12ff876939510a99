import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme } from '../domain/theme';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';

interface ThemeProviderProps {
  /** Replaces the stored text scale, to preview another one. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ textScale, children }: ThemeProviderProps): ReactNode {
  const { systemFontScale } = useServices();
  const systemScale = useSyncExternalStore(systemFontScale.subscribe, systemFontScale.getScale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useAppStore('settings', ({ theme }) =>
    theme === 'system' ? systemScheme : theme,
  );
  const appScale = useAppStore('settings', (settings) => textScale ?? settings.textScale);

  // Style sheets are cached by the theme's identity.
  const theme = useMemo(
    () => createTheme(scheme, appScale, systemScale),
    [scheme, appScale, systemScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
