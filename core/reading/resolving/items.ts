import { LIMITS } from '../../model/limits';
import { newReadItem, type ReadingContext, type ReadItem, type TextSpan } from '../../model/reading';
import { shorten } from '../../model/text';
import { clockToMinutes } from '../../time/clock';
import { dayOf } from '../../time/zone';
import type { Thing } from '../gathering/thing';
import { hasClock, hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { CLOSURE, WHOLE_DAY_OCCASION } from '../words/events';
import { PREPOSITION } from '../words/grammar';
import { HOLIDAYS } from '../words/holidays';
import { startsWithTaskVerb } from '../words/verbs';
import type { Setting } from './placing';
import { slotsOf } from './slots';

/** A thing, with the items that it became. */
export interface Placed {
  thing: Thing;
  setting: Setting;
  items: ReadItem[];
}

const TAKES_THE_DAY = pattern`
  \b${CLOSURE}\b(?! (?:club|camp|party|homework))
  |\b${WHOLE_DAY_OCCASION}(?:$|\W{2}|[,:]| (?:${PREPOSITION}|and)\b)
  |^${HOLIDAYS.piece}$|\bturns \d`;

function sourceOf({ notes, first }: Thing): TextSpan[] {
  if (notes.length === 1) return [first.span];
  return [...new Set(notes)].map(({ span }) => span).sort((left, right) => left.start - right.start);
}

function itemsOf(thing: Thing, setting: Setting): ReadItem[] {
  const { title, link = null } = thing;
  const source = sourceOf(thing);
  const prep = thing.prep.length > 1 ? [...new Set(thing.prep)] : thing.prep;
  const items: ReadItem[] = [];
  for (const when of thing.whens) {
    for (const slot of items.length > LIMITS.captureItems ? [] : slotsOf(when, setting)) {
      const { date, start, durationMin, doubts } = slot;
      const allDay = slot.allDay || (!start && !when.loose && TAKES_THE_DAY.test(title) && !startsWithTaskVerb(title));
      const timeWords = !start && when.loose?.words ? shorten(when.loose.words, LIMITS.timeWordsChars) : null;
      items.push(newReadItem({ title, date, start, durationMin, allDay, timeWords, link, prep, doubts, source }));
    }
  }
  return items;
}

/** The words that may say whether a thing's hour is am or pm. */
function wordsAbout({ title, first, notes }: Thing): string {
  if (first.segment.role === 'row') return title;
  const timed = notes.findLast((note) => note !== first && note.clause.whens.some(hasClock));
  return `${title} ${first.clause.body} ${timed?.clause.occasion ?? ''}`;
}

/** Stage 6. Gives each thing its days and times. Stops as soon as there are more items than a capture may hold. */
export function placeThings(things: Thing[], { now, zone }: ReadingContext): Placed[] {
  const readOn = dayOf(now, zone);
  const placed: Placed[] = [];
  let count = 0;
  for (const thing of things) {
    if (count > LIMITS.captureItems) break;
    const { clause, segment } = thing.first;
    const before = placed.at(-1);
    const startBefore =
      before?.thing.first.segment === segment && !clause.whens.some(hasDay) && before.items.at(-1)?.start;
    const after = startBefore ? clockToMinutes(startBefore) : undefined;
    const setting = { written: thing.now, readOn, zone, words: wordsAbout(thing), after };
    const items = itemsOf(thing, setting);
    placed.push({ thing, setting, items });
    count += items.length;
  }
  return placed;
}
