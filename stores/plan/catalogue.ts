import type { Entry } from '@/core/model/entry';
import {
  type Card,
  cardOf,
  type Catalogue,
  catalogueOf,
  type Message,
  searchedIdOf,
  searchedMessageOf,
} from '@/core/search/catalogue';
import { forEachWithPauses } from '@/services/queue';
import { useClockStore } from '../clock-store';
import { allEntries, currentPlan, openWholePlan } from './plan-store';

const ENTRIES_BETWEEN_PAUSES = 600;

/** Reads the whole plan for searching, a little at a time, so that typing is never held up. */
export async function buildCatalogue(): Promise<Catalogue> {
  await openWholePlan();
  const { today, zone } = useClockStore.getState();
  const cards = new Map<string, Card>();
  const messages: Message[] = [];
  const read = (entry: Entry): void => {
    const id = searchedIdOf(entry);
    const card = id && !cards.has(id) && cardOf(currentPlan(), id, today, zone);
    const message = searchedMessageOf(entry);
    if (card) cards.set(id, card);
    if (message) messages.push(message);
  };
  await forEachWithPauses(allEntries(), read, ENTRIES_BETWEEN_PAUSES);
  return catalogueOf([...cards.values()], messages);
}
