import { create } from 'zustand';
import type { Draft } from '@/core/capture/draft/draft';
import { type DraftReading, type Read, readDraft } from '@/core/capture/draft/read-draft';
import type { Matcher } from '@/core/capture/matching/match';
import { isCalendarText } from '@/core/ics/calendar-text';
import { forEachWithPauses } from '@/services/queue';
import { runReader } from '@/services/reader/run-reader';
import { loadCalendarFiles } from '../calendars/calendar-files';
import { readingContext, useClockStore } from '../clock-store';

const LETTER =
  'Hi Sam,\n\nThe school play is on Friday 3 May at 6pm. Please bring a cake, and pay by Tuesday.\n\nThanks';
/** Each wakes a little more of the reader, so that a phone answers taps and keys between them. */
const WARM_UP_TEXTS = [
  '',
  'Hi Sam,',
  'Buy a cake',
  '6pm',
  'Friday',
  'Pay on 3 May',
  LETTER,
  `${LETTER}\nIt ends at 7:30, in room 4.`,
];

/** Matching is large too, so it comes with a reading, and nothing else imports it. */
export interface MatchableReading extends DraftReading {
  match: Matcher;
}

/** The last reading, and all that it depended on. A correction, or Undo, then needs no other. */
export const useReadingStore = create<{ inputs: unknown[]; read: MatchableReading | null }>(() => ({
  inputs: [],
  read: null,
}));

const loadMatching = () => import('@/core/capture/matching/match');

/** Its patterns compile over their first two uses, which should not be the user's first paste. */
export async function warmUpReader(): Promise<void> {
  const read = (text: string): Promise<unknown> => readHere(text, readingContext().now);
  await Promise.all([forEachWithPauses(WARM_UP_TEXTS, read, 1), loadMatching()]);
}

const readHere: Read = async (input, now) => {
  const context = { ...readingContext(), now };
  if (typeof input !== 'string') return runReader(input, context);
  if (isCalendarText(input)) return (await loadCalendarFiles()).readCalendar(input, context);
  return runReader({ text: input, lines: [] }, context);
};

export async function readOnDevice(draft: Draft): Promise<MatchableReading> {
  const { text, writtenAt, picks, pages, supplied } = draft;
  const { today, zone, locale } = useClockStore.getState();
  const inputs = [text, writtenAt, supplied, today, zone, locale, ...picks, ...pages.map(({ lines }) => lines)];
  const last = useReadingStore.getState();
  const isSame = inputs.length === last.inputs.length && inputs.every((input, index) => input === last.inputs[index]);
  if (last.read && isSame) return last.read;
  const [asRead, { matchReading }] = await Promise.all([readDraft(draft, readHere, readingContext()), loadMatching()]);
  const read = { ...asRead, match: matchReading };
  useReadingStore.setState({ inputs, read });
  return read;
}
