import { daysBetween } from '../../time/day';
import { hasClock, hasDay } from '../mentions/when';
import { pattern, piece, wordsOf } from '../patterns';
import { CLOSURE } from '../words/events';
import { SUBJECT } from '../words/grammar';
import { ASKS_FOR_CONTACT, DEADLINE, POLITE_CONDITION, SENDERS_VERB } from '../words/signs';
import { startsWithTaskVerb } from '../words/verbs';
import { isListed, type Note } from './notes';
import { type Gathering, keyWordsOf, lastNoteOf, sharedWords } from './thing';

/** Something about a note that speaks for or against its being the reader's to do, and by how many points. */
type Sign = [points: number, holds: (note: Note, gathering: Gathering) => unknown];

export const SHORT_MESSAGE_CHARS = 420;
const ESSAY_CHARS = 2500;
const LONG_SENTENCE_CHARS = 110;
const MAX_TERSE_WORDS = 9;
const FAR_AHEAD_DAYS = 240;
const LONGEST_OCCASION_DAYS = 25;

export const SETS_A_DEADLINE = pattern`\b${DEADLINE}`;
const IS_CLOSURE = pattern`\b${CLOSURE}\b`;
const IS_HEDGED = pattern`\b(?:if|unless|in case|in the event|should you|as needed|as appropriate)\b(?! ${POLITE_CONDITION})`;
const ONLY_ASKS_FOR_CONTACT = pattern`^${ASKS_FOR_CONTACT}\b`;
const HAS_PRONOUN = pattern`\b(?:${SUBJECT}|me|him|ur)\b`;
const WRITER_ACTS = pattern`
  ^(?:§ )?(?:
    (?:i|i'll|i'm|im|i've|i'd)\b(?!.* (?:need|want)\b(?! to\b))
    |we (?:should|hope|expect|aim|may)\b
    |(?:\w+ ){0,3}\w+(?:'ll| will| should) (?:be )?${SENDERS_VERB}
  )`;
const IS_ELSEWHERE = piece`(?:\b(?:is|are|be)|'re|'s) (?:(?:out|away) §|travell?ing|flying)`;
const PERSON_IS_OFF = piece`^(?:dr|mrs?|ms|miss)\b.{0,30} (?:unavailable|off|on leave)\b`;
const OTHERS_ACT = pattern`^(?:§ )?(?:he|she|they|his|her|their|my)\b`;
const IS_AN_ABSENCE = pattern`${IS_ELSEWHERE}|${PERSON_IS_OFF}`;
const INVOLVES_READER = pattern`^(?!.*\b${SENDERS_VERB}).*\b(?:your?|us|can)\b`;
const SPECULATES = pattern`\b(?:may|might|would|could) (?!like|love|you|we)[a-z]`;
const IS_AN_ERRAND = pattern`^(?:(?:oh )?and|also|\w+(?: up| off)? (?:the|some))\b`;
const IS_OUT_OF = pattern`^we(?: need(?! to\b)|(?:'re| are) out of) (?:\S+ ){0,3}\S+$`;

const isMail = ({ segment }: Note): boolean => segment.message.medium === 'mail';
const isTask = ({ clause }: Note): boolean => clause.intent === 'task';
const givesDate = ({ clause }: Note): boolean => clause.whens.some(({ day }) => day?.form === 'date');
const givesClock = ({ clause }: Note): boolean => clause.whens.some(hasClock);
const isHedged = ({ clause }: Note): boolean => IS_HEDGED.test(clause.text);
const isAboutWriter = ({ clause, fromUser }: Note): boolean => !fromUser && WRITER_ACTS.test(clause.body);
const isSendersResolve = ({ clause, segment, fromUser }: Note): boolean =>
  clause.leads.has('resolving') && !fromUser && segment.message.medium !== 'note';

