import { RemoteFailure } from '@/core/sync/ports';
import { accountRemote } from './account-remote';
import { firestoreRemote } from './firestore-remote';

jest.mock('./firestore-remote');
jest.mock('../cloud/settings', () => ({ isCloudSetUp: () => true, cloudSettings: () => ({}) }));
jest.mock('../cloud/firebase', () => ({ connect: () => ({ renewSession: async () => undefined }) }));
jest.useFakeTimers();

const page = { rows: [], hasMore: false };
const failing = (reason) => () => Promise.reject(new RemoteFailure(reason));

async function pullMeeting(...fates) {
  const pull = jest.fn(async () => (fates.length > 0 ? fates.shift()() : page));
  firestoreRemote.mockReturnValue({ pull });
  let outcome;
  accountRemote('ada', new AbortController().signal)
    .pull('items', null)
    .then(
      (answer) => (outcome = answer),
      ({ reason }) => (outcome = reason),
    );
  await jest.advanceTimersByTimeAsync(10_000);
  return [outcome, pull.mock.calls.length];
}

test('a reply that never comes, or fails, is asked for again within ten seconds', async () => {
  expect(await pullMeeting(() => new Promise(() => {}), failing('unreachable'))).toEqual([page, 3]);
});

test('it gives up after three tries, and at once on a refusal', async () => {
  expect(await pullMeeting(...Array(4).fill(failing('unreachable')))).toEqual(['unreachable', 3]);
  expect(await pullMeeting(failing('refused'))).toEqual(['refused', 1]);
});
