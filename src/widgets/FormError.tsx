import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from '@/components';
import type { ApiForm } from '@/hooks/useApiForm';

/** Shows why `form` was not saved, when no single field is the cause. */
export function FormError<Values extends FieldValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const error = useFormState({ control: form.control }).errors.root;
  if (!error?.message) return null;
  const action = error.type === 'retryable' ? { label: 'Retry', onPress: form.submit } : undefined;
  return <Banner tone="error" message={error.message} action={action} />;
}
