import type { Item } from '../model/records';
import type { Diary, DiaryEvent } from '../schedule/diary';
import { type Period, periodOf } from '../schedule/period';
import type { Day } from '../time/day';

/** An item or a linked calendar's event. One that is all-day or untimed has no period. */
export type Thing = { key: string; title: string; period: Period | null } & (
  { item: Item; event?: undefined } | { item?: undefined; event: DiaryEvent }
);

export function thingsOn(diary: Diary, day: Day): Thing[] {
  return [
    ...diary.itemsOn(day).map((item) => ({ key: item.id, title: item.title, period: periodOf(item), item })),
    ...diary
      .eventsOn(day)
      .map((event) => ({ key: event.key, title: event.title, period: event.allDay ? null : event, event })),
  ];
}
