import { says } from '../../../model/remark';
import { groupBy } from '../../../model/collections';
import { LIMITS } from '../../../model/limits';
import type { ReadChange } from '../../../model/reading';
import { type Clock, clockToMinutes, DAY_MINUTES, minutesToClock } from '../../../time/clock';
import { type Day, mondayOf, shiftDay, weekdayOf } from '../../../time/day';
import type { Planned } from '../planned';
import { clockFit, dayFit, isWeekly, slotFit } from './fit';
import type { Hearing, Suspect } from './hearing';
import type { Clause, Mention, Message } from './message';

const MAX_CHOICES = 3;
const HALF_DAY = DAY_MINUTES / 2;

/** One thing that a clause may do to something planned. */
export interface Guess extends Pick<ReadChange, 'kind' | 'becomes'> {
  suspect: Suspect;
  /** How its days were picked. */
  way: string;
  targets: [Planned, ...Planned[]];
  reach: 'one' | 'following';
  /** Of a series on several weekdays, only the target's ends. */
  isOneWeekday?: boolean;
  /** The words that pick its days, and those that give its new time. */
  old?: Mention;
  fresh: Mention[];
}

type Pick_ = Pick<Guess, 'way' | 'old'> & { target: Planned | undefined };

const nearestTo = (order: number, mentions: Mention[], count = MAX_CHOICES): Mention[] =>
  [...mentions].sort((left, right) => Math.abs(left.order - order) - Math.abs(right.order - order)).slice(0, count);

/** The occurrences that some words give, each with the words that give it best. */
function mentioned({ occurrences, bearing, clause }: Suspect, mentions: Mention[]): Pick_[] {
  const fits = mentions.flatMap((old) => {
    const fitting = occurrences.filter(
      (one) =>
        slotFit(old, one) > 0 &&
        (bearing(old) > 0.5 || dayFit(old, one) === 'same') &&
        (!old.start ||
          clockFit(old, one) !== 'other' ||
          old.clause === clause ||
          old.role === 'old' ||
          says(old.clause, 'asked')),
    );
    return fitting.slice(0, old.date && !isWeekly(old) ? 2 : 1).map((target) => {
      const fit = slotFit(old, target) * bearing(old) + (old.role === 'old' ? 1 : 0);
      return { way: 'mentioned', target, old, fit };
    });
  });
  const byTarget = groupBy(
    fits.sort((left, right) => right.fit - left.fit),
    ({ target }) => target,
  );
  return [...byTarget.values()].flatMap(([best]) => best ?? []).slice(0, MAX_CHOICES + 1);
}

const mayCancel = (clause: Clause): boolean =>
  says(clause, 'off', 'dropped', 'none', 'not', 'unable', 'excuse', 'ending') || clause.weeks !== undefined;

function cancellations(suspect: Suspect, message: Message): Guess[] {
  const { clause, occurrences, planned } = suspect;
  if (!mayCancel(clause)) return [];
  const guess = (
    way: string,
    [target, ...others]: (Planned | undefined)[],
    old?: Mention,
    reach: Guess['reach'] = 'one',
  ): Guess[] =>
    target
      ? [
          {
            suspect,
            kind: 'cancelled',
            way,
            targets: [target, ...others.flatMap((one) => one ?? [])],
            reach,
            old,
            fresh: [],
            becomes: {},
          },
        ]
      : [];
  const mentions = message.mentionsAround(clause);
  if (!planned.item?.repeat) {
    const [{ old } = {}] = mentioned(suspect, mentions);
    return [
      ...(old ? guess('mentioned', occurrences, old) : []),
      ...(old?.clause === clause ? [] : guess('next', occurrences)),
    ];
  }

  const between = (first: Day, end: Day): Planned[] => occurrences.filter(({ date }) => first <= date && date < end);
  const weekdays = new Set(occurrences.map(({ date }) => weekdayOf(date)));
  const [weekday, another] = clause.mentions.flatMap(({ date, form, role }) =>
    date && !role && (form === 'weekday' || form?.startsWith('weekly')) && weekdays.has(weekdayOf(date))
      ? weekdayOf(date)
      : [],
  );
  const isOneWeekday = /BYDAY=\w\w,/.test(planned.item.repeat.rule) && weekday !== undefined && another === undefined;
  const from = (way: string, first: Day, old?: Mention): Guess[] => {
    const target = occurrences.find(({ date }) => date >= first && (!isOneWeekday || weekdayOf(date) === weekday));
    return guess(way, [target], old, 'following').map((one) => ({ ...one, isOneWeekday }));
  };
  const next = occurrences[0]?.date ?? '';
  const dated = mentions
    .filter(({ date }) => date)
    .sort((left, right) => Math.abs(left.clause.index - clause.index) - Math.abs(right.clause.index - clause.index))
    .slice(0, 6);
  const weeks = message.around(clause).find((other) => other.weeks)?.weeks;
  const weeksFrom = (day: Day): Day => shiftDay(day, 7 * (weeks ?? 0));
  const isOn = (old: Mention) => (one: Planned) => ['same', 'within'].includes(dayFit(old, one));
  const listed = (way: string, olds: Mention[]): Guess[] => {
    const fitting = olds.filter(
      (old) =>
        occurrences.some(isOn(old)) &&
        old.role !== 'back' &&
        (old.clause === clause || !says(old.clause, 'back', 'same')),
    );
    const days = occurrences.filter((one) => fitting.some((old) => isOn(old)(one)));
    return days.length > 1 ? guess(way, days, fitting[0]) : [];
  };
  return [
    ...guess('next', occurrences.slice(0, 1)),
    ...from('all', next),
    ...mentioned(suspect, mentions).flatMap(({ way, target, old }) => guess(way, [target], old)),
    ...message.around(clause).flatMap((other) => listed('listed', other.mentions)),
    ...listed(
      'all listed',
      message.sentenceOf(clause).flatMap((other) => other.mentions),
    ),
    ...(weeks && next
      ? [...guess('weeks', between(next, weeksFrom(next))), ...from('after weeks', weeksFrom(next))]
      : []),
    ...dated.flatMap((old) => {
      const day = old.date ?? '';
      const start = dated.find((other) => other.order < old.order && other.date && other.date < day);
      return [
        ...from('from', day, old),
        ...from('after', shiftDay(old.lastDay ?? day, 1), old),
        ...(old.role === 'until' || says(old.clause, 'back')
          ? guess('until', between(start?.date ?? next, day), old)
          : []),
        ...(weeks ? guess('weeks from', between(day, weeksFrom(day)), old) : []),
      ];
    }),
  ];
}

