import { GRID } from '@/components/timeline/sizes';
import { anItem, TODAY } from '@/test/support/records';
import { button, expect, group, screen, test } from './support/app';
import { block, centreOf, mouseDrag, openTimeline, showView, touch } from './support/timeline';

const HOUR = GRID.hourHeight;
const ITEMS = [anItem('Dentist', `${TODAY} 11:00`), anItem('Lunch', `${TODAY} 13:00`)];
const dentist = (page) => block(page, 'Dentist, 11:00–12:00');
const question = (page) => page.getByRole('dialog', { name: 'Move “Dentist”?' });

test('a drag is confirmed, then checked for overlaps, and cancelling puts it back', async ({ page }) => {
  await openTimeline(page, ITEMS);
  await mouseDrag(page, await centreOf(dentist(page)), 0, HOUR * 0.6);
  await expect(question(page)).toContainText('To Thu 7 Jan, 11:35–12:35');
  await button(page, 'Cancel').click();

  await mouseDrag(page, await centreOf(dentist(page)), 0, HOUR * 1.5);
  await button(question(page), 'Move').click();
  await expect(page.getByRole('dialog', { name: 'Times overlap' })).toContainText('Lunch');
  await button(page, 'Save anyway').click();
  await expect(block(page, 'Dentist, 12:30–13:30')).toBeVisible();

  await button(page, 'Undo').click();
  await dentist(page).click();
  await expect(page.getByLabel('Start time')).toHaveValue('11:00');
});

test('a wide window shows two pages, and an item is dragged across the spine', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await openTimeline(page, ITEMS);
  await expect(page.getByTestId('spine')).toBeVisible();
  await mouseDrag(page, await centreOf(dentist(page)), 550, 0);
  await button(question(page), 'Move').click();
  await expect(button(group(page, 'Hours of Fri 8 Jan'), 'Dentist, 11:00–12:00')).toBeVisible();
});

test('a double tap on Move does not press “Save anyway” unread', async ({ page }) => {
  await openTimeline(page, ITEMS);
  await mouseDrag(page, await centreOf(dentist(page)), 0, HOUR * 2);
  await button(question(page), 'Move').dblclick({ delay: 40 });
  await button(page.getByRole('dialog', { name: 'Times overlap' }), '14:00–15:00').click();
  await expect(block(page, 'Dentist, 14:00–15:00')).toBeVisible();
});

test('in 14 days, an item is dragged into the second week', async ({ page }) => {
  await openTimeline(page, ITEMS);
  await showView(page, '14 days');
  const from = await centreOf(dentist(page));
  const [source, target] = await Promise.all(
    ['Thu 7', 'Sat 16'].map((day) => group(page, `Hours of ${day} Jan`).boundingBox()),
  );
  await mouseDrag(page, from, target.x - source.x, target.y - source.y + 2);
  await expect(question(page)).toContainText('To Sat 16 Jan, 11:00–12:00');
});

test('in Week, a span is dragged by any of its days, and keeps its length and times', async ({ page }) => {
  const span = { lastDay: '2027-01-09', arrival: '15:00', leaving: '11:00' };
  await openTimeline(page, [anItem('Hotel', TODAY, { allDay: true, span })]);
  await showView(page, 'Week');
  await block(page, /^Hotel/).evaluate((bar) => bar.scrollIntoView());
  const { width } = await group(page, 'Hours of Thu 7 Jan').boundingBox();
  await mouseDrag(page, await centreOf(block(page, /^Hotel/)), width, 10);
  await button(page.getByRole('dialog'), 'Move').click();
  await expect(block(page, /^Hotel, Fri 8 Jan, 15:00 – Sun 10 Jan, 11:00/)).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a held item follows it, and the hours scroll when it reaches their edge', async ({ page }) => {
    await openTimeline(page, ITEMS);
    const lifted = page.getByTestId('drop-label');
    let finger = await touch(page, await centreOf(dentist(page)));
    await expect(lifted).toContainText('11:00');
    await finger.slide(0, HOUR * 3);
    await expect(lifted).toContainText('14:00');
    await finger.lift();
    await button(question(page), 'Cancel').tap();
    await expect(lifted).toBeHidden();

    const from = await centreOf(dentist(page));
    finger = await touch(page, from);
    await expect(lifted).toBeVisible();
    await finger.slide(0, 164 - from.y);
    await expect(lifted).toContainText('00:00');
    await finger.lift();
    await expect(question(page)).toContainText('To Thu 7 Jan, 00:00–01:00');
  });

  test('an item dropped on a date moves to that day, at the same time', async ({ page }) => {
    await openTimeline(page, ITEMS);
    const to = await centreOf(button(page, 'Open Sat 9'));
    const from = await centreOf(dentist(page));
    const finger = await touch(page, from);
    await expect(page.getByTestId('drop-label')).toBeVisible();
    await finger.slide(to.x - from.x, to.y - from.y);
    await finger.lift();
    await expect(question(page)).toContainText('To Sat 9 Jan, 11:00–12:00');
  });

  test('an untimed item dropped on a date moves to that day, and stays untimed', async ({ page }) => {
    await openTimeline(page, [anItem('Book train', TODAY)]);
    const to = await centreOf(button(page, 'Open Sat 9'));
    const from = await centreOf(block(page, 'Book train'));
    const finger = await touch(page, from);
    await expect(page.getByTestId('drop-label')).toBeVisible();
    await finger.slide(to.x - from.x, to.y - from.y);
    await finger.lift();
    await button(page.getByRole('dialog'), 'Move').tap();
    await expect(screen(page)).toContainText('Moved “Book train” to Sat 9 Jan, Not yet scheduled');
  });

  test('a swipe turns the page or scrolls the hours', async ({ page }) => {
    await openTimeline(page, ITEMS);
    let finger = await touch(page, { x: 300, y: 600 });
    await finger.slide(0, -300);
    await finger.lift();
    await expect(screen(page).getByRole('button', { name: /^Show \d earlier$/ })).toBeVisible();

    await button(page, 'Today').tap();
    await expect(dentist(page)).toBeInViewport();
    finger = await touch(page, { x: 340, y: 600 });
    await finger.slide(-240, 0);
    await finger.lift();
    await expect(group(page, 'Hours of Fri 8 Jan')).toBeVisible();
  });
});
