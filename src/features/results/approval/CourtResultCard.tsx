import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { EventHeader, PublishedCourt } from '@/api';
import { Card, Divider, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectResultItem, selectVisibleResult } from '@/store/outbox/results';
import { cardPadding, spacing } from '@/theme';
import { getCourtSides } from '@/utils/matchSides';
import { CourtResult } from '@/widgets/CourtResult';
import { MatchScore } from '@/widgets/MatchScore';
import { isCourtFull } from '@/widgets/scoreAccess';

import { DecisionButtons } from './DecisionButtons';
import { SubCountsRow } from './SubCountsRow';

interface CourtResultCardProps {
  event: EventHeader;
  court: PublishedCourt;
}

export function CourtResultCard({ event, court }: CourtResultCardProps): ReactNode {
  const { myMemberId, myRole } = useGroup();
  const item = useAppSelector((state) => selectResultItem(state, court.id));
  const result = useAppSelector((state) => selectVisibleResult(state, court));
  const isCaptain = myRole === 'captain';
  const isFull = isCourtFull(event, court);
  const editableSubs = isCaptain && isFull ? court.players.filter(({ isSub }) => isSub) : [];

  return (
    <Card padded={false} aria-label={`Court ${court.courtNumber}`}>
      <View style={{ gap: spacing.sm, padding: cardPadding }}>
        <Text role="heading" weight="semibold">
          Court {court.courtNumber}
        </Text>
        {!isFull && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            Short of players, so there’s no score.
          </Text>
        )}
        {isFull && !result && !item && (
          <MatchScore sides={getCourtSides(court)} score={{ sets: [] }} myMemberId={myMemberId} />
        )}
        <CourtResult event={event} court={court} />
        {isCaptain && result?.state === 'pending' && <DecisionButtons result={result} />}
      </View>
      {editableSubs.map((sub) => (
        <Fragment key={sub.id}>
          <Divider />
          <SubCountsRow eventId={event.id} assignmentId={court.id} sub={sub} />
        </Fragment>
      ))}
    </Card>
  );
}
