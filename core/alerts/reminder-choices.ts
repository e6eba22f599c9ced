import { countOf } from '../model/text';
import { DAY_MINUTES } from '../time/clock';
import { describeMinutes } from '../time/wording';
import { daysOfNotice } from './reminders';

const TIMED_OFFSETS = [0, 5, 15, 30, 60, DAY_MINUTES];
const UNTIMED_OFFSETS = [0, DAY_MINUTES];

interface ReminderChoice {
  label: string;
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
  const choices = Array.from(byLabel, ([label, value]) => ({ label, value }));
  return [{ label: 'None', value: null }, ...choices.sort((left, right) => left.value - right.value)];
}
