import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { mondayOf, shiftDay } from '@/core/time/day';
import { useToday, useWording } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { PlanEditor } from './plan-editor';
import { PlanPage } from './plan-page';

export function WeeklyPlans(): ReactNode {
  const weeklyPlans = usePlan().weeklyPlans();
  const wording = useWording();
  const monday = mondayOf(useToday());
  const [isCreating, setIsCreating] = useState(false);
  const create = (): void => setIsCreating(true);
  return (
    <>
      <Page>
        <PageHeader title="Weekly plans">
          {weeklyPlans.length > 0 && (
            <Button kind="quiet" icon="plus" label="New plan" disabled={isCreating} onPress={create} />
          )}
        </PageHeader>
        {isCreating ? (
          <PlanEditor onClose={() => setIsCreating(false)} />
        ) : weeklyPlans.length > 0 ? (
          <Text variant="small" color="muted" style={styles.week}>
            {wording.date(monday)} to {wording.date(shiftDay(monday, 6))}. Every week starts fresh.
          </Text>
        ) : (
          <EmptyState
            icon="repeat"
            title="Keep time for what matters"
            detail="Three runs, two hours of Spanish, a call home. Set how often, and Dayleaf finds the gaps. Every week starts fresh."
          >
            <Button label="Create a weekly plan" onPress={create} />
          </EmptyState>
        )}
      </Page>
      {weeklyPlans.map((weeklyPlan) => (
        <PlanPage key={weeklyPlan.id} weeklyPlan={weeklyPlan} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ week: { marginTop: SPACE.sm } });
