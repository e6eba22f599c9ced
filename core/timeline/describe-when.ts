import { dayOfItem } from '../model/item';
import type { Item } from '../model/records';
import { describeHours } from '../schedule/describe-line';
import type { Diary, DiaryEvent } from '../schedule/diary';
import { type Period, periodOf } from '../schedule/period';
import type { Clock } from '../time/clock';
import type { Day } from '../time/day';
import type { TimeWording } from '../time/time-wording';
import { dayOf, toWallTime, type Zone } from '../time/zone';
import type { Thing } from './things';

/** "15:00–16:00", "All day", or the loose words of an untimed item. */
export function describeTimeOf(item: Item, wording: TimeWording): string {
  const period = periodOf(item);
  if (period) return describeHours(period, item, wording);
  return item.allDay ? 'All day' : (item.timeWords ?? (item.kind === 'task' ? 'Not yet scheduled' : 'No time'));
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

function describeStretch(ends: [Day, Clock | null][], wording: TimeWording): string {
  return ends.map(([day, clock]) => wording.date(day) + (clock ? `, ${wording.clock(clock)}` : '')).join(' – ');
}

/** "Tue 12 Jan, 15:00–16:00", or of a span, "Fri 8 Jan, 17:00 – Sun 10 Jan, 14:00". */
export function describeWhen(item: Item, wording: TimeWording, zone: Zone): string {
  const { date, span } = item;
  if (span)
    return describeStretch(
      [
        [date, span.arrival],
        [span.lastDay, span.leaving],
      ],
      wording,
    );
  return `${wording.date(dayOfItem(item, zone))}, ${describeTimeOf(item, wording)}`;
}

export function describeEventWhen(event: DiaryEvent, wording: TimeWording, zone: Zone): string {
  const [from, to] = [toWallTime(event.start, zone), toWallTime(event.end, zone)];
  if (event.allDay) return `${wording.date(from.day)}, All day`;
  if (from.day === to.day) return `${wording.date(from.day)}, ${wording.period(event)}`;
  return describeStretch(
    [
      [from.day, from.clock],
      [to.day, to.clock],
    ],
    wording,
  );
}

/** When something is on its day and what it is, to follow its title: "15:00–16:00, repeats, done". */
export function describeThing({ item, period }: Thing, wording: TimeWording, zone: Zone): string {
  const untimed = item?.span ? describeWhen(item, wording, zone) : item ? describeTimeOf(item, wording) : 'All day';
  const marks = item
    ? [item.repeat && 'repeats', item.status !== 'planned' && item.status]
    : ['calendar event, read-only'];
  return [period ? describeHours(period, item, wording) : untimed, ...marks].filter(Boolean).join(', ');
}
