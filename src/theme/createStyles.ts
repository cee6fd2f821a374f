import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type Theme, useTheme } from './theme';

/** Returns a hook that gives the current theme's styles. `buildStyles` runs once per theme. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};

  return function useStyles(): Styles {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= buildStyles(theme));
  };
}
