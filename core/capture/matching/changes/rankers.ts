import { memoise } from '../../../model/collections';
import { Clues } from '../../../reading/learned/clues';
import { type Packed, unpackTable } from '../../../reading/learned/packing';
import PACKED from './weights.json';

/** The size of each ranker's table of weights. */
export const TABLE_BITS = 16;

export type Ranker = keyof typeof PACKED;
export type NewClues = (ranker: Ranker, setting?: string) => Clues;

export function rankersOf(packed: Record<Ranker, Packed>): NewClues {
  const weights = memoise((ranker: Ranker) => unpackTable(packed[ranker], TABLE_BITS));
  return (ranker, setting) => new Clues(weights(ranker), setting);
}

/** What `npm run train` wrote. */
export const TRAINED = rankersOf(PACKED);
