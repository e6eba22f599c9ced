import { sampleEntries } from '@/dev/sample-plan';
import { anItem, aPrep, TODAY, ZONE } from '@/test/support/records';
import { button, capture, expect, group, openApp, openTab, screen, test } from './support/app';

const lunch = anItem('Lunch with Jo', `${TODAY} 12:15`);
const stored = {
  items: [lunch, anItem('Call vendor', '2027-01-12 15:00'), anItem('Return the form', '2027-01-04')],
  preps: [aPrep(lunch, 'Bring the book')],
};

test('check 4: saving over an item warns, lists it, and saves anyway', async ({ page }) => {
  await openApp(page, { stored });
  await button(page, 'Free 13:15–22:00').click();
  await expect(page.getByLabel('Start time')).toHaveValue('13:15');
  await page.getByLabel('Title').fill('Piano');
  await page.getByLabel('Date').fill('2027-01-12');
  await page.getByLabel('Start time').fill('15:30');
  await page.getByLabel('Duration').fill('60');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Call vendor, Tue 12 Jan, 15:00–16:00');
  await button(page, 'Save anyway').click();
  await expect(group(page, 'Tuesday 12 January')).toContainText(/15:00\s*Call vendor.*15:30\s*Piano/);
  await button(page, 'Undo').click();
  await expect(screen(page)).not.toContainText('Piano');
});

test('the countdown runs, and prep ticks are kept', async ({ page }) => {
  await openApp(page, { stored });
  await expect(page.getByRole('timer')).toHaveText('in 02:15');
  await page.clock.fastForward('01:00:00');
  await expect(page.getByRole('timer')).toHaveText('in 01:15');
  await page.getByRole('checkbox', { name: 'Bring the book' }).click();
  await expect(page.getByRole('checkbox', { name: 'Bring the book' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Bring the book' })).toBeChecked();
});

test('an unfinished item stays under Overdue until it is moved', async ({ page }) => {
  await openApp(page, { stored });
  await expect(group(page, 'Overdue')).toContainText('Monday 4 January');
  await button(page, 'Move to today: Return the form').click();
  await expect(group(page, 'Not yet scheduled')).toContainText('Return the form');
  await expect(group(page, 'Overdue')).toBeHidden();
});

test('a timed task goes overdue while an event passes, and its tick can be undone', async ({ page }) => {
  await openApp(page, { stored: { items: [lunch, anItem('Submit expenses', `${TODAY} 14:00`, { kind: 'task' })] } });
  await page.clock.fastForward('06:30:00');
  await expect(screen(page)).not.toContainText('Lunch');
  await group(page, 'Overdue').getByRole('checkbox').click();
  await expect(group(page, 'Overdue')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Later today: Submit expenses').click();
  await expect(group(page, 'Not yet scheduled')).toContainText('Submit expenses');
});

test('a new day or the tab brings back the top, and only an untimed task waits to be scheduled', async ({ page }) => {
  const fairs = Array.from({ length: 10 }, (_, day) => anItem('Fair', `2027-02-1${day}`, { kind: 'event' }));
  await openApp(page, { stored: { items: fairs } });
  await expect(group(page, 'Friday 19 February')).toHaveText(/February\s*No time\s*Fair$/);
  await group(page, 'Friday 19 February').scrollIntoViewIfNeeded();
  await expect(button(page, 'Search')).not.toBeInViewport();
  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'Search')).toBeInViewport();
  await group(page, 'Friday 19 February').scrollIntoViewIfNeeded();
  await openTab(page, 'Capture');
  await openTab(page, 'Today');
  await expect(button(page, 'Search')).toBeInViewport();
});

test('the editor names a bad field, asks before discarding, and undoes a delete', async ({ page }) => {
  await openApp(page, { stored });
  await group(page, 'Today').getByRole('button').click();
  await page.getByLabel('Title').fill('');
  await button(page, 'Save').click();
  await expect(page.getByText('Give it a title.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Delete').click();
  await expect(group(page, 'Today')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(group(page, 'Today')).toContainText(/Lunch with Jo.*Bring the book/);
});

test('in a crowded plan, a new item far ahead is brought into view', async ({ page }) => {
  await openApp(page, { stored: sampleEntries(500, TODAY, ZONE) });
  await openTab(page, 'Capture');
  await capture(page, 'Renew passport 20 June');
  await expect(group(page, 'Sunday 20 June')).toBeInViewport();
});

test.describe('far from UTC', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('the page turns at midnight', async ({ page }) => {
    await openApp(page, { now: Date.parse('2027-01-07T23:58+14:00'), stored: { items: [anItem('Buy milk', TODAY)] } });
    await expect(page.getByRole('heading', { name: 'Thursday' })).toBeVisible();
    await page.clock.fastForward('03:00');
    await expect(page.getByRole('heading', { name: 'Friday' })).toBeVisible();
    await expect(group(page, 'Overdue')).toContainText(/Buy milk\s*Yesterday/);
  });
});
