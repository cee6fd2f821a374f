import type { EditableEvent, SeriesUpdateResponse } from '@/api';
import { countSpots } from '@/utils/matchSides';
import { formatCount } from '@/utils/numbers';

export function describeSeriesUpdate({
  changedEventCount,
  unchangedEventCount,
}: SeriesUpdateResponse): string {
  if (changedEventCount === 0) return 'Series saved. No events changed.';
  const changedText = `Series saved. ${formatCount(changedEventCount, 'event')} changed`;
  return unchangedEventCount === 0
    ? `${changedText}.`
    : `${changedText}, ${unchangedEventCount} didn’t.`;
}

/** Says what giving a future `event` `courtCount` courts means for its players, if anything. */
export function describeCourtCountChange(event: EditableEvent, courtCount: number): string | null {
  const { playType, playingCount, waitlistedCount } = event;
  const difference = Math.min(waitlistedCount, countSpots(courtCount, playType) - playingCount);
  if (difference === 0) return null;
  const players = formatCount(Math.abs(difference), 'player');
  return difference > 0
    ? `${players} on the waitlist will get a spot.`
    : `${players} will move to the waitlist.`;
}
