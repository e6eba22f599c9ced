// The small months printed on a diary's page or a school year's calendar have no room for plans.
import { groupBy } from '@/core/model/collections';
import { best } from '../numbers';
import { nextAbove, nextRight, rowsOf, topDown, without } from './arrange';
import { centreY, gapBelow, gapBeside, inOneRow, merge, overlapAcross, type TextBox, textOf } from './box';
import { type Block, blockOf, hasDate, isFigures, isMonthHeading, opensWithDay, type Phrase, phraseOf } from './phrase';

const NUMBERS = /^\d\d?(?: \d\d?)*$/;
const NUMBERS_OR_WEEKDAYS = /^(?:[\d .]+|\w\w?\.?|(?:(?:sun?|mon?|tue?|wed?|thu?|fri?|sa|[mtwfs]) ?)+)$/i;
const MIN_DAYS = 8;

const daysIn = (text: string): number[] => text.split(' ').map(Number);

/** The next day is close beside a day, and the same day of the next week close under it. */
function leadsTo(day: TextBox, next: TextBox): boolean {
  const isBeside = inOneRow(day, next) && Math.abs(gapBeside(day, next) - 1) < 2;
  const isUnder = overlapAcross(day, next) > 0 && Math.abs(gapBelow(day, next)) < 1.5;
  return (isBeside || isUnder) && daysIn(day.text).some((one) => daysIn(next.text).includes(one + (isBeside ? 1 : 7)));
}

export function findSmallMonths(pieces: TextBox[]): { months: TextBox[]; rest: TextBox[] } {
  const loose = new Set(pieces.filter(({ text }) => NUMBERS.test(text)));
  const words = pieces.filter(({ text }) => !NUMBERS_OR_WEEKDAYS.test(text));
  const months: TextBox[] = [];
  for (const first of loose) {
    const days = [first];
    loose.delete(first);
    for (const day of days)
      days.push(...[...loose].filter((other) => (leadsTo(day, other) || leadsTo(other, day)) && loose.delete(other)));
    const month = merge(days);
    const within = words.filter((one) => overlapAcross(one, month) > 2 * one.size && inOneRow(one, month));
    const plans = within.filter(({ text }) => /\p{L}{3}/u.test(text));
    if (daysIn(textOf(days)).length >= MIN_DAYS && rowsOf(days).length > 1 && plans.length < 2) months.push(month);
  }
  const isOf = (month: TextBox, piece: TextBox): boolean => {
    if (overlapAcross(month, piece) > 0 && inOneRow(month, piece)) return true;
    if (overlapAcross(month, piece) < -4 * month.size || gapBelow(piece, month) > 4 || gapBelow(month, piece) > 2)
      return false;
    const beside = nextRight(piece, pieces);
    return !beside || !words.includes(beside) || gapBeside(piece, beside) > 5 || !/\d/.test(piece.text);
  };
  const grids = without(pieces, words).filter((piece) => months.some((month) => isOf(month, piece)));
  return { months, rest: without(pieces, grids) };
}

/** Days that are listed by number beside or under the months of a year go under those months' names. */
export function listsOfMonths(grids: TextBox[], phrases: Phrase[]): { lists: Block[]; rest: Phrase[] } {
  const naming = phrases.filter(({ figures }) => figures[0] === 'month');
  const months = grids.flatMap((grid) => {
    const name = nextAbove(grid, naming);
    return name && gapBelow(name, grid) < 5 ? { ...merge([grid, name]), name } : [];
  });
  if (months.length < 3) return { lists: [], rest: phrases };
  const names = [...new Set(months.map(({ name }) => name))];
  const rest = without(phrases, names);
  const entries = topDown(rest.filter(opensWithDay));
  if (entries.filter(hasDate).length > 0.7 * entries.length || rest.filter(isMonthHeading).length > names.length / 2)
    return { lists: [], rest };

  const year = merge(months);
  const [lead, trail] = [entries.some(({ right }) => right < year.left), entries.some(({ left }) => left > year.right)];
  // In lines. Lists that stand between two months are parted between them.
  const reach = lead === trail ? 6 : lead ? -1 : Infinity;
  const nameFor = (entry: Phrase): Phrase | undefined => {
    const band = rowsOf(months.filter(({ top }) => top < entry.bottom)).at(-1) ?? [];
    const before = band.findLast(({ left }) => left < entry.left + 2 * entry.size);
    const isItsOwn = before && gapBeside(before, entry) < reach;
    return (isItsOwn ? before : (band.find(({ left }) => left > entry.left) ?? before))?.name;
  };
  const entryOf = (line: Phrase): Phrase | undefined => {
    const leads = (entry: Phrase): boolean =>
      entry.left < line.left + line.size &&
      centreY(line) > entry.top - line.size / 4 &&
      gapBelow(entry, line) < 1.5 &&
      !months.some((month) => month.left > entry.left + 2 * line.size && month.left < line.left + line.size);
    return best(entries.filter(leads), ({ left, top }) => left + top);
  };
  const owners = new Map(rest.map((line) => [line, entries.includes(line) ? line : entryOf(line)]));
  const linesOf = (entry: Phrase): Phrase[] =>
    rowsOf(rest.filter((line) => line !== entry && owners.get(line) === entry)).flat();
  const rowOf = (entry: Phrase, lines = linesOf(entry)): Phrase[][] =>
    isFigures(entry) && lines.length > 0 ? [[entry], [phraseOf(lines)]] : [[phraseOf([entry, ...lines])]];
  const listed = groupBy(entries, nameFor);
  const lists = names.map((name) => blockOf([[[name]], ...(listed.get(name) ?? []).map((entry) => rowOf(entry))]));
  return { lists, rest: [...owners].flatMap(([line, entry]) => (entry && nameFor(entry) ? [] : line)) };
}
