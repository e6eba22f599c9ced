import { PHONE_RETURN_URL } from '@/core/calendars/consent-return';
import { finishCalendarLink, startCalendarLink } from '@/functions/src/calendar';
import type { Session } from '../../support/cloud';
import { newGoogleAccount } from '../../support/google';
import { run } from './in-process';

export const startLink = (session: Session) => run(startCalendarLink, { returnUrl: PHONE_RETURN_URL }, session);

/** Answers the consent page as the address's owner. Resolves to what Google sends back: `{ state, code }`. */
export async function consent(consentUrl: string, address: string, isTicked = (scope: string) => true) {
  const url = new URL(consentUrl);
  url.pathname = '/authorize';
  url.searchParams.set('address', address);
  for (const scope of url.searchParams.get('scope').split(' ').filter(isTicked))
    url.searchParams.append('granted', scope);
  const redirect = await fetch(url, { redirect: 'manual' });
  return Object.fromEntries(new URL(redirect.headers.get('location')).searchParams);
}

export async function linkCalendar(session: Session, google = newGoogleAccount()) {
  const { consentUrl } = await startLink(session);
  await run(finishCalendarLink, await consent(consentUrl, google.address), session);
  return google;
}
