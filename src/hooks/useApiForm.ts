import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { getErrorMessage, isApiError, isRefusal } from '@/api';
import { useServices } from '@/services';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

interface ApiFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** The stored values. When a refetch changes them, the fields that were not edited follow. */
  serverValues?: NoInfer<Values>;
  /** Sends `values`, and rejects with the ApiError of a failed request. */
  onSubmit: (values: Values) => Promise<void>;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** False while submitting, so that `onSubmit` can leave the screen without a prompt. */
  hasUnsavedChanges: boolean;
}

/**
 * A validated form that keeps its values when the request fails. The server's message appears at
 * the field that it names, or else above the `SubmitButton`.
 */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  serverValues,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const { crashReporter } = useServices();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
    values: serverValues,
    resetOptions: serverValues && { keepDirty: true, keepDirtyValues: true },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  function showError(error: unknown): void {
    const fieldErrors = Object.entries((isApiError(error) && error.fields) || {}).filter(
      ([name]) => name in form.getValues(),
    );
    for (const [name, message] of fieldErrors) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (fieldErrors.length === 0) {
      const type = isRefusal(error) ? 'refused' : 'retryable';
      form.setError('root', { type, message: getErrorMessage(error) });
    }
  }

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
      playSuccessHaptic();
    } catch (error) {
      if (error instanceof Error) crashReporter.recordError(error);
      playErrorHaptic();
      showError(error);
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(sendValues, playErrorHaptic)();
  }

  const hasUnsavedChanges = isDirty && !isSubmitting && !isSubmitSuccessful;
  return { ...form, submit: submitForm, hasUnsavedChanges };
}
