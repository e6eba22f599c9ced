import type { ReactNode } from 'react';
import { describeAllowance } from '@/core/cloud/describe-allowance';
import { useFreshAllowance } from '@/hooks/use-allowance';
import { isCloudSetUp } from '@/services/cloud/settings';
import { Text } from '../ui/text';

/** "Uses 1 run · Free trial: 19 runs and 13 days left" */
export function RunsLine({ namesCost }: { namesCost: boolean }): ReactNode {
  const allowance = useFreshAllowance();
  if (!isCloudSetUp()) return null;
  return (
    <Text variant="caption" color="muted">
      {namesCost && allowance.runsLeft > 0 ? 'Uses 1 run · ' : ''}
      {describeAllowance(allowance)}
    </Text>
  );
}
