import { type ReactNode, useState } from 'react';

import { Button, ButtonRow, HeroCard, IconButton, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useShareInvite } from '@/hooks/useShareInvite';
import { createStyles, maxFontScale, spacing } from '@/theme';

import { QrCodeSheet } from './QrCodeSheet';
import { RegenerateCodeSheet } from './RegenerateCodeSheet';

export function InviteCodeCard(): ReactNode {
  const styles = useStyles();
  const { inviteCode } = useGroup();
  const shareInvite = useShareInvite();
  const [openSheet, setOpenSheet] = useState<'qrCode' | 'regenerate' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <HeroCard overline="Invite code">
      <Row justify="space-between" style={styles.codeRow}>
        <Text
          selectable
          variant="display"
          color="onHero"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.code}
        >
          {inviteCode}
        </Text>
        <IconButton
          icon="refresh"
          label="Get a new code"
          color="onHero"
          onPress={() => setOpenSheet('regenerate')}
        />
      </Row>
      <ButtonRow>
        <Button label="Share" icon="share-outline" variant="accent" onPress={shareInvite} />
        <Button
          label="QR code"
          icon="qr-code"
          variant="onHeroTranslucent"
          onPress={() => setOpenSheet('qrCode')}
        />
      </ButtonRow>
      <QrCodeSheet visible={openSheet === 'qrCode'} onClose={closeSheet} />
      <RegenerateCodeSheet visible={openSheet === 'regenerate'} onClose={closeSheet} />
    </HeroCard>
  );
}

const useStyles = createStyles(() => ({
  // The margins offset the padding of the button's touch target.
  codeRow: { marginTop: -spacing.sm, marginRight: -spacing.md },
  code: { letterSpacing: 6 },
}));
