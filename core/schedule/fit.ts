import { daysOfRule } from '../series/rule-days';
import { shiftDay } from '../time/day';
import { describeMinutes } from '../time/time-wording';
import { dayOf, type Instant } from '../time/zone';
import type { BusyPeriod } from './busy';
import type { CalendarsState, Diary } from './diary';
import { gapsOn, wakingPeriod } from './gaps';
import { daysTouched, minutesIn, type Period } from './period';
import { clashesOf, isWholeSeries, periodsOf, type Placeable, withProposalsInked } from './placing';

export type Fit =
  | { kind: 'fits' | 'past' | 'outside-waking' | Exclude<CalendarsState, 'known'> }
  | { kind: 'no-room'; minutes: number }
  | { kind: 'conflict'; with: BusyPeriod[] };

const WORDS = {
  fits: 'Fits',
  past: 'In the past',
  'outside-waking': 'Outside waking hours',
  loading: 'Checking your calendars…',
  unreadable: 'Calendars couldn’t be checked',
};

function isPast(item: Placeable, { zone }: Diary, now: Instant): boolean {
  const { date, start, span, repeat } = item;
  const today = dayOf(now, zone);
  if (repeat && isWholeSeries(item)) return (daysOfRule(repeat.rule, date).end ?? today) < today;
  return start === null ? (span?.lastDay ?? date) < today : start < now;
}

function isWaking(diary: Diary, { start, end }: Period): boolean {
  const day = dayOf(start, diary.zone);
  return [day, shiftDay(day, -1)]
    .map((candidate) => wakingPeriod(diary, candidate))
    .some((waking) => waking.start <= start && end <= waking.end);
}

/** Time that looks free is so only if the calendars are known for its days. */
function fitsIfKnown(diary: Diary, periods: readonly Period[]): Fit {
  const states = periods.flatMap((period) => daysTouched(period, diary.zone)).map((day) => diary.calendarsOn(day));
  return { kind: states.find((state) => state !== 'known') ?? 'fits' };
}

/**
 * Whether something lies ahead, in waking time that nothing else takes or is proposed for. Work with a length but no
 * start needs a gap that long. Null where there is nothing to say: it takes no time, or an unknown amount.
 */
export function fitOf(diary: Diary, item: Placeable, now: Instant): Fit | null {
  if (isPast(item, diary, now)) return { kind: 'past' };
  const crowded = withProposalsInked(diary);
  const periods = periodsOf(item, now);
  if (periods.length > 0) {
    const clashes = clashesOf(crowded, item, now);
    if (clashes.length > 0) return { kind: 'conflict', with: clashes };
    return periods.every((period) => isWaking(diary, period))
      ? fitsIfKnown(diary, periods)
      : { kind: 'outside-waking' };
  }
  const minutes = item.durationMin;
  if (minutes === null || item.allDay || isWholeSeries(item)) return null;
  const gap = gapsOn(crowded, item.date, now).find((free) => minutesIn(free) >= minutes);
  return gap ? fitsIfKnown(diary, [gap]) : { kind: 'no-room', minutes };
}

export function describeFit(fit: Fit): string {
  if (fit.kind === 'no-room') return `No ${describeMinutes(fit.minutes)} gap that day`;
  if (fit.kind !== 'conflict') return WORDS[fit.kind];
  const [first, ...others] = new Set(fit.with.map(({ title }) => title));
  return `Conflicts with ${first}${others.length > 0 ? ` and ${others.length} more` : ''}`;
}
