import type { ReactNode } from 'react';

import { useCorrectEmailMutation } from '@/api';
import { BottomSheet, Text } from '@/components';

import { SendCodeForm } from './SendCodeForm';

interface CorrectEmailSheetProps {
  visible: boolean;
  currentEmail: string;
  onClose: () => void;
}

export function CorrectEmailSheet({
  visible,
  currentEmail,
  onClose,
}: CorrectEmailSheetProps): ReactNode {
  const [correctEmail] = useCorrectEmailMutation();

  async function saveEmail(email: string): Promise<void> {
    await correctEmail({ emailRequest: { email } }).unwrap();
    onClose();
  }

  return (
    <BottomSheet visible={visible} title="Change your email" onClose={onClose}>
      <Text color="onSurfaceVariant">Fix the address and we’ll send a new code there.</Text>
      <SendCodeForm defaultEmail={currentEmail} onSubmit={saveEmail} />
    </BottomSheet>
  );
}
