import { lazily } from '../text/memo';
import { Clues, type Option } from './clues';
import { type Packed, unpackTable } from './packing';
import PACKED from './weights.json';

/** Each ranker, and the size of its table of weights in bits. */
export const RANKERS = {
  day: 19,
  time: 19,
  end: 19,
  run: 18,
  dated: 21,
  undated: 21,
  title: 21,
  select: 17,
  misplaced: 14,
  task: 18,
  allDay: 17,
  place: 19,
  link: 16,
  prep: 16,
} as const;

export type Ranker = keyof typeof RANKERS;
export type Weights = Record<Ranker, Int8Array>;

export interface Model {
  clues(ranker: Ranker, setting?: string): Clues;
  /** The options that are worth weighing further. */
  shortlist<Thing>(options: Option<Thing>[], count: number): Option<Thing>[];
}

export function unpack(packed: Partial<Record<Ranker, Packed>>): Weights {
  const tables = (Object.keys(RANKERS) as Ranker[]).map((ranker) => [
    ranker,
    unpackTable(packed[ranker] ?? [], RANKERS[ranker]),
  ]);
  return Object.fromEntries(tables) as Weights;
}

export function modelOf(weights: Weights): Model {
  return {
    clues: (ranker, setting) => new Clues(weights[ranker], setting),
    shortlist: (options, count) =>
      options.length <= count
        ? options
        : [...options].sort((left, right) => right.clues.score - left.clues.score).slice(0, count),
  };
}

/** What `npm run train` wrote. */
export const trainedWeights = lazily(() => unpack(PACKED));
