import { Platform } from 'react-native';
import { watchArrivals } from '@/services/shares/watch';
import { shareSheet } from './support/share-sheet';

// The real one loads all of prebuild, which needs Node's own globals.
jest.mock('expo/config-plugins', () => ({
  CodeGenerator: jest.requireActual('@expo/config-plugins/build/utils/generateCode'),
  withMainActivity: (mod, change) => change(mod),
}));

const ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

const prebuild = (contents) =>
  require('@/plugins/with-android-shares')({ modResults: { contents } }).modResults.contents;

test('the activity keeps a share’s words before expo-sharing sees it, however often it is prebuilt', () => {
  const activity = prebuild(ACTIVITY);
  expect(activity).toMatch(/keepSharedWords\(intent\)\s+super\.onNewIntent/);
  expect(activity).toMatch(/keepSharedWords\(intent\)\s+\/\/.*\s+super\.onCreate/);
  expect(prebuild(activity)).toBe(activity);
});

test('a picture arrives with its subject and caption, as the activity lists them', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [, prefix] = /Uri\.parse\("(.+?)"/.exec(prebuild(ACTIVITY));
  const words = ['Zoë’s party 🎈', 'Sat 2pm, 50% off + cake, #7'];
  const addresses = [...words.map((text) => prefix + encodeURIComponent(text)), 'content://media/external/images/41'];
  // Android knows no type for such an address, so expo-sharing gives it the picture's.
  shareSheet.payloads = addresses.map((value) => ({ value, mimeType: 'image/jpeg', shareType: 'image' }));
  const listener = jest.fn();
  watchArrivals('dayleaf://expo-sharing', listener);
  expect(listener.mock.calls).toMatchObject([[{ text: words.join('\n'), files: [{ uri: addresses[2] }] }]]);
});
