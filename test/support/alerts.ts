import { viewOf } from '@/services/storage/plan-view';
import { RecordIndex } from '@/services/storage/record-index';
import { toInstant } from '@/core/time/zone';
import { entriesOf, TODAY, ZONE } from './records';

export const HABITS = { today: TODAY, zone: ZONE, uses24Hours: true, monthFirst: false };

export const at = (clock, day = TODAY) => toInstant(day, clock, ZONE);

export function planWith(records) {
  const index = new RecordIndex();
  for (const entry of entriesOf(records)) index.admit(entry);
  return viewOf(index);
}
