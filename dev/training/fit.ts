import { WEIGHT_STEP } from '@/core/reading/learned/clues';
import { Random } from './random';
import type { Lesson } from './recording';

export interface Tuning {
  epochs: number;
  rate: number;
  /** Pulls each weight towards 0. */
  shrink: number;
  /** The share of clues that are hidden from each lesson, so that none is leaned on alone. */
  dropout: number;
  /** A clue needs this many texts to get a weight, which keeps names out. */
  minTexts: number;
  /** Smaller weights are dropped. */
  smallest: number;
}

// One reader for each kind of array, since a shared one makes training several times slower.
const at = (numbers: Float32Array, index: number): number => numbers[index] ?? 0;
const nth = (numbers: Int32Array, index: number): number => numbers[index] ?? 0;

/** How the loss changes with each option's score: softmax towards the options of merit, or logistic for a lone one. */
function addErrors(
  { nodes, merits, weight }: Lesson['examples'][number],
  scores: Float32Array,
  errors: Float32Array,
): void {
  const add = (node: number, error: number): number => (errors[node] = at(errors, node) + weight * error);
  const first = nth(nodes, 0);
  if (nodes.length === 1) return void add(first, 1 / (1 + Math.exp(-at(scores, first))) - at(merits, 0));
  const odds = new Float32Array(nodes.length);
  let [best, total, deserved] = [-Infinity, 0, 0];
  for (const node of nodes) best = Math.max(best, at(scores, node));
  for (let index = 0; index < nodes.length; index++) {
    total += odds[index] = Math.exp(Math.max(at(scores, nth(nodes, index)) - best, -60));
    deserved += at(odds, index) * at(merits, index);
  }
  for (let index = 0; index < nodes.length; index++)
    add(nth(nodes, index), at(odds, index) * (1 / total - at(merits, index) / deserved));
}

/** How a lesson's loss changes with each of its weights. */
function slopesOf(lesson: Lesson, weights: Float32Array): Float32Array {
  const { clues, clueEnds, included, includedEnds, assumed, isCondition } = lesson;
  const [scores, errors] = [assumed.slice(), new Float32Array(assumed.length)];
  for (let node = 0, clue = 0, part = 0; node < scores.length; node++) {
    let score = at(scores, node);
    for (const end = nth(clueEnds, node); clue < end; clue++) score += at(weights, nth(clues, clue));
    for (const end = nth(includedEnds, node); part < end; part++) score += at(scores, nth(included, part));
    scores[node] = isCondition[node] ? -Math.log1p(Math.exp(-score)) : score;
  }
  for (const example of lesson.examples) addErrors(example, scores, errors);

  const slopes = new Float32Array(weights.length);
  for (let node = scores.length - 1; node >= 0; node--) {
    const error = at(errors, node) * (isCondition[node] ? 1 - Math.exp(at(scores, node)) : 1);
    if (Math.abs(error) < 1e-3) continue;
    for (let part = node && nth(includedEnds, node - 1); part < nth(includedEnds, node); part++)
      errors[nth(included, part)] = at(errors, nth(included, part)) + error;
    for (let clue = node && nth(clueEnds, node - 1); clue < nth(clueEnds, node); clue++)
      slopes[nth(clues, clue)] = at(slopes, nth(clues, clue)) + error;
  }
  return slopes;
}

/** AdaGrad, a text at a time, with the later epochs averaged. */
export function fit(
  lessons: Lesson[],
  bits: number,
  { epochs, rate, shrink, dropout, minTexts, smallest }: Tuning,
): Int8Array {
  const size = 2 ** bits;
  const counts = new Int32Array(size);
  for (const { slots } of lessons) for (const slot of slots) counts[slot] = nth(counts, slot) + 1;
  const [weights, squares, sums] = [new Float32Array(size), new Float32Array(size), new Float32Array(size)];
  const random = new Random(bits);
  const averaged = Math.ceil(epochs / 2);
  const hiddenBelow = Math.round(dropout * 256);

  function learn(lesson: Lesson): void {
    const { slots } = lesson;
    const salt = 2 * random.below(2 ** 30) + 1;
    const isShown = (slot: number): boolean => Math.imul(slot, salt) >>> 24 >= hiddenBelow;
    const shown = new Float32Array(slots.length);
    for (let index = 0; index < slots.length; index++)
      shown[index] = at(weights, nth(slots, index)) * Number(isShown(nth(slots, index)));
    const slopes = slopesOf(lesson, shown);
    for (let index = 0; index < slots.length; index++) {
      const slot = nth(slots, index);
      if (slopes[index] === 0 || !isShown(slot) || nth(counts, slot) < minTexts) continue;
      const slope = at(slopes, index) + (shrink * at(weights, slot)) / nth(counts, slot);
      squares[slot] = at(squares, slot) + slope * slope;
      weights[slot] = at(weights, slot) - (rate * slope) / Math.sqrt(at(squares, slot) + 0.5);
    }
  }

  for (let epoch = epochs; epoch > 0; epoch--) {
    random.shuffled(lessons).forEach(learn);
    if (epoch <= averaged) for (let slot = 0; slot < size; slot++) sums[slot] = at(sums, slot) + at(weights, slot);
  }
  const table = new Int8Array(size);
  for (let slot = 0; slot < size; slot++) {
    const weight = (at(sums, slot) * (1 - dropout)) / averaged;
    if (Math.abs(weight) >= smallest) table[slot] = Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP)));
  }
  return table;
}
