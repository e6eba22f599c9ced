import { LIMITS } from '@/core/model/limits';
import type { ReadingContext } from '@/core/model/reading';
import { readPage } from '@/core/reading/read-text';
import { repairDates } from './repair';
import type { ReadResult } from './result';

/** Mends garbled date words, then reads the mended text with the core reader. */
export function repairAndRead(garbled: string, context: ReadingContext): ReadResult {
  if (garbled.length > LIMITS.captureChars) return { ok: false, problem: 'captureChars' };
  const text = repairDates(garbled);
  const result = readPage({ text, lines: [] }, context);
  return result.ok ? { ok: true, text, reading: result.reading } : { ok: false, problem: result.limit };
}
