import { groupBy, memoise } from '../../model/collections';
import type { ReadChange } from '../../model/reading';
import type { Item } from '../../model/records';
import { seriesIdOf } from '../../series/ids';
import { type Day, daysBetween, daysFrom, mondayOf } from '../../time/day';
import { slotOf } from '../read-item';
import type { Surroundings } from '../surroundings';
import type { Planned } from './likeness';
import { nameWordsOf } from './names';

/** How far ahead something is looked for when the text doesn't say when it was to be. */
const SEARCH_DAYS = 120;
/** A change "from" a day is about the first occurrence after it, even of a monthly series. */
const FOLLOWING_DAYS = 32;

/** The plan and the calendars as a message sees them. It remembers its answers. */
export class PlannedThings {
  constructor(private readonly surroundings: Surroundings) {}

  /** What starts on a day. A proposal is not planned yet. */
  readonly on = memoise((day: Day): Planned[] => {
    const { diary } = this.surroundings;
    const items = diary.itemsOn(day).filter(({ status }) => status !== 'proposal');
    const events = diary.eventsOn(day).map(({ title, start, allDay }) => ({
      ...slotOf({ date: day, start: allDay ? null : start }, diary.zone),
      title,
      name: this.nameOf(title),
      kind: 'event' as const,
      item: null,
    }));
    return [...items.map(this.of), ...events].filter(({ date }) => date === day);
  });

  readonly of = (item: Item): Planned => {
    const { title, kind } = item;
    return { ...slotOf(item, this.surroundings.diary.zone), title, kind, name: this.nameOf(title), item };
  };

  /** Each thing that a change could be about. Of a series, that is the one occurrence that it would mean. */
  openTo({ was, becomes, reach }: Pick<ReadChange, 'was' | 'becomes' | 'reach'>): Planned[] {
    const { plan, diary, today } = this.surroundings;
    const named = was.date ? daysBetween(was.date, was.lastDay ?? was.date) + 1 : SEARCH_DAYS;
    const count = reach === 'following' ? Math.max(named, FOLLOWING_DAYS) : Math.min(named, SEARCH_DAYS);
    const coming = daysFrom(was.date ?? today, count).flatMap(this.on);
    const overdue = was.date ? [] : Array.from(plan.openTasksBefore(today, diary.zone), this.of);
    const open = [...coming, ...overdue].filter(({ item }) => item?.status !== 'done');
    const week = !was.date && becomes.date && mondayOf(becomes.date);
    const alike = groupBy(open, ({ item, title }) => (item ? seriesIdOf(item.id) : title));
    return [...alike.values()].flatMap(
      (days) =>
        days.find(({ date }) => !was.date && date === becomes.date) ??
        days.find(({ date }) => mondayOf(date) === week) ??
        days.slice(0, 1),
    );
  }

  private readonly nameOf = memoise(nameWordsOf);
}
