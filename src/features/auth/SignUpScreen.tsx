import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints, useSignUpMutation } from '@/api';
import { Button, PasswordField, TextField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';
import { createTextSchema, emailSchema } from '@/utils/validation';
import { EmailField } from '@/widgets/EmailField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { AuthScreen } from './AuthScreen';

const { displayName, password } = constraints.SignUpRequest;

const schema = z.object({
  displayName: createTextSchema(displayName, 'Enter your name.'),
  email: emailSchema,
  password: z.string().min(password.minLength, `Use at least ${password.minLength} characters.`),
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
          <TextField
            {...field}
            label="Name"
            helperText="This is how other players see you."
            autoComplete="name"
            autoCapitalize="words"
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
        {(field) => (
          <PasswordField
            {...field}
            label="Password"
            helperText={`At least ${password.minLength} characters.`}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Create account" />
    </AuthScreen>
  );
}
