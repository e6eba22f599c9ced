import type { Doubt, ReadItem } from '@/core/model/reading';
import type { TextBox } from '../layout/box';
import { wordCount } from '../layout/phrase';
import { repairDates } from '../repair';
import { wordsBehind } from './suspect';

/** A longer line is mostly unclear over a name, which changes no plan. */
const MAX_LINE_WORDS = 6;

const DOUBT: Doubt = {
  kind: 'unclear-words',
  reason: 'Some of this was hard to make out in the picture.',
  other: null,
};

const spaced = (text: string): string => ` ${text} `.toLowerCase().replace(/\W+/g, ' ');

/** Doubts each unmarked item that was made from a line which the OCR could not settle. */
export function withWordDoubts(items: ReadItem[], text: string, pages: TextBox[][]): ReadItem[] {
  const unclearLines = pages
    .flat()
    .filter((box) => box.unclear && /\w/.test(box.text) && wordCount(box.text) <= MAX_LINE_WORDS)
    .map((box) => spaced(repairDates(box.text)));
  return items.map((item) => {
    const words = spaced(wordsBehind(item, text));
    const isUnclear = item.doubts.length === 0 && unclearLines.some((line) => words.includes(line));
    return isUnclear ? { ...item, doubts: [DOUBT] } : item;
  });
}
