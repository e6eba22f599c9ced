import type { Page } from '@/core/model/page';
import type { ReadingContext, ReadingResult } from '@/core/model/reading';

/** The reader is large, so it loads when first asked. */
export async function runReader(page: Page, context: ReadingContext): Promise<ReadingResult> {
  return (await import('@/core/reading/read-text')).readPage(page, context);
}
