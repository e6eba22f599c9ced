import { changeFor, type CopyJob, homeOf, jobKey, withOutcome } from '@/core/calendars/copy-jobs';
import { CALENDAR_LIMITS, type CopyChange, type CopyOutcome, type LinkKind } from '@/core/calendars/model';
import { put } from '@/core/model/change';
import type { Item } from '@/core/model/records';
import { useClockStore } from '../../clock-store';
import { commit } from '../../plan/plan-store';
import { findCalendar } from '../links-store';
import { tellOfLostCopy } from './copy-notices';
import { itemVersion } from './item-version';
import { changeOutbox, dropJobs, readyJobs, waitingJobAt } from './outbox';
import { sourceOf } from './sources';

interface Step {
  change: CopyChange;
  /** None for a search. */
  job?: CopyJob;
}

type Result = Step & { outcome: CopyOutcome };

/** The user changed the item again while the step was on its way, so another job has the last word. */
const isOvertaken = ({ change, job }: Step): boolean => waitingJobAt(change) !== job;

function isLoss(result: Result): boolean {
  const { change, outcome } = result;
  if (outcome.state === 'present' || isOvertaken(result)) return false;
  if (outcome.state === 'refused') return change.action !== 'find';
  return change.action !== 'remove' && homeOf(itemVersion(change.itemId)) === change.calendarId;
}

function saveRefs(results: Result[]): Promise<void> {
  return commit((plan) => {
    const items = new Map<string, Item>();
    for (const result of results) {
      const { change, outcome } = result;
      if (outcome.state !== 'present' && isOvertaken(result)) continue;
      const item = items.get(change.itemId) ?? plan.find('items', change.itemId);
      const changed = item && withOutcome(item, change, outcome);
      if (changed) items.set(changed.id, changed);
    }
    return Array.from(items.values(), (item) => ({ ...put('items', item), isBookkeeping: true }));
  });
}

async function take(kind: LinkKind, steps: Step[]): Promise<void> {
  if (steps.length === 0) return;
  const changes = steps.map(({ change }) => change);
  const outcomes = await sourceOf(kind).changeCopies(changes, useClockStore.getState().zone);
  const results = steps.map((step, index): Result => ({ ...step, outcome: outcomes[index] ?? { state: 'refused' } }));
  const losses = results.filter(isLoss);
  await saveRefs(results);
  for (const { change, outcome } of losses) tellOfLostCopy(change, outcome.state);
  await changeOutbox((waiting) => {
    for (const { change, job, outcome } of results) {
      const current = waiting.get(jobKey(change));
      if (current === job) waiting.delete(jobKey(change));
      else if (current && outcome.state === 'present') {
        waiting.set(jobKey(change), { ...current, eventId: outcome.eventId, last: change.content });
      }
    }
  });
}

/** Empties a link's outbox. A job leaves it only once its outcome is saved. */
export async function sendCopies(kind: LinkKind): Promise<void> {
  for (let jobs = readyJobs(kind); jobs.length > 0; jobs = readyJobs(kind)) {
    const steps: Step[] = [];
    const moot: CopyJob[] = [];
    for (const job of jobs.slice(0, CALENDAR_LIMITS.changesPerCall)) {
      // Only a tombstone deletes a copy: an item that is merely absent does not.
      const item = itemVersion(job.itemId);
      if (item) steps.push({ job, change: changeFor(job, item) });
      else moot.push(job);
    }
    await dropJobs(moot);
    await take(kind, steps);
  }
}

/** Asks after each copy by itself, since only that can tell a deleted one from a moved one. */
export async function searchForCopies(kind: LinkKind, searches: CopyChange[]): Promise<void> {
  for (let first = 0; first < searches.length; first += CALENDAR_LIMITS.changesPerCall) {
    const batch = searches.slice(first, first + CALENDAR_LIMITS.changesPerCall);
    await take(
      kind,
      batch.filter((change) => findCalendar(change.calendarId) && !waitingJobAt(change)).map((change) => ({ change })),
    );
  }
}
