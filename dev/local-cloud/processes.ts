import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** On Windows, npm's commands are scripts that only a shell can start. */
export const NEEDS_SHELL = process.platform === 'win32';

export function isInstalled(command: string, versionFlag: string): boolean {
  return spawnSync(command, [versionFlag], { stdio: 'ignore', shell: NEEDS_SHELL }).status === 0;
}

/** Aborts when the user or the system asks this process to end, which it then does in its own time. */
export function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => controller.abort());
  return controller.signal;
}

/** Runs a command, the project's own tools included, in this terminal. Resolves to its exit code. */
export async function runCommand(
  [command = '', ...args]: string[],
  interrupted: AbortSignal,
  env: Record<string, string> = {},
): Promise<number> {
  interrupted.throwIfAborted();
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(command, args, { stdio: 'inherit', shell: NEEDS_SHELL, env: { ...process.env, ...env, PATH } });
  interrupted.addEventListener('abort', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
