// How a candidate stands to the items that were kept before it.
import { daysOfRule } from '../../series/rule-days';
import { clockToMinutes } from '../../time/clock';
import type { Day } from '../../time/day';
import { type Anchor, isBooked, shareAClause, textOf } from '../candidates/anchors';
import { PARTS } from '../candidates/joins';
import type { Clues } from '../learned/clues';
import { isTelling, type Token } from '../page/tokens';
import type { Timing } from '../slots/timing';
import { type Candidate, giverOf, type Judged, titleTokens } from './candidate';
import { nearness } from './surroundings';

const MOVES_TO = /\b(?:mov|postpon|reschedul)(?:e|ed|ing)\b.* to$/i;

function covers({ date, span, repeat }: Timing, day: Day): boolean {
  return repeat ? daysOfRule(repeat.rule, date).has(day) : span !== null && date <= day && day <= span.lastDay;
}

function timeRelation(own: Timing, other: Timing): string {
  if (own.date !== other.date)
    return covers(other, own.date) ? 'within its days' : covers(own, other.date) ? 'covers its day' : 'other day';
  if (own.start === other.start) return own.start ? 'same time' : 'both untimed';
  if (!own.start || !other.start) return own.start ? 'adds a time' : 'lacks its time';
  const after = clockToMinutes(own.start) - clockToMinutes(other.start);
  if (after > 0 && after <= (other.durationMin ?? 0)) return 'during it';
  return Math.abs(after) <= 60 ? 'near its time' : 'other time';
}

const openWords = (one: Candidate): Token[] => titleTokens(one).filter(({ word }) => word.isOpen);
const keyOf = ({ word }: Token): string | number => (word.tag === 'number' ? word.text : word.stem);

function titleRelation(own: Candidate, other: Candidate): string {
  const [mine, theirs] = [own.titles[0]?.value, other.titles[0]?.value];
  if (mine && mine.sentence === theirs?.sentence && mine.from < theirs.to && theirs.from < mine.to) return 'same words';
  const [left, right] = [openWords(own), openWords(other)];
  const shared = left.filter((token) => right.some((theirWord) => keyOf(theirWord) === keyOf(token)));
  if (!shared.some(isTelling)) return 'different';
  return shared.length === Math.min(left.length, right.length) ? 'same name' : 'overlapping';
}

export function isMovedBy(own: Candidate, other: Candidate): boolean {
  const { sentence, clause, at } = other.anchor;
  if (!own.anchor.phrase || sentence.index <= own.anchor.sentence.index) return false;
  return MOVES_TO.test(textOf(sentence, { from: clause.from, to: at })) && titleRelation(own, other).startsWith('same');
}

export function isCopy(own: Candidate, other: Candidate): boolean {
  const [time, title] = [timeRelation(own.timing, other.timing), titleRelation(own, other)];
  const givesItsEnd = [giverOf(other, 'end'), giverOf(other, 'run')].includes(own.anchor);
  const isItsPart = givesItsEnd || time === 'during it' || (time === 'near its time' && !own.anchor.when.day);
  if (title === 'same words' && isItsPart) return true;
  if (title.startsWith('same') && isMovedBy(own, other)) return true;
  const isItsPrep = !own.anchor.phrase && /^(?:bring|wear)$/.test(titleTokens(own)[0]?.word.text ?? '');
  if (isItsPrep && own.anchor.sentence === other.anchor.sentence && other.anchor.phrase) return true;
  if (isBooked(other.anchor) && giverOf(other, 'day') === own.anchor) return true;
  if (!/^(?:same time|both untimed|lacks its time)$/.test(time)) return false;
  const [block, otherBlock] = [own.anchor.sentence.block, other.anchor.sentence.block];
  const areEntries = block.shape !== 'prose' && block.shape === otherBlock.shape;
  if (title === 'same words' || (title === 'same name' && own.anchor.phrase && !areEntries)) return true;
  const sharesItsTime = giverOf(own, 'time') === other.anchor || giverOf(other, 'time') === own.anchor;
  return sharesItsTime && Boolean(own.anchor.phrase && other.anchor.phrase);
}

const partTaken = (taker: Candidate, giver: Anchor): string | undefined =>
  PARTS.find((part) => giverOf(taker, part) === giver);

/** Returns the kept item that the candidate only says again, if any. */
export function addRivals(clues: Clues, candidate: Candidate, rivals: Judged[]): Judged | undefined {
  const { anchor } = candidate;
  const seen = new Set<string>();
  const addOnce = (name: string, first: string, second: string, third?: string): void => {
    const key = name + first + second + third;
    if (!seen.has(key)) clues.add(name, first, second, third);
    seen.add(key);
  };
  let repeated: Judged | undefined;
  for (const rival of rivals) {
    const [time, title] = [timeRelation(candidate.timing, rival.timing), titleRelation(candidate, rival)];
    const near = shareAClause(anchor, rival.anchor) ? 'clause' : nearness(anchor.sentence, rival.anchor.sentence);
    const [gave, took] = [partTaken(rival, anchor), partTaken(candidate, rival.anchor)];
    const [{ block }, { block: theirs }] = [anchor.sentence, rival.anchor.sentence];
    const isParallel = block !== theirs && block.shape === theirs.shape;
    addOnce('rival', time, title);
    addOnce('rival near', time, title, near);
    addOnce('rival kinds', time, anchor.kind, rival.anchor.kind);
    addOnce('rival line', time, title, isParallel ? anchor.sentence.block.shape : 'unlike');
    if (gave) addOnce('gave', gave, title, time);
    if (took) addOnce('took', took, title, time);
    const isAlike = title !== 'different' && !(isParallel && title === 'overlapping');
    const isSameThing = isAlike && time !== 'other day' && time !== 'other time';
    if (gave ?? (isSameThing || (time === 'same time' && took))) repeated ??= rival;
  }
  return repeated;
}
