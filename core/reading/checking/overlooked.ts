import { isIdle } from '../clauses/intent';
import { firstAnswer } from '../first-answer';
import { isListed, type Note } from '../gathering/notes';
import { lastNoteOf, sharedWords } from '../gathering/thing';
import { hasClock, hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { doubtOf } from '../resolving/doubts';
import { MONTH } from '../words/calendar';
import { CHANGE_CUE } from '../words/cues';
import { HOLIDAYS } from '../words/holidays';
import { NUMBER_LABEL } from '../words/look-alikes';
import { HOUR_WORD, ORDINAL } from '../words/numbers';
import { type Check, offer, offerSlotOf, type Suspect } from './suspect';

const HAS_LONE_NUMBER = pattern`(?:^|[ @~])(?<!\b(?:${NUMBER_LABEL}|a|for|of|x|\d+) )(?:1[0-2]|[1-9]|[012]?\d[:.h ]?(?:[03]0|[14]5))(?:ish)?(?:\W*$|[,?])`;
const OPENS_WITH_HOUR = pattern`^(?:1[0-2]|[1-9]) (?!\w+s\b)`;
const HAS_CLOCK_WORDS = pattern`\b(?:at|by|half|till?|around) (?:${HOUR_WORD}|\d\d?$)\b|\b(?:same|usual) time\b|\d ?[ap]m\b|o'?clock`;
const HAS_DAY_WORDS = pattern`
  \b(?:(?:in|of|by|end|mid) ${MONTH}|(?:on|by|the) ${ORDINAL}$|\d\d?[./]\d\d?$|fortnight|(?:next|in \w+) (?:week|month|day)s?|(?:day|night|week) (?:after|before))\b`;
const NAMES_HOLIDAY = pattern`\b${HOLIDAYS.piece}\b`;
const NAMES_A_ZONE = /\b(?:UTC|GMT|BST|IST|CES?T|AE[SD]T|[ECMP][SD]T)\b/;
const DEMURS = pattern`\?$|\b(?:not|no(?! prob| worries)|but|too|busy|away)\b|n't\b`;
const HINTS_AT_CHANGE = pattern`\b${CHANGE_CUE}\b`;

const isLive = ({ clause: { intent }, segment }: Note): boolean =>
  !isIdle(intent) && intent !== 'cancellation' && intent !== 'refusal' && segment.role !== 'subject';

/** It names no other occasion and asks for nothing, so it may well speak of this thing. */
function mayConcern(note: Note, { thing }: Suspect): boolean {
  const { occasion, intent, title } = note.clause;
  if ((note.own || isListed(note)) && note.segment.line !== thing.first.segment.line) return false;
  return (!occasion && intent !== 'task' && intent !== 'boilerplate') || sharedWords(title, thing.title) > 0;
}

/** The notes between a thing and the next in one direction. */
function unclaimed(notes: Note[], { ownerOf }: Suspect): Note[] {
  const end = notes.findIndex(ownerOf);
  return end < 0 ? notes : notes.slice(0, end);
}

const SIGNS: Check[] = [
  function unusedInItsOwnWords(suspect) {
    const last = suspect.thing.notes.findLast(({ dated }) => dated);
    if (
      !last ||
      suspect.thing.notes.some(({ clause }) => clause.former ?? clause.whens[0]?.laterByMin ?? clause.changes)
    )
      return undefined;
    const [unused] = suspect.unusedIn(last);
    return unused && offer(unused.day ? 'other-day' : 'choice', unused, suspect);
  },
  // A day alone is often background. A clock time rarely is, nor is a day in a reply or beside the thing's name.
  function unusedNearby(suspect) {
    const { thing, above, below, item, unusedIn } = suspect;
    for (const note of [...unclaimed(below, suspect), ...unclaimed(above, suspect)]) {
      const { title, intent, whens } = note.clause;
      const isRoutine = whens.some(({ repeat, lastDay }) => repeat ?? lastDay);
      const couldTell = !isRoutine && (isLive(note) || (intent === 'detail' && !item.start && whens.some(hasClock)));
      const unused = couldTell ? unusedIn(note) : [];
      const [day, clock] = [unused.find(hasDay), unused.find(hasClock)];
      const isReply = note.segment.message.medium === 'chat' && note.span.start > lastNoteOf(thing).span.start;
      if (clock ?? (day && (!title || isReply || sharedWords(title, thing.title) > 0)))
        return offer(clock ? 'choice' : 'other-day', { ...day, ...clock }, suspect);
    }
  },
  // "Sessions are listed in BST."
  function zoneNearby({ when, item, above, below }) {
    const namesOnlyAZone = ({ clause }: Note): boolean =>
      !clause.whens.some(hasClock) && NAMES_A_ZONE.test(clause.text);
    if (item.start && when.zone === undefined && [...above, ...below].some(namesOnlyAZone))
      return doubtOf('zone', null);
  },
  function timeLeftInTitle({ item: { title, start }, when, thing }) {
    if (thing.first.segment.role === 'row') return undefined;
    const hidesClock = !start && [HAS_LONE_NUMBER, OPENS_WITH_HOUR, HAS_CLOCK_WORDS].some((look) => look.test(title));
    const hidesDay = !hasDay(when) && (HAS_DAY_WORDS.test(title) || (start && NAMES_HOLIDAY.test(title)));
    if (hidesClock || hidesDay) return doubtOf('time-in-title', null);
  },
  // "What time?" "Like 10."
  function numberBelow(suspect) {
    const { item, when, below } = suspect;
    const isStray = (note: Note): boolean => !note.dated && isLive(note) && HAS_LONE_NUMBER.test(note.clause.body);
    if (!item.start && hasDay(when) && unclaimed(below, suspect).some(isStray)) return doubtOf('stray-number', null);
  },
  function answeredWithAnotherTime(suspect) {
    const { thing, below, ownerOf } = suspect;
    const { message } = thing.first.segment;
    const answer = below.find((note) => note.dated && ownerOf(note)?.thing.first === note);
    const other = answer && ownerOf(answer);
    if (!other || !(mayConcern(answer, suspect) || other.thing.whens[0]?.inheritsDay)) return undefined;
    const isReply = answer.segment.message.sender !== message.sender || thing.first.clause.text.endsWith('?');
    if (isReply) return offerSlotOf('maybe-changed', other, suspect);
  },
  // "Dinner at 7?" "Bit early for me, half past?"
  function proposalNotTakenUp(suspect) {
    const { clause, segment, span, own } = lastNoteOf(suspect.thing);
    if (own || segment.message.medium === 'mail' || !clause.text.endsWith('?')) return undefined;
    const later = unclaimed(suspect.below, suspect).filter((note) => note.span.start > span.start);
    const { line } = later.find((note) => note.segment.line !== segment.line)?.segment ?? {};
    const reply = later.filter((note) => note.segment.line === line).map((note) => note.clause);
    if (!reply.some(({ agrees }) => agrees) && reply.some(({ text }) => DEMURS.test(text)))
      return doubtOf('maybe-changed', null);
  },
  function changeThatChangedNothing(suspect) {
    const { thing, above, below } = suspect;
    const settledAt = (thing.notes.findLast(({ dated }) => dated) ?? thing.first).span.start;
    const unheeded = [
      ...above.filter(({ segment }) => segment.role === 'subject' && /cancel|postpon/i.test(segment.excerpt.text)),
      ...below.filter(({ span }) => span.start > settledAt),
    ];
    if (unheeded.some((note) => mayConcern(note, suspect) && HINTS_AT_CHANGE.test(note.clause.text)))
      return doubtOf('maybe-changed', null);
  },
];

/** Doubts where the text says something about an item's time that the reading passed over. */
export const overlooksWords: Check = (suspect) => firstAnswer(SIGNS, suspect);
