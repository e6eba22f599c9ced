import { create } from 'zustand';
import { absorbTrial, type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '@/core/cloud/quota';
import { fetchEntitlement } from '@/services/cloud/entitlement';
import { savedValue } from '@/services/storage/saved-value';
import { useAccountStore } from './account-store';

const savedEntitlement = savedValue('entitlement', entitlementSchema);

/** The server's last word, for showing. Only the server decides whether a run is allowed. */
export const useEntitlementStore = create<{ entitlement: Entitlement }>(() => ({ entitlement: NO_ENTITLEMENT }));

export function currentEntitlement(): Entitlement {
  return useEntitlementStore.getState().entitlement;
}

/** A trial that began on this device is remembered through any change of identity, so signing out starts no new one. */
export function acceptEntitlement(fromServer: Entitlement): void {
  const entitlement =
    fromServer.trialStartedAt === null ? absorbTrial(fromServer, currentEntitlement(), 0) : fromServer;
  useEntitlementStore.setState({ entitlement });
  // If this is lost, the next reply brings it again.
  savedEntitlement.write(entitlement).catch(() => undefined);
}

/** Loads Firebase. With no connection, the last figures stand. */
export async function refreshEntitlement(): Promise<void> {
  const entitlement = await fetchEntitlement();
  if (entitlement) acceptEntitlement(entitlement);
}

export async function openEntitlement(): Promise<void> {
  useEntitlementStore.setState({ entitlement: (await savedEntitlement.read()) ?? NO_ENTITLEMENT });
  savedEntitlement.onWriteByOtherTab((entitlement) => useEntitlementStore.setState({ entitlement }));
}

export function followAccount(): void {
  useAccountStore.subscribe(({ account }, previous) => {
    if (account?.uid === previous.account?.uid) return;
    if (previous.account) acceptEntitlement(NO_ENTITLEMENT);
    if (account) void refreshEntitlement();
  });
}
