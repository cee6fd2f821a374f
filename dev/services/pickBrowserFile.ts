import { getDocumentAsync } from 'expo-document-picker';

/** A browser's FormData takes a File, and cannot read a URI. */
export async function pickBrowserFile(): Promise<File | null> {
  const { assets } = await getDocumentAsync();
  return assets?.[0]?.file ?? null;
}
