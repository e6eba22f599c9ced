import { boundServices } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';

/** Why no reminder can ring on this device, if none can. */
export function useSilence(): string | undefined {
  const isDenied = useAlertsStore((state) => state.permission === 'denied');
  if (!boundServices().notifier) return 'Reminders can’t ring here. They ring in Dayleaf on your phone.';
  return isDenied ? 'Won’t ring until you allow notifications in system settings.' : undefined;
}
