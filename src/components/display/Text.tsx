import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import {
  type ColorToken,
  fontFamilies,
  type FontWeight,
  maxFontScale,
  type TextVariant,
  typeScale,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that scores align in columns. */
  tabular?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale.content}
      {...textProps}
      style={[
        typeScale[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
