import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useAllowance } from '@/hooks/use-allowance';
import type { Billing } from '@/services/billing';
import { boundServices } from '@/services/bindings';
import {
  type BillingErrand,
  manageSubscription,
  openOffer,
  restorePurchase,
  subscribe,
  useBillingStore,
} from '@/stores/account/billing-store';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

const OFFERS = [
  { plan: 'monthly', kind: 'primary' },
  { plan: 'yearly', kind: 'secondary' },
] as const;

export function SubscribeButtons(): ReactNode {
  const { billing } = boundServices();
  if (billing) return <Offers billing={billing} />;
  return (
    <Text variant="small" color="muted">
      Subscriptions can’t be bought in this copy of Dayleaf.
    </Text>
  );
}

function Offers({ billing }: { billing: Billing }): ReactNode {
  const { prices, busyWith, problem } = useBillingStore();
  const allowance = useAllowance();
  const heldPlan = allowance.kind === 'subscription' ? allowance.plan : null;
  const stateOf = (errand: BillingErrand) => ({ isBusy: busyWith === errand, disabled: busyWith !== null });
  useEffect(() => {
    void openOffer(billing);
  }, [billing]);

  return (
    <Column gap="sm">
      {OFFERS.filter(({ plan }) => plan !== heldPlan).map(({ plan, kind }) => (
        <Button
          key={plan}
          kind={heldPlan ? 'secondary' : kind}
          label={`${heldPlan ? 'Switch to' : 'Subscribe'} ${plan}${prices ? ` · ${prices[plan]}` : ''}`}
          onPress={() => subscribe(billing, plan)}
          {...stateOf(plan)}
        />
      ))}
      {problem && <Banner tone="warning" text={problem} />}
      <Row wrap style={styles.errands}>
        <Button
          kind="quiet"
          label="Restore"
          aria-label="Restore subscription"
          onPress={() => restorePurchase(billing)}
          {...stateOf('restore')}
        />
        <Button
          kind="quiet"
          label="Manage"
          aria-label="Manage subscription"
          onPress={() => manageSubscription(billing)}
          {...stateOf('manage')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ errands: { justifyContent: 'space-evenly' } });
