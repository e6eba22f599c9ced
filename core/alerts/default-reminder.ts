import type { ReadItem } from '../model/reading';
import type { Item, Settings } from '../model/records';
import type { Day } from '../time/day';

const THAT_MORNING = 0;

/** The reminder that a new item gets. A task with no date of its own lands on today, so only a later one is a deadline. */
export function defaultReminderOf(
  { kind, date, start, span, repeat }: Pick<Item | ReadItem, 'kind' | 'date' | 'start' | 'span' | 'repeat'>,
  { defaultReminderMin }: Pick<Settings, 'defaultReminderMin'>,
  today: Day,
): number | null {
  if (defaultReminderMin === null || start !== null || span?.arrival) return defaultReminderMin;
  return kind === 'task' && (repeat !== null || (span?.lastDay ?? date) > today) ? THAT_MORNING : null;
}
