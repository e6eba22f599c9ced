import {
  EntityTypes,
  type ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { CalendarError } from '@/core/calendars/failures';
import { CALENDAR_LIMITS, type CopyOutcome, type ExternalEvent, PLAIN_CALENDAR_COLOR } from '@/core/calendars/model';
import { newId } from '../ids';
import { logError } from '../log';
import { savedValue } from '../storage/saved-value';
import type { CalendarSource } from './calendar-source';
import { changeCopy } from './device-copies';
import { toExternalEvents } from './device-events';
import { isSpelledOut } from './device-writing';

const savedInstallation = savedValue('calendar-installation', z.string());

async function installationId(): Promise<string> {
  const known = await savedInstallation.read();
  const id = known ?? newId();
  if (!known) await savedInstallation.write(id);
  return id;
}

/** By our own ids. Every Android phone counts its calendars from 1, and a ref from another must match none here. */
async function openCalendars(): Promise<Map<string, ExpoCalendar>> {
  if (!(await getCalendarPermissions()).granted) throw new CalendarError('no-permission');
  const [installation, calendars] = await Promise.all([installationId(), getCalendars(EntityTypes.EVENT)]);
  return new Map(
    calendars
      // Android lists no events for these, which would look as if all had been deleted.
      .filter(
        ({ isVisible, isSynced, source }) => isVisible !== false && (isSynced !== false || source?.isLocalAccount),
      )
      .map((calendar) => [['device', installation, calendar.id, calendar.ownerAccount].join(':'), calendar]),
  );
}

function iosDefaultId(): string | undefined {
  try {
    return Platform.OS === 'ios' ? getDefaultCalendarSync().id : undefined;
  } catch (error) {
    // It throws where no calendar takes new events.
    logError('finding the default calendar', error);
    return undefined;
  }
}

export const deviceSource: CalendarSource | null = {
  async link() {
    if (!(await requestCalendarPermissions()).granted) throw new CalendarError('no-permission');
  },

  // Only the user can take the permission back.
  unlink: async () => undefined,

  async calendars() {
    const calendars = await openCalendars();
    const defaultId = iosDefaultId();
    return Array.from(calendars, ([id, calendar]) => ({
      id,
      name: calendar.title || 'Calendar',
      account: calendar.source?.name ?? '',
      color: calendar.color ?? PLAIN_CALENDAR_COLOR,
      writable: calendar.allowsModifications,
      isPrimary: calendar.isPrimary ?? calendar.id === defaultId,
      isShown: true,
    }));
  },

  async events(calendarIds, { start, end }, zone) {
    const events: ExternalEvent[] = [];
    for (const [id, calendar] of await openCalendars()) {
      if (!calendarIds.includes(id)) continue;
      const listed = await calendar.listEvents(new Date(start), new Date(end));
      if (events.length + listed.length > CALENDAR_LIMITS.eventsPerLink) throw new CalendarError('too-many-events');
      events.push(...(await toExternalEvents(listed, [id, calendar], zone)));
    }
    return events;
  },

  isSpelledOut,

  async changeCopies(changes, zone) {
    const calendars = await openCalendars();
    const outcomes: CopyOutcome[] = [];
    for (const change of changes) {
      const calendar = calendars.get(change.calendarId);
      if (!calendar) throw new CalendarError('unreadable');
      outcomes.push(await changeCopy(calendar, change, zone));
    }
    return outcomes;
  },
};
