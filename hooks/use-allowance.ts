import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { type Allowance, allowanceOf } from '@/core/cloud/quota';
import { keepEntitlementFresh, useEntitlementStore } from '@/stores/cloud/entitlement-store';
import { useNow } from './use-clock';

/** The trial or plan, and the runs left in it. */
export function useAllowance(): Allowance {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return allowanceOf(entitlement, useNow());
}

/** For where the figures are shown: another device, or the store's own page, may have changed them. */
export function useFreshAllowance(): Allowance {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const { refresh, stop } = keepEntitlementFresh(() => navigation?.isFocused() ?? true);
    const stopOnFocus = navigation?.addListener('focus', refresh);
    return () => {
      stop();
      stopOnFocus?.();
    };
  }, [navigation]);
  return useAllowance();
}
