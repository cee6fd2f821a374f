import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonVariant } from '@/components';
import type { ApiForm } from '@/hooks/useApiForm';

import { FormError } from './FormError';

interface SubmitButtonProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
  variant?: ButtonVariant;
}

/** Submits `form`. A failure appears directly above the button, where the user is looking. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  variant,
}: SubmitButtonProps<Values>): ReactNode {
  return (
    <>
      <FormError form={form} />
      <Button
        label={label}
        variant={variant}
        loading={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
