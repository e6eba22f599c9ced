import { create } from 'zustand';
import { allowanceOf } from '@/core/cloud/quota';
import { inOrder, type Stop } from '../features';
import { useEntitlementStore } from './entitlement-store';

export const useUpgradePromptStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function showUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: true });
}

export function closeUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: false });
}

export function startUpgradePrompt(): Stop {
  // A purchase or a restore answers the prompt.
  const unsubscribe = useEntitlementStore.subscribe(({ entitlement }) => {
    if (allowanceOf(entitlement, Date.now()).runsLeft > 0) closeUpgradePrompt();
  });
  return inOrder(unsubscribe, closeUpgradePrompt);
}
