import type { ReactNode } from 'react';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/api';
import { Banner, FormScreen, PasswordField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { NewPasswordField, newPasswordSchema } from '@/widgets/NewPasswordField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (changePasswordRequest) => {
      await changePassword({ changePasswordRequest }).unwrap();
      showToast('Password changed');
      navigateBack();
    },
  });

  return (
    <FormScreen
      header={<AppHeader title="Change password" />}
      footer={<SubmitButton form={form} label="Save password" />}
    >
      <FormField form={form} name="currentPassword">
        {(field) => (
          <PasswordField
            {...field}
            label="Current password"
            autoFocus
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
      </FormField>
      <FormField form={form} name="newPassword">
        {(field) => (
          <NewPasswordField {...field} label="New password" onSubmitEditing={form.submit} />
        )}
      </FormField>
      <Banner message="You’ll stay signed in on this phone. Your other devices will be signed out." />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
