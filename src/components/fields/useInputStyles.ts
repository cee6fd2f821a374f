import type { TextInputProps } from 'react-native';

import {
  createStyles,
  fontFamilies,
  maxFontScale,
  minTouchTarget,
  radii,
  spacing,
  typeScale,
  useTheme,
} from '@/theme';

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: minTouchTarget + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceVariant },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minTouchTarget,
    padding: spacing.md,
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

type ThemedInputProps = Pick<
  TextInputProps,
  'cursorColor' | 'keyboardAppearance' | 'maxFontSizeMultiplier' | 'placeholderTextColor'
>;

export function useThemedInputProps(): ThemedInputProps {
  const { scheme, colors } = useTheme();
  return {
    cursorColor: colors.primary,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: maxFontScale.content,
    placeholderTextColor: colors.placeholder,
  };
}
