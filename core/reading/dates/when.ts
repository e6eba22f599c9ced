import type { RuleParts } from '../../series/rule';
import type { Day } from '../../time/day';
import type { Zone } from '../../time/zone';

export type DayDoubt = 'next-weekday' | 'far-ahead' | 'weekday-mismatch' | 'date-order' | 'no-such-day';

/** How to find a written day. It holds no "now", so what was read from a sentence can be kept and reused. */
export interface DayRule {
  form: 'weekday' | 'week' | 'month' | 'dayOfMonth' | 'date' | 'relative' | 'tomorrow' | 'past';
  on(today: Day): Day;
  /** The weekday or the day of the month that the words name. */
  weekday?: number;
  dayOfMonth?: number;
  hasYear?: boolean;
  /** The week that a weekday was said to be in. */
  week?: DayRule;
  /** Another day that the words could mean. */
  doubt?(today: Day): { kind: DayDoubt; other: Day | null } | undefined;
}

export type HalfDay = 'am' | 'pm';

export interface ClockTime {
  /** From the start of the day; the midnight that ends it is 1440. */
  minutes: number;
  /** False where am or pm is left to the reader. */
  exact: boolean;
}

export interface Repeat {
  unit: 'day' | 'week' | 'month';
  interval: number;
  weekdays?: number[];
  /** Picks the days in each month, as in "the first Monday of every month". */
  monthly?: RuleParts;
}

/** What some words state about a time. Nothing here is implied: a part that they leave out is absent. */
export interface When {
  day?: DayRule;
  /** The day is a heading's or an earlier thing's. */
  inheritsDay?: boolean;
  /** The end of a span of days or of a repeat. */
  lastDay?: DayRule;
  /** The thing runs unbroken from `start` on the first day to `end` on the last. */
  unbroken?: boolean;
  /** "For 3 days", "for 6 weeks". */
  dayCount?: number;
  repeat?: Repeat;
  /** "6 sessions". */
  occurrences?: number;
  start?: ClockTime;
  end?: ClockTime;
  /** "In 2 hours". */
  minutesFromNow?: number;
  lengthMin?: number;
  /** "Push it back an hour". */
  laterByMin?: number;
  /** The zones that a name can mean, or minutes ahead of UTC. */
  zone?: Zone[] | number;
  /** Loose time words, such as "tonight". */
  loose?: { words: string; half?: HalfDay };
  allDay?: boolean;
  /** A second choice that the text leaves open: "Tuesday or Wednesday". */
  alternative?: When;
}

/** Words that say something about a time, by their offsets in a sentence. */
export interface Mention {
  start: number;
  end: number;
  when: When;
  /** The words also name the thing, as in "Boxing Day walk", so the title keeps them. */
  inTitle?: boolean;
}

export function hasDay(when: When): boolean {
  return Boolean(when.day ?? when.repeat ?? when.lastDay);
}

export function hasClock(when: When): boolean {
  return Boolean(when.start ?? when.end) || when.minutesFromNow !== undefined;
}

export function isDated(when: When): boolean {
  return hasDay(when) || hasClock(when);
}
