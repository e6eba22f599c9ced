import { groupBy, mergeSorted } from '../model/collections';
import { dayOfItem, lastDayOfItem, startOfItem } from '../model/item';
import { rootIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Day, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant, type Zone } from '../time/zone';
import type { Diary, DiaryEvent } from './diary';
import { type Period, periodOf } from './period';

const EVENT_DAYS_AHEAD = 90;
/** Only a series' next occurrence is wanted, or if that is ticked, one soon after. */
const SERIES_DAYS_AHEAD = 35;

/** What is listed on a day: an item, or a linked calendar's event. */
export type Listed = Item | DiaryEvent;

export const isEvent = (listed: Listed): listed is DiaryEvent => 'key' in listed;

export function hoursOf(listed: Listed): Period | null {
  return isEvent(listed) ? (listed.allDay ? null : listed) : periodOf(listed);
}

function startOf(listed: Listed, zone: Zone): Instant | null {
  return isEvent(listed) ? (hoursOf(listed)?.start ?? null) : startOfItem(listed, zone);
}

function firstDayOfListed(listed: Listed, zone: Zone): Day {
  return isEvent(listed) ? dayOf(listed.start, zone) : dayOfItem(listed, zone);
}

export function isOver(listed: Listed, now: Instant, zone: Zone): boolean {
  if (isEvent(listed)) return listed.end <= now;
  const { span } = listed;
  const end = span?.leaving ? toInstant(span.lastDay, span.leaving, zone) : periodOf(listed)?.end;
  return end === undefined ? lastDayOfItem(listed, zone) < dayOf(now, zone) : end <= now;
}

export function isOverdue(item: Item, now: Instant, zone: Zone): boolean {
  return item.kind === 'task' && item.status === 'planned' && isOver(item, now, zone);
}

/** Today's first, then the latest of the days before. */
export function* overdueTasks(plan: Plan, now: Instant, zone: Zone): Iterable<Item> {
  const today = dayOf(now, zone);
  yield* plan.itemsOn(today, zone).filter((item) => isOverdue(item, now, zone) && lastDayOfItem(item, zone) === today);
  for (const item of plan.openTasksBefore(today, zone)) if (isOver(item, now, zone)) yield item;
}

/** What is all day or began earlier, then by start, then what is not yet scheduled. */
function inOrderOn(day: Day, lines: Listed[], zone: Zone): Listed[] {
  const placeOf = (listed: Listed): number => {
    const start = listed.allDay && firstDayOfListed(listed, zone) < day ? null : startOf(listed, zone);
    return start ?? (listed.allDay ? -1 : 1) * Number.MAX_SAFE_INTEGER;
  };
  return lines.sort((left, right) => placeOf(left) - placeOf(right));
}

export function listedOn({ itemsOn, eventsOn, zone }: Diary, day: Day): Listed[] {
  return inOrderOn(day, [...itemsOn(day).filter(({ status }) => status !== 'proposal'), ...eventsOn(day)], zone);
}

function daysAhead(plan: Plan, diary: Diary, first: Day): Iterable<Day> {
  function* daysWithEvents(): Iterable<Day> {
    const last = shiftDay(first, EVENT_DAYS_AHEAD);
    for (let day = first; day < last; day = shiftDay(day, 1)) if (diary.eventsOn(day).length > 0) yield day;
  }
  return mergeSorted(plan.daysWithItems(first, diary.zone, SERIES_DAYS_AHEAD), daysWithEvents());
}

/** A free or declined event asks nothing of the user. */
const isPending = (listed: Listed): boolean => (isEvent(listed) ? listed.busy : listed.status === 'planned');

/** The first unfinished thing with a start that is still to come. */
export function nextUp(plan: Plan, diary: Diary, now: Instant): { listed: Listed; start: Instant } | undefined {
  for (const day of daysAhead(plan, diary, dayOf(now, diary.zone))) {
    for (const listed of listedOn(diary, day)) {
      const start = startOf(listed, diary.zone) ?? now;
      if (start > now && isPending(listed)) return { listed, start };
    }
  }
  return undefined;
}

/** Of several, the one that began last. */
export function underWay(diary: Diary, now: Instant): Listed | undefined {
  return listedOn(diary, dayOf(now, diary.zone)).findLast((listed) => {
    const hours = hoursOf(listed);
    return hours && hours.start <= now && now < hours.end && isPending(listed);
  });
}

/** The same for all the days of something that repeats. */
export const familyOf = (listed: Listed): string => (isEvent(listed) ? listed.seriesKey : rootIdOf(listed));

/** What begins after a day, in order. Of something that repeats, only the first. */
export function* listedAfter(plan: Plan, diary: Diary, day: Day): Iterable<Listed> {
  const seen = new Set<string>();
  for (const later of daysAhead(plan, diary, shiftDay(day, 1))) {
    for (const listed of listedOn(diary, later)) {
      const family = familyOf(listed);
      if (seen.has(family) || firstDayOfListed(listed, diary.zone) !== later) continue;
      seen.add(family);
      yield listed;
    }
  }
}

export function byDay<Line extends Listed>(lines: Iterable<Line>, zone: Zone): [Day, Line[]][] {
  const days = groupBy(new Set(lines), (listed) => firstDayOfListed(listed, zone));
  for (const [day, ofDay] of days) inOrderOn(day, ofDay, zone);
  return [...days].sort(([left], [right]) => (left < right ? -1 : 1));
}
