import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { EventHeader, MemberSummary, PublishedCourt } from '@/api';
import { getEventPhase } from '@/utils/eventPhase';
import {
  formatEventDateTime,
  formatEventRelativeDay,
  formatEventWeekdayTime,
} from '@/utils/eventTimes';
import { getCourtSides } from '@/utils/matchSides';
import { getShortName } from '@/utils/names';

export function formatOverline(event: EventHeader, currentTime: number): string {
  const phase = getEventPhase(event, currentTime);
  if (phase === 'inProgress') return 'On now';
  const relativeDay = formatEventRelativeDay(event.startsAt, new Date(currentTime));
  return phase === 'upcoming' ? `Next up · ${relativeDay}` : `Finished ${relativeDay}`;
}

/** A weekday identifies a date only within the coming week. */
export function formatHeadline(startsAt: string, currentTime: number): string {
  const isWithinWeek = differenceInCalendarDays(startsAt, currentTime) < 7;
  return isWithinWeek ? formatEventWeekdayTime(startsAt) : formatEventDateTime(startsAt);
}

function joinNames(players: MemberSummary[]): string {
  return players.map(({ displayName }) => getShortName(displayName)).join(' & ');
}

/** A line for the partner of `memberId`, if any, and a line for the opponents. */
export function describeMatchup(court: PublishedCourt, memberId: number): string {
  const { sideA, sideB } = getCourtSides(court);
  const [ownSide, opponents] = court.sideA.includes(memberId) ? [sideA, sideB] : [sideB, sideA];
  const partners = ownSide.filter(({ id }) => id !== memberId);
  const opponentLine = opponents.length > 0 ? `vs ${joinNames(opponents)}` : 'No opponent yet';
  return partners.length > 0 ? `With ${joinNames(partners)}\n${opponentLine}` : opponentLine;
}
