import { LIMITS } from '../../model/limits';
import { daysOfRule } from '../../series/rule-days';
import { clockToMinutes } from '../../time/clock';
import type { Day } from '../../time/day';
import { type Anchor, isBooked, shareAClause, type Survey } from '../candidates/anchors';
import { PARTS } from '../candidates/joins';
import type { List } from '../candidates/task-lists';
import { chanceOf, type Clues, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Block } from '../page/outline';
import { isEvent, isTelling } from '../page/tokens';
import type { Timing } from '../slots/timing';
import { isOver, isWithdrawn } from './assurances';
import { type Candidate, giverOf, type Judged, titleTokens } from './candidate';
import { nearness, settingOf } from './surroundings';

const KEPT_FROM = 0.46;
const ANCHORS_COMPARED = 12;
const SAME_DAY_COMPARED = 8;
export const CHANCES = [0.03, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 0.97];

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

function titleRelation(own: Candidate, other: Candidate): string {
  const [mine, theirs] = [own.titles[0]?.value, other.titles[0]?.value];
  if (mine && mine.sentence === theirs?.sentence && mine.from < theirs.to && theirs.from < mine.to) return 'same words';
  const [left, right] = [titleTokens(own), titleTokens(other)].map((tokens) =>
    tokens.filter(({ word }) => word.isOpen),
  );
  const shared =
    left?.filter(({ word }) =>
      right?.some((token) => (word.tag === 'number' ? token.word.text === word.text : token.word.stem === word.stem)),
    ) ?? [];
  if (!shared.some(isTelling)) return 'different';
  return shared.length === Math.min(left?.length ?? 0, right?.length ?? 0) ? 'same name' : 'overlapping';
}

function isCopy(own: Candidate, other: Candidate): boolean {
  const [time, title] = [timeRelation(own.timing, other.timing), titleRelation(own, other)];
  const givesItsEnd = [giverOf(other, 'end'), giverOf(other, 'run')].includes(own.anchor);
  if (
    title === 'same words' &&
    (givesItsEnd || time === 'during it' || (time === 'near its time' && !own.anchor.when.day))
  )
    return true;
  const isItsPrep = !own.anchor.phrase && /^(?:bring|wear)$/.test(titleTokens(own)[0]?.word.text ?? '');
  if (isItsPrep && own.anchor.sentence === other.anchor.sentence && other.anchor.phrase) return true;
  if (isBooked(other.anchor) && giverOf(other, 'day') === own.anchor) return true;
  if (!/^(?:same time|both untimed|lacks its time)$/.test(time)) return false;
  const [block, otherBlock] = [own.anchor.sentence.block, other.anchor.sentence.block];
  const areEntries = block.shape !== 'prose' && block.shape === otherBlock.shape;
  if (title === 'same words' || (title === 'same name' && own.anchor.phrase && !areEntries)) return true;
  return giverOf(own, 'time') === other.anchor || giverOf(other, 'time') === own.anchor
    ? Boolean(own.anchor.phrase && other.anchor.phrase)
    : false;
}

const partTaken = (taker: Candidate, giver: Anchor): string | undefined =>
  PARTS.find((part) => giverOf(taker, part) === giver);

/** Returns the kept item that the candidate only says again, if any. */
function addRivals(clues: Clues, candidate: Candidate, rivals: Judged[]): Judged | undefined {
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
    const isSameClause = shareAClause(anchor, rival.anchor);
    const near = isSameClause ? 'clause' : nearness(anchor.sentence, rival.anchor.sentence);
    const [gave, took] = [partTaken(rival, anchor), partTaken(candidate, rival.anchor)];
    const isParallel =
      anchor.sentence.block !== rival.anchor.sentence.block &&
      anchor.sentence.block.shape === rival.anchor.sentence.block.shape;
    addOnce('rival', time, title);
    addOnce('rival near', time, title, near);
    addOnce('rival kinds', time, anchor.kind, rival.anchor.kind);
    addOnce('rival line', time, title, isParallel ? anchor.sentence.block.shape : 'unlike');
    if (gave) addOnce('gave', gave, title, time);
    if (took) addOnce('took', took, title, time);
    const isSameThing =
      title !== 'different' &&
      !(isParallel && title === 'overlapping') &&
      time !== 'other day' &&
      time !== 'other time';
    if (gave ?? (isSameThing || (time === 'same time' && took))) repeated ??= rival;
  }
  return repeated;
}

