import { create } from 'zustand';
import type { Draft } from '@/core/capture/draft/draft';
import { type DraftReading, type Read, readDraft } from '@/core/capture/draft/read-draft';
import type { Matcher } from '@/core/capture/matching/match';
import { isCalendarText } from '@/core/ics/calendar-text';
import { loadCalendarFiles } from '../calendars/calendar-files';
import { readingContext, useClockStore } from '../clock-store';

const WARM_UP_TEXT =
  'Hi Sam,\n\nThe school play is on Friday 3 May at 6pm. Please bring a cake, and pay by Tuesday.\n\nThanks';

/** Matching is large too, so it comes with a reading, and nothing else imports it. */
export interface MatchableReading extends DraftReading {
  match: Matcher;
}

/** The last reading, and all that it depended on. A correction, or Undo, then needs no other. */
export const useReadingStore = create<{ inputs: unknown[]; read: MatchableReading | null }>(() => ({
  inputs: [],
  read: null,
}));

/** The reader is large, so it loads after first paint. */
const loadReader = () => import('@/core/reading/read-text');
const loadMatching = () => import('@/core/capture/matching/match');

/** Its patterns compile over their first two uses, which should not be the user's first paste. */
export async function warmUpReader(): Promise<void> {
  const [{ readText }] = await Promise.all([loadReader(), loadMatching()]);
  for (const delayMs of [0, 100]) setTimeout(() => readText(WARM_UP_TEXT, readingContext()), delayMs);
}

const readHere: Read = async (input, now) => {
  const context = { ...readingContext(), now };
  if (typeof input !== 'string') return (await loadReader()).readPage(input, context);
  if (isCalendarText(input)) return (await loadCalendarFiles()).readCalendar(input, context);
  return (await loadReader()).readText(input, context);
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
