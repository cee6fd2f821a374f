import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Footer } from './Footer';

export interface ScreenProps {
  header?: ReactNode;
  /** Actions to pin in a `Footer`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen without padding or scrolling, for content that brings its own list. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
