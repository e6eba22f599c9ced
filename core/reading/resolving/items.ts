import { LIMITS } from '../../model/limits';
import type { Doubt, ReadingContext, ReadItem, TextSpan } from '../../model/reading';
import { shorten } from '../../model/text';
import { clockToMinutes } from '../../time/clock';
import { dayOf } from '../../time/zone';
import { CONVINCING } from '../gathering/evidence';
import type { Thing } from '../gathering/thing';
import { hasDay, type When } from '../mentions/when';
import { pattern } from '../patterns';
import { CLOSURE, WHOLE_DAY_OCCASION } from '../words/events';
import { PREPOSITION } from '../words/grammar';
import { HOLIDAYS } from '../words/holidays';
import { startsWithTaskVerb } from '../words/verbs';
import { doubtOf } from './doubts';
import { type Setting, slotsOf } from './slots';

const TAKES_THE_DAY = pattern`
  \b${CLOSURE}\b(?! (?:club|camp|party|homework))
  |\b${WHOLE_DAY_OCCASION}(?:$|\W{2}|[,:]| (?:${PREPOSITION}|and)\b)
  |^${HOLIDAYS.piece}$|\bturns \d`;

function sourceOf({ notes }: Thing): TextSpan[] {
  const spans = new Map(notes.map(({ span }) => [span.start, span]));
  return [...spans.values()].sort((left, right) => left.start - right.start);
}

/** Doubts about the reading of the text as a whole, where those of a slot are about one date or time. */
function doubtsAbout({ evidence, likelyDay, first }: Thing, when: When, setting: Setting): Doubt[] {
  if (evidence < CONVINCING && first.dated) return [doubtOf('unsure', null)];
  const [other] = when.start && !hasDay(when) && likelyDay ? slotsOf({ ...when, day: likelyDay }, setting) : [];
  return other ? [doubtOf('no-day', { date: other.date, start: other.start })] : [];
}

function itemsOf(thing: Thing, setting: Setting): ReadItem[] {
  const { title, link = null } = thing;
  const takesTheDay = TAKES_THE_DAY.test(title) && !startsWithTaskVerb(title);
  const [source, prep] = [sourceOf(thing), [...new Set(thing.prep)]];
  return thing.whens.flatMap((when) =>
    slotsOf(when, setting).map((slot, index) => {
      const isUntimed = slot.start === null;
      const doubts =
        index === 0 ? doubtsAbout(thing, when, setting).filter(({ other }) => other?.date !== slot.date) : [];
      return {
        title,
        ...slot,
        allDay: slot.allDay || (takesTheDay && isUntimed && !when.loose),
        doubts: [...slot.doubts, ...doubts],
        timeWords: isUntimed && when.loose?.words ? shorten(when.loose.words, LIMITS.timeWordsChars) : null,
        link,
        prep,
        source,
      };
    }),
  );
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
        words: segment.role === 'row' ? thing.title : `${thing.title} ${clause.body.slice(0, LIMITS.titleChars)}`,
        after: startBefore ? clockToMinutes(startBefore) : undefined,
      }),
    );
  }
  return items;
}
