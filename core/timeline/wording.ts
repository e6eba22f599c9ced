import { dayOfItem } from '../model/item';
import type { Item } from '../model/records';
import type { Diary } from '../schedule/diary';
import { type Period, periodOf } from '../schedule/period';
import type { TimeWording } from '../time/wording';
import { dayOf } from '../time/zone';

/** "15:00–16:00", "All day", or the loose words of an untimed item. */
export function describeTimeOf(item: Item, wording: TimeWording): string {
  const period = periodOf(item);
  if (period) return wording.period(period);
  return item.allDay ? 'All day' : (item.timeWords ?? 'Not yet scheduled');
}

/** What stands over the free slots that an item is offered. */
export function describeSlots(
  [slot]: readonly Period[],
  item: Pick<Item, 'date' | 'start'>,
  wording: TimeWording,
  diary: Diary,
): string {
  if (!slot) return 'No gap in these two weeks is long enough';
  const day = dayOf(slot.start, diary.zone);
  const free = day === dayOfItem(item, diary.zone) ? 'Free' : `Next free on ${wording.date(day)}`;
  return diary.calendarsOn(day) === 'known' ? `${free} at` : `${free}, calendars unchecked, at`;
}
