import { firstAnswer } from '@/core/reading/first-answer';
import { sharedWords } from '@/core/reading/gathering/thing';
import { pattern } from '@/core/reading/patterns';
import { MONTH } from '@/core/reading/words/calendar';
import { meansOf } from '../kinds/journey';
import { best } from '../numbers';
import type { Printed } from './print';
import { layoutDoubt, type Sign, type Suspect } from './suspect';

const MONTH_HEADING = pattern`^${MONTH}(?: 20\d\d)?$`;
const DAY_NUMBER = /^[1-3]?\d$/;
const STRAY_FIGURE = /^\d\d?(?: |$)| \d\d?[.:/]\d\d\b/;
const CALENDAR_NUMBERS = 7;
const NEARBY_LINES = 4;

/** The print closest to a line that names the item or its day, and how many lines away it is. */
function nearest(choices: Printed[], { item, lines, printed }: Suspect): (Printed & { linesAway: number }) | undefined {
  if (choices.length === 0) return undefined;
  const dayLine = printed.find(({ day }) => day === item.date)?.line;
  const titleLine = best(lines, ({ text }) => sharedWords(text, item.title));
  const own = [titleLine, dayLine].flatMap((line) => (line ? lines.indexOf(line) : []));
  const measured = choices.map((choice) => {
    const position = lines.indexOf(choice.line);
    return { ...choice, linesAway: Math.min(...own.map((index) => Math.abs(index - position))) };
  });
  return best(measured, ({ linesAway }) => -linesAway);
}

/** The layout chose one day and time for the whole page, and could have chosen others. */
const isTheOneEvent = ({ isPieced, others }: Suspect): boolean =>
  isPieced && others.length <= 1 && others.every(({ start }) => !start);

const SIGNS: Sign[] = [
  function dateLeftOver(suspect) {
    const { item, datedBy, isPieced, unusedDays } = suspect;
    const isOpen = { nothing: true, name: isPieced, date: isTheOneEvent(suspect) }[datedBy];
    const date = isOpen && nearest(unusedDays, suspect)?.day;
    if (date) return layoutDoubt('unused-date', { date, start: item.start });
  },
  function timeLeftOver(suspect) {
    const { item, others, lines, printed, unusedTimes } = suspect;
    // A ticket has more times than its journey needs.
    if (item.start && (!isTheOneEvent(suspect) || meansOf(lines))) return undefined;
    const dayLines = new Set(printed.filter(({ day }) => day === item.date).map(({ line }) => line));
    const mayBeOnItsDay = ({ line }: Printed): boolean => !line.day || dayLines.has(line);
    const time = nearest(unusedTimes.filter(mayBeOnItsDay), suspect);
    if (time?.start && (others.length === 0 || time.linesAway <= NEARBY_LINES))
      return layoutDoubt('unused-time', { date: item.date, start: time.start });
  },
  function timeWithNoDay({ item, datedBy }) {
    if (item.start && datedBy === 'nothing') return layoutDoubt('no-day-found');
  },
  function undatedOnACalendar({ datedBy, isPieced, lines }) {
    if (datedBy === 'date') return undefined;
    const hasNumberedDays = lines.filter(({ text }) => DAY_NUMBER.test(text)).length >= CALENDAR_NUMBERS;
    if (hasNumberedDays || (isPieced && lines.some(({ text }) => MONTH_HEADING.test(text))))
      return layoutDoubt('no-date-found');
  },
  function figureInTitle({ item, datedBy }) {
    const lacksAPart = datedBy === 'name' || (datedBy === 'date' && !item.start);
    if (lacksAPart && STRAY_FIGURE.test(item.title)) return layoutDoubt('number-in-title');
  },
];

/** Doubts where an item is real, but its day or time was guessed. */
export const mayBeMisplaced: Sign = (suspect) => firstAnswer(SIGNS, suspect);
