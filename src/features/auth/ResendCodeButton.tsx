import { type ReactNode, useState } from 'react';

import { Button, Text, useToast } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';

import { useCountdown } from './useCountdown';

const resendDelaySeconds = 30;

interface ResendCodeButtonProps {
  /** Requests a new code, and rejects with the ApiError of a failed request. */
  onResend: () => Promise<void>;
}

export function ResendCodeButton({ onResend }: ResendCodeButtonProps): ReactNode {
  const showToast = useToast();
  const showError = useErrorToast();
  const { remainingSeconds, restartCountdown } = useCountdown(resendDelaySeconds);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      restartCountdown();
      showToast('A new code is on its way');
    } catch (error) {
      showError(error);
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="bodySmall" color="onSurfaceVariant" align="center" tabular>
        Resend code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button label="Resend code" variant="text" compact loading={isSending} onPress={resendCode} />
  );
}
