import { readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ADMIN_ENV, REGION } from './addresses';
import { startEmulators } from './emulators';
import { ROOT, runCommand } from './processes';
import { keepImportedSessions } from './sessions';
import type { SideServer, Stop } from './side-server';

function loadSideServers(): SideServer[] {
  const folder = path.join(ROOT, 'dev/side-servers');
  const files = readdirSync(folder).filter((file) => /(?<!\.test)\.ts$/.test(file));
  return files.map((file) => createRequire(__filename)(path.join(folder, file)).default);
}

/** Hands values to the emulated functions by their file, and to tests that run a function in process. */
function provide(file: string, groups: (Record<string, string> | undefined)[]): void {
  const values: Record<string, string> = Object.assign({}, ...groups);
  const lines = Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  writeFileSync(path.join(ROOT, 'functions', file), lines.join(''));
  Object.assign(process.env, values);
}

/** Builds the functions and starts the emulators and every side server, or leaves nothing running. */
export async function startLocalCloud(interrupted: AbortSignal, dataFolder?: string): Promise<Stop> {
  Object.assign(process.env, ADMIN_ENV);
  const sideServers = loadSideServers();
  provide('.env.local', [{ DAYLEAF_REGION: REGION }, ...sideServers.map(({ settings }) => settings)]);
  provide(
    '.secret.local',
    sideServers.map(({ secrets }) => secrets),
  );

  const built = (await runCommand(['node', path.join(ROOT, 'functions/build.mjs')], interrupted)) === 0;
  if (!built) throw new Error('The functions did not build.');

  const stops: Stop[] = [];
  const stopAll: Stop = () => Promise.allSettled(stops.map((stop) => stop()));
  try {
    for (const server of sideServers) if (server.start) stops.push(await server.start());
    stops.push(await startEmulators(interrupted, dataFolder));
    if (dataFolder) await keepImportedSessions();
  } catch (error) {
    await stopAll();
    throw error;
  }
  return stopAll;
}
