import { LIMITS } from '../../../model/limits';
import { says } from '../../../model/remark';
import { type Clock, clockToMinutes, DAY_MINUTES, minutesToClock } from '../../../time/clock';
import { type Day, mondayOf, shiftDay, weekdayOf } from '../../../time/day';
import type { Planned } from '../planned';
import { dayFit, isWeekly } from './fit';
import { type Aim, aim, type Guess, mentioned, onward } from './guess';
import type { Suspect } from './hearing';
import type { Mention, Message } from './message';

const MAX_CHOICES = 3;
const MAX_NEW_TIMES = 6;
const IN_THE_EVENING =
  /\b(?:dinner|supper|drinks|pub|night|evening|cinema|movie|concert|gig|date|mic|quiz|theatre|disco)\b/i;
const HOUR = 60;
const HALF_DAY = DAY_MINUTES / 2;

const nearestTo = (order: number, mentions: Mention[]): Mention[] =>
  [...mentions]
    .sort((left, right) => Math.abs(left.order - order) - Math.abs(right.order - order))
    .slice(0, MAX_CHOICES);

/** A length, or a time to finish. */
export const isEnd = ({ date, start, role }: Mention): boolean => !date && (!start || role === 'until');

/** An hour with no am or pm is the waking one that is nearer to the old. */
function clockNear(target: Planned, { start, isGuessed }: Mention): Clock | null {
  const old = target.start ?? (IN_THE_EVENING.test(target.title) ? '19:30' : null);
  if (!start || !old || !isGuessed) return start;
  const [minutes, was] = [clockToMinutes(start), clockToMinutes(old)];
  const other = (minutes + HALF_DAY) % DAY_MINUTES;
  const reach = minutes > 20 * HOUR ? 6 * HOUR : 3 * HOUR;
  return Math.abs(other - was) <= reach && other >= 4 * HOUR ? minutesToClock(other) : start;
}

const inWeekOf = (day: Day, like: Day): Day => shiftDay(mondayOf(day), weekdayOf(like) - 1);

/** The days that some words can give to something that was to be on another. */
function newDays(day: Mention | undefined, was: Planned): Day[] {
  if (!day?.date) return [was.date];
  const { date, form, start, role, lead, clause } = day;
  const listed = clause.mentions.filter((one) => one.form === form && one.start === start && one.role === role);
  if (listed.some((one) => isWeekly(one) && dayFit(one, was) === 'weekly')) return [was.date];
  if (form === 'weekly from') return [...new Set([date, inWeekOf(date, was.date)])];
  if (form === 'week' || form === 'month') return form === 'week' ? [inWeekOf(date, was.date)] : [];
  return (form === 'weekday' && lead !== 'this') || form === 'weekly'
    ? [...new Set([date, inWeekOf(was.date, date)])]
    : [date];
}

/** "Not until 3" may be a start, and "we finish early, at 11" an end. */
function endsIn(fresh: Mention[]): (Mention | undefined)[] {
  const clocks = fresh.filter(({ start }) => start);
  const end = clocks.findLast(
    ({ role, clause }) => role === 'until' || (clocks.length === 1 && says(clause, 'length')),
  );
  const isPlainlyAnEnd = end?.role === 'until' && says(end.clause, 'length');
  return end && clocks.length === 1 && !isPlainlyAnEnd ? [end, undefined] : [end];
}

function retimings(fresh: Mention[], end: Mention | undefined, target: Planned): Guess['becomes'][] {
  const day = fresh.find(({ date }) => date);
  const clock = fresh.find((one) => one.start && one !== end);
  const start = clock && clockNear(target, clock);
  const from = start ?? target.start;
  const apart = end?.start && from && clockToMinutes(end.start) - clockToMinutes(from) + DAY_MINUTES;
  const untilEnd = apart && apart % (end.isGuessed ? HALF_DAY : DAY_MINUTES);
  const durationMin = untilEnd || fresh.find((one) => one.durationMin && (one === clock || !one.start))?.durationMin;
  const lastDay = day?.form === 'date' && target.item?.allDay && day.lastDay;
  return newDays(day, target).map((date) => ({
    ...(day && { date }),
    ...(start && { start }),
    ...(durationMin && { durationMin: Math.max(durationMin, LIMITS.minDurationMin) }),
    ...(lastDay && { span: { lastDay, arrival: null, leaving: null } }),
  }));
}

