import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoCard } from '@/components/photo/photo-card';
import { CALL_TIMEOUT_MS } from '@/core/cloud/endpoint';
import { useSelfOpeningScreens } from '@/hooks/use-self-opening-screens';
import { callFunction } from '@/services/cloud/call-function';
import * as navigation from '@/services/navigation';
import { useDraftStore } from '@/stores/capture/draft-store';
import { useAccountStore } from '@/stores/cloud/account-store';
import { startUnansweredAttempts } from '@/stores/cloud/unanswered-attempts';
import { closePhoto, offerPhotoSources, startPhotos } from '@/stores/photo/photo-store';
import { allEntries } from '@/stores/plan/plan-store';
import { saveSettings } from '@/stores/plan/save';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true }));
jest.mock('@/services/cloud/entitlement', () => ({ fetchEntitlement: async () => null }));
jest.mock('@/services/cloud/call-function', () => ({ callFunction: jest.fn() }));
jest.useFakeTimers();

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] };
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

let deleted;
let editor;
let opening;

function pictureOf(width, height) {
  const saveAsync = async ({ format }) => ({ uri: 'file:///cache/saved', base64: format, width, height });
  const renderAsync = async () => ({ width, height, saveAsync, release() {} });
  editor = { renderAsync, resize: jest.fn(), rotate: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(editor);
}

beforeEach(async () => {
  jest.clearAllMocks();
  deleted = [];
  File.mockImplementation((uri) => ({ delete: () => deleted.push(uri) }));
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  pictureOf(4032, 3024);
  useAccountStore.setState({ account: { uid: 'sam', email: 'sam@dayleaf.test' } });
  await saveSettings({ cloudConsent: true });
  await offerPhotoSources();
  render(<PhotoCard />);
  await act(async () => undefined);
  [opening] = callFunction.mock.calls.splice(0);
});

test('opening the panel warms the function', () => {
  expect(opening).toMatchObject([{ name: 'parseText' }, { warm: true }]);
});

test('a photo taken while the system had closed the app is there at the next start', async () => {
  const openTab = jest.spyOn(navigation, 'openTab').mockImplementation();
  renderHook(useSelfOpeningScreens);
  render(<PhotoCard />);
  act(closePhoto);
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'E_FAILED' }).mockResolvedValueOnce(PICKED);
  await act(async () => void startPhotos());
  expect(screen.toJSON()).toBeNull();
  await act(async () => void startPhotos());
  expect(screen.getByRole('button', { name: 'Read photo' })).toBeEnabled();
  expect(deleted).toContain('file:///cache/picked.heic');
  expect(openTab.mock.calls).toEqual([['Capture']]);
});

test('the upload shows how far it has got', async () => {
  callFunction.mockResolvedValue({ ok: true }).mockReturnValueOnce(new Promise(() => undefined));
  await press('Camera');
  await press('Read photo');
  const { onProgress } = callFunction.mock.calls[0][2];
  act(() => onProgress(0.4));
  expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeVisible();
  act(() => onProgress(1));
  expect(screen.getByText('Reading your photo…')).toBeVisible();
  await press('Cancel');
});

test('only the camera asks for permission, on its tap, and a refusal leads to settings', async () => {
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Camera');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Library');
  expect(screen.getByRole('button', { name: 'Read photo' })).toBeEnabled();
  expect(ImagePicker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a photo is shrunk, can be turned, and leaves no file behind', async () => {
  await press('Camera');
  expect(editor.resize).toHaveBeenCalledWith({ width: 1920 });
  expect(deleted).toEqual(['file:///cache/saved', 'file:///cache/picked.heic']);
  await press('Turn');
  expect(editor.rotate).toHaveBeenCalledWith(90);
  expect(editor.release).toHaveBeenCalledTimes(2);
});

test('a long screenshot keeps a legible width', async () => {
  pictureOf(1170, 7000);
  await press('Library');
  expect(editor.resize.mock.calls[0][0].width).toBeGreaterThan(800);
});

test('backing out of a retake keeps the photo', async () => {
  await press('Camera');
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Retake');
  expect(screen.getByRole('button', { name: 'Read photo' })).toBeEnabled();
});

test.each([
  ['unreadable', /too blurred/, 1],
  ['nothing-found', /nothing to schedule/, 1],
  ['offline', /no connection/, 0],
  ['timeout', /took too long/, 0],
  ['quota-spent', /no cloud runs left/, 0],
])('"%s" has its own words and keeps the photo', async (reason, words, failedCaptures) => {
  const countFailed = () => allEntries().filter(({ record }) => record.status === 'failed').length;
  const before = countFailed();
  callFunction.mockResolvedValue({ ok: false, reason });
  await press('Camera');
  await press('Read photo');
  expect(callFunction.mock.calls[0][1].source).toEqual({ kind: 'photo', base64: 'jpeg' });
  expect(screen.getByText(words)).toBeVisible();
  expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
  expect(countFailed() - before).toBe(failedCaptures);
});

test.each([
  [{ ok: true, value: null }, /No run was used/],
  [{ ok: true, value: 'counted' }, /a run was used. Trying this photo again is free/],
  [{ ok: false, reason: 'offline' }, /one run at most/],
])('after a lost reply, the cost is told as the server tells it: %j', async (answer, words) => {
  callFunction.mockResolvedValue(answer).mockResolvedValueOnce({ ok: false, reason: 'timeout' });
  await press('Camera');
  await press('Read photo');
  expect(screen.getByText(words)).toBeVisible();
});

test('a reading that arrives after Cancel is dropped', async () => {
  let reply;
  callFunction.mockResolvedValue({ ok: true }).mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  await press('Camera');
  await press('Read photo');
  await press('Cancel');
  await act(async () => reply({ ok: true, value: { text: 'Trip Tue', reading: { items: [], leftovers: [] } } }));

  const [[, { attemptId }], [{ name }, cancelled]] = callFunction.mock.calls;
  expect([name, cancelled]).toEqual(['cancelParse', { attemptId }]);
  expect(useDraftStore.getState().text).toBe('');
});

test('a reading that the app was closed in the middle of is given back at the next launch, once', async () => {
  callFunction.mockResolvedValue({ ok: true }).mockReturnValueOnce(new Promise(() => undefined));
  await press('Camera');
  await press('Read photo');
  const { attemptId } = callFunction.mock.calls[0][1];

  for (let launch = 0; launch < 2; launch += 1) {
    await act(() => startUnansweredAttempts().then(() => jest.advanceTimersByTimeAsync(2 * CALL_TIMEOUT_MS)));
  }
  const calls = callFunction.mock.calls.filter(([, request]) => request.attemptId === attemptId);
  expect(calls.map(([{ name }]) => name)).toEqual(['parseText', 'cancelParse']);
});
