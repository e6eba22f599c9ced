import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'text'>;

const exportFolder = (): Directory => new Directory(Paths.cache, 'backup');

export function discardExportedFile(): void {
  if (exportFolder().exists) exportFolder().delete();
}

/** Opens the share sheet. The receiving app may read the file after that has closed, so it stays in the cache. */
export async function exportFile(name: string, json: string): Promise<void> {
  discardExportedFile();
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save your backup' });
}

/** Of any type, because drives and mail apps often lose a JSON file's own. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await File.pickFileAsync()).result ?? undefined;
}
