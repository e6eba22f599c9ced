import { FORMAT_VERSION, KEY_PREFIX } from '@/services/storage/keys';
import { adminAuth, entitlementOf, setEntitlement, trialWith } from '@/test/support/cloud';
import { tracesOf } from '@/test/support/database-scan';
import { anItem, TODAY } from '@/test/support/records';
import {
  openAccountScreen,
  openSynced,
  returnToApp,
  signInFromSettings,
  syncStatus,
  titlesOnServer,
} from './support/account';
import { button, capture, captureBox, expect, openApp, openTab, screen, test } from './support/app';
import { signInWithCode } from './support/sign-in';

const stored = { items: [anItem('Book train', TODAY)] };
const bookTrain = (page) => screen(page).getByRole('checkbox', { name: 'Done: Book train' });

async function signOutKeeping(page, email) {
  await openAccountScreen(page, email);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and keep my plan').click();
  await expect(screen(page)).toContainText(`The plan of ${email}`);
}

async function deleteAccount(page, email, planChoice) {
  await openAccountScreen(page, email);
  await button(page, 'Delete account').click();
  await page.getByRole('radio', { name: planChoice }).click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete ');
  await button(page, 'Delete for good').click();
  await expect(screen(page).getByRole('alert')).toContainText('Your account is deleted');
}

test('check 12: deleting the account leaves no server records, and a fresh sign-in finds no data', async ({
  page,
  browser,
}) => {
  const { email, uid } = await openSynced(page, { stored });
  expect(await titlesOnServer(uid)).toEqual(['Book train']);
  const tablet = await browser.newPage();
  await openSynced(tablet, { email });

  await deleteAccount(page, email, 'Erase it too');
  await openTab(tablet, 'Today');
  await bookTrain(tablet).click();
  await expect(screen(tablet).getByRole('alert')).toContainText('Your account was deleted');
  await expect(bookTrain(tablet)).toBeChecked();
  await tablet.close();
  expect(await tracesOf(uid, email)).toEqual([]);

  const fresh = await signInFromSettings(page, email);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await titlesOnServer(fresh.uid)).toEqual([]);
  await openTab(page, 'Today');
  await expect(bookTrain(page)).toBeHidden();
});

test('a device that is next opened a day after its account was deleted says so, and keeps the plan', async ({
  page,
}) => {
  const { uid } = await openSynced(page, { stored });
  await adminAuth.deleteUser(uid);
  await page.clock.fastForward('24:00:00');
  await returnToApp(page);
  await expect(screen(page).getByRole('alert')).toContainText('Your account was deleted');
  await openTab(page, 'Today');
  await expect(bookTrain(page)).toBeVisible();
});

test('a plan kept after a deletion reaches the next account only when the user says so', async ({ page }) => {
  const { email } = await openSynced(page, { stored });
  await page.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()));
  await deleteAccount(page, email, 'Keep it');

  const { uid } = await signInFromSettings(page, email, 'Keep it apart');
  await page.reload();
  await openTab(page, 'Settings');
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  await expect(screen(page)).toContainText('The plan made while signed out');
  expect(await titlesOnServer(uid)).toEqual([]);

  await signOutKeeping(page, email);
  await signInFromSettings(page, email, 'Add it to this account');
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await titlesOnServer(uid)).toEqual(['Book train']);
});

test('two people take turns in a browser, a second tab follows, and neither gets the other’s items', async ({
  page,
  context,
}) => {
  const ada = await openSynced(page, { stored });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await openTab(otherTab, 'Capture');
  await captureBox(otherTab).fill('Ada’s private note');
  await page.bringToFront();
  await signOutKeeping(page, ada.email);
  await expect(captureBox(otherTab)).toHaveValue('');

  const ben = await signInFromSettings(page);
  await otherTab.bringToFront();
  await capture(otherTab, 'Dentist tomorrow 9am');
  await expect.poll(() => titlesOnServer(ben.uid)).toEqual(['Dentist']);
  await page.bringToFront();
  await signOutKeeping(page, ben.email);

  await signInFromSettings(page, ada.email);
  await expect(syncStatus(page, 'Synced')).toBeVisible();
  expect(await titlesOnServer(ada.uid)).toEqual(['Book train']);
  await otherTab.bringToFront();
  await openTab(otherTab, 'Capture');
  await expect(captureBox(otherTab)).toHaveValue('Ada’s private note');
  await openTab(otherTab, 'Settings');
  await expect(syncStatus(otherTab, 'Synced')).toBeVisible();
});

test('a spent trial leads through sign-in to a subscription, which can be restored and ended', async ({
  page,
  context,
}) => {
  const spentTrial = JSON.stringify({ version: FORMAT_VERSION, value: trialWith(20) });
  await page.goto('/metadata.json');
  await page.evaluate((row) => localStorage.setItem(...row), [`${KEY_PREFIX.value}entitlement`, spentTrial]);
  await openApp(page, { stored: {}, now: null });
  await openTab(page, 'Capture');
  await captureBox(page).fill('Dentist tomorrow 9am');
  await button(page, 'Use cloud parsing').click();
  await button(page, 'Always allow').click();
  await expect(page.getByRole('dialog')).toContainText('Your free trial has ended');
  await button(page, 'Subscribe yearly · £24.99').click();
  const { email, uid } = await signInWithCode(page);
  await expect(screen(page)).toContainText('100 of 100 runs left this month');

  await button(page, 'Use cloud parsing').click();
  await expect(screen(page)).toContainText('99 of 100 runs left this month');
  expect(await entitlementOf(uid)).toMatchObject({ plan: 'yearly', periodUsed: 1, trialSuccessCount: 0 });

  await setEntitlement(uid, { plan: 'expired' });
  await openAccountScreen(page, email);
  await expect(screen(page)).toContainText('Your subscription has ended');
  await button(page, 'Restore subscription').click();
  await expect(screen(page)).toContainText('Yearly subscription');

  const [store] = await Promise.all([context.waitForEvent('page'), button(page, 'Manage subscription').click()]);
  await button(store, 'End subscription').click();
  await expect(store.getByText('You have no subscription')).toBeVisible();
  await returnToApp(page);
  await expect(screen(page)).toContainText('Your subscription has ended');
  await button(page, 'Restore subscription').click();
  await expect(screen(page).getByRole('alert')).toContainText('no subscription to restore');
});
