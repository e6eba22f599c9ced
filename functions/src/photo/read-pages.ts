import type { ReadingContext } from '@/core/model/reading';
import type { TextBox } from './layout/box';
import { repairAndRead } from './repair-and-read';
import type { ReadResult } from './result';

export function readPages(pages: TextBox[][], context: ReadingContext): ReadResult {
  const lines = pages.flatMap((boxes) => boxes.toSorted((a, b) => a.top - b.top));
  return repairAndRead(lines.map(({ text }) => text).join('\n'), context);
}
