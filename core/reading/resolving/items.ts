import { LIMITS } from '../../model/limits';
import type { ReadingContext, ReadItem, TextSpan } from '../../model/reading';
import { shorten } from '../../model/text';
import { clockToMinutes } from '../../time/clock';
import type { Thing } from '../gathering/thing';
import { pattern } from '../patterns';
import { CLOSURE, WHOLE_DAY_OCCASION } from '../words/events';
import { PREPOSITION } from '../words/grammar';
import { HOLIDAYS } from '../words/holidays';
import { startsWithTaskVerb } from '../words/verbs';
import { slotsOf } from './slots';

const TAKES_THE_DAY = pattern`\b${CLOSURE}\b(?! (?:club|camp|party|homework))|\b${WHOLE_DAY_OCCASION}(?:$|\W{2}|[,:]| (?:${PREPOSITION}|and)\b)|^${HOLIDAYS.piece}$|\bturns \d`;

function sourceOf({ notes }: Thing): TextSpan[] {
  const spans = new Map(notes.map(({ span }) => [span.start, span]));
  return [...spans.values()].sort((left, right) => left.start - right.start);
}

function itemsOf(thing: Thing, context: ReadingContext, previous?: ReadItem): ReadItem[] {
  const { title, link = null } = thing;
  const takesTheDay = TAKES_THE_DAY.test(title) && !startsWithTaskVerb(title);
  const [source, prep] = [sourceOf(thing), [...new Set(thing.prep)]];
  const words =
    thing.first.segment.role === 'row' ? title : `${title} ${thing.first.clause.text.slice(0, LIMITS.titleChars)}`;
  return thing.whens.flatMap((when) => {
    const after =
      when.inheritsDay &&
      when.day &&
      previous?.start &&
      !thing.first.clause.whens.some(({ day }) => day) &&
      previous.source.some(
        ({ start }) => start >= (source[0]?.start ?? 0) || start >= thing.first.segment.excerpt.originOf(0).start,
      )
        ? clockToMinutes(previous.start)
        : undefined;
    return slotsOf(when, { writtenAt: thing.now, words, after, context }).map((slot) => {
      const allDay = slot.allDay || (takesTheDay && slot.start === null && !when.loose);
      const timeWords =
        slot.start === null && when.loose?.words ? shorten(when.loose.words, LIMITS.timeWordsChars) : null;
      return { title, ...slot, allDay, timeWords, link, prep, source };
    });
  });
}

/** Stage 6. Gives each thing its days and times. Stops as soon as there are more items than a capture may hold. */
export function resolveItems(things: Thing[], context: ReadingContext): ReadItem[] {
  const items: ReadItem[] = [];
  for (const thing of things) {
    if (items.length > LIMITS.captureItems) break;
    items.push(...itemsOf(thing, context, items.at(-1)));
  }
  return items;
}
