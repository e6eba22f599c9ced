import { DAY_MINUTES } from '../../../time/clock';
import { type Day, shiftDay } from '../../../time/day';
import { everyMatch, glossary, groupsOfEach, pattern, piece } from '../../text/patterns';
import { ROUGHLY, type Unit, UNITS } from '../../words/calendar';
import { NUMBER, numberOf } from '../../words/numbers';
import { daysAhead, shiftMonths } from '../day-rules';
import { FOUND_DAY, type Parser, phraseParser } from '../phrase-parser';
import type { When } from '../when';

export type Amount = Record<Unit, number>;

const MAX_MONTHS = 1200;
const DAYS_PER_MONTH = 30;

const QUANTITIES = glossary({
  'an?, another': 1,
  '(a )?(couple|pair)( of)?': 2,
  '(a )?few, several': 3,
  '(an? )?half([ -]an?)?, 1/2( an?)?': 0.5,
  '(a )?quarter( of)?( an)?, 1/4( of an)?': 0.25,
  'three[ -]quarters? of an, 3/4( of an)?': 0.75,
});

const AND_A_HALF = piece`(?: and an? half| 1/2| ?½)`;
const QUANTITY = piece`(?:${QUANTITIES.piece}(?![a-z])|\d/\d|\d{1,3}\.\d\d?|\d{1,3}|${NUMBER}\b)`;

const BEFORE_UNIT = piece`[ -]?(?:more |business |working )?`;
const TERM = piece`${QUANTITY}${AND_A_HALF}?${BEFORE_UNIT}${UNITS.piece}(?<![a-z][ -][mhdw])(?![a-z/'])${AND_A_HALF}?`;

const TERMS = everyMatch`(?<quantity>${QUANTITY})(?<half>${AND_A_HALF})?${BEFORE_UNIT}(?<unit>${UNITS.piece})?(?<halfMore>${AND_A_HALF})?`;

/** "2 hours", "an hour and a half", "1h30", "2 weeks and 3 days". */
export const AMOUNT = piece`(?=\w)(?!and )(?:(?:,? and |, | )?${TERM})+(?:(?<=h|hr)[0-5]\d)?`;

/** How any `AMOUNT` ends, which is far cheaper to look for. */
export const AMOUNT_ENDING = piece`(?:(?:(?<![a-z])|half)${UNITS.piece}|half|[½\d])`;

const SHIFTS = pattern`\b(?:push|mov|bump|delay|bring it|brought|make it|(?:can|could|shall) we|how about).*(?:min|hour|\dh| hr)`;

const HAS_UNIT = pattern`(?:[\d½]|\ban?|other|half|few|several|couple|pair|quarter|of|more|business|working|one|two|three|four|five|six|ven|eight|nine|te+n|twelve|ty)[ -]?${UNITS.piece}(?![a-z])(?<![a-z][mhdw])`;

export function amountOf(text: string): Amount {
  const amount = { minute: 0, day: 0, month: 0 };
  for (const { quantity = '', half, halfMore, unit: name = 'min' } of groupsOfEach(text, TERMS)) {
    const [size, unit] = UNITS.lookUp(name) ?? [1, 'minute'];
    amount[unit] += size * ((QUANTITIES.lookUp(quantity) ?? numberOf(quantity)) + (half || halfMore ? 0.5 : 0));
  }
  return amount;
}

export function shiftBy(day: Day, { day: days, month }: Amount, direction = 1): Day {
  const months = Math.min(Math.floor(month), MAX_MONTHS);
  return shiftDay(shiftMonths(day, direction * months), direction * Math.floor(days + (month % 1) * DAYS_PER_MONTH));
}

function fromNow(text: string): When {
  const amount = amountOf(text);
  if (amount.minute > 0 && amount.month === 0)
    return { minutesFromNow: Math.floor(amount.day * DAY_MINUTES + amount.minute) };
  return { day: { form: /w|fortnight/i.test(text) ? 'week' : 'relative', on: (today) => shiftBy(today, amount) } };
}

