import type { ReactNode } from 'react';

import type { EventDetail } from '@/api';
import { Icon, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useRsvp } from '@/hooks/useRsvp';
import type { EventPhase } from '@/utils/eventPhase';
import { OutboxStatus } from '@/widgets/OutboxStatus';
import { describeQueueStatus } from '@/widgets/queueStatus';
import { RsvpButtons } from '@/widgets/RsvpButtons';

import { answeredByCaptainText } from './attendeeText';

function ClosedNotice({ isCancelled }: { isCancelled: boolean }): ReactNode {
  return (
    <Row justify="center">
      <Icon name={isCancelled ? 'close-circle-outline' : 'lock-closed-outline'} size={16} />
      <Text variant="bodySmall" color="onSurfaceVariant" style={{ flexShrink: 1 }}>
        {isCancelled ? 'This event was cancelled' : 'Answers are closed'}
      </Text>
    </Row>
  );
}

export function RsvpFooter({ event, phase }: { event: EventDetail; phase: EventPhase }): ReactNode {
  const { rsvp, unsentItem } = useRsvp(event);
  const isOpen = phase === 'upcoming';
  const queueStatus = describeQueueStatus(rsvp);
  const { myMemberId } = useGroup();
  const attendee = event.attendees.find(({ id }) => id === myMemberId);
  const isAnsweredByCaptain = attendee?.isAnsweredByCaptain && attendee.rsvp.answer === rsvp.answer;
  return (
    <>
      {unsentItem && (
        <Row>
          <Text
            variant="bodySmall"
            color={unsentItem.refusalMessage ? 'error' : 'onSurfaceVariant'}
            style={{ flex: 1 }}
          >
            {unsentItem.refusalMessage ?? 'Saved on your phone.'}
          </Text>
          <OutboxStatus item={unsentItem} />
        </Row>
      )}
      {isOpen && rsvp.answer === 'none' && (
        <Text variant="caption" weight="medium" color="onSurfaceVariant" align="center">
          Are you playing?
        </Text>
      )}
      {isOpen && isAnsweredByCaptain && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {answeredByCaptainText}
        </Text>
      )}
      {isOpen && queueStatus && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {queueStatus}
        </Text>
      )}
      {isOpen ? (
        <RsvpButtons event={event} surface="footer" />
      ) : (
        <ClosedNotice isCancelled={phase === 'cancelled'} />
      )}
    </>
  );
}
