import { create } from 'zustand';
import type { Draft } from '@/core/capture/draft';
import { type Preview, previewOf } from '@/core/capture/preview';
import type { ReadingContext } from '@/core/model/reading';
import type { Reader } from '@/core/reading/read-text';
import type { Diary } from '@/core/schedule/diary';
import { dayOf } from '@/core/time/zone';

/** The reader is a sixth of the app's code, so it loads after first paint. */
export const useReaderStore = create<{ reader: Reader | null }>(() => ({ reader: null }));

export async function loadReader(): Promise<Reader> {
  const reader = useReaderStore.getState().reader ?? (await import('@/core/reading/read-text')).createReader();
  useReaderStore.setState({ reader });
  return reader;
}

export function previewDraft(draft: Draft, reader: Reader, diary: Diary, context: ReadingContext): Preview {
  return previewOf(draft, (text) => reader(text, context), diary, dayOf(context.now, context.zone));
}
