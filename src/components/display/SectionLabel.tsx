import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Text, type TextProps } from './Text';

export function SectionLabel({
  style,
  children,
}: Pick<TextProps, 'style' | 'children'>): ReactNode {
  return (
    <Text
      role="heading"
      variant="overline"
      color="onSurfaceVariant"
      style={[{ marginTop: spacing.xs }, style]}
    >
      {children}
    </Text>
  );
}
