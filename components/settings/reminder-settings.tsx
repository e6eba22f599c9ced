import type { ReactNode } from 'react';
import { useSilence } from '@/components/alerts/use-silence';
import { ChoiceChips } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { reminderChoices } from '@/core/alerts/reminder-choices';
import { useSettings } from '@/hooks/use-plan';
import { boundServices } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';
import { askPermission, openSystemSettings } from '@/stores/alerts/permission';
import { saveSettings } from '@/stores/plan/save';

export function ReminderSettings(): ReactNode {
  const settings = useSettings();
  const silence = useSilence();
  return (
    <Section title="Reminders">
      <Column gap="sm">
        <ChoiceChips
          label="Default reminder"
          options={reminderChoices(settings.defaultReminderMin, true)}
          hint={
            silence ??
            (settings.defaultReminderMin === null ? undefined : 'A deadline with no time rings that morning.')
          }
          value={settings.defaultReminderMin}
          onChange={(defaultReminderMin) => saveSettings({ defaultReminderMin })}
        />
        <PermissionRow />
      </Column>
    </Section>
  );
}

function PermissionRow(): ReactNode {
  const permission = useAlertsStore((state) => state.permission);
  const { notifier } = boundServices();
  if (!notifier || permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <LinkRow
      icon={isDenied ? 'bell-off' : 'bell'}
      label="Allow notifications"
      detail={isDenied ? 'Opens system settings' : 'Now, or when you save your first reminder'}
      onPress={isDenied ? openSystemSettings : () => askPermission(notifier)}
    />
  );
}
