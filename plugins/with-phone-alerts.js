const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

// Android 13 and later grant the first to calendar apps at install; Android 12 grants the second.
const EXACT_ALARMS = ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'];

// The notification libraries bring these for push, foreground services, Do Not Disturb and launcher badges.
const UNUSED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const COUNTDOWN_WIDGET = {
  name: 'Countdown',
  displayName: 'Next up',
  description: 'Your next item, with a countdown from an hour before it.',
  ios: { supportedFamilies: ['accessoryRectangular', 'systemSmall', 'systemMedium'] },
};

/** Both libraries add the push entitlement whatever their options say. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Sets up local reminders and countdowns. */
module.exports = (config, { icon, color }) =>
  withPlugins(config, [
    // Mods run in reverse order, so this has the last word.
    withoutPush,
    ['expo-notifications', { icon, color }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: [COUNTDOWN_WIDGET],
      },
    ],
    [AndroidConfig.Permissions.withPermissions, EXACT_ALARMS],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);
