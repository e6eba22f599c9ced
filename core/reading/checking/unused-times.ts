import { daysBetween, weekdayOf } from '../../time/day';
import type { Note } from '../gathering/notes';
import type { MentionFinder } from '../mentions/find-mentions';
import { type ClockTime, type DayRule, isPeriod, type Mention, type When } from '../mentions/when';
import { HALF_DAY } from '../resolving/clock';
import type { Placed } from '../resolving/items';
import type { Suspect } from './suspect';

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

/** Each day and time in a note's words, as first found and before any rule weighed them. */
export function mentionsOf({ clause, segment, dated }: Note, findMentions: MentionFinder): Mention[] {
  const { text } = segment.excerpt;
  if (!dated || text.length > MAX_SENTENCE_CHARS) return [];
  return findMentions(text).filter(
    ({ start, inTitle }) => !inTitle && start >= clause.offset && start < clause.offset + clause.text.length,
  );
}

/** Those of a note's days and times that neither the suspect nor its neighbours have. */
export function unusedIn(note: Note, suspect: Suspect): When[] {
  const isUnused = (takes: (one: Placed) => boolean): boolean => !takes(suspect) && !suspect.neighbours.some(takes);
  const unused: When[] = [];
  for (const { when } of suspect.mentionsIn(note)) {
    const { day, start, end, zone } = when;
    if (day && day !== suspect.when.day && isUnused((one) => takesDay(one, day, note)) && isComing(day, note))
      unused.push({ day });
    // A time in a named zone is often the same moment over again.
    if (start && zone === undefined && isUnused((one) => takesClock(one, start))) unused.push({ start, end });
  }
  return unused;
}
