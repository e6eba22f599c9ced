import { type DraftPage, pageIn } from '@/core/capture/draft/pages';
import { shiftedReading } from '@/core/capture/draft/readings';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import { type PlacedLine, shiftLine } from '@/core/model/page';
import { shifted } from '@/core/model/spans';
import { oneLine } from '@/core/model/text';
import { frameOfLines } from '@/core/photo/marks';
import { partOfPage } from '@/core/photo/parts';
import { editRow, makeItemOf, putPage, useDraftStore } from '../capture/draft-store';
import { showRows } from '../capture/review-store';
import { keepPictures, type Pictured } from './pictures-store';

export function nameRow({ anchor }: PreviewRow, field: 'title' | 'place', words: string): void {
  editRow(anchor, { patch: { [field]: words }, included: true });
  showRows();
}

export function makeItemOfLine({ start }: DraftPage, line: PlacedLine): void {
  makeItemOf(shifted(line, start));
}

export function correctLine(page: DraftPage, line: PlacedLine, typed: string): void {
  const { text, lines } = pageIn(useDraftStore.getState().text, page);
  const words = oneLine(typed);
  const end = line.start + words.length;
  const follow = (other: PlacedLine): PlacedLine[] => {
    if (other === line) return words ? [{ ...line, end, unclear: [] }] : [];
    return [other.start > line.start ? shiftLine(other, end - line.end) : other];
  };
  putPage(page.id, { text: text.slice(0, line.start) + words + text.slice(line.end), lines: lines.flatMap(follow) });
}

/** The rest is set aside and the part is read again on the device, so it costs no run. */
export function keepPart(pictured: Pictured, { draft, reading }: Preview, page: DraftPage, chosen: PlacedLine[]): void {
  const [frame, sheet] = [frameOfLines(chosen), chosen[0]?.sheet ?? 0];
  if (!frame) return;
  const whole = pageIn(draft.text, page);
  keepPictures({ ...pictured, cut: { whole, reading: page.reading, ...pictured.cut, sheet, frame } });
  putPage(page.id, partOfPage(whole, chosen, shiftedReading(reading, -page.start)));
}

export function restoreWhole(pictured: Pictured): void {
  if (pictured.cut) putPage(pictured.id, pictured.cut.whole, pictured.cut.reading);
  keepPictures({ ...pictured, cut: null });
}
