import type { Doubt, ReadItem } from '@/core/model/reading';
import type { Case } from '@/core/reading/first-answer';
import type { Clock } from '@/core/time/clock';
import type { Phrase } from '../layout/phrase';
import type { Printed } from './print';

/** An item beside the page that it was read from. */
export interface Suspect {
  item: ReadItem;
  /** Its words in the rebuilt text. */
  words: string;
  /** The layout put its name, day and time together from different parts of the page. */
  isPieced: boolean;
  /** The firmest thing that the rebuilt text says of its day: "5 March", "Friday" or nothing. */
  datedBy: 'date' | 'name' | 'nothing';
  /** The items that came from other words. */
  others: ReadItem[];
  /** The page row by row, without a phone's status bar. */
  lines: Phrase[];
  printed: Printed[];
  /** The coming dates and the times on the page that no item has. */
  unusedDays: Printed[];
  unusedTimes: Printed[];
  now: Clock;
}

export const wordsBehind = ({ source }: ReadItem, text: string): string =>
  source.map(({ start, end }) => text.slice(start, end)).join('\n');

export type Sign = Case<Suspect, Doubt>;

const REASONS = {
  'unused-date': 'The page also shows another date.',
  'unused-time': 'The page shows a time that may belong to this.',
  'no-day-found': 'No day was found for this on the page.',
  'no-date-found': 'This looks like a calendar, but no date was found for this entry.',
  'small-print': 'This comes from smaller print, and may not be a plan.',
  'maybe-stamp': 'This time may be when a message was sent.',
  'maybe-hours': 'These may be opening hours, not a plan.',
  'maybe-price': 'This time may be a price.',
  'maybe-heading': 'This may be part of another item on the page.',
  'maybe-no-plan': 'No date was found for this, so it may not be a plan.',
  'number-in-title': 'The number in this title may be its day or time.',
  'unclear-page': 'Much of this page was unclear, so check this too.',
};

export function layoutDoubt(kind: keyof typeof REASONS, other: Doubt['other'] = null): Doubt {
  return { kind, reason: REASONS[kind], other };
}