/** An hour with no am or pm is the one nearer to the old. */
function clockNear(old: Clock | null, { start, isGuessed }: Mention): Clock | null {
  if (!start || !old || !isGuessed) return start;
  const minutes = clockToMinutes(start);
  const other = (minutes + HALF_DAY) % DAY_MINUTES;
  const isNearer = Math.abs(other - clockToMinutes(old)) < Math.abs(minutes - clockToMinutes(old));
  return isNearer &&
    other >= 5 * 60 &&
    other <= 22 * 60 &&
    (Math.abs(other - clockToMinutes(old)) <= 3 * 60 || minutes > 20 * 60)
    ? minutesToClock(other)
    : start;
}

const inWeekOf = (day: Day, like: Day): Day => shiftDay(mondayOf(day), weekdayOf(like) - 1);

/** The days that some words can give to something that was to be on another. */
function newDays(day: Mention | undefined, was: Day): Day[] {
  if (!day?.date) return [was];
  if (
    isWeekly(day) &&
    day.clause.mentions.some(
      (one) =>
        one.form === day.form &&
        one.start === day.start &&
        one.role === day.role &&
        dayFit(one, { date: was, start: null }) === 'weekly',
    )
  )
    return [was];
  if (day.form === 'week') return [inWeekOf(day.date, was)];
  if (day.form === 'month') return [];
  return day.form === 'weekday' || day.form === 'weekly'
    ? [...new Set([day.date, inWeekOf(was, day.date)])]
    : [day.date];
}

function retimings(fresh: Mention[], target: Planned): Guess['becomes'][] {
  const day = fresh.find(({ date }) => date);
  const end = fresh.find(({ start, role }) => start && role === 'until');
  const clock = fresh.find((one) => one.start && one !== end);
  const start = clock && clockNear(target.start, clock);
  const from = start ?? target.start;
  const untilEnd =
    end?.start &&
    from &&
    (clockToMinutes(end.start) - clockToMinutes(from) + DAY_MINUTES) % (end.isGuessed ? HALF_DAY : DAY_MINUTES);
  const durationMin = untilEnd || fresh.find((one) => one.durationMin && (one === clock || !one.start))?.durationMin;
  const span = day?.form === 'date' &&
    day.lastDay &&
    target.item?.allDay && { lastDay: day.lastDay, arrival: null, leaving: null };
  return newDays(day, target.date).map((date) => ({
    ...(day && { date }),
    ...(start && { start }),
    ...(durationMin && { durationMin: Math.max(durationMin, LIMITS.minDurationMin) }),
    ...(span && { span }),
  }));
}

