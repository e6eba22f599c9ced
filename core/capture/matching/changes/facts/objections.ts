// Plain reasons against a guess.
import type { ReadItem } from '../../../../model/reading';
import { says } from '../../../../model/remark';
import { daysBetween } from '../../../../time/day';
import type { Slot } from '../../../read-item';
import { isAmong, isGeneral, nameWordsOf, shareIn } from '../../names';
import { isAkin, topicsOf } from '../../topics';
import { clockFit, dayFit, gives, isWeekly, slotFit } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing, Suspect } from '../hearing';
import { anySays, type Clause, type Mention, PROMPTS } from '../message';
import { NAMED } from '../naming';
import type { Signs } from './facts';

/** To cancel the gym's membership is not to cancel the gym. */
const BELONGINGS = nameWordsOf(
  'membership subscription fees price payment debit account insurance policy parking app invoice venue room code link menu',
);

/** "No school" and "Cancel the trial" are borne out by the words that would change another item. */
const TELLS_OF_CHANGE =
  /^(?:cancel|move|swap|change|reschedule)\b|\b(?:no|close[sd]|closure|(?<!(?:drop|kick).)off|shutdown|outage|half term|cancell?ed)\b/i;

/** "Has it been moved?" asks for no move. */
const WONDERS =
  /^\W*(?:did|has|have|was|is|are|sh(?:all|ould) I)\b(?! (?:it|there|you) (?:ok|al?l ?right|possible|any|able|free))/i;

/** The plain word of change may be in another clause than the day or time. */
export function tellerOf({ clause, its }: Suspect, kind: string): Clause {
  const isHinted = kind === 'cancelled' && !says(clause, 'off', 'none', 'dropped');
  const tellers = its.filter((one) =>
    kind === 'moved' ? says(one, 'moved', 'instead') : isHinted && says(one, 'off'),
  );
  return tellers.findLast(({ index }) => index <= clause.index) ?? tellers[0] ?? clause;
}

/** The text only asks or supposes it, takes it back, or says it of something that goes with the thing. */
export function unsaid(suspect: Suspect, kind: string, { message }: Hearing): Signs {
  const { clause, its } = suspect;
  const teller = tellerOf(suspect, kind);
  const later = its.filter(({ index, isQuoted }) => !isQuoted && (clause.isQuoted || index > clause.index));
  const answer = later.find(
    (one) => one.sentence !== clause.sentence && says(one, 'agreed', 'off', 'refused', 'unable'),
  );
  const isAgreed = answer !== undefined && !says(answer, 'refused', 'unable');
  const isOffered = kind === 'moved' ? anySays(its, 'unable', 'off', 'excuse', 'sorry') : says(clause, 'proposed');
  return {
    supposed: clause.stance === 'supposed' && !isAgreed,
    tellerSupposed: teller !== clause && teller.stance === 'supposed',
    belonging:
      kind !== 'amended' &&
      message.subjectWordsOf(teller).some((word) => BELONGINGS.includes(word) && !isAmong(word, suspect.planned.name)),
    wondered: teller.isAsked && !isAgreed && WONDERS.test(message.textOf(teller)),
    past: teller.stance === 'past',
    deniedBefore:
      kind === 'cancelled' &&
      !says(clause, 'off', 'none') &&
      message.linkOf(clause) !== 'upshot' &&
      anySays(message.sentenceOf(clause), 'denied'),
    asked: clause.isAsked && kind !== 'amended' && !isAgreed && (answer !== undefined || !isOffered),
    denied: [clause, ...later].some(({ stance, cues }) => stance === 'denied' && cues.includes('denied')),
  };
}

/** The words that share something with a name are the name of something else. */
export function misnamed(suspect: Suspect, kind: string, hearing: Hearing): Signs {
  const { message, subjects } = hearing;
  const { name } = suspect.planned;
  const teller = tellerOf(suspect, kind);
  const subject = kind === 'amended' ? [] : message.subjectWordsOf(teller);
  const missing = name.filter(
    (word) => subjects.strength(hearing.alone(word), teller, 'text') < (isGeneral(word) ? 0.1 : NAMED),
  );
  const isForeign = (word: string): boolean => !isGeneral(word) && !isAkin(word, name);
  const isProper = (word: string): boolean => !isGeneral(word) && topicsOf([word]).length === 0;
  const isTold = says(teller, 'off', 'moved', 'instead', 'none', 'shut');
  const hasItsClock = suspect.mentions.some((one) => slotFit(one, suspect.planned) > 3);
  const isNamedHere = subjects.strength(name, teller, 'clause') > 0;
  return {
    anotherPerson:
      isNamedHere &&
      missing.some(isProper) &&
      teller.people.flatMap(nameWordsOf).some((word) => isForeign(word) && isProper(word)),
    halfNamed: isTold && missing.length > 0 && subject.some((word) => isAmong(word, name)) && subject.some(isForeign),
    anotherSubject: isTold && !isNamedHere && subject.length > 0 && subject.every(isForeign) && !hasItsClock,
    anotherGroup:
      isTold && suspect.naming < NAMED && subject.some(isForeign) && subject.some(isGeneral) && !hasItsClock,
    anotherSort: isTold && !isNamedHere && topicsOf(subject.filter(isForeign)).length > 0,
    anotherTrade:
      isTold &&
      topicsOf(missing).length > 0 &&
      topicsOf(missing).length === topicsOf(name).length &&
      topicsOf([...subjects.wordsIn(teller, 'clause')].filter(isForeign)).length > 0 &&
      !hasItsClock,
    noneOfAnother: teller.stance === 'none' && suspect.naming === 0 && subject.length > 0 && topicsOf(name).length > 0,
    anotherStaysAway: kind === 'cancelled' && !isTold && nameWordsOf(teller.absentee).some(isForeign),
  };
}

