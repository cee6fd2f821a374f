import { type ComponentProps, type ReactNode, useState } from 'react';

import { getErrorMessage } from '@/api';
import { ConfirmSheet } from '@/components';
import { playErrorHaptic } from '@/utils/haptics';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'loading' | 'error'
> {
  /** Sends the request, and rejects with its ApiError. */
  onConfirm: () => Promise<void>;
}

/** A confirmation that closes when its request succeeds, and shows the reason when it fails. */
export function ConfirmRequestSheet({
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactNode {
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeSheet(): void {
    setErrorMessage(undefined);
    onClose();
  }

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    try {
      await onConfirm();
      closeSheet();
    } catch (error) {
      playErrorHaptic();
      setErrorMessage(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      loading={isSending}
      error={errorMessage}
      onConfirm={sendRequest}
      onClose={closeSheet}
    />
  );
}