/** A piece cut from a long sentence can look like a bare name or an order without being one. */
function isCutFromProse(note: Note): boolean {
  const { text, leads, isStatement } = note.clause;
  return (
    isMail(note) &&
    !isStatement &&
    !leads.has('asking') &&
    note.segment.excerpt.text.length > Math.max(LONG_SENTENCE_CHARS, text.length)
  );
}

function isNewsOfToday(note: Note): boolean {
  const { whens, occasion, text } = note.clause;
  const isOnlyToday = whens.every(
    (when) => !hasClock(when) && !when.lastDay && when.day?.on(note.now.day) === note.now.day,
  );
  return isMail(note) && !isTask(note) && isOnlyToday && !occasion && !SETS_A_DEADLINE.test(text);
}

function isLikelyLastYears({ clause: { intent, whens }, now }: Note): boolean {
  return (
    intent === 'remark' &&
    whens.every(({ day, start }) => !start && day && daysBetween(now.day, day.on(now.day)) > FAR_AHEAD_DAYS)
  );
}

/** A billing period or a season is nothing to attend. */
function lastsForWeeks({ clause: { whens, title }, now }: Note): boolean {
  return (
    whens.some(
      ({ day, lastDay, repeat }) =>
        day && lastDay && !repeat && daysBetween(day.on(now.day), lastDay.on(day.on(now.day))) > LONGEST_OCCASION_DAYS,
    ) && !IS_CLOSURE.test(title)
  );
}

/** "The meeting is on Friday at 9. Lunch is at noon." */
function isPartOfProgramme({ clause, segment }: Note, { things }: Gathering): boolean {
  const previous = things.at(-1);
  if (!previous || !clause.isStatement || clause.whens.some(hasDay) || isTask(previous.first)) return false;
  const before = lastNoteOf(previous).segment;
  return previous.whens.some(hasDay) && before !== segment && before.message === segment.message;
}

const SIGNS_WHEN_DATED: Record<string, Sign> = {
  givesDay: [1, ({ clause }) => clause.whens.some(hasDay)],
  givesDate: [1, givesDate],
  givesDateInBrief: [1, (note) => note.messageChars <= SHORT_MESSAGE_CHARS && givesDate(note)],
  givesClock: [2, givesClock],
  namesOccasion: [2, ({ clause }) => clause.occasion || IS_CLOSURE.test(clause.title)],
  announces: [2, ({ clause }) => clause.intent === 'plan' || SETS_A_DEADLINE.test(clause.text)],
  isTerse: [
    2,
    ({ clause: { intent, body } }) =>
      intent === 'label' && wordsOf(body).length <= MAX_TERSE_WORDS && !HAS_PRONOUN.test(body),
  ],
  commands: [2, ({ clause }) => ['task', 'prep', 'instruction'].includes(clause.intent)],
  invites: [
    2,
    ({ clause }) => (['asking', 'proposing', 'inviting', 'announcing'] as const).some((lead) => clause.leads.has(lead)),
  ],
  isListed: [2, isListed],
  continuesAPlan: [1, (note, { things }) => givesClock(note) && things.at(-1)?.first.segment === note.segment],
  echoesSubject: [
    1,
    (note, { subject }) => subject && subject !== note && sharedWords(subject.clause.title, note.clause.body),
  ],
  datesSubject: [1, (note, { subject, things }) => subject?.clause.occasion && subject !== note && things.length === 0],

  isLikelyLastYears: [-3, isLikelyLastYears],
  lastsForWeeks: [-3, lastsForWeeks],
  isOnlyAWeek: [
    -2,
    (note) => !isTask(note) && !givesClock(note) && note.clause.whens.every(({ day }) => day?.form === 'week'),
  ],
  isCutFromProse: [-2, isCutFromProse],
  isNewsOfToday: [-2, isNewsOfToday],
  isLostInEssay: [-2, (note) => note.messageChars > ESSAY_CHARS && !isListed(note) && !givesDate(note)],
  speculates: [-2, ({ clause }) => clause.isStatement && SPECULATES.test(clause.body)],
  writerActs: [
    -3,
    (note) => isAboutWriter(note) && !((givesClock(note) || givesDate(note)) && INVOLVES_READER.test(note.clause.body)),
  ],
  writerResolves: [
    -3,
    (note) =>
      isSendersResolve(note) &&
      /^(?:\w+,? )?(?:i|we should be)\b/i.test(note.clause.text) &&
      !note.clause.leads.has('inviting'),
  ],
  writerIsAway: [-3, (note) => isAboutWriter(note) && IS_CLOSURE.test(note.clause.body)],
  othersAct: [-2, ({ clause }) => OTHERS_ACT.test(clause.body)],
  othersAreAway: [-5, (note) => !note.fromUser && !givesClock(note) && IS_AN_ABSENCE.test(note.clause.body)],
  isOnlyAllowed: [-5, ({ clause }) => /^you (?:can|may)\b|\bopen as (?:usual|normal)\b/i.test(clause.body)],
  isHedged: [-2, isHedged],
  timeIsAnAside: [-3, ({ clause }) => clause.timeIsAnAside && !clause.whens.some(({ day, start }) => day && start)],
  isPartOfProgramme: [-4, isPartOfProgramme],
  resumesProgramme: [
    -2,
    (note, gathering) =>
      isPartOfProgramme(note, gathering) && sharedWords(gathering.things.at(-1)?.title ?? '', note.clause.title),
  ],
};

