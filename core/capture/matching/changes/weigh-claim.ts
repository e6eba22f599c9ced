import { type Cue, says } from '../../../model/remark';
import type { Evidence } from './evidence';
import { clockFit, slotFit } from './fit';
import type { Guess } from './guesses';
import type { Hearing } from './hearing';
import { type Clause } from './message';

/** No other clue, and no training, outweighs this. */
const NEVER = -Infinity;

/** Does the text say that this has happened, and stand by it? */
export function weighClaim(guess: Guess, { message }: Hearing): Evidence {
  const {
    suspect,
    kind,
    targets: [target],
    old,
    fresh,
    reach,
    becomes,
    way,
  } = guess;
  const { clause, subjectOf, namingHere } = suspect;
  const sentence = message.sentenceOf(clause);
  const its = message
    .around(clause)
    .filter(
      (other) => other === clause || !subjectOf(other).endsWith('another') || subjectOf(other) === subjectOf(clause),
    );
  const others = its.filter((other) => other !== clause && !says(other, 'supposed'));
  const later = its.filter(({ index, isQuoted }) => index > clause.index && !isQuoted);
  const here = (...cues: Cue[]): boolean => says(clause, ...cues);
  const any = (clauses: Clause[], ...cues: Cue[]): boolean => clauses.some((other) => says(other, ...cues));
  const isOfTarget = ({ mentions }: Clause): boolean =>
    mentions.every((one) => slotFit(one, target) > 1 && clockFit(one, target) !== 'other' && one.form !== 'weekly');
  const answers = later.filter((other) => other.sentence > clause.sentence && !says(other, 'asked'));
  const isAsked = any(
    sentence.filter(({ index }) => index === clause.index || index === clause.index + 1),
    'asked',
  );
  const replies = its.filter(({ isQuoted }) => !isQuoted);
  const doubts: Evidence = {
    supposed: here('supposed')
      ? any(answers, 'agreed') && kind === 'moved'
        ? -2
        : NEVER
      : sentence.some((other) => says(other, 'supposed') && Math.abs(other.index - clause.index) === 1) &&
        (any(sentence, 'if') ? 0 : -1),
    conditional:
      any(
        sentence.filter(({ index }) => index <= clause.index),
        'if',
      ) && NEVER,
    asked:
      isAsked &&
      (any(answers.slice(0, 3), 'agreed', 'off') || (kind === 'moved' && any(answers, 'agreed'))
        ? -0.3
        : kind === 'moved' && (here('proposed') || any(others, 'unable', 'off')) && answers.length < 4
          ? -1
          : NEVER),
    refused: isAsked && any(answers.slice(0, 2), 'unable', 'refused') && -4,
    turnedDown: answers.slice(0, 1).some((other) => says(other, 'refused') && other.mentions.length === 0) && -3,
    denied: (here('denied') || later.some((other) => says(other, 'denied') && isOfTarget(other))) && NEVER,
    stillOn:
      later.some(
        (other) =>
          (says(other, 'stands') || (says(other, 'same') && kind === 'cancelled' && other.mentions.length > 0)) &&
          !says(other, 'asked') &&
          isOfTarget(other) &&
          (other.mentions.length > 0 || subjectOf(other) === 'it' || message.subjectWordsOf(other).length === 0),
      ) && (kind === 'cancelled' ? -3.5 : -1),
    quoted:
      clause.isQuoted && (any(replies, 'denied', 'stands', 'refused') ? NEVER : any(replies, 'agreed') ? -0.8 : -2),
  };

  if (kind === 'amended')
    return {
      any: -0.5,
      bring: here('bring') && 3,
      conditional: here('if', 'supposed') && -1.5,
      negated: here('not', 'none') && !here('bring') && -2,
    };

  if (kind === 'cancelled') {
    const isPointed = namingHere > 0 || old?.clause === clause;
    const [strongest = 0, second = 0] = [
      here('off') ? 4.5 : 0,
      here('none') ? (namingHere > 0 ? 3.5 : isPointed ? 2.2 : 0.8) : 0,
      here('dropped') ? (isPointed ? 3 : 1.6) : 0,
      here('ending') ? (reach === 'following' ? 2.6 : 1) : 0,
      here('unable') ? 1.9 : here('not') && !here('off') ? (isPointed ? 1.3 : 0.6) : 0,
      here('excuse') ? (isPointed ? 1.2 : 0.4) : 0,
      clause.weeks ? 1.2 : 0,
    ].sort((left, right) => right - left);
    return {
      ...doubts,
      any: -2,
      words: strongest + second / 3,
      saidAgain: any(others, 'off', 'dropped') ? 0.9 : any(others, 'unable', 'ending', 'none') && 0.4,
      reason: any(others, 'excuse') && 0.4,
      sorry: any(its, 'sorry') && 0.6,
      back: any(later, 'back') && 0.4,
      same: here('same', 'stands') && !here('off') && -2,
      moved: here('moved') && !here('off') && -1.5,
      bring: (here('bring') || clause.prep.length > 0) && !here('off') && -2,
      long: message.clauses.length > 25 && !here('off') && -0.8,
    };
  }

  const [first] = fresh;
  const roles = fresh.map(({ role }) => role);
  const isNew = roles.includes('new');
  const isFirstTime = !target.start && Boolean(becomes.start) && (becomes.date ?? target.date) === target.date;
  const isOnlyLength =
    (becomes.date ?? target.date) === target.date && (becomes.start ?? target.start) === target.start;
  const earlier = others.filter(({ index }) => index < clause.index);
  return {
    ...doubts,
    any: -2,
    firstTime: isFirstTime && 3.2,
    confirmed:
      old?.start &&
      old.role !== 'old' &&
      old.clause !== clause &&
      slotFit(old, target) > 3 &&
      says(old.clause, 'settled', 'same', 'stands') &&
      -3,
    unsaid:
      !isFirstTime &&
      !isOnlyLength &&
      way !== 'that day' &&
      (!old || slotFit(old, target) < 1) &&
      reach === 'one' &&
      fresh.length > 0 &&
      !isNew &&
      !any(its, 'moved', 'sameTime', 'once') &&
      !any(sentence, 'instead', 'proposed') &&
      -2,
    noDay: isFirstTime && way === 'next' && !any(its, 'settled') && -2.5,
    bareOrder: here('moved') && !isNew && !old && !here('instead') && fresh.length > 0 && first?.lead === 'word' && -2,
    shift: fresh.length === 0 && (here('early') ? -1 : 3),
    moved: here('moved') ? 3 : any(others, 'moved') && 2.2,
    instead: here('instead') ? 2 : any(others, 'instead') && 0.9,
    proposed: here('proposed') ? 1.4 : any(earlier, 'proposed') && 0.7,
    isNew: isNew && (namingHere > 2 ? 2.3 : 1.2),
    sameTime: any(its, 'sameTime') && 1.6,
    hasOld: its.some(({ mentions }) => mentions.some((one) => one.role === 'old' && slotFit(one, target) > 0)) && 1.5,
    namesOld: old && slotFit(old, target) > 1 && 0.7,
    hadADay: old?.trail === "'s" && old.clause === clause && old.order < (first?.order ?? 0) && 1.5,
    wasOff: any(others, 'off', 'unable', 'dropped') ? 1.2 : any(its, 'excuse', 'none', 'not', 'ending') && 0.6,
    sorry: any(its, 'sorry') && 0.6,
    settled: here('settled') && 0.6,
    agreed: any(answers, 'agreed') && 0.4,
    reach:
      Boolean(target.item?.repeat) &&
      (reach === 'one'
        ? any(its, 'once')
        : any(its, 'onward') || old?.role === 'from' || first?.form === 'weekly from') &&
      2,
    weekly: reach === 'following' && first?.form?.startsWith('weekly') && 0.8,
    length: isOnlyLength && (any(sentence, 'length') ? 2.5 : here('settled', 'instead') ? 1.5 : -1),
    isOld: first?.role === 'old' && -7,
    isOther:
      (first?.role === 'back' ||
        first?.role === 'same' ||
        first?.role === 'after' ||
        (first?.role === 'until' && first.date !== null)) &&
      -3,
    deadline: first?.lead === 'by' && target.start !== null && -2.5,
    owner: first?.trail === "'s" && !becomes.start && -2.5,
    negated:
      !isNew &&
      fresh.length > 0 &&
      here('off', 'none', 'unable', 'dropped', 'excuse') &&
      !here('moved', 'instead') &&
      -2.5,
    same:
      !isNew &&
      !isFirstTime &&
      (here('same', 'stands') || (here('back') && old?.role !== 'old')) &&
      !here('sameTime', 'moved', 'instead') &&
      -1.8,
    extra: !isNew && !isFirstTime && here('extra') && -1.8,
  };
}
