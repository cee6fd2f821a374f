import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { EventDetail, PublishedCourt } from '@/api';
import {
  Card,
  CourtDiagram,
  CourtThumbnail,
  ListCard,
  ListRow,
  Pill,
  Row,
  Text,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import type { EventPhase } from '@/utils/eventPhase';
import { formatCount } from '@/utils/numbers';
import type { CourtSide } from '@/utils/scores';
import { CourtResult } from '@/widgets/CourtResult';
import { MemberChip } from '@/widgets/MemberChip';

function hasPlayer(court: PublishedCourt, memberId: number): boolean {
  return court.players.some(({ id }) => id === memberId);
}

function PublishedCourtCard({
  event,
  court,
}: {
  event: EventDetail;
  court: PublishedCourt;
}): ReactNode {
  const { id: groupId, sport, myMemberId } = useGroup();
  const title = `Court ${court.courtNumber}`;

  function renderSlot(side: CourtSide, position: number): ReactNode {
    const memberId = (side === 'a' ? court.sideA : court.sideB)[position];
    const player = court.players.find(({ id }) => id === memberId);
    if (!player) return <MemberChip player={null} />;
    return (
      <MemberChip
        player={player}
        onPress={() => router.push(`/groups/${groupId}/members/${player.id}`)}
      />
    );
  }

  return (
    <Card aria-label={title}>
      <Row justify="space-between">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {hasPlayer(court, myMemberId) && <Pill label="Your court" tone="success" />}
      </Row>
      <CourtDiagram sport={sport} playType={event.playType} renderSlot={renderSlot} />
      <CourtResult event={event} court={court} />
    </Card>
  );
}

export function PublishedCourtList({
  event,
  phase,
}: {
  event: EventDetail;
  phase: EventPhase;
}): ReactNode {
  const { sport, myMemberId } = useGroup();
  if (event.courts.length > 0) {
    const ownCourts = event.courts.filter((court) => hasPlayer(court, myMemberId));
    const otherCourts = event.courts.filter((court) => !hasPlayer(court, myMemberId));
    return [...ownCourts, ...otherCourts].map((court) => (
      <PublishedCourtCard key={court.id} event={event} court={court} />
    ));
  }
  return (
    <ListCard>
      <ListRow
        leading={<CourtThumbnail sport={sport} />}
        title={formatCount(event.courtCount, `${event.playType} court`)}
        subtitle={
          phase === 'ended'
            ? 'No courts were published for this event.'
            : 'See who plays where once a captain publishes the courts.'
        }
      />
    </ListCard>
  );
}
