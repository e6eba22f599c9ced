import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import type { WeeklyPlan } from '@/core/model/records';
import { countOf } from '@/core/model/text';
import { describeMinutes } from '@/core/time/time-wording';
import { planWeekOf } from '@/core/weekly/plan-week';
import { useToday, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { IconButton } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { NextSteps } from './next-steps';
import { PlanEditor } from './plan-editor';
import { SessionLines } from './session-lines';

export function PlanPage({ weeklyPlan }: { weeklyPlan: WeeklyPlan }): ReactNode {
  const styles = useStyles();
  const week = planWeekOf(usePlan(), weeklyPlan, useToday(), useZone());
  const [isEditing, setIsEditing] = useState(false);
  const { name, sessionsPerWeek, minutesPerSession } = weeklyPlan;
  return (
    <Page role="group" aria-label={`Weekly plan: ${name}`}>
      <Row>
        <View style={layout.fill}>
          <Text variant="subtitle" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {sessionsPerWeek} × {describeMinutes(minutesPerSession)} a week
          </Text>
        </View>
        {!isEditing && <IconButton icon="edit-2" label={`Edit ${name}`} onPress={() => setIsEditing(true)} />}
      </Row>
      {isEditing ? (
        <PlanEditor weeklyPlan={weeklyPlan} onClose={() => setIsEditing(false)} />
      ) : (
        <Column style={styles.body}>
          <Progress done={week.sessions.length} target={sessionsPerWeek} />
          <SessionLines week={week} />
          <NextSteps week={week} />
        </Column>
      )}
    </Page>
  );
}

function Progress({ done, target }: { done: number; target: number }): ReactNode {
  const styles = useStyles();
  const ink = done >= target ? 'done' : 'tint';
  return (
    <Row gap="md" accessible role="img" aria-label={`${done} of ${countOf(target, 'session')} this week`}>
      <Row gap="xs" style={layout.fill}>
        {Array.from({ length: target }, (_, nth) => (
          <View key={nth} style={[styles.segment, nth < done && styles[ink]]} />
        ))}
      </Row>
      <Text variant="heading" color={ink}>
        {done}/{target}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  body: { marginTop: SPACE.sm },
  segment: { flex: 1, height: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.border },
  tint: { backgroundColor: colors.tint },
  done: { backgroundColor: colors.done },
}));
