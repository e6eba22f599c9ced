import { entitlementOf } from '@/test/support/cloud';
import { lockedPdf, scannedPdf, textPdf } from '@/test/support/pdfs';
import { letterPhoto } from '@/test/support/photos';
import { anItem } from '@/test/support/records';
import { button, expect, group, openApp, openTab, screen, test } from './support/app';
import { signInWithCode } from './support/sign-in';

const shareLink = (text) => `/share?${new URLSearchParams({ text })}`;
const proposals = (page) => screen(page).getByRole('group', { name: /^Proposal: / });
const keptFileCount = (page) => page.evaluate(async () => (await (await caches.open('dayleaf/shares')).keys()).length);

const LETTERS_PROPOSALS = [/museum trip.*9:30.*packed lunch/is, /school concert.*(6:00|18:00)/is];

async function openInbox(page) {
  await openApp(page, { stored: {}, now: null });
  await openTab(page, 'Capture');
  await screen(page)
    .getByRole('button', { name: /^Share inbox/ })
    .click();
}

async function choose(page, name, buffer, mimeType = 'application/pdf') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('a shared text arrives once, and is a proposal until it is added', async ({ page }) => {
  await openApp(page, {
    stored: { items: [anItem('Dentist', '2027-01-08 10:30')] },
    path: shareLink('Team sync Friday 10am'),
  });
  const proposal = group(page, 'Proposal: Team sync');
  await expect(group(page, 'Its text')).toHaveText('Team sync Friday 10am');
  await expect(proposal).toContainText('Conflicts with Dentist');

  await page.reload();
  await screen(page).getByRole('button', { name: 'Share inbox 1 proposal waiting' }).click();
  await proposal
    .getByRole('button', { name: /^Move to/ })
    .first()
    .click();
  await expect(proposal).toContainText('Fits');
  await button(proposal, 'Add').click();
  await expect(screen(page)).toContainText('Nothing is waiting');

  await button(page, 'Undo').click();
  await expect(group(page, 'Shared text').getByRole('group', { name: 'Proposal: Team sync' })).toBeVisible();
});

test('a share link still arrives when three dismissed shares are cleared away first', async ({ page }) => {
  await openApp(page, { stored: {} });
  for (const title of ['Quiz', 'Concert', 'Dinner', 'Dentist']) {
    await page.goto(shareLink(`${title} Friday 6pm`));
    await expect(group(page, `Proposal: ${title}`)).toBeVisible();
    for (let left = title === 'Dinner' ? 3 : 0; left > 0; left--) {
      await button(proposals(page).first(), 'Dismiss').click();
      await expect(proposals(page)).toHaveCount(left - 1);
    }
  }
});

test('a PDF waits while offline, then becomes proposals with no sign-in', async ({ page }) => {
  await openInbox(page);
  const everyServer = ({ port }) => port !== new URL(page.url()).port && port !== '';
  await page.route(everyServer, (route) => route.abort('internetdisconnected'));
  await choose(page, 'Letter.pdf', await textPdf());
  await expect(page.getByRole('dialog')).toContainText('“Letter.pdf”');
  await button(page, 'Send once').click();
  await expect(group(page, 'Letter.pdf')).toContainText('It will wait here');

  await page.unroute(everyServer);
  await page.reload();
  await screen(page).getByRole('button', { name: 'Share inbox 1 share waiting' }).click();
  expect(await keptFileCount(page)).toBe(1);
  await button(page, 'Read this PDF').click();
  await button(page, 'Send once').click();
  await expect(group(page, 'Its text')).toContainText('The museum trip is on Tuesday');
  await expect(proposals(page)).toHaveCount(2);
  for (const words of LETTERS_PROPOSALS) await expect(proposals(page).filter({ hasText: words })).toBeVisible();
  await expect.poll(() => keptFileCount(page)).toBe(0);
});

test('a scanned PDF and a picture become proposals after sign-in, for a run each', async ({ page }) => {
  await openInbox(page);
  await choose(page, 'Scan.pdf', await scannedPdf());
  await button(page, 'Always allow').click();
  await button(page, 'Sign in to read it').click();
  const { uid } = await signInWithCode(page);
  for (const words of LETTERS_PROPOSALS) await expect(proposals(page).filter({ hasText: words })).toBeVisible();

  await choose(page, 'Note.jpg', await letterPhoto(['Dentist on Monday at 3pm']), 'image/jpeg');
  await expect(group(page, 'Proposal: Dentist')).toBeVisible();
  expect(await entitlementOf(uid)).toMatchObject({ trialSuccessCount: 2 });
});

test('a locked, damaged or oversized PDF is turned down with its cause', async ({ page }) => {
  await openInbox(page);
  await choose(page, 'Locked.pdf', await lockedPdf());
  await button(page, 'Always allow').click();
  await expect(group(page, 'Locked.pdf')).toContainText('locked with a password');
  await choose(page, 'Cut.pdf', (await textPdf()).subarray(0, 60));
  await expect(group(page, 'Cut.pdf')).toContainText('damaged');
  await choose(page, 'Huge.pdf', Buffer.alloc(10_000_001));
  await expect(group(page, 'Huge.pdf')).toContainText('10 MB');
  await expect.poll(() => keptFileCount(page)).toBe(0);
});

test('a link’s page is read only on a tap, and its proposal keeps the link', async ({ page, baseURL }) => {
  const link = `${baseURL}/events/concert`;
  let visits = 0;
  await page.route(link, (route) => {
    visits += 1;
    return visits === 1
      ? route.fulfill({ status: 403 })
      : route.fulfill({
          contentType: 'text/html',
          body: '<nav>Book a visit</nav><p>Spring concert on 12 March at 6pm</p>',
        });
  });
  await openApp(page, { path: shareLink(link) });
  await expect(proposals(page)).toHaveText([/Look at/]);
  expect(visits).toBe(0);

  await button(page, 'Read the page').click();
  await expect(group(page, 'Shared link')).toContainText('needs you to log in');
  await button(page, 'Read the page').click();
  await expect(proposals(page)).toHaveText([/Spring concert/]);
  await proposals(page)
    .getByRole('button', { name: /^Spring concert/ })
    .click();
  await expect(screen(page).getByRole('textbox', { name: 'Link' })).toHaveValue(link);
});
