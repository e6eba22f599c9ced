import { uniqueBy } from '../../model/collections';
import type { ReadItem } from '../../model/reading';
import { touchesAny } from '../../model/spans';
import { daysOfRule } from '../../series/rule-days';
import type { RowAnchor, RowEdit } from './row-edit';

/** A series with what was done to its single days while each had a row. Prep that one was given goes to them all. */
export function withDayEdits(
  { item, anchor }: { item: ReadItem; anchor: RowAnchor },
  all: readonly RowEdit[],
): ReadItem {
  const { repeat } = item;
  if (!repeat) return item;
  const edits = all.flatMap(({ day, span, patch = {}, included = true }) =>
    day && touchesAny([anchor.span, ...item.source], span) && daysOfRule(repeat.rule, item.date).has(day)
      ? { day, patch, included }
      : [],
  );
  if (edits.length === 0) return item;
  const kept = edits.filter(({ included }) => included);
  const changed = kept.map(({ day, patch }) => {
    const { date, start, title, durationMin, allDay, span, place, link, notes } = { ...item, date: day, ...patch };
    return { day, date, start, title, durationMin, allDay, span, place, link, notes };
  });
  const skipped = edits.filter(({ included }) => !included).map(({ day }) => day);
  return {
    ...item,
    prep: [...new Set([...item.prep, ...kept.flatMap(({ patch }) => patch.prep ?? [])])],
    repeat: {
      ...repeat,
      skipped: [...new Set([...repeat.skipped, ...skipped])],
      changed: uniqueBy([...changed, ...(repeat.changed ?? [])], ({ day }) => day),
    },
  };
}
