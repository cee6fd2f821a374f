import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useSignInMutation } from '@/api';
import { Banner, Button, PasswordField, Row, TextLink } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWasTokenRejected, signedIn } from '@/store/session';
import { emailSchema } from '@/utils/validation';
import { EmailField } from '@/widgets/EmailField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { AuthScreen } from './AuthScreen';

const schema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const wasTokenRejected = useAppSelector(selectWasTokenRejected);
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (signInRequest) => {
      dispatch(signedIn(await signIn({ signInRequest }).unwrap()));
    },
  });

  function openPasswordReset(): void {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      title="Welcome back"
      subtitle="Sign in to see who’s playing this week."
      links={
        <Button
          label="Create an account"
          variant="text"
          onPress={() => router.replace('/sign-up')}
        />
      }
    >
      {wasTokenRejected && <Banner message="You’ve been signed out. Please sign in again." />}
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
        {(field) => (
          <PasswordField
            {...field}
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <Row justify="flex-end">
        <TextLink label="Forgot your password?" onPress={openPasswordReset} />
      </Row>
      <SubmitButton form={form} label="Sign in" />
    </AuthScreen>
  );
}
