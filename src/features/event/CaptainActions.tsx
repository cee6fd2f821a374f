import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';

import type { EventDetail } from '@/api';
import { Button, Card, Icon, Row, Text } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';
import { CancelEventSheet } from '@/widgets/CancelEventSheet';

import { type CaptainAction, getNextStep, listCaptainActions } from './captainSteps';

interface CaptainActionsProps {
  event: EventDetail;
  currentTime: number;
}

export function CaptainActions({ event, currentTime }: CaptainActionsProps): ReactNode {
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
        <Text variant="bodySmall" weight="semibold" style={{ flex: 1 }}>
          {nextStep.hint}
        </Text>
      </Row>
      {nextStep.action && <Button {...buttons[nextStep.action]} />}
      <Row wrap>
        {otherActions.map((action) => (
          <Button
            key={action}
            variant="neutral"
            {...buttons[action]}
            icon={undefined}
            compact
            style={{ flexGrow: 1, minWidth: '40%' }}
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
