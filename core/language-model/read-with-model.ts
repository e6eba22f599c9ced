import { LIMITS } from '../model/limits';
import { type Reading, type ReadingContext, readingSchema, type ReadItem, type TextSpan } from '../model/reading';
import { shorten } from '../model/text';
import { readText } from '../reading/read-text';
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
): Promise<Reading | null> {
  const named = itemsIn(await model(promptFor(text)));
  const byRules = readText(text, context);
  if (!named || !byRules.ok) return null;

  const quotes = new Quotes(text);
  const items: ReadItem[] = [];
  for (const modelItem of named) {
    const resolved = resolve(modelItem, text, quotes, context);
    if (!resolved) return null;
    items.push(...resolved);
  }
  const used = items.flatMap(({ source }) => source);
  const leftovers = [...byRules.reading.leftovers, ...byRules.reading.items.flatMap(({ source }) => source)].filter(
    (span) => !used.some(({ start, end }) => start < span.end && end > span.start),
  );
  return readingSchema.safeParse({ items, leftovers }).data ?? null;
}

function itemsIn(reply: string): ModelItem[] | undefined {
  try {
    return modelOutputSchema.parse(JSON.parse(reply)).items;
  } catch {
    return undefined;
  }
}

function resolve(item: ModelItem, text: string, quotes: Quotes, context: ReadingContext): ReadItem[] | null {
  const [place] = quotes.findAll(item.quote);
  if (!place || ![item.title, ...item.prep].every((phrase) => quotes.usesOnlyItsWords(phrase))) return null;
  const spans = [item.day, item.time, item.length].filter(Boolean).map((words) => quotes.findNearest(words, place));
  if (!spans.every((span): span is TextSpan => span !== undefined)) return null;
  const timed = readText([item.title, ...spans.map(({ start, end }) => text.slice(start, end))].join(' '), context);
  if (!timed.ok) return null;
  const title = shorten(item.title, LIMITS.titleChars);
  return timed.reading.items.map((timing) => ({ ...timing, title, prep: item.prep, source: [place] }));
}
