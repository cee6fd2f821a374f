import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRequestPasswordResetMutation } from '@/api';
import { Button } from '@/components';

import { AuthScreen } from './AuthScreen';
import { ResetPasswordForm } from './ResetPasswordForm';
import { SendCodeForm } from './SendCodeForm';

export function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    await requestPasswordReset({ emailRequest: { email: recipient } }).unwrap();
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <AuthScreen title="Reset your password" subtitle="We’ll email you a code to set a new one.">
        <SendCodeForm defaultEmail={email} onSubmit={sendCode} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title="Check your email"
      subtitle="If you have an account, we sent a code to"
      email={email}
      links={
        <Button
          label="Wrong address? Change it"
          variant="text"
          onPress={() => setIsCodeSent(false)}
        />
      }
    >
      <ResetPasswordForm email={email} onResend={() => sendCode(email)} />
    </AuthScreen>
  );
}
