import { LIMITS } from '../model/limits';
import { countOf } from '../model/text';
import type { CloudFailure, CommonFailure, RefusalHints } from './endpoint';
import type { ParseFailure } from './parse';
import type { SignInFailure } from './sign-in';

const COMMON: Record<Exclude<CommonFailure, 'rate-limited'>, string> = {
  'not-set-up': 'Cloud features aren’t set up in this copy of Dayleaf.',
  offline: 'There’s no connection. Try again when you’re back online.',
  timeout: 'That took too long. Check your connection and try again.',
  'sign-in-needed': 'Sign in first, then try again.',
  'account-deleted': 'This account has been deleted, so you’ve been signed out.',
  'bad-request': 'The server didn’t understand this version of Dayleaf. Update the app and try again.',
  'server-error': 'Something went wrong on our side. Try again in a moment.',
};

const PARSE: Record<ParseFailure, string> = {
  'no-consent': 'Nothing was sent.',
  cancelled: 'The reading was cancelled.',
  'quota-spent': 'You have no cloud runs left.',
  'runs-in-use': 'Your last runs are being used right now. Try again in a moment.',
  'nothing-found': 'There was nothing to schedule in it.',
  'text-too-long': `That’s more than ${countOf(LIMITS.captureChars, 'character')}. Try a part at a time.`,
  'too-many-items': `That holds more than ${countOf(LIMITS.captureItems, 'item')}. Try a part at a time.`,
  'file-too-large': `That file is over the limit of ${LIMITS.uploadBytes / 1e6} MB or ${LIMITS.uploadPixels / 1e6} megapixels.`,
  'not-an-image': 'That file isn’t a picture that Dayleaf can open. Try a JPEG or PNG.',
  unreadable: 'The writing is too blurred or faint to read. Try closer up, in good light.',
  'pdf-locked': 'That PDF is locked with a password. Share an unlocked copy or a screenshot.',
  'too-complex': 'That file takes too much memory or time to open. Share a screenshot of it instead.',
  'too-dense': 'That took too long to read. Try again, or take a picture of one page or a part of it.',
  'pdf-damaged': 'That PDF is damaged and won’t open.',
  'pdf-too-long': `That PDF has more than ${countOf(LIMITS.pdfTextPages, 'page')}.`,
  'scan-too-long': `That PDF has more than ${countOf(LIMITS.pdfScannedPages, 'scanned page')}.`,
};

function describeWait({ retryAfterSec = 60 }: RefusalHints): string {
  const minutes = Math.ceil(retryAfterSec / 60);
  return minutes <= 60 ? countOf(minutes, 'minute') : countOf(Math.ceil(minutes / 60), 'hour');
}

export function describeCommonFailure({ reason, ...hints }: Omit<CloudFailure, 'ok'>): string {
  return reason === 'rate-limited' ? `Too many tries for now. Try again in ${describeWait(hints)}.` : COMMON[reason];
}

const isParseFailure = (reason: string): reason is ParseFailure => reason in PARSE;

export function describeParseFailure({ reason, ...hints }: Omit<CloudFailure<ParseFailure>, 'ok'>): string {
  return isParseFailure(reason) ? PARSE[reason] : describeCommonFailure({ reason, ...hints });
}

export function describeSignInFailure({ reason, ...hints }: CloudFailure<SignInFailure>): string {
  switch (reason) {
    case 'offline':
      return 'Signing in needs a connection. Everything else works without one.';
    case 'retry-after':
      return `A code was only just sent. Ask again in ${countOf(hints.retryAfterSec ?? 1, 'second')}.`;
    case 'mail-failed':
      return 'The code couldn’t be sent. Check the address and try again.';
    case 'wrong-code':
      return `That isn’t the code. ${hints.triesLeft === 1 ? '1 try' : `${hints.triesLeft} tries`} left.`;
    case 'code-expired':
      return 'That code has expired or been used. Ask for a new one.';
    case 'too-many-tries':
      return 'Too many wrong tries for that code. Ask for a new one.';
    default:
      return describeCommonFailure({ reason, ...hints });
  }
}

/** Why the device's own reading of some text stands. */
export function describeFallback(failure: CloudFailure<ParseFailure>): string {
  const gotNoAnswer = ['offline', 'timeout', 'server-error'].includes(failure.reason);
  return gotNoAnswer ? 'Offline — parsed on device' : `${describeParseFailure(failure)} This was parsed on device.`;
}
