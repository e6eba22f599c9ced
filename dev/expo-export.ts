import { execFileSync } from 'node:child_process';

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function exportApp(platforms: string[], folder: string, settings: Record<string, string> = {}): void {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...targets, '--source-maps', '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...QUIET_EXPO, ...settings, NODE_ENV: 'production' },
  });
}