const delay = phraseParser(
  piece`
    (?:(?<lead>in|within|after) (?:the next )?(?:${ROUGHLY} |~)?)?(?<amount>${AMOUNT})
    (?:'?s?'? time|(?<trail> from (?:right )?now| hence| later| out$)|(?<ago> ago| back$))?`,
  ({ text, groups: { lead, amount = '', trail, ago }, after }) => {
    if (ago) return { day: daysAhead(-1) };
    const countsFromElsewhere = /^(?: of| from| before| after|-)/i.test(after);
    const isCondition =
      (/within/i.test(lead ?? '') || /^after .*years/i.test(text)) && /^ (?!or\b|to\b|please)[a-z]/i.test(after);
    return trail || (lead && !countsFromElsewhere && !isCondition) ? fromNow(amount) : undefined;
  },
  pattern`(?:in|after) .{0,30}${HAS_UNIT.source}|(?:min|minute|hour|day|week|month|year|night)'?s?'? time\b|from (?:right )?now| (?:hence|later|ago)\b| (?:out|back)$`,
);

/** "Leave in 20". */
const bareDelay = phraseParser(
  piece`in (?<minutes>[1-9]?[05]|five|ten|fifteen|twenty|thirty)(?=[.!]?$|,| then\b)`,
  ({ groups }) => ({ minutesFromNow: numberOf(groups.minutes ?? '') }),
  /\bin (?:\d|fi|t[ehw][nie]\w)/i,
);

/** "10 minutes early", "2 days' notice". */
const COUNTS_FROM_A_TIME = piece`early|earlier|late|before|beforehand|prior|after|ahead|in advance|notice`;
const NOT_A_LENGTH_AFTER = pattern`
  ^'? ?(?:${COUNTS_FROM_A_TIME}|away|past|old|of\b|a day|a week|from (?:the )?${FOUND_DAY}$|to (?:\d|noon|midnight))`;

const NOT_A_LENGTH_BEFORE = pattern`(?:\b(?:at|every|by|than|least|within|in|from|back|forward|fast(?:ing)?(?: for)?) |[-:/.@]|\d ?- )$`;
const COULD_BE_A_CLOCK = pattern`^(?:[7-9]|[012]\d)h(?:\d\d)?$|^\d{3} ?h|^\d\d\.[03]0 ?h|^\d+00m\b`;

const LASTING = piece`(?:for|lasts?|lasting|takes?|allow|duration:?) (?:the next |up to |(?:no )?(?:more|longer) than )?`;
/** "For 45 min", "(1 hr)", "for six weeks". */
const length = phraseParser(
  piece`(?<lead>${LASTING})?(?:${ROUGHLY} )?(?<amount>${AMOUNT})(?:[ -]long)?`,
  ({ text, groups: { lead, amount = '' }, before, after }) => {
    if (NOT_A_LENGTH_BEFORE.test(before) || COULD_BE_A_CLOCK.test(text)) return undefined;
    if (NOT_A_LENGTH_AFTER.test(after) && !(lead && after.startsWith(' from'))) return undefined;
    const { minute, day, month } = amountOf(amount);
    const inTitle = !lead && /^ [a-z]/i.test(after);
    if (day + month === 0) return minute >= 1 && minute < DAY_MINUTES && { lengthMin: Math.round(minute), inTitle };
    const standsAlone = /[(,] ?$/.test(before) && !after.startsWith(' ');
    return lead || standsAlone ? { dayCount: Math.ceil(day + month * DAYS_PER_MONTH) } : undefined;
  },
  HAS_UNIT,
);

/** "Push it back an hour", "delayed by 40 minutes", "make it half an hour earlier". */
const shift = phraseParser(
  piece`(?:(?<way>back|forward|delayed|pushed|up) (?:by )?)?(?<amount>${AMOUNT})(?: (?<trail>earlier|later))?`,
  ({ groups: { way, amount = '', trail } }) => {
    const { minute } = amountOf(amount);
    if (!(way ?? trail) || minute < 1 || minute >= DAY_MINUTES) return undefined;
    return { laterByMin: Math.round(minute) * (/forward|up|earlier/i.test(way ?? trail ?? '') ? -1 : 1) };
  },
  SHIFTS,
);

export const AMOUNT_PARSERS: Parser[] = [shift, delay, bareDelay, length];
