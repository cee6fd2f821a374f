import type { ReactNode } from 'react';

import { SelectField } from '@/components';
import { FormField } from '@/widgets/FormField';

import { FormSection } from './FormSection';
import { formatOptions, playTypeOptions } from './seriesOptions';
import { getDefaultRule, type SeriesSectionProps } from './seriesValues';

export function FormatSection({
  form,
  values,
  isPlayTypeLocked,
}: SeriesSectionProps & { isPlayTypeLocked: boolean }): ReactNode {
  const hasDefaultRule = values.assignRule === getDefaultRule(values.format);
  return (
    <FormSection title="Format" icon="trophy-outline">
      <FormField form={form} name="format">
        {(field) => (
          <SelectField
            {...field}
            label="League format"
            options={formatOptions}
            onChange={(format) => {
              field.onChange(format);
              if (hasDefaultRule)
                form.setValue('assignRule', getDefaultRule(format), { shouldDirty: true });
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="playType">
        {(field) => (
          <SelectField
            {...field}
            label="Singles or doubles"
            options={playTypeOptions}
            disabled={isPlayTypeLocked}
            helperText={
              isPlayTypeLocked ? 'This can’t change once courts are published.' : undefined
            }
          />
        )}
      </FormField>
    </FormSection>
  );
}
