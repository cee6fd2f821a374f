import type { ReactNode } from 'react';

import type { VenueResponse } from '@/api';
import { Banner, SelectField } from '@/components';
import { FormField } from '@/widgets/FormField';

import { CourtCountField } from './CourtCountField';
import { FormSection } from './FormSection';
import { assignRuleOptions, waitlistPolicyOptions } from './seriesOptions';
import type { SeriesSectionProps } from './seriesValues';

export function CourtsSection({
  form,
  values,
  venue,
}: SeriesSectionProps & { venue?: VenueResponse }): ReactNode {
  const isDecidedByMovement = values.format !== 'roundRobin' && values.assignRule !== 'manual';
  return (
    <FormSection title="Courts" icon="grid-outline">
      <FormField form={form} name="courts">
        {(field) => <CourtCountField {...field} venue={venue} playType={values.playType} />}
      </FormField>
      <FormField form={form} name="assignRule">
        {(field) => (
          <SelectField {...field} label="How courts are drawn" options={assignRuleOptions} />
        )}
      </FormField>
      {isDecidedByMovement && (
        <Banner message="This rule sets the first week’s courts. After that, results decide who moves up and down." />
      )}
      <FormField form={form} name="waitlistPolicy">
        {(field) => (
          <SelectField
            {...field}
            label="Who plays when it’s full"
            options={waitlistPolicyOptions}
          />
        )}
      </FormField>
    </FormSection>
  );
}
