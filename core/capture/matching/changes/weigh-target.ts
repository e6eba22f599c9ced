import { says } from '../../../model/remark';
import { daysBetween } from '../../../time/day';
import { isAmong, isGeneral, nameWordsOf, shareIn } from '../names';
import { isAkin, topicsOf } from '../topics';
import { type Evidence, NEVER } from './evidence';
import { clockFit, dayFit, isWeekly, slotFit } from './fit';
import { type Guess, outcomeOf } from './guess';
import type { Hearing } from './hearing';
import { anySays, type Mention } from './message';
import { NAMED } from './naming';

/** To cancel the gym's membership is not to cancel the gym. */
const BELONGINGS = nameWordsOf(
  'membership subscription fees price payment debit account insurance policy parking app invoice venue room code',
);
const BY_SUBJECT = { it: 0.3, 'still it': 0.2, nothing: 0, 'still another': -0.8, another: -2 };

/** Do the text's words name this thing, or some other? */
export function weighName({ suspect, kind, old }: Guess, hearing: Hearing): Evidence {
  const { message } = hearing;
  const { clause, planned, naming, namingHere, subjectOf } = suspect;
  const { name, title } = planned;
  const topics = topicsOf(name);
  const isUnlike = (word: string): boolean => !isAkin(word, name);
  const isForeign = (word: string): boolean => !isGeneral(word) && isUnlike(word);
  const isProperName = (word: string): boolean => !isGeneral(word) && topicsOf([word]).length === 0;
  const isInText = (word: string): boolean => message.formsOf(word).length > 0;

  const subject = kind === 'amended' ? [] : message.subjectWordsOf(clause);
  const ofOld = old && (old.role === 'old' || (kind === 'amended' && old.clause !== clause)) ? old.clause : undefined;
  const foreign = [...subject, ...(ofOld ? message.subjectWordsOf(ofOld) : [])].filter(isForeign);
  const titles = kind === 'cancelled' ? [] : hearing.itemsOf(clause).flatMap((item) => nameWordsOf(item.title));
  const called = titles.filter((word) => !isGeneral(word));
  const [companion] = nameWordsOf(/\b(?:with|w\/?|1:1) ([A-Z]\w+)/.exec(title)?.[1] ?? '');
  const lacking = name.filter((word) => isProperName(word) && !message.has(clause, word));
  const strangers = clause.people.flatMap(nameWordsOf).filter((word) => isProperName(word) && isUnlike(word));
  const occasions = message
    .around(clause)
    .filter((one) => one === clause || one.mentions.length > 0 || says(one, 'off', 'moved'))
    .flatMap((one) => one.occasions.flatMap(nameWordsOf));
  const isUnnamedHere = namingHere < NAMED;
  return {
    any: -1.7,
    name: Math.min(naming, 4),
    nameHere: 0.4 * Math.min(namingHere, 4),
    [subjectOf(clause)]: BY_SUBJECT[subjectOf(clause)],
    isSubject: !subject.every(isUnlike) && 0.5,
    somethingOfIts: subject.slice(-1).some((word) => BELONGINGS.includes(word) && !isAmong(word, name)) && -6,
    anotherSubject:
      isUnnamedHere &&
      says(clause, 'off', 'moved', 'none') &&
      topicsOf(subject.filter(isUnlike)).length > 0 &&
      (topics.length > 0 || naming >= NAMED ? -2.5 : -0.5),
    anotherSort: topicsOf(foreign).length > 0 && (isUnnamedHere || !says(clause, 'list')) && -0.6,
    calledOtherwise:
      foreign.length > 0 &&
      namingHere < NAMED &&
      (kind === 'cancelled' && says(clause, 'off', 'none') && subject.every(isUnlike)
        ? -1.6
        : namingHere === 0 && -0.5),
    readOtherwise: called.length > 0 && (called.every(isForeign) ? (topicsOf(called).length > 0 ? -1 : -0.2) : 0.6),
    unnamed:
      naming < NAMED && (occasions.length > 0 && occasions.every(isUnlike) ? (topics.length > 0 ? -0.9 : -0.4) : 0.6),
    anotherTrade:
      naming === 0 &&
      topics.length > 0 &&
      (topicsOf(message.wordsIn(clause.source[0]).map(({ word }) => word)).length > 0 || clause.occasions.length > 0) &&
      kind !== 'amended' &&
      -1.5,
    aStranger:
      naming < NAMED && strangers.length > 0 && clause.occasions.length > 0 && clause.occasions.every(isUnlike) && -1,
    personUnspoken: companion !== undefined && !isInText(companion) && !says(clause, 'ordered') && -0.8,
    anotherPerson:
      namingHere > 0 &&
      lacking.length > 0 &&
      strangers.length > 0 &&
      (lacking.every(isInText) && !says(clause, 'not') ? -1.5 : -5),
  };
}

