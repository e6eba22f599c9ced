import type { Doubt } from '../../model/reading';

const REASONS = {
  'next-weekday': '“Next” can mean this week or the week after.',
  'half-day': 'The text doesn’t say am or pm.',
  'past-day': 'This day has already passed.',
  'far-ahead': 'No year is given, and this date is more than nine months away.',
  'weekday-mismatch': 'The weekday and the date don’t agree.',
  'date-order': 'The day and the month could be the other way round.',
  'no-such-day': 'That month has no such day.',
  'small-hours': 'Just after midnight, “tomorrow” can mean later today.',
  'repeat-cut': 'This repeat has no end, so the next 28 days are planned.',
  'span-cut': 'Only the first 31 days are planned.',
  'no-day': 'The text doesn’t say which day this time is on.',
  unsure: 'This may not be something for you to do.',
  choice: 'The text gives more than one time.',
};

export type DoubtKind = keyof typeof REASONS;

export function doubtOf(kind: DoubtKind, other: Doubt['other']): Doubt {
  return { kind, reason: REASONS[kind], other };
}
