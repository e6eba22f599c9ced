import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Linking, Platform } from 'react-native';
import InboxScreen from '@/app/screens/inbox-screen';
import { LIMITS } from '@/core/model/limits';
import { readText } from '@/core/reading/read-text';
import { callFunction } from '@/services/cloud/call-function';
import { navigationRef } from '@/services/navigation';
import { openingLink, watchArrivals } from '@/services/shares/watch';
import { useDraftStore } from '@/stores/capture/draft-store';
import { startTidyingCaptures } from '@/stores/capture/tidy-captures';
import { readingContext, startClock } from '@/stores/clock-store';
import { useAccountStore } from '@/stores/cloud/account-store';
import { runFeatures } from '@/stores/features';
import { useNoticeStore } from '@/stores/notice-store';
import { currentPlan, startPlan } from '@/stores/plan/plan-store';
import { startUndo } from '@/stores/plan/save';
import { announceArrival, useInboxStore } from '@/stores/shares/inbox-store';
import { startShares } from '@/stores/shares/start';
import { vcalendar, vevent } from '@/test/support/calendar-files';
import { erasePlanHere } from '@/test/support/features';
import { NOW } from '@/test/support/records';
import { pass, showAsScreen, tap } from './support/on-screen';
import { shareSheet } from './support/share-sheet';

let mockLaunchUrl = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLaunchUrl,
  clearInitialURL: () => (mockLaunchUrl = null),
}));
jest.mock('@/services/cloud/call-function', () => ({
  ...jest.requireActual('@/services/cloud/call-function'),
  callFunction: jest.fn(),
}));
jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true }));
jest.mock('@/services/cloud/entitlement');
jest.mock('@/stores/cloud/entitlement-store', () => ({
  ...jest.requireActual('@/stores/cloud/entitlement-store'),
  refreshEntitlement: async () => undefined,
}));
jest.mock('@/services/photo/prepare', () => ({
  ...jest.requireActual('@/services/photo/prepare'),
  preparePhoto: async () => ({ base64: 'cmVkcmF3bg==', width: 900, height: 1600 }),
}));

const isIos = Platform.OS === 'ios';
const LETTER = 'The museum trip is on Tuesday at 9:30am.';
const PDF_BYTES = '%PDF-1.4 a letter';

const words = (value) => ({ value, shareType: 'text', mimeType: 'text/plain' });
const link = (value) => ({ value, shareType: 'url', mimeType: isIos ? 'text/html' : 'text/plain' });

/** iOS copies a shared file into the app group; Android lends the other app's address. */
function file(name, mimeType, contents = PDF_BYTES) {
  const value = `${isIos ? 'file:///group/shared' : 'content://mail.attachments'}/7/${encodeURIComponent(name)}`;
  new File(value).create({ intermediates: true, overwrite: true });
  new File(value).write(contents);
  return { value, mimeType, shareType: mimeType.startsWith('image/') ? 'image' : 'file' };
}
const pdf = (contents) => file('Trip letter.pdf', 'application/pdf', contents);

const proposals = () => currentPlan().proposals();
const keptFiles = () =>
  new Directory(Paths.document, 'shares').exists ? new Directory(Paths.document, 'shares').list() : [];
const everythingStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const tell = (emitter, event) => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event));

async function launch() {
  await pass(60_000);
  if (navigationRef.isReady()) screen.unmount();
  [Linking, AppState].forEach((emitter) => emitter.addEventListener.mockClear());
  useInboxStore.setState(useInboxStore.getInitialState());
  useNoticeStore.setState({ notices: [] });
  await runFeatures({
    beforeFirstScreen: [startClock, startPlan, startUndo],
    afterFirstScreen: [startShares, startTidyingCaptures],
  });
  watchArrivals(openingLink(), announceArrival);
  await showAsScreen(InboxScreen);
}

/** Into the running app, which hears of it twice: by a link, and by coming to the front. */
async function share(...payloads) {
  shareSheet.payloads = payloads;
  act(() => {
    tell(Linking, { url: 'dayleaf://expo-sharing' });
    tell(AppState, 'active');
  });
  await pass();
}

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
});

