import * as z from 'zod/mini';
import { idSchema } from '@/core/model/fields';
import { type Share, shareSchema } from '@/core/shares/share';
import { createQueue } from '../queue';
import { KEY_PREFIX } from '../storage/keys';
import { onWriteByOtherTab } from '../storage/other-tabs';
import { type SavedValue, savedValue } from '../storage/saved-value';
import { dropKeptFile } from './kept-files';

const savedIds = savedValue('shares', z.array(idSchema));
// A value each, because a few long texts together would pass what Android can read in one.
const savedShare = (id: string): SavedValue<Share> => savedValue(`share/${id}`, shareSchema);
const inTurn = createQueue();

async function changeIds(change: (ids: string[]) => string[]): Promise<void> {
  await savedIds.write(change((await savedIds.read()) ?? []));
}

export function loadShares(): Promise<Share[]> {
  return inTurn(async () => {
    const shares = await Promise.all(((await savedIds.read()) ?? []).map((id) => savedShare(id).read()));
    return shares.filter((share) => share !== undefined);
  });
}

/** A share link often opens a browser tab of its own. */
export function onSharesChangedByOtherTab(listener: (shares: Share[]) => void): () => void {
  return onWriteByOtherTab((key) => key.startsWith(`${KEY_PREFIX.value}share`) && void loadShares().then(listener));
}

export function storeShare(share: Share): Promise<void> {
  return inTurn(async () => {
    await changeIds((ids) => (ids.includes(share.id) ? ids : [share.id, ...ids]));
    await savedShare(share.id).write(share);
  });
}

/** Its kept file goes with it. */
export function eraseShare(id: string): Promise<void> {
  return inTurn(async () => {
    await Promise.all([dropKeptFile(id), savedShare(id).remove()]);
    await changeIds((ids) => ids.filter((other) => other !== id));
  });
}
