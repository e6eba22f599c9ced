import type { PaidPlan } from '@/core/cloud/quota';

export interface BillingStatus {
  /** The signed-in account's running subscription, as the store knows it. */
  plan: PaidPlan | null;
  /** In the store's currency, such as "£2.99". */
  prices: Record<PaidPlan, string>;
  /** The store's own page for changing or cancelling. */
  manageUrl: string;
}

/**
 * A store that sells subscriptions. Its word grants nothing: only the server writes a plan, so `purchase` and
 * `restore` resolve once it has. Each rejects when the store can't be reached or refuses.
 */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** The status is unchanged when the user backs out. */
  purchase(plan: PaidPlan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
