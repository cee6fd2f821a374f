/** Browser stand-in for sharing a file. */
export async function downloadCsvFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}
