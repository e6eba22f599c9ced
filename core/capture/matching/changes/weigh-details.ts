import { type Cue, says } from '../../../model/remark';
import { daysBetween } from '../../../time/day';
import type { Evidence } from './evidence';
import { dayFit, gives, isOnDay, isWeekly } from './fit';
import { type Guess, outcomeOf } from './guess';
import { isEnd } from './guess-moves';
import type { Hearing, Suspect } from './hearing';
import type { Mention } from './message';

/** A day that the text says stays as it is. */
const isKept = ({ role, clause }: Mention): boolean =>
  role === 'same' ||
  role === 'back' ||
  (role !== 'old' &&
    says(clause, 'same', 'stands', 'back') &&
    !says(clause, 'off', 'none', 'moved', 'instead', 'dropped', 'not'));

const isStart = (one: Mention): boolean =>
  (one.role === 'from' || one.form === 'weekly from') && !isKept(one) && (!one.lastDay || one.form !== 'date');

/** From 0 to 1: how near to the clause something is said. */
function nearness({ clause, its }: Suspect, cue: Cue): number {
  const saying = its.filter(
    (other) => says(other, cue) && (other === clause || !says(other, 'back', 'same', 'stands')),
  );
  return Math.max(0, ...saying.map((other) => (other.sentence === clause.sentence ? 1 : 0.7)));
}

/** Is it these days of a series? */
export function weighReach({ suspect, kind, targets, old, fresh, reach, becomes }: Guess): Evidence {
  const { clause, occurrences, its, mentions } = suspect;
  const isSpared = mentions.some(
    (one) => isKept(one) && !fresh.includes(one) && targets.some((day) => isOnDay(one, day)),
  );
  const days = {
    kept: isSpared && (kind === 'cancelled' || becomes.date ? -2.5 : -0.5),
    own: old && (old.clause === clause ? 0.8 : old.clause.sentence === clause.sentence && 0.4),
  };
  if (reach === 'one') return days;
  const later = occurrences.filter(({ date }) => date > targets[0].date);
  const returns = its.filter((other) => other.index > clause.index && says(other, 'back'));
  return {
    ...days,
    following: -1.4,
    onward: 2.6 * nearness(suspect, 'onward'),
    weekly: [...fresh, ...clause.mentions].some(isWeekly) && 2.3,
    hasStart: mentions.some(isStart) && 1.7,
    once: -2.5 * nearness(suspect, 'once'),
    comesBack:
      returns.some(
        (other) => says(other, 'afterThat') || other.mentions.some((one) => later.some((day) => gives(one, day))),
      ) && -3,
  };
}

export function weighDaysOff({ suspect, targets, old, way, reach }: Guess): Evidence {
  const { clause, mentions } = suspect;
  const others = mentions.filter((one) => one !== old && gives(one, targets[0]));
  const isLast =
    old &&
    (old.role === 'after' ||
      (old.role === 'until' && old.clause !== clause) ||
      (says(old.clause, 'last') && old.role !== 'from'));
  const ending = nearness(suspect, 'ending');
  return {
    ending: reach === 'following' && 2.6 * ending,
    all:
      reach === 'following' &&
      says(clause, 'every') &&
      !mentions.some(({ date, role, form }) => date && !role && form !== 'weekly') &&
      2.5,
    isTheEnd: way === 'mentioned' && (old?.role === 'until' || old?.role === 'after') && -4,
    listed: way === 'listed' && (old && isStart(old) ? -1.5 : 1),
    weeks: way === (ending > 0 ? 'after weeks' : 'weeks') && (old ? 3 : 2),
    until: way === 'until' && (old?.role === 'until' ? 2.5 : others.length > 0 ? -1.5 : 1),
    from: way === 'from' && old && (isStart(old) || old.form === 'month' ? 1 : isLast ? -3 : -1),
    after:
      way === 'after' && old && (isWeekly(old) ? -3 : isLast ? 2.5 : nearness(suspect, 'afterThat') > 0 ? 0.8 : -1.5),
    laterDay: way === 'after' && others.some((one) => one.clause === old?.clause && one.order > old.order) && -2,
  };
}

