import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, useToast } from '@/components';

import { useCountdown } from './useCountdown';

const resendDelaySeconds = 30;

interface ResendCodeButtonProps {
  /** Requests a new code, and rejects with the ApiError of a failed request. */
  onResend: () => Promise<void>;
}

export function ResendCodeButton({ onResend }: ResendCodeButtonProps): ReactNode {
  const showToast = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(resendDelaySeconds);
  const [isSending, setIsSending] = useState(false);
  const isWaiting = remainingSeconds > 0;

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      restartCountdown();
      showToast('A new code is on its way');
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    setIsSending(false);
  }

  return (
    <Button
      label={isWaiting ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      variant={isWaiting ? 'textNeutral' : 'text'}
      compact
      disabled={isWaiting}
      loading={isSending}
      onPress={resendCode}
    />
  );
}
