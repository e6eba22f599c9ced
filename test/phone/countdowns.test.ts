import { Platform } from 'react-native';
import { MINUTE_MS } from '@/core/time/clock';
import { at } from '@/test/support/alerts';
import { anItem, TODAY } from '@/test/support/records';
import { shade } from './support/android-shade';
import { notificationCentre } from './support/notification-centre';
import { launchRelease, unboxPhone } from './support/release-app';
import { drawLayout, widgetKit } from './support/widget-kit';

const dentist = anItem('Dentist', `${TODAY} 15:00`, { durationMin: 30 });
const editor = ['Editor', { itemId: dentist.id }];

beforeEach(unboxPhone);

function onIos() {
  const widgetFaces = (widgetFamily) =>
    widgetKit.timeline.map(({ props }) => drawLayout('Countdown', props, { widgetFamily }));
  const banners = (environment) =>
    widgetKit.activities.map(({ props }) => drawLayout('CountdownActivity', props, environment).banner);

  test('the widget names the next item, counts to its start and then to its end, with no permission', async () => {
    await launchRelease({ items: [dentist] });
    expect(widgetKit.timeline.slice(1).map(({ timestamp }) => timestamp)).toEqual(
      ['14:00', '15:00', '15:30'].map((clock) => at(clock)),
    );
    for (const family of ['accessoryRectangular', 'systemSmall']) {
      expect(widgetFaces(family)).toEqual([
        ['Dentist', 'Thu 7 Jan', '15:00–15:30'],
        ['Dentist', 'Starts in', at('15:00')],
        ['Dentist', 'Ends in', at('15:30')],
        ['Dayleaf', 'No countdown now'],
      ]);
    }
    expect(drawLayout('Countdown', {}, { widgetFamily: 'systemSmall' })).toEqual(['Dayleaf', 'No countdown now']);
    expect(notificationCentre.prompts).toBe(0);
  });

  test('the Live Activity runs from an hour before the item until it ends', async () => {
    const app = await launchRelease({ items: [dentist] });
    await app.returnAt(at('13:59'));
    expect(banners()).toEqual([]);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(banners()).toEqual([['Dentist', '15:00–15:30', 'Starts in', at('15:00')]]);
    expect(widgetKit.activities[0].staleDate).toBe(at('15:00'));
    const underWay = [['Dentist', '15:00–15:30', 'Time left', at('15:30')]];
    expect(banners({ isStale: true })).toEqual(underWay);

    await app.returnAt(at('15:10'));
    expect(banners()).toEqual(underWay);
    expect(banners({ isStale: true })[0]).toContain('Ended');
    await app.returnAt(at('15:30'));
    expect(banners()).toEqual([]);
  });

  test('a relaunch leaves one Live Activity, whose link opens the item', async () => {
    jest.setSystemTime(at('14:30'));
    await launchRelease({ items: [dentist] });
    const { url } = widgetKit.activities[0];
    jest.doMock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: () => url }));
    const app = await launchRelease({ items: [dentist] });
    jest.dontMock('expo-linking');
    expect(widgetKit.activities).toHaveLength(1);
    expect(app.opened).toEqual([editor]);
  });

  test('each toggle clears its own place', async () => {
    jest.setSystemTime(at('14:30'));
    const app = await launchRelease({ items: [dentist] });
    await app.saveSettings({ lockCountdown: false });
    expect([widgetFaces('accessoryRectangular'), banners().length]).toEqual([[['Dayleaf', 'No countdown now']], 1]);
    await app.saveSettings({ lockCountdown: true, liveCountdown: false });
    expect([widgetKit.timeline.length, banners().length]).toEqual([3, 0]);
  });

  test('with Live Activities off in system settings, the widget still works and Settings is told', async () => {
    jest.setSystemTime(at('14:30'));
    widgetKit.allowsActivities = false;
    const app = await launchRelease({ items: [dentist] });
    const hasFailed = () => require('@/stores/alerts/alerts-store').useAlertsStore.getState().hasCountdownFailed;
    expect([widgetKit.timeline.length, hasFailed()]).toEqual([3, true]);

    widgetKit.allowsActivities = true;
    await app.returnAt(at('14:35'));
    expect([banners().length, hasFailed()]).toEqual([1, false]);
  });
}

