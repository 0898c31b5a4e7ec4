import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { buildTheme, type Theme } from './build-theme';

export const ThemeContext = createContext(buildTheme('dark'));

export const useTheme = (): Theme => use(ThemeContext);

let latestTheme: Theme | undefined;

/** A hook for styles that depend on the theme, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  create: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  function stylesFor(theme: Theme): Styles {
    latestTheme = theme;
    if (!cache.has(theme)) cache.set(theme, StyleSheet.create(create(theme)));
    return cache.get(theme)!;
  }
  // A screen's code is loaded ahead of the tap that opens it, and so its styles are built then.
  if (latestTheme) stylesFor(latestTheme);
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
