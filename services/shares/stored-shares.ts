import * as z from 'zod/mini';
import { idSchema } from '@/core/model/fields';
import { type Share, shareSchema } from '@/core/shares/share';
import { createQueue } from '../queue';
import { prefixesOf } from '../storage/keys';
import { onWriteByOtherTab } from '../storage/other-tabs';
import { currentProfileId } from '../storage/profile';
import { type SavedValue, savedValue } from '../storage/saved-value';
import { dropKeptFile } from './kept-files';

const savedIds = savedValue('shares', z.array(idSchema));
// A value each, because a few long texts together would pass what Android can read in one.
const savedShare = (id: string): SavedValue<Share> => savedValue(`share/${id}`, shareSchema);
const inTurn = createQueue();

async function changeIds(profileId: string, change: (ids: string[]) => string[]): Promise<void> {
  await savedIds.write(change((await savedIds.read(profileId)) ?? []), profileId);
}

export function loadShares(profileId = currentProfileId()): Promise<Share[]> {
  return inTurn(async () => {
    const shares = await Promise.all(
      ((await savedIds.read(profileId)) ?? []).map((id) => savedShare(id).read(profileId)),
    );
    return shares.filter((share) => share !== undefined);
  });
}

/** A share link often opens a browser tab of its own. */
export function onSharesChangedByOtherTab(listener: (shares: Share[]) => void): () => void {
  return onWriteByOtherTab(
    (key) => key.startsWith(`${prefixesOf(currentProfileId()).value}share`) && void loadShares().then(listener),
  );
}

export function storeShare(share: Share): Promise<void> {
  const profileId = currentProfileId();
  return inTurn(async () => {
    await changeIds(profileId, (ids) => (ids.includes(share.id) ? ids : [share.id, ...ids]));
    await savedShare(share.id).write(share, profileId);
  });
}

/** Its kept file goes with it. */
export function eraseShare(id: string): Promise<void> {
  const profileId = currentProfileId();
  return inTurn(async () => {
    await Promise.all([dropKeptFile(id), savedShare(id).remove(profileId)]);
    await changeIds(profileId, (ids) => ids.filter((other) => other !== id));
  });
}
