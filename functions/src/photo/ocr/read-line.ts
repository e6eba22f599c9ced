import { runsOf } from '../layout/box';
import { sum, usualStep } from '../numbers';
import type { Bitmap } from './bitmap';
import type { Models } from './models';
import { confidenceOf, isInked, spell, type Spelling, type Step } from './spell';
import { cutOut, type Strip } from './strip';
import { isStrange } from './word-cost';

export interface ReadLine extends Strip {
  text: string;
  rival?: string;
  confidence: number;
}

/** Sharpening helps small print and hurts handwriting, so a hard line is read from both. */
export interface Views {
  sharpened: Bitmap;
  plain: Bitmap;
}

const SURE_CONFIDENCE = 0.93;
const SURE_SHARE = 0.9;
const MAY_BE_ELEVEN = /(?<!\d)1(?!\d)|\b[lI]+[ap]m/;
const RIVAL_ODDS = 0.12;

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

const digitsOf = (text: string): string => text.replace(/\D/g, '');
const lettersOf = (text: string): string => text.replace(/\W/g, '').toLowerCase();

function isSure(spellings: Spelling[]): boolean {
  const likeliest = spellings[0]?.text ?? '';
  if (MAY_BE_ELEVEN.test(likeliest) || likeliest.split(' ').some(isStrange)) return false;
  const agreeing = spellings.filter(({ text }) => lettersOf(text) === lettersOf(likeliest));
  return sum(agreeing.map(({ weight }) => weight)) > SURE_SHARE * sum(spellings.map(({ weight }) => weight));
}

function choose(looks: Step[][]): Pick<ReadLine, 'text' | 'rival' | 'confidence'> {
  const [{ text, weight } = { text: '', weight: 0 }, ...others] = pooled(looks.flatMap(spell));
  const rival = others.find((other) => other.weight > RIVAL_ODDS * weight && digitsOf(other.text) !== digitsOf(text));
  return { text, rival: rival?.text, confidence: Math.max(...looks.map(confidenceOf)) };
}

/** The part of a strip between two shares of its length, with room for half a character at each end. */
function partOf(strip: Strip, from: number, to: number): Strip {
  const middle = ((from + to) / 2 - 0.5) * strip.length;
  const [x, y] = [strip.x + middle * Math.cos(strip.angle), strip.y + middle * Math.sin(strip.angle)];
  return { ...strip, x, y, length: (to - from) * strip.length + 0.4 * strip.height };
}

/** Reads one strip, as several lines where wide gaps part it. */
export async function readLine(models: Models, views: Views, found: Strip): Promise<ReadLine[]> {
  const strip = { ...found, length: found.length + 0.4 * found.height };
  const first = await models.recognise(cutOut(views.sharpened, strip, 1.2));
  const looks = [first];
  const spellings = spell(first);
  if (confidenceOf(first) < SURE_CONFIDENCE || !isSure(spellings)) {
    looks.push(await models.recognise(cutOut(views.plain, { ...strip, height: 1.25 * strip.height }, 1.25)));
    // Stretching parts narrow digits that ran together.
    if (/\d|[ap]m\b/.test(spellings[0]?.text ?? ''))
      looks.push(await models.recognise(cutOut(views.plain, strip, 1.7)));
  }
  return stretchesOf(first, strip).map(([start, end], index, stretches) => {
    const from = (start + (stretches[index - 1]?.[1] ?? -start)) / 2 / first.length;
    const to = (end + (stretches[index + 1]?.[0] ?? Infinity)) / 2 / first.length;
    const parts = looks.map((steps) => steps.slice(Math.round(from * steps.length), Math.round(to * steps.length)));
    return { ...partOf(strip, start / first.length, (end + 1) / first.length), ...choose(parts) };
  });
}
