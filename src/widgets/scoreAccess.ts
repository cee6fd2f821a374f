import type { EventHeader, GroupListItem, PublishedCourt } from '@/api';
import { countSpots } from '@/utils/matchSides';

/** `enter` and `replace` submit a score for approval. `correct` approves it at once. */
export type ScoreAction = 'enter' | 'replace' | 'correct';

export function isCourtFull(event: EventHeader, court: PublishedCourt): boolean {
  return court.players.length === countSpots(1, event.playType);
}

/** Returns what the user may do with the score of `court`, or null if they can only read it. */
export function getScoreAction(
  event: EventHeader,
  court: PublishedCourt,
  { myMemberId, myRole }: Pick<GroupListItem, 'myMemberId' | 'myRole'>,
): ScoreAction | null {
  const isCaptain = myRole === 'captain';
  const isOnCourt = court.players.some(({ id }) => id === myMemberId);
  if (event.state === 'cancelled' || !isCourtFull(event, court)) return null;
  if (!isCaptain && !isOnCourt) return null;

  const { result } = court;
  if (!result || result.state === 'rejected') return 'enter';
  if (result.state === 'pending' && result.submittedBy.id === myMemberId) return 'replace';
  return isCaptain ? 'correct' : null;
}