/** Do the text's days and times give this one? */
export function weighSlot(guess: Guess, hearing: Hearing): Evidence {
  const { message, things, today, subjects } = hearing;
  const { suspect, kind, targets, old, fresh, way, reach } = guess;
  const { clause, planned, occurrences, naming, bearing, mentions } = suspect;
  const [target] = targets;
  const outcome = outcomeOf(guess);
  const isSeries = Boolean(target.item?.repeat);
  const others = mentions.filter((one) => !fresh.includes(one));
  const [giving, given] =
    reach === 'one' && way !== 'until' ? [[...(old ? [old] : []), ...fresh], targets] : [mentions, occurrences];
  const fitOf = (one: Mention): number =>
    bearing(one) *
    Math.max(...given.map((day) => slotFit(fresh.includes(one) ? { ...one, start: null, half: null } : one, day)));
  const fit = Math.max(0, ...giving.map(fitOf));

  const isOnItsDay = (one: Mention): boolean => occurrences.some((day) => dayFit(one, day) !== 'other');
  const isOldDay = ({ date, role, form, trail, clause: own }: Mention): boolean => {
    if (!date || role) return date !== null && role === 'old';
    return (
      own === clause && (kind === 'moved' ? trail === "'s" : reach === 'one' || form === 'weekday' || form === 'weekly')
    );
  };
  const strayDays = others.filter(
    (one) => (one.date ?? '') > today && !isOnItsDay(one) && (!one.role || one.role === 'until'),
  );
  const hasItsClock = others.some((one) => clockFit(one, target) === 'same' && isOnItsDay(one));
  const oldClocks = others.filter(
    (one) =>
      one.start && (one.role === 'old' || (kind !== 'moved' && !one.role && one.clause === (old?.clause ?? clause))),
  );
  const isMissed = oldClocks.length > 0 && oldClocks.every((one) => clockFit(one, target) !== 'same');
  const items = hearing.itemsAround(clause).filter(({ start, date }) => start !== null || date !== today);
  const elsewhere = items.filter((item) => !occurrences.some(({ date }) => date === item.date));
  const holdsThePrep = ({ prep }: (typeof items)[number]): boolean => clause.prep.some((task) => prep.includes(task));
  const ahead = daysBetween(today, target.date);
  return {
    slot: 0.9 * fit,
    slotOfOld:
      old &&
      fit >= 1 &&
      (old.role === 'old' || old.trail === "'s" || says(old.clause, 'off', 'unable', 'none', 'dropped')) &&
      0.4,
    itsClock: hasItsClock && !isMissed && (fit > 2.4 ? 0.5 : 1.7),
    aloneThatDay: fit >= 1 && things.on(target.date).length === 1 && 0.5,
    oneOff: fit >= 1 && !isSeries && 0.3,
    series: isSeries && (reach === 'following' || anySays(message.around(clause), 'once', 'back')) && 0.5,
    today: fit === 0 && ahead === 0 && outcome.date === today && !mentions.some(({ date }) => date) && 1,
    farOff: fit === 0 && reach === 'one' && -0.25 * Math.log2(1 + Math.abs(ahead) / 4),
    aWeekOut:
      way === 'mentioned' &&
      old &&
      dayFit(old, target) === 'a week out' &&
      (!isSeries ? -0.5 : occurrences.some((day) => dayFit(old, day) === 'same') && reach === 'one' ? NEVER : -3),
    anotherClock:
      isMissed &&
      (target.start ? (hasItsClock ? -6 : oldClocks.some(({ date }) => date) ? -3.5 : -1.5) : naming < NAMED && -1.5),
    anotherDay:
      (fit < 1 || (kind === 'cancelled' && old?.clause !== clause) || reach === 'following') &&
      others.some((one) => isOldDay(one) && !isOnItsDay(one)) &&
      -5,
    anotherDayNear:
      way === 'next' &&
      outcome.date === target.date &&
      strayDays.length > 0 &&
      (kind === 'amended' || !target.start
        ? NEVER
        : strayDays.some(({ clause: own }) => own.subject === '' || own.sentence === clause.sentence || naming < 2.5) &&
          -1.7),
    anyDay: way === 'next' && kind === 'amended' && message.isLong && NEVER,
    announcedElsewhere:
      fit < 1 &&
      kind !== 'moved' &&
      elsewhere.some((item) => holdsThePrep(item) || shareIn(planned.name, nameWordsOf(item.title)) >= 0.5) &&
      NEVER,
    anothersPrep:
      kind === 'amended' &&
      naming < 3 &&
      hearing
        .itemsAround(clause)
        .some(
          (item) =>
            holdsThePrep(item) &&
            (item.start
              ? item.start !== target.start
              : naming < NAMED && (item.kind === 'task' || topicsOf(nameWordsOf(item.title)).length > 0)),
        ) &&
      -3,
    replacedAsAnother:
      kind === 'cancelled' &&
      naming < NAMED &&
      elsewhere.some((item) => item.start && anySays(hearing.clausesOf(item), 'moved', 'instead', 'proposed')) &&
      -2,
    doneAlready:
      kind === 'moved' &&
      things
        .on(outcome.date)
        .some(
          (other) =>
            other.id !== target.id && other.start === outcome.start && subjects.near(other.name, clause) > naming,
        ) &&
      !says(clause, 'list') &&
      -4,
    strayHint: message.isLong && naming < NAMED && !hasItsClock && -1.5,
    timedApart:
      kind === 'moved' &&
      !target.start &&
      items.length > 1 &&
      items.some(
        (item) =>
          !item.start &&
          item.date === outcome.date &&
          item.date === target.date &&
          shareIn(planned.name, nameWordsOf(item.title)) >= 0.5,
      ) &&
      -6,
    onlyNewDay: way === 'that day' && naming < 0.5 && -1.5,
    anothersTime:
      !target.start &&
      outcome.start !== null &&
      outcome.date === target.date &&
      naming < NAMED &&
      (naming < 0.5 ||
        !anySays(suspect.its, 'settled', 'instead') ||
        hearing.itemsOf(clause).some((item) => item.kind === 'task')) &&
      NEVER,
    weeklyOfOne: !isSeries && fresh.some(isWeekly) && -2,
    allDay: target.item?.allDay && outcome.start !== null && (target.item.span ? -4 : -0.8),
    aYearOn: Math.abs(daysBetween(target.date, outcome.date)) > 300 && naming < NAMED && -4,
  };
}
