import { DAY_MS } from '../time/clock';
import type { Day } from '../time/day';
import { dayOfCompact, expand, namesADay, partsOf, type Rule, ruleOf, type RuleParts } from './rule';

const MAX_REMEMBERED = 5000;
/** From one 29 February to the next, at worst. */
const LONGEST_WAIT_MONTHS = 8 * 12;

function remembered<T>(known: Map<string, T>, key: string, workOut: () => T): T {
  if (!known.has(key)) {
    if (known.size >= MAX_REMEMBERED) known.clear();
    known.set(key, workOut());
  }
  return known.get(key) as T;
}

const monthNumberOf = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const startOfMonth = (month: number): Day =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
const roundDown = (value: number, step: number): number => Math.floor(value / step) * step;

/** What a monthly or yearly rule leaves to its first day, spelled out so that it can start from another. */
function spelledOut(parts: RuleParts, first: Day): RuleParts {
  const { FREQ, BYMONTH, BYWEEKNO, BYYEARDAY, BYMONTHDAY, BYDAY } = parts;
  if (FREQ === 'DAILY' || FREQ === 'WEEKLY' || (BYWEEKNO ?? BYYEARDAY ?? BYMONTHDAY ?? BYDAY)) return parts;
  const ownMonth = FREQ === 'YEARLY' ? String(Number(first.slice(5, 7))) : undefined;
  return { ...parts, BYMONTH: BYMONTH ?? ownMonth, BYMONTHDAY: String(Number(first.slice(8))) };
}

const NO_DAYS: ReadonlySet<Day> = new Set();

/** Many series share a rhythm, such as every Monday, and so share these. */
const knownMonths = new Map<string, ReadonlySet<Day>>();

/** A rule's days, worked out a month at a time, so that an old series costs no more than a new one. */
class RuleDays {
  /** No occurrence is later. Null for an endless rule. */
  readonly end: Day | null;
  private readonly parts: RuleParts;
  private readonly onlyMonths: number[] | undefined;
  private readonly months = new Map<number, ReadonlySet<Day>>();

  constructor(
    rule: Rule,
    private readonly first: Day,
  ) {
    const { COUNT, UNTIL, ...endless } = partsOf(rule);
    this.parts = spelledOut(endless, first);
    this.onlyMonths = this.parts.BYMONTH?.split(',').map(Number);
    this.end = COUNT ? (expand(rule, first, () => true).at(-1) ?? first) : UNTIL ? dayOfCompact(UNTIL) : null;
  }

  has(day: Day): boolean {
    return day >= this.first && day <= (this.end ?? day) && this.isInRhythm(day);
  }

  /** Whether the rule would give the day, if it had no first day and no end. */
  isInRhythm(day: Day): boolean {
    return this.inMonth(monthNumberOf(day)).has(day);
  }

  /** Both ends included. */
  between(from: Day, to: Day): Day[] {
    return this.rhythmBetween(
      from > this.first ? from : this.first,
      this.end !== null && this.end < to ? this.end : to,
    );
  }

  rhythmBetween(earliest: Day, latest: Day): Day[] {
    const days: Day[] = [];
    for (let month = monthNumberOf(earliest), last = monthNumberOf(latest); month <= last; month++)
      for (const day of this.inMonth(month)) if (earliest <= day && day <= latest) days.push(day);
    return days;
  }

  firstFrom(day: Day): Day | undefined {
    const from = monthNumberOf(day > this.first ? day : this.first);
    const last = this.end === null ? from + LONGEST_WAIT_MONTHS : monthNumberOf(this.end);
    for (let month = from; month <= last; month++) {
      const first = [...this.inMonth(month)].find((other) => other >= day && this.has(other));
      if (first) return first;
    }
    return undefined;
  }

  latestBefore(day: Day): Day | undefined {
    const from = this.end !== null && this.end < day ? this.end : day;
    for (let month = monthNumberOf(from); month >= monthNumberOf(this.first); month--) {
      const latest = [...this.inMonth(month)].findLast((other) => other < day && this.has(other));
      if (latest) return latest;
    }
    return undefined;
  }

  private inMonth(month: number): ReadonlySet<Day> {
    if (this.onlyMonths?.includes((month % 12) + 1) === false) return NO_DAYS;
    let days = this.months.get(month);
    if (!days) {
      const [rule, anchor] = [ruleOf(this.parts), this.anchorBefore(month)];
      days = remembered(knownMonths, `${rule} ${anchor} ${month}`, () => {
        const [from, next] = [startOfMonth(month), startOfMonth(month + 1)];
        return new Set(expand(rule, anchor, (day) => day < next).filter((day) => day >= from));
      });
      this.months.set(month, days);
    }
    return days;
  }

  /** A day no later than the month's first, a whole number of the rule's periods from the series' own. */
  private anchorBefore(month: number): Day {
    const { FREQ, INTERVAL = 1 } = this.parts;
    if (FREQ === 'MONTHLY' || FREQ === 'YEARLY') {
      const firstMonth = monthNumberOf(this.first);
      return startOfMonth(firstMonth + roundDown(month - firstMonth, Number(INTERVAL) * (FREQ === 'YEARLY' ? 12 : 1)));
    }
    const unitMs = (FREQ === 'WEEKLY' ? 7 : 1) * DAY_MS;
    const firstMs = Date.parse(this.first);
    // A unit early, because the library counts positions in its first week from the anchor.
    const aheadMs = roundDown(Date.parse(startOfMonth(month)) - unitMs - firstMs, Number(INTERVAL) * unitMs);
    return new Date(firstMs + aheadMs).toISOString().slice(0, 10);
  }
}

const knownRules = new Map<string, RuleDays>();

/** A rule that names no day, from a damaged backup say, gives only its first: a search for another would hang the app. */
export function daysOfRule(rule: Rule, first: Day): RuleDays {
  const workOut = (): RuleDays => new RuleDays(namesADay(rule, first) ? rule : 'FREQ=DAILY;COUNT=1', first);
  return remembered(knownRules, `${rule} ${first}`, workOut);
}

export type { RuleDays };
