import { jobKey, jobsAfterChange, joinJobs } from '@/core/calendars/copy-jobs';
import { kindOf } from '@/core/calendars/model';
import type { PlanEvent } from '../../plan/plan-store';
import { linkedKinds, linkOf } from '../links-store';
import { changeOutbox } from './outbox';
import { sendWaiting } from './rounds';

/** Every edit, undo, deletion and synced change reaches the calendars by this one road. */
export async function followPlan({ origin, entries, replaced }: PlanEvent): Promise<unknown> {
  if (origin === 'other-tab') return;
  const jobs = entries
    .flatMap((entry, index) => {
      const previous = replaced?.[index];
      const before = previous?.collection === 'items' ? previous.record : undefined;
      return entry.collection === 'items' ? jobsAfterChange(before, entry.record, origin === 'commit') : [];
    })
    // A calendar on another device is that device's to keep up.
    .filter(({ calendarId }) => linkOf(kindOf(calendarId))?.knownIds.includes(calendarId));
  if (jobs.length === 0) return;
  await changeOutbox((waiting) => {
    for (const job of jobs) {
      const earlier = waiting.get(jobKey(job));
      waiting.set(jobKey(job), earlier ? joinJobs(earlier, job) : job);
    }
  });
  return Promise.all(linkedKinds().map(sendWaiting));
}
