import type { ReactNode } from 'react';
import { LinkRow, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useSettings } from '@/hooks/use-plan';
import { openScreen } from '@/services/navigation';
import { sharePlanAsFile } from '@/stores/calendars/share-as-file';
import { saveSettings } from '@/stores/plan/save';
import { PolicyLink } from '../ui/policy-link';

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
      <LinkRow
        icon="share"
        label="Share as a calendar file"
        detail="Your whole plan, with its notes, for any calendar app"
        onPress={() => sharePlanAsFile()}
      />
      <PolicyLink />
    </Section>
  );
}
