import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints, type EventHeader, useCancelEventMutation } from '@/api';
import { BottomSheet, Button, Text, TextField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { formatEventDate } from '@/utils/eventTimes';
import { createTextSchema } from '@/utils/validation';

import { FormField } from './FormField';
import { SubmitButton } from './SubmitButton';

const schema = z.object({ reason: createTextSchema(constraints.CancelEventRequest.reason) });

interface CancelEventFormProps {
  event: EventHeader;
  onClose: () => void;
}

function CancelEventForm({ event, onClose }: CancelEventFormProps): ReactNode {
  const [cancelEvent] = useCancelEventMutation();
  const showToast = useToast();
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async (cancelEventRequest) => {
      await cancelEvent({ eventId: event.id, cancelEventRequest }).unwrap();
      showToast('Event cancelled', { tone: 'info' });
      onClose();
    },
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        We’ll tell everyone who might be playing. This can’t be undone: to play on another day,
        change the event instead.
      </Text>
      <FormField form={form} name="reason">
        {(field) => (
          <TextField
            {...field}
            label="Reason (optional)"
            placeholder="e.g. Courts being resurfaced"
            returnKeyType="done"
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Cancel this event" variant="danger" />
      <Button label="Keep event" variant="neutral" onPress={onClose} />
    </>
  );
}

export function CancelEventSheet({
  event,
  visible,
  onClose,
}: CancelEventFormProps & { visible: boolean }): ReactNode {
  return (
    <BottomSheet
      visible={visible}
      title={`Cancel ${formatEventDate(event.startsAt)}?`}
      onClose={onClose}
    >
      <CancelEventForm event={event} onClose={onClose} />
    </BottomSheet>
  );
}
