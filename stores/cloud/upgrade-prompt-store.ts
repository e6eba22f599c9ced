import { create } from 'zustand';
import { allowanceOf } from '@/core/cloud/quota';
import { useEntitlementStore } from './entitlement-store';

export const useUpgradePromptStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function showUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: true });
}

export function closeUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: false });
}

// A purchase, a restore, or signing in to a subscribed account answers the prompt.
useEntitlementStore.subscribe(({ entitlement }) => {
  if (allowanceOf(entitlement, Date.now()).runsLeft > 0) closeUpgradePrompt();
});