function addOwnStanding(clues: Clues, candidate: Candidate, around: Candidate[]): void {
  const { anchor, titles, alone, timing } = candidate;
  const { block } = anchor.sentence;
  const [title] = titles;
  clues
    .addLevel('alone', chanceOf(alone), CHANCES)
    .addLevel('alone as', chanceOf(alone), CHANCES, anchor.kind === 'clause');
  clues
    .add('role', anchor.role)
    .add('form', anchor.when.day?.form)
    .add('kind', anchor.kind, timing.start !== null)
    .add('line', block.role, block.shape, anchor.kind === 'clause');
  clues
    .addLevel('title chance', title?.chance ?? 0, CHANCES)
    .addLevel('title score', title?.clues.score ?? 0, [2, 4, 6, 8, 10, 12, 14]);
  clues.add('title from', title && nearness(anchor.sentence, title.value.sentence), anchor.kind);
  const words = titleTokens(candidate);
  clues.add('title names', words.some(isEvent), words[0]?.word.isTaskVerb, anchor.kind === 'clause');
  for (const part of PARTS)
    clues.addLevel('join doubt', 1 - (candidate.joins[part]?.[0]?.chance ?? 1), [0.1, 0.3, 0.5], part);

  const echoes = around.filter(
    (other) =>
      other !== candidate &&
      other.anchor.phrase &&
      other.timing.date === timing.date &&
      other.timing.start === timing.start,
  );
  clues.addLevel(
    'said again',
    echoes.reduce((sum, other) => sum + chanceOf(other.alone), 0),
    [0.1, 0.3, 0.6, 1],
    anchor.kind === 'clause',
  );
}

/** An entry of a list is seldom two items, and tends to be one when the others are. */
function addNeighbours(
  clues: Clues,
  { anchor }: Candidate,
  list: List | undefined,
  keptIn: Map<Block | List, number>,
): void {
  const [{ block }, isDated] = [anchor.sentence, Boolean(anchor.phrase)];
  clues
    .add('line has one', keptIn.has(block), block.role, isDated)
    .add('entry has one', keptIn.has(block), list?.of, isDated);
  if (!list || list.entries.length < 3 || keptIn.has(block)) return;
  clues.addLevel(
    'entries kept',
    (keptIn.get(list) ?? 0) / (list.entries.length - 1),
    [0, 0.1, 0.3, 0.5, 0.7, 0.9],
    isDated,
  );
}

/** The corpus is full of decoys, but people paste a text for the sake of a date in it. */
function leanTo({ anchor, timing }: Candidate, { genre, read }: Survey, kept: number, keptOnItsDay: number): number {
  if (genre === 'typed') return 0;
  if (!anchor.phrase) return -0.3;
  const { form } = anchor.when.day ?? anchor.when.lastDay ?? {};
  if (keptOnItsDay > 0 || form !== 'date' || (timing.date <= read.day && !timing.start)) return 0;
  return kept === 0 ? 1.3 : 0.5;
}

/** Of two that tell of one thing, the fuller should be judged first. */
function priorityOf({ alone, anchor, timing }: Candidate): number {
  return alone.score + (isBooked(anchor) ? 3 : anchor.when.end && timing.durationMin ? 1 : 0);
}

/** Takes the candidates from the likeliest down, and keeps each that adds something to those kept before it. */
export function select(candidates: Candidate[], survey: Survey, model: Model): Judged[] {
  const judged: Judged[] = [];
  const keptAt: (Judged | undefined)[] = [];
  const keptOn = new Map<Day, Judged[]>();
  const keptIn = new Map<Block | List, number>();
  const firstKept: Judged[] = [];
  let count = 0;
  const inOrder = [...candidates.entries()].sort(([, left], [, right]) => priorityOf(right) - priorityOf(left));
  for (const [index, candidate] of inOrder) {
    const [from, to] = [Math.max(0, index - ANCHORS_COMPARED), index + ANCHORS_COMPARED];
    const sameDay = keptOn.get(candidate.timing.date) ?? [];
    const rivals = new Set([
      ...sameDay.slice(0, SAME_DAY_COMPARED),
      ...keptAt.slice(from, to).flatMap((one) => one ?? []),
      ...firstKept,
    ]);
    const { block } = candidate.anchor.sentence;
    const list = survey.lists.get(block);
    const beside = model
      .clues('select', settingOf(survey))
      .assume(Math.max(-4, Math.min(candidate.alone.score, 4)) / 2);
    beside.add('kept so far', roughly(count), survey.genre).add('place in order', roughly(judged.length), count === 0);
    beside.add('has its day alone', sameDay.length === 0, candidate.anchor.when.day?.form, count === 0);
    addOwnStanding(beside, candidate, candidates.slice(from, to));
    addNeighbours(beside, candidate, list, keptIn);
    const repeats = addRivals(beside, candidate, [...rivals]);

    const chance = chanceOf(beside.lean(leanTo(candidate, survey, count, sameDay.length)));
    const isKept =
      chance >= KEPT_FROM &&
      ![...rivals].some((rival) => isCopy(candidate, rival)) &&
      !isWithdrawn(candidate) &&
      ((survey.genre === 'typed' && candidate.whens[0]?.day?.form !== 'past') || !isOver(candidate));
    const one = { ...candidate, beside, chance, isKept, repeats: isKept ? undefined : repeats };
    judged.push(one);
    if (!isKept) continue;
    keptAt[index] = one;
    if (list && !keptIn.has(block)) keptIn.set(list, (keptIn.get(list) ?? 0) + 1);
    keptIn.set(block, 1);
    sameDay.push(one);
    keptOn.set(one.timing.date, sameDay);
    if (firstKept.length < 3) firstKept.push(one);
    if (++count > LIMITS.captureItems) break;
  }
  return judged;
}
