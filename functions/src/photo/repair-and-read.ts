import type { ReadingContext } from '@/core/model/reading';
import { readText } from '@/core/reading/read-text';
import type { ReadResult } from './result';

export function repairAndRead(text: string, context: ReadingContext): ReadResult {
  const result = readText(text, context);
  return result.ok ? { ok: true, text, reading: result.reading } : { ok: false, problem: result.limit };
}
