import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { EventDetail } from '@/api';
import { Button, Card, Icon, Row, Text, TextLink } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';
import { createStyles, maxFontScale, spacing } from '@/theme';
import { CancelEventSheet } from '@/widgets/CancelEventSheet';

import { type CaptainAction, getNextStep, listCaptainActions } from './captainSteps';

const minButtonWidth = 110;

interface CaptainActionsProps {
  event: EventDetail;
  currentTime: number;
}

export function CaptainActions({ event, currentTime }: CaptainActionsProps): ReactNode {
  const styles = useStyles();
  const { callSubs, isCallingSubs, remindMembers, isReminding } = useEventMessages(event.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const nextStep = getNextStep(event, currentTime);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale.content);
  const actions = listCaptainActions(event, currentTime);
  const gridActions = actions.filter(
    (action) => action !== nextStep.action && action !== 'change' && action !== 'cancel',
  );

  function openScreen(name: string): void {
    router.push(`/groups/${event.groupId}/events/${event.id}/${name}`);
  }

  const buttons: Record<CaptainAction, ComponentProps<typeof Button>> = {
    assign: { label: 'Assign courts', icon: 'grid-outline', onPress: () => openScreen('courts') },
    callSubs: {
      label: 'Call subs',
      icon: 'megaphone-outline',
      loading: isCallingSubs,
      onPress: callSubs,
    },
    remind: {
      label: 'Remind now',
      icon: 'alarm-outline',
      loading: isReminding,
      onPress: remindMembers,
    },
    results: {
      label: 'Enter/approve results',
      icon: 'checkmark-done',
      onPress: () => openScreen('results'),
    },
    change: { label: 'Change event', onPress: () => openScreen('edit') },
    cancel: { label: 'Cancel event', onPress: () => setIsCancelling(true) },
  };

  return (
    <Card aria-label="Captain’s actions">
      <Row>
        <Icon name="shield-checkmark-outline" size={18} color="primary" />
        <Text variant="bodySmall" weight="semibold" style={styles.hint}>
          {nextStep.hint}
        </Text>
      </Row>
      {nextStep.action && <Button {...buttons[nextStep.action]} />}
      {gridActions.length > 0 && (
        <Row wrap style={styles.grid}>
          {gridActions.map((action) => (
            <Button
              key={action}
              {...buttons[action]}
              variant="tonal"
              icon={undefined}
              compact
              style={[
                styles.gridButton,
                action === 'results' && styles.fullWidthButton,
                { minWidth: minButtonWidth * fontScale },
              ]}
            />
          ))}
        </Row>
      )}
      {actions.includes('cancel') && (
        <Row justify={actions.includes('change') ? 'space-between' : 'center'} wrap>
          {actions.includes('change') && <TextLink {...buttons.change} />}
          <TextLink {...buttons.cancel} color="error" />
        </Row>
      )}
      <CancelEventSheet
        event={event}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  hint: { flex: 1 },
  grid: { alignItems: 'stretch' },
  gridButton: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
  fullWidthButton: { flexBasis: '100%' },
}));
