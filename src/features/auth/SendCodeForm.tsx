import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm } from '@/hooks/useApiForm';
import { emailSchema } from '@/utils/validation';
import { EmailField } from '@/widgets/EmailField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({ email: emailSchema });

interface SendCodeFormProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

/** Asks for the address that a code should go to. */
export function SendCodeForm({ defaultEmail, onSubmit }: SendCodeFormProps): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <>
      <FormField form={form} name="email">
        {(field) => <EmailField {...field} returnKeyType="send" onSubmitEditing={form.submit} />}
      </FormField>
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