/** How well a second mention completes the first. */
function partnership(first: Mention, other: Mention, guess: Guess): number {
  const { clause, mentions } = guess.suspect;
  const isAnotherDay = (one: Mention): boolean =>
    one !== other && one.role !== 'old' && dayFit(one, outcomeOf(guess)) === 'other';
  if (!mentions.includes(other) || (other.clause !== clause && other.clause.mentions.some(isAnotherDay))) return -3;
  if (other.date) return says(other.clause, 'asked', 'proposed') ? 0.5 : -1.5;
  const isInSentence = other.clause.sentence === clause.sentence;
  if (isEnd(other) && !isInSentence) return says(other.clause, 'length') ? 0.5 : -1;
  const closeness = other.clause === clause ? 1.5 : isInSentence ? 1 : other.order > first.order ? 0.7 : 0.2;
  const isParted = mentions.some(
    (one) => isAnotherDay(one) && (one.order - other.order) * (one.order - first.order) < 0,
  );
  const isAnExcuse = other.clause !== clause && says(other.clause, 'unable', 'excuse', 'off', 'if');
  return closeness + (other.role === 'new' ? 1 : isAnExcuse ? -1.5 : 0) - (isParted ? 1.5 : 0);
}

export function weighNewTime(guess: Guess, { today }: Hearing): Evidence {
  const {
    suspect,
    targets: [target],
    old,
    fresh,
    way,
    reach,
  } = guess;
  const { clause, occurrences, mentions } = suspect;
  const outcome = outcomeOf(guess);
  const shift = daysBetween(target.date, outcome.date);
  const isFollowing = reach === 'following';
  const [first, ...partners] = fresh;
  const day = fresh.find(({ date }) => date);
  const unused = mentions.filter(
    (one) => one !== old && one.role !== 'old' && !fresh.includes(one) && !gives(one, target),
  );
  const strays = unused.filter(
    (one) =>
      (one.role ?? 'new') === 'new' &&
      !isEnd(one) &&
      !gives(one, outcome) &&
      !isKept(one) &&
      !(isWeekly(one) && one.start === outcome.start),
  );
  const overtakes = ({ order, role, clause: own }: Mention): boolean =>
    fresh.every((one) => one.order < order) &&
    !own.isQuoted &&
    !says(own, 'unable', 'excuse', 'if') &&
    (role === 'new' || says(clause, 'asked') || says(own, 'proposed', 'instead', 'agreed'));
  const starts = isFollowing ? mentions.flatMap((one) => (isStart(one) && one.date) || []) : [];
  const earlier = occurrences.filter(
    ({ date }) => date < target.date && (shift === 0 || daysBetween(date, target.date) % 7 === 0),
  );
  const beginsOn = (start: string): boolean =>
    outcome.date >= start && earlier.every(({ date }) => daysBetween(start, date) + shift < 0);
  return {
    whole: Boolean(first?.date && first.start) && 1,
    partners: first && partners.reduce((sum, other) => sum + partnership(first, other, guess), 0),
    stray: strays.some((one) => one.clause === clause) && -1.2,
    overtaken: strays.some(overtakes) && -2,
    echoed: unused.some((one) => gives(one, outcome)) && 0.8,
    onlyPart: !first && strays.some((one) => one.start && isOnDay(one, outcome)) && -4,
    vague: day?.form === 'week' && -0.7,
    otherWeek:
      day?.form === 'weekday' &&
      day.date !== outcome.date &&
      !isFollowing &&
      (daysBetween(today, target.date) > 6 && day.lead !== 'this' ? 0.5 : -1),
    far: isFollowing ? -0.25 * Math.abs(shift) : Boolean(target.item?.repeat) && Math.abs(shift) > 6 && -1,
    ontoItself: shift !== 0 && occurrences.some(({ date }) => date === outcome.date) && -4,
    begins: starts.length > 0 && (starts.some(beginsOn) ? 1 : -2.5),
    from: way === 'from' && old && !isStart(old) && (old.form === 'date' || old.form === 'month' ? 0.3 : -1),
    oneDayNamed: isFollowing && way === 'mentioned' && old && !isWeekly(old) && starts.length === 0 && -0.5,
  };
}
