import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { buildTheme, type Theme } from './build-theme';

export const ThemeContext = createContext(buildTheme('dark'));

export const useTheme = (): Theme => use(ThemeContext);

/** A hook for styles that depend on the theme, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  create: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!cache.has(theme)) cache.set(theme, StyleSheet.create(create(theme)));
    return cache.get(theme)!;
  };
}
