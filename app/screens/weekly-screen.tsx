import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { WeeklyPlans } from '@/components/weekly/weekly-plans';

export default function WeeklyScreen(): ReactNode {
  return (
    <Screen>
      <WeeklyPlans />
    </Screen>
  );
}
