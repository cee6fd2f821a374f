import type { CsvFile } from '@/api';

/** Browser stand-in for sharing a file. */
export async function downloadCsvFile({ fileName, content }: CsvFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}
