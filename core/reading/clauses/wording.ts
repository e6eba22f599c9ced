import type { Mention } from '../mentions/when';
import { anyOf, everyMatch, hasWordOutside, pattern, piece, TIME_MARK } from '../patterns';
import { namesEvent } from '../words/events';
import { AUXILIARY, CONJUNCTION, DETERMINER, EMPTY_WORDS, PLAIN_NAME, PREPOSITION, SUBJECT } from '../words/grammar';
import {
  AFTERTHOUGHT,
  ANNOUNCEMENT,
  ASKING,
  AUDIENCE,
  FIRST_WORD,
  GREETING,
  NOTING,
  NOTING_LINK,
  OPENER,
  PLACING,
  PLANNER,
  PROPOSING,
  RESOLVING,
} from '../words/lead-ins';
import { ATTEND_VERB, HAPPENS, NAME_LIKE_AN_ORDER, PAST_VERB, startsWithTaskVerb } from '../words/verbs';
import { markTimes } from './time-marks';

export type Lead = 'greeting' | 'announcing' | 'asking' | 'resolving' | 'noting' | 'proposing' | 'inviting' | 'opener';

/** A clause's words, with `TIME_MARK` in place of each date and time. */
export interface Wording {
  whole: string;
  /** What is left without lead-ins and afterthoughts. */
  body: string;
  leads: Set<Lead>;
  /** Who a notice says it is from: "Oak Dental: your check-up…". */
  sender?: string;
  /** Its time is a "by when", so it cannot be past. */
  isDeadline: boolean;
  form: 'command' | 'statement' | 'phrase';
}

const A_CALENDAR = piece`(?:the |your )?(?:cal[ae]nd[ae]rs?|diary|diaries)`;
const IN_PLANNER = everyMatch` ?\b(?:to|on|in|into|onto) (?:(?:my|our) (?:\w+ )?${PLANNER}|${A_CALENDAR})\b`;

const opening = (words: string): RegExp => pattern`^${words}(?![\w'&/]|-\w)`;
const NAME = piece`(?:(?:mr|mrs|ms|miss|dr)\.? )?[^\s,.!:§]+`;
const CLAUSE_START = piece`${FIRST_WORD}\b`;

/** "Sam and Jo," and "Mrs Ada Okafor:". */
const NAMES_BEFORE_A_PAUSE = piece`${NAME}(?: (?:and|&) \w+| ${NAME})?(?= ?[,!:-]|\.?$)`;
const PERSON_GREETED = piece`(?!${CLAUSE_START})(?:${NAMES_BEFORE_A_PAUSE}|${AUDIENCE}\b|${NAME}(?= ${CLAUSE_START}))`;
const MOVING_VERB = piece`(?:move|push|reschedule|change|shift|bump|switch)`;
const THE_DATE_OF = piece`the (?:date|time|day) (?:of|for)`;
const OPENS_A_REASON = piece`
  (?:due to|owing to|as|per|following|further to|because|since|given|in (?:view|light|order|preparation)|before i|although)`;

/** Tried in order, again and again, until none matches. */
const LEADS: [Lead, RegExp][] = [
  ['noting', opening(NOTING)],
  [
    'greeting',
    pattern`^(?:${GREETING}|(?:morning|afternoon|evening)(?=,| ${AUDIENCE}[,!])|morning(?= \w+[,!]))\b(?: ${PERSON_GREETED})?`,
  ],
  ['greeting', pattern`^(?:${AUDIENCE}(?:[,:]| -)|[a-z]+,$)`],
  ['announcing', opening(ANNOUNCEMENT)],
  ['asking', opening(ASKING)],
  ['proposing', opening(PROPOSING)],
  ['resolving', opening(RESOLVING)],
  ['inviting', opening(ATTEND_VERB)],
  ['opener', opening(OPENER)],
  [
    'opener',
    pattern`^${MOVING_VERB}(?: ${THE_DATE_OF})?(?= .{0,60}(?:\bto §|§ to\b))|^change ${THE_DATE_OF}(?= .{0,60}§)`,
  ],
  ['opener', pattern`^${OPENS_A_REASON}\b[^,§]{3,80}(?:,| -) `],
];

const ADDRESSEE = pattern`^@?[a-z]+(?: [\w-]+)?(?:,| -|:)? (?=(?:can|could|would|will) (?:you|u)\b|please \w|pls \w|need you|remind me)`;

