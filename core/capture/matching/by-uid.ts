import { groupBy } from '../../model/collections';
import { idOnDay } from '../../model/occurrence-ids';
import type { Plan } from '../../model/plan';
import type { Reading } from '../../model/reading';
import type { Item } from '../../model/records';
import { eventUidOf, ownUidOf } from '../../model/uids';
import { isSeries } from '../../series/occurrences';
import { dayOf, toInstant } from '../../time/zone';
import type { Surroundings } from '../surroundings';
import type { Statement } from './statements';

export const uidOf = ({ item, change }: Statement): string | null => change?.uid ?? item.uid;

export const isKnownAs = (item: Item, uid: string | null): boolean =>
  uid !== null && (item.uid === uid || ownUidOf(item.id) === uid);

/** In a file that Dayleaf wrote, an item goes by its id. */
function exportedAs(uid: string, plan: Plan): Item[] {
  const [id = ''] = uid.split('@');
  const item = ownUidOf(id) === uid && plan.find('items', id);
  return item ? [item] : [];
}

/** Finds the planned items that a calendar file's event updates or cancels. After an updated one come those that it no longer has. */
export function uidFinder(
  { plan, diary, today }: Surroundings,
  { items, maybes }: Reading,
): (statement: Statement) => Item[] {
  let byEvent: Map<string, Item[]> | undefined;
  const inFile = new Set([...items, ...maybes].map(({ uid }) => uid));
  return (statement) => {
    const { item, change } = statement;
    const uid = uidOf(statement);
    if (!uid) return [];
    byEvent ??= groupBy(plan.itemsWithUid(), (planned) => eventUidOf(planned.uid ?? ''));
    const family = [...(byEvent.get(eventUidOf(uid)) ?? []), ...exportedAs(eventUidOf(uid), plan)].filter(
      ({ status }) => status !== 'proposal',
    );
    if (change?.reach === 'all') return family;

    const { date, start } = change?.was ?? {};
    const own = family.find((planned) => isKnownAs(planned, change ? `${uid}#${date}` : item.uid));
    if (own && !change && uid === eventUidOf(uid)) {
      const isDropped = (other: Item): boolean =>
        other !== own && !inFile.has(other.uid) && (other.repeat !== null || other.date >= today);
      return [own, ...family.filter(isDropped)];
    }
    if (own || !date) return own ? [own] : [];
    return family.filter(isSeries).flatMap(({ id, repeat }) => {
      const day = start ? dayOf(toInstant(date, start, diary.zone), repeat.zone) : date;
      return plan.find('items', idOnDay(id, day)) ?? [];
    });
  };
}
