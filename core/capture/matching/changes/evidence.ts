import type { Clues } from '../../../reading/learned/clues';

/** Clues by name, each with its weight in log-odds if it holds. */
export type Evidence = Record<string, number | false | null | undefined | ''>;

/** No other clue, and no training, outweighs this. */
export const NEVER = -Infinity;

export function total(...evidence: Evidence[]): number {
  let sum = 0;
  for (const part of evidence) for (const name in part) sum += part[name] || 0;
  return sum;
}

/** Lets a ranker learn how far each hand weight is out. */
export function addEvidence(clues: Clues, ...evidence: Evidence[]): Clues {
  for (const part of evidence) for (const name in part) if (part[name]) clues.add(name, Math.round(part[name]));
  return clues;
}
