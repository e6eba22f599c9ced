import type { Draft } from '@/core/capture/draft';
import { type Preview, previewOf } from '@/core/capture/preview';
import type { ReadingContext } from '@/core/model/reading';
import { createReader } from '@/core/reading/read-text';
import type { Diary } from '@/core/schedule/diary';
import { dayOf } from '@/core/time/zone';

const reread = createReader();

export function previewDraft(draft: Draft, diary: Diary, context: ReadingContext): Preview {
  return previewOf(draft, (text) => reread(text, context), diary, dayOf(context.now, context.zone));
}
