import * as z from 'zod/mini';
import { type Entry, parseEntry } from '@/core/model/entry';
import { DAY_MS } from '@/core/time/clock';
import { createQueue } from '../queue';
import { currentProfileId } from '../storage/profile';
import { savedValue } from '../storage/saved-value';

/** Some thirty records, so that a deletion still writes little. The newest stay: they are the likeliest to be unseen. */
const MAX_CHARS = 7000;
const MAX_AGE_MS = 30 * DAY_MS;

const saved = savedValue('sync/taken-along', z.array(z.custom<Entry>((value) => parseEntry(value) !== null)));
const inTurn = createQueue();

/** The records that were deleted here with their item or weekly plan, as they last were. */
export function changeTakenAlong(change: (kept: readonly Entry[]) => Promise<Entry[]>): Promise<void> {
  const profileId = currentProfileId();
  return inTurn(async () => {
    const before = (await saved.read(profileId)) ?? [];
    let chars = 0;
    const after = (await change(before))
      .filter(({ record }) => Date.now() - record.updatedAt < MAX_AGE_MS)
      .sort((left, right) => right.record.updatedAt - left.record.updatedAt)
      .filter((entry) => (chars += JSON.stringify(entry).length) <= MAX_CHARS);
    if (after.length === before.length && after.every((entry) => before.includes(entry))) return;
    await (after.length > 0 ? saved.write(after, profileId) : saved.remove(profileId));
  });
}
