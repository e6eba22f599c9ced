import { LIMITS } from '../../model/limits';
import type { Day } from '../../time/day';
import { isBooked, type Survey, textOf } from '../candidates/anchors';
import type { List } from '../candidates/task-lists';
import { chanceOf, type Clues } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Block } from '../page/outline';
import { isEvent } from '../page/tokens';
import { isOver, isWithdrawn } from './assurances';
import { type Candidate, type Judged, titleTokens } from './candidate';
import { addRivals, isCopy } from './rivals';
import { nearness, settingOf } from './surroundings';

const KEPT_FROM = 0.53;
const ANCHORS_COMPARED = 12;
const SAME_DAY_COMPARED = 8;
const MOSTLY_KEPT = 0.4;
/** "…and Sam's is at 5". */
const IS_ANOTHERS = /^(?:,|;|,? ?and) [A-Z][a-z]+'s (?:is|will be|at)\b/;
const SHARES = [0, 0.1, 0.3, 0.5, 0.7, 0.9];
export const CHANCES = [0.03, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 0.97];

function addOwnStanding(clues: Clues, candidate: Candidate, around: Candidate[]): void {
  const { anchor, titles, alone, timing } = candidate;
  const [title, words, isDated] = [titles[0], titleTokens(candidate), Boolean(anchor.phrase)];
  clues.addLevel('alone', chanceOf(alone), CHANCES).addLevel('alone as', chanceOf(alone), CHANCES, isDated);
  clues.add('role', anchor.role).add('form', anchor.when.day?.form);
  clues.add('kind', anchor.kind, timing.start !== null);
  clues.addLevel('title chance', title?.chance ?? 0, CHANCES);
  clues.add('title from', title && nearness(anchor.sentence, title.value.sentence), anchor.kind);
  clues.add('title names', words.some(isEvent), words[0]?.word.isTaskVerb, isDated);
  const echoes = around
    .filter((other) => other !== candidate && other.timing.date === timing.date && other.timing.start === timing.start)
    .reduce((sum, other) => sum + (other.anchor.phrase ? chanceOf(other.alone) : 0), 0);
  clues.addLevel('said again', echoes, [0.1, 0.3, 0.6, 1], isDated);
}

/** The share of the other entries of a line's list that are items already. */
function shareKept(block: Block, list: List | undefined, keptIn: Map<Block | List, number>): number {
  return !list || list.entries.length < 3 || keptIn.has(block)
    ? -1
    : (keptIn.get(list) ?? 0) / (list.entries.length - 1);
}

/** The corpus is full of decoys, but people paste a text for the sake of a date that it plainly states. */
function leanTo({ anchor, timing }: Candidate, { genre, read }: Survey, kept: number, sameDay: Judged[]): number {
  const { when, sentence, at, phrase } = anchor;
  if (kept > 0 && when.start && IS_ANOTHERS.test(textOf(sentence, anchor.clause))) return 3;
  if (genre === 'typed') return 0.25;
  if (!phrase) return -0.5;
  const isWritten =
    (when.day ?? when.lastDay)?.form === 'date' && /\d/.test(textOf(sentence, { from: at, to: at + 1 }));
  const isElsewhere = (other: Judged): boolean => other.anchor.sentence.block.heading !== sentence.block.heading;
  if (sameDay.length > 0) return Number(isWritten && sameDay.every(isElsewhere));
  if (timing.date <= read.day && !timing.start) return 0;
  if (!isWritten) return timing.start && sentence.block.role === 'row' ? 0.7 : 0;
  const isHedged = sentence.tokens.some(
    ({ word }) => word.cue === 'hedge' || word.cue === 'refusal' || word.text === '?',
  );
  return (isHedged ? 0.2 : 0.9) + (kept === 0 ? 0.7 : 0);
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
    beside.add('has its day alone', sameDay.length === 0, candidate.anchor.when.day?.form, count === 0);
    addOwnStanding(beside, candidate, candidates.slice(from, to));
    const [share, isDated] = [shareKept(block, list, keptIn), Boolean(candidate.anchor.phrase)];
    beside.add('line has one', keptIn.has(block), block.role, isDated).addLevel('entries kept', share, SHARES, isDated);
    if (share >= MOSTLY_KEPT && survey.genre !== 'minutes') beside.lean(0.6);
    const repeats = addRivals(beside, candidate, [...rivals]);

    const chance = chanceOf(beside.lean(leanTo(candidate, survey, count, sameDay)));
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
