import type { ReactNode } from 'react';

import { Card, CourtDiagram, Pill, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { sideSizes } from '@/utils/matchSides';
import type { CourtSide } from '@/utils/scores';
import { MemberChip } from '@/widgets/MemberChip';

import type { BoardCourt, BoardLocation } from './board';
import { describeMovement, describeWithdrawals, listEarnedCourtHints } from './boardLabels';
import { useEditor } from './EditorContext';
import {
  getPlayerAt,
  hasRepeatedPair,
  listCourtPlayers,
  listWithdrawnPlayers,
} from './editorSelectors';
import { SwappableChip } from './SwappableChip';

const repeatLabels = { singles: 'Same match as last week', doubles: 'Same pair as last week' };

interface CourtCardProps {
  court: BoardCourt;
}

function CourtStatus({ court }: CourtCardProps): ReactNode {
  const { state } = useEditor();
  if (court.isLocked) return <Pill icon="lock-closed" label="Score entered" />;
  if (hasRepeatedPair(state, court))
    return <Pill tone="warning" label={repeatLabels[state.draft.event.playType]} />;

  const movement = describeMovement(court.courtNumber, listCourtPlayers(state, [court]));
  if (movement === null) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {movement}
    </Text>
  );
}

export function CourtCard({ court }: CourtCardProps): ReactNode {
  const { sport } = useGroup();
  const { state } = useEditor();
  const { courtNumber } = court;
  const { playType } = state.draft.event;
  const withdrawnPlayers = listWithdrawnPlayers(state, [court]);
  const hints =
    state.draft.assignRule === 'manual' && !court.isLocked
      ? listEarnedCourtHints(courtNumber, listCourtPlayers(state, [court]))
      : [];

  function renderSlot(side: CourtSide, position: number): ReactNode {
    const slotIndex = position + (side === 'a' ? 0 : sideSizes[playType]);
    const location: BoardLocation = { type: 'slot', courtNumber, slotIndex };
    if (court.isLocked) return <MemberChip player={getPlayerAt(state, location)} />;
    return <SwappableChip location={location} />;
  }

  return (
    <Card aria-label={`Court ${courtNumber}`}>
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" weight="semibold">
          Court {courtNumber}
        </Text>
        <CourtStatus court={court} />
      </Row>
      <CourtDiagram sport={sport} playType={playType} renderSlot={renderSlot} />
      {withdrawnPlayers.length > 0 && (
        <Text variant="caption" weight="medium" color="error">
          {describeWithdrawals(withdrawnPlayers)}
        </Text>
      )}
      {hints.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {hints.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
