import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { useToast } from '@/components';
import { playErrorHaptic } from '@/utils/haptics';

interface Confirmation {
  openSheet: () => void;
  sheetProps: {
    visible: boolean;
    loading: boolean;
    error?: string;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** The state of a `ConfirmSheet` that calls `sendRequest`, and stays open if that rejects. */
export function useConfirmation(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
): Confirmation {
  const [visible, setVisible] = useState(false);
  const [loading, setLoading] = useState(false);
  const [error, setError] = useState<string>();
  const showToast = useToast();

  function openSheet(): void {
    setError(undefined);
    setVisible(true);
  }

  async function confirmRequest(): Promise<void> {
    setLoading(true);
    try {
      await sendRequest();
      setVisible(false);
      showToast(successMessage);
    } catch (cause) {
      playErrorHaptic();
      setError(getErrorMessage(cause));
    }
    setLoading(false);
  }

  return {
    openSheet,
    sheetProps: {
      visible,
      loading,
      error,
      onConfirm: confirmRequest,
      onClose: () => setVisible(false),
    },
  };
}
