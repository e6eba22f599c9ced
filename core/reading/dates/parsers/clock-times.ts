import { DAY_MINUTES } from '../../../time/clock';
import { pattern, piece } from '../../text/patterns';
import { ROUGHLY } from '../../words/calendar';
import { type Parser, phraseParser } from '../phrase-parser';
import { ENDS_THERE, LOOKS_LIKE_A_YEAR, readsAsTime } from './bare-numbers';
import { CLOCK, HAS_CLOCK_WORD, readClock, SIMPLE_CLOCK } from './clock-face';
import { zoneAtStartOf } from './zones';

const UNTIL = piece`(?: ?(?:--?>?|~) ?| (?:to|un?till?|'?till?|through|thru) (?:${ROUGHLY} )?)`;

const clockTime = phraseParser(
  CLOCK,
  (found) => {
    const start = readClock(found.text);
    if (!start || /\d[:.]$/.test(found.before) || /^:\d/.test(found.after)) return undefined;
    const isTime =
      start.clarity === 'plain' ||
      readsAsTime({ ...found, ...start, isRange: false }) ||
      (zoneAtStartOf(found.after)?.length ?? 0) > 3;
    return isTime ? { start } : undefined;
  },
  HAS_CLOCK_WORD,
);

const clockRange = phraseParser(
  piece`(?<from>${SIMPLE_CLOCK})(?: (?<zone>[a-z]{1,3}t|utc))?(?:${UNTIL}|(?<and> and | & ))(?<until>${SIMPLE_CLOCK})`,
  (found) => {
    const { from = '', until = '', and, zone: zoneName } = found.groups;
    const [start, end] = [readClock(from), readClock(until)];
    const zone = zoneName && zoneAtStartOf(` ${zoneName}`)?.zone;
    if (!start || !end || (zoneName && !zone) || /\d[:.]$/.test(found.before)) return undefined;
    if (and && !/\b(?:between|btwn?|b\/w) $/i.test(found.before)) return undefined;
    if (LOOKS_LIKE_A_YEAR.test(from) && (start.minutes % 5 !== 0 || end.minutes % 5 !== 0)) return undefined;
    // In "3pm - 4 people" and "10:30 - 11 Elm Grove" the second number is no time.
    if (
      start.clarity === 'plain' &&
      end.clarity === 'bare' &&
      found.text.includes(' - ') &&
      !ENDS_THERE.test(found.after)
    )
      return undefined;
    // A falling pair such as "3-2" is a score, unless it could be a working day.
    if (end.clarity === 'bare' && start.clarity === 'bare' && end.minutes <= start.minutes && start.minutes < 6 * 60)
      return undefined;
    const isPlain = start.clarity === 'plain' || end.clarity === 'plain';
    if (!isPlain && !readsAsTime({ ...found, ...(end.clarity === 'probable' ? end : start), isRange: true }))
      return undefined;
    return zone ? { start, end, zone } : { start, end };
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
