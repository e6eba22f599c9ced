import { create } from 'zustand';
import type { Permission } from '@/services/notifier';

interface AlertsState {
  /** Null until the system has answered, and where there is no notifier. */
  permission: Permission | null;
  /** Once a launch: someone who said no is not nagged at every save. */
  hasAskedAfterSave: boolean;
  /** The `ringKey` of each reminder that has rung on this device. */
  rung: ReadonlySet<string>;
  haveRemindersFailed: boolean;
  hasCountdownFailed: boolean;
}

export const useAlertsStore = create<AlertsState>(() => ({
  permission: null,
  hasAskedAfterSave: false,
  rung: new Set(),
  haveRemindersFailed: false,
  hasCountdownFailed: false,
}));
