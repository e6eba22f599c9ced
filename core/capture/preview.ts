import { unlessMalformed } from '../model/parsing';
import type { Plan } from '../model/plan';
import type { Doubt, ReadItem } from '../model/reading';
import type { Item } from '../model/records';
import type { Diary } from '../schedule/diary';
import { type Fit, fitOf } from '../schedule/fit';
import { type Freed, type Placeable, placingsOf, withoutItems, withPlaced } from '../schedule/placing';
import type { Reach } from '../series/edit-item';
import { editThroughout } from '../series/pieces';
import { firstDayOf } from '../series/rule';
import type { Day } from '../time/day';
import { withDayEdits } from './draft/day-edits';
import type { Draft } from './draft/draft';
import type { DraftReading } from './draft/read-draft';
import {
  editsByAnchor,
  type RowAnchor,
  type RowChanges,
  type RowEdit,
  standingPatch,
  withEdits,
} from './draft/row-edit';
import { type Effect, effectOn } from './matching/effects';
import type { Match } from './matching/match';
import { asReadItem, comingDayOf, storedItemOf } from './read-item';
import type { Surroundings } from './surroundings';

export interface PreviewRow extends Pick<RowEdit, 'own' | 'targetId'> {
  key: string;
  anchor: RowAnchor;
  words: string;
  match: Match;
  effect: Effect;
  /** What it adds, what it makes of its target, or what it removes. The user's corrections are in it. */
  item: ReadItem;
  /** The day that it is shown on. */
  day: Day;
  isIncluded: boolean;
  /** The time that it would newly take, if any. */
  placing: Placeable | null;
  fit: Fit | null;
}

type ReadingFacts = Pick<DraftReading, 'reading' | 'parser' | 'refusal'>;

/** What the main button would do, and what it would leave. */
export interface Preview extends ReadingFacts {
  draft: Draft;
  rows: PreviewRow[];
  /** "Are you free…?" Booking a slot includes one of these. */
  questions: PreviewRow[];
  /** The diary as it would be with the included rows. */
  diary: Diary;
}

/** Including or correcting a row answers this doubt. */
export const asksIfWanted = ({ kind }: Doubt): boolean => kind === 'unsure';

function effectOf(match: Match, edit: RowEdit | undefined, surroundings: Surroundings): Effect {
  const { targetId, included, reach } = edit ?? {};
  const patch = edit ? standingPatch(edit, match.anchor) : {};
  const isChosen = targetId !== undefined || included === true;
  if (targetId === null) return { kind: 'add' };
  if (match.known && !isChosen) return { kind: 'known', ...match.known };

  const pointedAt = targetId ? surroundings.plan.find('items', targetId) : undefined;
  const [target, ...others] = pointedAt ? [pointedAt] : match.targets;
  if (!target) return { kind: match.isTie ? 'ask' : match.standing === 'none' ? 'absent' : 'add' };
  const effect = effectOn([target, ...others], match, { patch, reach }, surroundings);
  // Including what is there already asks for a second one.
  return effect.kind === 'known' && included && !pointedAt && !match.change ? { kind: 'add' } : effect;
}

function corrected(match: Match, edit: RowEdit | undefined): ReadItem {
  if (!edit) return match.item;
  const item = { ...match.item, ...standingPatch(edit, match.anchor) };
  if (edit.included) item.doubts = item.doubts.filter((doubt) => !asksIfWanted(doubt));
  // A day that was corrected or retyped can fall after the end of its repeat.
  return item.repeat && !firstDayOf(item.repeat.rule, item.date) ? { ...item, repeat: null } : item;
}

/** A change from one day on takes all of its series' later days. */
function placingAfter(edited: Item, reach: Reach, plan: Plan): Placeable {
  const successorId = (): string => `${edited.id}-on`;
  // A rule that ends before that day is refused only when it is saved.
  const edit = reach === 'following' && unlessMalformed(() => editThroughout(plan, edited, reach, successorId));
  return (edit && placingsOf(edit, plan)[0]) || edited;
}

/** Any choice that the user makes about a row answers the doubt over its change. */
const doubtsOfChange = ({ change }: Match, edit: RowEdit | undefined): Doubt[] =>
  change && 'key' in change && change.doubt && !edit ? [change.doubt] : [];

