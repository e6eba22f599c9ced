import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from './queue';

const KEY = 'dayleaf/log';
const MAX_LINES = 50;

const inTurn = createQueue();

/** An error's message can quote what the user wrote, so only its type and code are kept. */
function describe(error: unknown): string {
  const { name, code, reason, failure } = Object(error) as Record<string, unknown>;
  if (typeof name !== 'string' || !/^[\w$]*(Error|Exception)$/.test(name)) return 'unknown';
  const codes = [code, reason, failure].filter((part) => typeof part === 'string' && /^[\w/-]{1,60}$/.test(part));
  return [name, ...codes].join(' ');
}

export async function readLog(): Promise<string[]> {
  return (await AsyncStorage.getItem(KEY))?.split('\n') ?? [];
}

/** Notes a caught error on this device. `doing` is fixed words, such as "saving the draft", never the user's. */
export function logError(doing: string, error: unknown): void {
  const news = ` ${doing}: ${describe(error)}`;
  const line = new Date().toISOString() + news;
  const append = async (): Promise<void> => {
    // An error that comes every minute, as while offline, must not push the others out.
    const others = (await readLog()).filter((earlier) => !earlier.endsWith(news));
    await AsyncStorage.setItem(KEY, [...others, line].slice(-MAX_LINES).join('\n'));
  };
  inTurn(append).catch((cause: unknown) => console.warn(line, describe(cause)));
}

/** For a promise whose failure needs no more than a note: `.catch(logged('saving the draft'))`. */
export function logged(doing: string): (error: unknown) => undefined {
  return (error) => void logError(doing, error);
}
