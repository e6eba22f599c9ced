import { create } from 'zustand';
import type { CloudFailure } from '@/core/cloud/endpoint';
import {
  type Account,
  CODE,
  codeIn,
  emailSchema,
  requestCodeEndpoint,
  type SignInFailure,
  verifyCodeEndpoint,
} from '@/core/cloud/sign-in';
import { describeSignInFailure } from '@/core/cloud/wording';
import type { Instant } from '@/core/time/zone';
import { callFunction } from '@/services/cloud/call-function';
import { startSession } from './account-store';

export interface SentCode {
  to: string;
  resendAt: Instant;
  isResend: boolean;
}

interface SignInState {
  email: string;
  code: string;
  sent: SentCode | null;
  busyWith: 'sending' | 'checking' | null;
  error: string | null;
  /** A code is spent once it is checked, so its token is kept in case the connection drops before the last step. */
  earned: { code: string; token: string; account: Account } | null;
}

const FRESH: SignInState = { email: '', code: '', sent: null, busyWith: null, error: null, earned: null };
const REFUSED_CODES: readonly string[] = verifyCodeEndpoint.failures;

/** Outlives the screen, so that closing it to look for the mail loses nothing. */
export const useSignInStore = create<SignInState>(() => FRESH);

const { getState, setState } = useSignInStore;

export function typeEmail(email: string): void {
  setState({ email, error: null });
}

export function changeAddress(): void {
  setState({ ...FRESH, email: getState().email });
}

export async function sendCode(): Promise<void> {
  const { email, sent, busyWith } = getState();
  if (busyWith) return;
  const to = sent?.to ?? emailSchema.safeParse(email).data;
  if (!to) return setState({ error: 'Enter an address like name@example.com.' });

  setState({ busyWith: 'sending', error: null });
  const result = await callFunction(requestCodeEndpoint, { email: to });
  // "Retry after" means that a code is already on its way.
  if (!result.ok && result.reason !== 'retry-after') {
    return setState({ busyWith: null, error: describeSignInFailure(result) });
  }
  const waitSec = (result.ok ? result.value.resendAfterSec : result.retryAfterSec) ?? CODE.resendAfterSec;
  setState({
    ...FRESH,
    email,
    sent: { to, resendAt: Date.now() + waitSec * 1000, isResend: result.ok && sent !== null },
  });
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

async function redeem(email: string, code: string): Promise<CloudFailure<SignInFailure> | null> {
  let { earned } = getState();
  if (earned?.code !== code) {
    const result = await callFunction(verifyCodeEndpoint, { email, code });
    if (!result.ok) return result;
    earned = { code, ...result.value };
    setState({ earned });
  }
  return startSession(earned.account, earned.token);
}

export async function checkCode(): Promise<void> {
  const { code, sent, busyWith } = getState();
  if (!sent || busyWith) return;
  if (code.length < CODE.digits) return setState({ error: `Enter all ${CODE.digits} digits.` });

  setState({ busyWith: 'checking', error: null });
  const failure = await redeem(sent.to, code);
  if (!failure) return setState(FRESH);
  const isRefused = REFUSED_CODES.includes(failure.reason);
  setState({ busyWith: null, error: describeSignInFailure(failure), code: isRefused ? '' : code });
}