function rowOf(match: Match, edit: RowEdit | undefined, surroundings: Surroundings): Omit<PreviewRow, 'day' | 'fit'> {
  const { zone } = surroundings.diary;
  const key = `row-${match.index}`;
  const effect = effectOf(match, edit, surroundings);
  const read = corrected(match, edit);
  const isWanted = edit?.included ?? match.standing !== 'maybe';
  const row = {
    key,
    anchor: edit ? { ...match.anchor, id: edit.id } : match.anchor,
    words: match.words,
    match,
    effect,
    targetId: edit?.targetId,
    own: edit?.own,
  };
  if (effect.kind === 'add') {
    const placing = { ...storedItemOf(read, { id: key, createdAt: 0 }, zone), skipped: read.repeat?.skipped };
    return { ...row, item: read, isIncluded: isWanted, placing };
  }
  if (effect.kind !== 'update' && effect.kind !== 'remove')
    return { ...row, item: read, isIncluded: effect.kind === 'ask' && edit?.included !== false, placing: null };

  const { fields, prep } = effect.kind === 'update' ? effect : { fields: {}, prep: [] };
  const after: Item = { ...effect.target, ...fields };
  const isMoved = 'date' in fields;
  const item = {
    ...asReadItem(after, read.source, zone),
    prep,
    doubts: [...doubtsOfChange(match, edit), ...(isMoved ? read.doubts.filter((doubt) => !asksIfWanted(doubt)) : [])],
  };
  const isIncluded = edit?.included ?? (match.change !== undefined || isWanted);
  return {
    ...row,
    item,
    isIncluded,
    placing: isMoved || 'repeat' in fields ? placingAfter(after, effect.reach, surroundings.plan) : null,
  };
}

/** The time that the included rows give up. */
export function freedBy(rows: readonly Pick<PreviewRow, 'effect' | 'isIncluded' | 'placing'>[]): Freed[] {
  return rows.flatMap(({ effect, isIncluded, placing }) => {
    if (!isIncluded || !('target' in effect)) return [];
    const { target, reach } = effect;
    const items = effect.kind === 'remove' ? [target, ...effect.others] : placing ? [target] : [];
    return items.map(({ id, rootId }) => ({ id, rootId, reach }));
  });
}

function withoutRepeats(matches: readonly Match[]): Match[] {
  const seen = new Set<string>();
  return matches.map((match) => {
    const { title, date, start, uid, owner } = match.item;
    const identity = [match.change?.kind, date, start, uid, owner, title.toLowerCase()].join(' ');
    const isRepeat = seen.has(identity) && !match.question && match.anchor.role !== 'pick';
    seen.add(identity);
    return isRepeat ? { ...match, known: match.known ?? { where: 'text', title, date, start } } : match;
  });
}

export function previewOf(
  draft: Draft,
  { reading, parser, refusal }: ReadingFacts,
  matches: readonly Match[],
  surroundings: Surroundings,
): Preview {
  const anchors = matches.map(({ anchor }) => anchor);
  const edits = editsByAnchor(draft.edits, anchors);
  const unfitted = withoutRepeats(matches).map((match) =>
    rowOf({ ...match, item: withDayEdits(match, draft.edits) }, edits.get(match.anchor), surroundings),
  );
  const { now, today } = surroundings;
  const placed = unfitted.flatMap(({ isIncluded, placing }) => (isIncluded && placing ? placing : []));
  const diary = withPlaced(withoutItems(surroundings.diary, freedBy(unfitted)), placed, now);
  const all = unfitted.map((row) => ({
    ...row,
    day: comingDayOf(row.item, today, diary.zone),
    fit: row.isIncluded && row.placing ? fitOf(diary, row.placing, now) : null,
  }));
  const rows = all.filter(({ match }) => !match.question);
  return { draft, reading, parser, refusal, diary, rows, questions: all.filter(({ match }) => match.question) };
}

/** The preview with further corrections, and still only the rows that it had. */
export function revisedPreview(preview: Preview, changes: RowChanges, surroundings: Surroundings): Preview {
  const { draft, rows, questions } = preview;
  const matches = [...rows, ...questions].map(({ match }) => match);
  return previewOf({ ...draft, edits: withEdits(draft.edits, changes) }, preview, matches, surroundings);
}
