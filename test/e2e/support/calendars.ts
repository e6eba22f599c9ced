import { button, expect, openTab } from './app';

export const googleSwitch = (page) => page.getByRole('switch', { name: 'Google Calendar' });

export async function openCalendars(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Calendars/ }).click();
}

/** On the Calendars screen: flips the switch and answers Google's page. */
async function answerConsent(page, google) {
  const opening = page.waitForEvent('popup', { timeout: 60_000 });
  await googleSwitch(page).click();
  const consent = await opening;
  await consent.getByLabel('Address').fill(google.address);
  await Promise.all([
    consent.waitForEvent('close', { timeout: 60_000 }),
    button(consent, 'Allow').click({ noWaitAfter: true }),
  ]);
}

/** Links the account, makes its calendar the default target, and leaves the Calendars screen open. */
export async function linkGoogle(page, google) {
  await openCalendars(page);
  await answerConsent(page, google);
  await button(page, 'Add them').click({ timeout: 60_000 });
  await expect(button(page, `Add new items to: ${google.address}`)).toBeVisible();
}

/** Waits for a whole round, which first sends whatever is waiting. */
export async function syncNow(page) {
  await Promise.all([page.waitForResponse(/listCalendarEvents/), button(page, 'Sync now').click()]);
  await expect(button(page, 'Sync now')).toBeEnabled();
}
