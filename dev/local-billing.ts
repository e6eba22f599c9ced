import type { Billing } from '@/services/billing';

export const localBilling: Billing | undefined = undefined;
