import { getErrorMessage, isRefusal } from '@/api';
import { useToast } from '@/components';
import { serverDataChanged } from '@/store/freshness';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that reports a failed request. A refusal also refreshes the screen. */
export function useFailureToast(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (error) => {
    if (isRefusal(error)) dispatch(serverDataChanged());
    showToast(getErrorMessage(error), { tone: 'error' });
  };
}
