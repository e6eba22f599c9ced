import { type Cue, says } from '../../../model/remark';
import { daysBetween } from '../../../time/day';
import type { Slot } from '../../read-item';
import type { Evidence } from './evidence';
import { clockFit, dayFit, isWeekly, slotFit } from './fit';
import type { Guess } from './guesses';
import type { Hearing } from './hearing';
import { type Mention } from './message';

const gives = (mention: Mention, slot: Slot): boolean =>
  slotFit(mention, slot) > 0.5 && clockFit(mention, slot) !== 'other';

const isKept = ({ role, clause }: Mention): boolean =>
  role === 'same' ||
  role === 'back' ||
  (role !== 'old' &&
    says(clause, 'same', 'stands', 'back') &&
    !says(clause, 'off', 'none', 'moved', 'instead', 'dropped', 'unable'));

/** Are these the days and the time? Only the differences between guesses count. */
export function weighDetails(guess: Guess, { message, today }: Hearing): Evidence {
  const { suspect, kind, targets, old, fresh, way, reach, becomes } = guess;
  const { clause, bearing, subjectOf, occurrences } = suspect;
  const [target] = targets;
  const clauses = message.around(clause).filter((other) => other === clause || subjectOf(other) !== 'another');
  const mentions = message.mentionsAround(clause).filter((one) => bearing(one) > 0.5);
  const unused = mentions.filter((one) => one !== old && !fresh.includes(one));
  const near = (cue: Cue): number =>
    says(clause, cue)
      ? 1
      : message.sentenceOf(clause).some((other) => says(other, cue) && !says(other, 'back'))
        ? 0.9
        : clauses.some((other) => says(other, cue) && !says(other, 'back', 'same', 'stands'))
          ? 0.7
          : 0;
  const isStart = (one: Mention): boolean =>
    (one.role === 'from' || one.form === 'weekly from') && !isKept(one) && (!one.lastDay || one.form !== 'date');
  const isFollowing = reach === 'following';
  const reaches: Evidence = isFollowing
    ? {
        following: -1.2,
        onward: 2.5 * near('onward'),
        once: -2.5 * near('once'),
        comesBack:
          clauses.some(
            (other) =>
              other.index > clause.index &&
              says(other, 'back') &&
              other.mentions.some((one) => occurrences.some((day) => day.date > target.date && gives(one, day))),
          ) && -2.5,
        goesBack: clauses.some((other) => other !== clause && says(other, 'back') && says(other, 'afterThat')) && -4,
        weekly: [...fresh, ...clause.mentions].some(isWeekly) && 2.2,
        hasStart: mentions.some(isStart) && 1.5,
      }
    : {};
  const shared: Evidence = {
    ...reaches,
    kept:
      mentions.some(
        (one) =>
          isKept(one) && !fresh.includes(one) && targets.some((day) => ['same', 'within'].includes(dayFit(one, day))),
      ) && (kind === 'cancelled' || becomes.date ? -2 : -0.5),
    own: old && (old.clause === clause ? 0.8 : old.clause.sentence === clause.sentence && 0.4),
  };
  if (kind === 'amended') return shared;

  if (kind === 'cancelled') {
    const isLast = (one: Mention): boolean =>
      one.role === 'after' ||
      (one.role === 'until' && one.clause !== clause) ||
      (says(one.clause, 'last') && one.role !== 'from');
    return {
      ...shared,
      ending: isFollowing && 2.5 * near('ending'),
      pastKept:
        way.endsWith('listed') &&
        targets.some((day) =>
          mentions.some(
            (one) =>
              one.clause !== old?.clause &&
              gives(one, day) &&
              !says(one.clause, 'off', 'none', 'dropped', 'not') &&
              one.clause.subject !== '',
          ),
        ) &&
        -1.5,
      all:
        isFollowing &&
        says(clause, 'every') &&
        !mentions.some(({ date, role, form }) => date && !role && form !== 'weekly') &&
        2.5,
      isTheEnd: way === 'mentioned' && (old?.role === 'until' || old?.role === 'after') && -4,
      listed: way.endsWith('listed') && (old && isStart(old) ? -1.5 : 1),
      weeks: way.includes('weeks') && (way === 'after weeks') === near('ending') > 0 && 2,
      weeksFrom: way === 'weeks from' && (old?.role === 'from' ? 1 : -1.5),
      until:
        way === 'until' &&
        (old?.role === 'until' ? 2.5 : mentions.some((one) => one !== old && gives(one, target)) ? -1.5 : 1),
      from: way === 'from' && old && (isStart(old) || old.form === 'month' ? 1 : isLast(old) ? -3 : -1),
      after:
        way === 'after' &&
        old &&
        (isWeekly(old) ? -3 : isLast(old) ? 2.5 : isKept(old) ? -0.3 : old.clause !== clause ? -1 : -2),
      laterDay:
        way === 'after' &&
        unused.some((one) => one.clause === old?.clause && one.order > old.order && gives(one, target)) &&
        -2,
      afterThat: way === 'after' && near('afterThat') > 0 && 1.5,
    };
  }

  const outcome = { date: becomes.date ?? target.date, start: becomes.start ?? target.start };
  const [first, ...partners] = fresh;
  const day = fresh.find(({ date }) => date);
  const isLoose = (one: Mention): boolean => !one.role || one.role === 'new';
  const isStray = (one: Mention): boolean =>
    isLoose(one) &&
    Boolean(one.date ?? one.start) &&
    !gives(one, outcome) &&
    !gives(one, target) &&
    !isKept(one) &&
    !(isWeekly(one) && one.start === outcome.start);
  const last = Math.max(...fresh.map(({ order }) => order));
  const closeness = (one: Mention): number => {
    if (!first) return 0;
    const isParted = mentions.some(
      (other) =>
        other.date &&
        other.role !== 'old' &&
        !gives(other, outcome) &&
        (other.order - one.order) * (other.order - first.order) < 0,
    );
    const hasOwnDay =
      one.clause !== clause &&
      one.clause.mentions.some(
        (other) => other !== one && other.date && other.role !== 'old' && dayFit(other, outcome) === 'other',
      );
    if (bearing(one) < 0.5 || hasOwnDay) return -3;
    if (one.date) return says(one.clause, 'asked', 'proposed') ? 0.5 : -1.5;
    const isEnd = !one.start || one.role === 'until';
    if (isEnd && one.clause.sentence !== clause.sentence) return says(one.clause, 'length') ? 0.5 : -1;
    return (
      (one.clause === clause
        ? 1.5
        : one.clause.sentence === clause.sentence
          ? 1
          : one.order > first.order
            ? 0.7
            : 0.2) +
      (one.role === 'new' ? 1 : 0) -
      (isParted ? 1.5 : 0) -
      (one.role !== 'new' && one.clause !== clause && says(one.clause, 'unable', 'excuse', 'off', 'if') ? 1.5 : 0)
    );
  };
  const starts = mentions.filter(isStart);
  const begins = ({ date }: Mention): boolean =>
    date !== null &&
    outcome.date >= date &&
    !occurrences.some(
      (one) =>
        one.date < target.date &&
        daysBetween(date, one.date) + daysBetween(target.date, outcome.date) >= 0 &&
        (outcome.date === target.date || daysBetween(one.date, target.date) % 7 === 0),
    );
  return {
    ...shared,
    partners: partners.reduce((sum, one) => sum + closeness(one), 0),
    whole: Boolean(first?.date && first.start) && 1,
    stray: unused.some((one) => one.clause === clause && isStray(one)) && -1.2,
    overtaken:
      unused.some(
        (one) =>
          one.order > last &&
          isStray(one) &&
          !one.clause.isQuoted &&
          !says(one.clause, 'unable', 'excuse', 'if') &&
          (one.role === 'new' || says(clause, 'asked') || says(one.clause, 'proposed', 'instead', 'agreed')),
      ) && -2,
    echoed: unused.some((one) => one.role !== 'old' && gives(one, outcome) && !gives(one, target)) && 0.8,
    otherWeek:
      day?.form === 'weekday' &&
      day.date !== outcome.date &&
      !isFollowing &&
      (daysBetween(today, target.date) > 6 && day.lead !== 'this' ? 0.5 : -1),
    far: isFollowing
      ? -0.25 * Math.abs(daysBetween(target.date, outcome.date))
      : Boolean(target.item?.repeat) && Math.abs(daysBetween(target.date, outcome.date)) > 6 && -1,
    ontoItself: outcome.date !== target.date && occurrences.some(({ date }) => date === outcome.date) && -4,
    begins: isFollowing && starts.length > 0 && (starts.some(begins) ? 1 : -2.5),
    from: way === 'from' && old && !isStart(old) && (old.form === 'date' || old.form === 'month' ? 0.3 : -1),
    oneDayNamed: isFollowing && way === 'mentioned' && old && !isWeekly(old) && starts.length === 0 && -0.5,
    onlyPart:
      fresh.length === 0 &&
      unused.some(
        (one) =>
          one.start &&
          one.role !== 'old' &&
          dayFit(one, outcome) === 'same' &&
          !gives(one, outcome) &&
          !gives(one, target),
      ) &&
      -4,
    vague: day?.form === 'week' && -0.7,
  };
}
