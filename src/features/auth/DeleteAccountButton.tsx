import { type ReactNode, useState } from 'react';

import { Button } from '@/components';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

/** Deletes an unconfirmed account, which has no groups or messages to ask about. */
export function DeleteAccountButton(): ReactNode {
  const deleteAccount = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Delete account" variant="textNeutral" onPress={() => setIsConfirming(true)} />
      <ConfirmRequestSheet
        visible={isConfirming}
        title="Delete your account?"
        message="We’ll erase your name, email and password. You can sign up again at any time."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        onConfirm={() => deleteAccount({})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
