import { getErrorMessage } from '@/api';
import { useToast } from '@/components';

/** Returns a function that shows the message of a failed request in an error toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'error' });
}
