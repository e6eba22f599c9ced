import type { DraftPage } from '../capture/draft/pages';
import type { PreviewRow } from '../capture/preview';
import { type Frame, frameAround, linesIn, type PlacedLine } from '../model/page';
import type { TextSpan } from '../model/reading';
import { shifted, touches, touchesAny } from '../model/spans';
import { lineNear, type Outline, outlineOf, type Size } from './outlines';

export interface Mark extends Outline {
  kind: 'item' | 'doubt' | 'chosen';
}

/** Around framed lines, as a share of the picture. */
const ROOM = 0.01;

type Sheet = Size & { sheet: number };

const wordsOf = ({ item }: PreviewRow, page: DraftPage): TextSpan[] =>
  item.source.map((span) => shifted(span, -page.start));

export const linesOn = ({ lines }: DraftPage, { sheet }: Sheet): PlacedLine[] =>
  lines.filter((line) => line.sheet === sheet);

export const linesOfRows = (rows: PreviewRow[], page: DraftPage): PlacedLine[] =>
  linesIn(
    page.lines,
    rows.flatMap((row) => wordsOf(row, page)),
  );

export function frameOfLines(lines: PlacedLine[]): Frame | null {
  const boxes = lines.flatMap(({ box }) => box ?? []);
  if (boxes.length === 0) return null;
  const { left, top, width, height } = frameAround(boxes);
  return { left: left - ROOM, top: top - ROOM, width: width + 2 * ROOM, height: height + 2 * ROOM };
}

/** One outline on each line that included rows took words from. */
export function marksOf(rows: PreviewRow[], openKey: string | undefined, page: DraftPage, picture: Sheet): Mark[] {
  const shown = rows
    .filter((row) => row.isIncluded || row.key === openKey)
    .map((row) => ({ row, words: wordsOf(row, page) }));
  return linesOn(page, picture).flatMap((line): Mark[] => {
    const users = shown.filter(({ words }) => touchesAny(words, line));
    const open = users.filter(({ row }) => row.key === openKey);
    const used = (open.length > 0 ? open : users).flatMap(({ words }) => words.filter((span) => touches(span, line)));
    const span = { start: Math.min(...used.map(({ start }) => start)), end: Math.max(...used.map(({ end }) => end)) };
    const outline = used.length > 0 && outlineOf(line, picture, span);
    const isDoubted = users.every(({ row }) => row.item.doubts.length > 0);
    return outline ? [{ ...outline, kind: open.length > 0 ? 'chosen' : isDoubted ? 'doubt' : 'item' }] : [];
  });
}

export function chosenMarks(lines: PlacedLine[], picture: Size): Mark[] {
  return lines.flatMap((line) => outlineOf(line, picture) ?? []).map((outline) => ({ ...outline, kind: 'chosen' }));
}

/** The new item that a line would name or place: the one being corrected, or else the one whose words are nearest. */
export function rowFor(
  line: PlacedLine,
  rows: PreviewRow[],
  openKey: string | undefined,
  page: DraftPage,
  picture: Sheet,
): PreviewRow | undefined {
  const added = rows.filter(({ effect }) => effect.kind === 'add');
  const included = added.filter(({ isIncluded }) => isIncluded);
  const choices = included.length > 0 ? included : added;
  const centre = outlineOf(line, picture);
  const used = linesOfRows(choices, page).filter(({ sheet }) => sheet === line.sheet);
  const nearest = centre && lineNear(used, picture, centre, Infinity);
  return (
    added.find(({ key }) => key === openKey) ??
    choices.find((row) => nearest && touchesAny(wordsOf(row, page), nearest))
  );
}
