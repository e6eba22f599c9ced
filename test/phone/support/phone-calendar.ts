// expo-calendar's native module, with the differences that its Swift and Kotlin sources show.
import { Platform } from 'react-native';
import { periodOfDay } from '@/core/schedule/period';
import { dayOf } from '@/core/time/zone';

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
  async update(fields) {
    phone.events = phone.events.map((event) => (event.id === this.id ? stored({ ...event, ...fields }) : event));
  }
  async delete() {
    phone.events = phone.events.filter(({ id }) => id !== this.id);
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
