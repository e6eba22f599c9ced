import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { HOST, PROJECT_ID } from './addresses';
import { isInstalled, NEEDS_SHELL, ROOT } from './processes';
import type { Stop } from './side-server';

const FIREBASE_TOOLS = 'firebase-tools@14.27.0';
const LOG_FILE = path.join(ROOT, '.build/emulators.log');

/** Left to themselves, the tools look for updates, credentials and secrets on the internet. */
const STAY_LOCAL = {
  GCE_METADATA_HOST: `${HOST}:1`,
  CLOUD_SECRET_MANAGER_URL: `http://${HOST}:1`,
  NO_UPDATE_NOTIFIER: '1',
};

function hasFirebaseCommand(): boolean {
  return (process.env.PATH ?? '').split(path.delimiter).some((folder) => existsSync(path.join(folder, 'firebase')));
}

function dataFlags(folder: string): string[] {
  const saved = existsSync(path.join(ROOT, folder, 'firebase-export-metadata.json'));
  return [...(saved ? ['--import', folder] : []), '--export-on-exit', folder];
}

/** Starts the Auth, Firestore and Functions emulators. With a `dataFolder`, their data outlasts them. */
export async function startEmulators(interrupted: AbortSignal, dataFolder?: string): Promise<Stop> {
  if (!isInstalled('java', '-version')) throw new Error('The Firestore emulator needs Java 11 or newer.');
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataFolder) args.push(...dataFlags(dataFolder));
  const installed = hasFirebaseCommand();
  const child = spawn(installed ? 'firebase' : 'npx', installed ? args : ['--yes', FIREBASE_TOOLS, ...args], {
    cwd: ROOT,
    env: {
      ...process.env,
      ...STAY_LOCAL,
      ...(installed
        ? { npm_config_offline: 'true' }
        : { npm_config_prefer_offline: 'true', npm_config_fetch_retries: '0' }),
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    shell: NEEDS_SHELL,
    // Out of Ctrl-C's reach: on a second signal it would quit and leave Java running.
    detached: !NEEDS_SHELL,
  });
  const closed = once(child, 'close');
  const stop: Stop = () => {
    const running = child.exitCode === null && child.signalCode === null;
    if (running && child.pid) process.kill(NEEDS_SHELL ? child.pid : -child.pid, 'SIGINT');
    return closed;
  };

  mkdirSync(path.dirname(LOG_FILE), { recursive: true });
  writeFileSync(LOG_FILE, '');
  try {
    await new Promise<void>((resolve, reject) => {
      const fail = (cause: string): void => reject(new Error(`${cause}\nThe emulators' log is ${LOG_FILE}`));
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          appendFileSync(LOG_FILE, `${line}\n`);
          if (line.includes('All emulators ready')) resolve();
          if (/^\S*Error:|Failed to load function|Enter a .*value for/.test(line)) fail(line);
        });
      }
      closed.then(() => fail('The emulators stopped.'), reject);
      interrupted.addEventListener('abort', () => reject(interrupted.reason));
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
