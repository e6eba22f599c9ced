import { toInstant } from '@/core/time/zone';
import { FAMILY_FORTNIGHT } from '@/test/support/family-fortnight';
import { anItem, TODAY, ZONE } from '@/test/support/records';
import { button, expect, group, openTab, screen, test } from './support/app';
import { block, openTimeline, showView } from './support/timeline';

const heading = (page, name) => screen(page).getByRole('heading', { name, exact: true });

test('a day shows overlaps side by side, ticks in place, and writes on a blank line', async ({ page }) => {
  await openTimeline(page, [anItem('Review', `${TODAY} 11:00`), anItem('Plumber', `${TODAY} 11:30`)]);
  const review = await block(page, 'Review, 11:00–12:00').boundingBox();
  const plumber = await block(page, 'Plumber, 11:30–12:30').boundingBox();
  expect(plumber.x).toBeGreaterThan(review.x + review.width);

  await screen(page).getByRole('checkbox', { name: 'Done: Review' }).click();
  await expect(block(page, 'Review, 11:00–12:00, done')).toBeVisible();

  const { y } = await screen(page).getByText('15:00', { exact: true }).boundingBox();
  await page.mouse.click(200, y - 10, { delay: 100 });
  await expect(page.getByLabel('Start time')).toHaveValue('14:30');
  await page.getByRole('textbox', { name: 'Title' }).fill('Call Mum');
  await button(page, 'Save').click();
  await expect(block(page, 'Call Mum, 14:30–15:30, just added')).toBeInViewport();

  await openTab(page, 'Today');
  await openTab(page, 'Timeline');
  await expect(block(page, 'Plumber, 11:30–12:30')).toBeInViewport();
});

test('pages turn, return to today, and roll over at midnight', async ({ page }) => {
  const train = anItem('Night train', `${TODAY} 23:00`, { durationMin: 600 });
  await openTimeline(page, [train], { now: toInstant(TODAY, '23:30', ZONE) });
  await button(page, 'Next day').click();
  await expect(heading(page, 'Friday')).toBeVisible();
  await expect(block(page, 'Night train, 23:00–09:00').getByText('Night train')).toBeInViewport();
  await button(page, 'Next day').dblclick();
  await expect(heading(page, 'Sunday')).toBeVisible();
  await button(page, 'Today').click();
  await expect(heading(page, 'Thursday')).toBeVisible();

  await page.clock.fastForward('31:00');
  await expect(heading(page, 'Friday')).toBeVisible();
  await expect(screen(page).getByRole('img', { name: /^Now, 00:0/ })).toBeInViewport();
});

test('an untimed item takes one of its day’s free slots', async ({ page }) => {
  await openTimeline(page, [anItem('Book train', TODAY), anItem('Workshop', `${TODAY} 10:00`, { durationMin: 420 })]);
  await button(page, 'Find a time for Book train').click();
  await button(page, 'Move to Thu 7 Jan, 17:00').click();
  await expect(block(page, 'Book train, 17:00–18:00, just added')).toBeInViewport();
  await button(page, 'Undo').click();
  await expect(group(page, 'Not yet scheduled')).toContainText('Book train');
});

test('a proposal says whether it fits, moves to a free slot, and is added or dismissed', async ({ page }) => {
  await openTimeline(page, [
    anItem('Dentist', `${TODAY} 14:00`),
    anItem('Team sync', `${TODAY} 14:30`, { status: 'proposal' }),
    anItem('Late call', `${TODAY} 22:30`, { status: 'proposal' }),
  ]);
  const sync = group(page, 'Proposal: Team sync');
  await expect(block(page, 'Team sync, 14:30–15:30, proposal').locator('..')).toHaveCSS('border-top-style', 'dashed');
  await expect(sync).toContainText('Conflicts with Dentist');
  await button(sync, 'Add').click();
  await button(page.getByRole('dialog', { name: 'Times overlap' }), 'Back').click();

  await button(sync, 'Find a time for Team sync').click();
  await button(sync, 'Move to Thu 7 Jan, 15:00').click();
  await expect(sync).toContainText('Fits');
  await button(sync, 'Add').click();
  await expect(block(page, 'Team sync, 15:00–16:00, just added')).toBeVisible();

  const call = group(page, 'Proposal: Late call');
  await expect(call).toContainText('Outside waking hours');
  await button(call, 'Dismiss').click();
  await expect(call).toBeHidden();
  await button(page, 'Undo').click();
  await expect(call).toBeVisible();
});

test('Week and 14 days show every day and block at once, and a crowded spot opens as a list', async ({ page }) => {
  await openTimeline(page, FAMILY_FORTNIGHT);
  const columns = screen(page).getByRole('group', { name: /^Hours of / });
  for (const [view, days] of [
    ['Week', 7],
    ['14 days', 14],
  ]) {
    await showView(page, view);
    await expect(columns).toHaveCount(days);
    for (const column of await columns.all()) await expect(column).toBeInViewport({ ratio: 0.99 });
    await expect(block(page, 'Grandma stays, Fri 8 Jan, 17:00 – Sun 10 Jan, 14:00').locator('..')).toHaveText(
      /17:00.*14:00/,
    );
  }

  await screen(page)
    .getByRole('button', { name: /^4 more/ })
    .last()
    .click();
  const crowd = page.getByRole('dialog', { name: 'Wednesday 13 January' });
  await expect(crowd.getByRole('button', { name: '10:00–11:00' })).toHaveCount(5);
  await crowd.getByRole('button', { name: 'Vet' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Vet');
  await button(page, 'Close').click();

  await button(page, 'Open Wed 20').click();
  await expect(heading(page, 'Wednesday')).toBeVisible();
});

test('Search finds an item whatever the accents, and follows an edit to it', async ({ page }) => {
  await openTimeline(page, FAMILY_FORTNIGHT);
  await button(screen(page), 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('ZOE');
  await screen(page).getByRole('button', { name: 'Dinner with Zoë' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dinner out');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Nothing found');
});

test('check 11: a day with 10 h of items shows red dots in the month', async ({ page }) => {
  await openTimeline(page, [
    anItem('Conference', '2027-01-12 08:00', { durationMin: 360 }),
    anItem('Dinner', '2027-01-12 17:00', { durationMin: 240 }),
  ]);
  await showView(page, 'Month');
  const day = button(page, 'Tue 12 Jan, Full day');
  await expect(day.getByTestId('load-dot')).toHaveCount(3);
  await expect(day.getByTestId('load-dot').first()).toHaveCSS('background-color', 'rgb(224, 45, 63)');
  expect((await button(page, 'Mon 11 Jan, nothing planned').boundingBox()).x).toBeLessThan(40);
  await expect(button(group(page, 'Events and deadlines'), 'Tue 12, Dinner, 17:00')).toBeInViewport();

  await button(page, 'Next month').click();
  await expect(screen(page).getByRole('button', { name: /Feb, nothing planned$/ })).toHaveCount(28);
  await expect(screen(page).getByRole('button').getByTestId('load-dot')).toHaveCount(0);
  await button(page, 'Previous month').click();
  await day.click();
  await expect(block(page, 'Conference, 08:00–14:00')).toBeInViewport();
});
