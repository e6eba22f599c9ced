import { LIMITS } from '../../model/limits';
import type { Doubt, ReadingContext, ReadItem, TextSpan } from '../../model/reading';
import { shorten } from '../../model/text';
import { clockToMinutes } from '../../time/clock';
import { dayOf } from '../../time/zone';
import { isAGuess } from '../gathering/evidence';
import type { Thing } from '../gathering/thing';
import { hasDay, type When } from '../mentions/when';
import { pattern } from '../patterns';
import { CLOSURE, WHOLE_DAY_OCCASION } from '../words/events';
import { PREPOSITION } from '../words/grammar';
import { HOLIDAYS } from '../words/holidays';
import { startsWithTaskVerb } from '../words/verbs';
import { doubtOf } from './doubts';
import type { Setting } from './placing';
import { placeWith, type Slot, slotsOf } from './slots';

const TAKES_THE_DAY = pattern`
  \b${CLOSURE}\b(?! (?:club|camp|party|homework))
  |\b${WHOLE_DAY_OCCASION}(?:$|\W{2}|[,:]| (?:${PREPOSITION}|and)\b)
  |^${HOLIDAYS.piece}$|\bturns \d`;

function sourceOf({ notes, first }: Thing): TextSpan[] {
  if (notes.length === 1) return [first.span];
  return [...new Set(notes)].map(({ span }) => span).sort((left, right) => left.start - right.start);
}

/** Doubts about the reading of the text as a whole, where those of a slot are about one date or time. */
function doubtsAbout(thing: Thing, when: When, slot: Slot, setting: Setting): Doubt[] {
  const { rival } = thing;
  if (isAGuess(thing)) return [doubtOf('unsure', null)];
  const other = rival && slot.doubts.length === 0 && placeWith(rival, when, slot, setting);
  if (other) return [doubtOf(hasDay(when) ? 'choice' : 'no-day', other)];
  // People who write a letter about a time say which day they mean, so it was probably missed.
  const isDayMissed =
    when.start && !hasDay(when) && thing.first.segment.message.medium === 'mail' && slot.doubts.length === 0;
  return isDayMissed ? [doubtOf('no-day', null)] : [];
}

function itemsOf(thing: Thing, setting: Setting): ReadItem[] {
  const { title, link = null } = thing;
  const source = sourceOf(thing);
  const prep = thing.prep.length > 1 ? [...new Set(thing.prep)] : thing.prep;
  const items: ReadItem[] = [];
  for (const when of thing.whens) {
    for (const slot of items.length > LIMITS.captureItems ? [] : slotsOf(when, setting)) {
      const { date, start, durationMin } = slot;
      const allDay = slot.allDay || (!start && !when.loose && TAKES_THE_DAY.test(title) && !startsWithTaskVerb(title));
      const timeWords = !start && when.loose?.words ? shorten(when.loose.words, LIMITS.timeWordsChars) : null;
      const doubts = items.length === 0 ? slot.doubts.concat(doubtsAbout(thing, when, slot, setting)) : slot.doubts;
      items.push({ title, date, start, durationMin, allDay, timeWords, link, prep, doubts, source });
    }
  }
  return items;
}

/** Stage 6. Gives each thing its days and times. Stops as soon as there are more items than a capture may hold. */
export function resolveItems(things: Thing[], { now, zone }: ReadingContext): ReadItem[] {
  const readOn = dayOf(now, zone);
  const items: ReadItem[] = [];
  for (const [index, thing] of things.entries()) {
    if (items.length > LIMITS.captureItems) break;
    const { clause, segment } = thing.first;
    const startBefore =
      things[index - 1]?.first.segment === segment && !clause.whens.some(hasDay) && items.at(-1)?.start;
    items.push(
      ...itemsOf(thing, {
        written: thing.now,
        readOn,
        zone,
        words:
          segment.role === 'row'
            ? thing.title
            : thing.title === clause.title
              ? clause.body
              : `${thing.title} ${clause.body}`,
        after: startBefore ? clockToMinutes(startBefore) : undefined,
      }),
    );
  }
  return items;
}
