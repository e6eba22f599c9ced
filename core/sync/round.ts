import { RemoteFailure, type SyncParts } from './ports';
import { pull } from './pull';
import { push } from './push';

/** Sends first, which is safe because the server refuses a stale write. Whichever step fails, the others are done. */
export async function syncRound(parts: SyncParts, { reads }: { reads: boolean }): Promise<void> {
  const errors: unknown[] = [];
  for (const step of [push, ...(reads ? [pull] : []), () => parts.ledger.save()]) {
    await step(parts).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors.find((error) => error instanceof RemoteFailure) ?? errors[0];
}
