import { firstAnswer } from '../first-answer';
import { isListed, type Note } from '../gathering/notes';
import { keyWordsOf, sharedWords, type Thing } from '../gathering/thing';
import { type DayRule, hasClock, hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { doubtOf } from '../resolving/doubts';
import { type Check, offer, offerSlotOf } from './suspect';

const LONG_SPAN_DAYS = 4;
const TWO_NAMES_WITH_TIMES = pattern`[a-z] §(?:,| and| then) (?:(?:[\w']+ ){2,}§|§ is [a-z])`;

function firstDayIn(notes: Note[]): DayRule | undefined {
  return notes.flatMap(({ clause }) => clause.whens).find(({ day }) => day && day.form !== 'past')?.day;
}

/** In a list, each line with a day and time of its own is complete, and lends nothing to the next. */
function mayLendItsDay({ clause }: Note): boolean {
  return !clause.whens.some(hasClock) && clause.intent !== 'task';
}

function areNamesakes(one: Thing, other: Thing): boolean {
  const isTimed = ({ whens }: Thing): boolean => whens.some(hasClock);
  const isTask = ({ first }: Thing): boolean => first.clause.intent === 'task';
  // A list may well hold one name twice.
  if (one.first.own || isListed(one.first)) return one.title === other.title && isTimed(one) !== isTimed(other);
  const shorterName = Math.min(keyWordsOf(one.title).length, keyWordsOf(other.title).length);
  return isTask(one) === isTask(other) && sharedWords(one.title, other.title) >= Math.max(1, shorterName);
}

const SIGNS: Check[] = [
  function timeWithNoDay(suspect) {
    const { when, thing, above, below } = suspect;
    if (hasDay(when) || !when.start) return undefined;
    const { own, segment } = thing.first;
    const lenders = own ? above.filter((note) => !isListed(note) && mayLendItsDay(note)) : [...above, ...below];
    const day = firstDayIn(lenders);
    if (day) return offer('no-day', { day }, suspect);
    // People who write at any length about a time say which day they mean, so it was probably missed.
    if (segment.message.medium === 'mail' || (!own && above.length + below.length > 0)) return doubtOf('no-day', null);
  },
  // "Her train gets in on Sunday, you have to go to the station."
  function dayOfItsSentence(suspect) {
    const { when, thing, above } = suspect;
    if (hasDay(when) || thing.first.own) return undefined;
    const day = firstDayIn(above.filter(({ segment }) => segment === thing.first.segment));
    return day && offer('day-assumed', { day }, suspect);
  },
  function dayOfAnotherSentence({ when, thing: { first, notes }, above }) {
    if (!when.inheritsDay || !when.start || first.own || isListed(first)) return undefined;
    const ownWords = [...notes, ...above.filter(({ segment }) => segment === first.segment)];
    if (!firstDayIn(ownWords)) return doubtOf('day-assumed', null);
  },
  function namedTwice(suspect) {
    const twin = suspect.neighbours.find(({ thing }) => areNamesakes(suspect.thing, thing));
    return twin && offerSlotOf('twice', twin, suspect);
  },
  // "Seed rep at 1, paperwork by March 15", read as one thing.
  function dayAndTimeApart({ thing: { first }, when }) {
    const { former, body } = first.clause;
    if (first.own && when.day && when.start && !former && TWO_NAMES_WITH_TIMES.test(body))
      return doubtOf('maybe-two', null);
  },
  // "Science fair, 6pm, gym", read as two things.
  function cutFromATimedThing(suspect) {
    const { clause, segment, dated, span } = suspect.thing.first;
    if (suspect.item.start || suspect.when.loose || clause.intent === 'task') return undefined;
    if (segment.excerpt.text.endsWith('then ', clause.offset)) return undefined;
    const takesItsDay = (note: Note): boolean => note.span.start > span.start && !note.clause.whens.some(hasDay);
    const whole = suspect.neighbours.find(
      ({ thing: { first }, items }) => first.segment === segment && items[0]?.start && (!dated || takesItsDay(first)),
    );
    return whole && offerSlotOf('maybe-part', whole, suspect);
  },
  // "From Friday to Wednesday, 9am" may be a move.
  function timeOnEveryDayOfASpan({ when, item, items }) {
    if (item.start && !when.end && !when.repeat && (when.lastDay ?? when.dayCount) && items.length >= LONG_SPAN_DAYS)
      return doubtOf('timed-span', null);
  },
];

/** Doubts where an item's day or time rests on an assumption, and not on its own words. */
export const restsOnAssumption: Check = (suspect) => firstAnswer(SIGNS, suspect);
