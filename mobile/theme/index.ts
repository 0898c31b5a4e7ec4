export { buildTheme, withAlpha, type Scheme, type Theme, type Tone } from './build-theme';
export * from './scales';
export * from './type';
export { ThemeContext, themedStyles, useTheme } from './use-theme';
