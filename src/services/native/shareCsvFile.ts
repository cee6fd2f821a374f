import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  // The file stays in the cache, because the receiving app may read it after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  // Bytes, because a conversion to a native string may drop the byte order mark.
  await file.write(new TextEncoder().encode(content));
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: fileName,
  });
}
