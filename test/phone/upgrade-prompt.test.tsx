import { screen } from '@testing-library/react-native';
import { UpgradePrompt } from '@/components/cloud/upgrade-prompt';
import { NO_ENTITLEMENT, withPlan } from '@/core/cloud/quota';
import { fetchEntitlement } from '@/services/cloud/entitlement';
import { readInCloud } from '@/stores/cloud/read-in-cloud';
import { saveSettings } from '@/stores/plan/save';
import { NOW } from '@/test/support/records';
import { showAsScreen } from './support/on-screen';

jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true }));
jest.mock('@/services/cloud/entitlement', () => ({ fetchEntitlement: jest.fn() }));
jest.mock('@/services/cloud/call-function', () => ({
  callFunction: async () => ({ ok: false, reason: 'quota-spent' }),
}));
jest.useFakeTimers({ now: NOW });

const spentTrial = { ...NO_ENTITLEMENT, plan: 'trial', trialStartedAt: NOW, trialSuccessCount: 20 };
const spentMonth = { ...withPlan(spentTrial, 'monthly', null, NOW), periodUsed: 100 };

test.each([
  ['a trial user is offered the plan', spentTrial, /^Subscribe to have/, /next 100 runs/],
  ['a subscriber is told when the next begin, and sold nothing', spentMonth, /next 100 runs.* Feb/, /trial|Subscri/],
])('with no runs left, %s', async (_, entitlement, said, unsaid) => {
  fetchEntitlement.mockResolvedValue(entitlement);
  await saveSettings({ cloudConsent: true });
  await readInCloud({ kind: 'text', text: 'Dentist Tue 3pm' });
  await showAsScreen(UpgradePrompt);
  expect(screen.getByText(said)).toBeVisible();
  expect(screen.queryByText(unsaid)).toBeNull();
});
