import type { ScorePair } from '@/api';
import { getSidePlayers, listPlayerNames, type MatchSides } from '@/utils/matchSides';
import { getFirstName } from '@/utils/names';
import {
  countSetsWon,
  type CourtSide,
  getOpposingSide,
  getWinningSide,
  preventScoreBreaks,
} from '@/utils/scores';

import type { Score } from './entryReducer';

/** "6–4 3–6 [10–8]", with the games of `side` first. */
export function formatScore({ sets, tiebreak }: Score, side: CourtSide): string {
  function formatPair(pair: ScorePair): string {
    return `${pair[side]}–${pair[getOpposingSide(side)]}`;
  }
  const parts = sets.map(formatPair);
  if (tiebreak) parts.splice(-1, 1, `[${formatPair(tiebreak)}]`);
  return preventScoreBreaks(parts.join(' '));
}

/** "You and Jonas win 2–1". `sets` must be a valid score. */
export function describeWinner(sets: ScorePair[], sides: MatchSides, myMemberId: number): string {
  const winner = getWinningSide(sets) ?? 'a';
  const players = getSidePlayers(sides, winner);
  const names = listPlayerNames(players, myMemberId, getFirstName).join(' and ');
  const verb = players.length === 1 && players[0]?.id !== myMemberId ? 'wins' : 'win';
  const lostSetCount = countSetsWon(sets, getOpposingSide(winner));
  return `${names} ${verb} ${countSetsWon(sets, winner)}–${lostSetCount}`;
}
