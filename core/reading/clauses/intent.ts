import type { When } from '../mentions/when';
import { anyOf, pattern, piece, TIME_MARK } from '../patterns';
import { CLOSURE, namesEvent } from '../words/events';
import { PREPOSITION } from '../words/grammar';
import {
  AGREEMENT,
  BOILERPLATE,
  BOOKING_DETAIL,
  CALLED_OFF,
  CORRECTING,
  DECLINING,
  MOVED,
  NOTHING_ON,
  OPENING_HOURS,
  SIGN_OFF,
  SMALL_TALK,
} from '../words/messages';
import { DONE, HAPPENS, INSTRUCTION_VERB, PAST_VERB, PREP_VERB, REMEMBER, REQUIRED } from '../words/verbs';
import { isNamed, mainPartOf, type Wording } from './wording';

/**
 * What a clause does. A `label` is a bare name such as "Dentist"; a `plan` is a sentence that announces something;
 * a `remark` is any other sentence.
 */
export type Intent =
  | 'boilerplate'
  | 'smallTalk'
  | 'past'
  | 'detail'
  | 'cancellation'
  | 'refusal'
  | 'prep'
  | 'instruction'
  | 'task'
  | 'plan'
  | 'label'
  | 'remark';

const has = (words: string): RegExp => pattern`(?:^|\b)${words}(?!\w)`;

const IS_BOILERPLATE = has(`(?:${BOILERPLATE}|${OPENING_HOURS})`);
const IS_FREE_DAY = pattern`^(?:§\W+${NOTHING_ON}|§: ?-{1,3}|nothing)$`;
const IS_BOOKING_DETAIL = pattern`^${BOOKING_DETAIL}`;

const EARLIER_TALK = piece`(?:conversation|discussion|talk|chat|call|meeting|e-?mail|letter|message)s?`;
/** "Further to our call on Monday". */
const FURTHER_TO_A_TALK = piece`^(?:(?:as )?per|further to|following|as a)\b[^,§]{0,50}\b${EARLIER_TALK} §[^§]*$`;
const AS_DISCUSSED = piece`^as (?:we |i )?(?:discussed|mentioned|agreed|promised|announced)`;
const AT_AN_OCCASION = piece`(?: (?:in|at|during)(?: \w+){0,2})?`;
const REFERS_TO_EARLIER_TALK = pattern`${FURTHER_TO_A_TALK}|${AS_DISCUSSED}${AT_AN_OCCASION} §(?: \w+)?$`;

const GIVES_A_REASON = pattern`^(?:due to|owing to|because of) [^,]*§$`;
const IS_SMALL_TALK = pattern`^(?:§ )?(?:${SMALL_TALK}\b|${SIGN_OFF}(?:,(?: \w+){0,2})?$)`;
const IS_AGREEMENT = pattern`(?:^|[,!-] )(?:${AGREEMENT})(?!\w)`;
const IS_CALLED_OFF = has(CALLED_OFF);
const IS_DECLINED = has(DECLINING);

const APOLOGY = piece`(?:so |ah |oh )?(?:sorry|afraid|sadly|unfortunately)\b`;
const WE_ARE = piece`(?:i|we)(?:'?m|'re| am| are)`;
const IS_AN_EXCUSE = pattern`^(?:${APOLOGY}.{0,12}\b${WE_ARE} (?!running|late)|§ ${WE_ARE} (?:in|at|away|out|working)\b)`;

const IS_MOVED = has(MOVED);
const IS_CORRECTED = pattern`(?:^|\b)${CORRECTING}(?!\w)|^\* ?§|^(?:sorry|oops|no),? (?:(?:\w+ ){0,2}it'?s )?§`;
const IS_CLOSURE = has(CLOSURE);
const GIVES_NEW_TIME = pattern`\b(?:${MOVED}|now)(?: \w+){0,3} ?§`;
const IS_CONDITIONAL = pattern`^(?:if|should you|in case|in the event)\b|\b(?:may|might|could) be (?:cancel|postpone)`;

/** "Went", but not "was hoping" or "lost property". */
const LISTED_PAST_VERB = piece`\b${PAST_VERB}\b(?! (?:to|wondering|thinking|hoping|going|property|and found|(?<!went )off)\b)`;
const HAS_BEEN_DONE = piece`\b(?:has|have|'ve) (?:now |already |just )?(?:been )?(?:successfully )?${DONE}\b`;
const ISSUED_ON = piece`\b(?:placed|posted|issued|ordered|purchased|printed) §`;
/** "The class painted the fence". */
const PAST_VERB_WITH_OBJECT = piece`(?<=\w \w+ |ly )(?<!\b(?:be|get|been|and) )\w{3,}[^e]ed (?:the|an?|his|her|their|that)\b`;
/** Past in form, but about what is to come: "we agreed on Friday". */
const PLANNING_VERB = piece`(?:ne|want|wonder|ask|agre|decid|promis|plann|reserv|offer|suggest)ed`;
/** "We walked". */
const PRONOUN_WITH_PAST_VERB = piece`\b(?:i|we|you|he|she|they) (?:just |also )?(?!${PLANNING_VERB})\w{2,}[^e]ed\b`;
const GOT = piece`^got (?:the|\d+)\b|\bgot (?:in|home|back|up)\b`;
const IS_PAST = pattern`
  ${LISTED_PAST_VERB}|${HAS_BEEN_DONE}|\balready\b|${ISSUED_ON}|${PAST_VERB_WITH_OBJECT}|${PRONOUN_WITH_PAST_VERB}|${GOT}`;

