/** Exported files stay in the cache after sharing, because the receiving app may read them later. */
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Writes `content` as UTF-8 and opens the share sheet. Resolves when the sheet closes. */
export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error(`Sharing is unavailable: fileName=${fileName}`);
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function deleteExportedFiles(): Promise<void> {
  // `shareCsvFile` writes nothing on a device that cannot share.
  if (!(await isAvailableAsync())) return;
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
