import { adminDb } from '@/test/support/cloud';
import { button, expect, openApp, openTab, screen } from './app';
import { signInWithCode } from './sign-in';

export const syncStatus = (page, words) => screen(page).getByText(words, { exact: true });

/** From any tab; ends on Settings. */
export async function signInFromSettings(page, email?, answer?) {
  await openTab(page, 'Settings');
  await screen(page).getByRole('button', { name: 'Sign in' }).click();
  return signInWithCode(page, email, answer);
}

/** Opens the app with these records, signs in and waits on Settings for the first sync. */
export async function openSynced(page, { email = undefined, stored = {}, ...options } = {}) {
  await openApp(page, { stored, ...options });
  const account = await signInFromSettings(page, email);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  return account;
}

export async function openAccountScreen(page, email) {
  await openTab(page, 'Settings');
  await screen(page).getByRole('button', { name: email }).click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

export const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** On a machine with no network, Chromium never calls itself online, so this says it too. */
export async function reconnect(page) {
  await page.context().setOffline(false);
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: true, configurable: true });
    dispatchEvent(new Event('online'));
  });
}

/** The titles of an account's live items, sorted. */
export async function titlesOnServer(uid) {
  const { docs } = await adminDb.collection(`users/${uid}/items`).get();
  return docs.flatMap((item) => item.get('title') ?? []).sort();
}
