import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';

import type { EventDetail } from '@/api';
import { Button, Card, Icon, Row, Text } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';
import { createStyles, spacing } from '@/theme';
import { CancelEventSheet } from '@/widgets/CancelEventSheet';

import { type CaptainAction, getNextStep, listCaptainActions } from './captainSteps';

interface CaptainActionsProps {
  event: EventDetail;
  currentTime: number;
}

export function CaptainActions({ event, currentTime }: CaptainActionsProps): ReactNode {
  const styles = useStyles();
  const { callSubs, isCallingSubs, remindMembers, isReminding } = useEventMessages(event.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const nextStep = getNextStep(event, currentTime);
  const otherActions = listCaptainActions(event, currentTime).filter(
    (action) => action !== nextStep.action,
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
    cancel: { label: 'Cancel event', variant: 'dangerTonal', onPress: () => setIsCancelling(true) },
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
      <Row wrap style={styles.grid}>
        {otherActions.map((action) => (
          <Button
            key={action}
            variant="tonal"
            {...buttons[action]}
            icon={undefined}
            compact
            style={[styles.gridButton, action === 'results' && styles.fullWidthButton]}
          />
        ))}
      </Row>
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
