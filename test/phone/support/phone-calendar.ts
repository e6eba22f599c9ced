// expo-calendar's native module, with the differences that its Swift and Kotlin sources show.
import { Platform } from 'react-native';
import { periodOfDay } from '@/core/schedule/period';
import { dayOf } from '@/core/time/zone';
import { startsOf } from '@/test/support/repeats';

const isIos = Platform.OS === 'ios';
export const OWNER = 'sam@calendar.test';

const newPhone = (zone = 'Europe/London') => ({
  zone,
  isGranted: false,
  grantsWhenAsked: true,
  timesAsked: 0,
  isBroken: false,
  lastId: 0,
  calendars: [{ id: '1', title: 'Home', allowsModifications: true, isVisible: true }],
  events: [],
});

/** Outside the module registry, so that it outlasts a restart of the app. */
export const phone = (globalThis.phoneCalendar ??= newPhone());
export const resetPhone = (zone?: string) => Object.assign(phone, newPhone(zone));

function stored(event) {
  const [start, end] = [Date.parse(event.startDate), Date.parse(event.endDate)];
  if (!event.allDay) return event;
  if (!isIos) {
    if (event.timeZone !== 'UTC' || start % 86_400_000 || end % 86_400_000) throw new Error('Not a UTC midnight');
    const { endDate, occurrence } = event.recurrenceRule ?? { occurrence: 1 };
    if (!endDate && !occurrence) throw new Error('For input string: "T86400"');
    return event;
  }
  // EventKit takes the local days that the two dates fall on, the last one included.
  const wholeDay = (instant) => periodOfDay(dayOf(instant, phone.zone), phone.zone);
  const [startDate, endDate] = [wholeDay(start).start, wholeDay(end).end - 1000].map((at) =>
    new Date(at).toISOString(),
  );
  return { ...event, startDate, endDate };
}

/** Adds an event, as another app would. */
export function addEvent(fields) {
  const defaults = { calendarId: '1', allDay: false, availability: 'busy', status: isIos ? 'none' : null };
  const event = stored({ ...defaults, ...fields, id: String((phone.lastId += 1)) });
  phone.events.push(event);
  return event;
}

/** Android keeps only a rule's frequency, interval and end, and gives a repeating all-day event one day. */
function occurrencesOf(event, until) {
  const { recurrenceRule: rule, allDay, excluded = [] } = event;
  if (!rule) return [event];
  const weekday = ({ dayOfTheWeek, weekNumber }) =>
    (weekNumber || '') + ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'][dayOfTheWeek - 1];
  const parts = {
    FREQ: rule.frequency.toUpperCase(),
    INTERVAL: rule.interval,
    COUNT: rule.endDate ? undefined : rule.occurrence,
    ...(isIos && { BYDAY: rule.daysOfTheWeek?.map(weekday), BYMONTHDAY: rule.daysOfTheMonth }),
    ...(isIos && { BYMONTH: rule.monthsOfTheYear, BYSETPOS: rule.setPositions }),
  };
  const text = Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');
  const first = Date.parse(event.startDate);
  const length = allDay && !isIos ? 86_400_000 : Date.parse(event.endDate) - first - (allDay ? 7_200_000 : 0);
  return startsOf(text, first, event.timeZone ?? phone.zone, Math.min(until, Date.parse(rule.endDate ?? '2999')))
    .filter((start) => !excluded.includes(start))
    .map((start) =>
      stored({ ...event, startDate: new Date(start).toISOString(), endDate: new Date(start + length).toISOString() }),
    );
}

/** What the calendar app shows up to a day, in order. */
export const shownUntil = (day) =>
  phone.events
    .flatMap((event) => occurrencesOf(event, Date.parse(day)))
    .filter(({ startDate }) => startDate < day)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));

function requireAccess() {
  if (!phone.isGranted) throw new Error('Missing permission');
  if (phone.isBroken) throw new Error('The calendar store did not answer');
}

class ExpoCalendarEvent {
  static of({ guests, ...fields }) {
    const organiser = isIos
      ? { organizer: guests ? { name: 'Priya' } : null }
      : { organizerEmail: guests ? 'priya@calendar.test' : OWNER };
    return Object.assign(new ExpoCalendarEvent(), fields, organiser);
  }
  async getAttendees() {
    const { guests = {} } = phone.events.find(({ id }) => id === this.id);
    return Object.entries(guests).map(([email, status]) =>
      isIos ? { status, isCurrentUser: email === OWNER } : { status, email },
    );
  }
  getOccurrenceSync({ futureEvents }) {
    return Object.assign(new ExpoCalendarEvent(), this, { futureEvents });
  }
  /** On iOS, takes this occurrence, or those from it on, out of its series. False where the whole event is meant. */
  leaveSeries() {
    const event = phone.events.find(({ id }) => id === this.id);
    if (!event) throw new Error('The event no longer exists');
    if (!isIos || !event.recurrenceRule) return false;
    const start = Date.parse(this.startDate);
    if (!this.futureEvents) return Boolean((event.excluded = [...(event.excluded ?? []), start]));
    if (occurrencesOf(event, start - 1).length === 0) return false;
    return Boolean((event.recurrenceRule = { ...event.recurrenceRule, endDate: new Date(start - 1000).toISOString() }));
  }
  async update(fields) {
    if (!this.leaveSeries())
      phone.events = phone.events.map((event) => (event.id === this.id ? stored({ ...event, ...fields }) : event));
    else
      addEvent({
        ...this,
        ...(!this.futureEvents && { recurrenceRule: null, isDetached: true, seriesId: this.id }),
        ...fields,
      });
  }
  async delete() {
    if (!this.leaveSeries())
      phone.events = phone.events.filter(({ id, seriesId }) => ![id, seriesId].includes(this.id));
    this.id = null;
  }
}

class ExpoCalendar {
  static of({ isVisible, ...fields }) {
    const android = { isVisible, isSynced: true, isPrimary: fields.id === '1', ownerAccount: OWNER };
    return Object.assign(new ExpoCalendar(), { color: '#3366CC', source: { name: OWNER } }, fields, !isIos && android);
  }
  async listEvents(from: string, to: string) {
    requireAccess();
    if (this.isVisible === false) return [];
    const last = Math.min(Date.parse(to), isIos ? Date.parse(from) + 4 * 365 * 86_400_000 : Infinity);
    return phone.events
      .filter(({ calendarId }) => calendarId === this.id)
      .flatMap((event) => occurrencesOf(event, last))
      .filter(({ startDate, endDate }) => Date.parse(startDate) <= last && Date.parse(endDate) >= Date.parse(from))
      .map(ExpoCalendarEvent.of);
  }
  async createEvent(fields) {
    return ExpoCalendarEvent.of(addEvent({ ...fields, calendarId: this.id }));
  }
}

export const nativeModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => ({ granted: phone.isGranted }),
  async requestCalendarPermissions() {
    phone.timesAsked += 1;
    return { granted: (phone.isGranted = phone.grantsWhenAsked) };
  },
  async getCalendars(type) {
    requireAccess();
    if (isIos && type !== 'event') throw new Error('Missing permission for reminders');
    return phone.calendars.map(ExpoCalendar.of);
  },
  ...(isIos && { getDefaultCalendarSync: () => ExpoCalendar.of(phone.calendars[0]) }),
};
