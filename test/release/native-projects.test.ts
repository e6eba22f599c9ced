import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { NO_CLOUD, QUIET_EXPO } from '@/dev/expo-export';
import { APP_ENV, PROJECT_ID } from '@/dev/local-cloud/addresses';

const BUILD_FILES = ['package.json', 'app.config.ts', 'build-settings.js', 'metro.config.js', 'plugins', 'assets'];
const EXPO = 'node_modules/expo/bin/cli';
const PROJECT = { DAYLEAF_FIREBASE_API_KEY: 'key', DAYLEAF_FIREBASE_PROJECT_ID: 'real', DAYLEAF_FIREBASE_APP_ID: '1' };

const clone = mkdtempSync(join(tmpdir(), 'dayleaf-'));
const read = (file) => readFileSync(join(clone, file), 'utf8');

/** With none of the shell's variables, as an IDE runs its build steps. */
function node(args, env = {}) {
  const options = { cwd: clone, encoding: 'utf8', env: { PATH: process.env.PATH, ...QUIET_EXPO, ...env } };
  return spawnSync(process.execPath, args, options);
}

function fillInExample(values) {
  const example = readFileSync('.env.example', 'utf8');
  const filled = example.replace(/^(\w+)=.*/gm, (line, name) => (name in values ? `${name}=${values[name]}` : line));
  writeFileSync(join(clone, '.env'), filled);
}

function embeddedProject(env) {
  expect(node(['node_modules/expo-constants/scripts/getAppConfig.js', clone, 'ios'], env).status).toBe(0);
  return JSON.parse(read('ios/app.config')).extra.firebase;
}

beforeAll(() => {
  for (const file of [...BUILD_FILES, 'docs/privacy.md']) cpSync(file, join(clone, file), { recursive: true });
  symlinkSync(resolve('node_modules'), join(clone, 'node_modules'), 'junction');
  expect(node([EXPO, 'prebuild', '--no-install'])).toMatchObject({ status: 0 });
});

afterAll(() => rmSync(clone, { recursive: true }));

test('the iOS app starts from a scene, as iOS 27 demands', () => {
  const { UISceneConfigurations } = plist.parse(read('ios/Dayleaf/Info.plist')).UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  expect(read('ios/Dayleaf/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(read('ios/Dayleaf/AppDelegate.swift')).not.toContain('startReactNative');
});

test('the app and each extension ship one privacy manifest, which names the app group’s defaults', () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(clone);
  const { PBXResourcesBuildPhase: phases } = project.hash.project.objects;
  const targets = IOSConfig.Target.getNativeTargets(project);
  expect(targets).toHaveLength(3);
  for (const [, { name, buildPhases }] of targets) {
    const resources = buildPhases.flatMap(({ value }) => phases[value] ?? []);
    expect(resources).toHaveLength(1);
    expect(resources[0].files.filter(({ comment }) => comment.startsWith('PrivacyInfo.xcprivacy'))).toHaveLength(1);
    const manifest = plist.parse(read(`ios/${name}/PrivacyInfo.xcprivacy`));
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  }
});

test('an IDE’s build takes its project from .env', () => {
  fillInExample(PROJECT);
  expect(embeddedProject()).toEqual({ apiKey: 'key', projectId: 'real', appId: '1', region: 'us-central1' });
});

test('npm start, the tests and the benchmarks take no project from .env or the shell', () => {
  fillInExample(PROJECT);
  expect(embeddedProject({ ...PROJECT, ...NO_CLOUD })).toBeUndefined();
  expect(embeddedProject({ ...PROJECT, ...NO_CLOUD, ...APP_ENV }).projectId).toBe(PROJECT_ID);
});

test('each web build has its own project, although all share Metro’s cache', () => {
  writeFileSync(join(clone, 'settings.js'), "import Constants from 'expo-constants';\nconsole.log(Constants);");
  const projectsIn = (id) => {
    fillInExample({ ...PROJECT, DAYLEAF_FIREBASE_PROJECT_ID: id });
    const bundling = 'export:embed --platform web --dev false --entry-file settings.js --bundle-output settings.bundle';
    expect(node([EXPO, ...bundling.split(' ')])).toMatchObject({ status: 0 });
    return read('settings.bundle').match(/(first|second)-project/g);
  };
  expect(['first-project', 'second-project'].map(projectsIn)).toEqual([['first-project'], ['second-project']]);
});

test.each([
  ['no project', {}, /lacks DAYLEAF_FIREBASE_API_KEY, .*Copy \.env\.example to \.env/],
  ['half a project', { ...PROJECT, DAYLEAF_FIREBASE_APP_ID: '' }, /lacks DAYLEAF_FIREBASE_APP_ID,/],
  ['a project and no cloud', { ...PROJECT, DAYLEAF_NO_CLOUD: 'true' }, /both a Firebase project and DAYLEAF_NO_CLOUD/],
])('an IDE’s release with %s stops, and says why', (_, values, message) => {
  fillInExample(values);
  const bundling = 'export:embed --platform ios --dev false --entry-file index.ts --bundle-output main.jsbundle';
  expect(node([EXPO, ...bundling.split(' ')])).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});
