import { type ReactNode, useEffect } from 'react';

import { FormSection } from './FormSection';
import { formatSendTime } from './seriesDates';
import { SeriesStepper } from './SeriesStepper';
import type { SeriesSectionProps } from './seriesValues';

const messages = [
  { name: 'inviteHoursBefore', title: 'Invitation', audience: 'to ask who’s playing' },
  { name: 'reminderHoursBefore', title: 'Reminder', audience: 'to anyone who hasn’t answered' },
  { name: 'lastCallHoursBefore', title: 'Last call', audience: 'to subs too, if spots are open' },
] as const;

export function MessagesSection({ form, values }: SeriesSectionProps): ReactNode {
  const { trigger } = form;

  // The offsets constrain each other, but the form revalidates only the field that changed.
  useEffect(() => {
    void trigger(['reminderHoursBefore', 'lastCallHoursBefore']);
  }, [trigger, values.inviteHoursBefore, values.reminderHoursBefore, values.lastCallHoursBefore]);

  return (
    <FormSection title="Messages" icon="notifications-outline">
      {messages.map(({ name, title, audience }) => (
        <SeriesStepper
          key={name}
          form={form}
          name={name}
          label={`${title}, hours before`}
          helperText={`${formatSendTime(values, values[name])}, ${audience}.`}
        />
      ))}
    </FormSection>
  );
}
