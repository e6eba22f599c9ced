import { changedFields } from '../../model/changed-fields';
import type { Doubt, ReadItem } from '../../model/reading';
import type { RowPatch } from '../draft/row-edit';
import { retiming } from './other-times';

/** Takes a doubt's other reading. The item's remaining doubts stay open, about their own part of the slot only. */
export function takeOtherReading(item: ReadItem, taken: Doubt): RowPatch {
  const slot = { date: item.date, start: item.start };
  const chosen = taken.other ?? slot;
  const open = item.doubts
    .filter((doubt) => doubt !== taken)
    .map((doubt) => ({ ...doubt, other: doubt.other && { ...chosen, ...changedFields(slot, doubt.other) } }))
    .filter(({ other }) => other?.date !== chosen.date || other.start !== chosen.start);
  return { ...retiming(item, changedFields(slot, chosen)), doubts: open };
}
