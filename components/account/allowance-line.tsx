import type { ReactNode } from 'react';
import { describeAllowance } from '@/core/cloud/describe-allowance';
import type { Allowance } from '@/core/cloud/quota';
import { dayOf, type Instant } from '@/core/time/zone';
import { useFreshAllowance } from '@/hooks/use-allowance';
import { useWording, useZone } from '@/hooks/use-clock';
import { FactLine } from './fact-line';

const PLAN_NAMES = { monthly: 'Monthly subscription', yearly: 'Yearly subscription' };

function detailOf(allowance: Allowance, dateOf: (instant: Instant) => string): string {
  switch (allowance.kind) {
    case 'trial':
      return allowance.started
        ? 'A run is one photo or text read in the cloud'
        : 'It starts with your first cloud parse';
    case 'subscription':
      return `${PLAN_NAMES[allowance.plan]} · resets ${dateOf(allowance.resetsAt)}`;
    case 'ended':
      return 'Text is still parsed on this device, for free';
  }
}

export function AllowanceLine(): ReactNode {
  const allowance = useFreshAllowance();
  const wording = useWording();
  const zone = useZone();
  return (
    <FactLine
      icon="zap"
      color={allowance.runsLeft > 0 ? 'tint' : 'muted'}
      label={describeAllowance(allowance)}
      detail={detailOf(allowance, (instant) => wording.date(dayOf(instant, zone)))}
    />
  );
}
