import { type ReactNode, startTransition, useOptimistic } from 'react';
import { Field } from '@/components/ui/field';
import { Column, layout, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { type Clock, clockToMinutes, DAY_MINUTES } from '@/core/time/clock';
import { describeMinutes } from '@/core/time/time-wording';
import { useSettings } from '@/hooks/use-plan';
import { saveSettings } from '@/stores/plan/save';

export function WakingHours(): ReactNode {
  const { wakeStart, wakeEnd } = useSettings();
  const minutes = clockToMinutes(wakeEnd) - clockToMinutes(wakeStart);
  const length =
    minutes > 0 ? `${describeMinutes(minutes)} a day` : `${describeMinutes(minutes + DAY_MINUTES)}, into the next day`;
  return (
    <Section title="Waking hours">
      <Column gap="xs">
        <Row wrap>
          <ClockSetting setting="wakeStart" label="Day starts" />
          <ClockSetting setting="wakeEnd" label="Day ends" />
        </Row>
        <Text variant="small" color="muted">
          {length}. Free gaps and the month’s dots count only these hours.
        </Text>
      </Column>
    </Section>
  );
}

function ClockSetting({ setting, label }: { setting: 'wakeStart' | 'wakeEnd'; label: string }): ReactNode {
  // A picker that showed the old time until the save is done would lose a half-typed one.
  const [shown, show] = useOptimistic(useSettings()[setting]);
  const change = (clock: Clock): void =>
    startTransition(async () => {
      show(clock);
      await saveSettings({ [setting]: clock });
    });
  return (
    <Field label={label} style={layout.grow}>
      <Picker mode="time" label={label} value={shown} onChange={change} />
    </Field>
  );
}
