import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { describeHours } from '../schedule/describe-line';
import { periodOf, periodOfDay } from '../schedule/period';
import { DAY_MS, MINUTE_MS } from '../time/clock';
import { type Day, daysThrough } from '../time/day';
import { type TimeHabits, type TimeWording, timeWording } from '../time/time-wording';
import { dayOf, type Instant, type Zone } from '../time/zone';
import { nextRing, type RingTimes, ringTimesOf } from './ring-time';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_REMINDERS = 60;
const MAX_PREP_LINES = 3;

export interface Reminder {
  /** The item's id. */
  id: string;
  at: Instant;
  title: string;
  /** The time, then what is left to prepare, a line each. */
  body: string;
}

interface Wanted {
  item: Item;
  times: RingTimes;
}

export function wantsReminder(item: Item): item is Item & { reminderOffsetMin: number } {
  return item.status === 'planned' && item.reminderOffsetMin !== null;
}

function timeLine(item: Item, { latest }: RingTimes, wording: TimeWording, zone: Zone): string {
  const day = dayOf(latest, zone);
  const period = periodOf(item);
  const { span } = item;
  const hours = period
    ? describeHours(period, item, wording).toLowerCase()
    : span
      ? span.arrival && wording.clock(span.arrival)
      : item.allDay && 'all day';
  const until = span && span.lastDay > day && `until ${wording.date(span.lastDay)}`;
  return [wording.day(day), hours, until].filter(Boolean).join(', ');
}

/** Worded for the moment that it rings, when "Tomorrow" may mean another day than it does now. */
function writeReminder(plan: Plan, { item, times, at }: Wanted & { at: Instant }, habits: TimeHabits): Reminder {
  const wording = timeWording({ ...habits, today: dayOf(at, habits.zone) });
  const prepLines = plan
    .prepsOf(item.id)
    .filter((prep) => !prep.done)
    .slice(0, MAX_PREP_LINES)
    .map((prep) => `• ${prep.text.replace(/\s+/g, ' ')}`);
  return {
    id: item.id,
    at,
    title: item.title,
    body: [timeLine(item, times, wording, habits.zone), ...prepLines].join('\n'),
  };
}

/** The reminders of the items that start on a day. */
function wantedOn(plan: Plan, day: Day, zone: Zone): Wanted[] {
  const { start, end } = periodOfDay(day, zone);
  return plan
    .itemsOn(day, zone)
    .filter(wantsReminder)
    .map((item) => ({ item, times: ringTimesOf(item, plan.settings.wakeStart, zone) }))
    .filter(({ times }) => start <= times.latest && times.latest < end);
}

/** Nothing after this day rings by an instant. It has a day to spare for clock changes. */
function lastDayRingingBy(plan: Plan, instant: Instant, zone: Zone): Day {
  const dayAfter = (minutes: number): Day => dayOf(instant + minutes * MINUTE_MS + DAY_MS, zone);
  return dayAfter(plan.longestNotice(dayOf(instant, zone), dayAfter(LIMITS.maxReminderMin)));
}

/** The next reminders to ring, soonest first. */
export function nearestReminders(
  plan: Plan,
  now: Instant,
  habits: TimeHabits,
  rung: ReadonlySet<string> = new Set(),
): Reminder[] {
  const { zone } = habits;
  let nearest: (Wanted & { at: Instant })[] = [];
  let lastDay: Day | undefined;
  for (const day of plan.daysWithItems(dayOf(now, zone), zone)) {
    const cutOff = nearest[MAX_REMINDERS - 1]?.at ?? Infinity;
    if (cutOff < Infinity && day > (lastDay ??= lastDayRingingBy(plan, cutOff, zone))) break;
    const sooner = wantedOn(plan, day, zone).flatMap(({ item, times }) => {
      const at = nextRing(item.id, times, now, rung);
      return at !== null && at < cutOff ? { item, times, at } : [];
    });
    if (sooner.length > 0)
      nearest = [...nearest, ...sooner].sort((left, right) => left.at - right.at).slice(0, MAX_REMINDERS);
  }
  return nearest.map((wanted) => writeReminder(plan, wanted, habits));
}

/** The reminders whose moment has passed, though their items are still to come. */
export function passedReminders(plan: Plan, now: Instant, zone: Zone): Pick<Reminder, 'id' | 'at'>[] {
  const today = dayOf(now, zone);
  return daysThrough(today, lastDayRingingBy(plan, now, zone))
    .flatMap((day) => wantedOn(plan, day, zone))
    .filter(({ times }) => times.due <= now && now < times.latest)
    .map(({ item, times }) => ({ id: item.id, at: times.due }));
}

/** Its time has come, but the system has yet to ring it. Cancelling it now would lose it. */
export function isAboutToRing({ id, at }: Reminder, plan: Plan, now: Instant, zone: Zone): boolean {
  const item = at <= now && now - at < DAY_MS ? plan.find('items', id) : undefined;
  if (!item || !wantsReminder(item)) return false;
  const { due, latest } = ringTimesOf(item, plan.settings.wakeStart, zone);
  return at === due || at === latest;
}

export function isSameReminder(left: Reminder, right: Reminder): boolean {
  return left.id === right.id && left.at === right.at && left.title === right.title && left.body === right.body;
}
