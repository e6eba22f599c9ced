import { anyOf, pattern, piece } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { GREETING } from '@/core/reading/words/lead-ins';
import { STREET } from '@/core/reading/words/look-alikes';
import {
  DETAIL_LABEL,
  NAME_LABEL,
  OPENING_HOURS,
  PREP_LABEL,
  SIGN_OFF,
  WHEN_LABEL,
} from '@/core/reading/words/messages';
import { PREP_VERB, REMEMBER } from '@/core/reading/words/verbs';

// The wording of printed matter, beyond what the core reader knows of typed text.

export const LABEL = anyOf`
  ${WHEN_LABEL}, ${NAME_LABEL}, ${DETAIL_LABEL}, ${PREP_LABEL}, flight( no\.?| number)?, train, coach, destination, origin, boards, gate closes,
  fare, section, row, screen, class, group, zone, pet, re, for, doctor, dentist, clinic, department, appointment, (entry|start|show|arrival) ?time, valid( on)?,
  check[ -]?(in|out), rsvp( by| to)?, bring, wear`;

export const SALUTATION = pattern`^(?:${GREETING}\b|to (?:all|the) (?:residents|parents|families|staff|members))(?: (?:mrs?|ms|dr|prof)\.)?[^.?\d]{0,40}(?:\d [^.?\d]{0,20})?\.?$`;

export const SIGNS_OFF = pattern`^${SIGN_OFF}[,.!]?$`;

const DONE_TO_PAPER = anyOf`
  sold, issued, printed, purchased, ordered, posted, published, paid, generated, packed, established, since`;

const DATE_OF_RECORD = anyOf`
  ${DONE_TO_PAPER}(?=( on| at)?:? (\d|${WEEKDAY}\b|${MONTH}\b)), booked on, last (updated|seen|visit|service|appointment),
  (order|issue|invoice|statement|bill|booking|purchase) date, date of (birth|issue), d\.?o\.?b`;

const DATE_NOT_IN_FORCE = anyOf`
  (previous|original|old) (date|time|appointment), (rain|wet weather|reserve) date,
  ((postponed|moved|rescheduled|changed) from|originally|instead of|was)(?!.* (to|now) )`;

const MASTHEAD = anyOf`(issue|vol|volume)\.? (no\.? )?\d+, newsletter(?!.*\b(by|due|deadline)\b)`;

const BUSINESS_HOURS = anyOf`
  ${OPENING_HOURS}, (opening|office|business|store|support) (hours|times), ^(\w+ )?(hours|timings)(?=:.*(,|day)),
  (?<=^|\W )open:? (daily|every|weekdays|7 days|(mon|tue|wed)\w* ?(-|to) ?${WEEKDAY}),
  ^${WEEKDAY}s?:? closed$, ^closed (on )?${WEEKDAY}$`;

/** Marks a date or time that tells of the paper or the business, and of no plan. */
export const PAPERWORK = pattern`
  (?:^|[\W\d] )(?:${DATE_OF_RECORD}|${DATE_NOT_IN_FORCE})\b|\b(?:${MASTHEAD}|${BUSINESS_HOURS})\b`;

export const HOURS_CAPTION = pattern`^(?:(?:[a-z]+ ){0,2}hours|(?:we are |we're )?open|opening times|(?:no )?parking)\W*$`;

const WEB_ADDRESS = piece`@\w+\.|\bwww\b|\.(?:com|org|net|co\.uk)\b`;
const PHONE_NUMBER = piece`\d{3}[ )-]+\d{3}[ -]?\d{3}`;
const STREET_ADDRESS = piece`^\W*\d[\d/-]*[a-z]? (?:[a-z']+ ){1,3}${STREET}\b`;

export const CONTACT = pattern`${WEB_ADDRESS}|${PHONE_NUMBER}|${STREET_ADDRESS}`;

/** A line that ends in a price, or in a time that looks like one. */
export const PRICE = pattern`(?<!(?:\b(?:at|to|from|by|${WEEKDAY}|${MONTH})|-) ?)(?<![\d.])\d+\.\d\d$`;

/** The OCR has no pound sign, so only the word before it tells such an amount from a time. */
export const NAMES_AN_AMOUNT = pattern`\b${anyOf`fares?, prices?, costs?, fees?, total, deposit, adults?, child, concessions?`}:? $`;

/** These label the times within one event or journey. */
export const STAGE_OF_EVENT = pattern`\b(?:doors?|gates?|check[ -]?in|starts?|show|ends?|return\w*|finish\w*|depart\w*|arriv\w+|board\w+)\b`;

export const PREP = pattern`(?:^|[.!:] |\b(?:please|should|must|to|child|children|kindly) )(?:${PREP_VERB}|${REMEMBER})\b|^${PREP_LABEL}(?::|$)`;

export const DEADLINE = pattern`\b(?:r\.?s\.?v\.?p|reply|respond|regrets|regist\w+|sign[ -]?ups?|due|deadline|clos(?:es?|ing)|expires?|on sale|by|before)\b`;

/** A line that ends in one of these runs on. */
export const UNFINISHED = pattern`(?:[&@-]|\b${anyOf`an, the, of, to, at, on, in, by, and, or, with, for, from, your, our, is, are, be, will, until, between, due, next, this`})$`;

export const leadsOn = (text: string): boolean => text.endsWith(':') || UNFINISHED.test(text);

/** A line that starts with one of these carries on from the line above. */
export const CARRIES_ON = pattern`^(?:[&@]|${anyOf`of, to(?! ?do\b|:), at, on, by, and, with(?!:), for(?!:), from(?!:), until, due, about, before, after, re(?!:)`}\b)`;
