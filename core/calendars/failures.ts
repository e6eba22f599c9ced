import { describeCommonFailure } from '../cloud/describe-failure';
import type { CommonFailure } from '../cloud/endpoint';
import { countOf } from '../model/text';
import type { WebCalendarFailure } from './endpoints';
import { CALENDAR_LIMITS } from './model';

type OwnFailure = WebCalendarFailure | 'cancelled' | 'no-permission' | 'unreadable';
export type CalendarFailure = OwnFailure | CommonFailure;

const WORDS: Record<OwnFailure, string> = {
  cancelled: 'Nothing was linked.',
  'no-permission': 'Dayleaf needs full access to your calendar. Allow it in the phone’s settings.',
  unreadable: 'The calendar didn’t answer. Try again in a moment.',
  'consent-expired': 'Google’s page was open for too long. Try again.',
  'consent-partial': 'Dayleaf needs both calendar permissions. Try again, and tick both on Google’s page.',
  'not-linked': 'Google Calendar was unlinked on another device, or after 90 days without use.',
  'access-lost': 'Google no longer lets Dayleaf use your calendar. Link it again.',
  'provider-busy': 'Google Calendar isn’t answering. Try again in a moment.',
  'too-many-events': `These calendars hold more than ${countOf(CALENDAR_LIMITS.eventsPerLink, 'event')} in the next two months. Untick some of them.`,
};

const NEEDS_THE_USER: CalendarFailure[] = ['no-permission', 'access-lost', 'not-linked', 'too-many-events'];

export class CalendarError extends Error {
  constructor(readonly failure: CalendarFailure) {
    super(
      failure in WORDS ? WORDS[failure as OwnFailure] : describeCommonFailure({ reason: failure as CommonFailure }),
    );
  }

  /** Waiting will not mend it. */
  get needsTheUser(): boolean {
    return NEEDS_THE_USER.includes(this.failure);
  }
}

export function asCalendarError(error: unknown): CalendarError {
  return error instanceof CalendarError ? error : new CalendarError('unreadable');
}
