import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AccountSection } from '@/components/account/account-section';
import { AppearanceSettings } from '@/components/settings/appearance-settings';
import { BackupSettings } from '@/components/settings/backup-settings';
import { ConnectionSettings } from '@/components/settings/connection-settings';
import { CountdownSettings } from '@/components/settings/countdown-settings';
import { HelpSettings } from '@/components/settings/help-settings';
import { ReminderSettings } from '@/components/settings/reminder-settings';
import { WakingHours } from '@/components/settings/waking-hours';
import { layout } from '@/components/ui/layout';
import { Page, PageHeader } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <Page>
        <PageHeader title="Settings" />
        <AccountSection />
        <ConnectionSettings />
      </Page>
      <Page>
        <PageHeader title="Your day" />
        <WakingHours />
        <ReminderSettings />
        <CountdownSettings />
      </Page>
      <Page>
        <PageHeader title="Your diary" />
        <AppearanceSettings />
        <BackupSettings />
        <HelpSettings />
      </Page>
      <Text variant="caption" color="muted" style={layout.centredText}>
        Dayleaf {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
