import type { Countdown } from '@/core/alerts/countdowns';
import type { Reminder } from '@/core/alerts/reminders';
import type { AlertBindings, ItemListener, Permission } from '@/services/notifier';

const PERMISSION_KEY = 'local-notifier/permission';

/** What a phone would hold. Tests and the browser's console read it as `localNotifier`. */
const held = {
  reminders: [] as Reminder[],
  countdowns: [] as readonly Countdown[],
  /** Acts as a tap on an item's reminder. */
  tap: (() => undefined) as ItemListener,
};
Object.assign(globalThis, { localNotifier: held });

/** The answer outlasts a reload, as a phone's outlasts a restart. */
function prompt(question: string): boolean {
  const isAllowed = window.confirm(question);
  sessionStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  return isAllowed;
}

const allBut = (id: string): Reminder[] => held.reminders.filter((reminder) => reminder.id !== id);

export const localAlerts: AlertBindings = {
  notifier: {
    permission: async () => (sessionStorage.getItem(PERMISSION_KEY) as Permission | null) ?? 'unasked',
    requestPermission: async () => prompt('Allow Dayleaf to send you notifications?'),
    async openSettings() {
      prompt('System settings: allow notifications from Dayleaf?');
      // A phone comes back to the app from its settings.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async schedule(item) {
      held.reminders = [...allBut(item.id), item].sort((left, right) => left.at - right.at);
    },
    async cancel(id) {
      held.reminders = allBut(id);
    },
    async scheduled() {
      const now = Date.now();
      for (const { at, title, body } of held.reminders) if (at <= now) console.info(`Reminder: ${title}\n${body}`);
      held.reminders = held.reminders.filter(({ at }) => at > now);
      return held.reminders;
    },
    // They ring in the console, which has no tray.
    clearDelivered: async () => undefined,
    onTap(listener) {
      held.tap = listener;
    },
  },
  countdownDisplay: {
    isNotification: false,
    async show(countdowns) {
      held.countdowns = countdowns;
    },
    onTap: () => undefined,
  },
};
