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
import { LinkRow } from '../ui/rows';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const ROUND_START_MS = 5 * MINUTE_MS;

export function GapChips(): ReactNode {
  const diary = useDiary();
  const wording = useWording();
  const today = useToday();
  const calendars = diary.calendarsOn(today);
  const gaps = gapsLeftToday(diary, today, Math.ceil(useNow() / ROUND_START_MS) * ROUND_START_MS);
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
            isFaint
            label={wording.period(gap)}
            aria-label={`Free ${wording.period(gap)}`}
            onPress={() => fill(gap)}
          />
        ))}
        {gaps.length === 0 && <Text color="muted">No free time is left today.</Text>}
      </Row>
      {calendars === 'loading' && (
        <Text variant="small" color="muted">
          Checking your calendars…
        </Text>
      )}
      {calendars === 'unreadable' && (
        <LinkRow
          icon="alert-triangle"
          label="A calendar can’t be read"
          detail="Some of this time may be taken."
          onPress={() => openScreen('Calendars')}
        />
      )}
    </Section>
  );
}
