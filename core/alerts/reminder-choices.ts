import { countOf } from '../model/text';
import { DAY_MINUTES } from '../time/clock';
import { describeMinutes, inSentence, type TimeWording } from '../time/time-wording';
import { dayOf, type Instant, type Zone } from '../time/zone';
import { daysOfNotice, type RingTimes } from './ring-time';

const TIMED_OFFSETS = [0, 5, 15, 30, 60, DAY_MINUTES];
const UNTIMED_OFFSETS = [0, DAY_MINUTES, 7 * DAY_MINUTES];

interface ReminderChoice {
  /** "15 min" */
  label: string;
  /** "15 min before" */
  inFull: string;
  value: number | null;
}

function timedLabel(offsetMin: number): string {
  if (offsetMin === 0) return 'At start';
  return offsetMin % DAY_MINUTES === 0 ? countOf(daysOfNotice(offsetMin), 'day') : describeMinutes(offsetMin);
}

function untimedLabel(offsetMin: number): string {
  const days = daysOfNotice(offsetMin);
  return ['That morning', 'The day before'][days] ?? `${days} days before`;
}

/** The usual offsets, with the chosen one among them whatever it is. */
export function reminderChoices(chosen: number | null, hasStart: boolean): ReminderChoice[] {
  const labelOf = hasStart ? timedLabel : untimedLabel;
  const offsets = (hasStart ? TIMED_OFFSETS : UNTIMED_OFFSETS).concat(chosen ?? []);
  const byLabel = new Map(offsets.map((offset) => [labelOf(offset), offset]));
  const choices = Array.from(byLabel, ([label, value]) => ({
    label,
    inFull: hasStart && value > 0 ? `${label} before` : label,
    value,
  }));
  return [{ label: 'None', inFull: 'None', value: null }, ...choices.sort((left, right) => left.value - right.value)];
}

/** What will really happen, for a reminder that next rings `at` a time, or never. */
export function describeRing(
  at: Instant | null,
  { due, latest }: RingTimes,
  now: Instant,
  wording: TimeWording,
  zone: Zone,
): string {
  const when = (instant: Instant): string =>
    `${inSentence(wording.day(dayOf(instant, zone)))} at ${wording.time(instant)}`;
  if (at !== null) return at === due ? `Rings ${when(at)}.` : `That moment has passed, so it rings ${when(at)}.`;
  return latest > now ? `It was due ${when(due)}, and won’t ring again.` : 'Won’t ring: its time has passed.';
}
