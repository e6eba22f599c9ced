import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  changeCalendarCopiesEndpoint,
  finishCalendarLinkEndpoint,
  listCalendarEventsEndpoint,
  listCalendarsEndpoint,
  startCalendarLinkEndpoint,
  unlinkCalendarEndpoint,
} from '@/core/calendars/endpoints';
import { enforceLimit, type RateLimit } from '../shared/rate-limit';
import { type Call, serve } from '../shared/serve';
import { finishConsent, returnAddress, startConsent } from './consent';
import { changeCopies } from './copies';
import type { CalendarApi } from './google';
import { deleteCalendarLink, revokeUnusedLinks, withCalendars } from './ownership';
import { readCalendars, readEvents } from './reading';
import { CALENDAR_SECRETS } from './settings';

const LINKS_PER_NETWORK: RateLimit = { name: 'calendar-links-per-network', max: 60, windowMin: 60 };
/** All users share the project's quota at Google. */
const CALLS_PER_USER: RateLimit = { name: 'calendar-calls-per-user', max: 300, windowMin: 10 };

const options = { secrets: CALENDAR_SECRETS };

async function inCalendarsOf<T>({ caller }: Call, work: (api: CalendarApi) => Promise<T>): Promise<T> {
  await enforceLimit(CALLS_PER_USER, caller.uid);
  return withCalendars(caller.uid, work);
}

export const startCalendarLink = serve(
  startCalendarLinkEndpoint,
  options,
  async ({ returnUrl }, { caller, network }) => {
    await enforceLimit(LINKS_PER_NETWORK, network);
    return startConsent(caller.uid, returnUrl);
  },
);

/** Google sends a web client's users only to HTTPS, so this passes them on to the app. It links nothing. */
export const calendarConsent = onRequest(async ({ query }, response) => {
  const text = (value: unknown): string => (typeof value === 'string' ? value : '');
  const address = await returnAddress(text(query.state), text(query.code));
  response.set('Cache-Control', 'no-store');
  if (address) response.redirect(303, address);
  else response.status(400).type('text').send('This page has expired. Go back to Dayleaf and link the calendar again.');
});

export const finishCalendarLink = serve(finishCalendarLinkEndpoint, options, async ({ state, code }, { caller }) => {
  await finishConsent(caller.uid, state, code);
  return {};
});

export const unlinkCalendar = serve(unlinkCalendarEndpoint, options, async (_, { caller }) => {
  await deleteCalendarLink(caller.uid);
  return {};
});

export const listCalendars = serve(listCalendarsEndpoint, options, (_, call) => inCalendarsOf(call, readCalendars));

export const listCalendarEvents = serve(listCalendarEventsEndpoint, options, ({ calendarIds, ...period }, call) =>
  inCalendarsOf(call, (api) => readEvents(api, calendarIds, period)),
);

export const changeCalendarCopies = serve(changeCalendarCopiesEndpoint, options, ({ changes }, call) =>
  inCalendarsOf(call, (api) => changeCopies(api, changes)),
);

export const revokeUnusedCalendarLinks = onSchedule(
  { ...options, schedule: 'every 24 hours', timeoutSeconds: 540 },
  revokeUnusedLinks,
);
