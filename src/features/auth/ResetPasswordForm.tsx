import type { ReactNode } from 'react';
import { z } from 'zod';

import { useResetPasswordMutation } from '@/api';
import { CodeField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';
import { FormField } from '@/widgets/FormField';
import { NewPasswordField, newPasswordSchema } from '@/widgets/NewPasswordField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { codeSchema } from './codeSchema';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: codeSchema, password: newPasswordSchema });

interface ResetPasswordFormProps {
  email: string;
  onResend: () => Promise<void>;
}

export function ResetPasswordForm({ email, onResend }: ResetPasswordFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [resetPassword] = useResetPasswordMutation();
  const form = useApiForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      const session = await resetPassword({ resetPasswordRequest: { email, ...values } }).unwrap();
      dispatch(signedIn(session));
      showToast('Password changed');
    },
  });

  async function resendCode(): Promise<void> {
    await onResend();
    form.reset({ code: '', password: form.getValues('password') });
  }

  return (
    <>
      <FormField form={form} name="code">
        {(field) => (
          <CodeField
            {...field}
            label="Code"
            kind="digits"
            autoFocus
            onComplete={() => form.setFocus('password')}
          />
        )}
      </FormField>
      <FormField form={form} name="password">
        {(field) => (
          <NewPasswordField {...field} label="New password" onSubmitEditing={form.submit} />
        )}
      </FormField>
      <SubmitButton form={form} label="Save and sign in" />
      <ResendCodeButton onResend={resendCode} />
    </>
  );
}
