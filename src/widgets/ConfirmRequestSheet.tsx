import { type ComponentProps, type ReactNode, useState } from 'react';

import { getErrorMessage, isRefusal } from '@/api';
import { ConfirmSheet } from '@/components';
import { playErrorHaptic } from '@/utils/haptics';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'loading' | 'error' | 'isRefused'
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
  const [requestError, setRequestError] = useState<unknown>();

  function closeSheet(): void {
    setRequestError(undefined);
    onClose();
  }

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    try {
      await onConfirm();
      closeSheet();
    } catch (error) {
      playErrorHaptic();
      setRequestError(error);
    }
    setIsSending(false);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      loading={isSending}
      error={requestError ? getErrorMessage(requestError) : undefined}
      isRefused={isRefusal(requestError)}
      onConfirm={sendRequest}
      onClose={closeSheet}
    />
  );
}
