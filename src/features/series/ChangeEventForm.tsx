import { isFuture } from 'date-fns/isFuture';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  type ChangeEventRequest,
  type EditableEvent,
  type EventEditor,
  useChangeEventMutation,
} from '@/api';
import { Banner, Card, DateField, FormScreen, ListRow, TimeField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { formatEventDateTime } from '@/utils/eventTimes';
import { formatEventTitle } from '@/utils/labels';
import { navigateBack } from '@/utils/navigation';
import { formatPickerValue } from '@/utils/pickerValues';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { CourtCountField } from './CourtCountField';
import { describeCourtCountChange } from './seriesText';
import { VenueField } from './VenueField';

const schema = z.object({
  date: z.iso.date('Choose a date.'),
  startTime: z.iso.time('Choose a time.'),
  venueId: z.number(),
  courtCount: z.number(),
});

/** `startsAt` is written in the series' time zone, which the request uses too. */
function buildFormValues({ startsAt, venue, courtCount }: EditableEvent): ChangeEventRequest {
  const [date = '', time = ''] = startsAt.split('T');
  return { date, startTime: time.slice(0, 'HH:mm'.length), venueId: venue.id, courtCount };
}

interface ChangeEventFormProps extends EventEditor {
  title: string;
}

export function ChangeEventForm({ title, event, venues }: ChangeEventFormProps): ReactNode {
  const [changeEvent] = useChangeEventMutation();
  const showToast = useToast();
  const values = buildFormValues(event);
  const form = useApiForm({
    schema,
    defaultValues: values,
    serverValues: values,
    onSubmit: async (changeEventRequest) => {
      await changeEvent({ eventId: event.id, changeEventRequest }).unwrap();
      showToast('Event saved');
      navigateBack();
    },
  });
  const [venueId, courtCount] = useWatch({
    control: form.control,
    name: ['venueId', 'courtCount'],
  });
  const venue = venues.find(({ id }) => id === venueId);
  const waitlistText = isFuture(event.startsAt) && describeCourtCountChange(event, courtCount);

  return (
    <FormScreen
      header={<AppHeader title={title} />}
      footer={<SubmitButton form={form} label="Save changes" />}
    >
      <Card padded={false}>
        <ListRow
          icon="calendar-outline"
          title={formatEventTitle(event)}
          subtitle={`${formatEventDateTime(event.startsAt)} · ${event.venue.name}`}
        />
      </Card>
      <FormField form={form} name="date">
        {(field) => (
          <DateField
            {...field}
            label="Date"
            minimumDate={formatPickerValue(startOfToday(), 'date')}
            disabled={event.hasResult}
            helperText={
              event.hasResult ? 'This event has a score, so it can’t be moved.' : undefined
            }
          />
        )}
      </FormField>
      <FormField form={form} name="startTime">
        {(field) => <TimeField {...field} label="Start time" disabled={event.hasResult} />}
      </FormField>
      <FormField form={form} name="venueId">
        {(field) => (
          <VenueField
            {...field}
            venues={venues}
            onChange={({ id, courtCount: maxCourtCount }) => {
              field.onChange(id);
              form.setValue('courtCount', Math.min(courtCount, maxCourtCount), {
                shouldDirty: true,
              });
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="courtCount">
        {(field) => <CourtCountField {...field} venue={venue} playType={event.playType} />}
      </FormField>
      {waitlistText ? (
        <Banner
          tone={courtCount < event.courtCount ? 'warning' : 'success'}
          message={waitlistText}
        />
      ) : null}
      <Banner message="Only this week changes. Answers are kept, and everyone who answered hears about a new time or venue." />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
