import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { type Draft, EMPTY_DRAFT, isKeystroke } from '@/core/capture/draft/draft';
import type { Match } from '@/core/capture/matching/match';
import { type Preview, previewOf, type PreviewRow } from '@/core/capture/preview';
import type { Surroundings } from '@/core/capture/surroundings';
import { logError } from '@/services/log';
import { useEventsStore } from '@/stores/calendars/events-store';
import { useDraftStore } from '@/stores/capture/draft-store';
import { type MatchableReading, readOnDevice } from '@/stores/capture/reader-store';
import { useClockStore } from '@/stores/clock-store';
import { showNotice } from '@/stores/notice-store';
import { diaryOf } from '@/stores/schedule/diary';
import { useNow, useToday, useZone } from './use-clock';
import { usePlan } from './use-plan';

/** Up to this length, a text is read between two keystrokes. */
const SHORT_TEXT_CHARS = 300;
const PAUSE_MS = { least: 300, most: 1200, perChar: 0.03 };

const draftStore = useDraftStore;

export interface ShownPreview extends Preview {
  /** Its rows before any correction. */
  asRead: PreviewRow[];
}

function reportMissingReader(error: unknown): void {
  logError('reading the draft', error);
  showNotice({
    id: 'reader',
    tone: 'warning',
    text: 'Dayleaf didn’t finish loading. Reconnect and reload this page; your text is kept.',
  });
}

/** The draft as it changes. While a long one is typed in, only at each pause, so typing never waits for the reader. */
export function useDraftAtPauses(): Draft {
  const [draft, setDraft] = useState(draftStore.getState);
  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined;
    // The box is there first, and may have changed since this was drawn.
    startTransition(() => setDraft(draftStore.getState()));
    const unsubscribe = draftStore.subscribe((next, last) => {
      clearTimeout(pause);
      const { length } = next.text;
      if (!isKeystroke(last, next)) return setDraft(next);
      if (length <= SHORT_TEXT_CHARS) return startTransition(() => setDraft(next));
      pause = setTimeout(() => setDraft(next), Math.min(PAUSE_MS.least + length * PAUSE_MS.perChar, PAUSE_MS.most));
    });
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, []);
  return draft;
}

export function useSurroundings(): Surroundings {
  const [plan, events, zone, now, today] = [usePlan(), useEventsStore(), useZone(), useNow(), useToday()];
  return useMemo(() => ({ plan, diary: diaryOf(plan, events, zone), now, today }), [plan, events, zone, now, today]);
}

/** The last draft that was read, with its reading. */
function useReading(draft: Draft): { draft: Draft; read: MatchableReading } | null {
  const [done, setDone] = useState<{ draft: Draft; read: MatchableReading } | null>(null);
  const region = useClockStore(({ today, zone, locale }) => `${today} ${zone} ${locale}`);
  const isEmpty = draft.text.trim() === '';
  if (isEmpty && done) setDone(null);
  useEffect(() => {
    if (isEmpty) return;
    let isWanted = true;
    const show = (read: MatchableReading): void => startTransition(() => void (isWanted && setDone({ draft, read })));
    readOnDevice(draft).then(show, reportMissingReader);
    return () => {
      isWanted = false;
    };
  }, [draft, isEmpty, region]);
  return done;
}

/** Null until there is some text, and it has been read. With `onlyKeys`, other rows than those and the maybes are left out. */
export function usePreview(latest: Draft, onlyKeys?: readonly string[]): ShownPreview | null {
  // Saving changes the plan a moment before it empties the box, and its rows must not flash as planned already.
  const surroundings = useDeferredValue(useSurroundings());
  const { draft, read } = useReading(latest) ?? {};
  const asRead = useMemo(() => {
    if (!read) return null;
    const isShown = ({ key, standing, question }: Match): boolean =>
      !onlyKeys || onlyKeys.includes(key) || (standing === 'maybe' && !question);
    const matches = read.match(read, surroundings).filter(isShown);
    return { matches, preview: previewOf(EMPTY_DRAFT, read, matches, surroundings) };
  }, [read, surroundings, onlyKeys]);
  return useMemo(() => {
    if (!draft || !asRead) return null;
    const { matches, preview } = asRead;
    const corrected = draft.edits.length > 0 ? previewOf(draft, preview, matches, surroundings) : preview;
    return { ...corrected, draft, asRead: preview.rows };
  }, [draft, asRead, surroundings]);
}
