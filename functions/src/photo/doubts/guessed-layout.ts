import type { ReadingContext, ReadItem } from '@/core/model/reading';
import { firstAnswer } from '@/core/reading/first-answer';
import { hasDay, isPeriod } from '@/core/reading/mentions/when';
import { OTHER_TEXT_HEADING } from '@/core/reading/wrapping/unwrap';
import { type Day, daysBetween } from '@/core/time/day';
import { toWallTime } from '@/core/time/zone';
import { endsInStamp } from '../kinds/chat';
import { datesAPlan } from '../kinds/page';
import { type TextBox, without } from '../layout/box';
import { fieldOf } from '../layout/fields';
import { phrasesOf, withDatesJoined } from '../layout/fragments';
import { statusBarOf } from '../layout/screen';
import { CONTACT, PAPERWORK, PRICE, STAGE_OF_EVENT } from '../layout/words';
import { MAX_LAYOUT_BOXES } from '../rebuild-text';
import { mayBeInvented } from './invented';
import { mayBeMisplaced } from './misplaced';
import { givesEnd, givesStart, isCalendarDate, type Printed, printedOn, type Stated, statedIn } from './print';
import { type Suspect, wordsBehind } from './suspect';

const SIGNS = [mayBeInvented, mayBeMisplaced];
const COMING_DAYS = 180;
const PLAINLY_A_TIME = /\d[:.]\d|[ap]\.?m|noon|clock/i;

const isSentLine = (row: string): boolean => row.startsWith('Sent:');

function datingOf({ date }: ReadItem, own: Stated[], inPlans: Stated[]): Suspect['datedBy'] {
  const days = [
    ...own.filter(({ when }) => hasDay(when) && !isPeriod(when.day)),
    ...inPlans.filter(({ day }) => day === date),
  ];
  if (days.some(isCalendarDate)) return 'date';
  return days.length > 0 ? 'name' : 'nothing';
}

function isUnusedDay({ when, day, line }: Printed, items: ReadItem[], today: Day): boolean {
  // Among other words, 1/2 is as often a fraction or a flat's number.
  if (!/[a-z]/i.test(line.day) && !datesAPlan(line) && !fieldOf(line).label) return false;
  const daysAway = daysBetween(today, day ?? today);
  return (
    when.day?.form === 'date' && daysAway > 0 && daysAway <= COMING_DAYS && !items.some(({ date }) => date === day)
  );
}

function isUnusedTime(time: Printed, items: ReadItem[]): boolean {
  const { start, when, line } = time;
  if (!start || when.zone !== undefined || !PLAINLY_A_TIME.test(line.time)) return false;
  if ([PRICE, CONTACT, STAGE_OF_EVENT].some((kind) => kind.test(line.text))) return false;
  return !items.some((item) => givesStart(time, item) || givesEnd(time, item));
}

function suspectsOf(items: ReadItem[], text: string, pages: TextBox[][], context: ReadingContext): Suspect[] {
  const { day: today, clock: now } = toWallTime(context.now, context.zone);
  const lines = pages.map(phrasesOf).flatMap((page) => withDatesJoined(without(page, statusBarOf(page))));
  const printed = printedOn(lines, context);

  const rows = text.split(OTHER_TEXT_HEADING, 1).flatMap((plans) => plans.split('\n'));
  const sentLines = rows.filter(isSentLine);
  const inPlans = without(rows, sentLines).flatMap((row) => statedIn(row, context));
  const isTimeOfSending = ({ line: { text: words, day, time }, start = now }: Printed): boolean =>
    sentLines.some((sent) => sent.includes(day) && sent.includes(time)) ||
    (!text.includes(time) && endsInStamp(` ${words}`) && (start <= now || sentLines.length > 0));
  const open = printed.filter((one) => !one.when.repeat && !PAPERWORK.test(one.line.text) && !isTimeOfSending(one));
  const unusedDays = open.filter((day) => isUnusedDay(day, items, today));
  const unusedTimes = open.filter((time) => isUnusedTime(time, items));

  return items.map((item) => {
    const words = wordsBehind(item, text);
    const datedBy = datingOf(item, statedIn(words, context), inPlans);
    const others = items.filter(({ source }) => source[0]?.start !== item.source[0]?.start);
    const isPieced = words.includes(' | ');
    return { item, words, isPieced, datedBy, others, lines, printed, unusedDays, unusedTimes, now };
  });
}

/** Holds the items against the pages, and doubts each unmarked one that shows a sign of a guessed layout. */
export function withLayoutDoubts(
  items: ReadItem[],
  text: string,
  pages: TextBox[][],
  context: ReadingContext,
): ReadItem[] {
  if (pages.flat().length > MAX_LAYOUT_BOXES) return items;
  return suspectsOf(items, text, pages, context).map((suspect) => {
    const { item } = suspect;
    const doubt = item.doubts.length === 0 && firstAnswer(SIGNS, suspect);
    return doubt ? { ...item, doubts: [doubt] } : item;
  });
}
