import type { ReactNode } from 'react';
import { LIMITS } from '@/core/model/limits';
import { gapsLeftToday } from '@/core/schedule/gaps';
import { minutesIn, type Period } from '@/core/schedule/period';
import { MINUTE_MS } from '@/core/time/clock';
import { toWallTime } from '@/core/time/zone';
import { useNow, useToday, useWording } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Section } from '../ui/section';

const ROUND_START_MS = 5 * MINUTE_MS;

export function GapChips(): ReactNode {
  const diary = useDiary();
  const wording = useWording();
  const gaps = gapsLeftToday(diary, useToday(), Math.ceil(useNow() / ROUND_START_MS) * ROUND_START_MS);
  const fill = (gap: Period): void => {
    const { day, clock } = toWallTime(gap.start, diary.zone);
    openScreen('Editor', {
      timing: { date: day, start: clock, durationMin: Math.min(Math.floor(minutesIn(gap)), LIMITS.maxDurationMin) },
    });
  };
  return (
    <Section title="Free today">
      <Row wrap>
        {gaps.map((gap) => (
          <Chip
            key={gap.start}
            label={wording.period(gap)}
            aria-label={`Free ${wording.period(gap)}`}
            onPress={() => fill(gap)}
          />
        ))}
        {gaps.length === 0 && <Text color="muted">No free time is left today.</Text>}
      </Row>
    </Section>
  );
}
