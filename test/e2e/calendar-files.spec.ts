import { readFile } from 'node:fs/promises';
import { button, captureBox, expect, group, openApp, openTab, screen, test } from './support/app';
import { vcalendar, vevent } from '../support/calendar-files';

const swim = (...lines) =>
  vevent('UID:swim@pool.example | SUMMARY:Swim | DURATION:PT45M | LOCATION:Oak Pool', ...lines);
const thursdaysAt = (time) => `DTSTART;TZID=Europe/Paris:20250102T${time} | RRULE:FREQ=WEEKLY`;

async function choose(page, text) {
  await openTab(page, 'Capture');
  await page.getByRole('button', { name: /^Share inbox/ }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'Club.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

test('a calendar file is chosen, updated by a paste, shared, cancelled and read back', async ({ page }) => {
  await openApp(page, { stored: {} });
  const camp = vevent('UID:camp | SUMMARY:Camp | DTSTART:20270115T170000Z | DTEND:20270117T140000Z');
  await choose(page, vcalendar(swim(thursdaysAt('170000')), camp));
  await button(page, 'Add all 2').click();
  await button(page, 'Close').click();

  await captureBox(page).fill(vcalendar(swim(thursdaysAt('180000'))).slice(0, -20));
  await expect(screen(page)).toContainText('This calendar file is damaged or cut short');
  await captureBox(page).fill(vcalendar(swim(thursdaysAt('180000'))));
  await button(page, 'Update plan').click();
  await expect(group(page, 'Today')).toContainText('17:00');

  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Share as a calendar file/ }).click();
  const shared = await readFile(await (await download).path(), 'utf8');

  await openTab(page, 'Capture');
  await captureBox(page).fill(vcalendar('METHOD:CANCEL', swim()));
  await button(page, 'Update plan').click();
  await expect(button(page, /^Free 10:\d\d–22:00$/)).toBeVisible();

  await choose(page, shared);
  await expect(screen(page)).toContainText('Already in your plan: Camp');
  await expect(group(page, 'Proposal: Swim')).toContainText('17:00–17:45');
});
