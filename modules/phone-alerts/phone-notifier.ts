import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifier, Permission } from '@/services/notifier';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that comes due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function permissionOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** The phone's local scheduler. It uses no push service and asks for no push token. */
export const phoneNotifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows no prompt for an app without a channel.
    await ensureChannel();
    const answer = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
    return permissionOf(answer) === 'granted';
  },

  openSettings: () => Linking.openSettings(),

  async schedule({ id, at, title, body }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS turns the date into an interval and can't give it back, so it rides along as data.
      content: { title, body, sound: true, data: { at } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async scheduled() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      at: Number(content.data?.at),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  clearDelivered: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
  },
};
