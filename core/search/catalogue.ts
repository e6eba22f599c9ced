import { groupBy } from '../model/collections';
import type { Entry } from '../model/entry';
import { compareWithinDay, dayOfItem, lastDayOfItem } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { unpackSpans } from '../model/source-spans';
import { wordsAt } from '../model/spans';
import type { DiaryEvent } from '../schedule/diary';
import { isEvent, type Listed } from '../schedule/outlook';
import { nearestOccurrence } from '../series/nearest-occurrence';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import { fold } from './fold';

export interface Passage {
  label: 'Place' | 'Notes' | 'Prep' | 'Message';
  text: string;
}

/** An item or a calendar's event, ready to be searched. */
export interface Card {
  listed: Listed;
  day: Day;
  isPast: boolean;
  passages: Passage[];
  /** The title and the passages. */
  folded: string;
}

export interface Message {
  captureId: string;
  text: string;
  folded: string;
}

/** All that can be found. Cards run from today on, and then back into the past. */
export interface Catalogue {
  cards: Card[];
  messages: (Message & { cards: Card[] })[];
}

/** The item whose words an entry holds. An occurrence needs a card only for words of its own. */
export function searchedIdOf({ collection, record }: Entry): string | null {
  if (record.deletedAt !== null) return null;
  if (collection === 'preps') return record.itemId;
  if (collection !== 'occurrences') return collection === 'items' ? record.id : null;
  const { title, place, notes } = record.changes;
  return title || place || notes ? record.id : null;
}

function ownWordsOf(plan: Plan, { captureId, sourceSpans }: Item): string | null {
  const capture = captureId && sourceSpans ? plan.find('captures', captureId) : undefined;
  return capture ? wordsAt(capture.rawText, unpackSpans(sourceSpans)) : null;
}

const passage = (label: Passage['label'], text?: string | null): Passage[] => (text ? [{ label, text }] : []);

const wordsOf = (title: string, passages: Passage[]): Pick<Card, 'passages' | 'folded'> => ({
  passages,
  folded: fold([title, ...passages.map(({ text }) => text)].join('\n')),
});

export function cardOfEvent(event: DiaryEvent, day: Day, today: Day): Card {
  return { listed: event, day, isPast: day < today, ...wordsOf(event.title, passage('Place', event.place)) };
}

/** A series stands at its next day. */
export function cardOf(plan: Plan, itemId: string, today: Day, zone: Zone): Card | undefined {
  const item = nearestOccurrence(plan, itemId, today);
  if (!item) return undefined;
  const { title, place, notes, sourceText } = plan.find('items', itemId) ?? item;
  const passages = [
    ...passage('Place', place),
    ...passage('Notes', notes),
    ...plan.prepsOf(itemId).flatMap(({ text }) => passage('Prep', text)),
    ...passage('Message', sourceText ?? ownWordsOf(plan, item)),
  ];
  const isPast = lastDayOfItem(item, zone) < today;
  return { listed: item, day: dayOfItem(item, zone), isPast, ...wordsOf(title, passages) };
}

export function searchedMessageOf({ collection, record }: Entry): Message | undefined {
  if (collection !== 'captures' || record.deletedAt !== null) return undefined;
  return { captureId: record.id, text: record.rawText, folded: fold(record.rawText) };
}

function compareOnOneDay(left: Listed, right: Listed): number {
  return isEvent(left) || isEvent(right)
    ? (left.start ?? Infinity) - (right.start ?? Infinity)
    : compareWithinDay(left, right);
}

function comingFirst(left: Card, right: Card): number {
  if (left.isPast !== right.isPast) return left.isPast ? 1 : -1;
  const byTime = left.day === right.day ? compareOnOneDay(left.listed, right.listed) : left.day < right.day ? -1 : 1;
  return left.isPast ? -byTime : byTime;
}

export function catalogueOf(unsorted: readonly Card[], messages: readonly Message[]): Catalogue {
  const cards = [...unsorted].sort(comingFirst);
  const byCapture = groupBy(cards, ({ listed }) => (isEvent(listed) ? null : listed.captureId));
  return {
    cards,
    messages: messages.map((message) => ({ ...message, cards: byCapture.get(message.captureId) ?? [] })),
  };
}
