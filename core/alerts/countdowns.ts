import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Period, periodOf } from '../schedule/period';
import { MINUTE_MS } from '../time/clock';
import { type TimeHabits, timeWording } from '../time/time-wording';
import { dayOf, type Instant, type Zone } from '../time/zone';

const COUNTDOWN_LEAD_MS = 60 * MINUTE_MS;
const ITEMS_AHEAD = 20;
const MAX_COUNTDOWNS = 2 * ITEMS_AHEAD;

/** What to show from one instant until another. */
export interface Countdown {
  from: Instant;
  until: Instant;
  itemId: string;
  title: string;
  /** "Tue 12 Jan" */
  date: string;
  /** "15:00–16:00" */
  hours: string;
  period: Period;
  countsTo: keyof Period;
}

interface TimedItem {
  item: Item;
  period: Period;
}

function comingItems(plan: Plan, now: Instant, zone: Zone): TimedItem[] {
  // By id, since what crosses midnight is on both days.
  const coming = new Map<string, TimedItem>();
  for (const day of plan.daysWithItems(dayOf(now, zone), zone)) {
    for (const item of plan.itemsOn(day, zone)) {
      const period = item.status === 'planned' && periodOf(item);
      if (period && period.end > now) coming.set(item.id, { item, period });
    }
    if (coming.size >= ITEMS_AHEAD) break;
  }
  return [...coming.values()];
}

/** Of the items whose countdown is running, the one that starts or ends soonest. A start beats an end. */
function mostPressing(coming: readonly TimedItem[], at: Instant): (TimedItem & { countsTo: keyof Period }) | undefined {
  return coming
    .filter(({ period }) => period.start - COUNTDOWN_LEAD_MS <= at && at < period.end)
    .map((timed) => ({ ...timed, countsTo: at < timed.period.start ? ('start' as const) : ('end' as const) }))
    .sort(
      (left, right) =>
        left.period[left.countsTo] - right.period[right.countsTo] || right.period.start - left.period.start,
    )[0];
}

/** The countdowns for the next items, one at a time and in order. The first may have begun. */
export function comingCountdowns(plan: Plan, now: Instant, habits: TimeHabits): Countdown[] {
  const wording = timeWording(habits);
  const coming = comingItems(plan, now, habits.zone);
  const turns = [...new Set(coming.flatMap(({ period: { start, end } }) => [start - COUNTDOWN_LEAD_MS, start, end]))];
  turns.sort((left, right) => left - right);

  const countdowns: Countdown[] = [];
  for (const [index, from] of turns.entries()) {
    const until = turns[index + 1] ?? from;
    const pressing = until > now && mostPressing(coming, from);
    if (!pressing) continue;
    const { item, period, countsTo } = pressing;
    const last = countdowns.at(-1);
    if (last?.itemId === item.id && last.countsTo === countsTo) {
      last.until = until;
      continue;
    }
    if (countdowns.length === MAX_COUNTDOWNS) break;
    const words = { date: wording.date(dayOf(period.start, habits.zone)), hours: wording.period(period) };
    countdowns.push({ from, until, itemId: item.id, title: item.title, ...words, period, countsTo });
  }
  return countdowns;
}
