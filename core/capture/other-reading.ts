import { changedFields } from '../model/changed-fields';
import type { Doubt, ReadItem } from '../model/reading';
import type { RowEdit } from './row-edit';

/** Takes a doubt's other reading. The item's remaining doubts stay open, about their own part of the slot only. */
export function takeOtherReading({ date, start, doubts }: ReadItem, taken: Doubt): RowEdit['patch'] {
  const slot = { date, start };
  const chosen = taken.other ?? slot;
  const open = doubts
    .filter((doubt) => doubt !== taken)
    .map((doubt) => ({ ...doubt, other: doubt.other && { ...chosen, ...changedFields(slot, doubt.other) } }))
    .filter(({ other }) => other?.date !== chosen.date || other.start !== chosen.start);
  return { ...changedFields(slot, chosen), doubts: open };
}
