import type { ExpoConfig } from 'expo/config';
import { buildSettings } from './build-settings';

const APP_ID = 'app.dayleaf.planner';
const MICROPHONE_REASON = 'Dayleaf listens when you tap the microphone. Your voice never leaves this phone.';
const SHARED_FILE_TYPES = ['image/*', 'application/pdf', 'text/calendar', 'application/ics'];

const config: ExpoConfig = {
  name: 'Dayleaf',
  slug: 'dayleaf',
  scheme: 'dayleaf',
  version: '1.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // AsyncStorage stays out of the phone's backups unless told otherwise, and the plan may be nowhere else.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      backgroundColor: '#086f92',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-privacy-manifests',
    ['./plugins/with-storage-size', { megabytes: 200 }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#f5f4f0',
        dark: { backgroundColor: '#1a1a1a' },
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-localization',
    ['./plugins/with-phone-alerts', { icon: './assets/notification-icon.png', color: '#086f92' }],
    'expo-web-browser',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Dayleaf shows your calendar’s events on your timeline, and adds the items that you choose to it.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Dayleaf uses the camera when you photograph a letter or notice to add its dates to your plan.',
        photosPermission: 'Dayleaf opens only the photo that you choose, to add its dates to your plan.',
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_REASON,
        speechRecognitionPermission: 'Dayleaf turns what you say into text, on this phone.',
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 10,
            supportsFileWithMaxCount: 10,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', ...SHARED_FILE_TYPES],
          multipleShareMimeTypes: SHARED_FILE_TYPES,
        },
      },
    ],
    './plugins/with-android-shares',
  ],
  experiments: { reactCompiler: true },
};

// A function, because Expo may load this file once before .env, and keeps what it exports.
export default (): ExpoConfig => ({ ...config, extra: buildSettings(process.env) });
