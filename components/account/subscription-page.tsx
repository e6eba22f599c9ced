import type { ReactNode } from 'react';
import { QUOTA } from '@/core/cloud/quota';
import { Column } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { AllowanceLine } from './allowance-line';
import { SubscribeButtons } from './subscribe-buttons';

export function SubscriptionPage(): ReactNode {
  return (
    <Page>
      <PageHeader title="Cloud parsing" />
      <Column>
        <AllowanceLine />
        <Text variant="small" color="muted">
          A subscription covers {QUOTA.monthlyRuns} photos or texts a month, and renews until you cancel. Sync is free.
        </Text>
        <SubscribeButtons />
      </Column>
    </Page>
  );
}
