import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import type {
  Capture,
  Collection,
  Item,
  LiveRecord,
  Occurrence,
  Prep,
  Series,
  Session,
  Settings,
  WeeklyPlan,
} from './records';

/** Everything that the user keeps, read-only. A query costs what it returns, however many years are stored. */
export interface Plan {
  settings: Settings;
  /** An occurrence is found among the items by its own id, and so is its series. */
  find<C extends Collection>(collection: C, id: string): LiveRecord<C> | undefined;
  /**
   * Proposals too, spans on each of their days, and what runs over from the night before. A series shows as its
   * occurrences. All-day first, then by start, then untimed.
   */
  itemsOn(day: Day, zone: Zone): Item[];
  /** The days from `first` on that have items, in order. Past the horizon, of 400 days, a series counts once more. */
  daysWithItems(first: Day, zone: Zone, horizonDays?: number): Iterable<Day>;
  /** Unticked tasks of the days before, latest first. Of a series, only its latest occurrence counts. */
  openTasksBefore(day: Day, zone: Zone): Iterable<Item>;
  /** No reminder of an item on these days rings more minutes than this before it. */
  longestNotice(first: Day, last: Day): number;
  /** The series, proposed ones too, that have not ended before a day. */
  seriesFrom(day: Day): Series[];
  /** The records of a series' single occurrences, and of their prep. */
  recordsUnder(seriesId: string): { occurrences: Occurrence[]; preps: Prep[] };
  /** As stored: a proposed series is one. */
  proposals(): readonly Item[];
  prepsOf(itemId: string): Prep[];
  /** Newest first. There may be years of them, so take only what is needed. */
  captures(): Iterable<Capture>;
  /** As stored, proposals too. A series that was split since is two. */
  itemsOfCapture(captureId: string): Item[];
  /** What came from calendar files, as stored. */
  itemsWithUid(): Item[];
  weeklyPlans(): WeeklyPlan[];
  sessionsInWeekOf(day: Day): readonly Session[];
}
