import { DeviceEventEmitter, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const fresh = () => ({
  answer: null,
  userAllows: true,
  prompts: 0,
  pending: new Map(),
  tray: new Map(),
  channels: {},
  lastTap: null,
  refusedId: null,
});

/** Stands in for the native side of expo-notifications. It is global, so that it outlasts a relaunch of the app. */
export const notificationCentre = (globalThis.notificationCentre ??= {
  ...fresh(),
  reset: () => Object.assign(notificationCentre, fresh()),
});

export function ringWhatIsDue() {
  const { pending, tray } = notificationCentre;
  for (const [identifier, request] of pending) {
    if (request.trigger.timestamp <= Date.now() && pending.delete(identifier)) tray.set(identifier, request);
  }
}

export function tapReminder(identifier) {
  const request = notificationCentre.tray.get(identifier) ?? notificationCentre.pending.get(identifier);
  notificationCentre.lastTap = { notification: { request } };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', notificationCentre.lastTap);
}

function permissions() {
  const { answer, prompts } = notificationCentre;
  // Android says "denied" before its first prompt, and offers a second.
  return isAndroid
    ? { status: answer ?? 'denied', canAskAgain: prompts < 2 }
    : { status: answer ?? 'undetermined', canAskAgain: answer !== 'denied' };
}

export const nativeModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      if (isAndroid && Object.keys(notificationCentre.channels).length === 0) return permissions();
      notificationCentre.prompts += 1;
      notificationCentre.answer = (await notificationCentre.userAllows) ? 'granted' : 'denied';
      return permissions();
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => (notificationCentre.channels[id] = channel),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, { data, ...words }, trigger) {
      if (trigger.timestamp <= Date.now()) throw new Error('time interval must be greater than 0');
      if (identifier === notificationCentre.refusedId) throw new Error('Failed to schedule notification');
      const content = isAndroid ? { ...words, dataString: JSON.stringify(data) } : { ...words, data };
      notificationCentre.pending.set(identifier, { identifier, content, trigger });
    },
    cancelScheduledNotificationAsync: async (identifier) => notificationCentre.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...notificationCentre.pending.values()],
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => notificationCentre.tray.clear() },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => notificationCentre.lastTap,
    clearLastNotificationResponse: () => (notificationCentre.lastTap = null),
    removeListeners() {},
  },
};
