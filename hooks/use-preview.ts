import { startTransition, useEffect, useState } from 'react';
import { type Draft, EMPTY_DRAFT } from '@/core/capture/draft';
import type { Preview } from '@/core/capture/preview';
import { LIMITS } from '@/core/model/limits';
import { useDraftStore } from '@/stores/capture/draft-store';
import { loadReader, previewDraft, useReaderStore } from '@/stores/capture/reader-store';
import { useClockStore } from '@/stores/clock-store';
import { showNotice } from '@/stores/notice-store';
import { useDiary } from './use-plan';

const LONG_TEXT_CHARS = 8000;
const TYPING_PAUSE_MS = 250;

const NOTHING_READ: Preview = {
  draft: EMPTY_DRAFT,
  parser: 'on_device_local',
  pastLimit: null,
  rows: [],
  leftovers: [],
};

const draftStore = useDraftStore;

function reportMissingReader(): void {
  showNotice({
    id: 'reader',
    tone: 'warning',
    text: 'Dayleaf didn’t finish loading. Reconnect and reload this page; your text is kept.',
  });
}

/** The draft as it is typed; a long one only at each pause, so that typing never waits for the reader. */
function useDraftToRead(): Draft {
  const [draft, setDraft] = useState(draftStore.getState);
  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draftStore.subscribe((next) => {
      clearTimeout(pause);
      const isLong = next.text.length > LONG_TEXT_CHARS && next.text.length <= LIMITS.captureChars;
      const read = (): void => startTransition(() => setDraft(next));
      if (isLong) pause = setTimeout(read, TYPING_PAUSE_MS);
      else read();
    });
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, []);
  return draft;
}

export function usePreview(): Preview {
  const draft = useDraftToRead();
  const diary = useDiary();
  const { now, zone, locale } = useClockStore();
  const reader = useReaderStore((state) => state.reader);
  useEffect(() => {
    if (!reader) loadReader().catch(reportMissingReader);
  }, [reader, draft]);
  return reader && draft.text ? previewDraft(draft, reader, diary, { now, zone, locale }) : NOTHING_READ;
}
