import type { ReactNode } from 'react';

import type { GroupToDelete } from '@/api';
import { Banner } from '@/components';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';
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
  const deleteAccount = useAccountDeletion();
  const messagesOutcome = eraseMessages
    ? 'Your messages will be erased too.'
    : 'Your messages will stay, without your name.';

  return (
    <ConfirmRequestSheet
      visible={visible}
      title="Delete your account?"
      message={`This happens straight away and can’t be undone. ${messagesOutcome}`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      destructive
      onConfirm={() => deleteAccount({ eraseMessages })}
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
