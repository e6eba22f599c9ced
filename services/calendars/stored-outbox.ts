import * as z from 'zod/mini';
import { type CopyJob, copyJobSchema } from '@/core/calendars/model';
import { memoise } from '@/core/model/collections';
import { logged } from '../log';
import { createQueue } from '../queue';
import { keyOfValue } from '../storage/keys';
import { onWriteByOtherTab } from '../storage/other-tabs';
import { currentProfileId } from '../storage/profile';
import { type SavedValue, savedValue } from '../storage/saved-value';

const NAME = 'calendar-outbox';
/** Android can't read a row of more than 2 MB, which is some 4,000 jobs. */
const JOBS_A_ROW = 500;

const rowSchema = z.array(copyJobSchema);
const rowAt = memoise((index: number) => savedValue(index === 0 ? NAME : `${NAME}/${index}`, rowSchema));
const inTurn = createQueue();

const read = (profileId = currentProfileId()): Promise<CopyJob[]> =>
  inTurn(async () => {
    const rows: CopyJob[][] = [];
    for (let row; (row = await rowAt(rows.length).read(profileId));) rows.push(row);
    return rows.flat();
  });

/** Jobs only ever move to earlier rows, so writing those first loses none to a kill. */
const write = (jobs: CopyJob[], profileId = currentProfileId()): Promise<void> =>
  inTurn(async () => {
    let index = 0;
    do await rowAt(index).write(jobs.slice(index * JOBS_A_ROW, (index + 1) * JOBS_A_ROW), profileId);
    while (++index * JOBS_A_ROW < jobs.length);
    for (; await rowAt(index).read(profileId); index += 1) await rowAt(index).remove(profileId);
  });

export const savedJobs: Omit<SavedValue<CopyJob[]>, 'remove'> = {
  read,
  write,
  onWriteByOtherTab: (listener) =>
    onWriteByOtherTab((key) => {
      if (key.startsWith(keyOfValue(NAME, currentProfileId()))) read().then(listener, logged('reading the outbox'));
    }),
};
