import { Clues } from '@/core/reading/learned/clues';
import type { Model, Weights } from '@/core/reading/learned/model';

/** Clues that remember which weights they drew on. */
export class RecordedClues extends Clues {
  readonly included: Clues[] = [];
  assumed = 0;
  isCondition = false;

  override include(shared: Clues): this {
    this.included.push(shared);
    return super.include(shared);
  }

  override asCondition(): this {
    this.isCondition = true;
    return super.asCondition();
  }

  override assume(logOdds: number): this {
    this.assumed += logOdds;
    return super.assume(logOdds);
  }
}

export function recordingModel(weights: Weights): Model {
  return {
    clues: (ranker, setting) => new RecordedClues(weights[ranker], setting, []),
    shortlist: (options) => options,
  };
}

/** A choice among options, each of which is right to some degree from 0 to 1. A lone option is a yes or no. */
export interface Example {
  options: Clues[];
  merits: number[];
  weight?: number;
}

/** One text's examples as flat arrays. A node is one set of clues, and comes after those that it includes. */
export interface Lesson {
  /** The slots that it draws on, each once. */
  slots: Int32Array;
  /** Each node's clues, as indexes into `slots`. */
  clues: Int32Array;
  clueEnds: Int32Array;
  included: Int32Array;
  includedEnds: Int32Array;
  assumed: Float32Array;
  isCondition: Uint8Array;
  examples: { nodes: Int32Array; merits: Float32Array; weight: number }[];
}

export function lessonOf(examples: Example[], importance = 1): Lesson {
  const numbers = new Map<RecordedClues, number>();
  const slots = new Map<number, number>();
  const indexOf = (slot: number): number => slots.get(slot) ?? slots.set(slot, slots.size).size - 1;
  const [indexes, clueEnds, included, includedEnds, assumed]: [number[], number[], number[], number[], number[]] = [
    [],
    [],
    [],
    [],
    [],
  ];
  const numberOf = (clues: Clues): number => {
    if (!(clues instanceof RecordedClues)) throw new Error('These clues were not recorded.');
    if (!numbers.has(clues)) {
      const parts = clues.included.map(numberOf);
      includedEnds.push(included.push(...parts));
      for (const slot of clues.slots ?? []) indexes.push(indexOf(slot));
      clueEnds.push(indexes.length);
      numbers.set(clues, assumed.push(clues.assumed) - 1);
    }
    return numbers.get(clues) ?? 0;
  };
  return {
    examples: examples.map(({ options, merits, weight = 1 }) => ({
      nodes: Int32Array.from(options, numberOf),
      merits: Float32Array.from(merits),
      weight: weight * importance,
    })),
    slots: Int32Array.from(slots.keys()),
    clues: new Int32Array(indexes),
    clueEnds: Int32Array.from(clueEnds),
    included: Int32Array.from(included),
    includedEnds: Int32Array.from(includedEnds),
    assumed: Float32Array.from(assumed),
    isCondition: Uint8Array.from(numbers.keys(), ({ isCondition }) => Number(isCondition)),
  };
}
