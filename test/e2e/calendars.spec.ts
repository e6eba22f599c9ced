import { googleEvent, newGoogleAccount } from '@/test/support/google';
import { aSeries, TODAY } from '@/test/support/records';
import { button, expect, group, openApp, openTab, screen, test } from './support/app';
import { googleSwitch, linkGoogle, openCalendars, syncNow } from './support/calendars';

const copiesIn = (google) =>
  expect.poll(async () =>
    (await google.events())
      .filter(({ description }) => description)
      .map(({ summary, start }) => [summary, start.dateTime]),
  );

async function backTo(page, tab) {
  await button(page, 'Close').click();
  await openTab(page, tab);
}

test('check 5: a shared text is a dashed proposal, and reaches the linked calendar only on Add', async ({ page }) => {
  const google = newGoogleAccount();
  await google.addEvents([googleEvent('Stand-up', '2027-01-14T09:00:00Z', '2027-01-14T10:00:00Z')]);
  await openApp(page, { stored: {}, now: Date.parse('2027-01-13T08:00:00Z') });
  await linkGoogle(page, google);

  await page.goto(`/share?${new URLSearchParams({ text: 'Team sync Thursday 10am' })}`);
  await expect(group(page, 'Proposal: Team sync')).toContainText('Thu 14 Jan');
  await backTo(page, 'Timeline');
  await button(page, 'Next day').click();
  const proposal = group(page, 'Proposal: Team sync');
  await expect(proposal).toHaveCSS('border-style', 'dashed');
  await expect(proposal).toContainText('Fits');
  await expect(button(page, 'Stand-up, 09:00–10:00, calendar event, read-only')).toBeVisible();

  await openCalendars(page);
  await syncNow(page);
  expect((await google.requests()).filter((request) => !request.startsWith('GET'))).toEqual([]);

  await backTo(page, 'Timeline');
  await button(proposal, 'Add').click();
  await copiesIn(google).toEqual([['Team sync', '2027-01-14T10:00:00.000Z']]);

  await openCalendars(page);
  await syncNow(page);
  await backTo(page, 'Timeline');
  await expect(button(page, /^Team sync, 10:00–11:00(, just added)?$/)).toBeVisible();
  await expect(group(page, 'Hours of Thu 14 Jan').getByText('Team sync')).toHaveCount(1);
});

test('Google’s events take time offline too, a copy waits for the connection, and unlinking clears all', async ({
  page,
}) => {
  const google = newGoogleAccount();
  await google.addEvents([googleEvent('Budget review', `${TODAY}T14:00:00Z`, `${TODAY}T15:00:00Z`)]);
  await openApp(page, { stored: {} });
  await linkGoogle(page, google);
  await expect(screen(page)).toContainText('Last synced today at 10:0');

  await page.route('**/us-central1/**', (route) => route.abort());
  await page.reload();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('budget');
  await expect(screen(page)).toContainText('Thu 7 Jan, 14:00–15:00, calendar event');
  await button(page, 'Close').click();
  await button(page, 'Free 15:00–22:00').click();
  await page.getByLabel('Title').fill('Piano');
  await page.getByLabel('Start time').fill('14:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Budget review');
  await button(page, 'Save anyway').click();
  await openCalendars(page);
  await expect(screen(page)).toContainText('1 change waiting to be sent');
  await expect(screen(page)).toContainText('There’s no connection');

  await page.unrouteAll();
  await syncNow(page);
  await copiesIn(google).toEqual([['Piano', `${TODAY}T14:30:00.000Z`]]);

  await google.changeEvent((await google.events())[1].id, { status: 'cancelled' });
  await syncNow(page);
  await expect(screen(page)).toContainText(`“Piano” was deleted from ${google.address}. It’s still in your plan.`);

  await googleSwitch(page).click();
  await button(page, 'Unlink').click();
  await expect(button(page, 'Sync now')).toBeHidden();
  expect(await google.isGranted()).toBe(false);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Budget review');
  await backTo(page, 'Today');
  await expect(group(page, 'Today')).toContainText('Piano');
});

test('a series is one event in Google, and one that is moved there is busy until it is followed', async ({ page }) => {
  const google = newGoogleAccount();
  const swim = aSeries('Swim', `${TODAY} 16:00`, 'FREQ=WEEKLY', {
    place: 'Oak Pool',
    targetCalendarId: `web:${google.address}`,
  });
  await openApp(page, { stored: { items: [swim] } });
  await linkGoogle(page, google);
  await expect.poll(() => google.events()).toMatchObject([{ location: 'Oak Pool', recurrence: ['RRULE:FREQ=WEEKLY'] }]);

  const at = (clock) => ({ dateTime: `${TODAY}T${clock}:00Z`, timeZone: 'Europe/London' });
  await google.changeEvent((await google.events())[0].id, { start: at('18:00'), end: at('19:00') });
  await syncNow(page);
  await backTo(page, 'Today');
  await expect(screen(page)).toContainText('“Swim” was changed in your Google calendar.');
  await expect(button(page, 'Free 17:00–18:00')).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Follow it').click();
  await expect(button(page, /^Free 10:\d\d–18:00$/)).toBeVisible();
  await expect(button(page, 'Review')).toBeHidden();
  await copiesIn(google).toEqual([['Swim', `${TODAY}T18:00:00.000Z`]]);
});
