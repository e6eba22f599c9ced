import { groupBy } from '../model/collections';
import { isDeadline, newItem } from '../model/item';
import { idOnDay, originalDayOf, rootIdOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Reach, skippedDaysOf } from '../series/edit-item';
import { PendingPlan } from '../series/pending-plan';
import type { WholeEdit } from '../series/pieces';
import { daysOfRule } from '../series/rule-days';
import { type Day, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant } from '../time/zone';
import { type BusyPeriod, conflictsWith } from './busy';
import type { Diary } from './diary';
import { daysTouched, type Period, periodOf } from './period';

/** How far ahead a series is checked for clashes. */
const SERIES_DAYS = 56;

/** An item, or something that may become one. Of a series that is not stored yet, `skipped` has the days left out. */
export type Placeable = Pick<Item, 'id' | 'title' | 'date' | 'start' | 'durationMin' | 'allDay'> &
  Partial<Pick<Item, 'kind' | 'span' | 'repeat'>> & { skipped?: readonly Day[] };

/** An occurrence carries its series' `repeat`, but stands for one day. */
export function isWholeSeries({ id, repeat }: Placeable): boolean {
  return Boolean(repeat) && originalDayOf(id) === null;
}

/** The time that something would take: one period, none without a start or for a deadline, or a series' next eight weeks. */
export function periodsOf(item: Placeable, now: Instant): Period[] {
  const period = !isDeadline(item) && periodOf(item);
  const { repeat, date, skipped } = item;
  if (!period || !repeat?.clock || !isWholeSeries(item)) return period ? [period] : [];
  const { rule, clock, zone } = repeat;
  const first = dayOf(Math.max(period.start, now), zone);
  return daysOfRule(rule, date)
    .between(first, shiftDay(first, SERIES_DAYS))
    .filter((day) => !skipped?.includes(day))
    .flatMap((day) => periodOf({ ...item, start: toInstant(day, clock, zone) }) ?? [])
    .filter(({ start }) => start >= now);
}

/** What an edit leaves in the place of its item: the item itself, or the series that now has its day and its other pieces. */
export function placingsOf({ changes, itemId, pieceIds }: WholeEdit, plan: Plan): Placeable[] {
  const pending = new PendingPlan(plan);
  pending.apply(changes);
  return [itemId, ...pieceIds]
    .flatMap((id) => pending.plan.find('items', id) ?? [])
    .map((item) => (isWholeSeries(item) ? { ...item, skipped: skippedDaysOf(pending.plan, item.id) } : item));
}

/** An item or a series that gives up its time. Of an occurrence's series, as much does as `reach` says. */
export interface Freed extends Pick<Item, 'id' | 'rootId'> {
  reach?: Reach;
}

export function withoutItems(diary: Diary, freed: readonly Freed[]): Diary {
  const gone = new Set(freed.map(({ id }) => id));
  const cuts = freed.filter(({ id, reach = 'one' }) => reach !== 'one' && originalDayOf(id));
  const covers = (cut: Freed, item: Item): boolean =>
    rootIdOf(cut) === rootIdOf(item) &&
    (cut.reach === 'all' || (originalDayOf(cut.id) ?? '') < (originalDayOf(item.id) ?? ''));
  const stays = (item: Item): boolean =>
    !gone.has(item.id) && !gone.has(seriesIdOf(item.id)) && !cuts.some((cut) => covers(cut, item));
  return { ...diary, itemsOn: (day) => diary.itemsOn(day).filter(stays) };
}

/** The diary as it would be with these saved, each in place of any item of its id. */
export function withPlaced(diary: Diary, items: readonly Placeable[], now: Instant): Diary {
  const placed = items.flatMap((item) =>
    periodsOf(item, now).flatMap((period) => {
      const { title, durationMin } = item;
      const date = dayOf(period.start, diary.zone);
      const id = isWholeSeries(item) ? idOnDay(item.id, date) : item.id;
      const saved = newItem({ id, title, date, start: period.start, durationMin, createdAt: now });
      return daysTouched(period, diary.zone).map((day) => ({ day, saved }));
    }),
  );
  const byDay = groupBy(placed, ({ day }) => day);
  const rest = withoutItems(diary, items);
  return { ...diary, itemsOn: (day) => [...rest.itemsOn(day), ...(byDay.get(day) ?? []).map(({ saved }) => saved)] };
}

/** The diary as it would be with every proposal added. */
export function withProposalsInked(diary: Diary): Diary {
  const inked = (item: Item): Item => (item.status === 'proposal' ? { ...item, status: 'planned' } : item);
  return { ...diary, itemsOn: (day) => diary.itemsOn(day).map(inked) };
}

/** Everything else that takes some of an item's time. */
export function clashesOf(diary: Diary, item: Placeable, now: Instant): BusyPeriod[] {
  const others = withoutItems(diary, [item]);
  return periodsOf(item, now).flatMap((period) => conflictsWith(others, period));
}
