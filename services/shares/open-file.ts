import { File } from 'expo-file-system';

export type OpenedFile = Pick<File, 'size' | 'base64' | 'text'>;

export async function openFile(uri: string): Promise<OpenedFile> {
  return new File(uri);
}
