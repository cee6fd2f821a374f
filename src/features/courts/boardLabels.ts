import type { DraftPlayer, PlayType } from '@/api';
import { joinDetails } from '@/utils/labels';
import { sideSizes } from '@/utils/matchSides';
import { formatCount } from '@/utils/numbers';

import { type BoardCourt, type BoardLocation, countOpenSlots } from './board';

/** [1, 2, 3] → "1, 2 and 3". */
function formatList(items: (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "2 stay · 2 moved up", or null if none of `players` took part in the latest ladder event. */
export function describeMovement(courtNumber: number, players: DraftPlayer[]): string | null {
  const previousNumbers = players.flatMap((player) => player.previousCourtNumber ?? []);
  if (previousNumbers.length === 0) return null;

  const stayCount = previousNumbers.filter((previous) => previous === courtNumber).length;
  const upCount = previousNumbers.filter((previous) => previous > courtNumber).length;
  const downCount = previousNumbers.filter((previous) => previous < courtNumber).length;
  const joinCount = players.length - previousNumbers.length;
  return joinDetails(
    stayCount > 0 && formatCount(stayCount, 'stays', 'stay'),
    upCount > 0 && `${upCount} moved up`,
    downCount > 0 && `${downCount} moved down`,
    joinCount > 0 && formatCount(joinCount, 'joins', 'join'),
  );
}

export function describePartialCourts(courts: BoardCourt[]): string {
  const openCount = countOpenSlots(courts);
  const shortfall = openCount === 1 ? 'one player' : `${openCount} players`;
  const courtNumbers = formatList(courts.map((court) => court.courtNumber));
  return courts.length === 1
    ? `Court ${courtNumbers} is ${shortfall} short`
    : `Courts ${courtNumbers} are ${shortfall} short`;
}

export function describeEmptyCourts(courtCount: number): string {
  return `${formatCount(courtCount, 'court has', 'courts have')} no players`;
}

export function describeWithdrawals(players: DraftPlayer[]): string {
  const names = formatList(players.map((player) => player.displayName));
  return `${names} ${players.length === 1 ? 'is' : 'are'} no longer playing`;
}

export function describeAutoFill(slotCount: number): string {
  const outcome =
    slotCount === 1
      ? 'the next player in line gets an open spot'
      : `the next ${slotCount} players in line get an open spot each`;
  return `When you publish, ${outcome}. To leave someone off, first mark them Out in the event’s answers.`;
}

/** "court 1, side A", for screen readers. */
export function describeLocation(location: BoardLocation, playType: PlayType): string {
  if (location.type === 'tray') return 'off court';
  const side = location.slotIndex < sideSizes[playType] ? 'A' : 'B';
  return `court ${location.courtNumber}, side ${side}`;
}

export function describeTrayPlayer(player: DraftPlayer): string {
  const details = joinDetails(
    !player.isIn && 'Not signed up',
    player.waitlistPosition !== null && `Waitlist ${player.waitlistPosition}`,
    player.isSub && 'Sub',
    player.earnedCourtNumber !== null && `Earned court ${player.earnedCourtNumber}`,
  );
  return details || 'In';
}

/** "Ana Ruiz earned court 1", for each of `players` who is on another court than they earned. */
export function listEarnedCourtHints(courtNumber: number, players: DraftPlayer[]): string[] {
  return players
    .filter(
      ({ earnedCourtNumber }) => earnedCourtNumber !== null && earnedCourtNumber !== courtNumber,
    )
    .map((player) => `${player.displayName} earned court ${player.earnedCourtNumber}`);
}
