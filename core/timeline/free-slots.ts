import { dayOfItem, isDeadline } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Diary } from '../schedule/diary';
import { gapsOn, wakingPeriod } from '../schedule/gaps';
import { overlaps, type Period, periodOf, periodOfDay } from '../schedule/period';
import { isWholeSeries, type Placeable, withoutItems, withProposalsInked } from '../schedule/placing';
import { MINUTE_MS, roundedUp } from '../time/clock';
import { type Day, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant, toWallTime } from '../time/zone';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const DAYS_SEARCHED = 14;
/** Early, midway and late in what is left of the waking day. */
const PARTS_OF_DAY = [1 / 6, 1 / 2, 5 / 6];

/** Every place for a length of time in a day's gaps: against either end of a gap, and on its half hours. */
export function openingsOn(diary: Diary, day: Day, minutes: number, now: Instant): Period[] {
  const length = minutes * MINUTE_MS;
  const midnight = periodOfDay(day, diary.zone).start;
  return gapsOn(diary, day, roundedUp(now, 15)).flatMap((gap) => {
    const latest = gap.end - length;
    const starts: Instant[] = [];
    for (let start = gap.start; start < latest; start += HALF_HOUR_MS - ((start - midnight) % HALF_HOUR_MS)) {
      starts.push(start);
    }
    return latest < gap.start ? [] : [...starts, latest].map((start) => ({ start, end: start + length }));
  });
}

/** The opening that starts nearest to an instant, clear of the periods already taken. */
export function nearestOpening(
  openings: readonly Period[],
  wanted: Instant,
  taken: readonly Period[],
): Period | undefined {
  const distance = ({ start }: Period): number => Math.abs(start - wanted);
  return openings
    .filter((opening) => !taken.some((period) => overlaps(period, opening)))
    .sort((left, right) => distance(left) - distance(right))[0];
}

function slotsOn(diary: Diary, day: Day, item: Placeable, now: Instant): Period[] {
  const own = periodOf(item);
  const openings = openingsOn(diary, day, item.durationMin ?? DEFAULT_DURATION_MIN, now).filter(
    ({ start }) => start !== own?.start,
  );
  const waking = wakingPeriod(diary, day);
  const from = Math.max(waking.start, now);
  const sameTime = own && toInstant(day, toWallTime(own.start, diary.zone).clock, diary.zone);
  const slots: Period[] = [];
  for (const part of PARTS_OF_DAY) {
    const slot = nearestOpening(openings, sameTime ?? from + part * (waking.end - from), slots);
    if (slot) slots.push(slot);
  }
  return slots.sort((left, right) => left.start - right.start);
}

/**
 * Up to three free slots on an item's day: the nearest to its time, or spread over the day if it has none.
 * When that day is full or over, they come from the next one that has room. They keep clear of proposals too.
 * A whole series gets none, since one day's gaps say nothing of its others.
 */
export function freeSlotsFor(diary: Diary, item: Placeable, now: Instant): Period[] {
  if (item.allDay || isDeadline(item) || isWholeSeries(item)) return [];
  const others = withProposalsInked(withoutItems(diary, [item]));
  const [ownDay, today] = [dayOfItem(item, diary.zone), dayOf(now, diary.zone)];
  for (let offset = 0; offset < DAYS_SEARCHED; offset += 1) {
    const slots = slotsOn(others, shiftDay(ownDay > today ? ownDay : today, offset), item, now);
    if (slots.length > 0) return slots;
  }
  return [];
}
