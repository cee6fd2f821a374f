import {
  type EventMessageResponse,
  getErrorMessage,
  useCallSubsMutation,
  useRemindMembersMutation,
} from '@/api';
import { useToast } from '@/components';
import { formatCount } from '@/utils/numbers';

interface EventMessages {
  callSubs: () => void;
  isCallingSubs: boolean;
  remindMembers: () => void;
  isReminding: boolean;
}

/** A captain's "Call subs" and "Remind now". Each reports its outcome in a toast. */
export function useEventMessages(eventId: number): EventMessages {
  const showToast = useToast();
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

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), { tone: 'error' });
  }

  return {
    callSubs: () => void requestSubs({ eventId }).unwrap().then(showSubsOutcome, showError),
    isCallingSubs,
    remindMembers: () =>
      void requestReminder({ eventId }).unwrap().then(showReminderOutcome, showError),
    isReminding,
  };
}
