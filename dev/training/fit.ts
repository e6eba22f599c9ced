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

const at = (numbers: Int32Array | Float32Array, index: number): number => numbers[index] ?? 0;

/** How the loss changes with each option's score: softmax towards the options of merit, or logistic for a lone one. */
function addErrors(
  { nodes, merits, weight }: Lesson['examples'][number],
  scores: Float32Array,
  errors: Float32Array,
): void {
  const add = (node: number, error: number): number => (errors[node] = at(errors, node) + weight * error);
  if (nodes.length === 1) return void add(at(nodes, 0), 1 / (1 + Math.exp(-at(scores, at(nodes, 0)))) - at(merits, 0));
  const best = nodes.reduce((most, node) => Math.max(most, at(scores, node)), -Infinity);
  const odds = new Float32Array(nodes.length);
  let [total, deserved] = [0, 0];
  for (let index = 0; index < nodes.length; index++) {
    total += odds[index] = Math.exp(Math.max(at(scores, at(nodes, index)) - best, -60));
    deserved += at(odds, index) * at(merits, index);
  }
  for (let index = 0; index < nodes.length; index++)
    add(at(nodes, index), at(odds, index) * (1 / total - at(merits, index) / deserved));
}

function textCounts(lessons: Lesson[], size: number): Int32Array {
  const [counts, lastSeen] = [new Int32Array(size), new Int32Array(size).fill(-1)];
  lessons.forEach(({ slots }, text) => {
    for (const slot of slots) {
      if (lastSeen[slot] !== text) counts[slot] = at(counts, slot) + 1;
      lastSeen[slot] = text;
    }
  });
  return counts;
}

/** AdaGrad, a text at a time, with the later epochs averaged. */
export function fit(
  lessons: Lesson[],
  bits: number,
  { epochs, rate, shrink, dropout, minTexts, smallest }: Tuning,
): Int8Array {
  const size = 2 ** bits;
  const counts = textCounts(lessons, size);
  const [weights, squares, slopes, sums] = [
    new Float32Array(size),
    new Float32Array(size),
    new Float32Array(size),
    new Float32Array(size),
  ];
  const random = new Random(bits);
  const averaged = Math.ceil(epochs / 2);
  const hiddenBelow = Math.round(dropout * 256);

  function learn({ slots, slotEnds, included, includedEnds, assumed, isCondition, examples }: Lesson): void {
    const salt = 2 * random.below(2 ** 30) + 1;
    const [scores, errors] = [assumed.slice(), new Float32Array(assumed.length)];
    for (let node = 0, slot = 0, part = 0; node < scores.length; node++) {
      let score = at(scores, node);
      for (const end = at(slotEnds, node); slot < end; slot++)
        if (Math.imul(at(slots, slot), salt) >>> 24 >= hiddenBelow) score += at(weights, at(slots, slot));
      for (const end = at(includedEnds, node); part < end; part++) score += at(scores, at(included, part));
      scores[node] = isCondition[node] ? -Math.log1p(Math.exp(-score)) : score;
    }
    for (const example of examples) addErrors(example, scores, errors);

    const touched: number[] = [];
    for (let node = scores.length - 1; node >= 0; node--) {
      const error = at(errors, node) * (isCondition[node] ? 1 - Math.exp(at(scores, node)) : 1);
      if (Math.abs(error) < 1e-3) continue;
      for (let part = node && at(includedEnds, node - 1); part < at(includedEnds, node); part++)
        errors[at(included, part)] = at(errors, at(included, part)) + error;
      for (let index = node && at(slotEnds, node - 1); index < at(slotEnds, node); index++) {
        const slot = at(slots, index);
        if (Math.imul(slot, salt) >>> 24 < hiddenBelow || at(counts, slot) < minTexts) continue;
        if (slopes[slot] === 0) touched.push(slot);
        slopes[slot] = at(slopes, slot) + error;
      }
    }
    for (const slot of touched) {
      const slope = at(slopes, slot) + (shrink * at(weights, slot)) / at(counts, slot);
      squares[slot] = at(squares, slot) + slope * slope;
      weights[slot] = at(weights, slot) - (rate * slope) / Math.sqrt(at(squares, slot) + 0.5);
      slopes[slot] = 0;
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
