import { daysBetween } from '../../time/day';
import { hasClock, hasDay } from '../mentions/when';
import { anyOf, pattern, wordsOf } from '../patterns';
import { CLOSURE } from '../words/events';
import { SUBJECT } from '../words/grammar';
import { startsWithTaskVerb } from '../words/verbs';
import { isListed, type Note } from './notes';
import { type Gathering, keyWordsOf, lastNoteOf, sharedWords, type Thing } from './thing';

/** A thing with this much evidence is an item. */
export const CONVINCING = 3;
/** With this much, it is one only where the text gives nothing better. */
export const POSSIBLE = 1;

type Sign = [points: number, holds: (note: Note, gathering: Gathering) => unknown];

const DEADLINE = pattern`\b(?:due|deadline|later than|expires?|closes?|rsvp|(?:by|before|until) (?:the |this |next )?(?:\d|end|eod|cob|noon|to[dmn]|(?:mon|tue|wed|thu|fri|sat|sun|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)))`;
const IS_CLOSURE = pattern`\b${CLOSURE}\b`;
const WRITER_ACTS = pattern`^(?:§ )?(?:(?:i|i'll|i'm|im|i've|i'd)\b(?!.* (?:need|want)\b(?! to\b))|we (?:should|hope|expect|aim|may)\b|(?:\w+ ){0,3}\w+(?:'ll| will| should) (?:be )?${anyOf`sen[dt], e-?mail, let, confirm, contact, get back, update, share, follow, in touch, forward, circulat, advis, notif, provid, publish, releas, distribut, announc, post`})`;
const OTHERS_ACT = pattern`^(?:§ )?(?:he|she|they|his|her|their|my)\b|\b(?:is|are|be|'re) (?:out|away|travell?ing) §`;
const HEDGED = pattern`(?:^|[^,] |, )(?:if|unless|in case|in the event|should you|as (?:needed|appropriate))\b(?! (?:that|it|this)?(?:'s| is)? ?(?:suits|works|ok|possible|poss|alright)| you (?:can|could|get a|have a|don't mind|are free|'re free|fancy|haven't|have not)| not already)`;
const HAS_PRONOUN = pattern`\b(?:${SUBJECT}|me|him|ur)\b`;
const ASKS_FOR_CONTACT = pattern`^(?:let (?:me|us)|(?:call|contact|ring|phone|text|e-?mail|tell|inform|advise|notify|give) (?:me|us)\b|(?:call|contact|ring|phone|dial)\b.*\d{4}|(?:reply|respond|visit|see|read|forward|share|note|accept|excuse|download|log ?in|find)\b(?! (?:me|the \w+ (?:to|with) me)))`;
const RUNS_FOR_A_WEEK = pattern`\b(?:camp|club|course|class|lesson|training|conference|fair|exam|shift|rehearsal|tryout|work|closed|closure)`;
const MAX_TERSE_WORDS = 9;
export const SHORT_MESSAGE_CHARS = 420;
const FAR_AHEAD_DAYS = 240;
const ESSAY_CHARS = 2500;
const LONG_SENTENCE_CHARS = 110;

/** A piece cut from a long sentence can look like a bare name or an order without being one. */
const isCutFromProse = ({ clause, segment }: Note): boolean =>
  segment.message.medium === 'mail' &&
  segment.excerpt.text.length > Math.max(LONG_SENTENCE_CHARS, clause.text.length) &&
  !clause.leads.has('asking');

function isOnlyToday({ clause: { whens }, now }: Note): boolean {
  const { day: today } = now;
  return whens.every((when) => !hasClock(when) && !when.lastDay && when.day?.on(today) === today);
}

function isPartOfProgramme(note: Note, { things }: Gathering): boolean {
  const previous = things.at(-1);
  if (
    !previous ||
    previous.evidence < CONVINCING ||
    !previous.whens.some(hasDay) ||
    previous.first.clause.intent === 'task'
  )
    return false;
  const before = lastNoteOf(previous).segment;
  return (
    note.clause.isStatement &&
    !note.clause.whens.some(hasDay) &&
    before !== note.segment &&
    before.message === note.segment.message
  );
}

