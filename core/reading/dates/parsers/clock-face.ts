import { DAY_MINUTES } from '../../../time/clock';
import { anyOf, pattern, piece } from '../../text/patterns';
import { DIGIT_WORD, HOUR_WORD, NUMBER, numberOf, TWO_DIGIT_WORD } from '../../words/numbers';
import type { Found } from '../phrase-parser';
import type { ClockTime } from '../when';

/** How plainly the words are a time: "3pm" is, "3.30" probably is, and "3" needs the words around it to say so. */
export type Clarity = 'plain' | 'probable' | 'bare';

export interface ClockFace extends ClockTime {
  clarity: Clarity;
}

const NOON = anyOf`(12(:00|\.00)? ?|twelve )?(noon|mid[ -]?day), 12 ?nn`;
const MIDNIGHT = anyOf`(12(:00|\.00)? ?|twelve )?mid[ -]?ni(ght|te)(?! mass| service| communion| feast)`;
const MINUTES = piece`${NUMBER} min(?:ute)?s?`;
const QUARTER = piece`(?:a )?quarter`;

/** The "ten to" of "ten to four", but not of "from ten to four". */
const BARE_MINUTES_TO = piece`
  (?<!from )(?:five|ten|twenty(?:[ -]five)?|15|2[05]|(?<!from )(?:5|10)(?= to (?!noon|mid)[a-z])) to(?! 1[3-9]| 2\d)`;
export const CLOCK = piece`
    (?:
      (?<past>(?:${QUARTER}|half|${MINUTES}|${NUMBER})[ -](?:past|after)|half)[ -]
      |(?<to>(?:${QUARTER}|${MINUTES})[ -](?:to|till?|before|of)|${BARE_MINUTES_TO})[ -]
    )?
    (?:
      (?<noon>${NOON})|(?<midnight>${MIDNIGHT})
      |(?<digits>\d{3,4})
      |(?<hour>\d\d?|${TWO_DIGIT_WORD}(?= hundred| thirty| fifteen| forty)|${HOUR_WORD})
      (?:(?<mark>[:.h]|[ -](?=[a-z])| (?=[0-5]\d ?[ap]\.?m|(?:00|15|30|45)\b(?![:.]\d)))
        (?<minute>[0-5]\d(?!\d)|(?:oh?|zero)[ -]${DIGIT_WORD}|${TWO_DIGIT_WORD}|hundred)(?::[0-5]\d(?:\.\d{1,6})?)?)?
    )
    (?<suffix>(?:[ -]?ish\b)?(?:[ ']?o ?'? ?clock| ?(?:hrs?|hours)\b(?<=\d[:.]?\d\d ?[a-z]+)|h\b)?)
    (?:(?<half> ?[ap](?:\. ?m\b\.?| ?m\b)|[ap]\b)(?:[ -]?ish\b)?)?`;

const SIMPLE_NOON = piece`(?:12 ?)?(?:noon|midday|midnight)|12 ?nn`;
const SIMPLE_DIGITS = piece`\d{1,4}(?:[:.h][0-5]\d(?::\d\d)?)?`;
const SIMPLE_WORDS = piece`${HOUR_WORD}(?:[ -](?:fifteen|thirty|forty[ -]five))?`;
/** The shorter forms, which are all that people write at the ends of a range. */
export const SIMPLE_CLOCK = piece`
  (?:half (?:past )?|quarter (?:past|to) )?(?:${SIMPLE_NOON}|${SIMPLE_DIGITS}|${SIMPLE_WORDS})
  (?:-?ish| o'?clock| ?hrs|h\b)?(?: ?[ap](?:\. ?m\b\.?|m\b)|[ap]\b)?`;

export const HAS_CLOCK_WORD = pattern`\d|\b(?:${HOUR_WORD}\b|noon|mid|hundred|thirty)`;
const CLOCK_PARTS = pattern`^${CLOCK}$`;

function minutesIn(words = ''): number {
  if (/quarter/i.test(words)) return 15;
  return /half/i.test(words) ? 30 : numberOf(words);
}

function clarityOf(parts: Found['groups']): Clarity {
  const { half = '', suffix, noon, midnight, past, to, mark, hour, minute = '', digits = '' } = parts;
  if (noon || midnight || mark === ':' || mark === 'h' || suffix || half.length > 1) return 'plain';
  if (past || to || (mark && minutesIn(minute) % 5 === 0 && minute !== 'hundred') || (half && mark)) return 'probable';
  return half === 'p' || (half === 'a' && Number(hour) > 5) || /^0\d{3}/.test(digits) ? 'probable' : 'bare';
}

/** Reads one written or spoken clock time that matches `CLOCK`. */
export function readClock(text: string): ClockFace | undefined {
  const parts: Partial<Record<string, string>> = CLOCK_PARTS.exec(text)?.groups ?? {};
  const { past, to, noon, midnight, digits, mark, suffix = '' } = parts;
  const writtenHour = digits?.slice(0, -2) ?? parts.hour ?? '12';
  const [hour, minute] = [numberOf(writtenHour), minutesIn(digits?.slice(-2) ?? parts.minute)];
  const half = parts.half?.trim().charAt(0).toLowerCase();
  const offset = minutesIn(past) - minutesIn(to);
  if (hour > 24 || minute > 59 || Math.abs(offset) > 59 || (hour === 24 && (minute > 0 || !mark))) return undefined;
  if (hour > 12 && (half === 'a' || parts.half?.length === 1)) return undefined;

  const isTwentyFourHour = hour > 12 || writtenHour.startsWith('0') || mark === 'h' || /^ ?h/i.test(suffix);
  const hourOfDay = half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const minutes = (midnight ? DAY_MINUTES : hourOfDay * 60 + minute) + offset;
  return {
    minutes: minutes < 0 ? minutes + DAY_MINUTES : minutes,
    exact: Boolean(half ?? noon ?? midnight) || isTwentyFourHour,
    clarity: clarityOf(parts),
  };
}
