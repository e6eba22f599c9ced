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
  'past-time': 'This time has already passed.',
  'maybe-past': 'This may tell of something that has already happened.',
  unnamed: 'The text doesn’t say what this time is for.',
  'other-day': 'The text also names another day.',
  'day-assumed': 'The text gives this no day of its own.',
  'time-in-title': 'Part of this title may be its day or time.',
  'stray-number': 'A number nearby may be its time.',
  'topic-time': 'This may be when the thing mentioned happens, not when to do this.',
  hedged: 'The text doesn’t say for sure that this happens.',
  zone: 'The text names a time zone, and this time was not converted.',
  twice: 'This is in the text twice, at different times.',
  'maybe-changed': 'The text may change this or call it off.',
  'maybe-two': 'The day and the time may belong to different things.',
  'maybe-part': 'This may be part of the item beside it.',
  'timed-span': 'This may not be on every one of these days.',
};

export type DoubtKind = keyof typeof REASONS;

export function doubtOf(kind: DoubtKind, other: Doubt['other']): Doubt {
  return { kind, reason: REASONS[kind], other };
}
