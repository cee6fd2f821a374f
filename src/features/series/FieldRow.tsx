import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

const minFieldWidth = 150;

/** Puts fields side by side, or stacks them on a narrow screen and at large font scales. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg }}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
