import type { ReactNode } from 'react';
import { Field } from '@/components/ui/field';
import { Column, layout, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { clockToMinutes, DAY_MINUTES } from '@/core/time/clock';
import { describeMinutes } from '@/core/time/wording';
import { useSettings } from '@/hooks/use-plan';
import { saveSettings } from '@/stores/plan/save';

const EDGES = [
  { setting: 'wakeStart', label: 'Day starts' },
  { setting: 'wakeEnd', label: 'Day ends' },
] as const;

export function WakingHours(): ReactNode {
  const settings = useSettings();
  const minutes = clockToMinutes(settings.wakeEnd) - clockToMinutes(settings.wakeStart);
  const length =
    minutes > 0 ? describeMinutes(minutes) : `${describeMinutes(minutes + DAY_MINUTES)}, into the next day`;
  return (
    <Section title="Waking hours">
      <Column gap="xs">
        <Row wrap>
          {EDGES.map(({ setting, label }) => (
            <Field key={setting} label={label} style={layout.grow}>
              <Picker
                mode="time"
                label={label}
                value={settings[setting]}
                onChange={(clock) => saveSettings({ [setting]: clock })}
              />
            </Field>
          ))}
        </Row>
        <Text variant="small" color="muted">
          {length}. Free gaps and the month’s dots count only these hours.
        </Text>
      </Column>
    </Section>
  );
}
