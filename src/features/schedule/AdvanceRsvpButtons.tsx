import { type ReactNode, useState } from 'react';

import type { EventSummary, RsvpRequest } from '@/api';
import { Button, ButtonRow, useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch } from '@/store/hooks';
import { commandQueued } from '@/store/outbox/slice';
import { formatCount } from '@/utils/numbers';
import { ReleaseSpotSheet } from '@/widgets/ReleaseSpotSheet';

interface AdvanceRsvpButtonsProps {
  events: EventSummary[];
  onAnswered: () => void;
}

export function AdvanceRsvpButtons({ events, onAnswered }: AdvanceRsvpButtonsProps): ReactNode {
  const dispatch = useAppDispatch();
  const groupId = useGroup().id;
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const eventsWithSlot = events.filter(({ myRsvp }) => myRsvp.courtNumber !== null);
  const isEmpty = events.length === 0;
  const countSuffix = isEmpty ? '' : ` for ${events.length}`;

  function sendAnswer(answer: RsvpRequest['answer']): void {
    const eventIds = events.map(({ id }) => id);
    dispatch(commandQueued({ kind: 'advanceRsvp', groupId, eventIds, answer }));
    showToast(
      `Answered ${answer === 'in' ? 'In' : 'Out'} for ${formatCount(events.length, 'week')}`,
    );
    onAnswered();
  }

  function requestOut(): void {
    if (eventsWithSlot.length > 0) setIsConfirming(true);
    else sendAnswer('out');
  }

  return (
    <>
      <ButtonRow>
        <Button label={`In${countSuffix}`} disabled={isEmpty} onPress={() => sendAnswer('in')} />
        <Button
          label={`Out${countSuffix}`}
          variant="neutral"
          disabled={isEmpty}
          onPress={requestOut}
        />
      </ButtonRow>
      <ReleaseSpotSheet
        events={eventsWithSlot}
        visible={isConfirming}
        onConfirm={() => sendAnswer('out')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
