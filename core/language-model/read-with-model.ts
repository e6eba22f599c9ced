import { LIMITS } from '../model/limits';
import type { PlacedLine } from '../model/page';
import { parseJson } from '../model/parsing';
import {
  newReadItem,
  type Reading,
  type ReadingContext,
  readingSchema,
  type ReadItem,
  type TextSpan,
} from '../model/reading';
import { capitalised, oneLine, shorten } from '../model/text';
import { contextAt, readDateWords, readPage } from '../reading/read-text';
import { crossCheck } from './cross-check';
import { type ModelItem, modelOutputSchema, type ModelPrompt, promptFor } from './prompt';
import { Quotes } from './quotes';

/** With the prompt and the reply, more than this overflows a small model's 4,096 tokens. */
export const MODEL_TEXT_CHARS = 5000;

/** Resolves to the model's reply, as JSON text. */
export type LanguageModel = (prompt: ModelPrompt) => Promise<string>;

/**
 * The model splits and names the items and quotes their date words; the rule reader turns those into days and times.
 * Null where the reply is malformed or holds anything that is not in the text.
 */
export async function readWithModel(
  model: LanguageModel,
  text: string,
  context: ReadingContext,
  lines: PlacedLine[] = [],
): Promise<Reading | null> {
  const named = modelOutputSchema.safeParse(parseJson(await model(promptFor(text)))).data?.items;
  const byRules = readPage({ text, lines }, context);
  if (!named || named.length > LIMITS.captureItems || !byRules.ok) return null;

  const quotes = new Quotes(text);
  const items: ReadItem[] = [];
  let previousStart = -1;
  for (const item of named) {
    // The same words twice are two things, so each takes the next place where they stand.
    const places = quotes.findAll(item.quote);
    const place = places.find(({ start }) => start > previousStart) ?? places[0];
    const resolved = place && resolve(item, place, quotes, contextAt(text, place.start, context));
    if (!resolved) return null;
    items.push(...resolved);
    previousStart = place.start;
  }
  return readingSchema.safeParse(crossCheck(items, byRules.reading)).data ?? null;
}

function resolve(item: ModelItem, place: TextSpan, quotes: Quotes, context: ReadingContext): ReadItem[] | null {
  const prep = item.prep.filter((words) => words.trim());
  const dateWords = quotes.wordsNear(place, [item.day, item.time, item.length]);
  if (dateWords === null || ![item.title, ...prep].every((phrase) => quotes.usesOnlyItsWords(phrase))) return null;
  const named = {
    title: shorten(capitalised(oneLine(item.title)), LIMITS.titleChars),
    prep: prep.map((words) => shorten(capitalised(oneLine(words)), LIMITS.prepChars)),
    source: [place],
  };
  return readDateWords(dateWords, named.title, context)?.map((timing) => newReadItem({ ...timing, ...named })) ?? null;
}
