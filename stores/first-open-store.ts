import * as z from 'zod/mini';
import { create } from 'zustand';
import { logged } from '@/services/log';
import { savedValue } from '@/services/storage/saved-value';
import type { Stop } from './features';
import { onPlanChange } from './plan/plan-store';

const savedWelcomed = savedValue('welcomed', z.boolean());

/** True until the user first adds something or skips the box. */
export const useFirstOpenStore = create<{ isFirstOpen: boolean }>(() => ({ isFirstOpen: true }));

export async function startFirstOpen(): Promise<Stop> {
  useFirstOpenStore.setState({ isFirstOpen: !(await savedWelcomed.read()) });
  // Whoever brings a plan from another device or tab is no newcomer, and needs the tabs to see it.
  return onPlanChange(({ origin, entries }) => {
    if (origin !== 'commit' && entries.some(({ collection }) => collection === 'items')) endFirstOpen();
  });
}

export function endFirstOpen(): void {
  if (!useFirstOpenStore.getState().isFirstOpen) return;
  useFirstOpenStore.setState({ isFirstOpen: false });
  // If this is lost, the next open only starts on the box again.
  savedWelcomed.write(true).catch(logged('ending the first open'));
}
