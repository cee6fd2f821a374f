import type { UploadFile } from '@/utils/uploadFile';

import { generatedApi, type ImportPreview } from './generated';

/** Pasted text, or a file. */
export type RosterSource = string | UploadFile;

function buildFormData(source: RosterSource): FormData {
  const formData = new FormData();
  // The DOM typings of FormData omit React Native's URI parts.
  formData.append(typeof source === 'string' ? 'text' : 'file', source as string | Blob);
  return formData;
}

// The generated `previewImport` endpoint would send JSON, and the server expects multipart.
export const { useUploadRosterMutation } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    uploadRoster: build.mutation<ImportPreview, { groupId: number; source: RosterSource }>({
      query: ({ groupId, source }) => ({
        url: `/groups/${groupId}/members/import-preview`,
        method: 'POST',
        body: buildFormData(source),
      }),
    }),
  }),
});
