import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import CalendarsScreen from '@/app/screens/calendars-screen';
import { callFunction } from '@/services/cloud/call-function';
import { changeLinks } from '@/stores/calendars/links-store';
import { startCalendars } from '@/stores/calendars/start';
import { useAccountStore } from '@/stores/cloud/account-store';
import { restartFeatures } from '@/stores/features';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { phone, resetPhone } from './support/phone-calendar';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true }));
jest.mock('@/services/cloud/call-function', () => ({
  callFunction: jest.fn(async ({ name }) => ({
    ok: true,
    value: name === 'startCalendarLink' ? { consentUrl: 'https://consent.test/', state: 'ours' } : [],
  })),
}));

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function press(element) {
  fireEvent.press(element);
  await settle();
}

beforeAll(() => runOnly(startCalendars));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetPhone();
  changeLinks({ web: null, device: null, defaultTargetId: null });
  render(<CalendarsScreen />, { wrapper: NavigationContainer });
  await settle();
});

test('the switch asks for permission, and a refusal leads to the phone’s settings', async () => {
  phone.grantsWhenAsked = false;
  expect(phone.timesAsked).toBe(0);
  await press(screen.getByText('This phone’s calendar'));
  await press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Sync now')).toBeNull();
});

test('a linked calendar takes new items only once the user chooses it', async () => {
  await press(screen.getByText('This phone’s calendar'));
  await press(screen.getByText('Keep them in Dayleaf'));
  expect(screen.getByText(/^Last synced/)).toBeTruthy();
  await press(screen.getByLabelText('Add new items to: Dayleaf only'));
  await press(screen.getByRole('radio', { name: /Home/ }));
  expect(screen.getByLabelText('Add new items to: Home')).toBeTruthy();
});

test.each([
  ['state=ours&code=4%2Fabc', [{ state: 'ours', code: '4/abc' }]],
  ['state=another&code=4%2Fabc', []],
  ['state=ours&code=', []],
])('only a yes to our own request finishes the link: %s', async (answer, finishes) => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `dayleaf://calendar-linked?${answer}` });
  await press(screen.getByText('Google Calendar'));
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://consent.test/', 'dayleaf://calendar-linked');
  const calls = callFunction.mock.calls.filter(([{ name }]) => name === 'finishCalendarLink');
  expect(calls.map(([, request]) => request)).toEqual(finishes);
  expect(screen.queryAllByText('Sync now')).toHaveLength(finishes.length);
});

test('a window that the browser blocked opens on the next tap', async () => {
  openAuthSessionAsync
    .mockRejectedValueOnce({ code: 'ERR_WEB_BROWSER_BLOCKED' })
    .mockResolvedValue({ type: 'dismiss' });
  await press(screen.getByText('Google Calendar'));
  await press(screen.getByText('Continue'));
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
});

test('an account’s link arrives with a sign-in, and leaves this device alone with a sign-out', async () => {
  const account = { uid: 'sam', email: 'sam@dayleaf.test' };
  await act(() => restartFeatures(() => useAccountStore.setState({ account, hasJustSignedIn: true })));
  await settle();
  expect(screen.getByText('Sync now')).toBeTruthy();
  useAccountStore.setState({ account: null, hasJustSignedIn: false });
  await act(erasePlanHere);
  await settle();
  expect(screen.queryByText('Sync now')).toBeNull();
  expect(callFunction.mock.calls.map(([{ name }]) => name)).not.toContain('unlinkCalendar');
});
