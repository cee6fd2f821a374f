export { avatarColors, type ColorToken, shadows } from './colors';
export { createStyles } from './createStyles';
export { fontAssets } from './fontAssets';
export { useTheme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export * from './tones';
export * from './typography';
