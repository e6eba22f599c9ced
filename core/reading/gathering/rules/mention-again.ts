import { hasClock, hasDay } from '../../mentions/when';
import { isGeneral } from '../../naming/name-in-context';
import { asTitle } from '../../naming/title';
import { pattern, wordsOf } from '../../patterns';
import { namesEvent } from '../../words/events';
import { CONVINCING, evidenceFor } from '../evidence';
import { isListed, type Note } from '../notes';
import { SETS_A_DEADLINE } from '../signs';
import {
  bestNamed,
  compare,
  differs,
  fillIn,
  type Gathering,
  isNear,
  keyWordsOf,
  lastNoteOf,
  recentThings,
  reschedule,
  type Rule,
  sharedWords,
  type Thing,
} from '../thing';

const THAT_OCCASION = pattern`^(?:§ )?(?:the|this|our|your) (?:meeting|call|event|session|appointment|booking|table)\b(?! with)`;

const HOLDS_FOR_A_WHILE = pattern`(?<!\b(?:runs?|lasts?) )\bfor (?:up to )?\d`;
const MAX_JOINED_WORDS = 7;

const isFromSubject = ({ first }: Thing): boolean => first.segment.role === 'subject';
/** "Pay for the trip" and "the trip" share a word and are two things. */
const isSameKind = (thing: Thing, { clause }: Note): boolean =>
  (thing.first.clause.intent === 'task') === (clause.intent === 'task') || isFromSubject(thing);

function thingChangedBy(note: Note, things: Thing[]): Thing | undefined {
  const { title, former, occasion, intent } = note.clause;
  const named = bestNamed(
    title,
    things.filter((thing) => isSameKind(thing, note)),
  );
  if (named || (occasion && !isGeneral(occasion))) return named;
  if (former) return things.find((thing) => Object.values(compare(thing, former, note.now)).includes('same'));
  const [latest] = things;
  return !occasion && intent !== 'task' && (note.segment.message.medium === 'chat' || latest?.status === 'dropped')
    ? latest
    : undefined;
}

/** "Are you free Saturday? Party at ours from 7", "Trip on Friday. The coach leaves at 9": the day, then the time. */
function completes({ title, whens, first }: Thing, note: Note): boolean {
  const { clause, segment } = note;
  if (!whens.some(hasDay) || clause.whens.some(hasDay) || isListed(note)) return false;
  if (!title) return note.dated || clause.leads.has('asking') || clause.leads.has('proposing');
  const areOccasions =
    first.clause.intent !== 'task' &&
    !SETS_A_DEADLINE.test(first.clause.text) &&
    (clause.intent !== 'task' || /^(?:meet|drop|pick you)/i.test(clause.title));
  return (
    areOccasions &&
    first.segment !== segment &&
    (whens.some(hasClock)
      ? clause.whens.every(({ lengthMin, start }) => lengthMin && !start) && clause.occasion !== ''
      : clause.whens.some(({ start }) => start))
  );
}

function isSameThing(thing: Thing, note: Note, gathering: Gathering): boolean {
  const { title, whens, body, intent } = note.clause;
  const { day, clock } = compare(thing, whens[0] ?? {}, note.now);
  const isAtAnotherTime = day === 'different' || clock === 'different';
  if (isAtAnotherTime && lastNoteOf(thing).segment.message === note.segment.message) return false;

  const shared = sharedWords(thing.title, title);
  const isSameName = shared > 0 && shared >= Math.min(keyWordsOf(title).length, keyWordsOf(thing.title).length);
  if (isAtAnotherTime) return isSameName && isSameKind(thing, note);
  if (thing.status === 'dropped') return false;
  if (clock === 'same' && (day === 'same' || shared > 0 || thing === gathering.things.at(-1))) return true;
  if (
    (thing === gathering.things.at(-1) || !thing.title || /\b(?:starts|begins)\b/i.test(body)) &&
    isNear(thing, note) &&
    completes(thing, note)
  )
    return true;
  if (!isSameKind(thing, note)) return false;
  if (isFromSubject(thing)) return shared > 0 || day === 'same';
  return (
    isSameName || THAT_OCCASION.test(body) || (shared > 0 && day === 'same' && intent !== 'task' && !/\d/.test(title))
  );
}

function betterTitle({ title, first }: Thing, other: string): string {
  if (!title) return other;
  if (namesEvent(title) || !namesEvent(other) || first.clause.intent === 'task') return title;
  const both = `${title}: ${other}`;
  return sharedWords(title, other) === 0 && wordsOf(both).length <= MAX_JOINED_WORDS
    ? asTitle(both)
    : sharedWords(title, other) > 0
      ? other
      : title;
}

/** A message often speaks twice of one thing, and a change names the thing that it changes. */
export const mentionAgain: Rule = (note, gathering) => {
  const { title, changes, whens, intent } = note.clause;
  if (!title || (note.own && !changes) || note.segment.role === 'row' || (whens.length === 0 && intent !== 'task'))
    return false;
  // "We hold tables for 15 minutes" gives no length for the booking.
  if (!note.dated && HOLDS_FOR_A_WHILE.test(note.clause.text)) return false;
  const things = recentThings(gathering).filter(({ first }) => !(isListed(note) && isListed(first)));
  const changed = changes && note.dated ? thingChangedBy(note, things) : undefined;
  const thing = changed ?? things.find((one) => isSameThing(one, note, gathering));
  if (!thing) return false;

  thing.title = betterTitle(thing, title);
  thing.evidence = Math.max(
    thing.evidence,
    changed || (note.dated && thing.first.dated && isNear(thing, note)) ? CONVINCING : evidenceFor(note, gathering),
  );
  if (changed || differs(thing, note)) reschedule(thing, note);
  else fillIn(thing, note);
  return true;
};
