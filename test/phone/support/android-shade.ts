const fresh = () => ({ waiting: new Map(), shown: new Map(), channels: {}, launchedBy: null });

/** Stands in for the native side of react-native-notify-kit. It is global, so that it outlasts a relaunch of the app. */
export const shade = (globalThis.androidShade ??= { ...fresh(), reset: () => Object.assign(shade, fresh()) });

export const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  createChannel: async (channel) => (shade.channels[channel.id] = channel),
  displayNotification: async (notification) => shade.shown.set(notification.id, notification),
  createTriggerNotification: async (notification, trigger) =>
    shade.waiting.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: async () => [...shade.waiting.keys()],
  getDisplayedNotifications: async () => Array.from(shade.shown, ([id, notification]) => ({ id, notification })),
  async cancelAllNotificationsWithIds(ids) {
    for (const id of ids) for (const held of [shade.waiting, shade.shown]) held.delete(id);
  },
  getInitialNotification: async () => shade.launchedBy && { notification: shade.launchedBy },
};
