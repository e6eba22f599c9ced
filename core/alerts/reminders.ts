import { dayOfItem } from '../model/item';
import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { periodOf, periodOfDay } from '../schedule/period';
import { type Clock, DAY_MINUTES, DAY_MS, MINUTE_MS } from '../time/clock';
import { shiftDay } from '../time/day';
import { type TimeHabits, timeWording } from '../time/wording';
import { dayOf, type Instant, toInstant, type Zone } from '../time/zone';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_REMINDERS = 60;
const MAX_PREP_LINES = 3;
/** With a day to spare for clock changes. */
const LONGEST_NOTICE_MS = LIMITS.maxReminderMin * MINUTE_MS + DAY_MS;

export interface Reminder {
  /** The item's id. */
  id: string;
  at: Instant;
  title: string;
  /** The time, then what is left to prepare, a line each. */
  body: string;
}

export function wantsReminder(item: Item): item is Item & { reminderOffsetMin: number } {
  return item.status === 'planned' && item.reminderOffsetMin !== null;
}

/** An item with no start has no minutes to count back from, so only whole days of its offset count. */
export function daysOfNotice(offsetMin: number): number {
  return Math.floor(offsetMin / DAY_MINUTES);
}

function ringTimeOf(item: Item, wakeStart: Clock, zone: Zone): Instant | null {
  if (!wantsReminder(item)) return null;
  const period = periodOf(item);
  return period
    ? period.start - item.reminderOffsetMin * MINUTE_MS
    : toInstant(shiftDay(item.date, -daysOfNotice(item.reminderOffsetMin)), wakeStart, zone);
}

/** Worded for the moment that it rings, when "Tomorrow" may mean another day than it does now. */
function timeLine(item: Item, at: Instant, habits: TimeHabits): string {
  const wording = timeWording({ ...habits, today: dayOf(at, habits.zone) });
  const day = wording.day(dayOfItem(item, habits.zone));
  const period = periodOf(item);
  if (period) return `${day}, ${wording.period(period)}`;
  return item.allDay ? `${day}, all day` : day;
}

function writeReminder(plan: Plan, item: Item, at: Instant, habits: TimeHabits): Reminder {
  const prepLines = plan
    .prepsOf(item.id)
    .filter((prep) => !prep.done)
    .slice(0, MAX_PREP_LINES)
    .map((prep) => `• ${prep.text.replace(/\s+/g, ' ')}`);
  return { id: item.id, at, title: item.title, body: [timeLine(item, at, habits), ...prepLines].join('\n') };
}

/** The next reminders to ring, soonest first. */
export function nearestReminders(plan: Plan, now: Instant, habits: TimeHabits): Reminder[] {
  const { zone } = habits;
  let nearest: { item: Item; at: Instant }[] = [];
  for (const day of plan.daysWithItems(dayOf(now, zone), zone)) {
    const cutOff = nearest[MAX_REMINDERS - 1]?.at ?? Infinity;
    if (periodOfDay(day, zone).start - LONGEST_NOTICE_MS > cutOff) break;
    for (const item of plan.itemsOn(day, zone)) {
      const at = ringTimeOf(item, plan.settings.wakeStart, zone);
      if (at !== null && at > now && at < cutOff && dayOfItem(item, zone) === day) nearest.push({ item, at });
    }
    nearest = nearest.sort((left, right) => left.at - right.at).slice(0, MAX_REMINDERS);
  }
  return nearest.map(({ item, at }) => writeReminder(plan, item, at, habits));
}

/** Its time has come, but the system has yet to ring it. Cancelling it now would lose it. */
export function isAboutToRing({ id, at }: Reminder, plan: Plan, now: Instant, zone: Zone): boolean {
  const item = at <= now ? plan.find('items', id) : undefined;
  return item !== undefined && ringTimeOf(item, plan.settings.wakeStart, zone) === at && now - at < DAY_MS;
}

export function isSameReminder(left: Reminder, right: Reminder): boolean {
  return left.id === right.id && left.at === right.at && left.title === right.title && left.body === right.body;
}
