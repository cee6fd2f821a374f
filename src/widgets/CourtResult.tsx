import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventHeader, PublishedCourt, ResultResponse } from '@/api';
import { Banner, Button, Divider, Pill, Row, TextLink } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectResultItem, selectVisibleResult } from '@/store/outbox/results';
import { itemDiscarded } from '@/store/outbox/slice';
import { spacing } from '@/theme';
import { getCourtSides } from '@/utils/matchSides';
import { preventScoreBreaks } from '@/utils/scores';

import { MatchScore } from './MatchScore';
import { OutboxStatus } from './OutboxStatus';
import { getScoreAction } from './scoreAccess';

const statePills = {
  pending: { label: 'Pending approval', tone: 'warning', icon: 'hourglass-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'close' },
} as const satisfies Record<ResultResponse['state'], object>;

interface CourtResultProps {
  event: EventHeader;
  court: PublishedCourt;
}

/** The stored and the unsent score of `court`, with the action that the user can take on it. */
export function CourtResult({ event, court }: CourtResultProps): ReactNode {
  const group = useGroup();
  const dispatch = useAppDispatch();
  const item = useAppSelector((state) => selectResultItem(state, court.id));
  const action = getScoreAction(event, court, group);
  const result = useAppSelector((state) => selectVisibleResult(state, court));
  if (!result && !item && !action) return null;

  function openEntry(): void {
    router.push(`/groups/${group.id}/events/${event.id}/score/${court.id}`);
  }

  const scoreProps = { sides: getCourtSides(court), myMemberId: group.myMemberId };
  const editLink = <TextLink label="Edit score" onPress={openEntry} />;

  return (
    <View style={{ gap: spacing.sm }}>
      {item && (
        <>
          <MatchScore {...scoreProps} score={item.command.request} />
          <Row justify="space-between" wrap>
            <OutboxStatus item={item} />
            {action && editLink}
            {!action && item.status === 'refused' && (
              <TextLink label="Discard" onPress={() => dispatch(itemDiscarded(item.id))} />
            )}
          </Row>
          {item.refusalMessage ? (
            <Banner tone="error" message={preventScoreBreaks(item.refusalMessage)} />
          ) : null}
        </>
      )}
      {item && result && <Divider />}
      {result && (
        <>
          <MatchScore {...scoreProps} score={result} />
          <Row justify="space-between" wrap>
            <Pill {...statePills[result.state]} />
            {!item && action && action !== 'enter' && editLink}
          </Row>
          {result.rejectReason ? <Banner tone="warning" message={result.rejectReason} /> : null}
        </>
      )}
      {!item && action === 'enter' && (
        <Button label="Enter score" variant="tonal" icon="create-outline" onPress={openEntry} />
      )}
    </View>
  );
}
