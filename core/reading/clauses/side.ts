import { hasClock, hasDay } from '../mentions/when';
import { pattern, piece, TIME_MARK } from '../patterns';
import { NAMED_VENUE, namesEvent, STEP_OF_OCCASION } from '../words/events';
import { AUXILIARY, DETERMINER, PREPOSITION } from '../words/grammar';
import { startsWithTaskVerb } from '../words/verbs';
import { changesPlan, type Intent, intentOf, isIdle } from './intent';
import { headOf, type Stretch } from './stretch';
import { isNamed, wordingOf } from './wording';

/** What can be seen of the words on one side of a joint. */
export interface Side {
  intent: Intent;
  named: boolean;
  event: boolean;
  /** One word that may be an outing or only its place: "gym". */
  venue: boolean;
  day: boolean;
  clock: boolean;
  dated: boolean;
  repeats: boolean;
  startsWithTime: boolean;
  endsWithTime: boolean;
  /** It is, or follows, the start of a day's list: "Monday: bank, vet". */
  inDayList: boolean;
  lowerCase: boolean;
  /** It opens with a preposition, a label or a verb with no subject, so it adds to what went before. */
  dependent: boolean;
  /** A verb with an object of its own: "post the parcel", not "post it". */
  fullCommand: boolean;
  bareVerb: boolean;
  /** It has a lead-in or a determiner, so its first word is surely a verb. */
  surelyCommand: boolean;
  statement: boolean;
  changes: boolean;
  /** It opens with "let's" or the like; `proposes` also holds for any question about a time. */
  suggests: boolean;
  proposes: boolean;
}

const DETAIL_FIELD = piece`(?:location|venue|where|room|ref|time|date):`;
const ADDS_DETAIL = pattern`^[§\s]*(?:${PREPOSITION}(?![\w-])|@|(?:which|who|where|or|if|as|including|vs?)\b|${DETAIL_FIELD})`;

const ENDING_VERB = piece`(?:(?:return|finish|end|last|extend|continue?)(?:e?s|ing)?|runs|(?<=will )run|arriv(?:es|ing)|be|get(?:s|ting)?)`;
/** "Returning to school at 3". */
const COMES_BACK_AT = piece`(?:(?:will )?${ENDING_VERB} )(?:back |home |to \w+ |at school )*§`;
const LACKS_SUBJECT = pattern`^(?:${AUXILIARY} (?:be|also|now|arrive|\w+ed|§|in|at|on|due)\b|${COMES_BACK_AT})`;

const IS_A_STEP = pattern`^${STEP_OF_OCCASION}\b`;
const LEANS_BACK = pattern`^\W*\w+ (?:it|them|him|her(?! \w)|one(?! \w)|back|there|up with|at|outside|by)\b|^\W*meet in\b`;
const VERB_ALONE = pattern`^\W*[\w-]+(?: up| out| in| off)?(?:\W*$| §,)`;
const VERB_THEN_DETERMINER = pattern`^\w+ (?:\w+ )?${DETERMINER}\b`;

export function sideOf(stretch: Stretch): Side {
  const { text, mentions } = headOf(stretch);
  const wording = wordingOf(text, mentions);
  const { whole, body, leads } = wording;
  // "Email Ines and Paolo the slides": a capital within a sentence marks a name, not a verb that the lists lack.
  const opensWithName = stretch.offset > 0 && /^[A-Z][a-z]+ (?:the|my) /.test(text) && !startsWithTaskVerb(text);
  const form = opensWithName && wording.form === 'command' ? 'phrase' : wording.form;
  const whens = mentions.map(({ when }) => when);
  const day = whens.some(hasDay);
  const clock = whens.some((when) => hasClock(when) || (when.loose?.half && !day));
  const lacksSubject = LACKS_SUBJECT.test(whole);
  const bareVerb = form === 'command' && VERB_ALONE.test(body);
  const isAsked = leads.has('asking') || leads.has('resolving') || leads.has('noting');
  return {
    intent: intentOf(wording, whens),
    named: isNamed(body),
    event: namesEvent(body.replace(NAMED_VENUE, '')),
    venue: NAMED_VENUE.test(`the ${body}`),
    day,
    clock,
    dated: day || clock,
    repeats: whens.some(({ repeat }) => repeat),
    startsWithTime: whole.startsWith(TIME_MARK),
    endsWithTime: whole.endsWith(TIME_MARK),
    inDayList: !clock && whole.startsWith(`${TIME_MARK}:`),
    lowerCase: /^[a-z]/.test(text),
    dependent:
      lacksSubject ||
      /^(?:which|who) /i.test(text) ||
      (IS_A_STEP.test(body) && !day && clock) ||
      (form !== 'statement' && ADDS_DETAIL.test(body)),
    fullCommand: form === 'command' && !bareVerb && (!LEANS_BACK.test(body) || leads.has('noting')),
    bareVerb,
    surelyCommand: !lacksSubject && (isAsked || (form === 'command' && VERB_THEN_DETERMINER.test(body))),
    statement: form === 'statement' && !lacksSubject,
    changes: changesPlan(wording),
    suggests: leads.has('proposing'),
    proposes: leads.has('proposing') || (text.endsWith('?') && (day || clock)),
  };
}

/** Two sides as one, without reading their words again. */
export function joined(left: Side, right: Side): Side {
  return {
    ...(left.named || isIdle(left.intent) ? left : right),
    event: left.event || right.event,
    day: left.day || right.day,
    clock: left.clock || right.clock,
    dated: left.dated || right.dated,
    startsWithTime: left.startsWithTime || (!left.named && right.startsWithTime),
    endsWithTime: right.endsWithTime,
    ...(left.bareVerb && right.named && { bareVerb: right.bareVerb, fullCommand: right.fullCommand }),
  };
}
