import { MERGED_CELL } from '@/core/model/page';
import { centreX, centreY, merge, textOf } from './box';
import { type Cell, hasFigure, phraseOf } from './phrase';

const turned = (rows: Cell[][]): Cell[][] => (rows[0] ?? []).map((_, column) => rows.map((row) => row[column] ?? []));

/** What two cells should hold, where one is empty and the other's lesson is centred between their hours. */
function mergesAlong([hours = [], ...lines]: Cell[][], edge: 'left' | 'top'): [Cell, Cell][] {
  const [centre, times] = [edge === 'left' ? centreX : centreY, hours.map((cell) => merge(cell))];
  const days = lines.filter(([side = []]) => hasFigure(textOf(side), 'weekday'));
  const pairs = days.flatMap((day) =>
    day.flatMap((first, at) => {
      const [from, to, second] = [times[at], times[at + 1], day[at + 1]];
      if (!from || !to || !second || ![from, to].every(({ text }) => hasFigure(text, 'clock'))) return [];
      const isBetween = (cell: Cell, box = merge(cell)): boolean =>
        Math.abs((centre(box) - centre(from)) / (centre(to) - centre(from)) - 0.5) < 0.15 &&
        [from, to].every((time) => Math.abs(box[edge] - time[edge]) > box.size / 8);
      return isBetween(first) || isBetween(second) ? [[first, second]] : [];
    }),
  );
  const merged = pairs.filter((pair) => pair.some(({ length }) => length === 0));
  // Where lessons with neighbours stand so too, the table is only set off its centres.
  return (merged.length > 0.8 * pairs.length ? merged : []).flatMap((pair) => {
    const mark = phraseOf(pair.flat()).lines.map((line) => phraseOf([{ ...line, text: MERGED_CELL }]));
    return pair.map((cell, at): [Cell, Cell] => [cell, at === 0 ? pair.flat() : mark.slice(0, 1)]);
  });
}

/** Puts a timetable's double lesson in its first period, and a mark in its second. */
export function withMergedCells(rows: Cell[][]): Cell[][] {
  const table = rows.filter(({ length }) => length > 3);
  const merges = new Map([...mergesAlong(table, 'left'), ...mergesAlong(turned(table), 'top')]);
  return rows.map((row) => row.map((cell) => merges.get(cell) ?? cell));
}
