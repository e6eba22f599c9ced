import type { ReadingContext } from '@/core/model/reading';
import { withLayoutDoubts } from './doubts/guessed-layout';
import { rivalPages, withDigitDoubts } from './doubts/shaky-digits';
import { withWordDoubts } from './doubts/unclear-words';
import type { TextBox } from './layout/box';
import { rebuildText } from './rebuild-text';
import { repairAndRead } from './repair-and-read';
import type { ReadResult } from './result';

/** Reads pages of placed text, whether the OCR or a PDF placed it. `remarks` are shown with the text that gave no item. */
export function readPages(pages: TextBox[][], context: ReadingContext, remarks: string[] = []): ReadResult {
  const read = (version: TextBox[][]): ReadResult => repairAndRead(rebuildText(version, context, remarks), context);
  const result = read(pages);
  if (!result.ok) return result;
  const rivals = rivalPages(pages)
    .map(read)
    .map((rival) => (rival.ok ? rival.reading.items : []));
  const { text, reading } = result;
  const placed = withLayoutDoubts(withDigitDoubts(reading.items, rivals), text, pages, context);
  return { ...result, reading: { ...reading, items: withWordDoubts(placed, text, pages) } };
}
