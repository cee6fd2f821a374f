// Paper's Babel plugin has no mapping for MD3DarkTheme, whose import would bundle every component.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fontFamilies } from './typography';

/** Overrides every MD3 colour role, because the defaults are tinted purple. */
export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.accent,
      onTertiaryContainer: colors.onAccent,
      onBackground: colors.onSurface,
      onErrorContainer: colors.error,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
