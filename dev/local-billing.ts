import type { Billing, BillingStatus } from '@/services/billing';
import { cloudSettings } from '@/services/cloud/settings';
import { currentAccount } from '@/stores/cloud/account-store';
import { BILLING_PORT } from './local-billing-port';

async function askStore(method: 'GET' | 'POST', action: string): Promise<BillingStatus> {
  const customer = currentAccount()?.uid ?? 'signed-out';
  const response = await fetch(`http://${cloudSettings()?.emulatorHost}:${BILLING_PORT}/${customer}/${action}`, {
    method,
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

/** Buys from dev/side-servers/billing.ts, which writes the plan. */
export const localBilling: Billing = {
  getStatus: () => askStore('GET', 'status'),
  purchase: (plan) => askStore('POST', plan),
  restore: () => askStore('POST', 'restore'),
};
