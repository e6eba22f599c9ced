import type { ReadItem } from '../../../model/reading';
import { type Cue, says } from '../../../model/remark';
import { isAmong, isGeneral, nameWordsOf, shareIn } from '../names';
import { isAkin } from '../topics';
import { type Evidence, NEVER } from './evidence';
import { clockFit, dayFit, isWeekly, slotFit } from './fit';
import { type Guess, outcomeOf } from './guess';
import type { Hearing } from './hearing';
import { anySays, type Clause } from './message';
import { NAMED } from './naming';

/** An item such as "No school" is borne out by the same words. */
const IS_AN_ABSENCE = /\b(?:no|closed|closure|off|shutdown|outage|holiday|half term|cancell?ed)\b/i;

/** The reader finds the thing itself in the text, just as it is planned. */
function isAnnounced({ suspect, targets: [target] }: Guess, hearing: Hearing): boolean {
  const isIt = ({ date, start, title }: ReadItem): boolean =>
    date === target.date &&
    start === target.start &&
    shareIn(target.name, nameWordsOf(title)) >= 0.5 &&
    !/^no /i.test(title);
  return hearing.itemsAround(suspect.clause).some(isIt);
}

/** Does the text only ask or suppose it, or take it back? */
export function weighDoubts({ suspect, kind, targets: [target] }: Guess, { message }: Hearing): Evidence {
  const { clause, planned, its } = suspect;
  if (kind === 'amended') return { conditional: says(clause, 'if', 'supposed') && -2 };
  const sentence = message.sentenceOf(clause);
  const upTo = (last: number): Clause[] => sentence.filter(({ index }) => index <= clause.index + last);
  const unquoted = its.filter(({ isQuoted }) => !isQuoted);
  const later = unquoted.filter(({ index }) => index > clause.index);
  const answers = later.filter((other) => other.sentence > clause.sentence && !says(other, 'asked'));
  const isOfTarget = ({ mentions }: Clause): boolean =>
    mentions.every((one) => slotFit(one, target) > 1 && clockFit(one, target) !== 'other' && one.form !== 'weekly');
  const isAsked = anySays(upTo(1).slice(-2), 'asked');
  const isAgreed = anySays(kind === 'moved' ? answers : answers.slice(0, 3), 'agreed', 'off');
  const isOffered =
    answers.length < 4 && (says(clause, 'proposed') || (kind === 'moved' && anySays(its, 'unable', 'off')));

  const namesItApart = (other: Clause): boolean =>
    planned.name.some(
      (word) =>
        !isGeneral(word) &&
        message.has(other, word) &&
        !its.some(
          (own) =>
            own !== other &&
            own.index <= clause.index &&
            own.sentence >= clause.sentence - 2 &&
            !says(own, 'same', 'stands') &&
            message.has(own, word),
        ),
    );
  const keeping = message
    .around(clause)
    .filter(
      (other) =>
        other !== clause &&
        says(other, 'same', 'stands') &&
        !says(other, 'asked', 'sameTime', 'moved', 'every') &&
        !other.isQuoted &&
        isOfTarget(other),
    );
  const isStillOn = (other: Clause): boolean =>
    later.includes(other) &&
    (other.mentions.length > 0
      ? kind === 'cancelled' || says(other, 'stands')
      : says(other, 'stands') && (other.subject === '' || suspect.subjectOf(other) === 'it'));
  return {
    conditional: anySays(upTo(0), 'if') && NEVER,
    supposed: says(clause, 'supposed')
      ? isAgreed && isAsked && kind === 'moved'
        ? -2
        : NEVER
      : anySays(upTo(0), 'supposed') && -1,
    past: says(clause, 'past') && !clause.mentions.some(({ date }) => date) && NEVER,
    asked: isAsked && (isAgreed ? -0.3 : isOffered ? -1 : NEVER),
    refused: isAsked && anySays(answers.slice(0, 2), 'unable', 'refused', 'excuse') && -4,
    turnedDown: answers.slice(0, 1).some((other) => says(other, 'refused') && other.mentions.length === 0) && -3,
    denied:
      [clause, ...later.filter(isOfTarget)].some(
        (other) => says(other, 'denied') && !anySays(message.sentenceOf(other), 'if'),
      ) && NEVER,
    stillOn: keeping.some(isStillOn) && (kind === 'cancelled' ? -3.5 : -1),
    excepted: keeping.some(namesItApart) && -4,
    quoted:
      clause.isQuoted &&
      (anySays(unquoted, 'denied', 'stands', 'refused') ? NEVER : anySays(unquoted, 'agreed') ? -0.8 : -2),
  };
}

