import { entitlementOf, setEntitlement } from '@/test/support/cloud';
import { button, captureBox, expect, openApp, screen, test } from './support/app';

const row = (page, name) => page.getByRole('group', { name: 'Preview' }).getByRole('group', { name });

/** Resolves to the uid of the guest that the call made. */
async function parseFirstTime(page, text, consent) {
  await captureBox(page).fill(text);
  await button(page, 'Use cloud parsing').click();
  const [response] = await Promise.all([page.waitForResponse('**/parseText'), button(page, consent).click()]);
  const claims = response.request().headers().authorization.split('.')[1];
  return JSON.parse(Buffer.from(claims, 'base64url').toString()).sub;
}

test('check 6: the 20th run succeeds, and the next shows the upgrade prompt and parses on the device', async ({
  page,
}) => {
  await openApp(page, { now: null });
  const uid = await parseFirstTime(page, 'Dentist Tue 3pm', 'Always allow');
  await expect(screen(page)).toContainText('Free trial: 19 runs and 14 days left');

  await setEntitlement(uid, { trialSuccessCount: 19 });
  await captureBox(page).fill('Swimming Wed 4pm');
  await button(page, 'Use cloud parsing').click();
  await expect(screen(page)).toContainText('Parsed in the cloud');
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 20 });

  await captureBox(page).fill('Piano Fri 5pm');
  await button(page, 'Use cloud parsing').click();
  await expect(page.getByRole('dialog')).toContainText(/Your free trial has ended.*Subscribe/s);
  await button(page, 'Not now').click();
  await expect(screen(page)).toContainText('parsed on device');
  await expect(row(page, 'Piano')).toContainText('17:00');
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 20 });
});

test('check 7: a failed run is not counted, and the device reads the text instead', async ({ page, context }) => {
  await openApp(page, { now: Date.now() });
  const uid = await parseFirstTime(
    page,
    'Hi Jo,\n\nThanks so much for the lovely flowers!\n\nBest wishes,\nSam',
    'Always allow',
  );
  await expect(screen(page)).toContainText('nothing to schedule');

  await context.setOffline(true);
  await captureBox(page).fill('Dentist Tue 3pm');
  await button(page, 'Use cloud parsing').click();
  await expect(screen(page)).toContainText('Offline — parsed on device');
  await expect(row(page, 'Dentist')).toContainText('15:00');
  await context.setOffline(false);

  await page.route('**/{parseText,cancelParse}', () => undefined);
  await captureBox(page).fill('Piano Fri 5pm');
  await button(page, 'Use cloud parsing').click();
  await expect(screen(page)).toContainText('Parsing in the cloud');
  await page.clock.fastForward(15_000);
  await expect(screen(page)).toContainText('Offline — parsed on device');
  expect(await entitlementOf(uid)).toMatchObject({ plan: 'trial', trialSuccessCount: 0 });
});

test('without consent nothing is sent, and Firebase is not even downloaded', async ({ page, baseURL }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await openApp(page);
  await captureBox(page).fill('Dentist Tue 3pm');
  for (let asked = 0; asked < 2; asked += 1) {
    await button(page, 'Use cloud parsing').click();
    await button(page, 'Not now').click();
  }
  await button(page, 'Add to plan').click();
  await expect(screen(page)).toContainText('Added 1 item');
  expect(requested.filter((url) => !url.startsWith(baseURL) || url.includes('firebase'))).toEqual([]);
});
