import { anItem, NOW, TODAY } from '@/test/support/records';
import {
  openAccountScreen,
  openSynced,
  reconnect,
  returnToApp,
  signInFromSettings,
  syncStatus,
  titlesOnServer,
} from './support/account';
import { button, expect, openTab, screen, test } from './support/app';

const line = (page, title) => screen(page).getByRole('button', { name: new RegExp(`^${title}(,|$)`) });
const tick = (page, title) => screen(page).getByRole('checkbox', { name: `Done: ${title}` });

async function rename(page, title, newTitle) {
  await openTab(page, 'Today');
  await line(page, title).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await button(page, 'Save').click();
  await expect(line(page, newTitle)).toBeVisible();
}

const untimed = (...titles) => ({ items: titles.map((title) => anItem(title, TODAY)) });

test('two browsers edit offline and converge, and the loser of a conflict takes its edit back', async ({
  page: phone,
  browser,
}) => {
  const { email, uid } = await openSynced(phone, { stored: untimed('Book train', 'Pay bill', 'Buy stamps') });
  const tablet = await browser.newPage();
  await openSynced(tablet, { email, now: NOW + 3_600_000 });

  for (const device of [phone, tablet]) await device.context().setOffline(true);
  await rename(phone, 'Book train', 'Book bus');
  await line(phone, 'Buy stamps').click();
  await button(phone, 'Delete').click();
  await rename(tablet, 'Book train', 'Book ferry');
  await tick(tablet, 'Pay bill').click();

  for (const device of [tablet, phone]) {
    await openTab(device, 'Settings');
    await expect(syncStatus(device, '2 changes pending')).toBeVisible();
    await reconnect(device);
    await expect(syncStatus(device, 'Synced')).toBeVisible();
  }
  await returnToApp(tablet);
  for (const device of [phone, tablet]) {
    await openTab(device, 'Today');
    await expect(line(device, 'Book ferry')).toBeVisible();
    await expect(tick(device, 'Pay bill')).toBeChecked();
    await expect(line(device, 'Buy stamps')).toBeHidden();
  }
  expect(await titlesOnServer(uid)).toEqual(['Book ferry', 'Pay bill']);

  await phone.reload();
  await expect(screen(phone).getByRole('alert')).toContainText('replaced your “Book bus”');
  await button(phone, 'Use mine').click();
  await expect.poll(() => titlesOnServer(uid)).toEqual(['Book bus', 'Pay bill']);
  await tablet.clock.fastForward('01:00');
  await expect(line(tablet, 'Book bus')).toBeVisible();
  await tablet.close();
});

test('an unsent change outlasts its tab, and two tabs sign out and in together', async ({ page, context }) => {
  const { email, uid } = await openSynced(page, { stored: untimed('Book train') });
  await page.route('**/documents:commit*', (route) => route.abort());
  await rename(page, 'Book train', 'Book bus');
  await page.goto('/metadata.json');
  await page.unrouteAll();

  const otherTab = await context.newPage();
  for (const tab of [otherTab, page]) {
    await tab.bringToFront();
    await tab.goto('/');
    await openTab(tab, 'Settings');
    await expect(syncStatus(tab, 'Synced')).toBeVisible();
  }
  expect(await titlesOnServer(uid)).toEqual(['Book bus']);

  await otherTab.bringToFront();
  await rename(otherTab, 'Book bus', 'Book ferry');
  await expect.poll(() => titlesOnServer(uid)).toEqual(['Book ferry']);
  await page.bringToFront();
  await openAccountScreen(page, email);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and erase it here').click();
  await expect(line(otherTab, 'Book ferry')).toBeHidden();

  await signInFromSettings(page, email);
  await otherTab.bringToFront();
  await expect(line(otherTab, 'Book ferry')).toBeVisible();
  await openTab(otherTab, 'Settings');
  for (const tab of [page, otherTab]) await expect(syncStatus(tab, 'Synced')).toBeVisible();
});

test('with sync off nothing is sent, signing out warns of it, and erasing here spares the account', async ({
  page,
}) => {
  const { email, uid } = await openSynced(page, { stored: untimed('Book train') });
  await openAccountScreen(page, email);
  await page.getByRole('switch', { name: 'Sync this device' }).click();
  await expect(syncStatus(page, 'Sync is off')).toBeVisible();
  await button(page, 'Close').click();
  await rename(page, 'Book train', 'Book bus');

  await openAccountScreen(page, email);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t reached your account yet');
  await button(page, 'Sign out and erase it here').click();
  await openTab(page, 'Today');
  await expect(line(page, 'Book bus')).toBeHidden();
  expect(await titlesOnServer(uid)).toEqual(['Book train']);

  await signInFromSettings(page, email);
  await openTab(page, 'Today');
  await expect(line(page, 'Book train')).toBeVisible();
});
