import * as z from 'zod/mini';
import { create } from 'zustand';
import { savedValue } from '@/services/storage/saved-value';

const savedWelcomed = savedValue('welcomed', z.boolean());

/** True until the user first adds something or skips the box. */
export const useFirstOpenStore = create<{ isFirstOpen: boolean }>(() => ({ isFirstOpen: true }));

export async function readFirstOpen(): Promise<void> {
  useFirstOpenStore.setState({ isFirstOpen: !(await savedWelcomed.read()) });
}

export function endFirstOpen(): void {
  if (!useFirstOpenStore.getState().isFirstOpen) return;
  useFirstOpenStore.setState({ isFirstOpen: false });
  // If this is lost, the next open only starts on the box again.
  savedWelcomed.write(true).catch(() => undefined);
}
