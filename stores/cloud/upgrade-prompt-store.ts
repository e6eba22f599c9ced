import { create } from 'zustand';
import type { Stop } from '../features';
import { onRunsAvailable } from './entitlement-store';

export const useUpgradePromptStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function showUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: true });
}

export function closeUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: false });
}

/** A purchase or a restore answers the prompt. It outlasts the sign-in that either may need. */
export const startUpgradePrompt = (): Stop => onRunsAvailable(closeUpgradePrompt);
