import type { Item } from '../model/records';
import { periodOf } from '../schedule/period';
import type { TimeWording } from '../time/wording';

/** "15:00–16:00", "All day", or the loose words of an untimed item. */
export function describeTimeOf(item: Item, wording: TimeWording): string {
  const period = periodOf(item);
  if (period) return wording.period(period);
  return item.allDay ? 'All day' : (item.timeWords ?? 'Not yet scheduled');
}
