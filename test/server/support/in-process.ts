// Functions run in the test's own process start at once, and race for real: the emulator queues its calls.
import { requestCode } from '@/functions/src/sign-in/request-code';
import { verifyCode } from '@/functions/src/sign-in/verify-code';
import { authenticate, mailedCode, newAddress, type Session } from '../../support/cloud';

export function run(callable, data: unknown, session?: Session, network?: string) {
  const headers = network ? { 'x-forwarded-for': network } : {};
  return callable.run({ data, auth: session?.auth, rawRequest: { headers } });
}

/** Signs in through the real e-mailed code, optionally from a guest's session. */
export async function signIn(email = newAddress(), guest?: Session) {
  await run(requestCode, { email });
  const { token } = await run(verifyCode, { email, code: await mailedCode(email) }, guest);
  return { ...(await authenticate('signInWithCustomToken', { token })), email };
}

/** Resolves to 'ok', or to the reason for the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );

/**
 * Stops the date, but no timer, until `jest.useRealTimers()`. By default it stops at the start of a day, where no
 * limit's window is about to end. Returns a function that lets some seconds pass.
 */
export function stopClock(now = Date.UTC(2040, 0, 1)) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]);
  jest.useFakeTimers({ now, doNotFake: [...timers, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'] });
  return (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);
}
