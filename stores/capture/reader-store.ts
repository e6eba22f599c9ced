import { create } from 'zustand';
import type { Draft } from '@/core/capture/draft/draft';
import { type DraftReading, type Read, readDraft } from '@/core/capture/draft/read-draft';
import type { Matcher, matchInSteps } from '@/core/capture/matching/match';
import { isCalendarText } from '@/core/ics/calendar-text';
import { runReader } from '@/services/reader/run-reader';
import { loadCalendarFiles } from '../calendars/calendar-files';
import { readingContext, useClockStore } from '../clock-store';

/** Matching is large too, so it comes with a reading, and nothing else imports it. */
export interface MatchableReading extends DraftReading {
  match: Matcher;
  matchInSteps: typeof matchInSteps;
}

/** The last reading, and all that it depended on. A correction, or Undo, then needs no other. */
export const useReadingStore = create<{ inputs: unknown[]; read: MatchableReading | null }>(() => ({
  inputs: [],
  read: null,
}));

async function readHere([input, now]: Parameters<Read>, isWanted: (() => boolean) | undefined): ReturnType<Read> {
  const context = { ...readingContext(), now };
  if (typeof input !== 'string') return runReader(input, context, isWanted);
  if (isCalendarText(input)) return (await loadCalendarFiles()).readCalendar(input, context);
  return runReader({ text: input, lines: [] }, context, isWanted);
}

/** It may reject once it is no longer wanted. */
export async function readOnDevice(draft: Draft, isWanted?: () => boolean): Promise<MatchableReading> {
  const { text, writtenAt, picks, pages, supplied } = draft;
  const { today, zone, locale } = useClockStore.getState();
  const inputs = [text, writtenAt, supplied, today, zone, locale, ...picks, ...pages.map(({ lines }) => lines)];
  const last = useReadingStore.getState();
  const isSame = inputs.length === last.inputs.length && inputs.every((input, index) => input === last.inputs[index]);
  if (last.read && isSame) return last.read;
  const [asRead, matching] = await Promise.all([
    readDraft(draft, (...asked) => readHere(asked, isWanted), readingContext()),
    import('@/core/capture/matching/match'),
  ]);
  const read = { ...asRead, match: matching.matchReading, matchInSteps: matching.matchInSteps };
  useReadingStore.setState({ inputs, read });
  return read;
}
