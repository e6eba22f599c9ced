import { viewOf } from '@/services/storage/plan-view';
import { RecordIndex } from '@/services/storage/record-index';
import { entriesOf } from './records';

jest.mock('@/services/storage/trouble', () => ({}));

/** The app's own `Plan` over these records, with no storage behind it. */
export function planWith(records) {
  const index = new RecordIndex();
  for (const entry of entriesOf(records)) index.admit(entry);
  return viewOf(index);
}
