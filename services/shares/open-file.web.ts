import type { OpenedFile } from './open-file';

export async function openFile(uri: string): Promise<OpenedFile> {
  const blob = await (await fetch(uri)).blob();
  const base64 = (): Promise<string> =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  return { size: blob.size, base64, text: () => blob.text() };
}
