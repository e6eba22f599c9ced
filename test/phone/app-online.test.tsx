import './support/standalone-build';
import { render, screen } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';
import { Root } from '@/app/root';
import { RemoteFailure } from '@/core/sync/ports';
import { connect } from '@/services/cloud/firebase';
import { installCloud, titlesOf } from '@/test/support/accounts';
import { at } from '@/test/support/alerts';
import { anItem, TODAY } from '@/test/support/records';
import { notificationCentre, ringWhatIsDue } from './support/notification-centre';
import { pass, tap } from './support/on-screen';
import { captureBox, openApp, openTab, setAppState, setNetwork, type } from './support/whole-app';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(async () => null) }));
jest.mock('@/services/photo/prepare', () => ({
  ...jest.requireActual('@/services/photo/prepare'),
  preparePhoto: async () => ({ base64: 'jpeg', width: 400, height: 300 }),
}));
jest.mock('@/services/cloud/firebase', () => ({ connect: jest.fn() }));
jest.mock('@/services/sync/account-remote');

const ENV = {
  DAYLEAF_FIREBASE_API_KEY: 'key',
  DAYLEAF_FIREBASE_PROJECT_ID: 'ours',
  DAYLEAF_FIREBASE_APP_ID: '1',
  DAYLEAF_OPERATOR: 'Example Ltd, privacy@example.com',
};

let cloud;

beforeEach(async () => {
  cloud = installCloud();
  await openApp({ items: [anItem('Therapist', `${TODAY} 15:00`, { reminderOffsetMin: 15 })] }, ENV);
}, 240_000);

async function signIn() {
  await openTab('Settings');
  await tap(/^Sign in/);
  await type(screen.getByLabelText('E-mail address'), 'ada@dayleaf.test');
  await tap('Send code');
  await type(screen.getByLabelText('6-digit code'), '123456');
  await pass(1000);
}

async function readPolicy() {
  await tap(/^Privacy policy/);
  expect(screen.getByText(/^Your plan lives on your device/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Reading in the cloud' })).toBeOnTheScreen();
  expect(screen.getByText(ENV.DAYLEAF_OPERATOR)).toBeOnTheScreen();
  expect(screen.queryAllByText(/[#*`|<]|\]\(/)).toEqual([]);
  await tap('Done');
}

test('the privacy policy opens from the consent question, Settings and sign-in, and nothing is sent', async () => {
  await openTab('Capture');
  await type(captureBox(), 'Dentist Tue 3pm');
  await tap('Use cloud parsing');
  await readPolicy();
  await tap('Not now');

  await openTab('Settings');
  await readPolicy();
  await tap(/^Sign in/);
  await readPolicy();
  expect(cloud.calls).toEqual([]);
});

test('what was added offline reaches the build’s project as soon as the phone reconnects', async () => {
  await signIn();
  expect(connect.mock.lastCall[0]).toEqual({ apiKey: 'key', projectId: 'ours', appId: '1', region: 'us-central1' });
  const server = cloud.serverOf('ada');
  const outage = ['pull', 'push'].map((call) =>
    jest.spyOn(server, call).mockRejectedValue(new RemoteFailure('unreachable')),
  );
  await setNetwork({ isConnected: false });
  await openTab('Capture');
  await type(captureBox(), 'Dentist Tue 3pm');
  await tap('Add to plan');
  await pass(20_000);
  await openTab('Settings');
  expect(screen.getByText(/changes pending/)).toBeOnTheScreen();

  outage.forEach((call) => call.mockRestore());
  await pass(1000);
  expect(titlesOf(server.documents)).toEqual(['Therapist']);
  await setNetwork({ isConnected: true, isInternetReachable: true });
  expect(titlesOf(server.documents)).toEqual(['Dentist', 'Therapist']);
  expect(screen.getByText(/^Synced/)).toBeOnTheScreen();
});

test('a reminder that has rung stays in the tray until its owner signs out', async () => {
  notificationCentre.answer = 'granted';
  await signIn();
  jest.setSystemTime(at('14:50'));
  ringWhatIsDue();
  await setAppState('active');
  expect(notificationCentre.tray.size).toBe(1);

  await tap(/^ada@dayleaf.test/);
  await tap('Sign out');
  await tap('Sign out and keep my plan');
  await pass(1000);
  expect([notificationCentre.tray.size, notificationCentre.pending.size]).toEqual([0, 0]);
});

test('a photo taken while Android had destroyed the activity, and kept the process, is there on return', async () => {
  await signIn();
  await setAppState('background');
  screen.unmount();
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///cache/letter.jpg' }] });
  render(<Root />);
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Read photo' })).toBeEnabled();
});
