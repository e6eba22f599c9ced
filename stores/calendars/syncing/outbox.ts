import { createStore } from 'zustand';
import { jobKey, joinJobs } from '@/core/calendars/copy-jobs';
import { type CopyJob, LINK_KINDS, type LinkKind, linkKindOf } from '@/core/calendars/model';
import { savedJobs } from '@/services/calendars/stored-outbox';
import { forgetting, inOrder, type Stop } from '../../features';
import { reportActivity } from '../activity-store';
import { warnOfUnsavedCalendars } from '../links-store';

/** By `jobKey`. A job that changes is a new object. */
const outbox = createStore<{ jobs: ReadonlyMap<string, CopyJob> }>(() => ({ jobs: new Map() }));

export function waitingJobs(kind: LinkKind): CopyJob[] {
  return [...outbox.getState().jobs.values()].filter(({ calendarId }) => linkKindOf(calendarId) === kind);
}

export function waitingJobAt(place: Pick<CopyJob, 'itemId' | 'calendarId'>): CopyJob | undefined {
  return outbox.getState().jobs.get(jobKey(place));
}

function hold(jobs: ReadonlyMap<string, CopyJob>): void {
  outbox.setState({ jobs });
  for (const kind of LINK_KINDS) reportActivity(kind, { waiting: waitingJobs(kind).length });
}

function withJobs(waiting: Map<string, CopyJob>, added: readonly CopyJob[]): Map<string, CopyJob> {
  for (const job of added) {
    const earlier = waiting.get(jobKey(job));
    waiting.set(jobKey(job), earlier ? joinJobs(earlier, job) : job);
  }
  return waiting;
}

export async function openOutbox(): Promise<Stop> {
  const accept = (list: CopyJob[]): void => hold(withJobs(new Map(), list));
  accept((await savedJobs.read()) ?? []);
  return inOrder(savedJobs.onWriteByOtherTab(accept), forgetting(outbox));
}

export async function changeOutbox(change: (waiting: Map<string, CopyJob>) => void): Promise<void> {
  const jobs = new Map(outbox.getState().jobs);
  change(jobs);
  hold(jobs);
  await savedJobs.write([...jobs.values()]).catch(warnOfUnsavedCalendars);
}

export async function queueJobs(added: CopyJob[]): Promise<void> {
  if (added.length > 0) await changeOutbox((waiting) => withJobs(waiting, added));
}

export async function dropJobs(dropped: CopyJob[]): Promise<void> {
  if (dropped.length > 0) await changeOutbox((waiting) => dropped.forEach((job) => waiting.delete(jobKey(job))));
}
