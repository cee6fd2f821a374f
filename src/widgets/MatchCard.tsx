import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlayedMatch } from '@/api';
import { Card, Pill, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { formatEventDate } from '@/utils/eventTimes';
import { getMemberSide } from '@/utils/matchSides';
import { getWinningSide } from '@/utils/scores';

import { MatchScore } from './MatchScore';

interface MatchCardProps {
  match: PlayedMatch;
}

function OutcomePill({ match, isWin }: MatchCardProps & { isWin: boolean }): ReactNode {
  const { courtNumber, nextCourtNumber } = match;
  const outcome = isWin ? 'Won' : 'Lost';
  const tone = isWin ? 'success' : 'error';
  if (nextCourtNumber === null || nextCourtNumber === courtNumber) {
    return <Pill label={outcome} tone={tone} />;
  }
  const direction = nextCourtNumber < courtNumber ? 'up' : 'down';
  return (
    <Pill
      label={`${outcome} · ${direction} to court ${nextCourtNumber}`}
      tone={tone}
      icon={`arrow-${direction}`}
    />
  );
}

/** An approved match, from the side of `match.memberId`. */
export function MatchCard({ match }: MatchCardProps): ReactNode {
  const group = useGroup();
  const { event, courtNumber, memberId, result } = match;
  const side = getMemberSide(match, memberId);
  const isWin = getWinningSide(result.sets) === side;
  const isInGroup = event.groupId === group.id;
  // Only the user's own record holds matches of other groups.
  const myMemberId = isInGroup ? group.myMemberId : memberId;

  return (
    <Card
      highlighted={isWin}
      onPress={isInGroup ? () => router.push(`/groups/${group.id}/events/${event.id}`) : undefined}
    >
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="caption" color="onSurfaceVariant">
          {formatEventDate(event.startsAt)} · Court {courtNumber}
        </Text>
        <OutcomePill match={match} isWin={isWin} />
      </Row>
      <MatchScore sides={match} score={result} myMemberId={myMemberId} topSide={side} />
      <Text variant="caption" color="onSurfaceVariant">
        {event.seriesName}
        {match.countsInStandings ? '' : ' · played as a sub, not in the standings'}
      </Text>
    </Card>
  );
}
