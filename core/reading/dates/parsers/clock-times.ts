import { DAY_MINUTES } from '../../../time/clock';
import { pattern, piece } from '../../text/patterns';
import { ROUGHLY } from '../../words/calendar';
import { type Found, type Parser, phraseParser } from '../phrase-parser';
import { ENDS_THERE, LOOKS_LIKE_A_YEAR, readsAsTime } from './bare-numbers';
import { CLOCK, type ClockFace, HAS_CLOCK_WORD, readClock, SIMPLE_CLOCK } from './clock-face';
import { zoneAtStartOf } from './zones';

const UNTIL = piece`(?: ?(?:--?>?|~) ?| (?:to|un?till?|'?till?|through|thru) (?:${ROUGHLY} )?)`;

const clockTime = phraseParser(
  CLOCK,
  (found) => {
    const start = readClock(found.text);
    if (!start || /\d[:.]$/.test(found.before) || /^:\d/.test(found.after)) return undefined;
    if (start.clarity === 'plain' || readsAsTime({ ...found, ...start, isRange: false })) return { start };
    return (zoneAtStartOf(found.after)?.length ?? 0) > 3 && { start };
  },
  HAS_CLOCK_WORD,
);

function isARange(start: ClockFace, end: ClockFace, found: Found): boolean {
  // In "3pm - 4 people" and "10:30 - 11 Elm Grove" the second number is no time.
  if (start.clarity === 'plain')
    return end.clarity !== 'bare' || !/ - /.test(found.text) || ENDS_THERE.test(found.after);
  if (end.clarity !== 'bare') return end.clarity === 'plain' || readsAsTime({ ...found, ...end, isRange: true });
  // A falling pair such as "3-2" is a score, unless it could be a working day.
  const isAScore = start.clarity === 'bare' && end.minutes <= start.minutes && start.minutes < 6 * 60;
  return !isAScore && readsAsTime({ ...found, ...start, isRange: true });
}

const clockRange = phraseParser(
  piece`(?<from>${SIMPLE_CLOCK})(?: (?<zone>[a-z]{1,3}t|utc))?(?:${UNTIL}|(?<and> and | & ))(?<until>${SIMPLE_CLOCK})`,
  (found) => {
    const { from = '', until = '', and, zone: zoneName } = found.groups;
    const [start, end] = [readClock(from), readClock(until)];
    const zone = zoneName && zoneAtStartOf(` ${zoneName}`)?.zone;
    if (!start || !end || (zoneName && !zone) || /\d[:.]$/.test(found.before)) return undefined;
    if (and && !/\b(?:between|btwn?|b\/w) $/i.test(found.before)) return undefined;
    if (LOOKS_LIKE_A_YEAR.test(from) && (start.minutes % 5 !== 0 || end.minutes % 5 !== 0)) return undefined;
    return isARange(start, end, found) && (zone ? { start, end, zone } : { start, end });
  },
  pattern`(?:-|~|>|to|till?|through|thru|and|&) ?(?:\w+ ){0,2}(?:${HAS_CLOCK_WORD.source})`,
);

const LONGEST_WAIT_MIN = 45;

/** "7 for 7.30pm": guests arrive at the first time, and it starts at the second. */
const arrivalAndStart = phraseParser(
  piece`(?<arrival>${SIMPLE_CLOCK}) for (?<begin>${SIMPLE_CLOCK})`,
  ({ groups }) => {
    const [arrival, begin] = [readClock(groups.arrival ?? ''), readClock(groups.begin ?? '')];
    if (!arrival || !begin) return undefined;
    const wait = (begin.minutes - arrival.minutes + DAY_MINUTES) % (DAY_MINUTES / 2);
    if (wait === 0 || wait > LONGEST_WAIT_MIN) return undefined;
    const start = arrival.exact ? arrival : { ...begin, minutes: (begin.minutes - wait + DAY_MINUTES) % DAY_MINUTES };
    return { start, alternative: { start: { ...start, minutes: start.minutes + wait } } };
  },
  / for \d/,
);

export const CLOCK_PARSERS: Parser[] = [clockTime, clockRange, arrivalAndStart];
