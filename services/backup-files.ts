import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'text'>;

/** Opens the share sheet, where the user picks Files, a drive or mail. */
export async function exportFile(name: string, json: string): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next backup.
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save your backup' });
}

/** Of any type, because drives and mail apps often lose a JSON file's own. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return picked && new File(picked.uri);
}
