import { memoise } from '../../model/collections';
import { idOnDay, rootIdOf } from '../../model/occurrence-ids';
import type { Item } from '../../model/records';
import { daysOfSeries } from '../../series/occurrences';
import { type Day, daysFrom, shiftDay } from '../../time/day';
import { type Slot, slotOf } from '../read-item';
import type { Surroundings } from '../surroundings';
import { nameWordsOf } from './names';

/** How far ahead something is looked for when the text doesn't say when it was to be. */
const SEARCH_DAYS = 120;

/** Something in the plan or a calendar that a text may be about. */
export interface Planned extends Slot, Pick<Item, 'title' | 'kind'> {
  /** The same for each occurrence of a series, and of the pieces that it was cut into. */
  id: string;
  name: string[];
  /** Null for a calendar's event. */
  item: Item | null;
}

export const isOpen = ({ item }: Planned): boolean => item?.status !== 'done';

/** The plan and the calendars as a message sees them. It remembers its answers. */
export class PlannedThings {
  constructor(readonly surroundings: Surroundings) {}

  /** What starts on a day. A proposal is not planned yet. */
  readonly on = memoise((day: Day): Planned[] => this.calledOn(day, () => true));

  /** What is still to come or overdue, and has a wanted name. Earliest first. */
  called(isWanted: (name: string[]) => boolean): Planned[] {
    const { plan, diary, today } = this.surroundings;
    const hasName = memoise((title: string) => isWanted(this.nameOf(title)));
    const overdue = [...plan.openTasksBefore(today, diary.zone)].filter(({ title }) => hasName(title));
    const coming = daysFrom(today, SEARCH_DAYS).flatMap((day) => this.calledOn(day, hasName));
    return [...coming, ...overdue.map(this.of)].filter(isOpen);
  }

  /** The coming days of a series, to two months past a day. */
  occurrencesOf(id: string, latest: Day): Planned[] | undefined {
    const { plan, today } = this.surroundings;
    const pieces = plan.seriesFrom(today).filter((series) => rootIdOf(series) === id);
    const occurrences = pieces
      .flatMap((series) =>
        daysOfSeries(series)
          .between(shiftDay(today, -7), shiftDay(latest, 63))
          .map((day) => idOnDay(series.id, day)),
      )
      .flatMap((occurrenceId) => plan.find('items', occurrenceId) ?? [])
      .map(this.of)
      .filter((one) => isOpen(one) && one.date >= today);
    return occurrences.length > 0 ? occurrences.sort((left, right) => left.date.localeCompare(right.date)) : undefined;
  }

  private calledOn(day: Day, hasName: (title: string) => boolean): Planned[] {
    const { diary } = this.surroundings;
    const items = diary.itemsOn(day).filter(({ status, title }) => status !== 'proposal' && hasName(title));
    const events = diary
      .eventsOn(day)
      .filter(({ title }) => hasName(title))
      .map(({ title, start, allDay }) => ({
        ...slotOf({ date: day, start: allDay ? null : start }, diary.zone),
        id: `${title} ${start}`,
        title,
        name: this.nameOf(title),
        kind: 'event' as const,
        item: null,
      }));
    return [...items.map(this.of), ...events].filter(({ date }) => date === day);
  }

  private readonly of = (item: Item): Planned => {
    const { title, kind } = item;
    const slot = slotOf(item, this.surroundings.diary.zone);
    return { ...slot, id: rootIdOf(item), title, kind, name: this.nameOf(title), item };
  };

  private readonly nameOf = memoise(nameWordsOf);
}
