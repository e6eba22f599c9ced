import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { PROJECT_SETTINGS } from '../build-settings';
import { addCompileHints } from '../compile-hints';

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Keeps a developer's real project out of a build, whether .env or the shell names it. */
export const NO_CLOUD = {
  ...Object.fromEntries(PROJECT_SETTINGS.map((name) => [name, ''])),
  DAYLEAF_NO_CLOUD: 'true',
  EXPO_NO_DOTENV: '1',
};

export function exportApp(platforms: string[], folder: string, settings: Record<string, string> = {}): void {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync('npx', ['expo', 'export', ...targets, ...bytecode, '--source-maps', '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...QUIET_EXPO, ...NO_CLOUD, ...settings, NODE_ENV: 'production' },
  });
  if (platforms.includes('web')) addCompileHints(folder);
}

/** The gzipped size of the scripts that a web build's page loads at once. */
export function firstPaintKilobytes(folder: string): number {
  const scripts = [...readFileSync(`${folder}/index.html`, 'utf8').matchAll(/<script src="([^"]+)"/g)];
  return scripts.reduce((sum, [, path]) => sum + gzipSync(readFileSync(folder + path)).length / 1000, 0);
}
