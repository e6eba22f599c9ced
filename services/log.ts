import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from './queue';

const KEY = 'dayleaf/log';
const MAX_LINES = 50;

const inTurn = createQueue();

/** An error's message can quote what the user wrote, so only its type and code are kept. */
function describe(error: unknown): string {
  const { name, code, reason } = Object(error) as Record<string, unknown>;
  return [name, code, reason].filter((part) => typeof part === 'string' && /^[\w./-]{1,60}$/.test(part)).join(' ');
}

export async function readLog(): Promise<string[]> {
  return (await AsyncStorage.getItem(KEY))?.split('\n') ?? [];
}

/** Notes a caught error on this device. `doing` is fixed words, such as "saving the draft", never the user's. */
export function logError(doing: string, error: unknown): void {
  const line = `${new Date().toISOString()} ${doing}: ${describe(error)}`;
  inTurn(async () => AsyncStorage.setItem(KEY, [...(await readLog()), line].slice(-MAX_LINES).join('\n'))).catch(() =>
    console.warn(line),
  );
}

/** For a promise whose failure needs no more than a note: `.catch(logged('saving the draft'))`. */
export function logged(doing: string): (error: unknown) => undefined {
  return (error) => void logError(doing, error);
}
