import { format } from 'date-fns/format';
import { type Clock, DAY_MINUTES, DAY_MS, MINUTE_MS, minutesToClock } from './clock';
import { type Day, daysBetween, dayToDate } from './day';
import { dayOf, type Instant, toWallTime, type Zone } from './zone';

export interface TimeHabits {
  today: Day;
  zone: Zone;
  uses24Hours: boolean;
  monthFirst: boolean;
}

/** Days and times in the user's own habits. */
export interface TimeWording {
  /** "15:00" or "3:00 pm" */
  clock(clock: Clock): string;
  time(instant: Instant): string;
  /** "15:00–16:00" or "3:00–4:00 pm", or the one time of a mere moment */
  period(period: { start: Instant; end: Instant }): string;
  /** "Tue 12 Jan", with the year when it is another one */
  date(day: Day): string;
  /** "Tue 12 Jan, 15:00" */
  moment(instant: Instant): string;
  /** "Today", "Tomorrow", "Yesterday" or "Tuesday 12 January" */
  day(day: Day): string;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function timeWording({ today, zone, uses24Hours, monthFirst }: TimeHabits): TimeWording {
  const clock = (value: Clock): string => {
    const hour = Number(value.slice(0, 2));
    return uses24Hours ? value : `${hour % 12 || 12}${value.slice(2)} ${hour % 24 < 12 ? 'am' : 'pm'}`;
  };
  const time = (instant: Instant): string => clock(toWallTime(instant, zone).clock);
  const spell = (day: Day, weekday: string, month: string): string => {
    const year = day.slice(0, 4) === today.slice(0, 4) ? '' : `${monthFirst ? ',' : ''} yyyy`;
    return format(dayToDate(day), monthFirst ? `${weekday}, ${month} d${year}` : `${weekday} d ${month}${year}`);
  };
  const date = (day: Day): string => spell(day, 'EEE', 'MMM');
  return {
    clock,
    time,
    period({ start, end }) {
      const [from, to] = [time(start), time(end)];
      if (end <= start) return from;
      const sharesHalfDay = !uses24Hours && from.slice(-2) === to.slice(-2) && end - start < DAY_MS / 2;
      return `${sharesHalfDay ? from.slice(0, -3) : from}–${to}`;
    },
    date,
    moment: (instant) => `${date(dayOf(instant, zone))}, ${time(instant)}`,
    day: (day) => NEAR_DAYS[daysBetween(today, day)] ?? spell(day, 'EEEE', 'MMMM'),
  };
}

/** A day's name inside a sentence: "tomorrow", or "on Tuesday 12 January". */
export function inSentence(dayName: string): string {
  return Object.values(NEAR_DAYS).includes(dayName) ? dayName.toLowerCase() : `on ${dayName}`;
}

/** "45 min", "2 h" or "1 h 30 min" */
export function describeMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "in 02:15" within 24 hours, with a unit so that it is not taken for a clock time. Then calendar days: "in 3 d". */
export function describeCountdown(now: Instant, start: Instant, zone: Zone): { amount: string; unit?: string } {
  const minutes = Math.ceil((start - now) / MINUTE_MS);
  if (minutes < DAY_MINUTES) return { amount: `in ${minutesToClock(minutes)}`, unit: 'hours : minutes' };
  return { amount: `in ${Math.max(1, daysBetween(dayOf(now, zone), dayOf(start, zone)))} d` };
}