function shifted({ date, start }: Planned, minutes: number): Guess['becomes'][] {
  if (minutes % DAY_MINUTES === 0) return [{ date: shiftDay(date, minutes / DAY_MINUTES) }];
  if (!start) return [];
  const days = Math.floor((clockToMinutes(start) + minutes) / DAY_MINUTES);
  return [{ date: shiftDay(date, days), start: minutesToClock(clockToMinutes(start) + minutes - days * DAY_MINUTES) }];
}

/** A day or time alone, and with each nearby one that gives what it lacks. A time may correct an earlier offer. */
function completions(first: Mention, mentions: Mention[]): Mention[][] {
  if (isEnd(first)) return [[first]];
  const others = mentions.filter((one) => one !== first && one.role !== 'old');
  const partners = first.date
    ? others.filter((one) => !first.start && !one.date && !isEnd(one))
    : others.filter((one) => one.date && one.start && one.order < first.order).slice(0, 1);
  const ends = others.filter(
    (one) => isEnd(one) && (one.clause === first.clause || !one.start || says(one.clause, 'length')),
  );
  const [end] = nearestTo(first.order, ends);
  const starts = [[first], ...nearestTo(first.order, partners).map((other) => [first, other])];
  return end ? [...starts, ...starts.map((fresh) => [...fresh, end])] : starts;
}

/** The occurrence that a move is from: one that the text gives, one near its new day, or the next. */
function origins(
  suspect: Suspect,
  fresh: Mention[],
  mentions: Mention[],
): (Aim & Pick<Guess, 'reach' | 'isOneWeekday'>)[] {
  const { occurrences, planned } = suspect;
  const day = fresh.find(({ date }) => date)?.date;
  const others = mentions.filter((one) => !fresh.includes(one));
  const inWeek = (of?: Day | null): Planned[] =>
    day && of ? occurrences.filter(({ date }) => mondayOf(date) === mondayOf(of)).slice(0, MAX_CHOICES) : [];
  const thatDay = aim('that day', occurrences.filter(({ date }) => date === day).slice(0, 1));
  const unsaid = thatDay.length > 0 ? thatDay : inWeek(day).flatMap((one) => aim('that week', [one]));
  const all = [...mentioned(suspect, others), ...unsaid, ...aim('next', occurrences.slice(0, 1))];
  const singleDays = all
    .filter((one) => one.old ?? one === all.find(({ targets }) => targets[0] === one.targets[0]))
    .map((one) => ({ ...one, reach: 'one' as const }));
  if (!planned.item?.repeat) return singleDays;

  const starts = nearestTo(
    fresh[0]?.order ?? 0,
    others.filter(({ date, form }) => date && form !== 'weekly'),
  ).flatMap((old) => {
    const first = occurrences.filter(({ date }) => date >= (old.date ?? '')).slice(0, 1);
    return [...new Set([...first, ...inWeek(old.date)])].flatMap((one) => aim('from', [one], old));
  });
  return [...singleDays, ...[...singleDays, ...starts].flatMap(onward)];
}

export function moves(suspect: Suspect, message: Message, today: Day): Guess[] {
  const { laterByMin, mentions: own } = suspect.clause;
  const mentions = message.mentionsAround(suspect.clause);
  const isNews = (was: Planned, becomes: Guess['becomes']): boolean => {
    const { date = was.date, start = was.start, durationMin = was.item?.durationMin } = becomes;
    return date >= today && (date !== was.date || start !== was.start || durationMin !== was.item?.durationMin);
  };
  const newTimes = own
    .filter(({ role }) => role !== 'old')
    .slice(0, MAX_NEW_TIMES)
    .flatMap((first) => completions(first, mentions));
  return [...newTimes, ...(laterByMin ? [[]] : [])].flatMap((fresh) =>
    origins(suspect, fresh, mentions).flatMap((origin) => {
      const [was] = origin.targets;
      return (
        fresh.length > 0 ? endsIn(fresh).flatMap((end) => retimings(fresh, end, was)) : shifted(was, laterByMin ?? 0)
      )
        .filter(
          (becomes) =>
            isNews(was, becomes) && (origin.isOneWeekday !== false || (becomes.date ?? was.date) === was.date),
        )
        .map((becomes) => ({ ...origin, suspect, kind: 'moved' as const, fresh, becomes }));
    }),
  );
}
