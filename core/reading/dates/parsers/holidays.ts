import { type Day, shiftDay } from '../../../time/day';
import { pattern, piece } from '../../text/patterns';
import { FOLLOWS_A_TIME } from '../../words/grammar';
import { HOLIDAY_HINT, type HolidayDate, HOLIDAYS } from '../../words/holidays';
import { startsWithTaskVerb } from '../../words/verbs';
import { calendarDay, comingWeekday, nthWeekday, yearly, yearOf } from '../day-rules';
import { type Found, type Meaning, type Parser, phraseParser } from '../phrase-parser';
import { YEAR } from './written-dates';

const INTRODUCED = pattern`\b(?:on|by|until|till|before|after|due|at) $`;
const ONLY_A_TOPIC = pattern`\b(?:for|about|re|(?<!ing )of|happy|merry|the|a|our|last) $`;
const NOUN_FOLLOWS = pattern`^ (?!${FOLLOWS_A_TIME}\b|morning|afternoon|evening|night)[a-z]`;
const HELD_ON_THE_DAY = pattern`(?:day|eve|nye) \w|^(?:thanksgiving|christmas|xmas|easter) (?:dinner|lunch|brunch|mass|service)`;

/** The Sunday after the Paschal full moon, by the Gregorian epact. */
function easterIn(year: number): Day {
  const [cycle, century] = [year % 19, Math.floor(year / 100)];
  const moonAge = (19 * cycle + 15 + century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = moonAge === 29 || (moonAge === 28 && cycle > 10) ? moonAge - 1 : moonAge;
  return comingWeekday(shiftDay(calendarDay(year, 3, 22), fullMoon), 7);
}

function holidayIn(year: number, date: HolidayDate): Day {
  if ('daysAfterEaster' in date) return shiftDay(easterIn(year), date.daysAfterEaster);
  if ('day' in date) return calendarDay(year, date.month, date.day);
  return shiftDay(nthWeekday(year, date.month, date.weekday, date.nth), date.daysAfter ?? 0);
}

const WHICH_YEAR = piece`(?: (?<year>${YEAR})|(?: of)? this year|(?<nextYear>(?: of)? next year| in a year))`;

/** A holiday's name as its date: "on Halloween" and "Boxing Day walk", but not "buy Christmas cards". */
export function holidayParser(country: string): Parser {
  const source = piece`(?<which>this |next )?(?<name>${HOLIDAYS.piece})${WHICH_YEAR}?`;
  function read({ groups: { which, name = '', year, nextYear }, before, after }: Found): Meaning | undefined {
    const holiday = HOLIDAYS.lookUp(name);
    if (!holiday || ONLY_A_TOPIC.test(before)) return undefined;
    const followsAWord = /\w $/.test(before);
    const isIntroduced = Boolean(which) || INTRODUCED.test(before) || (followsAWord && /^ (?:at |@ ?)?\d/.test(after));
    const isHeldThen =
      HELD_ON_THE_DAY.test(name + after) && (isIntroduced || !followsAWord || !startsWithTaskVerb(before));
    if (NOUN_FOLLOWS.test(after) && !isHeldThen) return undefined;
    const dayIn = (inYear: number): Day => holidayIn(inYear, holiday.elsewhere?.[country] ?? holiday);
    if (nextYear) return { day: { form: 'date', on: (today) => dayIn(yearOf(today) + 1) } };
    return { day: yearly(dayIn, year ? Number(year) : undefined), inTitle: !isIntroduced };
  }
  return phraseParser(source, read, HOLIDAY_HINT);
}
