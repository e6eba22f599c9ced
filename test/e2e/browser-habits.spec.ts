import { anItem, TODAY } from '@/test/support/records';
import { button, expect, group, openApp, openTab, screen, test } from './support/app';
import { showView } from './support/timeline';

const stored = { items: [anItem('Book train', TODAY)] };
const selectedTab = (page) => page.getByRole('tab', { selected: true });

test('Back closes a screen, and neither it nor a reload loses typing unasked', async ({ page }) => {
  await openApp(page, { stored });
  await button(screen(page), 'Book train').click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Book the night train');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
    page.evaluate('location.reload()'),
  ]);
  await expect(title).toHaveValue('Book the night train');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(button(screen(page), 'Book train')).toBeVisible();
});

test('Space ticks a box and opens a tab, and an answer to a tap stays on its screen', async ({ page }) => {
  await openApp(page, { stored });
  const tick = screen(page).getByRole('checkbox', { name: 'Done: Book train' });
  await tick.press('Space');
  await expect(tick).toBeChecked();
  await page.getByRole('tab', { name: 'Capture' }).press('Space');
  await button(page, 'Speak').click();
  await expect(screen(page).getByRole('alert')).toContainText('keyboard’s dictation');
  await page.goBack();
  await expect(selectedTab(page)).toContainText('Today');
  await expect(screen(page).getByRole('alert')).toBeHidden();
});

test('the month opens for the first time with no connection', async ({ page, context }) => {
  const calendarCode = page.waitForResponse(
    async (response) => response.url().endsWith('.js') && (await response.text()).includes('ExpandableCalendar'),
  );
  await openApp(page, { stored });
  await calendarCode;
  await context.setOffline(true);
  await openTab(page, 'Timeline');
  await showView(page, 'Month');
  await expect(screen(page)).toContainText('31');
});

test('a share opened in another tab brings its doubt to the timeline', async ({ page, context }) => {
  await openApp(page, { stored });
  await openTab(page, 'Timeline');
  const other = await context.newPage();
  await other.goto('/share?text=Book club Monday 8 January 7pm');
  await expect(group(other, 'Proposal: Book club')).toContainText('don’t agree');
  await expect(other).toHaveURL('/');
  await other.close();
  await button(page, 'Next day').click();
  await expect(group(page, 'Proposal: Book club')).toContainText('don’t agree');
});
