import { hashOf, mix } from '../text/hash';
import { remembering } from '../text/memo';

/** A stored weight of 1 is worth this much in log-odds. */
export const WEIGHT_STEP = 1 / 32;

export type Value = number | boolean | string | undefined;

const idOf = remembering(hashOf);
const numberOf = (value: Value): number =>
  typeof value === 'number' ? value : typeof value === 'string' ? idOf(value) : value ? -1 : -2;

/** The evidence for one option. Each clue is hashed to a learned weight, and the weights add up to log-odds. */
export class Clues {
  score = 0;

  /** With a `setting`, each clue also has a weight of its own for that kind of text. */
  constructor(
    protected readonly weights: Int8Array,
    private readonly setting?: string,
  ) {}

  add(name: string, first?: Value, second?: Value, third?: Value): this {
    let key = mix(idOf(name), numberOf(first));
    if (second !== undefined || third !== undefined) key = mix(mix(key, numberOf(second)), numberOf(third));
    const mask = this.weights.length - 1;
    this.weigh(key & mask);
    if (this.setting) this.weigh(mix(key, idOf(this.setting)) & mask);
    return this;
  }

  /** A clue for each step that an amount reaches, so that near amounts share most of their weight. */
  addLevel(name: string, amount: number, steps: readonly number[], within?: Value): this {
    for (let step = 0; amount >= (steps[step] ?? Infinity); step++) this.add(name, step, within);
    return this;
  }

  /** Counts evidence that several options share, and that was gathered once. */
  include(shared: Clues): this {
    this.score += shared.score;
    return this;
  }

  /** Starts from log-odds that are not this ranker's to learn. */
  assume(logOdds: number): this {
    this.score += logOdds;
    return this;
  }

  protected weigh(slot: number): void {
    this.score += (this.weights[slot] ?? 0) * WEIGHT_STEP;
  }
}

export interface Option<Thing> {
  value: Thing;
  clues: Clues;
}

export interface Ranked<Thing> extends Option<Thing> {
  chance: number;
}

export const chanceOf = ({ score }: Clues): number => 1 / (1 + Math.exp(-score));

/** Likeliest first, with chances that add up to 1. */
export function rank<Thing>(options: Option<Thing>[]): Ranked<Thing>[] {
  const best = options.reduce((most, { clues }) => Math.max(most, clues.score), -Infinity);
  const total = options.reduce((sum, { clues }) => sum + Math.exp(clues.score - best), 0);
  return options
    .map(({ value, clues }) => ({ value, clues, chance: Math.exp(clues.score - best) / total }))
    .sort((left, right) => right.chance - left.chance);
}

/** 0, 1, 2, 3, then one step for each doubling; negative amounts mirror that. */
export function roughly(amount: number): number {
  if (amount < 0) return -roughly(-amount);
  return amount < 4 ? amount : 33 - Math.clz32(amount);
}
