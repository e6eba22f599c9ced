import type { Change } from '../model/change';
import { isDeadline, spanMovedTo } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Placeable, placingsOf } from '../schedule/placing';
import type { Reach } from '../series/edit-item';
import { editThroughout } from '../series/pieces';
import type { Day } from '../time/day';
import { dayOf, type Instant, type Zone } from '../time/zone';

/** A start, or for what has none, a first day. */
export type Destination = Instant | Day;

/** Loose words such as "tonight" may no longer be true, so they go. */
export function movedTo(item: Item, to: Destination, zone: Zone): Item {
  if (typeof to === 'string') return { ...item, date: to, span: spanMovedTo(to, item), timeWords: null };
  return {
    ...item,
    start: to,
    date: dayOf(to, zone),
    durationMin: isDeadline(item) ? null : (item.durationMin ?? DEFAULT_DURATION_MIN),
    allDay: false,
    timeWords: null,
  };
}

interface Move {
  changes: Change[];
  /** The pieces of the series as they will be, when more than one of its days moves. */
  series?: Placeable[];
}

/** What moving an item changes. One that gains a time gets the default reminder. */
export function moveOf(
  plan: Plan,
  itemId: string,
  { to, reach, zone }: { to: Destination; reach: Reach; zone: Zone },
  newId: () => string,
): Move {
  const item = plan.find('items', itemId);
  if (!item) return { changes: [] };
  const moved = movedTo(item, to, zone);
  const gainsStart = item.start === null && moved.start !== null;
  const reminderOffsetMin = gainsStart ? plan.settings.defaultReminderMin : item.reminderOffsetMin;
  const edit = editThroughout(plan, { ...moved, reminderOffsetMin }, reach, newId);
  return { changes: edit.changes, series: reach === 'one' ? undefined : placingsOf(edit, plan) };
}