function weighCancelling(guess: Guess, hearing: Hearing): Evidence {
  const { suspect, old, reach } = guess;
  const [target] = guess.targets;
  const { clause, namingHere, its } = suspect;
  const here = (...cues: Cue[]): boolean => says(clause, ...cues);
  const others = its.filter((other) => other !== clause && !says(other, 'supposed', 'if', 'asked'));
  const subject = hearing.message.subjectWordsOf(clause);
  const isOfIt = subject.every((word) => isGeneral(word) || isAmong(word, target.name));
  const isOfAnother = subject.length > 0 && !subject.some((word) => isAkin(word, target.name));
  const hasDay = old?.clause === clause;
  const isPointed = namingHere > 0 || hasDay;
  const [strongest = 0, second = 0] = [
    here('off') ? 4.5 : 0,
    here('none') ? (namingHere > 0 && !isOfAnother ? 3.5 : hasDay ? 2.2 : 0.6) : 0,
    here('dropped') ? (isPointed ? 3 : 1.8) : 0,
    here('ending') ? (reach === 'following' ? 2.6 : 1) : 0,
    here('unable') ? (old ? 2.1 : 1.3) : here('not') && !here('off') ? (isPointed ? 1.2 : 0.6) : 0,
    here('shut') && old ? 2.2 : here('excuse') ? (hasDay ? 1.2 : 0.4) : 0,
  ].sort((left, right) => right - left);
  return {
    any: -2,
    words: strongest + second / 3,
    saidAgain: anySays(others, 'off', 'dropped') ? 0.9 : anySays(others, 'unable', 'ending', 'none') && 0.4,
    reason: anySays(others, 'excuse', 'shut') && 0.4,
    sorry: anySays(its, 'sorry') && 0.6,
    back:
      anySays(
        others.filter(({ index }) => index > clause.index),
        'back',
      ) && 0.4,
    same: here('same', 'stands') && !here('off') && -2,
    moved: here('moved') && !here('off') && -1.5,
    bring: here('bring') && !here('off') && -2,
    announced:
      isAnnounced(guess, hearing) &&
      (here('off') && !here('not') && (isOfIt || namingHere >= NAMED)
        ? -1
        : here('dropped', 'unable') && hearing.message.text.length < 200
          ? -0.5
          : NEVER),
    isAnAbsence:
      IS_AN_ABSENCE.test(target.title.replace(/(?:drop|kick)[ -]off/i, '')) &&
      !(here('off') && isOfIt && namingHere > 2.5) &&
      NEVER,
    aButton: here('ordered') && !hasDay && (namingHere === 0 || hearing.message.isLong) && -4,
    noDay: !old && reach === 'one' && hearing.message.isLong && (here('off') && namingHere >= NAMED ? -0.3 : -1.7),
  };
}

