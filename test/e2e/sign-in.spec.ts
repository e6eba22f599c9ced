import { mailedCode, newAddress } from '@/test/support/cloud';
import { button, captureBox, expect, openApp, screen, test } from './support/app';
import { askForCode, codeField, emailField } from './support/sign-in';

test('signing in gets past a bad address, a lost connection, a closed app and a resend', async ({ page, context }) => {
  const email = newAddress();
  await openApp(page);
  await button(page, 'Add a photo').click();
  await emailField(page).fill('sam@home');
  await emailField(page).press('Enter');
  await expect(screen(page).getByRole('alert')).toContainText('Enter an address');

  await context.setOffline(true);
  await emailField(page).fill(email);
  await button(page, 'Send code').click();
  await expect(screen(page).getByRole('alert')).toContainText('Signing in needs a connection');
  await context.setOffline(false);
  await askForCode(page, email);

  await button(page, 'Close').click();
  await page.reload();
  await expect(captureBox(page)).toBeVisible();
  await button(page, 'Add a photo').click();
  await expect(screen(page)).toContainText(email);

  // Only the phone's clock moves on, so the server may still say to wait, and its first code then stands.
  await page.clock.fastForward(30_000);
  await button(page, 'Send a new code').click();
  await expect(button(page, 'Use another address')).toBeEnabled();

  await page.route('**/accounts:signInWithCustomToken*', (route) => route.abort(), { times: 1 });
  await codeField(page).pressSequentially(await mailedCode(email));
  await expect(screen(page).getByRole('alert')).toContainText('needs a connection');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Camera')).toBeVisible();
});
