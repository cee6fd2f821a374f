import type { ReactNode } from 'react';

import type { ScoreRequest } from '@/api';
import { ScoreLines } from '@/components';
import {
  getMemberSide,
  getSidePlayers,
  listPlayerNames,
  type MatchSides,
} from '@/utils/matchSides';
import { type CourtSide, getWinningSide } from '@/utils/scores';

const winnerSuffixes = { completed: '', retired: '', walkover: ' (walkover)' };
const loserSuffixes = { completed: '', retired: ' (retired)', walkover: '' };

interface MatchScoreProps {
  sides: MatchSides;
  score: Omit<ScoreRequest, 'clientId'>;
  /** The member who reads as "You". */
  myMemberId: number;
  topSide?: CourtSide;
}

export function MatchScore({
  sides,
  score: { sets, tiebreak, outcome = 'completed' },
  myMemberId,
  topSide = getMemberSide(sides, myMemberId),
}: MatchScoreProps): ReactNode {
  const winner = getWinningSide(sets);

  function formatSideName(side: CourtSide): string {
    const names = listPlayerNames(getSidePlayers(sides, side), myMemberId);
    return names.join(' & ') + (side === winner ? winnerSuffixes : loserSuffixes)[outcome];
  }

  return (
    <ScoreLines
      sideAName={formatSideName('a')}
      sideBName={formatSideName('b')}
      sets={sets}
      tiebreak={tiebreak}
      winner={winner}
      topSide={topSide}
    />
  );
}
