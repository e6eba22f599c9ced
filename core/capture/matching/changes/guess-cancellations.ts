import { says } from '../../../model/remark';
import { type Day, shiftDay, weekdayOf } from '../../../time/day';
import type { Planned } from '../planned';
import { isOnDay, isWeekly } from './fit';
import { type Aim, aim, type Guess, mentioned, onward } from './guess';
import type { Suspect } from './hearing';
import { anySays, type Clause, type Mention, type Message, SETBACKS } from './message';

/** A brief message can call something off in any words, if it has no plain ones. */
export function mayCancel(clause: Clause, { isLong, clauses }: Message): boolean {
  if (says(clause, 'off', 'dropped', 'none', 'unable', 'shut', 'ending')) return true;
  const isDated = clause.mentions.length > 0 && clause.words.length > 3;
  return isLong
    ? isDated && says(clause, 'not')
    : says(clause, 'not', 'excuse') ||
        (isDated && !anySays(clauses, 'off') && anySays(clauses, ...SETBACKS, 'back', 'same'));
}

/** A list of days, a range, so many weeks, or all until it is back. */
function severalDays({ clause, occurrences, mentions }: Suspect, dated: Mention[], weeks: number | undefined): Aim[] {
  const between = (first: Day, end: Day): Planned[] => occurrences.filter(({ date }) => first <= date && date < end);
  const next = occurrences[0]?.date;
  const listed = (olds: Mention[]): Aim[] => {
    const off = olds.filter(
      (old) =>
        old.role !== 'back' &&
        !(old.role === 'from' && old.form !== 'date') &&
        (old.clause === clause || !says(old.clause, 'back', 'same')),
    );
    const days = occurrences.filter((one) => off.some((old) => isOnDay(old, one)));
    return days.length > 1
      ? aim(
          'listed',
          days,
          off.find((old) => days.some((one) => isOnDay(old, one))),
        )
      : [];
  };
  const until = (old: Mention): Aim[] => {
    const first = dated.find((other) => other.order < old.order)?.date ?? next;
    return first && old.date && (old.role === 'until' || says(old.clause, 'back'))
      ? aim('until', between(first, old.date), old)
      : [];
  };
  const start = dated.find(({ role }) => role === 'from');
  const first = start?.date ?? next;
  return [
    ...[...new Set(dated.map((one) => one.clause))].flatMap((one) => listed(one.mentions)),
    ...listed(mentions.filter((one) => one.clause.sentence === clause.sentence)),
    ...dated.flatMap(until),
    ...(weeks && first ? aim('weeks', between(first, shiftDay(first, 7 * weeks)), start) : []),
  ];
}

export function cancellations(suspect: Suspect, message: Message): Guess[] {
  const { clause, occurrences, planned } = suspect;
  const [next] = occurrences;
  if (!next || !mayCancel(clause, message)) return [];
  const cancelling = { suspect, kind: 'cancelled' as const, reach: 'one' as const, fresh: [], becomes: {} };
  const mentions = message.mentionsAround(clause);
  const named = mentioned(suspect, mentions);
  const singleDays = [...named, ...aim('next', named.some(({ old }) => old?.clause === clause) ? [] : [next])];
  if (!planned.item?.repeat) return singleDays.map((days) => ({ ...cancelling, ...days }));

  const dated = mentions.filter(({ date }) => date);
  const weeks = message.around(clause).find((other) => other.weeks)?.weeks;
  const weekdays = clause.mentions.flatMap((one) =>
    one.date && (one.form === 'weekday' || isWeekly(one)) ? weekdayOf(one.date) : [],
  );
  const from = (way: Guess['way'], first: Day | null, old?: Mention): Aim[] => {
    const later = occurrences.filter(({ date }) => date >= (first ?? ''));
    const days = new Set([later[0], later.find(({ date }) => weekdays.includes(weekdayOf(date)))]);
    return [...days].flatMap((day) => aim(way, day ? [day] : [], old));
  };
  const endings = [
    ...from('all', next.date),
    ...(weeks ? from('after weeks', shiftDay(next.date, 7 * weeks)) : []),
    ...dated.flatMap((old) => from('from', old.date, old)),
    ...dated.flatMap((old) => from('after', shiftDay(old.lastDay ?? old.date ?? next.date, 1), old)),
  ];
  return [
    ...[...singleDays, ...severalDays(suspect, dated, weeks)].map((days) => ({ ...cancelling, ...days })),
    ...endings.flatMap(onward).map((days) => ({ ...cancelling, ...days })),
  ];
}
