import { create } from 'zustand';
import { absorbTrial, type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '@/core/cloud/quota';
import { fetchEntitlement } from '@/services/cloud/entitlement';
import { savedValue } from '@/services/storage/saved-value';
import type { Stop } from '../features';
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

export async function startEntitlement(): Promise<Stop> {
  useEntitlementStore.setState({ entitlement: (await savedEntitlement.read()) ?? NO_ENTITLEMENT });
  if (useAccountStore.getState().hasJustSignedIn) void refreshEntitlement();
  return savedEntitlement.onWriteByOtherTab((entitlement) => useEntitlementStore.setState({ entitlement }));
}
