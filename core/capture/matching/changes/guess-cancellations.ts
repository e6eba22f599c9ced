import { says } from '../../../model/remark';
import { type Day, shiftDay, weekdayOf } from '../../../time/day';
import type { Planned } from '../planned';
import { isOnDay, isWeekly } from './fit';
import { type Aim, aim, type Guess, mentioned } from './guess';
import type { Suspect } from './hearing';
import type { Clause, Mention, Message } from './message';

export const mayCancel = (clause: Clause): boolean =>
  says(clause, 'off', 'dropped', 'none', 'not', 'unable', 'excuse', 'shut', 'ending');

/** The one weekday that a clause speaks of, where a series has several. */
function oneWeekday({ clause, occurrences, planned }: Suspect): number | undefined {
  const named = clause.mentions
    .flatMap((one) => (one.date && !one.role && (one.form === 'weekday' || isWeekly(one)) ? weekdayOf(one.date) : []))
    .filter((weekday) => occurrences.some(({ date }) => weekdayOf(date) === weekday));
  return named.length === 1 && /BYDAY=\w\w,/.test(planned.item?.repeat?.rule ?? '') ? named[0] : undefined;
}

/** A list of days, a range, so many weeks, or all until it is back. */
function severalDays({ clause, occurrences }: Suspect, dated: Mention[], weeks: number | undefined): Aim[] {
  const between = (first: Day, end: Day): Planned[] => occurrences.filter(({ date }) => first <= date && date < end);
  const next = occurrences[0]?.date;
  const listed = (olds: Mention[]): Aim[] => {
    const off = olds.filter(
      (old) => old.role !== 'back' && (old.clause === clause || !says(old.clause, 'back', 'same')),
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
    ...[...new Set(dated.map((one) => one.clause))].flatMap(({ mentions }) => listed(mentions)),
    ...listed(dated.filter((one) => one.clause.sentence === clause.sentence)),
    ...dated.flatMap(until),
    ...(weeks && first ? aim('weeks', between(first, shiftDay(first, 7 * weeks)), start) : []),
  ];
}

export function cancellations(suspect: Suspect, message: Message): Guess[] {
  const { clause, occurrences, planned } = suspect;
  const [next] = occurrences;
  if (!next || !mayCancel(clause)) return [];
  const cancelling = { suspect, kind: 'cancelled' as const, reach: 'one' as const, fresh: [], becomes: {} };
  const mentions = message.mentionsAround(clause);
  const named = mentioned(suspect, mentions);
  const singleDays = [...named, ...aim('next', named.some(({ old }) => old?.clause === clause) ? [] : [next])];
  if (!planned.item?.repeat) return singleDays.map((days) => ({ ...cancelling, ...days }));

  const dated = mentions.filter(({ date }) => date);
  const weeks = message.around(clause).find((other) => other.weeks)?.weeks;
  const weekday = oneWeekday(suspect);
  const from = (first: Day | null): Planned[] =>
    occurrences
      .filter(({ date }) => date >= (first ?? '') && weekdayOf(date) === (weekday ?? weekdayOf(date)))
      .slice(0, 1);
  const endings = [
    ...aim('all', from(next.date)),
    ...(weeks ? aim('after weeks', from(shiftDay(next.date, 7 * weeks))) : []),
    ...dated.flatMap((old) => aim('from', from(old.date), old)),
    ...dated.flatMap((old) => aim('after', from(shiftDay(old.lastDay ?? old.date ?? next.date, 1)), old)),
  ];
  return [
    ...[...singleDays, ...severalDays(suspect, dated, weeks)].map((days) => ({ ...cancelling, ...days })),
    ...endings.map((days) => ({ ...cancelling, ...days, reach: 'following' as const, isOneWeekday: Boolean(weekday) })),
  ];
}
