import { countOf } from '../model/text';
import { type Allowance, QUOTA } from './quota';

/** "Free trial: 19 runs and 13 days left" */
export function describeAllowance(allowance: Allowance): string {
  const runs = countOf(allowance.runsLeft, 'run');
  switch (allowance.kind) {
    case 'trial':
      return allowance.started
        ? `Free trial: ${runs} and ${countOf(allowance.daysLeft, 'day')} left`
        : `Free trial: ${runs} over ${countOf(QUOTA.trialDays, 'day')}`;
    case 'subscription':
      return allowance.isOnTrialRuns
        ? `This month’s ${QUOTA.monthlyRuns} are used · ${countOf(allowance.runsLeft, 'spare run')} left`
        : `${allowance.runsLeft} of ${QUOTA.monthlyRuns} runs left this month`;
    case 'ended':
      return allowance.was === 'trial' ? 'Your free trial has ended' : 'Your subscription has ended';
  }
}
