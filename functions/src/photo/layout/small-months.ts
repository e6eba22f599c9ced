import { best } from '../numbers';
import {
  centreY,
  gapBelow,
  gapBeside,
  inOneColumn,
  merge,
  nextAbove,
  overlapAcross,
  rowsOf,
  runsOf,
  stacksOf,
  type TextBox,
  textOf,
  without,
} from './box';
import { isMonthHeading, phraseOf } from './phrase';

const isNumbers = ({ text }: TextBox): boolean => /^[\d ]+$/.test(text);
const isOfGrid = (piece: TextBox): boolean =>
  isNumbers(piece) || (/^(?:\w{1,3}|[adefhimnorstuw ]+)$/i.test(piece.text) && !isMonthHeading(phraseOf([piece])));

function countsUp(run: TextBox[]): boolean {
  const days = textOf(run).split(' ').map(Number);
  return days.filter((day, index) => day + 1 === days[index + 1]).length >= 3;
}

/** The whole weeks of each, close under one another. */
function smallMonthsAmong(pieces: TextBox[]): TextBox[] {
  const runs = rowsOf(pieces.filter(isNumbers)).flatMap((row) =>
    runsOf(row, (last, next) => gapBeside(last, next) < 1.6),
  );
  const weeks = runs.filter(countsUp).map((run) => merge(run));
  return stacksOf(weeks, (upper, lower) => gapBelow(upper, lower) < 2.2)
    .filter(({ length }) => length > 1)
    .map((stack) => merge(stack));
}

/** The name of a small month goes over the dates that are listed beside it. */
function movedOverItsList(name: TextBox, month: TextBox, pieces: TextBox[]): TextBox {
  const level = pieces.filter(
    (piece) =>
      piece !== name &&
      centreY(piece) > name.top &&
      centreY(piece) < month.bottom &&
      !isMonthHeading(phraseOf([piece])),
  );
  const nearness = (piece: TextBox): number => overlapAcross(piece, month) * (piece.left < month.left ? 2 : 1);
  const nearest = best(level, nearness);
  if (!nearest || nearness(nearest) < -8 * month.size || nearness(nearest) > 0) return name;
  const { left, top, size } = merge(level.filter((piece) => inOneColumn(piece, nearest)));
  return { ...name, size, left, right: left + 3 * size, top: top - size, bottom: top };
}

/** The small months printed on a diary's page or a school year's calendar have no room for plans. */
export function withoutSmallMonths(pieces: TextBox[]): TextBox[] {
  const months = smallMonthsAmong(pieces);
  const isIn = (month: TextBox, piece: TextBox): boolean =>
    inOneColumn(month, piece) && gapBelow(piece, month) < 3.5 && gapBelow(month, piece) < 2;
  const rest = without(
    pieces,
    pieces.filter((piece) => months.some((month) => isIn(month, piece)) && isOfGrid(piece)),
  );
  const named = new Map(months.map((month) => [nextAbove(month, rest), month]));
  return rest.map((piece) => {
    const month = named.get(piece);
    return month && isMonthHeading(phraseOf([piece])) ? movedOverItsList(piece, month, rest) : piece;
  });
}
