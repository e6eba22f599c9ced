import { firstAnswer } from '../first-answer';
import { isJoinedBy, isListed, type Note } from '../gathering/notes';
import { keyWordsOf, sharedWords, type Thing } from '../gathering/thing';
import { textBefore } from '../mentions/refine-mentions';
import { type DayRule, hasClock, hasDay } from '../mentions/when';
import { isGeneral } from '../naming/name-in-context';
import { pattern } from '../patterns';
import { doubtOf } from '../resolving/doubts';
import { NOUN_FOLLOWS } from '../words/grammar';
import { type Check, offer, offerSlotOf } from './suspect';

const LONG_SPAN_DAYS = 4;
const OPENS_A_TOPIC = pattern`\b(?:for|re|about)(?: the| my| our)? $`;
const SAYS_HOW_IT_BEGINS = pattern`\b(?:start|begin|leav|depart|arriv|meet|drop)`;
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
  // A list or a sentence may well hold one name twice.
  if (one.first.own || isListed(one.first) || one.first.segment === other.first.segment)
    return one.title === other.title && isTimed(one) !== isTimed(other);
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
    // People who write a letter about a time say which day they mean, so it was probably missed.
    if (segment.message.medium === 'mail') return doubtOf('no-day', null);
  },
  // "Ava at 3 and Ben at 4 on Tuesday"
  function dayAtTheEndOfItsSentence(suspect) {
    const { when, thing, below, mentionsIn } = suspect;
    if (hasDay(when) || !when.start) return undefined;
    const times = below
      .filter(({ segment }) => segment === thing.first.segment)
      .flatMap(mentionsIn)
      .map((mention) => mention.when);
    const { day } = times.at(-1) ?? {};
    if (day && times.length > 1 && times.slice(0, -1).every(hasClock)) return offer('no-day', { day }, suspect);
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
  // "Cake sale on Friday. Donations to the office by 9."
  function timeOfAnotherSentence({ thing: { first, notes }, item }) {
    const giver = notes.find(({ clause }) => clause.whens.some(hasClock));
    if (!item.start || !giver || giver === first || !first.dated || !first.clause.title) return undefined;
    const { title, refersBack, changes } = giver.clause;
    if (refersBack || changes || SAYS_HOW_IT_BEGINS.test(giver.clause.text)) return undefined;
    if (title && !isGeneral(title) && sharedWords(title, first.clause.title) === 0)
      return doubtOf('maybe-two', { date: item.date, start: null });
  },
  // "Buy tickets for the 14 March gig" need not wait until then.
  function timeOfSomethingElse({ thing: { first }, item, mentionsIn, setting }) {
    const [mention, another] = first.clause.intent === 'task' ? mentionsIn(first) : [];
    if (!mention || another || (item.date === setting.readOn && !item.start)) return undefined;
    const { text } = first.segment.excerpt;
    const [before, after] = [textBefore(mention, text), text.slice(mention.end)];
    const mayOpenAName = mention.when.day?.form === 'weekday' && /^\w+ $/.test(before) && /^ [A-Z]/.test(after);
    if ((OPENS_A_TOPIC.test(before) || mayOpenAName) && NOUN_FOLLOWS.test(after))
      return doubtOf('topic-time', { date: setting.readOn, start: null });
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
    if (isJoinedBy('then', suspect.thing.first) || segment.excerpt.text[clause.offset + clause.text.length] === ';')
      return undefined;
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
