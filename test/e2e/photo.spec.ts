import { entitlementOf, newAddress } from '@/test/support/cloud';
import { blurredPhoto, letterPhoto } from '@/test/support/photos';
import { button, captureBox, expect, openApp, screen, test } from './support/app';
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
  await expect(panel(page)).toContainText('19 runs');
  await captureBox(page).fill((await captureBox(page).inputValue()).replace('6pm', '7pm'));
  await expect(preview(page).getByRole('group', { name: /concert/i })).toContainText('19:00');

  const text = await captureBox(page).inputValue();
  await button(page, 'Add to plan').click();
  await expect(screen(page)).toContainText('Added 3 items');
  await expect(screen(page)).toContainText(/concert.*Call vendor.*museum trip.*packed lunch/is);
  await button(page, 'Undo').click();
  await expect(captureBox(page)).toHaveValue(text);
  await expect(button(page, 'View photo')).toBeVisible();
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
