import { openingLink, watchArrivals } from '@/services/shares/watch';
import { startBilling } from './account/billing-store';
import { startJoining } from './account/joining';
import { startAccount } from './account/start';
import { startAlerts } from './alerts/start';
import { startCalendars } from './calendars/start';
import { startCloudText } from './capture/cloud-text-store';
import { startDraft } from './capture/draft-store';
import { startTidyingCaptures } from './capture/tidy-captures';
import { startClock } from './clock-store';
import { startEntitlement } from './cloud/entitlement-store';
import { startSignIn } from './cloud/sign-in-store';
import { startUnansweredAttempts } from './cloud/unanswered-attempts';
import { startUpgradePrompt } from './cloud/upgrade-prompt-store';
import { type Features, runFeatures, useLaunchStore } from './features';
import { startFirstOpen } from './first-open-store';
import { startNotices } from './notice-store';
import { startPhotos } from './photo/photo-store';
import { startPlan } from './plan/plan-store';
import { startUndo } from './plan/save';
import { startQuestions } from './question-store';
import { startWithdrawingSuggestions } from './schedule/spent-suggestions';
import { announceArrival } from './shares/inbox-store';
import { startShares } from './shares/start';
import { startStorageNotices } from './storage-notices';
import { startSync } from './sync/start';
import { startTimeline } from './timeline-store';

/** All that holds or follows one person's things. A change of account, or an erase, stops and starts them all. */
const FEATURES: Features = {
  beforeFirstScreen: [
    startNotices,
    startStorageNotices,
    startClock,
    startAccount,
    startPlan,
    startUndo,
    startFirstOpen,
    startDraft,
    startEntitlement,
  ],
  afterFirstScreen: [
    startJoining,
    startSignIn,
    startTimeline,
    startWithdrawingSuggestions,
    startAlerts,
    startShares,
    startTidyingCaptures,
    startPhotos,
    startCloudText,
    startUnansweredAttempts,
    startUpgradePrompt,
    startBilling,
    startCalendars,
    startSync,
    // Last, so it is stopped first: no other stop then waits behind a question.
    startQuestions,
  ],
};

/** Resolves to whether the plan could be opened. */
export async function launch(): Promise<boolean> {
  // In a browser, the first screen replaces the address.
  const link = openingLink();
  await runFeatures(FEATURES);
  if (useLaunchStore.getState().stage !== 'open') return false;
  // The system hands these to the app, whoever is using it.
  watchArrivals(link, announceArrival);
  return true;
}
