import { type Change, netChanges, put } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { dayOfItem } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Day, daysBetween, shiftDay } from '../time/day';
import {
  asSeries,
  endBefore,
  placeInSeries,
  putItem,
  type Reach,
  removeRecordsFrom,
  withWholeTiming,
} from './edit-item';
import { idOnDay, originalDayOf, seriesIdOf } from './ids';
import { daysOfSeries, isSeries, occurrenceOn, type Series } from './occurrences';
import { firstDayOf, movedRule, partsOf, type Rule, ruleOf } from './rule';

export interface ItemEdit {
  changes: Change[];
  /** The item, occurrence or series that now holds the prep of what was edited. */
  itemId: string;
  /** The id that one of the edited item's prep tasks has there. */
  prepIdOf(shownId: string): string;
}

/** A count goes on from the occurrences that stay behind. */
function restOf(rule: Rule, series: Series, from: Day): Rule {
  const parts = partsOf(rule);
  if (!parts.COUNT || parts.COUNT !== partsOf(series.repeat.rule).COUNT) return rule;
  const behind = daysOfSeries(series).between(series.date, shiftDay(from, -1)).length;
  return ruleOf({ ...parts, COUNT: String(Number(parts.COUNT) - behind) });
}

/** Ticks, skipped days and prep follow their occurrences to the successor, `shift` days on where those have moved. */
function carryRecords(
  plan: Plan,
  series: Series,
  successor: Series,
  from: Day,
  shift: number,
  edit: Pick<ItemEdit, 'prepIdOf'> & { id: string; fields: string[] },
): Change[] {
  const days = daysOfSeries(successor);
  const newDayOf = (occurrenceId: string): Day | undefined => {
    const day = originalDayOf(occurrenceId) ?? '';
    return day < from ? undefined : [day, shiftDay(day, shift)].find((candidate) => days.has(candidate));
  };
  const { occurrences, preps } = plan.recordsUnder(series.id);
  return [
    ...occurrences.flatMap((own) => {
      const day = newDayOf(own.id);
      const kept = Object.entries(own.changes).filter(([field]) => own.id !== edit.id || !edit.fields.includes(field));
      return day
        ? put('occurrences', { ...own, id: idOnDay(successor.id, day), changes: Object.fromEntries(kept) })
        : [];
    }),
    ...preps.flatMap((prep) => {
      const day = newDayOf(prep.itemId);
      if (!day) return [];
      const id = originalDayOf(prep.id) ? idOnDay(edit.prepIdOf(prep.id), day) : prep.id;
      return put('preps', { ...prep, id, itemId: idOnDay(successor.id, day) });
    }),
  ];
}

/** The series from `from` on, with what was changed in its occurrence of `day`. */
function revised(series: Series, day: Day, from: Day, changed: Partial<Item>, shift: number): Item {
  const item = { ...occurrenceOn(series, day), ...changed };
  if (!item.repeat) return item;
  const hasNewRule = item.repeat.rule !== series.repeat.rule;
  const rule = hasNewRule ? item.repeat.rule : movedRule(series.repeat.rule, day, shiftDay(day, shift));
  // With several weekdays, the first occurrence may be one that stays.
  const first = from !== day && firstDayOf(rule, from) === from && partsOf(rule).BYDAY ? from : shiftDay(from, shift);
  return asSeries(item, restOf(rule, series, from), series.repeat.zone, first);
}

/**
 * Stores an edited item. For an occurrence, `reach` says how much of its series takes on what was changed, its
 * `repeat` included: "following" ends the series and begins another.
 */
export function editItem(plan: Plan, edited: Item, reach: Reach, newId: () => string): ItemEdit {
  const within = reach === 'one' ? null : placeInSeries(plan, edited.id);
  const before = within && plan.find('items', edited.id);
  if (!within || !before) return { changes: [putItem(plan, edited)], itemId: edited.id, prepIdOf: (id) => id };

  const { series, day } = within;
  const { zone } = series.repeat;
  const changed = withWholeTiming(changedFields(before, edited), edited);
  const shift = dayOfItem(edited, zone) === dayOfItem(before, zone) ? 0 : daysBetween(day, dayOfItem(edited, zone));
  const from = reach === 'all' ? series.date : day;
  const isSplit = from > series.date;
  const identity = isSplit
    ? { id: newId(), updatedAt: 0, externalRefs: [] }
    : { id: series.id, updatedAt: series.updatedAt };
  const successor = { ...revised(series, day, from, changed, shift), ...identity };

  const prepCopies = new Map(
    (isSplit ? plan.prepsOf(series.id) : []).map((prep) => [
      prep.id,
      { ...prep, id: newId(), updatedAt: 0, itemId: successor.id },
    ]),
  );
  const prepIdOf = (id: string): string => prepCopies.get(seriesIdOf(id))?.id ?? seriesIdOf(id);
  const edit = { prepIdOf, id: edited.id, fields: Object.keys(changed) };
  const changes = [
    ...(isSplit ? endBefore(plan, series, from) : removeRecordsFrom(plan, series.id, from)),
    put('items', successor),
    ...Array.from(prepCopies.values(), (prep) => put('preps', prep)),
    ...(isSeries(successor) ? carryRecords(plan, series, successor, from, shift, edit) : []),
  ];
  return { changes: netChanges(changes, plan), itemId: successor.id, prepIdOf };
}
