import type { Doubt } from '../../model/reading';

const REASONS = {
  'next-weekday': '“Next” can mean this week or the week after.',
  'half-day': 'The text doesn’t say am or pm.',
  'past-day': 'This day has already passed.',
  'past-time': 'This time has already passed.',
  'far-ahead': 'No year is given, and this date is more than nine months away.',
  'weekday-mismatch': 'The weekday and the date don’t agree.',
  'date-order': 'The day and the month could be the other way round.',
  'no-such-day': 'That month has no such day.',
  'small-hours': 'Just after midnight, “tomorrow” can mean later today.',
  choice: 'The text gives more than one time.',
  'other-day': 'The text also names another day.',
  'time-nearby': 'A time nearby may belong to this.',
  'time-borrowed': 'This time comes from another part of the text.',
  'day-borrowed': 'This day comes from another part of the text.',
  'no-day': 'The text doesn’t say which day this is on.',
  unsure: 'This may not be something for you to do.',
  unnamed: 'It isn’t clear what this day or time is for.',
  misread: 'Some of these words were hard to make out.',
};

export type DoubtKind = keyof typeof REASONS;

export function doubtOf(kind: DoubtKind, other: Doubt['other'] = null): Doubt {
  return { kind, reason: REASONS[kind], other: other && { date: other.date, start: other.start } };
}
