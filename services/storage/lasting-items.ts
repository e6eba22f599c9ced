import { memoise } from '@/core/model/collections';
import type { Item, Occurrence } from '@/core/model/records';
import { originalDayOf, seriesIdOf } from '@/core/series/ids';
import { daysOfSeries, isSeries, occurrencesBetween, type Series } from '@/core/series/occurrences';
import { clockToMinutes, DAY_MINUTES } from '@/core/time/clock';
import { type Day, daysBetween, shiftDay } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';
import type { RecordIndex } from './record-index';
import { SHELF } from './shelves';

/** Two zones' dates differ by at most this much. */
const ZONE_DAYS = 2;
const CLOCK_CHANGE_MIN = 60;

interface Lasting {
  series: Series[];
  spans: Item[];
  moved: Map<string, Occurrence>;
}

/** How many days after its own an occurrence can still be running. */
function overrunOf({ span, date, repeat, durationMin }: Series): number {
  if (span) return daysBetween(date, span.lastDay);
  const endMin = repeat.clock === null ? 0 : clockToMinutes(repeat.clock) + (durationMin ?? 0);
  return Math.floor((endMin + CLOCK_CHANGE_MIN) / DAY_MINUTES);
}

/** The plan's series and spans, which belong to no one week. Make a new one after each change. */
export class LastingItems {
  constructor(private readonly index: RecordIndex) {}

  seriesFrom(day: Day): Series[] {
    return this.from(day).series.filter((series) => (daysOfSeries(series).end ?? day) >= day);
  }

  /** All that touch the day, and some that only come near it. */
  near(day: Day, zone: Zone): Item[] {
    const shifted = memoise((days: number) => shiftDay(day, days));
    const { series, spans, moved } = this.from(shifted(-ZONE_DAYS - 1));
    const inPlace = series.flatMap((one) => {
      const slack = one.repeat.zone === zone ? 0 : ZONE_DAYS;
      return this.occurrencesOf(one, shifted(-slack - overrunOf(one)), shifted(slack));
    });
    const movedHere = [...moved.values()]
      .filter(
        ({ changes: { date = day, span } }) =>
          date <= shifted(ZONE_DAYS) && (span?.lastDay ?? date) >= shifted(-ZONE_DAYS - 1),
      )
      .flatMap(({ id }) => this.occurrence(id) ?? []);
    return [...spans, ...inPlace.filter(({ id }) => !moved.has(id)), ...movedHere];
  }

  /** Nothing lasts beyond this day. Null if something is endless. */
  endFrom(day: Day): Day | null {
    const { series, spans, moved } = this.from(shiftDay(day, -ZONE_DAYS - 1));
    const ends = [
      ...series.map((one) => {
        const { end } = daysOfSeries(one);
        return end && shiftDay(end, overrunOf(one));
      }),
      ...[...spans, ...Array.from(moved.values(), ({ changes }) => changes)].map(
        ({ span, date }) => span?.lastDay ?? date,
      ),
    ];
    return ends.includes(null) ? null : shiftDay(ends.sort().at(-1) ?? day, ZONE_DAYS + 1);
  }

  /** The spans that are tasks, and of each series that is one, its moved occurrences and its latest before the day. */
  tasksBefore(day: Day): Item[] {
    const { series, spans, moved } = this.from(shiftDay(day, -366));
    const latest = series
      .filter(({ kind }) => kind === 'task')
      .flatMap((one) => {
        const due = daysOfSeries(one).latestBefore(day);
        return due ? this.occurrencesOf(one, due, due) : [];
      });
    const elsewhere = [...moved.keys()].flatMap((id) => this.occurrence(id) ?? []);
    return [...new Set([...spans, ...latest, ...elsewhere])].filter(({ kind }) => kind === 'task');
  }

  occurrence(id: string): Item | undefined {
    const day = originalDayOf(id);
    const entry = this.index.find('items', seriesIdOf(id));
    if (!day || entry?.collection !== 'items' || entry.record.deletedAt !== null) return undefined;
    return isSeries(entry.record) ? this.occurrencesOf(entry.record, day, day)[0] : undefined;
  }

  private occurrencesOf(series: Series, from: Day, to: Day): Item[] {
    const ownRecordOf = (id: string, day: Day): Occurrence | undefined =>
      this.from(day).moved.get(id) ?? this.unmovedOn(SHELF.occurrences(day)).get(id);
    return occurrencesBetween(series, from, to, ownRecordOf);
  }

  private from(day: Day): Lasting {
    return this.fromShelf(SHELF.lasting(day));
  }

  private readonly fromShelf = memoise((earliest: string): Lasting => {
    const shelves = [...this.index.shelfNames()].filter((shelf) => shelf >= earliest && shelf <= SHELF.lasting(null));
    const items = [...shelves, SHELF.proposals].flatMap((shelf) => this.index.recordsOn('items', shelf));
    const moved = shelves.flatMap((shelf) => this.index.recordsOn('occurrences', shelf));
    return {
      series: items.filter(isSeries),
      spans: items.filter(({ span, repeat }) => span && !repeat),
      moved: new Map(moved.map((own) => [own.id, own])),
    };
  });

  private readonly unmovedOn = memoise(
    (shelf: string) => new Map(this.index.recordsOn('occurrences', shelf).map((own) => [own.id, own])),
  );
}
