import type { Page } from '@/core/model/page';
import type { ReadingContext, ReadingResult } from '@/core/model/reading';
import { inSlices } from '../queue';

/** A phone reads a slice at a time, so that typing never waits for it. The reader is large, so it loads when asked. */
export async function runReader(page: Page, context: ReadingContext, isWanted?: () => boolean): Promise<ReadingResult> {
  const { readInSteps } = await import('@/core/reading/read-text');
  return inSlices(readInSteps(page, context), isWanted);
}
