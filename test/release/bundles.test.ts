import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp, firstPaintKilobytes } from '@/dev/expo-export';
import { PROJECT_ID } from '@/dev/local-cloud/addresses';

const RELEASE = '.build/release';
const CANARY = 'canary-that-must-not-ship';
const SECRETS = Object.fromEntries(
  ['CODE_SECRET', 'SMTP_URL', 'CALENDAR_CLIENT_SECRET', 'CALENDAR_TOKEN_KEY', 'LANGUAGE_MODEL'].map((name) => [
    name,
    CANARY,
  ]),
);

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(join(folder, file), 'latin1'));

beforeAll(() => {
  exportApp(['web', 'ios', 'android'], RELEASE, SECRETS);
  execFileSync('node', ['functions/build.mjs'], { env: { ...process.env, ...SECRETS } });
});

describe.each([
  ['web', `${RELEASE}/_expo/static/js/web`],
  ['iOS', `${RELEASE}/_expo/static/js/ios`],
  ['Android', `${RELEASE}/_expo/static/js/android`],
  ['functions', 'functions/lib'],
])('the %s bundle', (_, folder) => {
  test('holds the reader, and nothing from dev/ or test/', () => {
    const ownSources = filesIn(folder, /\.map$/)
      .flatMap((map) => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules'));
    expect(ownSources).toContainEqual(expect.stringContaining('core/reading/read-text.ts'));
    expect(
      ownSources.filter((source) => /(^|\/)(dev|test|__mocks__)\/|\.test\./.test(source.replace(process.cwd(), ''))),
    ).toEqual([]);
  });

  test('holds no secret and no emulator setting', () => {
    const code = filesIn(folder, /\.(js|hbc)$/).join('');
    expect(code).toContain('Dayleaf');
    expect([CANARY, PROJECT_ID, 'PRIVATE KEY'].filter((text) => code.includes(text))).toEqual([]);
  });
});

test('each web script asks to be compiled as it downloads', () => {
  const firstLines = filesIn(`${RELEASE}/_expo/static/js/web`, /\.js$/).map((code) => code.split('\n', 1)[0]);
  expect([...new Set(firstLines)]).toEqual(['//# allFunctionsCalledOnLoad']);
});

test('at most 450 KB of gzipped JavaScript loads before first paint', () => {
  expect(firstPaintKilobytes(RELEASE)).toBeLessThanOrEqual(450);
});
