import { Clues } from '../../../reading/learned/clues';
import { type Packed, unpackTable } from '../../../reading/learned/packing';
import PACKED from './weights.json';

/** They are trained as one, so each has a part of one table of weights. */
export const RANKERS = ['meant', 'told', 'firm', 'onward', 'details', 'beside', 'echo'] as const;
export const PART_SIZE = 2 ** 16;
export const TABLE_BITS = 19;

export type Ranker = (typeof RANKERS)[number];
export type NewClues = (ranker: Ranker, setting?: string) => Clues;

export function rankersOf(packed: Packed): NewClues {
  const table = unpackTable(packed, TABLE_BITS);
  const parts = new Map(RANKERS.map((ranker, at) => [ranker, table.subarray(at * PART_SIZE, (at + 1) * PART_SIZE)]));
  return (ranker, setting) => new Clues(parts.get(ranker) ?? table, setting);
}

/** What `npm run train` wrote. */
export const TRAINED = rankersOf(PACKED.changes);
