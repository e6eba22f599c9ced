import type { Day } from '../time/day';

const DAY_SUFFIX = /_\d{4}-\d\d-\d\d$/;
const DAY_CHARS = 10;

/** Every device derives the same id for a series' occurrence, or for its copy of a prep task. */
export function idOnDay(seriesOrPrepId: string, originalDay: Day): string {
  return `${seriesOrPrepId}_${originalDay}`;
}

/** The day that the rule gave an occurrence, wherever it has moved since. Null for any other id. */
export function originalDayOf(id: string): Day | null {
  return DAY_SUFFIX.test(id) ? id.slice(-DAY_CHARS) : null;
}

/** An occurrence's series. Any other id stands for itself. */
export function seriesIdOf(id: string): string {
  return id.replace(DAY_SUFFIX, '');
}

export const isOccurrenceOf = (seriesId: string, id: string): boolean => id !== seriesId && seriesIdOf(id) === seriesId;

/** The same for all the pieces of a series and their occurrences. Any other item stands for itself. */
export const rootIdOf = ({ id, rootId }: { id: string; rootId?: string }): string => rootId ?? seriesIdOf(id);