const HAILS_A_GROUP = /^[a-z]+[^s]s!$/i;
const SENDER = pattern`^(?:\[([^\]§]{2,40})\]:?|([^:§]{2,44}):) (?=.)`;
const LEADING_TIME = pattern`^(?:[\s,:;!.*>•|)\]-]|§)+`;
const LINK_AFTER_NOTING = opening(NOTING_LINK);
const PLACES = pattern`^${PLACING} (?!(?:of|for|is|up)\b)`;
const PLACES_ANYTHING = pattern`^(?:(?:add|schedule|set(?: up)?|create)\b|(?:make|put|fix) an? (?:meeting|appointment))`;
const AFTERTHOUGHTS = pattern`(?:[\s,.!?-]{1,4}${AFTERTHOUGHT})+$`;

const SO_THAT = piece`so(?= that| ${SUBJECT}\b| the\b| no)`;
const REASON_OR_CONDITION = anyOf`because, cos, coz, cuz, if, unless, since, otherwise, as(?= § is), due to, owing to`;
const RELATIVE_WORD = anyOf`which, who(?=m| ), where, when, while, whether`;
/** "Before we leave", but not "before lunch". */
const WORD_BEFORE_A_CLAUSE = piece`(?:as|that|before|after|once|until|and|what|how)(?= (?:${SUBJECT}|is|are|will)\b )`;
const SUBORDINATE = pattern`
  ,? \b(?:${SO_THAT}|${REASON_OR_CONDITION}|${RELATIVE_WORD}|but|${WORD_BEFORE_A_CLAUSE})\b(?!$)`;

const SHORTENED_VERB = piece`'(?:ll|re|ve|m)\b|(?<=\b(?:it|that|there|he|she))'s\b`;
export const FINITE_VERB = pattern`
  (?:^| )(?<!\b(?:to|a|the|trash|of) )(?:${AUXILIARY}|(?<=\S )(?:${HAPPENS}|needs? to be))\b(?!['-])|${SHORTENED_VERB}`;

export const PRONOUN_SUBJECT = pattern`^(?:§ )?${SUBJECT}(?= (?!§)|$)(?<!^IT)`;

const NOUN_OR_ADJECTIVE = piece`(?!(?:${DETERMINER}|${SUBJECT}|me|us|him|them|sure)\b)[^\s§]+`;
const NOUN_THEN_VERB = pattern`^(?:§ )?(?:${NOUN_OR_ADJECTIVE} ){1,3}(?:§ )?(?:is|are|was|will|has|must|should|starts|moved)\b`;

const NOT_A_VERB = piece`(?!${PAST_VERB} |got |${CONJUNCTION} |${PREPOSITION} |half |under |behind )`;
/** A verb that the lists lack still shows by its object: "oil the gate". */
const WORD_WITH_OBJECT = pattern`^(?:§ )?${NOT_A_VERB}([a-z]{3,})(?<!ing|ed|ly|s) (?:the|my) [a-z]+(?: [a-z]+)?(?: §)?$`;

/** "Order of service", "Order #123". */
const NOUN_WITH_DETAIL = piece`\w+ (?:of\b|#|[\d-]{6,20}$)`;
/** "Order date:". */
const FIELD_LABEL = piece`\w+(?: \w+)? (?:id|date|number|type|name) ?:`;
const NOT_AN_ORDER = pattern`^\W*(?:${NOUN_WITH_DETAIL}|${NAME_LIKE_AN_ORDER}\b|back (?!up)|do (?:you|u|we|i|they)\b|${FIELD_LABEL})`;

const END_OF_HEAD = pattern`[,(](?<=§.)| [-(]|,(?= ${AUXILIARY} )(?<=^[^,]{0,80},)`;

function upTo(end: RegExp, words: string): string {
  const index = words.search(end);
  return index < 0 ? words : words.slice(0, index);
}

/** The words before any "because…", "if…" or "which…". */
export function mainPartOf(words: string): string {
  return upTo(SUBORDINATE, words);
}

