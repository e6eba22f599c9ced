import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { NO_CLOUD, QUIET_EXPO } from './expo-export';

const askExpo = (command) =>
  JSON.parse(
    execFileSync('npx', [...command.split(' '), '--json'], {
      env: { ...process.env, ...QUIET_EXPO, ...NO_CLOUD },
      stdio: 'pipe',
    }),
  );

let ios, manifest;
beforeAll(() => {
  const { modResults } = askExpo('expo config --type introspect')._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
});

test('iOS gets Live Activities and the widget’s app group, and nothing for push', () => {
  expect(ios.infoPlist).toMatchObject({ NSSupportsLiveActivities: true, ExpoWidgets_EnablePushNotifications: false });
  expect(ios.entitlements['com.apple.security.application-groups']).toContain(
    ios.infoPlist.ExpoWidgetsAppGroupIdentifier,
  );
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('remote-notification');
});

test('Android gets exact alarms and the icon, and no permission that the notification libraries leave unused', () => {
  const named = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name']);
  const fromLibraries = ['expo-notifications', 'react-native-notify-kit'].flatMap((library) =>
    readFileSync(`node_modules/${library}/android/src/main/AndroidManifest.xml`, 'utf8').match(
      /android\.permission\.\w+/g,
    ),
  );
  const left = new Set(
    fromLibraries.filter((name) => !named(true).includes(name)).map((name) => name.split('.').at(-1)),
  );
  expect(left).toEqual(
    new Set([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'INTERNET',
      'ACCESS_NETWORK_STATE',
    ]),
  );
  expect(named(false)).toContain('android.permission.USE_EXACT_ALARM');
  expect(named(true)).toContain('com.google.android.c2dm.permission.RECEIVE');
  expect(JSON.stringify(manifest.application)).toContain('@drawable/notification_icon');
});

test('the Android countdown’s library is not linked on iOS', () => {
  const linked = Object.keys(askExpo('expo-modules-autolinking react-native-config --platform ios').dependencies);
  expect(linked).toContain('react-native-screens');
  expect(linked).not.toContain('react-native-notify-kit');
});
