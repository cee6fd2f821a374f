import { isRefusal } from '@/api';
import { useErrorToast } from '@/hooks/useErrorToast';
import { serverDataChanged } from '@/store/freshness';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that reports a failed request. A refusal also refreshes the screen. */
export function useResultErrorHandler(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return (error) => {
    if (isRefusal(error)) dispatch(serverDataChanged());
    showError(error);
  };
}
