import type { ReactNode } from 'react';

import { type GroupToDelete, useDeleteAccountMutation } from '@/api';
import { Banner, useToast } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';
import { formatCount } from '@/utils/numbers';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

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
  const [deleteAccount] = useDeleteAccountMutation();
  const messagesOutcome = eraseMessages
    ? 'Your messages will be erased too.'
    : 'Your messages will stay, from “Former member”.';

  async function confirmDeletion(): Promise<void> {
    await deleteAccount({ body: { eraseMessages } }).unwrap();
    dispatch(signedOut());
    showToast('Your account is deleted');
  }

  return (
    <ConfirmRequestSheet
      visible={visible}
      title="Delete your account?"
      message={`This happens straight away and can’t be undone. ${messagesOutcome}`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      destructive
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
    </ConfirmRequestSheet>
  );
}
