import { allowanceOf } from '@/core/cloud/quota';
import { answering, installCloud, pass, signInAs } from '@/test/support/accounts';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { NOW } from '@/test/support/records';
import { readDraftInCloud, useCloudTextStore } from '../capture/cloud-text-store';
import { setDraftText } from '../capture/draft-store';
import { currentAccount } from '../cloud/account-store';
import { currentEntitlement, keepEntitlementFresh } from '../cloud/entitlement-store';
import { useSignInStore } from '../cloud/sign-in-store';
import { useUpgradePromptStore } from '../cloud/upgrade-prompt-store';
import { launch } from '../launch';
import { setProgress, useProgressStore } from '../shares/progress-store';
import { sendCode, typeCode, typeEmail } from './sign-in';

jest.mock('@/services/cloud/firebase', () => ({ connect: jest.fn() }));
jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true, cloudSettings: () => ({}) }));
jest.mock('@/services/sync/account-remote');
jest.mock('@/services/shares/watch');

let cloud;

const refusing = (reason) => () => Promise.reject(new Error(reason));
const requestsTo = (wanted) => cloud.calls.filter(({ name }) => name === wanted).map(({ request }) => request);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  cloud = installCloud();
  installFaultyStorage();
  await launch();
  typeEmail('ada@dayleaf.test');
});

test('a code outlasts closing the app, a failed resend and a lost reply', async () => {
  const { verifyCode } = cloud.functions;
  await answering(sendCode());
  await launch();
  Object.assign(cloud.functions, { requestCode: refusing('mail-failed'), verifyCode: refusing('timeout') });
  await sendCode();
  await answering(typeCode('123456'));
  await launch();
  cloud.functions.verifyCode = verifyCode;
  await answering(typeCode('123456'));

  expect(currentAccount().uid).toBe('ada');
  const [lost, repeated] = requestsTo('verifyCode');
  expect(repeated).toEqual({ ...lost, retryKey: expect.stringMatching(lost.retryKey) });
});

test('an address is forgotten once its code has expired', async () => {
  await sendCode();
  await pass(11 * 60);
  await launch();
  expect(useSignInStore.getState()).toMatchObject({ email: '', awaited: null });
});

test('a device that is told to wait claims no mail of its own', async () => {
  cloud.functions.requestCode = refusing('retry-after');
  await sendCode();
  expect(useSignInStore.getState().awaited.mail).toBe('earlier');
});

test('a purchase on another device ends all word of spent runs within a minute', async () => {
  cloud.entitlements.ada = { plan: 'trial', trialStartedAt: NOW, trialSuccessCount: 20 };
  cloud.functions.parseText = refusing('quota-spent');
  await signInAs('ada');
  const { stop } = keepEntitlementFresh(() => true);
  setDraftText('Dentist Tue 3pm');
  await answering(readDraftInCloud(), 'Send once');
  setProgress('scan', { setback: 'You have no cloud runs left.' });
  const said = () => [
    allowanceOf(currentEntitlement(), NOW).runsLeft,
    useCloudTextStore.getState().failure?.reason,
    useUpgradePromptStore.getState().isOpen,
    'setback' in useProgressStore.getState().scan,
  ];
  expect(said()).toEqual([0, 'quota-spent', true, true]);

  cloud.entitlements.ada.plan = 'monthly';
  await pass(60);
  expect(said()).toEqual([100, undefined, false, false]);
  stop();
});

test('a retry after a restart is the same request, so it costs no second run', async () => {
  Object.assign(cloud.functions, { parseText: refusing('timeout'), cancelParse: refusing('offline') });
  setDraftText('Dentist Tue 3pm');
  for (let tries = 0; tries < 2; tries += 1) {
    await answering(readDraftInCloud(), 'Send once');
    await launch();
  }
  const [first, second] = requestsTo('parseText');
  expect([second.requestId, second.attemptId === first.attemptId]).toEqual([first.requestId, false]);
});
