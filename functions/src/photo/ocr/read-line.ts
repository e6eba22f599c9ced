import { runsOf } from '../layout/arrange';
import { type UnclearWords } from '../layout/box';
import { sum, usualStep } from '../numbers';
import type { Bitmap } from './bitmap';
import type { Recognise } from './models';
import { repairDates } from './repair';
import { confidenceOf, isInked, spell, type Spelling, type Step } from './spell';
import { cutOut, pointOf, type Strip, withFullContrast } from './strip';
import { isGlued, isStrange } from './word-cost';

export interface ReadLine extends Strip {
  text: string;
  unclear: UnclearWords[];
  confidence: number;
}

/** Sharpening helps small print and hurts handwriting, so a hard line is read from both. */
export interface PageViews {
  sharpened: Bitmap;
  plain: Bitmap;
  /** There is time only to skim, and for one more look at lines with numbers. */
  isDense: boolean;
}

// The model reads better for wider letters, and its time grows with their width.
const FIRST_STRETCH = 1.2;
const SKIM_STRETCH = 0.8;

/** Taller cuts take in the loops and tails of handwriting. */
const SECOND_LOOKS = [
  { room: 1.1, stretch: 1.2 },
  { room: 1.5, stretch: 1.5 },
];

const SURE_OF_WORDS = 0.9;
const SURE_OF_DIGITS = 0.96;
const SURE_SHARE = 0.9;
const RIVAL_ODDS = 0.08;
const UNCLEAR_SHARE = 0.5;
const UNCLEAR_CONFIDENCE = 0.75;

/** A look that skips a hard word has less to be unsure of, so each character seen counts in its favour. */
const ODDS_PER_CHARACTER = 2;

/** The first and last inked step of each stretch between wide gaps, such as those between table cells. */
function stretchesOf(steps: Step[], { length, height }: Strip): [first: number, last: number][] {
  const inked = steps.flatMap((step, index) => (isInked(step) ? [index] : []));
  const pitch = usualStep(inked.filter((index) => !inked.includes(index - 1)));
  const widestSpace = Math.max(2.5 * pitch, (0.85 * steps.length * height) / length);
  return runsOf(inked, (last, next) => next - last <= widestSpace).map((run) => [run[0], Math.max(...run)]);
}

function pooled(spellings: Spelling[]): Spelling[] {
  const weights = new Map<string, number>();
  for (const { text, weight } of spellings) weights.set(text, (weights.get(text) ?? 0) + weight);
  return [...weights].map(([text, weight]) => ({ text, weight })).sort((a, b) => b.weight - a.weight);
}

/** The two strokes of an 11 run together, and the model does not notice. */
const ONE_IN_THE_MORNING = /(?<![\w:.])1(?=(?:[:.]\d\d)? ?am\b)/i;

/** On a note, "loam" is ten in the morning. */
const ONE_AS_A_LETTER = /\bl(?=o?am\b)/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');
const lettersOf = (text: string): string => text.replace(/\W/g, '').toLowerCase();

/** The share of the weight that has the same letters as `text`. */
function agreementWith(text: string, spellings: Spelling[]): number {
  const agreeing = spellings.filter((other) => lettersOf(other.text) === lettersOf(text));
  return sum(agreeing.map(({ weight }) => weight)) / sum(spellings.map(({ weight }) => weight));
}

function isGoodEnough(steps: Step[], spellings: Spelling[], isDense: boolean): boolean {
  const likeliest = spellings[0]?.text ?? '';
  const hasNumbers = /\d|\b\w?\w?[ap]m\b/.test(likeliest);
  if (likeliest.split(' ').some(isGlued)) return false;
  if (isDense && !hasNumbers) return true;
  const needed = hasNumbers || likeliest.split(' ').some(isStrange) ? SURE_OF_DIGITS : SURE_OF_WORDS;
  return confidenceOf(steps) >= needed && agreementWith(likeliest, spellings) > SURE_SHARE;
}

function votesOf(look: Step[]): Spelling[] {
  const spellings = spell(look);
  const odds = ODDS_PER_CHARACTER ** lettersOf(spellings[0]?.text ?? '').length;
  return spellings.map(({ text, weight }) => ({
    text: repairDates(text.replace(ONE_AS_A_LETTER, '1')),
    weight: odds * weight,
  }));
}

/** The words in which two spellings of a line differ. */
function difference(text: string, rival: string): UnclearWords {
  const [words, others] = [text.split(' '), rival.split(' ')];
  while (words.length > 1 && words[0] === others[0]) [words, others].forEach((list) => list.shift());
  while (words.length > 1 && words.at(-1) === others.at(-1)) [words, others].forEach((list) => list.pop());
  return { words: words.join(' '), other: others.join(' ') };
}

function choose(looks: Step[][]): Omit<ReadLine, keyof Strip> {
  const spellings = looks.flatMap(votesOf);
  const [{ text, weight } = { text: '', weight: 0 }, ...others] = pooled(spellings);
  const withEleven = text.replace(ONE_IN_THE_MORNING, '11');
  const rival = [{ text: withEleven, weight }, ...others].find(
    (other) => other.weight > RIVAL_ODDS * weight && digitsOf(other.text) !== digitsOf(text),
  );
  const confidence = Math.max(...looks.map(confidenceOf));
  const isUnsettled = confidence < UNCLEAR_CONFIDENCE || agreementWith(text, spellings) < UNCLEAR_SHARE;
  const unclear = rival ? [difference(text, rival.text)] : isUnsettled ? [{ words: text, other: null }] : [];
  return { text, unclear, confidence };
}

/** The part of a strip between two shares of its length, with room for half a character at each end. */
function partOf(strip: Strip, from: number, to: number): Strip {
  const middle = pointOf(strip, ((from + to) / 2 - 0.5) * strip.length);
  return { ...strip, ...middle, length: (to - from) * strip.length + 0.4 * strip.height };
}

/** Reads one strip, as several lines where wide gaps part it. */
export async function readLine(recognise: Recognise, views: PageViews, found: Strip): Promise<ReadLine[]> {
  const strip = { ...found, length: found.length + 0.4 * found.height };
  const first = await recognise(cutOut(views.sharpened, strip, views.isDense ? SKIM_STRETCH : FIRST_STRETCH));
  const spellings = spell(first);
  const looks = [first];
  for (const { room, stretch } of isGoodEnough(first, spellings, views.isDense) ? [] : SECOND_LOOKS) {
    const planes = cutOut(views.plain, { ...strip, height: room * strip.height }, stretch);
    const next = await recognise(withFullContrast(planes));
    looks.push(next);
    if (views.isDense || lettersOf(spell(next)[0]?.text ?? '') === lettersOf(spellings[0]?.text ?? '')) break;
  }
  return stretchesOf(first, strip).map(([start, end], index, stretches) => {
    const from = (start + (stretches[index - 1]?.[1] ?? -start)) / 2 / first.length;
    const to = (end + (stretches[index + 1]?.[0] ?? Infinity)) / 2 / first.length;
    const parts = looks.map((steps) => steps.slice(Math.round(from * steps.length), Math.round(to * steps.length)));
    return { ...partOf(strip, start / first.length, (end + 1) / first.length), ...choose(parts) };
  });
}
