import { hashOf } from '../text/hash';

/** A stored weight of 1 is worth this much in log-odds. */
export const WEIGHT_STEP = 1 / 32;

export type Value = number | boolean | string | undefined;

/** The hashes of the few hundred names and labels that clues use. */
const knownIds = new Map<Value, number>([
  [undefined, -1],
  [true, -2],
  [false, -3],
]);
const MAX_KNOWN_IDS = 5000;

function newId(value: Value): number {
  const id = hashOf(String(value));
  if (knownIds.size < MAX_KNOWN_IDS) knownIds.set(value, id);
  return id;
}

const { imul } = Math;

/** The evidence for one option. Each clue is hashed to a learned weight, and the weights add up to log-odds. */
export class Clues {
  score = 0;
  private readonly setting: number;

  /** With a `setting`, each clue also has a weight of its own for that kind of text. `slots` notes the weights used. */
  constructor(
    private readonly weights: Int8Array,
    setting?: string,
    readonly slots?: number[],
  ) {
    this.setting = setting ? (knownIds.get(setting) ?? newId(setting)) : 0;
  }

  // This runs ten times for each character read, on an engine that inlines nothing, so it calls no helpers.
  add(name: string, first?: Value, second: Value = -1, third: Value = -1): this {
    const { weights, setting } = this;
    let key = knownIds.get(name) ?? newId(name);
    key = imul(key ^ (typeof first === 'number' ? first : (knownIds.get(first) ?? newId(first))), 0x2c1b3c6d);
    key = imul(
      key ^ (key >>> 15) ^ (typeof second === 'number' ? second : (knownIds.get(second) ?? newId(second))),
      0x297a2d39,
    );
    key = imul(
      key ^ (key >>> 15) ^ (typeof third === 'number' ? third : (knownIds.get(third) ?? newId(third))),
      0x2c1b3c6d,
    );
    const slot = (key >>> 11) & (weights.length - 1);
    this.score += (weights[slot] ?? 0) * WEIGHT_STEP;
    this.slots?.push(slot);
    if (setting === 0) return this;
    const ownSlot = (slot + setting) & (weights.length - 1);
    this.score += (weights[ownSlot] ?? 0) * WEIGHT_STEP;
    this.slots?.push(ownSlot);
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

  /** Turns log-odds into the log of a chance, so that no other evidence makes up for it in an option that includes it. */
  asCondition(): this {
    this.score = -Math.log1p(Math.exp(-this.score));
    return this;
  }

  /** Starts from log-odds that are not this ranker's to learn. */
  assume(logOdds: number): this {
    this.score += logOdds;
    return this;
  }

  /** Adds log-odds that hold in real texts and not in the corpus. Training doesn't see them, so it can't undo them. */
  lean(logOdds: number): this {
    this.score += logOdds;
    return this;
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
