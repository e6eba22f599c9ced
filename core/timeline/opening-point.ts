import type { Diary } from '../schedule/diary';
import { clockToMinutes } from '../time/clock';
import { dayOf, type Instant } from '../time/zone';
import { minuteOn } from './day-layout';
import type { Point } from './drag';
import type { Grid } from './grid';

const LEAD_MINUTES = 30;
/** The most of the waking day that several days together skip for being blank. */
const EARLY_MORNING_MINUTES = 120;

/** What a page first shows at its top left: today's column, at the present hour or else at the earliest item. */
export function openingPoint(grid: Grid, { zone, waking }: Diary, now: Instant): Point {
  const today = grid.columns.find(({ day }) => day === dayOf(now, zone));
  const x = today?.left ?? 0;
  const topOfHour = (minute: number): number => grid.axis[Math.floor(minute / 60)] ?? 0;
  const hasDayPerPage = grid.columns.length === grid.pages.length;
  if (today && hasDayPerPage) return { x, y: topOfHour(minuteOn(today.day, now, zone) - LEAD_MINUTES) };
  const wake = clockToMinutes(waking.wakeStart);
  const starts = grid.columns.flatMap(({ blocks }) => blocks.find(({ startMinute }) => startMinute >= 0)?.from ?? []);
  const first = starts.length > 0 ? Math.min(...starts) : wake;
  const latest = hasDayPerPage ? Math.max(wake, first - LEAD_MINUTES) : wake + EARLY_MORNING_MINUTES;
  return { x, y: topOfHour(Math.min(first, latest)) };
}
