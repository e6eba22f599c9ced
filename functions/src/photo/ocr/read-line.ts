import { median, sum } from '../numbers';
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
const MAY_BE_ELEVEN = /(?<!\d)1(?!\d)/;
const RIVAL_ODDS = 0.12;

/** Where to part a line that runs across table cells, as shares of its length from 0 to 1. */
function cellEdges(steps: Step[], { length, height }: Strip): number[] {
  const inked = steps.flatMap((step, index) => (isInked(step) ? [index] : []));
  const gaps = inked.slice(1).map((end, index) => ({ end, size: end - (inked[index] ?? 0) }));
  const usual = median(gaps.map(({ size }) => size).filter((size) => size > 1));
  const wide = gaps.filter(({ size }) => size > Math.max(3 * usual, (1.1 * steps.length * height) / length));
  return [0, ...wide.map(({ end, size }) => (end - size / 2) / steps.length), 1];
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

/** The part of a strip between two shares of its length, drawn in from any edge where it was parted. */
function partOf(strip: Strip, from: number, to: number): Strip {
  const start = (from - 0.5) * strip.length + (from > 0 ? 0.45 : 0.3) * strip.height;
  const end = (to - 0.5) * strip.length - (to < 1 ? 0.45 : 0.3) * strip.height;
  const middle = (start + end) / 2;
  const [x, y] = [strip.x + middle * Math.cos(strip.angle), strip.y + middle * Math.sin(strip.angle)];
  return { ...strip, x, y, length: Math.max(end - start, strip.height / 4) };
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
    if (/\d/.test(spellings[0]?.text ?? '')) looks.push(await models.recognise(cutOut(views.plain, strip, 1.7)));
  }
  const edges = cellEdges(first, strip);
  return edges.slice(1).map((to, index) => {
    const from = edges[index] ?? 0;
    const parts = looks.map((steps) => steps.slice(Math.round(from * steps.length), Math.round(to * steps.length)));
    return { ...partOf(strip, from, to), ...choose(parts) };
  });
}
