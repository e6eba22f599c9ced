import { boundServices } from '@/services/bindings';
import type { Notifier, Permission } from '@/services/notifier';
import { dismissNotice, type Notice, showNotice } from '../notice-store';
import { pauseUndoDuring } from '../undo-store';
import { useAlertsStore } from './alerts-store';

const NOTIFICATIONS_OFF: Notice = {
  id: 'notifications-off',
  tone: 'warning',
  text: 'Saved, but notifications are off, so reminders won’t ring.',
  action: { label: 'Open system settings', run: openSystemSettings },
};

export function openSystemSettings(): void {
  void boundServices().notifier?.openSettings();
}

function notePermission(permission: Permission): Permission {
  useAlertsStore.setState({ permission });
  if (permission === 'granted') dismissNotice(NOTIFICATIONS_OFF.id);
  return permission;
}

export async function readPermission(notifier: Notifier): Promise<Permission> {
  const permission = await notifier.permission();
  // After one refusal Android would still prompt again, but the answer was no.
  const wasRefused = permission === 'unasked' && useAlertsStore.getState().permission === 'denied';
  return notePermission(wasRefused ? 'denied' : permission);
}

/** Shows the system's prompt, unless it has been answered. */
export async function askPermission(notifier: Notifier): Promise<Permission> {
  const permission = await readPermission(notifier);
  if (permission !== 'unasked') return permission;
  return notePermission((await pauseUndoDuring(() => notifier.requestPermission())) ? 'granted' : 'denied');
}

export async function askPermissionAfterSave(notifier: Notifier): Promise<void> {
  const { hasAskedAfterSave, permission } = useAlertsStore.getState();
  if (hasAskedAfterSave || permission === 'granted') return;
  useAlertsStore.setState({ hasAskedAfterSave: true });
  if ((await askPermission(notifier)) === 'denied') showNotice(NOTIFICATIONS_OFF);
  else useAlertsStore.setState({ hasAskedAfterSave: false });
}
