import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import {
  constraints,
  type ImportPreviewItem,
  type ImportResponse,
  useImportMembersMutation,
} from '@/api';
import { Banner, Button, Screen, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useGroup } from '@/hooks/useGroup';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';
import { AppHeader } from '@/widgets/AppHeader';
import { SubmitButton } from '@/widgets/SubmitButton';

import { PreviewList } from './PreviewList';
import { listImportableIndexes } from './previewRows';

const { maxItems } = constraints.ImportRequest.items;

const schema = z.object({
  selectedIndexes: z
    .array(z.number())
    .max(maxItems, `A group can have up to ${maxItems} members. Untick some players.`),
});

function describeOutcome({ invitedCount, guestCount }: ImportResponse): string {
  const parts = [
    guestCount > 0 && `${formatCount(guestCount, 'guest')} added`,
    invitedCount > 0 && `${formatCount(invitedCount, 'invitation')} sent`,
  ];
  return parts.filter(Boolean).join(', ') || 'They’re already in the group or invited';
}

interface PreviewStepProps {
  items: ImportPreviewItem[];
  /** Called for any back navigation, which then leaves the screen open. */
  onBack: () => void;
}

export function PreviewStep({ items, onBack }: PreviewStepProps): ReactNode {
  const { id: groupId } = useGroup();
  const showToast = useToast();
  const [importMembers] = useImportMembersMutation();
  const form = useApiForm({
    schema,
    defaultValues: { selectedIndexes: listImportableIndexes(items) },
    onSubmit: importSelection,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'selectedIndexes' });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  usePreventRemove(!isSubmitting && !isSubmitSuccessful, onBack);

  async function importSelection({ selectedIndexes }: z.infer<typeof schema>): Promise<void> {
    const importRequest = {
      items: items
        .filter((_, index) => selectedIndexes.includes(index))
        .map(({ displayName, email }) => ({ displayName, email })),
    };
    showToast(describeOutcome(await importMembers({ groupId, importRequest }).unwrap()));
    navigateBack();
  }

  const footer = (
    <>
      {fieldState.error?.message ? (
        <Banner tone="error" message={fieldState.error.message} />
      ) : null}
      {field.value.length > 0 ? (
        <SubmitButton form={form} label={`Add ${formatCount(field.value.length, 'player')}`} />
      ) : (
        <Button label="Change the list" variant="tonal" onPress={onBack} />
      )}
    </>
  );
  return (
    <Screen header={<AppHeader title="Check the list" />} footer={footer}>
      <PreviewList items={items} selectedIndexes={field.value} onChange={field.onChange} />
    </Screen>
  );
}