/** The text gives it another old day or time, or says that it stays. */
export function misplaced(guess: Guess): Signs {
  const { suspect, targets, old, kind, reach, fresh } = guess;
  const [[target], outcome] = [targets, outcomeOf(guess)];
  const { clause, mentions, occurrences, its } = suspect;
  const isFormer = (one: Mention): boolean =>
    one.role === 'old' || (kind === 'cancelled' && reach === 'one' && one.clause === clause && !one.role);
  const [days, clocks] = [
    mentions.filter((one) => one.date && isFormer(one)),
    mentions.filter((one) => one.start && isFormer(one)),
  ];
  const stays = (one: Clause): boolean =>
    one.stance === 'kept' &&
    (says(one, 'same', 'stands') || one.index > clause.index) &&
    !one.isAsked &&
    (one.mentions.length > 0
      ? one.mentions.some(
          (time) =>
            time.form !== 'weekly' && (kind === 'cancelled' || time.date) && targets.some((day) => gives(time, day)),
        )
      : says(one, 'stands') &&
        one.index > clause.index &&
        (suspect.subjectOf(one) === 'it' || one.subject === '') &&
        !says(one, 'every'));
  return {
    anotherDay: days.length > 0 && days.every((one) => occurrences.every((day) => dayFit(one, day) === 'other')),
    anotherClock: clocks.length > 0 && clocks.every((one) => clockFit(one, target) === 'other'),
    unprompted:
      !old &&
      outcome.date !== target.date &&
      !fresh.some(({ role }) => role) &&
      !anySays(its, ...PROMPTS, 'proposed', 'off', 'unable', 'sorry'),
    unbounded:
      reach === 'following' &&
      !anySays(
        its.filter(({ stance }) => stance !== 'kept'),
        'onward',
        'ending',
        'every',
        'last',
      ) &&
      !mentions.some((one) => isWeekly(one) || one.role === 'from' || one.role === 'after'),
    stopsShort:
      kind === 'moved' &&
      reach === 'one' &&
      Boolean(target.item?.repeat) &&
      !anySays(its, 'once') &&
      clause.mentions.some(({ role, form }) => role === 'from' || form === 'weekly from'),
    isExtra: kind === 'moved' && target.start !== null && says(clause, 'extra') && !says(clause, 'moved', 'instead'),
    weeklyOfOne: !target.item?.repeat && fresh.some(({ form }) => form === 'weekly'),
    anotherYear: daysBetween(target.date, outcome.date) > 300,
    stays: (kind === 'cancelled' || outcome.date !== target.date) && its.some(stays),
    isItsEnd: kind === 'cancelled' && (old?.role === 'until' || old?.role === 'after') && target.date === old.date,
  };
}

/** The reader finds the thing itself in the text, just as it is planned. */
export function borneOut(guess: Guess, hearing: Hearing): Signs {
  const {
    suspect: { clause, its },
    targets: [target],
    old,
    kind,
  } = guess;
  const readAt = ({ date, start }: Slot): ReadItem[] =>
    hearing.itemsAround(clause).filter((item) => item.date === date && item.start === start);
  const isIt = ({ title }: ReadItem): boolean =>
    !/^no /i.test(title) &&
    Math.max(shareIn(target.name, nameWordsOf(title)), shareIn(nameWordsOf(title), target.name)) > 0.5;
  const isUntold =
    kind === 'moved'
      ? old?.role !== 'old' &&
        (readAt(outcomeOf(guess)).length === 0 || !anySays(its, ...PROMPTS, 'proposed', 'off', 'unable', 'sorry'))
      : !says(clause, 'off') && (hearing.message.isLong || !says(clause, 'dropped', 'unable', 'ending'));
  return {
    announced: kind !== 'amended' && isUntold && readAt(target).some(isIt),
    isItsTitle: kind !== 'amended' && TELLS_OF_CHANGE.test(target.title),
  };
}
