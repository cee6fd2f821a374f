import type { ReactNode } from 'react';

import { StepperField } from '@/components';
import type { ApiForm } from '@/hooks/useApiForm';
import { FormField } from '@/widgets/FormField';

import { seriesBounds, type SeriesValues } from './seriesValues';

type NumberFieldName = {
  [Name in keyof SeriesValues]: SeriesValues[Name] extends number ? Name : never;
}[keyof SeriesValues];

interface SeriesStepperProps {
  form: ApiForm<SeriesValues>;
  name: NumberFieldName;
  label: string;
  helperText?: string;
  step?: number;
}

/** The stepper for the setting `name`, within the API's bounds. */
export function SeriesStepper({ form, name, ...fieldProps }: SeriesStepperProps): ReactNode {
  const { minimum, maximum } = seriesBounds[name];
  return (
    <FormField form={form} name={name}>
      {(field) => <StepperField {...field} {...fieldProps} min={minimum} max={maximum} />}
    </FormField>
  );
}
