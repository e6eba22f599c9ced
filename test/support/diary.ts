import { DEFAULT_SETTINGS } from '@/core/model/records';
import { overlaps, periodOf, periodOfDay } from '@/core/schedule/period';
import { ZONE } from './records';

export function diaryWith(items, { zone = ZONE, waking = DEFAULT_SETTINGS, events = [], calendars = 'known' } = {}) {
  const touches = (period, day) => overlaps(period, periodOfDay(day, zone));
  return {
    zone,
    waking,
    itemsOn: (day) =>
      items.filter((item) =>
        periodOf(item) ? touches(periodOf(item), day) : item.date <= day && day <= (item.span?.lastDay ?? item.date),
      ),
    eventsOn: (day) => events.filter((event) => touches(event, day)),
    calendarsOn: () => calendars,
  };
}
