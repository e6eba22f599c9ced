import { describeParseFailure } from '../cloud/describe-failure';
import type { CloudFailure } from '../cloud/endpoint';
import type { ParseFailure } from '../cloud/parse';
import { CALENDAR_FAULT_WORDS, isCalendarFault, isCalendarText } from '../ics/calendar-text';
import type { Share, ShareRefusal } from './share';

const NOUNS: Record<Share['kind'], string> = { text: 'text', page: 'page', photo: 'picture', pdf: 'PDF' };

export function nounOf({ kind, text, link }: Share): string {
  return text === link ? 'link' : isCalendarText(text) ? 'calendar file' : NOUNS[kind];
}

export function titleOf(share: Share): string {
  return share.name ?? `Shared ${nounOf(share)}`;
}

export function describeRefusal(reason: ShareRefusal): string {
  if (reason === 'file-missing') return 'That file couldn’t be copied to Dayleaf. Share it again.';
  return isCalendarFault(reason) ? CALENDAR_FAULT_WORDS[reason] : describeParseFailure({ reason });
}

/** Why a file is still waiting. Null where that was the user's own choice. */
export function describeSetback(failure: CloudFailure<ParseFailure>): string | null {
  switch (failure.reason) {
    case 'no-consent':
    case 'cancelled':
      return null;
    case 'offline':
      return 'There’s no connection. It will wait here until you’re back online.';
    case 'sign-in-needed':
      return 'This is a picture of a page, so it is read like a photo: it needs you to sign in, and uses 1 run.';
    default:
      return describeParseFailure(failure);
  }
}
