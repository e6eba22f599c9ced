import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import {
  changeCalendarCopiesEndpoint,
  finishCalendarLinkEndpoint,
  listCalendarEventsEndpoint,
  listCalendarsEndpoint,
  startCalendarLinkEndpoint,
  unlinkCalendarEndpoint,
  type WebCalendarFailure,
} from '@/core/calendars/endpoints';
import { CalendarError } from '@/core/calendars/failures';
import type { Endpoint } from '@/core/cloud/endpoint';
import { callFunction } from '../cloud/call-function';
import type { CalendarSource } from './calendar-source';
import { consentReturnUrl } from './consent-return';

/** Past the functions' own limit, so that a write given up on can't land after the one that follows it. */
const SLOW_CALL_MS = 70_000;

async function call<Request, Response, Reason extends WebCalendarFailure>(
  endpoint: Endpoint<Request, Response, Reason>,
  request: NoInfer<Request>,
  timeoutMs?: number,
): Promise<Response> {
  const result = await callFunction(endpoint, request, timeoutMs);
  if (!result.ok) throw new CalendarError(result.reason);
  return result.value;
}

async function showConsentPage(url: string, getTap: () => Promise<boolean>): Promise<WebBrowserAuthSessionResult> {
  try {
    return await openAuthSessionAsync(url, consentReturnUrl());
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
    if (!(await getTap())) throw new CalendarError('cancelled');
    return showConsentPage(url, getTap);
  }
}

export const webSource: CalendarSource = {
  async link(getTap) {
    const { consentUrl, state } = await call(startCalendarLinkEndpoint, { returnUrl: consentReturnUrl() });
    const result = await showConsentPage(consentUrl, getTap);
    const answer = result.type === 'success' ? new URL(result.url).searchParams : null;
    const code = answer?.get('state') === state && answer.get('code');
    if (!code) throw new CalendarError('cancelled');
    await call(finishCalendarLinkEndpoint, { state, code }, SLOW_CALL_MS);
  },
  unlink: () => call(unlinkCalendarEndpoint, {}),
  calendars: () => call(listCalendarsEndpoint, {}, SLOW_CALL_MS),
  events: (calendarIds, period) => call(listCalendarEventsEndpoint, { calendarIds, ...period }, SLOW_CALL_MS),
  changeCopies: (changes) => call(changeCalendarCopiesEndpoint, { changes }, SLOW_CALL_MS),
};
