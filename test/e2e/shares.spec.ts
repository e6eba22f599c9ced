import { anItem } from '@/test/support/records';
import { button, expect, group, openApp, screen, test } from './support/app';

const shareLink = (text) => `/share?${new URLSearchParams({ text })}`;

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
