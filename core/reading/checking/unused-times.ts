import { daysBetween, weekdayOf } from '../../time/day';
import type { Note } from '../gathering/notes';
import type { MentionFinder } from '../mentions/find-mentions';
import { type ClockTime, type DayRule, isPeriod, type When } from '../mentions/when';
import { HALF_DAY } from '../resolving/clock';
import type { Placed } from '../resolving/items';

const MAX_SENTENCE_CHARS = 600;
const COMING_DAYS = 180;

/** A yearless date that is many months off is more likely one that has gone by. */
function isComing(day: DayRule, { now }: Note): boolean {
  const daysAway = daysBetween(now.day, day.on(now.day));
  return !isPeriod(day) && daysAway >= 0 && daysAway <= COMING_DAYS;
}

function takesDay({ thing, items }: Placed, day: DayRule, { now }: Note): boolean {
  const days = [
    ...items.map(({ date }) => date),
    ...thing.whens.flatMap((when) => [when.day, when.lastDay].flatMap((rule) => rule?.on(thing.now.day) ?? [])),
  ];
  if (day.form === 'weekday') return days.some((taken) => weekdayOf(taken) === day.weekday);
  return day.dayOfMonth
    ? days.some((taken) => Number(taken.slice(8)) === day.dayOfMonth)
    : days.includes(day.on(now.day));
}

function takesClock({ thing }: Placed, { minutes }: ClockTime): boolean {
  return thing.whens.some(({ start, end }) =>
    [start, end].some((own) => own && (own.minutes - minutes) % HALF_DAY === 0),
  );
}

/** The days and times that a note's words state and none of the things has. */
export function unusedTimes(note: Note, things: Placed[], findMentions: MentionFinder): When[] {
  const { clause, segment } = note;
  if (!note.dated || segment.excerpt.text.length > MAX_SENTENCE_CHARS) return [];
  return findMentions(segment.excerpt.text).flatMap(({ start: offset, when: { day, start, zone }, inTitle }) => {
    if (inTitle || offset < clause.offset || offset >= clause.offset + clause.text.length) return [];
    if (day && isComing(day, note) && !things.some((one) => takesDay(one, day, note))) return { day };
    return start && zone === undefined && !things.some((one) => takesClock(one, start))
      ? { start, end: undefined }
      : [];
  });
}
