import { create } from 'zustand';
import { allowanceOf, type Entitlement, entitlementSchema, NO_ENTITLEMENT, trialOnly } from '@/core/cloud/quota';
import { isInBackground, onReturnToApp } from '@/services/app-state';
import { fetchEntitlement } from '@/services/cloud/entitlement';
import { logged } from '@/services/log';
import { onReconnect } from '@/services/network';
import { createQueue } from '@/services/queue';
import { savedValue } from '@/services/storage/saved-value';
import { useClockStore } from '../clock-store';
import type { Stop } from '../features';
import { currentAccount, useAccountStore } from './account-store';

const savedEntitlement = savedValue('entitlement', entitlementSchema);
/** So that an older answer never replaces a newer. */
const inTurn = createQueue();

/** The server's last word, for showing. Only the server decides whether a run is allowed. */
export const useEntitlementStore = create<{ entitlement: Entitlement }>(() => ({ entitlement: NO_ENTITLEMENT }));

export function currentEntitlement(): Entitlement {
  return useEntitlementStore.getState().entitlement;
}

export function acceptEntitlement(entitlement: Entitlement): void {
  // A new guest has no record yet, and the trial that this device began stands.
  if (!currentAccount() && entitlement.trialStartedAt === null) return;
  useEntitlementStore.setState({ entitlement });
  // If this is lost, the next reply brings it again.
  savedEntitlement.write(entitlement).catch(logged('saving the runs left'));
}

/** Loads Firebase. With no connection, the last figures stand. */
export function refreshEntitlement(): Promise<void> {
  return inTurn(async () => {
    const entitlement = await fetchEntitlement();
    if (entitlement) acceptEntitlement(entitlement);
  });
}

const hasRuns = (): boolean => allowanceOf(currentEntitlement(), Date.now()).runsLeft > 0;

/** Asks after an account's runs now and on return, and each minute while none are left. */
export function keepEntitlementFresh(isInSight: () => boolean): { refresh(): void; stop(): void } {
  const refresh = (): unknown => currentAccount() && isInSight() && refreshEntitlement();
  const stops = [
    onReturnToApp(refresh),
    onReconnect(refresh),
    useClockStore.subscribe(() => !isInBackground() && !hasRuns() && refresh()),
  ];
  refresh();
  return { refresh, stop: () => stops.forEach((stop) => stop()) };
}

/** Signing out starts no new signed-out trial. A subscription leaves with its account. */
export async function leaveTrialTo(signedOutId: string, leaverId: string): Promise<void> {
  const held = await Promise.all([signedOutId, leaverId].map((id) => savedEntitlement.read(id)));
  const begun = held.find((entitlement) => entitlement?.trialStartedAt) ?? NO_ENTITLEMENT;
  await savedEntitlement.write(trialOnly(begun), signedOutId).catch(logged('saving the runs left'));
}

/** For whatever says that no runs are left. */
export function onRunsAvailable(listener: () => void): Stop {
  return useEntitlementStore.subscribe(() => hasRuns() && listener());
}

export async function startEntitlement(): Promise<Stop> {
  useEntitlementStore.setState({ entitlement: (await savedEntitlement.read()) ?? NO_ENTITLEMENT });
  if (useAccountStore.getState().hasJustSignedIn) void refreshEntitlement();
  return savedEntitlement.onWriteByOtherTab((entitlement) => useEntitlementStore.setState({ entitlement }));
}
