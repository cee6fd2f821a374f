import type { ReactNode } from 'react';
import { z } from 'zod';

import { useUpdateProfileMutation } from '@/api';
import { FormScreen, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { DisplayNameField, displayNameSchema } from '@/widgets/DisplayNameField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({ displayName: displayNameSchema });

export function ChangeNameScreen(): ReactNode {
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: user?.displayName },
    onSubmit: async (profileRequest) => {
      await updateProfile({ profileRequest }).unwrap();
      showToast('Name changed');
      navigateBack();
    },
  });

  return (
    <FormScreen
      header={<AppHeader title="Change name" />}
      footer={<SubmitButton form={form} label="Save name" />}
    >
      <FormField form={form} name="displayName">
        {(field) => (
          <DisplayNameField
            {...field}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