beforeEach(async () => {
  await erasePlanHere();
  shareSheet.payloads = [];
  useAccountStore.setState({ account: null });
  const { reading } = readText(LETTER, readingContext());
  callFunction.mockReset().mockResolvedValue({
    ok: true,
    value: { text: LETTER, lines: [], reading, isByModel: false, pictures: [], unread: [], entitlement: null },
  });
  await launch();
});

test('a share into a closed app arrives once, and is read on the device', async () => {
  shareSheet.payloads = [words('Team sync Friday 10am')];
  await launch();
  expect(proposals()).toMatchObject([{ title: 'Team sync', date: '2027-01-08', source: 'share' }]);
  expect(screen.getByText('Fits')).toBeVisible();

  await tap('Dismiss');
  await launch();
  expect(screen.getByText('Nothing is waiting')).toBeVisible();
  expect(await everythingStored()).not.toContain('Team sync');
  expect(callFunction).not.toHaveBeenCalled();
});

test('a share link arrives once, with its signs intact, and other links are left alone', async () => {
  const text = 'Pay 50% of the R&D fee + tax Friday';
  mockLaunchUrl = `dayleaf://share?text=${encodeURIComponent(text)}`;
  await launch();
  expect(screen.getByText(text)).toBeVisible();
  expect(mockLaunchUrl).toBeNull();

  act(() => tell(Linking, { url: 'dayleaf://item/42?text=Dentist' }));
  await pass();
  expect([proposals().length, useNoticeStore.getState().notices]).toEqual([1, []]);
});

test('shares that come with no word are found on return to the app, once', async () => {
  mockLaunchUrl = 'dayleaf://share?text=Dentist+Friday+9am';
  shareSheet.payloads = [words('Concert Friday 6pm')];
  act(() => tell(AppState, 'active'));
  await pass();
  expect(proposals()).toHaveLength(2);

  await act(erasePlanHere);
  act(() => tell(AppState, 'active'));
  await pass();
  expect(proposals()).toEqual([]);
});

test('a page’s title and link make one proposal, and the link is not opened', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch');
  await share(words('Spring fair Saturday 2pm'), link('https://school.example/fair'));
  expect(proposals()).toMatchObject([{ title: 'Spring fair', link: 'https://school.example/fair' }]);
  expect(fetched).not.toHaveBeenCalled();
});

test('a PDF is sent only after consent that names it, and every copy is then cleared', async () => {
  const shared = pdf();
  await share(shared);
  expect(screen.getByText(/gets “Trip letter.pdf”/)).toBeVisible();
  await tap('Not now');
  expect(callFunction).not.toHaveBeenCalled();

  await tap('Read this PDF');
  await tap('Send once');
  expect(callFunction.mock.calls.map(([, { source }]) => source)).toEqual([{ kind: 'pdf', base64: btoa(PDF_BYTES) }]);
  expect(screen.getByText(LETTER)).toBeVisible();
  expect(proposals()).toMatchObject([{ date: '2027-01-12', sourceText: null }]);
  // On Android the original is the other app's own.
  expect([keptFiles(), new File(shared.value).exists]).toEqual([[], !isIos]);
});

test('offline, a PDF waits through a restart, though the original has gone', async () => {
  callFunction.mockResolvedValueOnce({ ok: false, reason: 'offline' });
  const shared = pdf();
  await share(shared);
  await tap('Send once');
  expect(screen.getByText(/will wait here/)).toBeVisible();

  if (!isIos) new File(shared.value).delete();
  await launch();
  await tap('Read this PDF');
  await tap('Send once');
  expect(callFunction.mock.lastCall[1].source.base64).toBe(btoa(PDF_BYTES));
  expect(proposals()).toHaveLength(1);
});

test('a picture needs sign-in before anything is sent', async () => {
  await share(file('IMG_1.png', 'image/png'));
  await tap('Sign in to read it');
  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
  expect(callFunction).not.toHaveBeenCalled();
});

