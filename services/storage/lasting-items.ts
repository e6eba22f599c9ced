import { groupBy, memoise } from '@/core/model/collections';
import { idOnDay, originalDayOf, seriesIdOf } from '@/core/model/occurrence-ids';
import type { Item, Occurrence, Series } from '@/core/model/records';
import { daysOfSeries, isSeries, lastingOccurrenceOn } from '@/core/series/occurrences';
import { clockToMinutes, DAY_MINUTES } from '@/core/time/clock';
import { type Day, daysBetween, daysThrough, shiftDay } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';
import type { RecordIndex } from './record-index';
import { SHELF } from './shelves';

/** Two zones' dates differ by at most this much. */
const ZONE_DAYS = 2;
const CLOCK_CHANGE_MIN = 60;
/** An end to any search through an endless series. */
const HORIZON_DAYS = 400;

interface Lasting {
  series: Series[];
  spans: Item[];
  /** Occurrences that can't be found by their original day: those that moved, or became tasks. */
  apart: Map<string, Occurrence>;
}

const monthAfter = (month: string): string => shiftDay(`${month}-28`, 4).slice(0, 7);

function* monthsBetween(first: Day, last: Day): Iterable<string> {
  for (let month = first.slice(0, 7); month < last; month = monthAfter(month)) yield month;
}

/** The days around its own that an occurrence may touch in a zone, as offsets. */
function reachOf({ span, date, repeat, durationMin }: Series, zone: Zone): [number, number] {
  if (repeat.clock === null) return [0, span ? daysBetween(date, span.lastDay) : 0];
  const slack = repeat.zone === zone ? 0 : ZONE_DAYS;
  return [
    -slack,
    slack + Math.floor((clockToMinutes(repeat.clock) + (durationMin ?? 0) + CLOCK_CHANGE_MIN) / DAY_MINUTES),
  ];
}

/** The first and last day that a span or a moved occurrence may touch, in any zone. */
function boundsOf({ date, span }: Pick<Item, 'date'> & Partial<Item>): [Day, Day] {
  return span ? [date, span.lastDay] : [shiftDay(date, -ZONE_DAYS), shiftDay(date, ZONE_DAYS + 1)];
}

/** The plan's series and spans, which belong to no one week. Make a new one after each change. */
export class LastingItems {
  constructor(private readonly index: RecordIndex) {}

  seriesFrom(day: Day): Series[] {
    return this.from(day).series.filter((series) => (daysOfSeries(series).end ?? day) >= day);
  }

  /** All that touch the day, and some that only come near it. */
  near(day: Day, zone: Zone): Item[] {
    return (this.monthIn(zone)(day.slice(0, 7)).get(day) ?? []).flatMap(({ find }) => find() ?? []);
  }

  /** In order, the days that something may touch. Past the horizon, a series counts only once more. */
  *daysFrom(first: Day, zone: Zone, horizonDays = HORIZON_DAYS): Iterable<Day> {
    const horizon = shiftDay(first, horizonDays);
    for (const month of monthsBetween(first, horizon))
      yield* [...this.monthIn(zone)(month).keys()].filter((day) => first <= day && day < horizon).sort();
    const { series, spans, apart } = this.from(shiftDay(horizon, -ZONE_DAYS - 1));
    const next = series.map((one) => ({ date: this.firstKept(one, shiftDay(horizon, -reachOf(one, zone)[1])) }));
    const later = [...next, ...spans, ...Array.from(apart.values(), ({ changes }) => changes)].flatMap((item) => {
      const [from, to] = item.date ? boundsOf({ ...item, date: item.date }) : [];
      return from && to ? daysThrough(from, to) : [];
    });
    yield* [...new Set(later)].filter((day) => day >= horizon).sort();
  }

  /** The spans and single occurrences that are tasks, and of each series that is one, its latest before the day. */
  tasksBefore(day: Day): Item[] {
    const { series, spans, apart } = this.from(shiftDay(day, -366));
    const latest = series
      .filter(({ kind }) => kind === 'task')
      .flatMap((one) => {
        const due = daysOfSeries(one).latestBefore(day);
        return (due && this.occurrenceOn(one, due)) || [];
      });
    const single = [...apart.keys()].flatMap((id) => this.occurrence(id) ?? []);
    return [...new Set([...spans, ...latest, ...single])].filter(({ kind }) => kind === 'task');
  }

