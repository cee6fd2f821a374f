import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useSignUpMutation } from '@/api';
import { Button } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';
import { emailSchema } from '@/utils/validation';
import { DisplayNameField, displayNameSchema } from '@/widgets/DisplayNameField';
import { EmailField } from '@/widgets/EmailField';
import { FormField } from '@/widgets/FormField';
import { NewPasswordField, newPasswordSchema } from '@/widgets/NewPasswordField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { AuthScreen } from './AuthScreen';
import { TermsNotice } from './TermsNotice';

const schema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async (signUpRequest) => {
      dispatch(signedIn(await signUp({ signUpRequest }).unwrap()));
    },
  });

  return (
    <AuthScreen
      title="Create your account"
      subtitle="Free for players and captains."
      links={
        <Button
          label="I already have an account"
          variant="text"
          onPress={() => router.replace('/sign-in')}
        />
      }
    >
      <FormField form={form} name="displayName">
        {(field) => (
          <DisplayNameField
            {...field}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('email')}
          />
        )}
      </FormField>
      <FormField form={form} name="email">
        {(field) => (
          <EmailField
            {...field}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      </FormField>
      <FormField form={form} name="password">
        {(field) => <NewPasswordField {...field} label="Password" onSubmitEditing={form.submit} />}
      </FormField>
      <TermsNotice />
      <SubmitButton form={form} label="Create account" />
    </AuthScreen>
  );
}
