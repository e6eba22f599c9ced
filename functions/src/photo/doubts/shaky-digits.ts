import type { ReadItem } from '@/core/model/reading';
import type { TextBox } from '../layout/box';
import { splitWhen } from '../layout/phrase';
import { repairDates } from '../repair';

/** Each costs a second reading of the whole document. */
const MAX_RIVALS = 6;

/** The rival is as whole a date or time as the text, but another. */
function rivalsItsTime({ text, rival }: TextBox): boolean {
  if (!rival) return false;
  const [first, second] = [splitWhen(repairDates(text)), splitWhen(repairDates(rival))];
  return first.day + first.time !== second.day + second.time && second.rest.length <= first.rest.length;
}

/** The document again for each line whose date or time the OCR was unsure of, with that line read the other way. */
export function rivalPages(pages: TextBox[][]): TextBox[][][] {
  const shaky = pages.flat().filter(rivalsItsTime).slice(0, MAX_RIVALS);
  return shaky.map((line) =>
    pages.map((page) => page.map((box) => (box === line ? { ...box, text: box.rival ?? '' } : box))),
  );
}

const inOneSlot = (a: ReadItem, b: ReadItem): boolean => a.date === b.date && a.start === b.start;

/** Marks each item that a rival reading puts elsewhere, and offers that slot. */
export function withDigitDoubts(items: ReadItem[], rivals: ReadItem[][]): ReadItem[] {
  const moved = rivals
    .flat()
    .filter((rival) => !items.some((item) => item.title === rival.title && inOneSlot(item, rival)));
  return items.map((item) => {
    const stays = rivals.every((reading) => reading.some((rival) => inOneSlot(rival, item)));
    const other = stays ? undefined : moved.find(({ title }) => title === item.title);
    if (!other) return item;
    const reason = `The ${other.date === item.date ? 'time' : 'date'} was hard to make out in the picture.`;
    return {
      ...item,
      doubts: [...item.doubts, { kind: 'shakyDigits', reason, other: { date: other.date, start: other.start } }],
    };
  });
}
