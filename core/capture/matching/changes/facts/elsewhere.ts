// A message that tells of several things: are a guess's words about another of them?
import { says } from '../../../../model/remark';
import { daysBetween } from '../../../../time/day';
import type { Slot } from '../../../read-item';
import { isGeneral } from '../../names';
import { isAkin, topicsOf } from '../../topics';
import { dayFit, gives } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing } from '../hearing';
import { anySays, type Clause, type Mention, PROMPTS, SETBACKS } from '../message';
import { NAMED } from '../naming';
import type { Signs } from './facts';
import { tellerOf } from './objections';

/** The days and times that a guess uses are put to another use in the text. */
export function misread(guess: Guess, hearing: Hearing): Signs {
  const { suspect, targets, kind, reach, fresh, way, isOneWeekday } = guess;
  const [{ clause, its, mentions, occurrences }, [target], [first]] = [suspect, targets, fresh];
  const isBare = first !== undefined && first.role !== 'new' && !says(clause, ...PROMPTS, 'proposed');
  const isFirstTime = target.start === null && outcomeOf(guess).date === target.date;
  const isOfAnotherWeekday = (one: Mention): boolean =>
    one.date !== null &&
    one.lastDay === null &&
    daysBetween(one.date, target.date) % 7 !== 0 &&
    occurrences.some((day) => dayFit(one, day) !== 'other');
  const isCalledOff = (day: Slot): boolean =>
    mentions.some((one) => gives(one, day) && (says(one.clause, ...SETBACKS) || one.clause.words.length < 4));
  return {
    anothersSlot: isBare && !isFirstTime && hearing.introducesAnother(clause, target),
    offAfterwards: isBare && its.some((one) => one.index > clause.index && ['off', 'dropped'].includes(one.stance)),
    ontoItsReason: isBare && hearing.message.linkOf(clause) === 'reason',
    ontoWhatIsOut: isBare && first.role === null && says(clause, 'unable', 'dropped', 'none', 'off'),
    offInAPlainClause:
      kind === 'cancelled' &&
      !anySays(hearing.message.sentenceOf(clause), ...SETBACKS, 'last') &&
      anySays(hearing.message.clauses, 'none', 'dropped'),
    listsWhatIsOn: way === 'listed' && targets.some(isCalledOff) && !targets.every(isCalledOff),
    anotherWeekdayStays:
      isOneWeekday === false && mentions.some((one) => says(one.clause, 'same') && isOfAnotherWeekday(one)),
    passedOver:
      isBare &&
      mentions.some(
        (one) =>
          !fresh.includes(one) &&
          one.role === 'new' &&
          one.clause.stance === 'moved' &&
          one.date !== null &&
          dayFit(one, outcomeOf(guess)) === 'other' &&
          suspect.subjectOf(one.clause) !== 'shared',
      ),
    onlyOnce:
      reach === 'following' &&
      kind === 'moved' &&
      its.some((one) => one.index > clause.index && says(one, 'back') && says(one, 'afterThat')),
    goesOn:
      kind === 'moved' &&
      reach === 'one' &&
      Boolean(target.item?.repeat) &&
      says(clause, 'onward') &&
      !anySays(its, 'once', 'back'),
  };
}

/** The text does name the thing, but its word of change is said of something else. */
export function bystanding({ suspect, kind, targets, old }: Guess, { message, subjects }: Hearing): Signs {
  if (kind === 'amended') return {};
  const { name } = suspect.planned;
  const teller = tellerOf(suspect, kind);
  const namingIn = (clause: Clause): number => subjects.strength(name, clause, 'clause');
  const subject = message.subjectWordsOf(teller);
  const isOfAnother = subject.length > 0 && subject.every((word) => !isGeneral(word) && !isAkin(word, name));
  const isAsPlanned = (clause: Clause): boolean =>
    clause !== teller &&
    clause !== suspect.clause &&
    !says(clause, 'moved', 'instead', 'sameTime', ...SETBACKS) &&
    clause.mentions.every((one) => gives(one, targets[0]));
  const calm = message.around(teller).filter((one) => isAsPlanned(one) && namingIn(one) > namingIn(teller));
  return {
    namedAsKept: calm.some((one) => says(one, 'same', 'stands') && !one.isAsked && namingIn(one) >= NAMED),
    namedInUpshot:
      message.linkOf(teller) === 'reason' &&
      calm.some((one) => one.sentence === teller.sentence && message.linkOf(one) === 'upshot'),
    oldIsAnothers:
      suspect.naming === 0 &&
      old !== undefined &&
      !old.start &&
      says(old.clause, 'unable', 'off') &&
      topicsOf(message.subjectWordsOf(old.clause)).length +
        old.clause.occasions.filter((word) => !isGeneral(word)).length >
        0,
    isOnlyThePlace:
      kind === 'cancelled' && isOfAnother && ['at', 'in', 'for', 'on'].includes(message.wordBefore(teller, name) ?? ''),
    unspoken:
      kind === 'cancelled' &&
      !anySays(suspect.its, 'off', 'dropped', 'none', 'unable', 'shut', 'ending', 'last') &&
      !(says(teller, 'not') && teller.mentions.length > 0),
  };
}
