import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportedFile = () => new File(Paths.cache, 'my-data.json');

/** The file stays in the cache, because Android's receiver may read it after the sheet has closed. */
export async function offerExport(json: string): Promise<void> {
  const file = exportedFile();
  file.create({ overwrite: true });
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function deleteExport(): void {
  const file = exportedFile();
  if (file.exists) file.delete();
}
