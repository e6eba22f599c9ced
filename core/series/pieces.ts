import { type Change, netChanges, put } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { dayOfItem, spanMovedTo } from '../model/item';
import { idOnDay, rootIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Series } from '../model/records';
import { compareDays, type Day, daysBetween, shiftDay, weekdayOf } from '../time/day';
import { toInstant, toWallTime } from '../time/zone';
import { asSeries, placeInSeries, type Reach, removeItem } from './edit-item';
import { editItem, type ItemEdit } from './edit-series';
import { daysOfSeries, isSeries, occurrenceOn } from './occurrences';
import { endingOn, rhythmOf, type Rule, withEndOf } from './rule';
import { daysOfRule } from './rule-days';

// "This and following" cuts a series into pieces, each stored as a series. To the user they stay one.

const LONG_AGO = '1970-01-01';
const YEAR_DAYS = 366;

export interface WholeEdit extends ItemEdit {
  /** The other pieces that it reached. */
  pieceIds: string[];
}

/** An occurrence as it was shown, and as the user wants it. */
interface Wish {
  before: Series;
  edited: Series;
}

/** The other pieces that a change to an occurrence is meant for, earliest first. */
export function otherPieces(plan: Plan, itemId: string, reach: Reach): Series[] {
  const own = reach === 'one' ? undefined : placeInSeries(plan, itemId)?.series;
  if (!own) return [];
  const from = reach === 'all' ? LONG_AGO : own.date;
  return plan
    .seriesFrom(from)
    .filter((piece) => piece.id !== own.id && piece.date >= from && rootIdOf(piece) === rootIdOf(own))
    .flatMap(({ id }) => plan.find('items', id) ?? [])
    .filter(isSeries)
    .sort((left, right) => compareDays(left.date, right.date));
}

/** Something of another piece on `date`, with just what the user changed: a new length leaves it its own clock time. */
function likewise(item: Item, date: Day, { before, edited }: Wish): Item {
  const { zone } = edited.repeat;
  const factsOf = ({ date: day, start, span, repeat, status, ...rest }: Item) => ({
    ...rest,
    span: spanMovedTo(date, { date: day, span }),
    clock: start === null ? null : toWallTime(start, zone).clock,
  });
  const { clock, ...facts } = { ...factsOf(item), ...changedFields(factsOf(before), factsOf(edited)) };
  return { ...item, ...facts, date, start: clock === null ? null : toInstant(date, clock, zone) };
}

/** A day of the piece that is like the edited one, as a Monday is like a Monday, and has no changes of its own. */
function dayLike(day: Day, piece: Series, plan: Plan): Day | undefined {
  const { rule } = piece.repeat;
  const kindOf = (one: Day) => (/WEEKLY|BYDAY/.test(rule) ? weekdayOf(one) : rule.includes('DAILY') || one.slice(8));
  const isUsual = (one: Day): boolean => {
    const own = plan.find('occurrences', idOnDay(piece.id, one));
    return !own || (own.status !== 'removed' && Object.keys(own.changes).length === 0);
  };
  return daysOfSeries(piece)
    .between(piece.date, shiftDay(piece.date, YEAR_DAYS))
    .find((one) => kindOf(one) === kindOf(day) && isUsual(one));
}

/** `end` is the piece's last day from now on. */
function editPiece(plan: Plan, piece: Series, end: Day | null, wish: Wish, newId: () => string): Change[] {
  const { before, edited } = wish;
  const { zone } = edited.repeat;
  const [from, to] = [dayOfItem(before, zone), dayOfItem(edited, zone)];
  const isNewRhythm = rhythmOf(edited.repeat.rule) !== rhythmOf(before.repeat.rule);
  const rhythm = rhythmOf((isNewRhythm ? edited : piece).repeat.rule);
  const keepsRule = !isNewRhythm && end === daysOfSeries(piece).end;
  const rule = keepsRule ? piece.repeat.rule : end ? endingOn(rhythm, end) : rhythm;

  const moving = !isNewRhythm && from !== to && dayLike(from, piece, plan);
  if (moving) {
    const moved = likewise(occurrenceOn(piece, moving), shiftDay(moving, daysBetween(from, to)), wish);
    return editItem(plan, { ...moved, repeat: { ...piece.repeat, rule } }, 'all', newId).changes;
  }
  const first = isNewRhythm
    ? daysOfRule(rhythm, to).rhythmBetween(piece.date, end ?? shiftDay(piece.date, 10 * YEAR_DAYS))[0]
    : piece.date;
  if (!first) return removeItem(plan, piece.id);
  return [put('items', asSeries(likewise(piece, piece.date, wish), rule, zone, first))];
}

/** Stores an edited item. Of a series, every piece that `reach` covers takes on what was changed. */
export function editThroughout(plan: Plan, item: Item, reach: Reach, newId: () => string): WholeEdit {
  const pieces = otherPieces(plan, item.id, reach);
  const [shown, own] = [plan.find('items', item.id), placeInSeries(plan, item.id)?.series];
  const finished = (wanted: Item, kept: Series[], changes: Change[]): WholeEdit => {
    const edit = editItem(plan, wanted, reach, newId);
    const removals = pieces.flatMap((piece) => (kept.includes(piece) ? [] : removeItem(plan, piece.id)));
    const others = netChanges([...changes, ...removals], plan);
    const pieceIds = kept.map(({ id }) => id).filter((id) => !others.some((one) => one.id === id && !one.record));
    return { ...edit, changes: [...edit.changes, ...others], pieceIds };
  };
  if (pieces.length === 0 || !own || !shown?.repeat || !item.repeat) return finished(item, [], []);

  const wish = { before: { ...shown, repeat: shown.repeat }, edited: { ...item, repeat: item.repeat } };
  const withOwnEnd: Rule = withEndOf(own.repeat.rule, item.repeat.rule);
  // A new end is the whole series': pieces beyond it go, and the last one left runs up to it.
  const newEnd = withOwnEnd === item.repeat.rule ? undefined : daysOfRule(item.repeat.rule, own.date).end;
  const kept = pieces.filter(({ date }) => !newEnd || date <= newEnd);
  const last = kept.findLast(({ date }) => date > own.date);
  const endOf = (piece: Series) => (piece === last && newEnd !== undefined ? newEnd : daysOfSeries(piece).end);
  return finished(
    last ? { ...item, repeat: { ...item.repeat, rule: withOwnEnd } } : item,
    kept,
    kept.flatMap((piece) => editPiece(plan, piece, endOf(piece), wish, newId)),
  );
}

/** Deletes an item. Of a series, every piece that `reach` covers goes. */
export function removeThroughout(plan: Plan, itemId: string, reach: Reach): Change[] {
  const others = otherPieces(plan, itemId, reach).flatMap(({ id }) => removeItem(plan, id));
  return [...removeItem(plan, itemId, reach), ...others];
}
