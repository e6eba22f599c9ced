import type { Change } from '../model/change';
import { isDeadline } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Placeable, placingsOf } from '../schedule/placing';
import type { Reach } from '../series/edit-item';
import { editThroughout } from '../series/pieces';
import { dayOf, type Instant, type Zone } from '../time/zone';

/** The item at another start. Loose words such as "tonight" may no longer be true, so they go. */
export function startingAt(item: Item, start: Instant, zone: Zone): Item {
  return {
    ...item,
    start,
    date: dayOf(start, zone),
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

/** What moving an item changes. One that had no time gets the default reminder. */
export function moveOf(
  plan: Plan,
  itemId: string,
  { start, reach, zone }: { start: Instant; reach: Reach; zone: Zone },
  newId: () => string,
): Move {
  const item = plan.find('items', itemId);
  if (!item) return { changes: [] };
  const reminderOffsetMin = item.start === null ? plan.settings.defaultReminderMin : item.reminderOffsetMin;
  const edit = editThroughout(plan, { ...startingAt(item, start, zone), reminderOffsetMin }, reach, newId);
  return { changes: edit.changes, series: reach === 'one' ? undefined : placingsOf(edit, plan) };
}
