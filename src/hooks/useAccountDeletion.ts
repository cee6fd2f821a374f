import { type DeleteAccountRequest, useDeleteAccountMutation } from '@/api';
import { useToast } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

/** Returns a function that deletes the account and signs out, or rejects with the ApiError. */
export function useAccountDeletion(): (body: DeleteAccountRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [deleteAccount] = useDeleteAccountMutation();

  return async (body) => {
    await deleteAccount({ body }).unwrap();
    dispatch(signedOut());
    showToast('Your account is deleted');
  };
}