test('a picture is sent as redrawn, and each of several waits for its own tap', async () => {
  act(() => useAccountStore.setState({ account: { uid: 'u1', email: 'parent@example.com' } }));
  await share(file('IMG_1.png', 'image/png'));
  await tap('Always allow');
  await share(file('IMG_2.png', 'image/png'), file('IMG_3.heic', 'image/heic'));
  expect(screen.getAllByRole('button', { name: 'Read this picture' })).toHaveLength(2);
  expect(callFunction.mock.calls.map(([, { source }]) => source)).toEqual([{ kind: 'photo', base64: 'cmVkcmF3bg==' }]);
});

test.each([
  ['an oversized PDF', () => [pdf(new Uint8Array(LIMITS.uploadBytes + 1))], /over the limit of 10 MB/],
  ['a text past the limit', () => [words('a '.repeat(LIMITS.captureChars))], /more than 100,000 characters/],
  ['another kind of file', () => [file('Rota.xlsx', 'application/vnd.ms-excel')], /can’t read “Rota.xlsx”/],
  [
    'a share of too many files',
    () => Array.from({ length: 11 }, (_, n) => file(`${n}.png`, 'image/png')),
    /up to 10 files/,
  ],
  [
    'a calendar file that is none',
    () => [file('Rota.ics', 'text/calendar', 'Dentist Tue 3pm')],
    /calendar file is damaged/,
  ],
  ['an empty share', () => [], /held nothing/],
])('%s is turned down with its cause', async (_, payloads, message) => {
  await share(...payloads());
  expect(screen.getByText(message)).toBeVisible();
  expect([callFunction.mock.calls, keptFiles(), shareSheet.payloads]).toEqual([[], [], []]);
});

test('a calendar file is read on the device, and its next version takes the place of its proposal', async () => {
  const invite = (...lines) =>
    file(
      'invite.ics',
      'application/octet-stream',
      vcalendar(vevent('UID:a | SUMMARY:Review | X-HELP:https://help.example/', ...lines)),
    );
  await share(invite('DTSTART:20270112T150000Z'));
  await share(invite('DTSTART:20270112T150000Z'));
  expect(proposals()).toMatchObject([{ title: 'Review', date: '2027-01-12', link: null, sourceText: null }]);
  await share(invite('DTSTART:20270113T150000Z'));
  expect(proposals()).toMatchObject([{ date: '2027-01-13' }]);
  await share(invite('STATUS:CANCELLED'));
  expect([proposals(), callFunction.mock.calls]).toEqual([[], []]);
});

test('a large calendar file says how much of its past was left out', async () => {
  const shift = (day, uid) => vevent(`UID:${uid} | SUMMARY:Shift | DTSTART:${day}T090000Z`);
  const past = Array.from({ length: 501 }, (_, uid) => shift('20260105', uid));
  await share(file('Rota.ics', 'text/calendar', vcalendar(...past, shift('20270112', 'next'))));
  expect(screen.getByText(/Left out: 501 past or finished events/)).toBeVisible();
  expect(proposals()).toHaveLength(1);
});

test('a share that is removed while it is read proposes nothing, and undo brings its file back', async () => {
  const answer = await callFunction();
  callFunction.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2000, answer)));
  await share(pdf());
  await tap('Always allow');
  await tap('Remove this PDF');
  await pass(3000);
  expect([proposals(), keptFiles()]).toEqual([[], []]);

  await tap('Undo');
  await tap('Read this PDF');
  expect(proposals()).toHaveLength(1);
});

test('with storage full it says so, and the share comes again at the next launch', async () => {
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await share(words('Team sync Friday 10am'));
  expect(screen.getByText(/share couldn’t be stored/)).toBeVisible();

  AsyncStorage.multiSet.mockImplementation(write);
  await launch();
  expect(proposals()).toMatchObject([{ title: 'Team sync' }]);
});

test('a file’s text moves to the box in place of its proposals, still marked as a file’s', async () => {
  await share(pdf());
  await tap('Send once');
  await tap('Edit in Capture');
  expect(useDraftStore.getState()).toMatchObject({ text: LETTER, source: 'share' });
  expect(proposals()).toEqual([]);
});

test('wiping the device erases waiting shares and their files', async () => {
  await share(words('Thanks so much!'), pdf());
  await tap('Not now');
  await act(erasePlanHere);
  await pass();
  expect(keptFiles()).toEqual([]);
  expect(await everythingStored()).not.toMatch(/Thanks so much|Trip letter/);
});