  /** The records behind whatever may touch some days, with no series expanded. */
  storedFor(first: Day, last: Day): Partial<Item>[] {
    const from = shiftDay(first, -ZONE_DAYS - 1);
    const { series, spans } = this.from(from);
    const own = [...monthsBetween(from, shiftDay(last, ZONE_DAYS))].flatMap((month) => [
      ...this.ownRecordsIn(month).values(),
    ]);
    return [...series, ...spans, ...own.map(({ changes }) => changes)];
  }

  occurrence(id: string): Item | undefined {
    const day = originalDayOf(id);
    const entry = this.index.find('items', seriesIdOf(id));
    if (!day || entry?.collection !== 'items' || entry.record.deletedAt !== null) return undefined;
    const series = entry.record;
    return isSeries(series) && daysOfSeries(series).has(day) ? this.occurrenceOn(series, day) : undefined;
  }

  private firstKept(series: Series, from: Day): Day | undefined {
    const day = daysOfSeries(series).firstFrom(from);
    return !day || this.occurrenceOn(series, day) ? day : this.firstKept(series, shiftDay(day, 1));
  }

  private occurrenceOn(series: Series, day: Day): Item | undefined {
    const records = this.ownRecordsIn(day.slice(0, 7));
    const own = records.size > 0 ? records.get(idOnDay(series.id, day)) : undefined;
    return own?.status === 'removed' ? undefined : lastingOccurrenceOn(series, day, own);
  }

  private from(day: Day): Lasting {
    return this.fromShelf(SHELF.lasting(day));
  }

  private readonly fromShelf = memoise((earliest: string): Lasting => {
    const endless = SHELF.lasting(null);
    const shelves = [...this.index.shelfNames()].filter((shelf) => shelf >= earliest && shelf <= endless);
    const items = [...shelves, SHELF.proposals].flatMap((shelf) => this.index.recordsOn('items', shelf));
    const apart = shelves.flatMap((shelf) => this.index.recordsOn('occurrences', shelf));
    return {
      series: items.filter(isSeries),
      spans: items.filter(({ span, repeat }) => span && !repeat),
      apart: new Map(apart.map((own) => [own.id, own])),
    };
  });

  private readonly ownRecordsIn = memoise((month: string) => {
    const inPlace = this.index.recordsOn('occurrences', SHELF.occurrences(month));
    return new Map([...inPlace, ...this.from(month).apart.values()].map((own) => [own.id, own]));
  });

  /** For each day of a month, how to find what may touch it. An occurrence is only made when its day is asked for. */
  private readonly monthIn = memoise((zone: Zone) =>
    memoise((month: string) => {
      const first = `${month}-01`;
      const last = shiftDay(`${monthAfter(month)}-01`, -1);
      const { series, spans, apart } = this.from(shiftDay(first, -ZONE_DAYS - 1));
      const finders: { day: Day; find: () => Item | undefined }[] = [];
      const file = (from: Day, to: Day, find: () => Item | undefined): void => {
        for (let day = from > first ? from : first; day <= to && day <= last; day = shiftDay(day, 1))
          finders.push({ day, find });
      };
      for (const one of series) {
        const [before, after] = reachOf(one, zone);
        for (const day of daysOfSeries(one).between(shiftDay(first, -after), shiftDay(last, -before))) {
          const find = (): Item | undefined => this.occurrenceOn(one, day);
          if (before === after) finders.push({ day, find });
          else file(shiftDay(day, before), shiftDay(day, after), find);
        }
      }
      for (const span of spans) file(...boundsOf(span), () => span);
      for (const [id, { changes }] of apart)
        if (changes.date) file(...boundsOf({ ...changes, date: changes.date }), () => this.occurrence(id));
      return groupBy(finders, ({ day }) => day);
    }),
  );
}