function weighMoving(guess: Guess, hearing: Hearing): Evidence {
  const { message, today } = hearing;
  const {
    suspect,
    targets: [target],
    old,
    fresh,
    reach,
    way,
  } = guess;
  const { clause, naming, namingHere, its } = suspect;
  const here = (...cues: Cue[]): boolean => says(clause, ...cues);
  const sentence = message.sentenceOf(clause);
  const others = its.filter(
    (other) =>
      other !== clause &&
      !says(other, 'supposed', 'if', 'same') &&
      (!message.isLong || other.sentence === 0 || Math.abs(other.sentence - clause.sentence) <= 3),
  );
  const mentions = its.flatMap((other) => other.mentions).filter((one) => !fresh.includes(one));
  const [first] = fresh;
  const { date, start } = outcomeOf(guess);
  const isNew = fresh.some(({ role }) => role === 'new');
  const isFirstTime = date === target.date && !target.start && start !== null;
  const isOnlyLength = date === target.date && start === target.start;
  const namesOld = old !== undefined && slotFit(old, target) > 1 && dayFit(old, target) !== 'a week out';
  const isOnward =
    reach === 'following' &&
    (anySays(its, 'onward') || old?.role === 'from' || first?.form === 'weekly from' || first?.role === 'from');
  const isOutright =
    !first ||
    (isNew && (namingHere >= NAMED || here('instead'))) ||
    isOnward ||
    anySays([clause, ...others], 'moved', 'sameTime', 'instead');
  const isConfirmed = mentions.some(
    (one) =>
      one.role !== 'old' &&
      one.role !== 'same' &&
      one.start &&
      clockFit(one, target) === 'same' &&
      slotFit(one, target) > 0 &&
      start !== target.start &&
      (!isOutright || (one.date && says(one.clause, 'settled', 'same', 'stands'))) &&
      !says(one.clause, 'excuse', 'unable', 'off', 'not', 'proposed'),
  );
  return {
    any: -2,
    moved: here('moved') ? 3 : anySays(others, 'moved') && (naming >= NAMED && !message.isLong ? 2.6 : 2.3),
    instead: here('instead') ? 2.6 : anySays(others, 'instead') && (anySays(sentence, 'instead') ? 2 : 1.6),
    relative: here('relative') ? 1 : anySays(others, 'relative') && 0.5,
    proposed: here('proposed')
      ? 1.4
      : anySays(
          others.filter(({ index }) => index < clause.index),
          'proposed',
        ) && 0.7,
    isNew: isNew && (namingHere >= NAMED ? 2.3 : 1.2),
    shift: !first && (here('early') ? -1 : 3),
    sameTime: anySays(its, 'sameTime') && 1.8,
    namesOld: namesOld && 0.7,
    hasOld: mentions.some((one) => one.role === 'old' && slotFit(one, target) > 0) && 1.5,
    hadADay:
      namesOld &&
      /^(?:'s|will)$/.test(old.trail) &&
      old.clause === clause &&
      old.order < (first?.order ?? 0) &&
      (old.trail === "'s" || date !== target.date) &&
      1.6,
    oldIsOut:
      namesOld &&
      old.clause !== clause &&
      says(old.clause, 'off', 'unable', 'dropped', 'excuse', 'shut', 'none', 'not') &&
      0.8,
    wasOff: anySays(others, 'off', 'unable', 'dropped')
      ? 1
      : anySays(its, 'excuse', 'shut', 'none', 'not', 'ending') && 0.5,
    sorry: anySays(its, 'sorry') && 0.6,
    settled:
      here('settled') && (date === target.date && way !== 'next' && naming >= NAMED && !isOnlyLength ? 1.7 : 0.3),
    agreed:
      anySays(
        others.filter((other) => other.sentence > clause.sentence),
        'agreed',
      ) && 0.4,
    reach: (isOnward || (reach === 'one' && Boolean(target.item?.repeat) && anySays(its, 'once'))) && 2,
    weekly: reach === 'following' && fresh.some(isWeekly) && 0.8,
    firstTime: isFirstTime && (way === 'next' && !anySays(its, 'settled') ? 0.7 : 3.2),
    length: isOnlyLength && (here('length') ? 2.5 : here('settled', 'instead') && !message.isLong ? 1.5 : -4),
    unsaid: date !== target.date && !namesOld && !isOutright && (here('proposed') && !message.isLong ? -1 : NEVER),
    anyDay:
      way === 'next' &&
      date === target.date &&
      date !== today &&
      !isFirstTime &&
      reach === 'one' &&
      first &&
      !isOnlyLength &&
      !anySays(sentence, 'moved', 'instead') &&
      !isNew &&
      -3,
    aDeadline: isFirstTime && [...fresh, old].some((one) => one?.date && !one.start && one.lead === 'by') && NEVER,
    announced:
      target.start !== null &&
      isAnnounced(guess, hearing) &&
      !hearing.itemsAround(clause).some((item) => item.date === date && item.start === start && !isOnlyLength) &&
      old?.role !== 'old' &&
      -5,
    confirmed: isConfirmed && -3,
    bareOrder: here('moved') && !isNew && !old && !here('instead') && first?.lead === 'word' && -2,
    isOld: first?.role === 'old' && NEVER,
    isOther: first && ['back', 'same', 'after', !first.start && 'until'].includes(first.role ?? '') && -3,
    deadline: first?.lead === 'by' && target.start !== null && -2.5,
    owner: first?.trail === "'s" && start === target.start && !isOnlyLength && -2.5,
    negated:
      first &&
      !isNew &&
      here('off', 'none', 'unable', 'dropped', 'excuse', 'shut') &&
      !here('moved', 'instead') &&
      -2.5,
    same:
      !isNew &&
      !isFirstTime &&
      (here('same', 'stands') || (here('back') && old?.role !== 'old')) &&
      !here('sameTime', 'moved', 'instead') &&
      -1.8,
    anotherItem:
      namingHere === 0 &&
      !isNew &&
      !isFirstTime &&
      !anySays(sentence, 'moved', 'instead', 'proposed') &&
      clause.occasions.some((word) => !isAkin(word, target.name)) &&
      -1.5,
    extra: !isNew && !isFirstTime && here('extra') && -2.5,
  };
}

/** Does the text say that this has happened? */
export function weighClaim(guess: Guess, hearing: Hearing): Evidence {
  const {
    kind,
    suspect: { clause },
  } = guess;
  if (kind !== 'amended') return (kind === 'moved' ? weighMoving : weighCancelling)(guess, hearing);
  return {
    any: -0.5,
    bring: says(clause, 'bring') ? 3 : hearing.itemsOf(clause).some(({ prep }) => prep.length > 0) && 2,
    negated: says(clause, 'not', 'none') && -2.5,
  };
}
