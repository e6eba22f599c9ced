import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { PALETTES } from '@/constants/theme';
import type { Countdown } from '@/core/alerts/countdowns';
import { MINUTE_MS } from '@/core/time/clock';
import type { CountdownDisplay, ItemListener } from '@/services/notifier';

const CHANNEL_ID = 'countdown';
const ID_PREFIX = 'countdown-';

let tapListener: ItemListener | undefined;

/** The library reads a title as HTML. */
function asPlainText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

const idOf = ({ from, until }: Countdown): string => `${ID_PREFIX}${from}-${until}`;

function notificationOf(countdown: Countdown, showsWhenLocked: boolean): Notification {
  const { from, until, itemId, title, hours, period, countsTo } = countdown;
  return {
    id: idOf(countdown),
    title: asPlainText(title),
    subtitle: countsTo === 'start' ? 'Starts in' : 'Ends in',
    body: hours,
    data: { itemId, until: String(until) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      color: PALETTES.light.tint,
      visibility: showsWhenLocked ? AndroidVisibility.PUBLIC : AndroidVisibility.SECRET,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timestamp: period[countsTo],
      showTimestamp: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timeoutAfter: until - from,
    },
  };
}

/** A timeout runs from when its notification appears, so one that is shown late needs a shorter one. */
async function showWhatIsLeft(notification: Notification): Promise<void> {
  const timeoutAfter = Number(notification.data?.until) - Date.now();
  if (timeoutAfter > 0) {
    await notifee.displayNotification({ ...notification, android: { ...notification.android, timeoutAfter } });
  } else if (notification.id) {
    await notifee.cancelNotification(notification.id);
  }
}

function reportTap(notification: Notification | undefined): void {
  const itemId = notification?.data?.itemId;
  if (typeof itemId === 'string') tapListener?.(itemId);
}

async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(notification);
  if (type !== EventType.DELIVERED || !notification) return;
  // What came due while the phone was off is delivered when it starts.
  const overstay = Date.now() + Number(notification.android?.timeoutAfter) - Number(notification.data?.until);
  if (overstay > MINUTE_MS) await showWhatIsLeft(notification);
}

// Android may start the bundle for one event alone, so this can't wait for the app to open.
notifee.onBackgroundEvent(handleEvent);

/** Each countdown is a silent ongoing notification that an alarm posts and a timeout removes. */
export const countdownDisplay: CountdownDisplay = {
  isNotification: true,

  async show(countdowns, { lockCountdown }) {
    const [waitingIds, displayed] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    const wantedIds = countdowns.map(idOf);
    for (const id of [...waitingIds, ...displayed.map((each) => each.id)]) {
      if (id?.startsWith(ID_PREFIX) && !wantedIds.includes(id)) await notifee.cancelNotification(id);
    }
    if (countdowns.length === 0) return;

    // Below the default importance, many phones keep a notification off the lock screen.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Countdown',
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      lights: false,
      badge: false,
    });
    for (const countdown of countdowns) {
      const notification = notificationOf(countdown, lockCountdown);
      if (countdown.from <= Date.now()) await showWhatIsLeft(notification);
      else
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: countdown.from,
        });
    }
  },

  onTap(listener) {
    tapListener = listener;
    notifee.onForegroundEvent(handleEvent);
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
  },
};
