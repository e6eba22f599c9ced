import { useIsFocused } from '@react-navigation/native';
import { startTransition, useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type Draft, EMPTY_DRAFT, isKeystroke } from '@/core/capture/draft/draft';
import type { Match } from '@/core/capture/matching/match';
import { type Preview, previewOf, type PreviewRow } from '@/core/capture/preview';
import type { Surroundings } from '@/core/capture/surroundings';
import { logError } from '@/services/log';
import { inSlices } from '@/services/queue';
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
function useDraftAtPauses(): Draft {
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

interface Done {
  draft: Draft;
  region: string;
  /** A correction leaves this as it is. */
  matched: { read: MatchableReading; surroundings: Surroundings; matches: Match[] };
}

/** The last draft that was read and held against the plan, with what came of it. */
function useMatched(draft: Draft, isOvertaken: Options['isOvertaken']): Done | null {
  const surroundings = useSurroundings();
  // Saving changes the plan a moment before it empties the box, and its rows must not flash as planned already.
  const isSettled = useDeferredValue(surroundings) === surroundings;
  const region = useClockStore(({ today, zone, locale }) => `${today} ${zone} ${locale}`);
  const [done, setDone] = useState<Done | null>(null);
  const lastDone = useEffectEvent(() => done);
  const isEmpty = draft.text.trim() === '';
  if (isEmpty && done) setDone(null);
  useEffect(() => {
    if (isEmpty || !isSettled) return;
    const last = lastDone();
    let isLatest = true;
    const isWanted = (): boolean => isLatest && !isOvertaken?.(draft);
    const show = async (): Promise<void> => {
      const isRead = last?.draft === draft && last.region === region;
      const read = isRead ? last.matched.read : await readOnDevice(draft, isWanted);
      if (!isWanted()) return;
      const matched =
        last?.matched.read === read && last.matched.surroundings === surroundings
          ? last.matched
          : { read, surroundings, matches: await inSlices(read.matchInSteps(read, surroundings), isWanted) };
      if (isWanted()) startTransition(() => setDone({ draft, region, matched }));
    };
    show().catch((error: unknown) => isWanted() && reportMissingReader(error));
    return () => {
      isLatest = false;
    };
  }, [draft, isEmpty, isOvertaken, isSettled, region, surroundings]);
  return done;
}

interface Options {
  /** Other rows than these and the maybes are left out. */
  onlyKeys?: readonly string[];
  /** Whether a newer draft is on its way, so that work on this one can stop. */
  isOvertaken?: (draft: Draft) => boolean;
}

/** Null until there is some text, and it has been read. */
export function usePreview(latest: Draft, { onlyKeys, isOvertaken }: Options = {}): ShownPreview | null {
  const { draft, matched } = useMatched(latest, isOvertaken) ?? {};
  const asRead = useMemo(() => {
    if (!matched) return null;
    const { read, surroundings } = matched;
    const isShown = ({ key, standing, question }: Match): boolean =>
      !onlyKeys || onlyKeys.includes(key) || (standing === 'maybe' && !question);
    const matches = matched.matches.filter(isShown);
    return { matches, surroundings, preview: previewOf(EMPTY_DRAFT, read, matches, surroundings) };
  }, [matched, onlyKeys]);
  return useMemo(() => {
    if (!draft || !asRead) return null;
    const { matches, surroundings, preview } = asRead;
    const corrected = draft.edits.length > 0 ? previewOf(draft, preview, matches, surroundings) : preview;
    return { ...corrected, draft, asRead: preview.rows };
  }, [draft, asRead]);
}

function isTypedOver({ text }: Draft): boolean {
  const inBox = draftStore.getState().text;
  return inBox === '' || (text.length > SHORT_TEXT_CHARS && text !== inBox);
}

/** The capture box's preview. A box that is emptied out of sight keeps its rows, so that Undo finds them drawn. */
export function useBoxPreview(): ShownPreview | null {
  const latest = useDraftAtPauses();
  const isFocused = useIsFocused();
  const [draft, setDraft] = useState(latest);
  if (draft !== latest && (isFocused || latest.text !== '')) setDraft(latest);
  return usePreview(draft, { isOvertaken: isTypedOver });
}