const ALSO_AN_ADJECTIVE = pattern`^${anyOf`left, lost, paid, signed, missed, completed, finished, called, sent, saw, met`}(?! §)`;
const LOOKS_AHEAD = pattern`\b${anyOf`
  will, is, are, am, be, need, needs, (?<!was )due, ${MOVED}(?! (house|in|out|here)), booked, scheduled, invited,
  arranged, confirmed`}\b|'(?:ll|re|m)\b|\bit's\b`;

/** "All pupils are asked to". */
const SOMEONE_SHOULD = piece`
  (?:\S+ ){1,4}(?:should|must|needs? to|ha(?:ve|s) to|are to|can|may|(?:asked|welcome|free|invited|encouraged) to)`;
const IS_PREP = pattern`^(?:§ )?(?:${SOMEONE_SHOULD} (?:also |all )?)?${PREP_VERB}\b(?! (?:it )?(?:forward|up)\b)`;

const ATTENDEE = piece`(?:you|they|he|she|(?:all |your |each )?(?:child|children|kids|students?|pupils?|players?))`;
const NEEDS_THINGS = pattern`^${ATTENDEE}(?:'ll| will)? (?:also )?needs? (?!to\b)`;

const A_FEW_THINGS = piece`^(?!no |action|volunteers|help|booking|registration|rsvp|attendance)(?:[\w'&]+,? ){1,5}`;
const IS_REQUIRED = pattern`${A_FEW_THINGS}${REQUIRED}\)?$`;
/** "Shin pads please". */
const IS_ASKED_FOR = pattern`^(?!${PREPOSITION} )${A_FEW_THINGS}(?:please|pls)\)?$`;
const IS_REMEMBERED = pattern`\b${REMEMBER} (?!to\b|that\b|about\b)`;
const IS_INSTRUCTION = pattern`^${INSTRUCTION_VERB}\b`;
const ANNOUNCES = pattern`
  \b${anyOf`
    ${HAPPENS}, due, deadline, held, start, begin, open, close, resume, reopen, expire, renew, pencill?ed, coming, come,
    arriv\w+, lands?, deliver\w*, collect\w*, visit\w*, meet, needs?, must, required, shut, off, unavailable, interrupted,
    suspended, ready, invited?, going (to|on|ahead), attend, should be, play(ing)?`}\b
  |^(?!(?:i|we|he|she|they)\b).*(?:\b(?:is|are|be)|'s)(?: still| now| on)* §|^§ (?:is|will be) `;

function isPast({ body, form, leads, isDeadline }: Wording, whens: When[]): boolean {
  const isAhead = whens.some(({ day, minutesFromNow }) => day?.form === 'tomorrow' || day?.week || minutesFromNow);
  if (whens.length > 0 && whens.every(({ day }) => day?.form === 'past')) return form !== 'command';
  if (form === 'command' || isAhead || isDeadline || leads.has('noting')) return false;
  const whole = mainPartOf(body.replace(/\(.*?\)/g, ''));
  // Of two joined statements, the one with the time in it decides.
  const parts = whole.includes(' and ') ? whole.split(' and ') : [];
  const main = parts.find((part) => part.includes(TIME_MARK) && part.search(IS_PAST) > 0) ?? whole;
  const verb = IS_PAST.exec(main);
  // In a bare name, a past form after the first word describes a noun: "MRI left knee".
  return (
    verb !== null &&
    !LOOKS_AHEAD.test(main) &&
    (form === 'statement' || verb.index === 0 || !ALSO_AN_ADJECTIVE.test(main.slice(verb.index)))
  );
}

const ASKS_TO_CALL_OFF = pattern`^(?:(?:cancel|postpone)\W*$|(?:cancel|postpone|reschedule|rearrange|move) our\b)`;
const THERE_IS_NONE = pattern`^(?:\W*there (?:is|will be) |\W*there's |\W*)no `;
const IS_NOT_CANCELLED = pattern`\bnot (?:been )?cancel`;
/** "Scrap that" and "Practice cancelled" call something off, where "cancel the milk" is a thing to do. */
const ORDER_THAT_CALLS_OFF = pattern`^\w+ (?:that|it)(?: off)?(?: §| then| for now)?$|(?:cancell?ed|postponed)\W*$`;
const POSTPONED_WITHOUT_DATE = pattern`postponed(?! (?:to|until|till|from))`;