/** Opening hours, and what happens every day in any case. */
function isRoutine({ clause: { whens, title, isStatement } }: Note): boolean {
  if (
    isStatement &&
    whens.some(({ repeat, day, lastDay, dayCount }) => repeat?.unit === 'day' && !day && !lastDay && !dayCount)
  )
    return true;
  const fillsTheWeek = whens.some(
    ({ day, lastDay, repeat, end }) =>
      end && ((day?.form === 'weekday' && lastDay) || repeat?.unit === 'day' || (repeat?.weekdays?.length ?? 0) >= 5),
  );
  return fillsTheWeek && !RUNS_FOR_A_WEEK.test(title);
}

function isOver({ clause: { whens, text }, now }: Note): boolean {
  const { day: today, clock } = now;
  if (
    whens.some(
      ({ day, loose }) =>
        loose?.half === 'am' && day?.form === 'relative' && day.on(today) === today && clock > '12:00',
    )
  )
    return true;
  return (
    whens.length > 0 &&
    whens.every(({ day, lastDay = day, repeat }) => lastDay && !repeat && lastDay.on(today) < today) &&
    !DEADLINE.test(text)
  );
}

const FOR_DATED: Record<string, Sign> = {
  givesDay: [1, ({ clause }) => clause.whens.some(hasDay)],
  givesDate: [1, ({ clause }) => clause.whens.some(({ day }) => day?.form === 'date' || day?.form === 'dayOfMonth')],
  givesDateInBrief: [
    1,
    ({ clause, messageChars }) =>
      messageChars <= SHORT_MESSAGE_CHARS && clause.whens.some(({ day }) => day?.form === 'date'),
  ],
  givesClock: [2, ({ clause }) => clause.whens.some(hasClock)],
  namesOccasion: [2, ({ clause }) => clause.occasion || IS_CLOSURE.test(clause.title)],
  announces: [2, ({ clause }) => clause.intent === 'plan' || DEADLINE.test(clause.text)],
  isTerse: [
    2,
    ({ clause }) =>
      clause.intent === 'label' && wordsOf(clause.body).length <= MAX_TERSE_WORDS && !HAS_PRONOUN.test(clause.body),
  ],
  commands: [
    2,
    ({ clause }) => clause.intent === 'task' || clause.intent === 'prep' || clause.intent === 'instruction',
  ],
  invites: [
    2,
    ({ clause: { leads } }) =>
      leads.has('asking') || leads.has('proposing') || leads.has('inviting') || leads.has('announcing'),
  ],
  isListed: [2, isListed],
  echoesSubject: [
    1,
    (note, { subject }) => subject && subject !== note && sharedWords(subject.clause.title, note.clause.body) > 0,
  ],
  datesSubject: [1, (note, { subject, things }) => subject?.clause.occasion && subject !== note && things.length === 0],
  isLikelyLastYears: [
    -3,
    ({ clause, now }) =>
      clause.intent !== 'plan' &&
      clause.isStatement &&
      clause.whens.every(
        ({ day, start }) => !start && day?.form === 'date' && daysBetween(now.day, day.on(now.day)) > FAR_AHEAD_DAYS,
      ),
  ],
  isOnlyAWeek: [
    -2,
    ({ clause }) =>
      clause.intent !== 'task' && clause.whens.every((when) => when.day?.form === 'week' && !hasClock(when)),
  ],
  isCutFromProse: [-2, (note) => !note.clause.isStatement && isCutFromProse(note)],
  isNewsOfToday: [
    -2,
    (note) =>
      note.segment.message.medium === 'mail' &&
      note.clause.intent !== 'task' &&
      !note.clause.occasion &&
      !DEADLINE.test(note.clause.text) &&
      isOnlyToday(note),
  ],
  isLostInEssay: [
    -2,
    (note) =>
      note.messageChars > ESSAY_CHARS && !isListed(note) && !note.clause.whens.some(({ day }) => day?.form === 'date'),
  ],
  isSpeculation: [
    -2,
    ({ clause }) => clause.isStatement && /\b(?:may|might|would|could) (?!like|love|you|we)/.test(clause.body),
  ],
  writerActs: [
    -3,
    ({ clause, fromUser }) =>
      WRITER_ACTS.test(clause.body) &&
      !fromUser &&
      !(
        clause.whens.some(hasClock) &&
        /\b(?:your?|us|can)\b/i.test(clause.body) &&
        !/\bsend|\badvise/i.test(clause.body)
      ),
  ],
  isAsEver: [-4, ({ clause }) => /\bopen as (?:usual|normal)\b/i.test(clause.body)],
  writerResolves: [
    -3,
    (note) =>
      note.clause.leads.has('resolving') &&
      /^(?:\w+,? )?(?:i|we should be)\b/i.test(note.clause.text) &&
      !note.clause.leads.has('inviting') &&
      note.segment.message.medium !== 'note' &&
      !note.fromUser,
  ],
  writerIsAway: [
    -3,
    (note) => WRITER_ACTS.test(note.clause.body) && IS_CLOSURE.test(note.clause.body) && !note.fromUser,
  ],
  isOnlyAllowed: [-5, ({ clause }) => /^you (?:can|may)\b/i.test(clause.body)],
  othersAct: [-2, ({ clause }) => OTHERS_ACT.test(clause.body)],
  isHedged: [-2, ({ clause }) => HEDGED.test(clause.text)],
  timeIsAnAside: [-3, ({ clause }) => clause.timeIsAnAside && !clause.whens.some(({ day, start }) => day && start)],
  isPartOfProgramme: [-4, isPartOfProgramme],
  resumesProgramme: [
    -2,
    (note, gathering) =>
      isPartOfProgramme(note, gathering) && sharedWords(gathering.things.at(-1)?.title ?? '', note.clause.title) > 0,
  ],
};