const SIGNS_WHEN_UNDATED: Record<string, Sign> = {
  commands: [2, (note) => (isTask(note) || note.clause.intent === 'prep') && startsWithTaskVerb(note.clause.title)],
  asks: [
    1,
    (note) =>
      !note.clause.isStatement && (note.clause.leads.has('asking') || (isTask(note) && note.clause.whens[0]?.loose)),
  ],
  addsAnErrand: [1, (note) => isTask(note) && !isMail(note) && IS_AN_ERRAND.test(note.clause.text)],
  isOutOf: [3, (note) => !isMail(note) && IS_OUT_OF.test(note.clause.body)],
  isListedTask: [
    3,
    (note) => isListed(note) && isTask(note) && note.segment.line.excerpt.text.length <= LONG_SENTENCE_CHARS,
  ],
  isListedUnderDay: [
    3,
    (note, { outline }) => outline.over.get(note)?.day && (note.segment.role === 'entry' || isTask(note)),
  ],
  isUsersResolve: [2, (note) => note.clause.leads.has('resolving') && !isSendersResolve(note)],

  isSendersResolve: [-2, isSendersResolve],
  lacksObject: [
    -2,
    ({ clause }) =>
      clause.intent !== 'label' && !clause.isStatement && keyWordsOf(clause.title.replace(/^\S+/, '')).length === 0,
  ],
  asksForContact: [-2, (note) => !isListed(note) && ONLY_ASKS_FOR_CONTACT.test(note.clause.body)],
  isHedged: [-2, isHedged],
  followsCondition: [-3, ({ segment }) => segment.excerpt.text.slice(0, 60).search(IS_HEDGED) === 0],
  isCutFromProse: [-2, isCutFromProse],
  isAmongMuchElse: [-0.5, ({ messageChars }) => messageChars > SHORT_MESSAGE_CHARS],
  isLostInEssay: [-2, ({ messageChars }) => messageChars > ESSAY_CHARS],
};

const [DATED_SIGNS, UNDATED_SIGNS] = [Object.values(SIGNS_WHEN_DATED), Object.values(SIGNS_WHEN_UNDATED)];

export function pointsFor(note: Note, gathering: Gathering): number {
  let sum = 0;
  for (const [points, holds] of note.dated ? DATED_SIGNS : UNDATED_SIGNS) {
    // The signs against come last, and cannot help a note that has none for it.
    if (points < 0 && sum <= 0) break;
    if (holds(note, gathering)) sum += points;
  }
  return sum;
}
