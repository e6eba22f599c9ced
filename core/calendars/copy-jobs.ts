import * as z from 'zod/mini';
import type { Item, Tombstone } from '../model/records';
import { contentKey, contentOf } from './copy';
import { contentSchema, type CopyChange, copyChangeSchema, type CopyOutcome, kindOf } from './model';

const MAX_REFS = 8;

/** A place where an item and its copy may differ. What to do there is worked out when the job's turn comes. */
export const copyJobSchema = z.object({
  ...z.pick(copyChangeSchema, { itemId: true, calendarId: true, eventId: true }).shape,
  /** What the copy held when it was last written. A tombstone keeps neither this nor the event's id. */
  last: contentSchema,
  mayCreate: z.boolean(),
});

export type CopyJob = z.infer<typeof copyJobSchema>;
export type ItemVersion = Item | Tombstone | undefined;

export const jobKey = ({ itemId, calendarId }: Pick<CopyJob, 'itemId' | 'calendarId'>): string =>
  `${itemId} ${calendarId}`;

const liveOnly = (version: ItemVersion): Item | undefined => (version?.deletedAt === null ? version : undefined);

/** The calendar that should hold a copy. A proposal is in none, whatever its target. */
export const homeOf = (item: ItemVersion): string | null =>
  item?.deletedAt === null && item.status !== 'proposal' ? item.targetCalendarId : null;

const eventIdIn = (item: Item | undefined, calendarId: string): string | null =>
  item?.externalRefs.find((ref) => ref.calendarId === calendarId)?.eventId ?? null;

/** The work that follows from one saved change. `isLocal` is false for what sync or a backup brought. */
export function jobsAfterChange(replaced: ItemVersion, saved: Item | Tombstone, isLocal: boolean): CopyJob[] {
  const isBookkeeping = saved.updatedAt - 1 === replaced?.updatedAt;
  if (isBookkeeping) return [];
  const [before, after] = [liveOnly(replaced), liveOnly(saved)];
  const [oldHome, newHome] = [homeOf(before), homeOf(after)];
  const jobIn = (calendarId: string, written: Item, mayCreate: boolean): CopyJob => ({
    itemId: saved.id,
    calendarId,
    eventId: eventIdIn(before, calendarId) ?? eventIdIn(after, calendarId),
    last: contentOf(written),
    mayCreate,
  });

  // An undo can bring back the ref of a copy that was removed meanwhile.
  const strayRefs = after?.externalRefs.filter(({ calendarId }) => isLocal && eventIdIn(before, calendarId) === null);
  const left = new Set([oldHome, ...(strayRefs ?? []).map(({ calendarId }) => calendarId)]);
  const written = before ?? after;
  // If the item is back in a calendar by the time that its job there runs, so is its copy.
  const jobs = [...left].flatMap((id) => (written && id && id !== newHome ? [jobIn(id, written, true)] : []));
  if (!after || !newHome) return jobs;

  if (before && newHome === oldHome) {
    const [hadRef, hasRef] = [before, after].map((item) => eventIdIn(item, newHome) !== null);
    const lacksCopy = isLocal && !hadRef && !hasRef;
    const isEdited = contentKey(contentOf(before)) !== contentKey(contentOf(after));
    const lostRef = hadRef && eventIdIn(before, newHome) !== eventIdIn(after, newHome);
    return isEdited || lacksCopy || lostRef ? [...jobs, jobIn(newHome, before, lacksCopy)] : jobs;
  }
  // Another device makes the copies that its own user asks for, but it can't put one back in this phone.
  const isComingBack = replaced !== undefined && (!before || kindOf(newHome) === 'device');
  return isLocal || isComingBack ? [...jobs, jobIn(newHome, after, true)] : jobs;
}

/** Two changes before either was sent: the calendar still holds what the first one found. */
export function joinJobs(first: CopyJob, second: CopyJob): CopyJob {
  return { ...first, eventId: first.eventId ?? second.eventId, mayCreate: first.mayCreate || second.mayCreate };
}

export function changeFor({ last, mayCreate, ...place }: CopyJob, current: Item | Tombstone): CopyChange {
  const item = liveOnly(current);
  return item && homeOf(item) === place.calendarId
    ? { ...place, action: mayCreate ? 'create' : 'update', content: contentOf(item), lastStart: last.start }
    : { ...place, action: 'remove', content: last, lastStart: last.start };
}

/** The item as it should be saved after a change to its copy, or null where it is right already. */
export function withOutcome(item: Item, { action, calendarId }: CopyChange, outcome: CopyOutcome): Item | null {
  const others = item.externalRefs.filter((ref) => ref.calendarId !== calendarId);
  if (outcome.state === 'present') {
    const { eventId } = outcome;
    if (eventIdIn(item, calendarId) === eventId) return null;
    return { ...item, externalRefs: [...others, { calendarId, eventId }].slice(-MAX_REFS) };
  }
  if (outcome.state === 'refused' && action !== 'create') return null;
  // With its target kept, the next edit would bring back a copy that the user deleted.
  const losesTarget = action !== 'remove' && homeOf(item) === calendarId;
  if (!losesTarget && others.length === item.externalRefs.length) return null;
  return { ...item, externalRefs: others, targetCalendarId: losesTarget ? null : item.targetCalendarId };
}
