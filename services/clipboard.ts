import { setStringAsync } from 'expo-clipboard';
import { logged } from './log';

/** Resolves to whether it was copied. */
export async function copyText(text: string): Promise<boolean> {
  return (await setStringAsync(text).catch(logged('writing the clipboard'))) === true;
}
