import { jobsAfterChange, jobsAfterOccurrence } from '@/core/calendars/copy-jobs';
import type { CopyJob } from '@/core/calendars/model';
import type { Entry } from '@/core/model/entry';
import { currentPlan, type PlanEvent } from '../../plan/plan-store';
import { followedCalendarIds, linkedKinds } from '../links-store';
import { driftOf } from './drifts-store';
import { queueJobs } from './outbox';
import { sendWaiting, syncLink } from './rounds';

function jobsAfter(before: Entry | undefined, entry: Entry, isLocal: boolean): CopyJob[] {
  if (entry.collection === 'items')
    return jobsAfterChange(before?.collection === 'items' ? before.record : undefined, entry.record, isLocal);
  if (entry.collection !== 'occurrences') return [];
  return jobsAfterOccurrence(
    before?.collection === 'occurrences' ? before.record : undefined,
    entry.record,
    currentPlan(),
  );
}

/** Every edit, undo, deletion and synced change reaches the calendars by this one road. */
export async function followPlan({ origin, entries, replaced }: PlanEvent): Promise<unknown> {
  if (origin === 'other-tab') return;
  const followed = followedCalendarIds();
  const jobs = entries
    .flatMap((entry, index) => jobsAfter(replaced?.[index], entry, origin === 'commit'))
    // A calendar on another device is that device's to keep up.
    .filter(({ calendarId }) => followed.includes(calendarId))
    // An item's own job knows where its copy was, so it goes before those of its occurrences.
    .sort((left, right) => left.days.length - right.days.length);
  if (jobs.length === 0) return;
  await queueJobs(jobs);
  // Only a read can tell whether a changed copy and its item now agree.
  return Promise.all(linkedKinds().map(jobs.some(({ itemId }) => driftOf(itemId)) ? syncLink : sendWaiting));
}
