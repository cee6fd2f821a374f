import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useConfirmEmailMutation, useResendConfirmationMutation } from '@/api';
import { Banner, Button, CodeField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { confirmationApplied } from '@/store/session';
import { FormError } from '@/widgets/FormError';
import { FormField } from '@/widgets/FormField';

import { codeSchema } from './codeSchema';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: codeSchema });

/** Checks the code as soon as its last digit is entered. */
export function ConfirmCodeForm({ isConfirmed }: { isConfirmed: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [confirmEmail] = useConfirmEmailMutation();
  const [resendConfirmation] = useResendConfirmationMutation();
  const form = useApiForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async (confirmEmailRequest) => {
      // The number pad has no return key on iOS, and would cover the outcome.
      Keyboard.dismiss();
      await confirmEmail({ confirmEmailRequest }).unwrap();
    },
  });

  async function resendCode(): Promise<void> {
    await resendConfirmation().unwrap();
    form.reset();
  }

  return (
    <>
      {isConfirmed ? (
        <Banner tone="success" message="Your email is confirmed." />
      ) : (
        <>
          <FormField form={form} name="code">
            {(field) => (
              <CodeField {...field} label="Code" kind="digits" autoFocus onComplete={form.submit} />
            )}
          </FormField>
          <FormError form={form} />
        </>
      )}
      <Button
        label="Continue"
        disabled={!isConfirmed}
        loading={form.formState.isSubmitting}
        onPress={() => dispatch(confirmationApplied())}
      />
      {!isConfirmed && <ResendCodeButton onResend={resendCode} />}
    </>
  );
}