const PASSES_SOMETHING_ON = /^(?:tell|ask|remind|check|confirm|text)\b/i;
const FORBIDS = /^(?:don'?t|do not) /i;

function formOf(words: string, leads: Set<Lead>): Wording['form'] {
  const main = mainPartOf(words);
  const isTold = PASSES_SOMETHING_ON.test(main);
  if (
    (startsWithTaskVerb(main) || isNamed(WORD_WITH_OBJECT.exec(main)?.[1] ?? '')) &&
    !NOT_AN_ORDER.test(main) &&
    (isTold || leads.has('asking') || !NOUN_THEN_VERB.test(main))
  )
    return 'command';
  if (FORBIDS.test(main)) return 'command';
  const head = upTo(END_OF_HEAD, main);
  return FINITE_VERB.test(head) || PRONOUN_SUBJECT.test(head) ? 'statement' : 'phrase';
}

const IS_PLAIN_NAME = pattern`^\W*${PLAIN_NAME}\W*$`;

export function isNamed(words: string): boolean {
  return hasWordOutside(EMPTY_WORDS, words) || IS_PLAIN_NAME.test(words);
}

function withoutAddressee(words: string): string {
  const rest = words.replace(ADDRESSEE, '');
  return rest === words || startsWithTaskVerb(words) || namesEvent(words.slice(0, words.indexOf(' '))) ? words : rest;
}

function withoutLeadIns(words: string, leads: Set<Lead>): string {
  let rest = words;
  let linksLeft = 0;
  let startsWithTime = false;
  for (;;) {
    const time = LEADING_TIME.exec(rest)?.[0] ?? '';
    startsWithTime ||= time.includes(TIME_MARK);
    const start = rest.slice(time.length);
    const [lead, leadIn] = LEADS.find(([, candidate]) => candidate.test(start)) ?? [];
    rest = leadIn || linksLeft > 0 ? start.replace(leadIn ?? LINK_AFTER_NOTING, '') : withoutAddressee(start);
    if (rest === start) return startsWithTime ? `${TIME_MARK} ${rest}` : rest;
    if (lead) leads.add(lead);
    linksLeft = lead === 'noting' ? 2 : linksLeft - 1;
  }
}

const READS_AS_AN_ORDER = /^\w+ (?:the|an?|my)\b|^(?:ask|tell|call|text|e-?mail|remind)\b/i;
const SPEAKS_TO_A_CUSTOMER = /\byour\b|^thank/i;

/** `mentions` have offsets into `text`. */
export function wordingOf(text: string, mentions: Mention[]): Wording {
  const whole = markTimes(text, mentions).replace(/[\s.!]+$/, '');
  const leads = new Set<Lead>(HAILS_A_GROUP.test(text) ? ['greeting'] : []);
  const unplaced = whole.replace(IN_PLANNER, '');
  let body = withoutLeadIns(unplaced, leads);

  const label = SENDER.exec(body);
  let sender: string | undefined;
  if (label && !READS_AS_AN_ORDER.test(label[0]) && formOf(label[0], leads) !== 'statement') {
    const innerLeads = new Set<Lead>();
    const notice = withoutLeadIns(body.slice(label[0].length), innerLeads);
    if (
      isNamed(notice) &&
      (innerLeads.size > 0 || SPEAKS_TO_A_CUSTOMER.test(notice) || formOf(notice, innerLeads) === 'statement')
    ) {
      [sender, body] = [label[1] ?? label[2], notice];
      innerLeads.forEach((lead) => leads.add(lead));
    }
  }

  const time = LEADING_TIME.exec(body)?.[0] ?? '';
  const placing = PLACES.exec(body.slice(time.length));
  const placed = body.slice(time.length + (placing?.[0].length ?? 0));
  const isScheduled =
    body.includes(TIME_MARK) &&
    PLACES_ANYTHING.test(body.slice(time.length)) &&
    (namesEvent(placed) || /^['"]/.test(placed)) &&
    !/\bby\b/i.test(text);
  if (placing && (unplaced !== whole || (isScheduled && formOf(body, leads) !== 'statement'))) {
    body = withoutLeadIns(time + placed.replace(LINK_AFTER_NOTING, ''), leads);
    leads.add('noting');
  }
  body = body.replace(/[\s.,!?]+$/, '').replace(AFTERTHOUGHTS, '');
  const isDeadline = mentions.some(
    ({ start, when }) => when.day && text.endsWith(' by ', text.endsWith('the ', start) ? start - 4 : start),
  );
  return { whole, body, leads, sender, isDeadline, form: formOf(body, leads) };
}
