import { says } from '../../../model/remark';
import { daysBetween } from '../../../time/day';
import { isAmong, isGeneral, nameWordsOf, shareIn } from '../names';
import { topicsOf } from '../topics';
import type { Evidence } from './evidence';
import { clockFit, dayFit, slotFit } from './fit';
import type { Guess } from './guesses';
import type { Hearing } from './hearing';
import { type Clause, type Mention } from './message';
import { NAMED } from './naming';

/** To cancel the gym's membership is not to cancel the gym. */
const BELONGINGS = nameWordsOf(
  'membership subscription fees payment debit account insurance policy tickets parking app invoice venue room',
);
const BY_SUBJECT = { it: 0.3, 'still it': 0.2, nothing: 0, 'still another': -0.8, another: -2 };

/** Is it this thing that is meant? */
export function weighTarget(guess: Guess, hearing: Hearing): Evidence {
  const { message, things, today, clausesOf } = hearing;
  const { suspect, kind, targets, old, fresh, way, reach } = guess;
  const { clause, planned, occurrences, naming, namingHere, subjectOf, bearing } = suspect;
  const [target] = targets;
  const mentions = message.mentionsAround(clause).filter((one) => bearing(one) > 0.5);
  const others = mentions.filter((one) => !fresh.includes(one));
  const meant = reach === 'one' && way !== 'until' ? targets : occurrences;
  const fitOf = (mention: Mention): number => {
    const said = fresh.includes(mention) ? { ...mention, start: null } : mention;
    return bearing(mention) * Math.max(...meant.map((one) => slotFit(said, one)));
  };
  const fit = Math.max(
    0,
    ...(reach === 'one' && way !== 'until' ? [...(old ? [old] : []), ...fresh] : mentions).map(fitOf),
  );
  const isOld = (one: Mention): boolean =>
    one.role === 'old' ||
    (one.clause === clause && (kind === 'moved' ? one.trail === "'s" : !one.role && reach === 'one'));
  const isOnItsDay = (one: Mention): boolean => occurrences.some((day) => dayFit(one, day) !== 'other');
  const clocks = others.filter(({ start }) => start);
  const hasItsClock = clocks.some((one) => clockFit(one, target) === 'same' && isOnItsDay(one));

  const topics = topicsOf(planned.name);
  const isUnlike = (word: string): boolean =>
    !isAmong(word, planned.name) && !topics.some(({ names, hints }) => names.includes(word) || hints.includes(word));
  const isForeign = (word: string): boolean => !isGeneral(word) && isUnlike(word);
  const subject = message.subjectWordsOf(clause);
  const isVague = namingHere > 0 && namingHere < NAMED;
  const telling: Clause[] =
    kind === 'amended'
      ? old && old.clause !== clause
        ? [old.clause]
        : []
      : [clause, ...(old?.role === 'old' ? [old.clause] : [])];
  const foreign = telling.flatMap(message.subjectWordsOf).filter(isForeign);
  const called =
    kind === 'cancelled'
      ? []
      : hearing
          .itemsOf(clause)
          .flatMap(({ title }) => nameWordsOf(title))
          .filter((word) => !isGeneral(word));
  const [companion] = nameWordsOf(/\b(?:with|w\/?|1:1) ([A-Z]\w+)/.exec(planned.title)?.[1] ?? '');
  const lacksAName = planned.name.some(
    (word) => !isGeneral(word) && topicsOf([word]).length === 0 && !telling.some((one) => message.has(one, word)),
  );
  const isSpokenOfElsewhere = planned.name.every((word) => isGeneral(word) || message.formsOf(word).length > 0);
  const items = message.around(clause).flatMap((other) => hearing.itemsOf(other));
  const dated = items.filter((item) => item.start !== null || item.date !== today);
  const movesDay = (guess.becomes.date ?? target.date) !== target.date;
  const ahead = daysBetween(today, target.date);
  return {
    any: -1.7,
    name: Math.min(naming, 4),
    nameHere: 0.4 * Math.min(namingHere, 4),
    [subjectOf(clause)]: BY_SUBJECT[subjectOf(clause)],
    slot: 0.9 * fit,
    itsClock: hasItsClock && (fit > 2.4 ? 0.5 : 1.7),
    anotherClock:
      !hasItsClock &&
      clocks.some(
        (one) =>
          clockFit(one, target) === 'other' &&
          (one.role === 'old' || (kind !== 'moved' && one.clause === (old?.clause ?? clause))),
      ) &&
      -1.5,
    anotherDay:
      (fit < 1 || (kind === 'cancelled' && old?.clause !== clause && says(clause, 'off', 'none'))) &&
      others.some((one) => one.date && isOld(one) && !isOnItsDay(one)) &&
      -4,
    anotherDayNear:
      fit === 0 &&
      kind !== 'moved' &&
      way === 'next' &&
      others.some(
        (one) => one.date && one.date > today && (kind === 'amended' || one.clause.sentence === clause.sentence),
      ) &&
      (kind === 'amended' ? -4 : -0.7),
    announcedElsewhere:
      fit < 1 &&
      kind !== 'moved' &&
      dated.some(
        (item) =>
          !occurrences.some(({ date }) => date === item.date) &&
          (shareIn(planned.name, nameWordsOf(item.title)) > 0.6 ||
            clause.prep.some((task) => item.prep.includes(task))),
      ) &&
      (kind === 'amended' || !old) &&
      -4,
    replacedAsAnother:
      kind === 'cancelled' &&
      naming < NAMED &&
      dated.some(
        (item) =>
          item.start &&
          item.date !== target.date &&
          clausesOf(item).some((other) => says(other, 'moved', 'instead', 'proposed')),
      ) &&
      -2,
    anotherTask:
      kind === 'amended' &&
      naming < NAMED &&
      items.some((item) => item.kind === 'task' && item.prep.some((task) => clause.prep.includes(task))) &&
      -3,
    aWeekOut:
      way === 'mentioned' &&
      old &&
      dayFit(old, target) === 'a week out' &&
      (Boolean(target.item?.repeat) && old.form === 'weekday' ? -3 : -0.5),
    aloneThatDay: fit >= 1 && things.on(target.date).length === 1 && 0.5,
    oneOff: fit >= 1 && !target.item?.repeat && 0.3,
    slotOfOld:
      old &&
      slotFit(old, target) > 1 &&
      (old.role === 'old' || old.trail === "'s" || says(old.clause, 'off', 'unable', 'none', 'dropped')) &&
      0.4,
    onlyNewDay: way === 'that day' && target.start !== null && naming < 0.5 && -1.5,
    calledOtherwise: foreign.length > 0 && !isVague && namingHere < NAMED && (naming < NAMED ? -0.7 : -0.4),
    sortUnspoken:
      naming === 0 &&
      topics.length > 0 &&
      (message.around(clause).some((other) => topicsOf(message.subjectWordsOf(other)).length > 0) ? -0.9 : -0.3),
    personUnspoken: companion !== undefined && message.formsOf(companion).length === 0 && -0.8,
    anotherPerson:
      lacksAName &&
      namingHere > 0 &&
      telling
        .flatMap(({ people }) => people)
        .flatMap(nameWordsOf)
        .some((word) => !isAmong(word, planned.name) && topicsOf([word]).length === 0 && !isGeneral(word)) &&
      (isSpokenOfElsewhere && !says(clause, 'unable') ? -1.5 : -5),
    somethingOfIts:
      subject.length > 1 &&
      BELONGINGS.includes(subject.at(-1) ?? '') &&
      !isAmong(subject.at(-1) ?? '', planned.name) &&
      -6,
    isSubject: subject.some((word) => isAmong(word, planned.name) || !isUnlike(word)) && 0.5,
    anotherSubject:
      kind !== 'amended' &&
      says(clause, 'off', 'moved') &&
      (topics.length > 0 || fit === 0) &&
      topicsOf(subject.filter(isUnlike)).length > 0 &&
      namingHere < NAMED &&
      -2.5,
    readOtherwise: called.length > 0 && (called.every(isForeign) ? (topicsOf(called).length > 0 ? -1 : -0.3) : 0.6),
    anotherWeekday:
      Boolean(target.item?.repeat) &&
      kind === 'cancelled' &&
      clause.mentions.some(
        (one) =>
          (one.form === 'weekday' || one.form === 'weekly') &&
          !one.role &&
          !occurrences.some((day) => daysBetween(one.date ?? '', day.date) % 7 === 0),
      ) &&
      -2.5,
    anotherSort: topicsOf(foreign).length > 0 && (namingHere < NAMED ? -0.7 : !says(clause, 'list') && -0.5),
    today: fit === 0 && ahead === 0 && !movesDay && !mentions.some(({ date }) => date) && 1,
    farOff: fit === 0 && reach === 'one' && -0.25 * Math.log2(1 + Math.abs(ahead) / 4),
    weeklyOfOne: !target.item?.repeat && fresh.some(({ form }) => form?.startsWith('weekly')) && -2,
    allDay: target.item?.allDay && Boolean(guess.becomes.start) && -0.8,
    series: reach === 'following' && 0.4,
    excepted:
      message
        .around(clause)
        .some(
          (other) =>
            other !== clause &&
            subjectOf(other) === 'it' &&
            namingHere < NAMED &&
            says(other, 'same') &&
            other.mentions.length === 0,
        ) && -1,
  };
}
