import { memo, type ReactNode } from 'react';
import { LIMITS } from '@/core/model/limits';
import { gapsLeftToday } from '@/core/schedule/gaps';
import { minutesIn, type Period } from '@/core/schedule/period';
import { MINUTE_MS } from '@/core/time/clock';
import { toWallTime } from '@/core/time/zone';
import { useNow, useToday, useWording, useZone } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { LinkRow } from '../ui/rows';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const ROUND_START_MS = 5 * MINUTE_MS;

const GapChip = memo(function GapChip(gap: Period): ReactNode {
  const zone = useZone();
  const label = useWording().period(gap);
  const fill = (): void => {
    const { day, clock } = toWallTime(gap.start, zone);
    openScreen('Editor', {
      timing: { date: day, start: clock, durationMin: Math.min(Math.floor(minutesIn(gap)), LIMITS.maxDurationMin) },
    });
  };
  return <Chip isFaint label={label} aria-label={`Free ${label}`} onPress={fill} />;
});

export function GapChips(): ReactNode {
  const diary = useDiary();
  const today = useToday();
  const calendars = diary.calendarsOn(today);
  const gaps = gapsLeftToday(diary, today, Math.ceil(useNow() / ROUND_START_MS) * ROUND_START_MS);
  return (
    <Section title="Free today">
      <Row wrap>
        {gaps.map((gap) => (
          <GapChip key={gap.start} {...gap} />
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
