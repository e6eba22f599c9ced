import { entitlementOf, newAddress } from '@/test/support/cloud';
import { mixedPdf } from '@/test/support/pdfs';
import { blurredPhoto, LETTER, letterPhoto } from '@/test/support/photos';
import { button, captureBox, expect, openApp, openTab, screen, test } from './support/app';
import { askForCode, codeField, signInWithCode } from './support/sign-in';

const preview = (page) => page.getByRole('group', { name: 'Preview' });
const panel = (page) => page.getByRole('group', { name: 'Photo', exact: true });

async function choose(page, buttonName, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name: 'letter', mimeType, buffer });
}

/** Adds an Exif segment, where a camera notes the place. */
function withPlace(jpeg, place) {
  const exif = Buffer.from(`Exif\0\0II*\0\x08\0\0\0\0\0\0\0\0\0${place}`, 'latin1');
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif, jpeg.subarray(2)]);
}

test('check 8: a photo needs sign-in, then goes from the mailed code to items and undo', async ({ page }) => {
  await openApp(page);
  await captureBox(page).fill('Call vendor Fri 3pm');
  await button(page, 'Add a photo').click();
  await expect(screen(page)).toContainText('Photos are read in the cloud, so they need you to sign in.');

  const code = await askForCode(page, newAddress());
  await expect(page.getByRole('timer')).toContainText(/Send a new code in \d+ s/);
  await codeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(screen(page).getByRole('alert')).toHaveText('That isn’t the code. 4 tries left.');
  await codeField(page).fill(`Your Dayleaf sign-in code is ${code}.`);
  await expect(captureBox(page)).toHaveValue('Call vendor Fri 3pm');

  await choose(page, 'Camera', withPlace(await letterPhoto(), '51.5N 0.1W'));
  await button(page, 'Read photo').click();
  await expect(page.getByRole('dialog')).toContainText('keeps none of it');
  const [upload] = await Promise.all([page.waitForRequest('**/parseText'), button(page, 'Send once').click()]);
  expect(Buffer.from(upload.postDataJSON().data.source.base64, 'base64').includes('51.5N')).toBe(false);

  await expect(preview(page).getByRole('group', { name: /museum trip/i })).toContainText('09:30');
  await expect(screen(page)).toContainText('19 runs');
  await button(page, 'Close').click();
  await captureBox(page).fill((await captureBox(page).inputValue()).replace('6pm', '7pm'));
  await expect(preview(page).getByRole('group', { name: /concert/i })).toContainText('19:00');

  const text = await captureBox(page).inputValue();
  await button(page, 'Add to plan').click();
  await expect(screen(page)).toContainText('Added 3 items');
  await expect(screen(page)).toContainText(/concert.*Call vendor.*museum trip.*packed lunch/is);
  await button(page, 'Undo').click();
  await expect(captureBox(page)).toHaveValue(text);
  await expect(button(page, 'Check against the photo')).toBeVisible();
  await expect(preview(page)).not.toContainText('Already in your plan');
});

test('a photo that cannot be read is kept and costs nothing, and the sign-in survives a restart', async ({
  page,
  context,
}) => {
  await openApp(page, { now: null });
  await button(page, 'Add a photo').click();
  const { uid } = await signInWithCode(page);
  await page.reload();
  await button(page, 'Add a photo').click();

  await choose(page, 'Library', Buffer.from('Dear parents'));
  await expect(panel(page)).toContainText('isn’t a picture');
  await choose(page, 'Library', await blurredPhoto());
  await button(page, 'Read photo').click();
  await button(page, 'Always allow').click();
  await expect(panel(page)).toContainText('too blurred');

  await choose(page, 'Choose another', await letterPhoto());
  await context.setOffline(true);
  await button(page, 'Read photo').click();
  await expect(panel(page)).toContainText('no connection');
  await context.setOffline(false);

  // The server finishes and counts the run, but Cancel is tapped before its reply gets through.
  const finished = new Promise((done) => page.route('**/parseText', (route) => route.fetch().then(done)));
  await button(page, 'Read photo').click();
  await finished;
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 1 });
  await button(page, 'Cancel').click();

  await expect(button(page, 'Read photo')).toBeEnabled();
  await expect(captureBox(page)).toHaveValue('');
  await expect.poll(() => entitlementOf(uid)).toMatchObject({ trialSuccessCount: 0 });
});

const ROTA = [
  ['Kitchen rota'],
  ['', 'Mon 15 Feb', 'Tue 16 Feb'],
  ['Asha', '9am-5pm', ''],
  ['Ben', '12pm-8pm', '1pm-9pm'],
  ['Chloe', '', '7am-3pm'],
  [],
  ['Harbour Street Cafe'],
].flatMap((row, y) => row.map((text, x) => ({ text, x: 50 + 150 * x, y: 200 + 45 * y, size: y > 0 ? 16 : 24 })));

test('over a slow link, a rota is read once, cut down to one row and corrected against the photo', async ({
  page,
  context,
}) => {
  await openApp(page);
  await button(page, 'Add a photo').click();
  const { uid } = await signInWithCode(page);
  await choose(page, 'Library', await letterPhoto(ROTA));
  await button(page, 'Read photo').click();

  // The upload alone takes longer than a call's 15 seconds.
  const { length } = await panel(page).locator('img').getAttribute('src');
  const browser = await context.newCDPSession(page);
  await browser.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 100,
    downloadThroughput: -1,
    uploadThroughput: length / 18,
  });
  await button(page, 'Send once').click();
  await expect(page.getByRole('progressbar', { name: 'Sent' })).toHaveAttribute('aria-valuenow', /^[5-9]\d$/);

  const photo = page.getByRole('img', { name: /^Your photo/ });
  await expect(screen(page)).toContainText('4 items', { timeout: 40_000 });
  await photo.click();
  await expect(page.getByRole('textbox', { name: 'What this line says' })).toHaveValue('12pm-8pm');
  await page.getByRole('textbox', { name: 'What this line says' }).fill('11am-8pm');
  await button(page, 'Correct it').click();
  await button(page, 'Only this row').click();
  await expect(preview(page)).toContainText(/15 Feb.*11:00.*16 Feb.*13:00/s);
  await expect(screen(page)).toContainText('2 items');

  await button(page, 'Use all of it').click();
  await button(page, 'Tap a line').click();
  await button(page, 'Line before').click();
  await page.getByRole('button', { name: /^Title of/ }).click();
  await expect(preview(page).getByRole('group', { name: 'Harbour Street Cafe' })).toBeVisible();
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 1 });
});

test("a PDF's picture page is named, read when asked for, and shown beside its items", async ({ page }) => {
  await openApp(page, { stored: {}, now: null });
  await openTab(page, 'Capture');
  await page.getByRole('button', { name: /^Share inbox/ }).click();
  await choose(
    page,
    'Choose a file',
    await mixedPdf([LETTER], [['The book fair is on Friday at 3pm.']]),
    'application/pdf',
  );
  await button(page, 'Always allow').click();
  await expect(screen(page)).toContainText('Page 2 has a picture');
  await button(page, 'Read it too, for 1 run').click();
  const { uid } = await signInWithCode(page);
  await expect(screen(page).getByRole('group', { name: /^Proposal: / })).toHaveCount(3);
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 1 });

  await button(page, 'Check against the PDF').click();
  await button(page, 'Page 1. Show the next').click();
  await button(page, 'Tap a line').click();
  await expect(page.getByRole('textbox', { name: 'What this line says' })).toHaveValue(/book fair/);
});
