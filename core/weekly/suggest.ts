import type { Diary } from '../schedule/diary';
import { wakingPeriod } from '../schedule/gaps';
import { type Period, periodOf, periodOfDay } from '../schedule/period';
import { type Day, daysFrom, shiftDay, weekdayOf } from '../time/day';
import { dayOf, type Instant, toInstant, toWallTime } from '../time/zone';
import { nearestOpening, openingsOn } from '../timeline/free-slots';
import { type PlanWeek, sessionDaysOf } from './plan-week';

/** A day's first session aims for early evening, its second for the morning, and any more for midday. */
const PARTS_OF_DAY = [0.73, 0.1];
const MIDDAY = 0.4;

function evenlySpaced<T>(values: readonly T[], count: number): T[] {
  if (count >= values.length) return [...values];
  const picked = Array.from({ length: count }, (_, nth) => Math.floor(((nth + 0.5) * values.length) / count));
  return values.filter((_, index) => picked.includes(index));
}

/** Free times for a plan's unplaced sessions, spread over the rest of the week. A day doubles up only when all have one. */
export function suggestSessions(diary: Diary, week: PlanWeek, now: Instant): Period[] {
  const { zone } = diary;
  const { weeklyPlan, items, unplaced } = week;
  const today = dayOf(now, zone);
  const days = daysFrom(today, 8 - weekdayOf(today));
  const weekEnd = periodOfDay(shiftDay(today, days.length - 1), zone).end;
  const inked = items.filter(({ status }) => status !== 'proposal');
  const usualStart = inked.findLast(({ start }) => start !== null)?.start;
  const sessionDays = sessionDaysOf(week, zone);
  const countOn = (day: Day): number => sessionDays.filter((other) => other === day).length;
  // Proposals are not busy time, but two plans should not be offered the same hour.
  const pencilled = days
    .flatMap((day) => diary.itemsOn(day))
    .flatMap((item) => (item.status === 'proposal' && item.planId !== weeklyPlan.id && periodOf(item)) || []);
  const slots: Period[] = [];

  function bestOn(day: Day): Period | undefined {
    const { start, end } = wakingPeriod(diary, day);
    const usual = usualStart && countOn(day) === 0 && toInstant(day, toWallTime(usualStart, zone).clock, zone);
    const wanted = usual && usual > now ? usual : start + (PARTS_OF_DAY[countOn(day)] ?? MIDDAY) * (end - start);
    const openings = openingsOn(diary, day, weeklyPlan.minutesPerSession, now).filter((slot) => slot.start < weekEnd);
    return nearestOpening(openings, wanted, [...pencilled, ...slots]);
  }

  while (slots.length < unplaced) {
    const offers = days.flatMap((day) => {
      const slot = bestOn(day);
      return slot ? [{ day, slot, count: countOn(day) }] : [];
    });
    if (offers.length === 0) break;
    const fewest = Math.min(...offers.map(({ count }) => count));
    const quietest = offers.filter(({ count }) => count === fewest);
    for (const { day, slot } of evenlySpaced(quietest, unplaced - slots.length)) {
      slots.push(slot);
      sessionDays.push(day);
    }
  }
  return slots.sort((left, right) => left.start - right.start);
}
