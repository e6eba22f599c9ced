import { memoise } from '@/core/model/collections';
import { mean } from '../numbers';
import { wordCost } from './word-cost';

/** What the recogniser may have seen at one step along a line, likeliest first. '' is the pause between characters. */
export type Step = { character: string; chance: number }[];

export interface Spelling {
  text: string;
  /** How well it fits both the image and the language. Comparable between spellings of one line. */
  weight: number;
}

/** A spelling so far, with the weight of the paths to it that end in a pause and in its last character. */
interface Beam {
  text: string;
  paused: number;
  held: number;
}

const weightOf = ({ paused, held }: Beam): number => paused + held;

const BEAM_WIDTH = 12;
const LEAST_ODDS = 1e-5;

/** The model was trained mostly on Chinese, and sees too few spaces. */
const SPACE_BOOST = 12;

/** It is likelier to miss a thin digit than to imagine one. */
const DIGIT_BOOST = 1.6;

const lastWord = (text: string): string => text.slice(text.lastIndexOf(' ') + 1);

/** How much likelier or less likely the language makes a word by its latest character. */
function english(grown: string): number {
  const word = grown.slice(0, -1);
  if (grown.endsWith(' ')) return SPACE_BOOST * Math.exp(wordCost(word, false) - wordCost(word, true));
  return (/\d$/.test(grown) ? DIGIT_BOOST : 1) * Math.exp(wordCost(word, false) - wordCost(grown, false));
}

function advance(beams: Beam[], step: Step, language: typeof english): Beam[] {
  const next = new Map<string, Beam>();
  const add = (text: string, ending: 'paused' | 'held', weight: number): void => {
    const beam = next.get(text) ?? { text, paused: 0, held: 0 };
    beam[ending] += weight;
    next.set(text, beam);
  };
  for (const { text, paused, held } of beams) {
    for (const { character, chance } of step) {
      if (character === '' || (character === ' ' && lastWord(text) === '')) {
        add(text, 'paused', (paused + held) * chance);
        continue;
      }
      // A character seen twice with no pause between is one character.
      const repeats = text.endsWith(character);
      if (repeats) add(text, 'held', held * chance);
      add(text + character, 'held', (repeats ? paused : paused + held) * chance * language(lastWord(text) + character));
    }
  }
  const likeliest = [...next.values()].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, BEAM_WIDTH);
  return likeliest.filter((beam) => weightOf(beam) >= LEAST_ODDS * weightOf(likeliest[0] ?? beam));
}

/** The likeliest spellings of a line, best first: a CTC prefix beam search that leans to real words and times. */
export function spell(steps: Step[]): Spelling[] {
  // Most spellings of a line end in the same word.
  const language = memoise(english);
  const closingSpace = [{ character: ' ', chance: 1 }];
  return [...steps, closingSpace]
    .reduce((beams, step) => advance(beams, step, language), [{ text: '', paused: 1, held: 0 }])
    .map(({ text, paused, held }) => ({ text: text.trimEnd(), weight: paused + held }));
}

export const isInked = (step: Step): boolean => Boolean(step[0]?.character.trim());

/** The model's own mean certainty of the characters that it saw, from 0 to 1. */
export const confidenceOf = (steps: Step[]): number => mean(steps.filter(isInked).map(([best]) => best?.chance ?? 0));
