import { unpackSpans } from '../model/source-spans';
import { familyOf, isEvent } from '../schedule/outlook';
import type { Card, Catalogue, Passage } from './catalogue';
import { fold } from './fold';

const WORDS_BEFORE = 4;
const WORDS_AFTER = 16;

/** The card whose own words are nearest to a place in its message. */
function nearestTo(offset: number, cards: readonly Card[]): Card | undefined {
  const distances = cards
    .map(({ listed }) => unpackSpans(isEvent(listed) ? '' : listed.sourceSpans))
    .map((spans) => Math.min(...spans.map(({ start, end }) => Math.max(start - offset, offset - end))));
  return cards[distances.indexOf(Math.min(...distances))];
}

/**
 * The items and events that hold every term, each series once. Words that are only somewhere in a message find the one item that
 * was read from nearest to them, and not all of a long letter's.
 */
export function search({ cards, messages }: Catalogue, terms: readonly string[]): Card[] {
  const [firstTerm] = terms;
  if (firstTerm === undefined) return [];
  const holdsAll = ({ folded }: { folded: string }): boolean => terms.every((term) => folded.includes(term));
  const throughMessage = new Map<Card | undefined, Passage>();
  for (const message of messages) {
    if (!holdsAll(message) || message.cards.some(holdsAll)) continue;
    const nearest = nearestTo(message.folded.indexOf(firstTerm), message.cards);
    throughMessage.set(nearest, { label: 'Message', text: message.text });
  }
  const seenSeries = new Set<string>();
  const isFirstOfSeries = ({ listed }: Card): boolean => seenSeries.size < seenSeries.add(familyOf(listed)).size;
  return cards
    .filter((card) => (holdsAll(card) || throughMessage.has(card)) && isFirstOfSeries(card))
    .map((card) => {
      const message = throughMessage.get(card);
      return message ? { ...card, passages: [...card.passages, message] } : card;
    });
}

/** Why an item was found, where its title doesn't say: the words around the first term that the title lacks. */
export function excerptOf({ listed, passages }: Card, terms: readonly string[]): Passage | null {
  const title = fold(listed.title);
  const term = terms.find((wanted) => !title.includes(wanted));
  if (term === undefined) return null;
  for (const { label, text } of passages) {
    const words = text.trim().split(/\s+/);
    const found = words.findIndex((word) => fold(word).includes(term));
    if (found < 0) continue;
    const [from, to] = [Math.max(0, found - WORDS_BEFORE), found + WORDS_AFTER];
    return { label, text: `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}` };
  }
  return null;
}

/** Text in runs, of which every second one is a word that holds a term. */
export function splitAtTerms(text: string, terms: readonly string[]): string[] {
  const runs = [''];
  for (const word of text.split(/(\s+)/)) {
    const folded = fold(word);
    if (terms.some((term) => folded.includes(term))) runs.push(word, '');
    else runs[runs.length - 1] += word;
  }
  return runs;
}
