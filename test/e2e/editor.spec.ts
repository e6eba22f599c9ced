import { anItem, aSeries, TODAY } from '@/test/support/records';
import { button, capture, expect, group, openApp, test } from './support/app';

const line = (scope, title) => scope.getByRole('button', { name: new RegExp(`^${title}`) });

test('an item is made to repeat, one occurrence is deleted, and all are renamed and undone', async ({ page }) => {
  await openApp(page, { stored: { items: [anItem('Swimming', `${TODAY} 16:30`)] } });
  await line(group(page, 'Today'), 'Swimming').click();
  await button(page, 'Repeat: Never').click();
  await page.getByRole('radio', { name: 'Every Thursday' }).click();
  await button(page, 'Save').click();

  await line(group(page, 'Thursday 14 January'), 'Swimming').click();
  await button(page, 'Delete').click();
  await button(page, 'This one').click();
  await line(group(page, 'Thursday 21 January'), 'Swimming').click();
  await page.getByLabel('Title').fill('Diving');
  await button(page, '+1 h').click();
  await button(page, 'Save').click();
  await button(page, 'All').click();
  await expect(group(page, 'Today')).toContainText(/17:30\s*Diving/);
  await expect(group(page, 'Thursday 14 January')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(group(page, 'Today')).toContainText(/16:30\s*Swimming/);
});

test('one occurrence moved onto another item takes a free slot from the warning', async ({ page }) => {
  const items = [aSeries('Piano', `${TODAY} 16:00`, 'FREQ=WEEKLY'), anItem('Dentist', '2027-01-08 16:00')];
  await openApp(page, { stored: { items } });
  await line(group(page, 'Today'), 'Piano').click();
  await button(page, 'Tomorrow').click();
  await button(page, 'Save').click();
  await button(page, 'This one').click();
  await page.getByRole('dialog').getByRole('button', { name: '17:00–18:00' }).click();
  await expect(group(page, 'Tomorrow')).toContainText(/17:00\s*Piano/);
});

test('Save scrolls to a bad last day, and a good one makes a span', async ({ page }) => {
  await openApp(page, { stored: { items: [anItem('Cabin', `${TODAY} 17:00`)] } });
  await line(group(page, 'Today'), 'Cabin').click();
  await page.getByLabel('Last day').fill('2027-01-03');
  await page.getByText('Share as a calendar file').scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(page.getByText('It can’t end before it starts.')).toBeInViewport();
  await page.getByLabel('Last day').fill('2027-01-10');
  await page.getByLabel('End time').fill('14:00');
  await button(page, 'Save').click();
  await expect(group(page, 'Today')).toContainText(/17:00\s*Cabin\s*Day 1 of 4, until Sun 10 Jan at 14:00/);
});

test('an item shows the whole message that it came from', async ({ page }) => {
  await openApp(page);
  await capture(page, 'Hello all <b>again</b>!\nDentist tomorrow 3pm');
  await line(group(page, 'Tomorrow'), 'Dentist').click();
  await button(page, 'Show the message').click();
  await expect(page.getByRole('dialog')).toContainText('Hello all <b>again</b>!');
  await expect(page.getByRole('dialog').getByText('Dentist tomorrow 3pm')).toHaveCSS('font-weight', '600');
});
