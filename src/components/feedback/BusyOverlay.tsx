import type { ReactNode } from 'react';
import { View } from 'react-native';
import SpinnerOverlay from 'react-native-loading-spinner-overlay';

import { createStyles, radii, spacing, useTheme } from '@/theme';

import { Text } from '../display/Text';
import { Spinner } from './Spinner';

interface BusyOverlayProps {
  visible: boolean;
  message: string;
}

/** Blocks the whole screen during a save that must not be interrupted. */
export function BusyOverlay({ visible, message }: BusyOverlayProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    // The default key is the current time, which remounts the content on every render.
    <SpinnerOverlay spinnerKey="busy" visible={visible} overlayColor={colors.backdrop}>
      <View style={styles.container}>
        <View style={styles.panel}>
          <Spinner size="large" />
          <Text weight="semibold" align="center">
            {message}
          </Text>
        </View>
      </View>
    </SpinnerOverlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
  panel: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
}));
