import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { SeriesDetail, SeriesRequest, VenueResponse } from '@/api';
import { Banner, BusyOverlay, FormScreen, TextField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { CourtsSection } from './CourtsSection';
import { FieldRow } from './FieldRow';
import { FormatSection } from './FormatSection';
import { FormSection } from './FormSection';
import { MessagesSection } from './MessagesSection';
import { SeriesStepper } from './SeriesStepper';
import { SeriesSummary } from './SeriesSummary';
import { buildSeriesRequest, seriesSchema, type SeriesValues } from './seriesValues';
import { VenueField } from './VenueField';
import { WhenSection } from './WhenSection';

const editingNotes = {
  active:
    'A new time, venue or number of courts applies to weeks whose invitation hasn’t gone out. Answers are kept.',
  finished: 'This series has finished. Changing its format or points updates the final standings.',
};

interface SeriesFormProps {
  title: string;
  submitLabel: string;
  /** The series being edited. */
  series?: SeriesDetail;
  venues: VenueResponse[];
  /** When a refetch changes them, the fields that were not edited follow. */
  defaultValues: SeriesValues;
  renderSeeding?: (values: SeriesValues) => ReactNode;
  onSubmit: (request: SeriesRequest) => Promise<void>;
}

export function SeriesForm({
  title,
  submitLabel,
  series,
  venues,
  defaultValues,
  renderSeeding,
  onSubmit,
}: SeriesFormProps): ReactNode {
  const form = useApiForm({
    schema: seriesSchema,
    defaultValues,
    serverValues: defaultValues,
    onSubmit: (submittedValues) => onSubmit(buildSeriesRequest(submittedValues)),
  });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const venue = venues.find(({ id }) => id === values.venueId);
  const { errors, isSubmitting } = form.formState;
  // A picker cannot take the focus, so nothing scrolls its error into view.
  const pickerError = errors.playType ?? errors.firstDate ?? errors.startTime ?? errors.venueId;

  const footer = (
    <>
      {pickerError?.message ? <Banner tone="error" message={pickerError.message} /> : null}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <FormScreen header={<AppHeader title={title} />} footer={footer}>
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label="Series name"
            placeholder="e.g. Winter League"
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
      </FormField>
      <SeriesSummary values={values} venue={venue} />
      {series && <Banner message={editingNotes[series.status]} />}
      {renderSeeding?.(values)}
      <FormatSection
        form={form}
        values={values}
        isPlayTypeLocked={series?.hasPublishedCourts ?? false}
      />
      <WhenSection form={form} values={values} series={series} />
      <FormSection title="Where" icon="location-outline">
        <FormField form={form} name="venueId">
          {(field) => (
            <VenueField
              {...field}
              venues={venues}
              onChange={({ id, courtCount }) => {
                field.onChange(id);
                form.setValue('courts', Math.min(values.courts, courtCount), { shouldDirty: true });
              }}
            />
          )}
        </FormField>
      </FormSection>
      <CourtsSection form={form} values={values} venue={venue} />
      <MessagesSection form={form} values={values} />
      <FormSection title="Points" icon="podium-outline">
        <FieldRow>
          <SeriesStepper form={form} name="pointsWin" label="Points for a win" />
          <SeriesStepper form={form} name="pointsLoss" label="Points for a loss" />
        </FieldRow>
      </FormSection>
      <BusyOverlay visible={isSubmitting} message="Scheduling your weeks…" />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
