import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { type ImportPreviewItem, type RosterSource, useUploadRosterMutation } from '@/api';
import {
  FormScreen,
  ListCard,
  ListRow,
  SectionLabel,
  Spinner,
  Text,
  TextField,
} from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useGroup } from '@/hooks/useGroup';
import { useShareInvite } from '@/hooks/useShareInvite';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { FileErrorSheet } from './FileErrorSheet';
import { PreviewStep } from './PreviewStep';
import { useFileUpload } from './useFileUpload';

// Not trimmed, so that the preview's line numbers match the field.
const schema = z.object({
  text: z.string().regex(/\S/, 'Type or paste at least one name or email address.'),
});

export function AddPlayersScreen(): ReactNode {
  const group = useGroup();
  const shareInvite = useShareInvite();
  const [uploadRoster] = useUploadRosterMutation();
  const [previewItems, setPreviewItems] = useState<ImportPreviewItem[] | null>(null);
  const form = useApiForm({
    schema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => showPreview(text),
  });
  const fileUpload = useFileUpload(showPreview);

  async function showPreview(source: RosterSource): Promise<void> {
    Keyboard.dismiss();
    const { items } = await uploadRoster({ groupId: group.id, source }).unwrap();
    setPreviewItems(items);
  }

  if (previewItems)
    return <PreviewStep items={previewItems} onBack={() => setPreviewItems(null)} />;
  return (
    <FormScreen
      header={<AppHeader title="Add players" />}
      footer={<SubmitButton form={form} label="Check the list" />}
    >
      <Text color="onSurfaceVariant">
        Type a name, or paste your whole list from a chat, an email or a spreadsheet.
      </Text>
      <FormField form={form} name="text">
        {(field) => (
          <TextField
            {...field}
            label="Names or emails"
            placeholder={'Mia Wong, mia@example.com\nLeo Park\nsam@example.com'}
            helperText="Anyone with an email address gets an invitation. The rest join as guests, and you mark them In or Out."
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            multiline
          />
        )}
      </FormField>
      <SectionLabel>Or</SectionLabel>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title="Choose a CSV file"
          subtitle="Exported from a spreadsheet"
          trailing={fileUpload.isUploading && <Spinner />}
          disabled={fileUpload.isUploading}
          onPress={fileUpload.chooseFile}
        />
        <ListRow
          icon="share-outline"
          title="Share a link"
          subtitle={`Anyone with the code ${group.inviteCode} can join`}
          onPress={shareInvite}
        />
      </ListCard>
      <FileErrorSheet message={fileUpload.errorMessage} onClose={fileUpload.clearError} />
      {/* A successful submit only previews, so the text is still unsaved. */}
      <DiscardPrompt hasUnsavedChanges={form.formState.isDirty} />
    </FormScreen>
  );
}
