import type { ReactNode } from 'react';
import { LinkRow, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useSettings } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { saveSettings } from '@/stores/plan/save';

export function ConnectionSettings(): ReactNode {
  const settings = useSettings();
  return (
    <Section title="Connections">
      <SwitchRow
        label="Always allow cloud parsing"
        detail={
          settings.cloudConsent
            ? 'What you choose to parse in the cloud is sent without asking'
            : 'Dayleaf asks each time before it sends text or a photo'
        }
        value={settings.cloudConsent}
        onChange={(cloudConsent) => saveSettings({ cloudConsent })}
      />
      <LinkRow
        icon="calendar"
        label="Calendars"
        detail="See your other calendars on the timeline"
        onPress={() => openScreen('Calendars')}
      />
    </Section>
  );
}
