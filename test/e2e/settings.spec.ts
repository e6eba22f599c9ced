import { anItem, aPrep, TODAY } from '@/test/support/records';
import { button, expect, group, openApp, openTab, screen, test } from './support/app';

const lunch = anItem('Lunch with Jo', `${TODAY} 12:15`);
const stored = { items: [lunch], preps: [aPrep(lunch, 'Bring the book')] };

async function restore(page, file) {
  await openTab(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await chooser).setFiles(file);
}

test('a changed waking window changes the free gaps, and is kept', async ({ page }) => {
  await openApp(page, { stored });
  await expect(group(page, 'Free today').getByRole('button')).toHaveText(['10:00–12:15', '13:15–22:00']);
  await openTab(page, 'Settings');
  await page.getByLabel('Day starts').pressSequentially('1115');
  await page.getByLabel('Day ends').fill('18:30');
  await expect(group(page, 'Waking hours')).toContainText('7 h 15 min');
  await page.reload();
  await expect(group(page, 'Free today').getByRole('button')).toHaveText(['11:15–12:15', '13:15–18:30']);
});

test('the switches, theme and text size take effect and are kept', async ({ page }) => {
  const countdowns = () => page.evaluate(() => localNotifier.countdowns.length);
  await openApp(page, { stored });
  await expect.poll(countdowns).toBe(2);
  await openTab(page, 'Settings');
  for (const name of ['Live countdown', 'Lock-screen countdown', 'Always allow cloud parsing']) {
    await page.getByRole('switch', { name }).click();
  }
  for (const name of ['Dark', 'Largest']) await page.getByRole('radio', { name }).click();
  await expect.poll(countdowns).toBe(0);

  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Always allow cloud parsing' })).toBeChecked();
  await expect(group(page, 'Countdowns').getByRole('switch', { checked: false })).toHaveCount(2);
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(236, 237, 238)');
  await expect(heading).toHaveCSS('font-size', '32.4px');
});

test('a backup brings back a deleted item, and fills an empty phone', async ({ page }) => {
  await openApp(page, { stored });
  await openTab(page, 'Settings');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up to a file' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`dayleaf-backup-${TODAY}.json`);

  const restoreLunch = async (promise, report) => {
    await restore(page, await download.path());
    await expect(page.getByRole('dialog')).toContainText(promise);
    await button(page, 'Restore').click();
    await expect(screen(page).getByRole('alert')).toContainText(report);
    await openTab(page, 'Today');
    await expect(group(page, 'Today')).toContainText(/12:15\s*Lunch with Jo.*Bring the book/);
  };
  await openTab(page, 'Today');
  await group(page, 'Today').getByRole('button').click();
  await button(page, 'Delete').click();
  await expect(screen(page)).not.toContainText('Bring the book');
  await restoreLunch('Bring back 1 item that you deleted', 'Brought back 1 item');

  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await openApp(page, { stored: {}, now: null });
  await restoreLunch('Add 1 item', 'Added 1 item');
});

test('a file that is no backup changes nothing', async ({ page }) => {
  await openApp(page, { stored });
  await restore(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Buy milk') });
  await expect(screen(page).getByRole('alert')).toContainText('Nothing was changed. That file isn’t a Dayleaf backup.');
  await openTab(page, 'Today');
  await expect(group(page, 'Today')).toContainText('Lunch with Jo');
});
