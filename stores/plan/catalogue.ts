import type { Entry } from '@/core/model/entry';
import type { Diary } from '@/core/schedule/diary';
import {
  type Card,
  cardOf,
  cardOfEvent,
  type Catalogue,
  catalogueOf,
  type Message,
  searchedIdOf,
  searchedMessageOf,
} from '@/core/search/catalogue';
import type { Day } from '@/core/time/day';
import { forEachWithPauses } from '@/services/queue';
import { useClockStore } from '../clock-store';
import { allEntries, currentPlan, openWholePlan } from './plan-store';

const ENTRIES_BETWEEN_PAUSES = 600;
const DAYS_BETWEEN_PAUSES = 60;

/** Reads the whole plan, and these days' events, for searching, a little at a time, so that typing is never held up. */
export async function buildCatalogue({ eventsOn }: Diary, days: readonly Day[]): Promise<Catalogue> {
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
  // An event that repeats stands at its next day, or else its last.
  const readEvents = (day: Day): void => {
    for (const event of eventsOn(day))
      if (cards.get(event.seriesKey)?.isPast !== false) cards.set(event.seriesKey, cardOfEvent(event, day, today));
  };
  await forEachWithPauses(days, readEvents, DAYS_BETWEEN_PAUSES);
  return catalogueOf([...cards.values()], messages);
}
