import fc from 'fast-check';
import { resolveTiming } from '@/core/model/item';
import { shiftDay } from '@/core/time/day';
import { toInstant } from '@/core/time/zone';
import { clocks, durations, zonedDays } from './arbitraries';
import { diaryWith } from './diary';
import { anItem } from './records';

const timings = fc.record({ offset: fc.integer({ min: -1, max: 2 }), start: clocks, durationMin: durations });

/** A day in some zone, a time on it, and a diary with any waking window and planned items around that day. */
export const crowdedDays = fc
  .tuple(zonedDays, fc.array(timings, { maxLength: 16 }), clocks, clocks, clocks)
  .map(([{ zone, day }, taken, wakeStart, wakeEnd, clock]) => {
    const items = taken.map(({ offset, ...timing }) =>
      anItem('Item', day, resolveTiming({ ...timing, date: shiftDay(day, offset), allDay: false }, zone)),
    );
    const diary = diaryWith(items, { zone, waking: { wakeStart, wakeEnd } });
    return { zone, day, now: toInstant(day, clock, zone), diary };
  });
