import { create } from 'zustand';

export const useUpgradePromptStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function showUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: true });
}

export function closeUpgradePrompt(): void {
  useUpgradePromptStore.setState({ isOpen: false });
}
