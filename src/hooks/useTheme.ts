import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from '../domain/theme';

export const ThemeContext = createContext<Theme>(createTheme('light', 1, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme and shared by all instances. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
