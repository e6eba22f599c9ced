import { type Collection, COLLECTIONS } from '../model/records';
import { RemoteFailure, type SyncParts } from './ports';
import { pull } from './pull';
import { push } from './push';

/** Waits for every pull even when one fails, so that none outlives its round. */
async function pullEach(collections: Iterable<Collection>, parts: SyncParts): Promise<unknown[]> {
  const outcomes = await Promise.allSettled(Array.from(collections, (collection) => pull(collection, parts)));
  const errors = outcomes.flatMap((outcome): unknown[] => (outcome.status === 'rejected' ? [outcome.reason] : []));
  const remoteFailure = errors.find((error) => error instanceof RemoteFailure);
  if (remoteFailure) throw remoteFailure;
  return errors;
}

/**
 * Reads first, so that nothing stale is sent, and reads again past its own writes.
 * A device too full to store what it reads still sends its changes before the round fails.
 */
export async function syncRound(parts: SyncParts): Promise<void> {
  const { ledger, outbox } = parts;
  try {
    const storageErrors = await pullEach(COLLECTIONS, parts);
    await ledger.save().catch((error: unknown) => storageErrors.push(error));
    const unsent = outbox.unsent(ledger);
    await push(unsent, parts);
    storageErrors.push(...(await pullEach(new Set(unsent.map(({ collection }) => collection)), parts)));
    if (storageErrors.length > 0) throw storageErrors[0];
  } finally {
    await ledger.save();
  }
}
