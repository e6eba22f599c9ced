import { type Account, endGrant, newCalendar } from './accounts';
import { insertEvent } from './calendar-api';

const calendarOf = (account: Account, id = account.address) => account.calendars.find(({ entry }) => entry.id === id)!;

const liveEvents = (account: Account, id?: string) =>
  [...calendarOf(account, id).events.values()].filter(({ status }) => status !== 'cancelled');

/** What the account's owner, or Google itself, does behind Dayleaf's back. The calendar is the primary one by default. */
export const OWNER_ACTIONS = {
  events: liveEvents,
  requests: (account: Account) => account.requests,
  isGranted: (account: Account) => account.refreshTokens.size > 0,
  addCalendars: (account: Account, entries: any[]) => account.calendars.push(...entries.map(newCalendar)),
  changeCalendar: (account: Account, id: string, fields: object) =>
    Object.assign(calendarOf(account, id).entry, fields),
  addEvents: (account: Account, events: object[], id?: string) =>
    events.map((event) => insertEvent(calendarOf(account, id), event)[1].id),
  changeEvent: (account: Account, eventId: string, fields: object) =>
    Object.assign(calendarOf(account).events.get(eventId), fields),
  emptyBin(account: Account) {
    const { events } = calendarOf(account);
    for (const { id, status } of events.values()) if (status === 'cancelled') events.set(id, { id, status });
  },
  fail: (account: Account, faults: Account['faults']) => (account.faults = faults),
  setRevokingDown: (account: Account, isDown: boolean) => (account.isRevokingDown = isDown),
  expireAccessTokens: (account: Account) => account.accessTokens.clear(),
  withdrawAccess: endGrant,
};
