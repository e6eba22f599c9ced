import type { Clues } from '../../../reading/learned/clues';

/** Clues by name, each with its weight in log-odds if it holds. */
export type Evidence = Record<string, number | false | null | undefined | ''>;

export const total = (evidence: Evidence): number =>
  Object.values(evidence).reduce<number>((sum, weight) => sum + (weight || 0), 0);

export function addEvidence(clues: Clues, evidence: Evidence): Clues {
  for (const [name, weight] of Object.entries(evidence)) if (weight) clues.add(name, Math.round(weight));
  return clues;
}
