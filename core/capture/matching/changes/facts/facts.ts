import type { Clues, Value } from '../../../../reading/learned/clues';

/** What is so of a guess, by name. Training finds what each is worth. A false or missing one counts for nothing. */
export type Facts = Record<string, Value | [Value, Value]>;

/** With `within`, each fact also has a worth of its own in that case. */
export function addFacts(clues: Clues, facts: Facts, within?: Value): Clues {
  for (const name in facts) {
    const fact = facts[name];
    if (fact === false || fact === undefined) continue;
    const [first, second] = Array.isArray(fact) ? fact : [fact];
    clues.add(name, first, second);
    if (within !== undefined) clues.add(name, first, second, within);
  }
  return clues;
}

/** How many of the steps an amount reaches. */
export const levelOf = (amount: number, ...steps: number[]): number => steps.filter((step) => amount >= step).length;

/** Signs that are plain, but too rare for training to find their whole worth. */
export type Signs = Record<string, boolean>;

/** Each starts from the given log-odds, which training corrects. */
export function addSigns(clues: Clues, signs: Signs, logOdds: number): Clues {
  for (const name in signs) if (signs[name]) clues.assume(logOdds).add('sign', name);
  return clues;
}
