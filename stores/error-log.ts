import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { copyText } from '@/services/clipboard';
import { logged, readLog } from '@/services/log';
import { showNotice } from './notice-store';

const say = (text: string): void => showNotice({ id: 'error-log', tone: 'info', isPassing: true, text });

export async function copyErrorLog(): Promise<void> {
  const lines = await readLog().catch(logged('reading the log'));
  if (lines?.length === 0) return say('No errors have been logged on this device.');
  const isCopied =
    lines && (await copyText([`Dayleaf ${Constants.expoConfig?.version}, ${Platform.OS}`, ...lines].join('\n')));
  say(isCopied ? 'Copied. Paste it into your report of the problem.' : 'The log couldn’t be copied. Try again.');
}