const FOR_UNDATED: Record<string, Sign> = {
  commands: [
    2,
    ({ clause }) => (clause.intent === 'task' || clause.intent === 'prep') && startsWithTaskVerb(clause.title),
  ],
  asks: [
    1,
    ({ clause }) =>
      !clause.isStatement &&
      (clause.leads.has('asking') || (clause.whens.some(({ loose }) => loose) && clause.intent === 'task')),
  ],
  addsAnErrand: [
    1,
    ({ clause, segment }) =>
      segment.message.medium === 'chat' &&
      clause.intent === 'task' &&
      /^(?:(?:oh )?and|also|\w+(?: up| off)? (?:the|your|some))\b/i.test(clause.text),
  ],
  isOutOf: [3, ({ clause }) => /^we(?: need(?! to\b)|(?:'re| are) out of) (?:\S+ ?){1,4}$/i.test(clause.body)],
  isListedTask: [
    3,
    (note) =>
      isListed(note) && note.clause.intent === 'task' && note.segment.line.excerpt.text.length <= LONG_SENTENCE_CHARS,
  ],
  isListedUnderDay: [
    3,
    (note, { outline }) =>
      outline.over.get(note)?.day && (note.segment.role === 'entry' || note.clause.intent === 'task'),
  ],
  isUsersResolve: [
    2,
    (note) => note.clause.leads.has('resolving') && (note.fromUser || note.segment.message.medium === 'note'),
  ],
  writerResolves: [
    -2,
    (note) => note.clause.leads.has('resolving') && note.segment.message.medium !== 'note' && !note.fromUser,
  ],
  lacksObject: [
    -2,
    ({ clause }) => keyWordsOf(clause.title.replace(/^\S+/, '')).length === 0 && clause.intent !== 'label',
  ],
  asksForContact: [-2, (note) => ASKS_FOR_CONTACT.test(note.clause.body) && !isListed(note)],
  isHedged: [-2, ({ clause }) => HEDGED.test(clause.text)],
  followsCondition: [-3, ({ segment: { excerpt } }) => HEDGED.exec(excerpt.text.slice(0, 60))?.index === 0],
  isCutFromProse: [-2, isCutFromProse],
  isAmongMuchElse: [-0.5, ({ messageChars }) => messageChars > SHORT_MESSAGE_CHARS],
  isLostInEssay: [-2, ({ messageChars }) => messageChars > ESSAY_CHARS],
};

const LEAD_IN_FOLLOWS = pattern`^,? (?:i|we|remind|don'?t|can|could|please)\b`;
const OPENS_WITH_PRONOUN = pattern`^${SUBJECT}\b`;

/** Even the user's own words hold some that are no thing: "oh shoot, I have to…", "it's going to rain". */
function isPassingRemark(note: Note): boolean {
  const { clause, segment } = note;
  if (note.dated || clause.occasion || clause.intent === 'task' || (isListed(note) && clause.offset === 0))
    return false;
  const sharesLine = clause.text.length < segment.line.excerpt.text.length - 2 && !segment.excerpt.text.includes(';');
  const following = segment.excerpt.text.slice(clause.offset + clause.text.length).slice(0, 40);
  return (
    OPENS_WITH_PRONOUN.test(clause.body) ||
    (clause.isStatement && clause.text.endsWith('!')) ||
    (sharesLine &&
      (clause.intent === 'remark' ||
        clause.agrees ||
        /[!?]$/.test(clause.text) ||
        LEAD_IN_FOLLOWS.test(following) ||
        (!clause.text.includes(' ') && /^ (?!and|then)[a-z]/i.test(following))))
  );
}

/** "Ran the 10k this morning, 5:15 splits": with no verb or day of its own, a phrase shares its sentence's tense. */
function continuesThePast({ previous, segment, clause, messageChars }: Note): boolean {
  return (
    previous?.segment === segment &&
    previous.clause.intent === 'past' &&
    clause.intent === 'label' &&
    !clause.occasion &&
    (!clause.whens.some(hasDay) || messageChars > SHORT_MESSAGE_CHARS)
  );
}

/** How strongly a note's words say that it is something for the reader to do or attend. */
export function evidenceFor(note: Note, gathering: Gathering): number {
  const { clause, segment, dated, own } = note;
  if (!dated && (!clause.title || segment.role === 'subject')) return clause.leads.has('noting') ? POSSIBLE : 0;
  if (clause.leads.has('noting')) return CONVINCING;
  if (continuesThePast(note)) return 0;
  if (own) return isPassingRemark(note) || (segment.role === 'row' && isOver(note)) ? POSSIBLE : CONVINCING;
  if (isRoutine(note)) return 0;
  const points = Object.values(dated ? FOR_DATED : FOR_UNDATED).reduce(
    (sum, [worth, holds]) => sum + (holds(note, gathering) ? worth : 0),
    0,
  );
  // With no clock time, a subject line only sums up, and counts where the mail's body gives nothing.
  if (segment.role === 'subject')
    return clause.whens.some(hasClock) ? CONVINCING : Math.min(points - 4, CONVINCING - 1);
  if (isOver(note)) return clause.whens.some(hasClock) ? Math.min(points, POSSIBLE) : 0;
  const isExact = clause.whens.some(
    (when) => when.day && (hasClock(when) || (segment.message.quoted && clause.occasion)),
  );
  return isExact ? Math.max(points, POSSIBLE) : points;
}

/** Whether a thing is worth showing when the text gives nothing better. The longer the text, the likelier a stray date. */
export function isWorthAGuess({ evidence, first }: Thing): boolean {
  return (
    evidence >=
    (first.messageChars > SHORT_MESSAGE_CHARS && first.segment.role !== 'subject' ? CONVINCING - 0.5 : POSSIBLE)
  );
}

/** Whether a thing should be marked as a guess. In a long message, bare sufficiency is not enough to be sure. */
export function isAGuess({ evidence, first }: Thing): boolean {
  const isAmongMuchElse = !first.own && first.messageChars > SHORT_MESSAGE_CHARS && first.segment.role === 'sentence';
  return first.dated && evidence < CONVINCING + (isAmongMuchElse && !first.clause.leads.has('noting') ? 2 : 0);
}
