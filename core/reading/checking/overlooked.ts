import { isIdle } from '../clauses/intent';
import { firstAnswer } from '../first-answer';
import { isListed, type Note } from '../gathering/notes';
import { lastNoteOf, sharedWords } from '../gathering/thing';
import { hasClock, hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { doubtOf } from '../resolving/doubts';
import { CHANGE_CUE, REGRET_CUE } from '../words/cues';
import { type Check, offer, offerSlotOf, type Suspect } from './suspect';
import {
  HAS_CUED_HOUR,
  HAS_LONE_NUMBER,
  MAY_HOLD_A_CLOCK,
  MAY_HOLD_A_DAY,
  NAMES_A_HOLIDAY,
  NAMES_A_ZONE,
} from './time-like';
import { unusedIn } from './unused-times';

const DEMURS = pattern`^(?!wh|how).*\?$|\b(?:(?<!why )not|no(?! prob| worries)|but|busy|away)\b|n't\b(?! wait)`;
const REGRETS = pattern`\b${REGRET_CUE}\b`;
const HINTS_AT_CHANGE = pattern`\b${CHANGE_CUE}\b`;

const callsOff = ({ clause: { intent } }: Note): boolean => intent === 'cancellation' || intent === 'refusal';
const isLive = (note: Note): boolean =>
  !isIdle(note.clause.intent) && !callsOff(note) && note.segment.role !== 'subject';
const namesOnlyAZone = ({ clause, dated }: Note): boolean => !dated && NAMES_A_ZONE.test(clause.text);

/** It names no other occasion and asks for nothing, so it may well speak of this thing. */
function mayConcern(note: Note, { thing }: Suspect): boolean {
  const { occasion, intent, title } = note.clause;
  if ((note.own || isListed(note)) && note.segment.line !== thing.first.segment.line) return false;
  return (!occasion && intent !== 'task' && intent !== 'boilerplate') || sharedWords(title, thing.title) > 0;
}

function hintsAtChange({ clause, segment }: Note, plan: Note): boolean {
  const { message, line } = plan.segment;
  // A chat pasted without names is one message, with a line for each turn.
  const isReply = segment.message !== message || (message.medium === 'note' && segment.line !== line);
  return HINTS_AT_CHANGE.test(clause.text) || (isReply && REGRETS.test(clause.text));
}

/** The notes between a thing and the next in one direction. */
function unclaimed(notes: Note[], { ownerOf }: Suspect): Note[] {
  const end = notes.findIndex(ownerOf);
  return end < 0 ? notes : notes.slice(0, end);
}

/** The same, unless one of them declines or calls off, which accounts for the times in the rest. */
function unanswered(notes: Note[], suspect: Suspect): Note[] {
  const between = unclaimed(notes, suspect);
  const refusal = between.find(callsOff);
  return refusal ? between.filter(({ span }) => span.start > refusal.span.start) : between;
}

const SIGNS: Check[] = [
  function unusedInItsOwnWords(suspect) {
    const last = suspect.thing.notes.findLast(({ dated }) => dated);
    if (
      !last ||
      suspect.thing.notes.some(({ clause }) => clause.former ?? clause.whens[0]?.laterByMin ?? clause.changes)
    )
      return undefined;
    const [unused] = unusedIn(last, suspect);
    return unused && offer(unused.day ? 'other-day' : 'choice', unused, suspect);
  },
  // A day alone is often background. A clock time rarely is, nor is a day in a reply or beside the thing's name.
  function unusedNearby(suspect) {
    const { thing, above, below, item } = suspect;
    for (const note of [...unanswered(below, suspect), ...unanswered(above, suspect)]) {
      const { title, intent, whens } = note.clause;
      const isAStretch = whens.some(({ repeat, lastDay, start, end }) => repeat ?? lastDay ?? (end && !start));
      const couldTell = !isAStretch && (isLive(note) || (intent === 'detail' && !item.start && whens.some(hasClock)));
      const unused = couldTell ? unusedIn(note, suspect) : [];
      const [day, clock] = [unused.find(hasDay), unused.find(hasClock)];
      const isReply = note.segment.message.medium === 'chat' && note.span.start > lastNoteOf(thing).span.start;
      if (clock ?? (day && (!title || isReply || sharedWords(title, thing.title) > 0)))
        return offer(clock ? 'choice' : 'other-day', { ...day, ...clock }, suspect);
    }
  },
  // "Sessions are listed in BST."
  function zoneNearby({ when, item, above, below }) {
    if (item.start && when.zone === undefined && [...above, ...below].some(namesOnlyAZone))
      return doubtOf('zone', null);
  },
  function timeLeftInTitle({ item: { title, start }, when, thing }) {
    if (thing.first.segment.role === 'row') return undefined;
    const hidesClock = !start && MAY_HOLD_A_CLOCK.test(title);
    const hidesDay = !hasDay(when) && (MAY_HOLD_A_DAY.test(title) || (start && NAMES_A_HOLIDAY.test(title)));
    if (hidesClock || hidesDay) return doubtOf('time-in-title', null);
  },
  function numberInItsOwnWords({ item, thing: { first } }) {
    if (!item.start && first.dated && HAS_CUED_HOUR.test(first.clause.body)) return doubtOf('stray-number', null);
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
    const later = below.filter(({ span }) => span.start > settledAt);
    const nextTopic = later.findIndex((note) => note.dated && note.clause.occasion && !mayConcern(note, suspect));
    const unheeded = [
      ...above.filter(({ segment }) => segment.role === 'subject' && /cancel|postpon/i.test(segment.excerpt.text)),
      ...(nextTopic < 0 ? later : later.slice(0, nextTopic)),
    ];
    if (unheeded.some((note) => mayConcern(note, suspect) && hintsAtChange(note, thing.first)))
      return doubtOf('maybe-changed', null);
  },
];

/** Doubts where the text says something about an item's time that the reading passed over. */
export const overlooksWords: Check = (suspect) => firstAnswer(SIGNS, suspect);
