import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, maxFontScale } from '@/theme';

/** Gives its buttons equal widths, and stacks them at large font scales. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (fontScale > maxFontScale.compact) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(() => ({
  column: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cell: { flex: 1 },
}));
