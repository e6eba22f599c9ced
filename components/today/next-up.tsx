import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { describeHours, describeSpanEnd, placeBeside } from '@/core/schedule/describe-line';
import { hoursOf, isEvent, type Listed, nextUp, underWay } from '@/core/schedule/outlook';
import { minutesIn } from '@/core/schedule/period';
import { describeCountdown, describeMinutes } from '@/core/time/time-wording';
import { dayOf, type Instant } from '@/core/time/zone';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { openListed } from '../item/open-listed';
import { ShortcutButtons } from '../item/shortcut-buttons';
import { Badge } from '../ui/badge';
import { layout, Row } from '../ui/layout';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

export function NextUp(): ReactNode {
  const diary = useDiary();
  const now = useNow();
  const current = underWay(diary, now);
  const next = nextUp(usePlan(), diary, now);
  return (
    <>
      {current && <UnderWay listed={current} now={now} />}
      {next && <Next {...next} now={now} />}
    </>
  );
}

function UnderWay({ listed, now }: { listed: Listed; now: Instant }): ReactNode {
  const left = Math.ceil(minutesIn({ start: now, end: hoursOf(listed)?.end ?? now }));
  return (
    <Line role="group" aria-label="Now">
      <Row wrap gap="hair" style={styles.now}>
        <Tappable onPress={() => openListed(listed)} style={layout.shrink}>
          <Badge icon="play" tone="tint" label={`Now: ${listed.title}, ${describeMinutes(left)} left`} />
        </Tappable>
        <ShortcutButtons details={listed} />
      </Row>
    </Line>
  );
}

function Next({ listed, start, now }: { listed: Listed; start: Instant; now: Instant }): ReactNode {
  const zone = useZone();
  const wording = useWording();
  const { amount, unit } = describeCountdown(now, start, zone);
  const hours = hoursOf(listed);
  const place = placeBeside(listed);
  const when = [
    wording.day(dayOf(start, zone)),
    hours ? describeHours(hours, isEvent(listed) ? undefined : listed, wording).toLowerCase() : wording.time(start),
    !isEvent(listed) && listed.span && describeSpanEnd(listed.span, wording),
  ];
  return (
    <Line role="group" aria-label="Next" style={styles.next}>
      <Tappable onPress={() => openListed(listed)} style={styles.words}>
        <Text variant="capitals" color="muted">
          Next
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {listed.title}
        </Text>
        <View style={styles.countdown}>
          <Text variant="title" color="tint" role="timer" style={styles.digits}>
            {amount}
          </Text>
          <Text variant="small" color="muted">
            {unit}
          </Text>
        </View>
        <Text>{when.filter(Boolean).join(', ')}</Text>
        {place ? (
          <Text color="muted" numberOfLines={3}>
            {place}
          </Text>
        ) : null}
      </Tappable>
      <ShortcutButtons details={listed} />
    </Line>
  );
}

const styles = StyleSheet.create({
  now: { justifyContent: 'space-between', paddingVertical: SPACE.sm },
  next: { gap: SPACE.md, paddingVertical: SPACE.lg },
  words: { gap: SPACE.hair },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
