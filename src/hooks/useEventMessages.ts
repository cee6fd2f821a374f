import { type EventMessageResponse, useCallSubsMutation, useRemindMembersMutation } from '@/api';
import { useToast } from '@/components';
import { formatCount } from '@/utils/numbers';

import { useErrorToast } from './useErrorToast';

interface EventMessages {
  callSubs: () => void;
  isCallingSubs: boolean;
  remindMembers: () => void;
  isReminding: boolean;
}

/** A captain's "Call subs" and "Remind now". Each reports its outcome in a toast. */
export function useEventMessages(eventId: number): EventMessages {
  const showToast = useToast();
  const showError = useErrorToast();
  const [requestSubs, { isLoading: isCallingSubs }] = useCallSubsMutation();
  const [requestReminder, { isLoading: isReminding }] = useRemindMembersMutation();

  function showSubsOutcome({ recipientCount }: EventMessageResponse): void {
    if (recipientCount > 0) showToast(`Called ${formatCount(recipientCount, 'sub')}`);
    else showToast('There are no subs left to call.', { tone: 'info' });
  }

  function showReminderOutcome({ recipientCount }: EventMessageResponse): void {
    if (recipientCount > 0) showToast(`Reminded ${formatCount(recipientCount, 'player')}`);
    else showToast('There’s nobody left to remind.', { tone: 'info' });
  }

  return {
    callSubs: () => void requestSubs({ eventId }).unwrap().then(showSubsOutcome, showError),
    isCallingSubs,
    remindMembers: () =>
      void requestReminder({ eventId }).unwrap().then(showReminderOutcome, showError),
    isReminding,
  };
}
