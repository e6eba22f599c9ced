import { originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Occurrence, Tombstone } from '../model/records';
import { copyContentOf, editedParts, hasDayBesides, wholeContentOf } from './copy';
import { type CopyChange, type CopyJob, type CopyOutcome, type CopyPart, type EventContent, linkKindOf } from './model';
import { exceptionKey } from './recurrence';

const MAX_REFS = 8;

export type ItemVersion = Item | Tombstone | undefined;

export const jobKey = ({ itemId, calendarId }: Pick<CopyJob, 'itemId' | 'calendarId'>): string =>
  `${itemId} ${calendarId}`;

const liveOnly = (version: ItemVersion): Item | undefined => (version?.deletedAt === null ? version : undefined);

/** The calendar that should hold a copy. A proposal is in none, whatever its target. */
export const homeOf = (item: ItemVersion): string | null =>
  item?.deletedAt === null && item.status !== 'proposal' ? item.targetCalendarId : null;

export const eventIdIn = (item: Item | undefined, calendarId: string): string | null =>
  item?.externalRefs.find((ref) => ref.calendarId === calendarId)?.eventId ?? null;

/** Without the notes, which could make the stored outbox too large to read. */
export const briefly = ({ title, start, end, allDay }: EventContent): EventContent => ({ title, start, end, allDay });

/** By itself, it only looks for the copy. */
export function jobFor(item: Item, calendarId: string, fields?: Partial<CopyJob>): CopyJob {
  return {
    itemId: item.id,
    calendarId,
    eventId: eventIdIn(item, calendarId),
    last: briefly(copyContentOf(item)),
    wasSeries: item.repeat !== null,
    parts: [],
    days: [],
    strayIds: [],
    mayCreate: false,
    setback: null,
    ...fields,
  };
}

/** A ref that was saved, or dropped with its target. */
function isOwnBookkeeping(before: Item, after: Item): boolean {
  const home = homeOf(before);
  const keepsOrLosesHome =
    home === homeOf(after) || (home !== null && !after.targetCalendarId && !eventIdIn(after, home));
  return after.updatedAt - 1 === before.updatedAt && keepsOrLosesHome && editedParts(before, after).length === 0;
}

/** The work that follows from one saved change. `isLocal` is false for what sync or a backup brought. */
export function jobsAfterChange(replaced: ItemVersion, saved: Item | Tombstone, isLocal: boolean): CopyJob[] {
  const [before, after] = [liveOnly(replaced), liveOnly(saved)];
  if (before && after && isOwnBookkeeping(before, after)) return [];
  const [oldHome, newHome] = [homeOf(before), homeOf(after)];
  const jobIn = (calendarId: string, written: Item, mayCreate: boolean, parts: CopyPart[] = []): CopyJob =>
    jobFor(written, calendarId, {
      eventId: eventIdIn(before, calendarId) ?? eventIdIn(after, calendarId),
      mayCreate,
      parts,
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
    const parts = editedParts(before, after);
    const lostRef = hadRef && eventIdIn(before, newHome) !== eventIdIn(after, newHome);
    return parts.length > 0 || lacksCopy || lostRef ? [...jobs, jobIn(newHome, before, lacksCopy, parts)] : jobs;
  }
  // Another device makes the copies that its own user asks for, but it can't put one back in this phone.
  const isComingBack = replaced !== undefined && (!before || linkKindOf(newHome) === 'device');
  return isLocal || isComingBack ? [...jobs, jobIn(newHome, after, true)] : jobs;
}

/** The work that follows from a change to one occurrence. A tick gives none. */
export function jobsAfterOccurrence(
  replaced: Occurrence | Tombstone | undefined,
  saved: Occurrence | Tombstone,
  plan: Plan,
): CopyJob[] {
  const day = originalDayOf(saved.id);
  const series = exceptionKey(replaced) === exceptionKey(saved) ? undefined : plan.find('items', seriesIdOf(saved.id));
  const home = homeOf(series);
  return series && home && day ? [jobFor(series, home, { days: [day], mayCreate: !eventIdIn(series, home) })] : [];
}

/** Two changes before either was sent: the calendar still holds what the first one found. */
export function joinJobs(first: CopyJob, second: CopyJob): CopyJob {
  return {
    ...first,
    eventId: first.eventId ?? second.eventId,
    wasSeries: first.wasSeries || second.wasSeries,
    parts: [...new Set([...first.parts, ...second.parts])],
    days: [...new Set([...first.days, ...second.days])],
    strayIds: [...new Set([...first.strayIds, ...second.strayIds])],
    mayCreate: first.mayCreate || second.mayCreate,
    setback: null,
  };
}

export function searchFor({
  itemId,
  calendarId,
  eventId,
  last,
  wasSeries,
  parts,
  days,
  strayIds,
}: CopyJob): CopyChange {
  return {
    action: 'find',
    itemId,
    calendarId,
    eventId,
    content: last,
    lastStart: last.start,
    wasSeries,
    parts,
    days,
    strayIds,
  };
}

export function changeFor(job: CopyJob, current: ItemVersion, plan: Plan): CopyChange {
  const item = liveOnly(current);
  const content = item && homeOf(item) === job.calendarId && wholeContentOf(item, plan);
  // A series with no occurrence left needs no copy, and none could be found again.
  return content && (!content.repeat || hasDayBesides(content.repeat, content.repeat.skipped))
    ? { ...searchFor(job), action: job.mayCreate ? 'create' : 'update', content }
    : { ...searchFor(job), action: 'remove' };
}

/** The item as it should be saved after a change to its copy, or null where it is right already. */
export function withOutcome(item: Item, { action, calendarId }: CopyChange, outcome: CopyOutcome): Item | null {
  const others = item.externalRefs.filter((ref) => ref.calendarId !== calendarId);
  if (outcome.state === 'present') {
    const { eventId } = outcome;
    if (eventIdIn(item, calendarId) === eventId) return null;
    return { ...item, externalRefs: [...others, { calendarId, eventId }].slice(-MAX_REFS) };
  }
  if (outcome.state === 'refused') return null;
  // With its target kept, the next edit would bring back a copy that the user deleted.
  const losesTarget = action !== 'remove' && homeOf(item) === calendarId;
  if (!losesTarget && others.length === item.externalRefs.length) return null;
  return { ...item, externalRefs: others, targetCalendarId: losesTarget ? null : item.targetCalendarId };
}