function onAndroid() {
  const waiting = () => [...shade.waiting.values()];
  const shown = () => [...shade.shown.values()];
  const inBackground = (app, type, notification) =>
    app.headlessTasks['app.notifee.notification-event']()({
      type: require('react-native-notify-kit').EventType[type],
      detail: { notification },
    });

  beforeEach(() => {
    notificationCentre.answer = 'granted';
  });

  test('silent ongoing notifications are scheduled ahead, to count to the start and then to the end', async () => {
    await launchRelease({ items: [dentist] });
    const { SET_EXACT_AND_ALLOW_WHILE_IDLE } = require('react-native-notify-kit').AlarmType;
    const counting = (subtitle, from, to) => ({
      trigger: { timestamp: at(from), alarmManager: { type: SET_EXACT_AND_ALLOW_WHILE_IDLE } },
      notification: {
        title: 'Dentist',
        subtitle,
        body: '15:00–15:30',
        android: {
          ongoing: true,
          showChronometer: true,
          chronometerDirection: 'down',
          timestamp: at(to),
          timeoutAfter: at(to) - at(from),
        },
      },
    });
    expect(waiting()).toMatchObject([counting('Starts in', '14:00', '15:00'), counting('Ends in', '15:00', '15:30')]);
    const { sound, vibration } = shade.channels[waiting()[0].notification.android.channelId];
    expect([sound, vibration, shown()]).toEqual([undefined, false, []]);
  });

  test('one that has begun shows at once, and ticking the item clears it but no reminder', async () => {
    jest.setSystemTime(at('14:40'));
    const app = await launchRelease({ items: [dentist] });
    expect(shown()[0].android.timeoutAfter / MINUTE_MS).toBeCloseTo(20, 1);

    shade.shown.set('0', { title: 'A reminder that has rung' });
    await app.tick(dentist, true);
    expect([shown(), waiting()]).toEqual([[{ title: 'A reminder that has rung' }], []]);
  });

  test('one delivered late is cut to the time that is left, or removed', async () => {
    const app = await launchRelease({ items: [dentist] });
    const late = waiting().map(({ notification }) => notification);
    jest.setSystemTime(at('15:20'));
    for (const notification of late) {
      shade.shown.set(notification.id, notification);
      await inBackground(app, 'DELIVERED', notification);
    }
    expect(shown()).toMatchObject([{ subtitle: 'Ends in', android: { timeoutAfter: 10 * MINUTE_MS } }]);

    const [corrected] = shown();
    await inBackground(app, 'DELIVERED', corrected);
    expect(shown()[0]).toBe(corrected);
  });

  test('a title stays text', async () => {
    await launchRelease({ items: [{ ...dentist, title: 'Q&A <b>prep</b>' }] });
    expect(waiting()[0].notification.title).toBe('Q&amp;A &lt;b&gt;prep&lt;/b&gt;');
  });

  test('the lock-screen toggle hides it there, and the live toggle removes it', async () => {
    const app = await launchRelease({ items: [dentist] });
    const { PUBLIC, SECRET } = require('react-native-notify-kit').AndroidVisibility;
    const visibilities = () => waiting().map(({ notification }) => notification.android.visibility);
    expect(visibilities()).toEqual([PUBLIC, PUBLIC]);
    await app.saveSettings({ lockCountdown: false });
    expect(visibilities()).toEqual([SECRET, SECRET]);
    await app.saveSettings({ liveCountdown: false });
    expect(visibilities()).toEqual([]);
  });

  test('it waits for permission without asking for it', async () => {
    notificationCentre.answer = null;
    const app = await launchRelease({ items: [dentist] });
    expect([waiting().length, notificationCentre.prompts]).toEqual([0, 0]);
    notificationCentre.answer = 'granted';
    await app.returnAt(at('10:05'));
    expect(waiting()).toHaveLength(2);
  });

  test('a tap opens the item, from the background or from cold', async () => {
    const app = await launchRelease({ items: [dentist] });
    const { notification } = waiting()[0];
    await inBackground(app, 'PRESS', notification);
    expect(app.opened).toEqual([editor]);

    shade.launchedBy = notification;
    expect((await launchRelease({ items: [dentist] })).opened).toEqual([editor]);
  });
}

describe(`countdowns on ${Platform.OS}`, Platform.select({ ios: onIos, android: onAndroid }));