function saysItIsOff({ body, form }: Wording): boolean {
  if (THERE_IS_NONE.test(body) && !IS_CLOSURE.test(body))
    return namesEvent(body.split(/\bno /i)[1]?.split(' ', 3).join(' ') ?? '') || IS_CALLED_OFF.test(body);
  return (
    IS_CALLED_OFF.test(body) && !IS_NOT_CANCELLED.test(body) && (form !== 'command' || ORDER_THAT_CALLS_OFF.test(body))
  );
}

function isCalledOff(wording: Wording): boolean {
  const { whole, body } = wording;
  if (ASKS_TO_CALL_OFF.test(body)) return IS_CALLED_OFF.test(whole);
  return (
    saysItIsOff(wording) && !IS_CONDITIONAL.test(body) && !GIVES_NEW_TIME.test(body.replace(POSTPONED_WITHOUT_DATE, ''))
  );
}

export function agrees({ whole }: Wording): boolean {
  return IS_AGREEMENT.test(whole);
}

/** Whether the words change a time that was given before. */
export function changesPlan({ whole }: Wording): boolean {
  return IS_MOVED.test(whole) || IS_CORRECTED.test(whole);
}

type Test = (wording: Wording, whens: When[]) => boolean;

const SETS_EXPIRY = /\bexpires?\b/i;
const HAVING_BEEN = anyOf`visiting, coming, attending, shopping, dining, staying, calling, donating`;
/** Unlike "thanks for booking", these look back, whatever time they give. */
const LOOKS_BACK = pattern`^(?:congrat|well done|thank(?:s| you) for ${HAVING_BEEN})`;

/** The first that holds is the clause's intent. */
const INTENTS: [Intent, Test][] = [
  [
    'boilerplate',
    ({ whole, leads }, whens) =>
      !leads.has('noting') &&
      IS_BOILERPLATE.test(whens.some(({ start }) => start) ? whole.replace(/attached/i, '') : whole),
  ],
  ['detail', ({ whole }, whens) => IS_FREE_DAY.test(whole) || (whens.length === 0 && IS_BOOKING_DETAIL.test(whole))],
  // A sign-in code's few minutes are no deadline.
  ['detail', ({ whole }, [when]) => SETS_EXPIRY.test(whole) && (when?.minutesFromNow ?? Infinity) <= 30],
  ['detail', ({ whole, form }) => form === 'phrase' && GIVES_A_REASON.test(whole)],
  ['cancellation', isCalledOff],
  ['refusal', ({ whole, form }) => form !== 'command' && IS_DECLINED.test(whole.split(/\bif\b/i, 1)[0] ?? '')],
  [
    'smallTalk',
    ({ body, leads }, whens) =>
      IS_SMALL_TALK.test(body) && !leads.has('noting') && !whens.some(({ start }) => start && !LOOKS_BACK.test(body)),
  ],
  ['past', isPast],
  ['refusal', ({ whole }, whens) => IS_AN_EXCUSE.test(whole) && !whens.some(({ start }) => start)],
  ['past', ({ whole }) => REFERS_TO_EARLIER_TALK.test(whole)],
  ['prep', ({ body }) => IS_PREP.test(body) || NEEDS_THINGS.test(body) || IS_REQUIRED.test(body)],
  [
    'prep',
    ({ whole, body, form }, whens) =>
      (IS_REMEMBERED.test(whole) || IS_ASKED_FOR.test(whole)) &&
      form === 'phrase' &&
      whens.length === 0 &&
      isNamed(body),
  ],
  ['instruction', ({ body, leads }) => IS_INSTRUCTION.test(body) && !leads.has('resolving') && !leads.has('proposing')],
  [
    'task',
    ({ form, leads, body }) =>
      (form === 'command' && isNamed(body)) ||
      (form === 'phrase' && (leads.has('asking') || leads.has('resolving')) && !leads.has('inviting')),
  ],
  ['label', ({ form }) => form === 'phrase'],
  ['remark', ({ body }) => IS_CONDITIONAL.test(body)],
  ['plan', ({ body }) => ANNOUNCES.test(body) || IS_CLOSURE.test(body) || IS_MOVED.test(body)],
];

export function intentOf(wording: Wording, whens: When[]): Intent {
  return INTENTS.find(([, holds]) => holds(wording, whens))?.[0] ?? 'remark';
}

/** Whether a clause with this intent can never be a thing to do. */
export function isIdle(intent: Intent): boolean {
  return intent === 'boilerplate' || intent === 'smallTalk' || intent === 'past' || intent === 'detail';
}
