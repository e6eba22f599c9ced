import { backupOf, writeBackup } from '@/core/backup/backup-file';
import { fillStorage } from '@/dev/fill-storage';
import { sampleEntries } from '@/dev/sample-plan';
import { stuckUnderFormatOne } from '@/test/support/format-one';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { button, capture, captureBox, expect, openApp, openTab, screen, test } from './support/app';

const bookTrain = (page) => screen(page).getByRole('button', { name: /^Book train/ });
const journalKeys = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/journal/')));

async function restore(page, itemCount) {
  const backup = writeBackup(backupOf(sampleEntries(itemCount, '2026-06-01', ZONE), NOW));
  await openTab(page, 'Settings');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await choosing).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(backup) });
  await button(page, 'Restore').click();
}

test('a full browser refuses more, and Delete and Undo still work', async ({ page }) => {
  await openApp(page, { stored: { items: [anItem('Book train', TODAY)] } });
  await restore(page, 14_000);
  await expect(screen(page)).toContainText('Nothing was changed');
  await restore(page, 8000);
  await expect(screen(page)).toContainText('Backup restored');
  expect(await journalKeys(page)).toEqual([]);

  await fillStorage(page);
  await openTab(page, 'Capture');
  await capture(page, 'Vet tomorrow 9am');
  await expect(screen(page)).toContainText('Delete some items');
  await expect(captureBox(page)).toHaveValue('Vet tomorrow 9am');

  await openTab(page, 'Today');
  await bookTrain(page).click();
  await button(page, 'Delete').click();
  await expect(bookTrain(page)).toBeHidden();
  await expect.poll(() => journalKeys(page)).toEqual([]);
  await fillStorage(page);
  await button(page, 'Undo').click();
  await expect(bookTrain(page)).toBeVisible();
  await page.reload();
  await expect(bookTrain(page)).toBeVisible();
});

test('a browser that version 1.0 left full frees itself', async ({ page }) => {
  await page.goto('/metadata.json');
  await page.evaluate((rows) => rows.forEach((row) => localStorage.setItem(...row)), stuckUnderFormatOne(6000));
  await fillStorage(page);
  await openApp(page);
  await expect.poll(() => journalKeys(page)).toEqual([]);
  await openTab(page, 'Capture');
  await capture(page, 'Book train today');
  await openTab(page, 'Today');
  await page.reload();
  await expect(bookTrain(page)).toBeVisible();
});
