import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { itemUnderWay, nextItem } from '@/core/schedule/outlook';
import { minutesIn, periodOf } from '@/core/schedule/period';
import { describeCountdown, describeMinutes } from '@/core/time/wording';
import { dayOf } from '@/core/time/zone';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { Badge } from '../ui/badge';
import { layout, Row } from '../ui/layout';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

export function NextUp(): ReactNode {
  const plan = usePlan();
  const now = useNow();
  const zone = useZone();
  const wording = useWording();
  const current = itemUnderWay(plan, now, zone);
  const currentPeriod = current && periodOf(current);
  const next = nextItem(plan, now, zone);
  const period = next && periodOf(next);
  if (!current && !next) return null;
  return (
    <Line style={styles.block}>
      {current && currentPeriod && (
        <Badge
          icon="play"
          tone="tint"
          label={`Now: ${current.title} · ${describeMinutes(minutesIn({ start: now, end: currentPeriod.end }))} left`}
        />
      )}
      {next && period && (
        <Tappable onPress={() => openScreen('Editor', { itemId: next.id })}>
          <Text variant="capitals" color="muted">
            Next
          </Text>
          <Row wrap style={styles.headline}>
            <Text variant="subtitle" numberOfLines={3} style={layout.shrink}>
              {next.title}
            </Text>
            <Text variant="heading" color="tint" role="timer" style={styles.digits}>
              {describeCountdown(Math.ceil(minutesIn({ start: now, end: period.start })))}
            </Text>
          </Row>
          <Text variant="small" color="muted">
            {wording.day(dayOf(period.start, zone))}, {wording.period(period)}
          </Text>
        </Tappable>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingVertical: SPACE.lg },
  headline: { justifyContent: 'space-between', rowGap: 0 },
  digits: { fontVariant: ['tabular-nums'] },
});
