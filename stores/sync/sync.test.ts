import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { put } from '@/core/model/change';
import { RemoteFailure } from '@/core/sync/ports';
import { accountRemote } from '@/services/sync/account-remote';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { anItem, entriesOf, NOW } from '@/test/support/records';
import { MemoryServer } from '@/test/support/sync';
import { useAccountStore } from '../cloud/account-store';
import { restartFeatures } from '../features';
import { allEntries, commit, mergeEntries, startPlan } from '../plan/plan-store';
import { startSync } from './start';
import { catchUp, restartSync, stopSync, syncNow } from './sync';
import { currentSyncStatus } from './sync-store';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

let servers;

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const titlesOf = (entries) => [...entries.values()].map(({ record }) => record.title).sort();

async function add(title) {
  await commit(() => [put('items', anItem(title, '2027-01-12'))]);
  await pass(1);
}

async function signInAs(uid) {
  const account = uid && { uid, email: `${uid}@dayleaf.test` };
  await restartFeatures(() => useAccountStore.setState({ account, hasJustSignedIn: true }));
  await pass(1);
}

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  accountRemote.mockImplementation((uid) => servers[uid]);
  await runOnly(startPlan, startSync);
});

beforeEach(async () => {
  servers = { ada: new MemoryServer(), ben: new MemoryServer() };
  await signInAs(null);
  await erasePlanHere();
  accountRemote.mockClear();
  AppState.currentState = 'active';
});

test('nothing is sent before a sign-in, and an app in the background falls silent after one', async () => {
  await add('Dentist');
  expect(accountRemote).not.toHaveBeenCalled();
  await signInAs('ada');
  expect(titlesOf(servers.ada.documents)).toEqual(['Dentist']);
  AppState.currentState = 'background';
  accountRemote.mockClear();
  await pass(3600);
  expect(accountRemote).not.toHaveBeenCalled();
});

test('an open app catches up within a minute, and before an edit, with one query a collection', async () => {
  const addElsewhere = (title) => servers.ada.push(entriesOf({ items: [anItem(title, '2027-01-12')] }));
  await signInAs('ada');
  const pull = jest.spyOn(servers.ada, 'pull');
  await addElsewhere('Dentist');
  await pass(59);
  expect([titlesOf(allEntries()), pull.mock.calls.length]).toEqual([['Dentist'], 7]);

  await addElsewhere('Piano');
  await pass(15);
  for (let screens = 0; screens < 3; screens++) {
    catchUp();
    await pass(1);
  }
  await add('Vet');
  expect([titlesOf(allEntries()), pull.mock.calls.length]).toEqual([['Dentist', 'Piano', 'Vet'], 14]);
  expect(servers.ada.documents.size).toBe(3);
});

test('a save that sync never heard of is sent at the next launch, alone', async () => {
  await add('Dentist');
  await signInAs('ada');
  stopSync();
  await add('Book train');
  void restartSync();
  await pass(1);
  expect(titlesOf(servers.ada.documents)).toEqual(['Book train', 'Dentist']);
  expect(servers.ada.counts.writes).toBe(2);
});

test.each([
  ['on reconnecting', () => addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: true })],
  ['after a wait', () => pass(5)],
])('a change made out of reach is pending, and goes %s', async (_, comeBack) => {
  await signInAs('ada');
  const push = jest.spyOn(servers.ada, 'push').mockRejectedValue(new RemoteFailure('unreachable'));
  await add('Dentist');
  expect(currentSyncStatus()).toEqual({ phase: 'pending', unsent: 1, trouble: 'unreachable' });
  push.mockRestore();
  await comeBack();
  await pass(1);
  expect(currentSyncStatus().phase).toBe('synced');
  expect(titlesOf(servers.ada.documents)).toEqual(['Dentist']);
});

test('an edit waits only seconds behind a read that gets no answer', async () => {
  await signInAs('ada');
  jest.spyOn(servers.ada, 'pull').mockImplementation(() => {
    const [, signal] = accountRemote.mock.lastCall;
    return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new RemoteFailure('unreachable'))));
  });
  void syncNow();
  await pass(1);
  await add('Dentist');
  await pass(3);
  expect(titlesOf(servers.ada.documents)).toEqual(['Dentist']);
});

test('a refused change stays pending while later ones go', async () => {
  servers.ada.refuses = ({ record }) => record.title === 'Dentist';
  await signInAs('ada');
  await add('Dentist');
  await add('Book train');
  expect(currentSyncStatus()).toEqual({ phase: 'pending', unsent: 1, trouble: 'refused' });
  expect(titlesOf(servers.ada.documents)).toEqual(['Book train']);
});

test('a plan wiped while signed in comes back from the account', async () => {
  await add('Dentist');
  await signInAs('ada');
  await pass(60);
  await erasePlanHere();
  await pass(1);
  expect(titlesOf(allEntries())).toEqual(['Dentist']);
});

test('syncing one edit rewrites a small part of a large ledger', async () => {
  void mergeEntries(entriesOf({ items: Array.from({ length: 1000 }, () => anItem('Task', '2027-01-12')) }));
  await pass(1);
  await signInAs('ada');
  await syncNow();
  AsyncStorage.setItem.mockClear();
  await add('Dentist');
  const written = AsyncStorage.setItem.mock.calls.filter(([key]) => key.includes('/sync/')).map(([, value]) => value);
  expect(servers.ada.documents.size).toBe(1001);
  expect(written).toHaveLength(2);
  expect(written.join('').length).toBeLessThan(8000);
});
