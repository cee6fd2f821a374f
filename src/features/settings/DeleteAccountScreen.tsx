import { type ReactNode, useState } from 'react';

import { usePreviewAccountDeletionQuery } from '@/api';
import { Button, CheckboxRow, ListCard, ListSkeleton, ScrollScreen } from '@/components';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen(): ReactNode {
  const query = usePreviewAccountDeletionQuery(undefined, { refetchOnMountOrArgChange: true });
  const [eraseMessages, setEraseMessages] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <AppHeader title="Delete account" />;
  const footer = (
    <Button
      label="Delete my account"
      variant="danger"
      // A cached preview can omit a group that would now be deleted.
      disabled={query.isFetching}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <QueryScreen query={query} header={header} skeleton={<ListSkeleton rowCount={3} />}>
      {({ groupsToDelete }) => (
        <ScrollScreen header={header} footer={footer}>
          <DeletionEffects groupsToDelete={groupsToDelete} />
          <ListCard>
            <CheckboxRow
              title="Also erase my messages"
              subtitle="Otherwise they stay in chats, without your name."
              value={eraseMessages}
              onChange={setEraseMessages}
            />
          </ListCard>
          <DeleteAccountSheet
            visible={isConfirming}
            groupsToDelete={groupsToDelete}
            eraseMessages={eraseMessages}
            onClose={() => setIsConfirming(false)}
          />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
