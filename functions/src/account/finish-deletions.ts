import { onSchedule } from 'firebase-functions/scheduler';
import { CALENDAR_SECRETS } from '../calendar/ownership';
import { deletions, eraseAccount } from './deletion';

/** Finishes deletions that were interrupted, so that none depends on its user coming back. */
export const finishDeletions = onSchedule(
  { schedule: 'every 60 minutes', secrets: CALENDAR_SECRETS, timeoutSeconds: 540 },
  async () => {
    const errors: unknown[] = [];
    for (const { id } of await deletions.listDocuments())
      await eraseAccount(id).catch((error: unknown) => errors.push(error));
    if (errors.length > 0) throw new AggregateError(errors, 'Some deletions did not finish.');
  },
);
