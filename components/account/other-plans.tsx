import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { logged } from '@/services/log';
import { eraseOtherPlan, findOtherPlans, type OtherPlan } from '@/stores/account/other-plans';
import { IconButton } from '../ui/button';
import { FactLine } from './fact-line';

/** Shows that a plan is not lost, and lets its room be had back. */
export function OtherPlans(): ReactNode {
  const [plans, setPlans] = useState<OtherPlan[]>([]);
  const refresh = useCallback(() => void findOtherPlans().then(setPlans, logged('listing other plans')), []);
  useFocusEffect(refresh);
  return plans.map((plan) => {
    const label = plan.owner ? `The plan of ${plan.owner.email}` : 'The plan made while signed out';
    return (
      <FactLine
        key={plan.id}
        icon="archive"
        label={label}
        detail={plan.owner ? 'Put away until that account signs in' : 'Put away until you sign out'}
      >
        <IconButton
          icon="trash-2"
          label={`Erase: ${label}`}
          onPress={() => eraseOtherPlan(plan).catch(logged('erasing a plan')).then(refresh)}
        />
      </FactLine>
    );
  });
}
