import { type Change, put } from '../model/change';
import { dayOfItem } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item, Session } from '../model/records';
import type { Zone } from '../time/zone';

/** The session takes its item's id, so it is logged once however often, and wherever, the item is ticked. */
export function sessionOf(item: Item, planId: string, zone: Zone): Session {
  const minutes = item.durationMin ?? DEFAULT_DURATION_MIN;
  return { id: item.id, updatedAt: 0, deletedAt: null, planId, date: dayOfItem(item, zone), minutes, itemId: item.id };
}

/** Adds what keeps a ticked item's session on the item's day, and as long. */
export function withSessionsInStep(changes: Change[], plan: Plan, zone: Zone): Change[] {
  const following = changes.flatMap(({ record }) => {
    if (!record || !('title' in record) || record.status !== 'done' || record.planId === null) return [];
    const logged = plan.find('sessions', record.id);
    const session = sessionOf(record, record.planId, zone);
    const isAdrift = logged && (logged.date !== session.date || logged.minutes !== session.minutes);
    return isAdrift ? [put('sessions', session)] : [];
  });
  return [...changes, ...following];
}
