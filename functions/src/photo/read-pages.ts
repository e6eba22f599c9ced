import type { ReadingContext } from '@/core/model/reading';
import type { TextBox } from './layout/box';
import { rebuildText } from './rebuild-text';
import { repairAndRead } from './repair-and-read';
import type { ReadResult } from './result';
import { rivalPages, withDigitDoubts } from './shaky-digits';

/** Reads pages of placed text, whether the OCR or a PDF placed it. `remarks` are shown with the text that gave no item. */
export function readPages(pages: TextBox[][], context: ReadingContext, remarks: string[] = []): ReadResult {
  const read = (version: TextBox[][]): ReadResult => repairAndRead(rebuildText(version, context, remarks), context);
  const result = read(pages);
  if (!result.ok) return result;
  const rivals = rivalPages(pages)
    .map(read)
    .map((rival) => (rival.ok ? rival.reading.items : []));
  return { ...result, reading: { ...result.reading, items: withDigitDoubts(result.reading.items, rivals) } };
}
