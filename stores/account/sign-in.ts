import { describeSignInFailure } from '@/core/cloud/describe-failure';
import type { CloudFailure } from '@/core/cloud/endpoint';
import {
  CODE,
  codeIn,
  emailSchema,
  requestCodeEndpoint,
  type SignInFailure,
  verifyCodeEndpoint,
} from '@/core/cloud/sign-in';
import { callFunction } from '@/services/cloud/call-function';
import { newId } from '@/services/ids';
import { logError, logged } from '@/services/log';
import { currentProfileId, untilSwitch } from '@/services/storage/profile';
import { awaitCode, type AwaitedCode, savedAwaited, useSignInStore } from '../cloud/sign-in-store';
import { agreeOnSignedOutPlan, enterAccount } from './enter';

const REFUSED_CODES: readonly string[] = verifyCodeEndpoint.failures;

const { getState, setState } = useSignInStore;

export function typeEmail(email: string): void {
  setState({ email, error: null });
}

export const changeAddress = (): void => awaitCode(null);

function chosenAddress(): string | undefined {
  const to = getState().awaited?.to ?? emailSchema.safeParse(getState().email).data;
  if (!to) setState({ error: 'Enter an address like name@example.com.' });
  return to;
}

function expectCode(to: string, mail: AwaitedCode['mail'], waitSec: number): void {
  awaitCode({ to, mail, resendAt: Date.now() + waitSec * 1000, retryKey: getState().awaited?.retryKey ?? newId() });
}

/** If it fails, any earlier code still works. */
export async function sendCode(): Promise<void> {
  const { awaited, busyWith } = getState();
  const to = chosenAddress();
  if (busyWith || !to) return;

  setState({ busyWith: 'sending', error: null });
  const result = await callFunction(requestCodeEndpoint, { email: to });
  if (result.ok) expectCode(to, awaited ? 'again' : 'first', result.value.resendAfterSec);
  else if (result.reason === 'retry-after') expectCode(to, 'earlier', result.retryAfterSec ?? CODE.resendAfterSec);
  else setState({ busyWith: null, error: describeSignInFailure(result) });
}

export function enterEarlierCode(): void {
  const to = chosenAddress();
  if (to) expectCode(to, 'earlier', 0);
}

/** Checks the code as soon as it is whole. */
export function typeCode(typed: string): void {
  const { code: before, busyWith } = getState();
  const isExtraKey = before.length === CODE.digits && typed.length === CODE.digits + 1 && typed.startsWith(before);
  if (busyWith || isExtraKey) return;
  const code = codeIn(typed);
  setState({ code, error: null });
  if (code.length === CODE.digits) void checkCode();
}

async function redeem({ to, retryKey }: AwaitedCode, code: string): Promise<CloudFailure<SignInFailure> | null> {
  const [askedIn, switched] = [currentProfileId(), untilSwitch()];
  const bringsPlan = getState().bringsPlan ?? (await agreeOnSignedOutPlan(to));
  // Another tab has signed in.
  if (switched.aborted) return null;
  setState({ bringsPlan });
  const result = await callFunction(verifyCodeEndpoint, { email: to, code, retryKey, bringsGuest: bringsPlan });
  const failure = result.ok ? await enterAccount(result.value.account, result.value.token, bringsPlan) : result;
  if (!failure) await savedAwaited.remove(askedIn).catch(logged('forgetting a sign-in'));
  return failure;
}

export async function checkCode(): Promise<void> {
  const { code, awaited, busyWith } = getState();
  if (!awaited || busyWith) return;
  if (code.length < CODE.digits) return setState({ error: `Enter all ${CODE.digits} digits.` });

  setState({ busyWith: 'checking', error: null });
  try {
    const failure = await redeem(awaited, code);
    if (!failure) return;
    const isRefused = REFUSED_CODES.includes(failure.reason);
    setState({ busyWith: null, error: describeSignInFailure(failure), code: isRefused ? '' : code });
  } catch (error) {
    logError('signing in', error);
    const problem = 'This device’s storage is too full to sign in. Delete a few items and try again.';
    setState({ busyWith: null, error: problem, awaited, code });
  }
}
