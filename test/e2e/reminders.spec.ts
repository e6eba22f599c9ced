import { at } from '@/test/support/alerts';
import { anItem, TODAY } from '@/test/support/records';
import { button, capture, expect, group, openApp, openTab, screen, test } from './support/app';

const reminders = (page) => page.evaluate(() => localNotifier.reminders);
const nextPrompt = async (page, answer) => {
  const prompt = await page.waitForEvent('dialog');
  await prompt[answer]();
  return prompt.message();
};

test('check 9: the first saved reminder asks permission; denied, the item is saved and a banner shows', async ({
  page,
}) => {
  await openApp(page, { stored: { items: [anItem('Lunch with Jo', `${TODAY} 12:15`)] } });
  await group(page, 'Today').getByRole('button').click();
  await button(page, 'Reminder: None').click();
  await page.getByRole('radio', { name: '30 min' }).click();
  const [question] = await Promise.all([nextPrompt(page, 'dismiss'), button(page, 'Save').click()]);
  expect(question).toMatch(/Allow Dayleaf to send you notifications/);
  const banner = screen(page).getByRole('alert');
  await expect(banner).toContainText('notifications are off');
  expect(await reminders(page)).toEqual([]);

  await group(page, 'Today').getByRole('button').click();
  await expect(button(page, /^Reminder: 30 min before/)).toBeVisible();
  await expect(screen(page)).toContainText('Won’t ring until you allow notifications');

  await Promise.all([nextPrompt(page, 'accept'), button(banner, 'Open system settings').click()]);
  await expect(banner).toBeHidden();
  await expect.poll(() => reminders(page)).toMatchObject([{ title: 'Lunch with Jo', at: at('11:45') }]);
});

test('a capture takes the default reminder, a tap opens its item, and undo cancels it', async ({ page }) => {
  await openApp(page, { stored: {} });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await openTab(page, 'Capture');
  await Promise.all([nextPrompt(page, 'accept'), capture(page, 'Call vendor Tue 3pm; book train Fri')]);
  await expect
    .poll(() => reminders(page))
    .toMatchObject([
      { title: 'Book train', at: at('07:00', '2027-01-08') },
      { title: 'Call vendor', at: at('14:00', '2027-01-12'), body: 'Today, 15:00–16:00' },
    ]);

  await page.evaluate(() => localNotifier.tap(localNotifier.reminders[1].id));
  await expect(screen(page).getByLabel('Title')).toHaveValue('Call vendor');
  await button(page, 'Close').click();
  await button(page, 'Undo').click();
  await expect.poll(() => reminders(page)).toEqual([]);
});
