import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { EventDetail } from '@/api';
import { getEventPhase } from '@/utils/eventPhase';
import { formatCount } from '@/utils/numbers';

export type CaptainAction = 'assign' | 'callSubs' | 'remind' | 'results' | 'change' | 'cancel';

interface NextStep {
  /** Null when nothing needs doing. */
  action: CaptainAction | null;
  hint: string;
}

/** From this long before the start, publishing courts matters more than finding players. */
const assignmentLeadTimeMs = hoursToMilliseconds(3);

/** Returns the actions that apply to an event that is not cancelled. */
export function listCaptainActions(event: EventDetail, currentTime: number): CaptainAction[] {
  const resultStates = event.courts.map(({ result }) => result?.state);
  const hasApprovedResult = resultStates.includes('approved');
  const actions: CaptainAction[] = event.courts.length > 0 ? ['results', 'assign'] : ['assign'];
  const isUpcoming = getEventPhase(event, currentTime) === 'upcoming';
  if (isUpcoming) actions.push('callSubs');
  if (isUpcoming && event.noAnswerCount > 0) actions.push('remind');
  if (!hasApprovedResult && !resultStates.includes('pending')) actions.push('change');
  if (!hasApprovedResult) actions.push('cancel');
  return actions;
}

function getStepBeforeStart(event: EventDetail, currentTime: number): NextStep {
  const hasCourts = event.courts.length > 0;
  const missingCount = event.capacity - event.inCount;
  if (missingCount <= 0) {
    return hasCourts
      ? { action: null, hint: 'The courts are published.' }
      : { action: 'assign', hint: 'You have enough players for every court.' };
  }

  const hint = `You’re ${formatCount(missingCount, 'player')} short.`;
  if (hasCourts) return { action: 'callSubs', hint };
  // No message reaches a guest.
  const unanswered = event.attendees.filter(
    ({ rsvp, isGuest }) => rsvp.answer === 'none' && !isGuest,
  );
  const isImminent = Date.parse(event.startsAt) - currentTime < assignmentLeadTimeMs;
  if (isImminent || unanswered.length === 0) return { action: 'assign', hint };
  return { action: unanswered.every(({ isSub }) => isSub) ? 'callSubs' : 'remind', hint };
}

export function getNextStep(event: EventDetail, currentTime: number): NextStep {
  if (event.state === 'played') return { action: null, hint: 'Every result is approved.' };
  const pendingCount = event.courts.filter(({ result }) => result?.state === 'pending').length;
  if (pendingCount > 0) {
    return { action: 'results', hint: `${formatCount(pendingCount, 'result')} to approve.` };
  }
  if (getEventPhase(event, currentTime) === 'upcoming')
    return getStepBeforeStart(event, currentTime);
  return event.courts.length > 0
    ? { action: 'results', hint: 'Some scores are still missing.' }
    : { action: 'assign', hint: 'Did you play? Add the courts, then the scores.' };
}
