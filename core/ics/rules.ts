import ICAL from 'ical.js';
import { uniqueBy } from '../model/collections';
import { ruleSchema } from '../model/fields';
import { endingOn, expand, firstDayOf, type Rule, ruleOf } from '../series/rule';
import { MINUTE_MS } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { toWallTime, type Zone } from '../time/zone';
import { type Component, propertiesOf } from './components';
import { FileFault } from './file-fault';
import { instantOf, inZone, type Moment, momentOf } from './moments';

/** An RRULE's parts as the file has them, by their names in capitals. */
export type FileRule = Record<string, string | undefined>;

/** A rule that would run past this is taken to be endless. */
const FAR_DAY = '2200-01-01';
const MAX_STORED_COUNT = 999;
const MAX_TIMES_WITHIN_DAYS = 100;
/** About half a second's work. */
const MAX_STEPS_A_FILE = 80_000;
const MINUTES_IN: Record<string, number> = { HOURLY: 60, MINUTELY: 1 };

export function rulesIn(component: Component): FileRule[] {
  const rules = propertiesOf(component, 'rrule').map(({ values: [parts] }): FileRule => {
    const asText = (name: string, value: unknown): string =>
      name === 'wkst' ? ICAL.Recur.numericDayToIcalDay(Number(value)) : String(value).replaceAll('+', '');
    const entries = Object.entries(Object(parts)).filter(([name]) => name);
    return Object.fromEntries(entries.map(([name, value]) => [name.toUpperCase(), asText(name, value)]));
  });
  return uniqueBy(rules, JSON.stringify).filter((rule) => Object.keys(rule).length > 0);
}

export const repeatsWithinDays = ({ FREQ = '' }: FileRule): boolean => FREQ in MINUTES_IN;

/** An hourly rule's times. A series repeats by days, so each is an item, and there must be few. */
export function timesOf({ FREQ = '', INTERVAL = '1', COUNT, UNTIL, ...others }: FileRule, start: Moment): Moment[] {
  const stepMs = Number(MINUTES_IN[FREQ]) * Number(INTERVAL) * MINUTE_MS;
  const until = UNTIL && momentOf(UNTIL, start.zone);
  const last = until && instantOf({ ...until, clock: until.clock ?? '23:59' });
  const length = last ? Math.floor((last - instantOf(start)) / stepMs) + 1 : Number(COUNT);
  const isFew = length <= MAX_TIMES_WITHIN_DAYS && instantOf(start) + length * stepMs < Date.parse(FAR_DAY);
  if (!isFew || Object.keys(others).some((name) => name.startsWith('BY'))) throw new FileFault('calendar-rule');
  return Array.from({ length }, (_, step) => ({
    ...start,
    ...toWallTime(instantOf(start) + step * stepMs, start.zone),
  }));
}

function keepsClock({ BYHOUR, BYMINUTE, BYSECOND }: FileRule, { clock }: Moment): boolean {
  const [hour, minute] = clock?.split(':').map(Number) ?? [];
  const isOwn = Number(BYHOUR ?? hour) === hour && Number(BYMINUTE ?? minute) === minute;
  return clock === null || (isOwn && !BYSECOND?.includes(','));
}

/** Outlook ends an all-day series at the last day's midnight in `homeZone`, and writes that in UTC. */
function lastDayOf(until: Moment, start: Moment, homeZone: Zone): Day {
  const { day, clock } = inZone(until, start.clock === null && until.zone === 'UTC' ? homeZone : start.zone);
  return clock !== null && clock < (start.clock ?? clock) ? shiftDay(day, -1) : day;
}

/** Turns one file's rules into those of series. It counts its work, so that no file can keep it busy. */
export class RuleReader {
  private steps = 0;

  /** Null where the rule adds nothing to `start`, which counts as its first time even where it is none of its days. */
  read(fileRule: FileRule, start: Moment, homeZone: Zone): { rule: Rule; first: Day } | null {
    const { COUNT, UNTIL, INTERVAL, WKST, ...parts } = fileRule;
    // The day that weeks start on matters only where weeks are counted.
    const isCounted = Number(INTERVAL) > 1;
    const endless = ruleOf({ ...parts, ...((isCounted || parts.BYWEEKNO) && { INTERVAL, WKST }) });
    const isGregorian = (parts.RSCALE ?? 'GREGORIAN') === 'GREGORIAN';
    const first = isGregorian && keepsClock(fileRule, start) && firstDayOf(endless, start.day);
    if (!first) throw new FileFault('calendar-rule');
    this.count(parts, start.day, first);

    const until = UNTIL ? momentOf(UNTIL, start.zone) : null;
    const lastDay = until && until.day < FAR_DAY ? lastDayOf(until, start, homeZone) : FAR_DAY;
    const hasCount = Number(COUNT) > 0 && Number(COUNT) < daysBetween(first, FAR_DAY);
    const count = hasCount ? Number(COUNT) - Number(first > start.day) : Infinity;
    if (lastDay < first || count === 0) return null;

    const bounded = lastDay < FAR_DAY ? endingOn(endless, lastDay) : endless;
    let reached = first;
    const days = expand(endless, first, (day, index) => {
      this.count(parts, reached, day);
      reached = day;
      // Of an uncounted rule, one step tells how rare its days are.
      return day <= lastDay && index < (count === Infinity ? 1 : count);
    });
    const counted = count > MAX_STORED_COUNT ? endingOn(endless, days.at(-1) ?? first) : `${endless};COUNT=${count}`;
    const rule = days.length < count ? bounded : counted;
    if (!ruleSchema.safeParse(rule).success) throw new FileFault('calendar-rule');
    return { rule, first };
  }

  spend(steps: number): void {
    this.steps += steps;
    if (this.steps > MAX_STEPS_A_FILE) throw new FileFault('calendar-rule');
  }

  private count({ FREQ }: FileRule, from: Day, to: Day): void {
    const daysAStep = FREQ === 'DAILY' ? 1 : FREQ === 'WEEKLY' ? 7 : 30;
    this.spend(daysBetween(from, to) / daysAStep);
  }
}
