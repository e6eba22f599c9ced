import { create } from 'zustand';
import type { Draft } from '@/core/capture/draft';
import { type Preview, previewOf } from '@/core/capture/preview';
import type { ReadingContext } from '@/core/model/reading';
import type { Reader } from '@/core/reading/read-text';
import type { Diary } from '@/core/schedule/diary';
import { dayOf } from '@/core/time/zone';
import { readingContext } from '../clock-store';

/** The reader is a sixth of the app's code, so it loads after first paint. */
export const useReaderStore = create<{ reader: Reader | null }>(() => ({ reader: null }));

const WARM_UP_TEXT =
  'Hi Sam,\n\nThe school play is on Friday 3 May at 6pm. Please bring a cake, and pay by Tuesday.\n\nThanks';

export async function loadReader(): Promise<Reader> {
  const { createReader, readText } = await import('@/core/reading/read-text');
  const loaded = useReaderStore.getState().reader;
  if (loaded) return loaded;
  const reader = createReader();
  useReaderStore.setState({ reader });
  // Its patterns compile over their first two uses, which should not be the user's first paste.
  for (const delayMs of [0, 100]) setTimeout(() => readText(WARM_UP_TEXT, readingContext()), delayMs);
  return reader;
}

export function previewDraft(draft: Draft, reader: Reader, diary: Diary, context: ReadingContext): Preview {
  return previewOf(draft, (text) => reader(text, context), diary, dayOf(context.now, context.zone));
}
