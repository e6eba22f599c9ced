import { briefly, changeFor, homeOf, jobKey, searchFor, withOutcome } from '@/core/calendars/copy-jobs';
import {
  CALENDAR_LIMITS,
  type CopyChange,
  type CopyJob,
  type CopyOutcome,
  type ExternalEvent,
  type LinkKind,
} from '@/core/calendars/model';
import { put } from '@/core/model/change';
import type { Item } from '@/core/model/records';
import { useClockStore } from '../../clock-store';
import { commit, currentPlan } from '../../plan/plan-store';
import { findCalendar } from '../links-store';
import { tellOfLostCopy, withdrawRefusal } from './copy-notices';
import { driftOf } from './drifts-store';
import { itemVersion } from './item-version';
import { changeOutbox, dropJobs, waitingJobAt, waitingJobs } from './outbox';
import { sourceOf } from './sources';

interface Step {
  change: CopyChange;
  /** None for a search. */
  job?: CopyJob;
}

type Result = Step & { outcome: CopyOutcome };

/** The user changed the item again while the step was on its way, so another job has the last word. */
const isOvertaken = ({ change, job }: Step): boolean => waitingJobAt(change) !== job;

function setbackOf({ change, job, outcome }: Result): CopyJob['setback'] {
  if (outcome.state === 'refused') return 'refused';
  return outcome.state === 'gone' && change.action === 'update' && job?.setback !== 'missing' ? 'missing' : null;
}

function isLoss(result: Result): boolean {
  const { change, job, outcome } = result;
  if (outcome.state === 'present' || isOvertaken(result)) return false;
  if (setbackOf(result)) return outcome.state === 'refused' && job !== undefined && job.setback !== 'refused';
  return change.action !== 'remove' && homeOf(itemVersion(change.itemId)) === change.calendarId;
}

function saveRefs(results: Result[]): Promise<void> {
  return commit((plan) => {
    const items = new Map<string, Item>();
    for (const result of results) {
      const { change, outcome } = result;
      if (outcome.state !== 'present' && (isOvertaken(result) || setbackOf(result))) continue;
      const item = items.get(change.itemId) ?? plan.find('items', change.itemId);
      const changed = item && withOutcome(item, change, outcome);
      if (changed) items.set(changed.id, changed);
    }
    return Array.from(items.values(), (item) => ({ ...put('items', item), isBookkeeping: true }));
  });
}

async function take(kind: LinkKind, steps: Step[]): Promise<Result[]> {
  if (steps.length === 0) return [];
  const changes = steps.map(({ change }) => change);
  const outcomes = await sourceOf(kind).changeCopies(changes, useClockStore.getState().zone);
  const results = steps.map((step, index): Result => ({ ...step, outcome: outcomes[index] ?? { state: 'refused' } }));
  const [standing, losses] = [results.filter((result) => !isOvertaken(result)), results.filter(isLoss)];
  await saveRefs(results);
  for (const { change, job, outcome } of results)
    if (job?.setback === 'refused' && outcome.state !== 'refused') withdrawRefusal(change.calendarId);
  for (const { change, outcome } of losses) tellOfLostCopy(change, outcome.state);
  await changeOutbox((waiting) => {
    for (const result of results) {
      const { change, job, outcome } = result;
      const [key, current, setback] = [jobKey(change), waiting.get(jobKey(change)), setbackOf(result)];
      if (job && current === job && setback) waiting.set(key, { ...job, setback });
      else if (current === job) waiting.delete(key);
      else if (current && change.action === 'remove') waiting.set(key, { ...current, mayCreate: true });
      else if (current && outcome.state === 'present') {
        const wasSeries = current.wasSeries || 'repeat' in change.content;
        waiting.set(key, { ...current, eventId: outcome.eventId, last: briefly(change.content), wasSeries });
      }
    }
  });
  return standing;
}

/** A job waits for its calendar to be listed, and for the user's word on a copy that was put in another. */
function canSend({ calendarId, itemId, setback }: CopyJob): boolean {
  const calendar = findCalendar(calendarId);
  const isElsewhere =
    (driftOf(itemId)?.calendarId ?? calendarId) !== calendarId && homeOf(itemVersion(itemId)) === calendarId;
  return calendar !== undefined && !isElsewhere && (calendar.writable || setback !== 'refused');
}

/** Each of a series' changed occurrences is a request of its own, so such a series fills a call. */
function nextSteps(jobs: CopyJob[]): { steps: Step[]; moot: CopyJob[] } {
  const [steps, moot]: [Step[], CopyJob[]] = [[], []];
  let room: number = CALENDAR_LIMITS.changesPerCall;
  for (const job of jobs) {
    // Only a tombstone deletes a copy: an item that is merely absent does not.
    const item = itemVersion(job.itemId);
    const change = (item ?? job.isOrphaned) ? changeFor(job, item, currentPlan()) : undefined;
    if (change) steps.push({ job, change });
    else moot.push(job);
    room -= 1 + job.days.length + (change?.content.repeat?.changed.length ?? 0);
    if (room <= 0) break;
  }
  return { steps, moot };
}

/** Empties a link's outbox. A job leaves it only once its outcome is saved. Those with this setback get one more try. */
export async function sendCopies(kind: LinkKind, retried?: CopyJob['setback']): Promise<void> {
  const toRetry = new Set(waitingJobs(kind).filter(({ setback }) => setback === retried));
  const ready = (): CopyJob[] => waitingJobs(kind).filter((job) => (!job.setback || toRetry.has(job)) && canSend(job));
  for (let jobs = ready(); jobs.length > 0; jobs = ready()) {
    const { steps, moot } = nextSteps(jobs);
    await dropJobs(moot);
    await take(kind, steps);
  }
}

/** Asks after each copy by itself, since only that can tell a deleted one from a moved one. Gives those that it found. */
export async function searchForCopies(kind: LinkKind, wanted: CopyJob[]): Promise<ExternalEvent[]> {
  const found: ExternalEvent[] = [];
  for (let first = 0; first < wanted.length; first += CALENDAR_LIMITS.changesPerCall) {
    const batch = wanted.slice(first, first + CALENDAR_LIMITS.changesPerCall);
    const steps = batch
      .filter((job) => findCalendar(job.calendarId) && !waitingJobAt(job))
      .map((job) => ({ change: searchFor(job) }));
    for (const { change, outcome } of await take(kind, steps))
      if (outcome.state === 'present' && outcome.found) found.push({ ...outcome.found, itemId: change.itemId });
  }
  return found;
}
