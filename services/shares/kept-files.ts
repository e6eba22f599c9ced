import { File, Paths } from 'expo-file-system';

// Not in the cache, which the system may empty while a share waits for a connection.
const keptAs = (shareId: string): File => new File(Paths.document, 'shares', shareId);

export async function keepFile(shareId: string, base64: string): Promise<void> {
  const file = keptAs(shareId);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64);
}

export async function keptFile(shareId: string): Promise<string | undefined> {
  const file = keptAs(shareId);
  return file.exists ? file.text() : undefined;
}

export async function dropKeptFile(shareId: string): Promise<void> {
  const file = keptAs(shareId);
  if (file.exists) file.delete();
}
