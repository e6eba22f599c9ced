import { toInstant } from '@/core/time/zone';
import { anItem, aRecord, NOW, ZONE } from '@/test/support/records';
import { button, expect, group, openApp, openTab, screen, test } from './support/app';

const running = aRecord({ name: 'Running', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const plan = (page) => group(page, 'Weekly plan: Running');
const field = (page, name) => screen(page).getByRole('textbox', { name });

test('check 10: last week’s sessions leave 0/3 on Monday, and no failure marker', async ({ page }) => {
  const sessions = ['2027-01-05', '2027-01-08'].map((date) =>
    aRecord({ planId: running.id, date, minutes: 30, itemId: null }),
  );
  await openApp(page, { stored: { plans: [running], sessions }, now: toInstant('2027-01-10', '23:50', ZONE) });
  await openTab(page, 'Weekly');
  await expect(plan(page)).toContainText('2/3');

  await page.clock.fastForward('11:00');
  await expect(plan(page)).toHaveText(/^Running3 × 30 min a week\W*0\/3Log sessionSuggest slots$/);
});

test('a plan is created, logged, edited and deleted, with undo', async ({ page }) => {
  await openApp(page, { stored: {} });
  await openTab(page, 'Weekly');
  await button(page, 'Create a weekly plan').click();
  await field(page, 'Name').fill('Running');
  await field(page, 'Sessions per week').fill('15');
  await button(page, 'Save').click();
  await expect(screen(page).getByRole('alert')).toHaveText('Enter a whole number, from 1 to 14.');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Sessions per week').fill('3');
  await button(page, 'Save').click();

  await button(page, 'Log session').click();
  await expect(plan(page)).toContainText('1/3');
  await button(page, 'Log session').click();
  await expect(plan(page)).toContainText('2/3');
  await button(page, 'Undo').click();
  await button(page, 'Edit Running').click();
  await field(page, 'Sessions per week').fill('2');
  await button(page, 'Save').click();
  await expect(plan(page)).toContainText('1/2');

  await button(page, 'Edit Running').click();
  await button(page, 'Delete plan').click();
  await expect(button(page, 'Create a weekly plan')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(plan(page)).toContainText('1/2');
});

test('“Suggest slots” spreads proposals over the week’s gaps, and a ticked one counts once', async ({ page }) => {
  const offsite = anItem('Offsite', '2027-01-09 07:00', { durationMin: 900 });
  await openApp(page, { stored: { plans: [running], items: [offsite] } });
  await openTab(page, 'Weekly');
  const proposals = group(page, 'Proposal: Running');
  await button(page, 'Suggest slots').click();
  await expect(proposals).toContainText(['Thu 7 Jan, 18:00–18:30', 'Fri 8 Jan', 'Sun 10 Jan']);
  await button(proposals.first(), 'Add').click();
  await expect(proposals).toHaveCount(2);
  await button(page, 'Suggest slots').click();
  await expect(screen(page).getByRole('status')).toContainText('Suggested 2 slots');
  await expect(proposals).toHaveCount(2);

  await button(page, 'Log session').click();
  await openTab(page, 'Timeline');
  const tick = screen(page).getByRole('checkbox', { name: 'Done: Running' });
  for (const checked of [true, false]) {
    await expect(tick).toBeChecked({ checked });
    await tick.click();
  }
  await expect(tick).toBeChecked();
  await openTab(page, 'Weekly');
  await expect(plan(page)).toContainText('1/3');
});

test('earlier days of the week are logged, and “all done” ends with the week', async ({ page }) => {
  await openApp(page, { stored: { plans: [running] } });
  await openTab(page, 'Weekly');
  for (const day of ['Monday', 'Tuesday', 'Wednesday']) {
    await button(page, 'Log an earlier day').click();
    await button(page, day).click();
  }
  await expect(screen(page).getByRole('checkbox', { name: 'Done: Tue 5 Jan, 30 min' })).toBeChecked();
  await button(page, 'Suggest slots').click();
  await expect(screen(page)).toContainText('all done or planned');
  await page.clock.fastForward(4 * 86_400_000);
  await expect(screen(page)).toContainText('0/3');
  await expect(screen(page)).not.toContainText('all done or planned');
});
