import * as z from 'zod/mini';
import { create } from 'zustand';
import { CODE } from '@/core/cloud/sign-in';
import { MINUTE_MS } from '@/core/time/clock';
import { logged } from '@/services/log';
import { savedValue } from '@/services/storage/saved-value';
import { forgetting, type Stop } from '../features';

const awaitedCodeSchema = z.object({
  to: z.string(),
  /** `earlier` where no mail went at this device's asking. */
  mail: z.enum(['first', 'again', 'earlier']),
  resendAt: z.number(),
  retryKey: z.string(),
});

export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

interface SignInState {
  email: string;
  code: string;
  awaited: AwaitedCode | null;
  busyWith: 'sending' | 'checking' | null;
  error: string | null;
  /** Kept once it is known, so that a mistyped code doesn't bring the question again. */
  bringsPlan: boolean | null;
}

/** Stored, since a phone may close the app while the user fetches the mail. */
export const savedAwaited = savedValue('awaited-code', awaitedCodeSchema);

export const useSignInStore = create<SignInState>(() => ({
  email: '',
  code: '',
  awaited: null,
  busyWith: null,
  error: null,
  bringsPlan: null,
}));

/** Moves to the code's step, or with null back to the address's. */
export function awaitCode(awaited: AwaitedCode | null): void {
  useSignInStore.setState(({ email }) => ({ ...useSignInStore.getInitialState(), email, awaited }));
  (awaited ? savedAwaited.write(awaited) : savedAwaited.remove()).catch(logged('saving a sign-in'));
}

export async function startSignIn(): Promise<Stop> {
  const awaited = await savedAwaited.read();
  if (awaited && Date.now() < awaited.resendAt + CODE.lifeMin * MINUTE_MS) {
    useSignInStore.setState({ email: awaited.to, awaited });
  } else if (awaited) awaitCode(null);
  return forgetting(useSignInStore);
}
