import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** `CHROMIUM`, else the first of these that is on the path, else the one that Playwright installs. */
function launching(names: string[]): LaunchOptions {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path));
  return {
    executablePath: process.env.CHROMIUM ?? onPath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
  };
}

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM = launching(BROWSERS);

/** Each test opens a context, for which a whole browser builds a window. Playwright's own default is the shell too. */
export const CHROMIUM_FOR_TESTS = launching(['chromium-headless-shell', ...BROWSERS]);

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };
