import * as z from 'zod/mini';
import { type ExternalEvent, externalEventSchema, type LinkKind } from '@/core/calendars/model';
import { groupBy } from '@/core/model/collections';
import { DAY_MS } from '@/core/time/clock';
import { type SavedValue, savedValue } from '../storage/saved-value';

/** Weeks are dealt round these, so that a row stays small and a changed event rewrites only one. */
const ROWS = 24;

const rowSchema = z.array(externalEventSchema);
const FIELDS = Object.keys(externalEventSchema.shape);

const rowsOf = (kind: LinkKind): SavedValue<ExternalEvent[]>[] =>
  Array.from({ length: ROWS }, (_, row) => savedValue(`calendar-events/${kind}/${row}`, rowSchema));

const byRow = (events: readonly ExternalEvent[]): Map<number, ExternalEvent[]> =>
  groupBy(events, ({ start }) => Math.floor(Math.abs(start) / (7 * DAY_MS)) % ROWS);

export async function readStoredEvents(kind: LinkKind): Promise<ExternalEvent[]> {
  return (await Promise.all(rowsOf(kind).map(async (row) => (await row.read()) ?? []))).flat();
}

/** `stored` is what the rows hold now, or null where that isn't known. */
export async function storeEvents(
  kind: LinkKind,
  events: readonly ExternalEvent[],
  stored: readonly ExternalEvent[] | null,
): Promise<void> {
  const [next, previous] = [byRow(events), stored && byRow(stored)];
  await Promise.all(
    rowsOf(kind).map((row, index) => {
      const content = next.get(index);
      if (previous && JSON.stringify(content, FIELDS) === JSON.stringify(previous.get(index), FIELDS)) return null;
      return content ? row.write(content) : row.remove();
    }),
  );
}
