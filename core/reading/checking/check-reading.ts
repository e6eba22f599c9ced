import type { ReadItem } from '../../model/reading';
import { firstAnswer } from '../first-answer';
import type { Note } from '../gathering/notes';
import type { MentionFinder } from '../mentions/find-mentions';
import { hasDay, type Mention } from '../mentions/when';
import { pattern } from '../patterns';
import type { Placed } from '../resolving/items';
import { restsOnAssumption } from './assumed';
import { mayBeInvented } from './invented';
import { overlooksWords } from './overlooked';
import type { Suspect } from './suspect';
import { mentionsOf } from './unused-times';

/** Only so much around a thing is looked at, which keeps a long paste linear. */
const NEARBY_NOTES = 6;
const NEARBY_THINGS = 2;

const CHECKS = [mayBeInvented, overlooksWords, restsOnAssumption];
const NAME_THEN_TIME = pattern`^[^§\d(]+§$`;

/** "Dentist Tue 3pm", alone in its sentence and still ahead, leaves nothing to check. Most of a long list is so. */
function isPlainEntry({ thing: { first, whens }, items, setting }: Placed, neighbours: Placed[]): boolean {
  const [item, another] = items;
  return (
    first.own &&
    !first.clause.isStatement &&
    NAME_THEN_TIME.test(first.clause.body) &&
    whens.every(({ day, inheritsDay }) => day && !inheritsDay) &&
    item !== undefined &&
    item.date > setting.written.day &&
    !another &&
    !neighbours.some(({ thing }) => thing.first.segment === first.segment && !thing.first.clause.whens.some(hasDay))
  );
}

function checked(suspect: Suspect): ReadItem[] {
  const doubt = firstAnswer(CHECKS, suspect);
  if (!doubt) return suspect.items;
  // Another slot is offered in place of the first day only. Any other doubt holds for each day of the thing.
  return suspect.items.map((item, index) =>
    (doubt.other && index > 0) || (item.doubts.length > 0 && doubt.kind !== 'unsure')
      ? item
      : { ...item, doubts: [...item.doubts, doubt] },
  );
}

/** Stage 7. Holds the finished reading against the text, and doubts each item that may be misplaced or invented. */
export function checkReading(placed: Placed[], notes: Note[], findMentions: MentionFinder): ReadItem[] {
  const positions = new Map<Note, number>();
  const owners = new Map<Note, Placed>();
  notes.forEach((note, index) => positions.set(note, index));
  for (const one of placed) for (const note of one.thing.notes) owners.set(note, one);
  const ownerOf = (note: Note): Placed | undefined => owners.get(note);
  const mentionsIn = (note: Note): Mention[] => mentionsOf(note, findMentions);
  const isCleanList = placed.length > 1 && owners.size === notes.length;

  return placed.flatMap((one, index) => {
    const { thing, setting, items } = one;
    const [item] = items;
    if (!item) return [];
    const position = positions.get(thing.first) ?? 0;
    const isOthers = (note: Note): boolean => ownerOf(note) !== one;
    const nearby = placed.slice(Math.max(0, index - NEARBY_THINGS), index + NEARBY_THINGS + 1);
    const neighbours = nearby.filter((other) => other !== one);
    if (isCleanList && isPlainEntry(one, neighbours)) return items;
    return checked({
      thing,
      setting,
      items,
      item,
      when: thing.whens[0] ?? {},
      above: notes
        .slice(Math.max(0, position - NEARBY_NOTES), position)
        .filter(isOthers)
        .reverse(),
      below: notes.slice(position + 1, position + 1 + NEARBY_NOTES).filter(isOthers),
      neighbours,
      ownerOf,
      mentionsIn,
    });
  });
}
