import { type Allowance, allowanceOf } from '@/core/cloud/quota';
import { useEntitlementStore } from '@/stores/cloud/entitlement-store';
import { useNow } from './use-clock';

/** The trial or plan, and the runs left in it. */
export function useAllowance(): Allowance {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return allowanceOf(entitlement, useNow());
}
