import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import type { Capture, Collection, Item, LiveRecord, Prep, Session, Settings, WeeklyPlan } from './records';

/** Everything that the user keeps, read-only. A query costs what it returns, however many years are stored. */
export interface Plan {
  settings: Settings;
  find<C extends Collection>(collection: C, id: string): LiveRecord<C> | undefined;
  /** Proposals too, and what runs over from the night before. All-day first, then by start, then untimed. */
  itemsOn(day: Day, zone: Zone): Item[];
  /** The days from `first` on that have items, in order. */
  daysWithItems(first: Day, zone: Zone): Iterable<Day>;
  /** Unfinished untimed items of the days before, latest first. */
  unscheduledBefore(day: Day): Iterable<Item>;
  proposals(): readonly Item[];
  prepsOf(itemId: string): Prep[];
  /** Newest first. */
  captures(): Capture[];
  weeklyPlans(): WeeklyPlan[];
  sessionsInWeekOf(day: Day): readonly Session[];
}
