import { Linking } from 'react-native';
import { create } from 'zustand';
import { allowanceOf, type PaidPlan } from '@/core/cloud/quota';
import type { Billing, BillingStatus } from '@/services/billing';
import { logError, logged } from '@/services/log';
import { currentAccount } from '../cloud/account-store';
import { currentEntitlement, refreshEntitlement } from '../cloud/entitlement-store';
import { signInFor } from '../cloud/sign-in-gate';
import type { Stop } from '../features';

export type BillingErrand = PaidPlan | 'restore' | 'manage';

interface BillingState {
  prices: BillingStatus['prices'] | null;
  busyWith: BillingErrand | null;
  problem: string | null;
}

const SIGN_IN_REASON = 'A subscription belongs to an account, so that it works on all your devices.';
const NOT_GRANTED = 'The store has your subscription, but it hasn’t reached your account yet. Tap Restore in a moment.';

/** Outlives the buttons, which close while the user signs in. */
export const useBillingStore = create<BillingState>(() => ({ prices: null, busyWith: null, problem: null }));

const { getState, setState } = useBillingStore;

export const startBilling = (): Stop => () => setState({ problem: null });

async function isSubscribedOnServer(): Promise<boolean> {
  await refreshEntitlement();
  return allowanceOf(currentEntitlement(), Date.now()).kind === 'subscription';
}

async function problemWithGrant(): Promise<string | null> {
  return (await isSubscribedOnServer()) ? null : NOT_GRANTED;
}

async function run(errand: BillingErrand, task: () => Promise<string | null>): Promise<void> {
  if (getState().busyWith) return;
  setState({ busyWith: errand, problem: null });
  const problem = await task().catch((error: unknown) => {
    logError('dealing with the store', error);
    return 'The store couldn’t finish that. Check your connection and try again.';
  });
  setState({ busyWith: null, problem });
}

export async function openOffer(billing: Billing): Promise<void> {
  setState({ problem: null });
  // Without prices the buttons still work, and the store names its price before it charges.
  const status = await billing.getStatus().catch(logged('fetching prices'));
  if (status) setState({ prices: status.prices });
}

export function subscribe(billing: Billing, plan: PaidPlan): Promise<void> {
  return run(plan, async () => {
    // Someone who signs in to an account that is already subscribed must not pay twice.
    if (!currentAccount() && (!(await signInFor(SIGN_IN_REASON)) || (await isSubscribedOnServer()))) return null;
    return (await billing.purchase(plan)).plan ? problemWithGrant() : null;
  });
}

export function restorePurchase(billing: Billing): Promise<void> {
  return run('restore', async () => {
    if (!(await signInFor(SIGN_IN_REASON))) return null;
    return (await billing.restore()).plan ? problemWithGrant() : 'The store has no subscription to restore.';
  });
}

export function manageSubscription(billing: Billing): Promise<void> {
  return run('manage', async () => {
    if (await signInFor(SIGN_IN_REASON)) await Linking.openURL((await billing.getStatus()).manageUrl);
    return null;
  });
}
