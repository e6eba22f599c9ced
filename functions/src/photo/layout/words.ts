import { anyOf, pattern } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { GREETING } from '@/core/reading/words/lead-ins';
import { STREET } from '@/core/reading/words/look-alikes';
import { DETAIL_LABEL, NAME_LABEL, OPENING_HOURS, PREP_LABEL, WHEN_LABEL } from '@/core/reading/words/messages';
import { PREP_VERB, REMEMBER } from '@/core/reading/words/verbs';

// The wording of printed matter, beyond what the core reader knows of typed text.

export const LABEL = anyOf`
  ${WHEN_LABEL}, ${NAME_LABEL}, ${DETAIL_LABEL}, ${PREP_LABEL}, flight( no\.?| number)?, train, coach, destination, origin, boards, gate closes,
  section, row, screen, class, group, zone, pet, re, for, doctor, dentist, clinic, department, appointment, (entry|start|show|arrival) ?time, valid( on)?,
  check[ -]?(in|out), rsvp( by| to)?, bring, wear`;

export const SALUTATION = pattern`^(?:${GREETING}\b|to (?:all|the) (?:residents|parents|families|staff|members))[^.?]{0,50}$`;

/** Dates and times that tell of the paper or the business, and of no plan. */
export const PAPERWORK = pattern`
  (?:^|[\W\d] )${anyOf`sold, issued, printed, purchased, ordered, posted, published, paid, generated, booked on, last (updated|seen|visit|service|appointment), (previous|original|old) (date|time|appointment), packed, (rain|wet weather|reserve) date, established, since, (order|issue|invoice|statement|bill|booking|purchase) date, date of (birth|issue), d\.?o\.?b`}\b
  |\b(?:issue|vol|volume)\.? (?:no\.? )?\d|\bnewsletter\b|\b${OPENING_HOURS}\b|\b(?:opening|office|business|store|support) (?:hours|times)\b
  |(?:^|\W )open:? (?:daily|every|weekdays|7 days|(?:mon|tue|wed)\w* ?(?:-|to\b))`;

export const HOURS_CAPTION = pattern`^(?:(?:[a-z]+ ){0,2}hours|(?:we are |we're )?open|opening times|(?:no )?parking)\W*$`;

export const CONTACT = pattern`@\w+\.|\bwww\b|\.(?:com|org|net|example|co\.uk)\b|\d{3}[ )-]+\d{3}[ -]?\d{3}|^\W*\d[\d/-]*[a-z]? (?:[a-z']+ ){1,3}${STREET}\b`;

/** A line that ends in a price, or in a time that looks like one. */
export const PRICE = pattern`(?<!(?:\b(?:at|to|from|by|${WEEKDAY}|${MONTH})|-) ?)(?<![\d.])\d+\.\d\d$`;

/** These label the times within one event or journey. */
export const STAGE_OF_EVENT = pattern`\b(?:doors?|gates?|starts?|show|ends?|return\w*|finish\w*|depart\w*|arriv\w+|board\w+)\b`;

export const PREP = pattern`(?:^|[.!:] |\b(?:please|should|must|to|child|children|kindly) )(?:${PREP_VERB}|${REMEMBER})\b|^${PREP_LABEL}(?::|$)`;

export const DEADLINE = pattern`\b(?:r\.?s\.?v\.?p|reply|respond|regrets|regist\w+|sign[ -]?ups?|due|deadline|clos(?:es?|ing)|expires?|on sale|by|before)\b`;

/** A line that ends in one of these runs on. */
export const UNFINISHED = pattern`(?:[&@-]|\b${anyOf`an, the, of, to, at, on, in, by, and, or, with, for, from, your, our, is, are, be, will, until, between, due, next, this`})$`;

export const leadsOn = (text: string): boolean => text.endsWith(':') || UNFINISHED.test(text);

/** A line that starts with one of these carries on from the line above. */
export const CARRIES_ON = pattern`^(?:[&@]|${anyOf`of, to(?! ?do\b|:), at, on, by, and, with(?!:), for(?!:), from(?!:), until, due`}\b)`;
