// npm start [-- EXPO FLAGS]: the app with its local cloud, or alone where that cannot start.
import { NO_CLOUD } from './expo-export';
import { APP_ENV, INBOX_URL } from './local-cloud/addresses';
import { startLocalCloud } from './local-cloud/local-cloud';
import { interruption, runCommand } from './local-cloud/processes';

/** Accounts outlast a restart, as the browser's sign-in does. */
const DATA_FOLDER = '.build/emulator-data';

const EXPO_ENV = { DAYLEAF_BINDINGS: 'dev/bindings.ts', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function main(expoFlags: string[]): Promise<number> {
  const interrupted = interruption();
  console.log('Starting the local cloud: the Firebase emulators and a mail catcher…');
  const stopCloud = await startLocalCloud(interrupted, DATA_FOLDER).catch((error: Error) => {
    if (interrupted.aborted) return;
    console.warn(`${error.message}\nRunning the app alone, without sign-in, photos, cloud parsing or sync.`);
  });
  if (stopCloud) console.log(`Sign in with any address. Its code appears here and at ${INBOX_URL}`);
  try {
    if (interrupted.aborted) return 0;
    const env = { ...EXPO_ENV, ...NO_CLOUD, ...(stopCloud ? APP_ENV : {}) };
    return await runCommand(['expo', 'start', '--web', ...expoFlags], interrupted, env);
  } finally {
    if (stopCloud) console.log('Stopping the local cloud…');
    await stopCloud?.();
  }
}

void main(process.argv.slice(2)).then(process.exit);
