import { groupBy } from './collections';

/** Of those with one key, the first. */
export function uniqueBy<T>(values: Iterable<T>, keyOf: (value: T) => unknown): T[] {
  return [...groupBy(values, keyOf).values()].flatMap((group) => group.slice(0, 1));
}
