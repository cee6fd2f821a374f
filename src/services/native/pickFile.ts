import { getDocumentAsync } from 'expo-document-picker';

import type { UploadFile } from '@/utils/uploadFile';

export async function pickFile(): Promise<UploadFile | null> {
  // No MIME filter: Android providers label CSV files inconsistently, and a filter disables them.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  // Android refuses to send a file part that has no content type.
  return { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
}
