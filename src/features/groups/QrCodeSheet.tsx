import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { QrCode } from './QrCode';

interface QrCodeSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function QrCodeSheet(props: QrCodeSheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, inviteCode, inviteUrl } = useGroup();
  return (
    <BottomSheet {...props} title="Scan to join">
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.frame}>
        <QrCode value={inviteUrl} size={216} color={colors.onAccent} />
      </View>
      <Text selectable variant="headline" align="center" style={styles.code}>
        {inviteCode}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        Players point their phone’s camera here to join {name}.
      </Text>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Scanners need dark modules and a light quiet zone, also in the dark theme.
  frame: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.hero,
    backgroundColor: colors.heroControl,
  },
  code: { letterSpacing: 6 },
}));
