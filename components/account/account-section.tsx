import type { ReactNode } from 'react';
import { describeCommonFailure } from '@/core/cloud/describe-failure';
import { describeSync } from '@/core/sync/status';
import { isCloudSetUp } from '@/services/cloud/settings';
import { openScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/cloud/account-store';
import { useSyncStore } from '@/stores/sync/sync-store';
import { LinkRow } from '../ui/rows';
import { Section } from '../ui/section';
import { AllowanceLine } from './allowance-line';
import { FactLine } from './fact-line';
import { OtherPlans } from './other-plans';

function AccountLink(): ReactNode {
  const account = useAccountStore((state) => state.account);
  const sync = useSyncStore((state) => describeSync(state.status));
  return account ? (
    <LinkRow icon="user" label={account.email} detail={sync} onPress={() => openScreen('Account')} />
  ) : (
    <LinkRow
      icon="log-in"
      label="Sign in"
      detail="To sync, read photos or subscribe"
      onPress={() => openScreen('SignIn')}
    />
  );
}

export function AccountSection(): ReactNode {
  return (
    <Section title="Account">
      {isCloudSetUp() ? (
        <>
          <AccountLink />
          <AllowanceLine />
          <OtherPlans />
        </>
      ) : (
        <FactLine
          icon="smartphone"
          label="Your plan stays on this device"
          detail={describeCommonFailure({ reason: 'not-set-up' })}
        />
      )}
    </Section>
  );
}