/** A day or time, alone and with each nearby one that gives what it lacks. */
function completions(first: Mention, mentions: Mention[]): Mention[][] {
  const isEnd = (one: Mention): boolean => !one.date && (!one.start || one.role === 'until');
  const others = mentions.filter((one) => one !== first && one.role !== 'old');
  const clocks = first.date && !first.start ? others.filter((one) => !one.date && !isEnd(one)) : [];
  const corrected = first.date
    ? []
    : others.filter((one) => one.date && one.start && one.order < first.order).slice(-1);
  const [end] = nearestTo(
    first.order,
    others.filter((one) => isEnd(one) && (one.clause === first.clause || !one.start || says(one.clause, 'length'))),
  );
  return [
    [first],
    ...[...nearestTo(first.order, clocks), ...(isEnd(first) ? [] : corrected)].map((other) => [first, other]),
  ].flatMap((fresh) => (end && !isEnd(first) ? [fresh, [...fresh, end]] : [fresh]));
}

function shifted({ date, start }: Planned, minutes: number): Guess['becomes'][] {
  if (minutes % DAY_MINUTES === 0) return [{ date: shiftDay(date, minutes / DAY_MINUTES) }];
  if (!start) return [];
  const days = Math.floor((clockToMinutes(start) + minutes) / DAY_MINUTES);
  return [{ date: shiftDay(date, days), start: minutesToClock(clockToMinutes(start) + minutes - days * DAY_MINUTES) }];
}

function moves(suspect: Suspect, message: Message, today: Day): Guess[] {
  const { clause, occurrences, planned } = suspect;
  const mentions = message.mentionsAround(clause);

  function picks(fresh: Mention[]): [Guess['reach'], Pick_][] {
    const day = fresh.find(({ date }) => date)?.date;
    const others = mentions.filter((one) => !fresh.includes(one));
    const named = mentioned(suspect, others);
    const inWeek = (of: Day): Planned[] => occurrences.filter(({ date }) => mondayOf(date) === mondayOf(of));
    const thatDay = occurrences.find(({ date }) => date === day);
    const unsaid = thatDay
      ? [{ way: 'that day', target: thatDay }]
      : (day ? inWeek(day) : []).slice(0, MAX_CHOICES).map((target) => ({ way: 'that week', target }));
    const all = [...named, ...unsaid, { way: 'next', target: occurrences[0] }];
    const distinct = all.filter(({ target }, at) => all.findIndex((other) => other.target === target) === at);
    if (!planned.item?.repeat) return distinct.map((pick) => ['one', pick]);
    const starts = nearestTo(
      fresh[0]?.order ?? 0,
      others.filter((one) => one.date && one.form !== 'weekly'),
    ).flatMap((old) => {
      const first = occurrences.find(({ date }) => date >= (old.date ?? ''));
      return [...new Set([first, ...(day ? inWeek(old.date ?? '').slice(0, MAX_CHOICES) : [])])].map((target) => ({
        way: 'from',
        target,
        old,
      }));
    });
    return [
      ...distinct.map((pick): [Guess['reach'], Pick_] => ['one', pick]),
      ...[...distinct, ...starts].map((pick): [Guess['reach'], Pick_] => ['following', pick]),
    ];
  }

  const guesses = (fresh: Mention[], outcomes: (target: Planned) => Guess['becomes'][]): Guess[] =>
    picks(fresh).flatMap(([reach, { target, ...pick }]) =>
      (target ? outcomes(target) : []).flatMap((becomes): Guess[] => {
        if (!target) return [];
        const { date = target.date, start = target.start, durationMin = target.item?.durationMin } = becomes;
        const isNews = date !== target.date || start !== target.start || durationMin !== target.item?.durationMin;
        return isNews && date >= today
          ? [{ ...pick, suspect, kind: 'moved', targets: [target], reach, fresh, becomes }]
          : [];
      }),
    );
  const { laterByMin } = clause;
  return [
    ...clause.mentions
      .slice(0, 6)
      .flatMap((first) => completions(first, mentions))
      .flatMap((fresh) => guesses(fresh, (target) => retimings(fresh, target))),
    ...(laterByMin ? guesses([], (target) => shifted(target, laterByMin)) : []),
  ];
}

function amendments(suspect: Suspect, message: Message): Guess[] {
  const { clause, occurrences } = suspect;
  if (clause.prep.length === 0) return [];
  const named = mentioned(suspect, message.mentionsAround(clause));
  return (named.length > 0 ? named : [{ way: 'next', target: occurrences[0] }]).flatMap(
    ({ target, ...pick }): Guess[] =>
      target ? [{ ...pick, suspect, kind: 'amended', targets: [target], reach: 'one', fresh: [], becomes: {} }] : [],
  );
}

/** All that each clause could be doing to the things that it may be about. Most often it does none of it. */
export function guessesIn({ message, suspectsOf, today }: Hearing): Guess[] {
  const mayChange = (clause: Clause): boolean =>
    clause.mentions.length + clause.prep.length > 0 || mayCancel(clause) || clause.laterByMin !== undefined;
  return message.clauses
    .filter(mayChange)
    .flatMap(suspectsOf)
    .flatMap((one) => [...cancellations(one, message), ...moves(one, message, today), ...amendments(one, message)]);
}
