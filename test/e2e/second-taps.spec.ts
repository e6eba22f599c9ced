import { anItem } from '@/test/support/records';
import { expect, openApp, screen, test } from './support/app';
import { centreOf } from './support/timeline';

test.use({ hasTouch: true });

test('a double tap ticks one overdue task, and not the one that takes its place', async ({ page }) => {
  const items = ['Form', 'Bill', 'MOT'].map((title) => anItem(title, '2027-01-05'));
  await openApp(page, { stored: { items } });
  const open = screen(page).getByRole('checkbox', { checked: false });
  const { x, y } = await centreOf(open.first());
  // Time stands still, so that a slow machine can't pull the two taps apart.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await expect(open).toHaveCount(2);
  await page.touchscreen.tap(x + 3, y + 4);
  await page.clock.runFor(500);
  await expect(open).toHaveCount(2);

  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expect(open).toHaveCount(1);
});
