import { NO_ENTITLEMENT, withPlan } from '@/core/cloud/quota';
import { fetchEntitlement } from '@/services/cloud/entitlement';
import { useAccountStore } from '../cloud/account-store';
import { currentEntitlement } from '../cloud/entitlement-store';
import { leaveSignIn } from '../cloud/sign-in-gate';
import { subscribe, useBillingStore } from './billing-store';

jest.mock('@/services/cloud/entitlement');

const account = { uid: 'ada', email: 'ada@dayleaf.test' };
const SUBSCRIBED = withPlan(NO_ENTITLEMENT, 'yearly', null, 0);
const billing = { purchase: jest.fn() };

beforeEach(() => {
  useAccountStore.setState({ account });
  fetchEntitlement.mockResolvedValue(NO_ENTITLEMENT);
  billing.purchase.mockReset().mockResolvedValue({ plan: 'monthly' });
});

test('the store’s word alone grants no plan', async () => {
  await subscribe(billing, 'monthly');
  expect(currentEntitlement().plan).toBe('none');
  expect(useBillingStore.getState().problem).toMatch(/hasn’t reached your account/);
});

test('backing out says nothing, and a failure says what to do', async () => {
  billing.purchase.mockResolvedValueOnce({ plan: null }).mockRejectedValueOnce(new Error('offline'));
  await subscribe(billing, 'monthly');
  expect(useBillingStore.getState()).toMatchObject({ busyWith: null, problem: null });
  await subscribe(billing, 'monthly');
  expect(useBillingStore.getState()).toMatchObject({ busyWith: null, problem: expect.stringMatching(/try again/) });
});

test('a double tap buys once', async () => {
  await Promise.all([subscribe(billing, 'monthly'), subscribe(billing, 'monthly')]);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['leaves the sign-in', null, NO_ENTITLEMENT, 0],
  ['signs in to a subscribed account', account, SUBSCRIBED, 0],
  ['signs in to a new account', account, NO_ENTITLEMENT, 1],
])('a signed-out user who %s is charged only if there is need', async (_, signedIn, entitlement, purchases) => {
  useAccountStore.setState({ account: null });
  fetchEntitlement.mockResolvedValue(entitlement);
  const errand = subscribe(billing, 'monthly');
  useAccountStore.setState({ account: signedIn });
  leaveSignIn();
  await errand;
  expect(billing.purchase).toHaveBeenCalledTimes(purchases);
});
