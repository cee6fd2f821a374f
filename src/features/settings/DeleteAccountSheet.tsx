import type { ReactNode } from 'react';

import { getErrorMessage, type GroupToDelete, useDeleteAccountMutation } from '@/api';
import { Banner, ConfirmSheet, useToast } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';
import { playErrorHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/numbers';

interface DeleteAccountSheetProps {
  visible: boolean;
  groupsToDelete: GroupToDelete[];
  eraseMessages: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({
  visible,
  groupsToDelete,
  eraseMessages,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount({ body: { eraseMessages } });
    if (result.error) {
      playErrorHaptic();
      return;
    }
    dispatch(signedOut());
    showToast('Your account is deleted');
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete your account?"
      message="This happens straight away and can’t be undone."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      destructive
      loading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {groupsToDelete.length > 0 && (
        <Banner
          tone="warning"
          title={`This also deletes ${formatCount(groupsToDelete.length, 'group')}`}
          message={groupsToDelete.map(({ name }) => name).join('\n')}
        />
      )}
    </ConfirmSheet>
  );
}
