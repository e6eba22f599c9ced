import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'text'>;

const BACKUP_FILE = { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save your backup' };

const exportFolder = (): Directory => new Directory(Paths.cache, 'backup');

export function discardExportedFile(): void {
  if (exportFolder().exists) exportFolder().delete();
}

/** Opens the share sheet. The receiving app may read the file after that has closed, so it stays in the cache. */
export async function exportFile(name: string, text: string, type = BACKUP_FILE): Promise<void> {
  discardExportedFile();
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, type);
}

/** Of any type, because drives and mail apps often lose a JSON file's own. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await File.pickFileAsync()).result ?? undefined;
}
