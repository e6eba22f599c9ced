import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './backup-files';

/** A download leaves no copy with the app. */
export function discardExportedFile(): void {}

export async function exportFile(name: string, text: string, type = { mimeType: 'application/json' }): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: type.mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}
