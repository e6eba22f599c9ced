import { mailedCode, newAddress, uidOf } from '@/test/support/cloud';
import { button, expect } from './app';

export const emailField = (page) => page.getByRole('textbox', { name: 'E-mail address' });
export const codeField = (page) => page.getByRole('textbox', { name: '6-digit code' });

/** On the sign-in screen: asks for a code, and resolves to the one that was mailed. */
export async function askForCode(page, email) {
  await emailField(page).fill(email);
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeVisible();
  return mailedCode(email);
}

/** On the sign-in screen: signs in through the real e-mailed code, and waits for the screen to close. */
export async function signInWithCode(page, email = newAddress(), answer?) {
  const code = await askForCode(page, email);
  await codeField(page).fill(code);
  if (answer) await button(page, answer).click();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeHidden();
  return { email, uid: await uidOf(email) };
}
