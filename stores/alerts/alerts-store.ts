import { create } from 'zustand';
import type { Permission } from '@/services/notifier';

interface AlertsState {
  /** Null until the system has answered, and where there is no notifier. */
  permission: Permission | null;
  hasCountdownFailed: boolean;
}

export const useAlertsStore = create<AlertsState>(() => ({ permission: null, hasCountdownFailed: false }));
