import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { constraints, type VenueRequest, type VenueResponse } from '@/api';
import { FormScreen, StepperField, TextField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { radii } from '@/theme';
import { navigateBack } from '@/utils/navigation';
import { createTextSchema } from '@/utils/validation';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';
import { VenueMap } from '@/widgets/VenueMap';

import { parseCoordinates } from './coordinates';

const bounds = constraints.VenueRequest;
const defaultCourtCount = 4;

const schema = z.object({
  name: createTextSchema(bounds.name, 'Give the venue a name.'),
  addressText: createTextSchema(bounds.addressText, 'Enter an address, so players can find it.'),
  courtCount: z.number(),
  coordinatesText: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parseCoordinates(text) !== null,
      'Enter the latitude, then the longitude, like 51.4613, -0.3037.',
    ),
});

function buildFormValues(venue?: VenueResponse): z.infer<typeof schema> {
  if (!venue)
    return { name: '', addressText: '', courtCount: defaultCourtCount, coordinatesText: '' };
  const { name, addressText, courtCount, lat, lng } = venue;
  return { name, addressText, courtCount, coordinatesText: lat === null ? '' : `${lat}, ${lng}` };
}

interface VenueFormProps {
  title: string;
  submitLabel: string;
  venue?: VenueResponse;
  onSubmit: (request: VenueRequest) => Promise<unknown>;
}

export function VenueForm({ title, submitLabel, venue, onSubmit }: VenueFormProps): ReactNode {
  const values = buildFormValues(venue);
  const form = useApiForm({
    schema,
    defaultValues: values,
    serverValues: values,
    onSubmit: async ({ coordinatesText, ...fields }) => {
      await onSubmit({ ...fields, ...parseCoordinates(coordinatesText) });
      navigateBack();
    },
  });
  const [name, addressText, coordinatesText] = useWatch({
    control: form.control,
    name: ['name', 'addressText', 'coordinatesText'],
  });
  const coordinates = parseCoordinates(coordinatesText);

  return (
    <FormScreen
      header={<AppHeader title={title} />}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label="Venue name"
            placeholder="e.g. Riverside Club"
            autoCapitalize="words"
            autoFocus={!venue}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('addressText')}
          />
        )}
      </FormField>
      <FormField form={form} name="addressText">
        {(field) => (
          <TextField
            {...field}
            label="Address"
            placeholder="Street, town and postcode"
            autoCapitalize="words"
            autoComplete="street-address"
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField form={form} name="courtCount">
        {(field) => (
          <StepperField
            {...field}
            label="Number of courts"
            min={bounds.courtCount.minimum}
            max={bounds.courtCount.maximum}
          />
        )}
      </FormField>
      <FormField form={form} name="coordinatesText">
        {(field) => (
          <TextField
            {...field}
            label="Coordinates (optional)"
            placeholder="e.g. 51.4613, -0.3037"
            helperText="To show players a map, drop a pin in your maps app, copy its coordinates and paste them here."
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
          />
        )}
      </FormField>
      {coordinates && (
        <VenueMap
          venue={{ name, addressText, ...coordinates }}
          style={{ borderRadius: radii.card }}
        />
      )}
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
