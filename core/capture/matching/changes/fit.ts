import type { RemarkTime } from '../../../model/remark';
import { clockToMinutes, DAY_MINUTES } from '../../../time/clock';
import { daysBetween } from '../../../time/day';
import type { Slot } from '../../read-item';

export const isWeekly = ({ form }: RemarkTime): boolean => form === 'weekly' || form === 'weekly from';

const DAY_FITS = { same: 2, within: 1, weekly: 1.2, 'a week out': 0.5, unsaid: 0, other: -Infinity };
const CLOCK_FITS = { same: 1.5, 'that half': 0.4, unsaid: 0, other: -0.9 };

export function dayFit(time: RemarkTime, { date }: Slot): keyof typeof DAY_FITS {
  if (!time.date) return 'unsaid';
  if (time.lastDay) return time.date <= date && date <= time.lastDay ? 'within' : 'other';
  if (isWeekly(time)) return daysBetween(time.date, date) % 7 === 0 ? 'weekly' : 'other';
  if (time.date === date) return 'same';
  const isLoose = time.form === 'weekday' || time.form === 'next weekday';
  return isLoose && Math.abs(daysBetween(time.date, date)) === 7 ? 'a week out' : 'other';
}

export function clockFit(time: RemarkTime, { start }: Slot): keyof typeof CLOCK_FITS {
  if (start && !time.start && time.half) return time.half === (start < '12:00' ? 'am' : 'pm') ? 'that half' : 'other';
  if (!time.start || !start) return 'unsaid';
  const apart = clockToMinutes(time.start) - clockToMinutes(start);
  return apart % (time.isGuessed ? DAY_MINUTES / 2 : DAY_MINUTES) === 0 ? 'same' : 'other';
}

/** How well some words give a slot: 0 where they can't mean it, 3.5 where they give its day and time. */
export function slotFit(time: RemarkTime, slot: Slot): number {
  return Math.max(0, DAY_FITS[dayFit(time, slot)] + CLOCK_FITS[clockFit(time, slot)]);
}

export const isOnDay = (time: RemarkTime, slot: Slot): boolean => ['same', 'within'].includes(dayFit(time, slot));

/** Whether some words give a slot, and nothing in them is against it. */
export const gives = (time: RemarkTime, slot: Slot): boolean =>
  slotFit(time, slot) > 0.5 && clockFit(time, slot) !== 'other';
