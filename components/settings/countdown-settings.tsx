import type { ReactNode } from 'react';
import { LinkRow, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/hooks/use-plan';
import { boundServices } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';
import { openSystemSettings } from '@/stores/alerts/permission';
import { saveSettings } from '@/stores/plan/save';

const AS_NOTIFICATION = {
  live: 'A silent notification, so it needs notifications allowed',
  lock: 'Shows the live countdown while the phone is locked',
};
const AS_WIDGETS = {
  live: 'At the top of the screen and on the lock screen, once you open Dayleaf in that hour',
  lock: 'In the Dayleaf widget: add it to your lock or home screen',
};

export function CountdownSettings(): ReactNode {
  const settings = useSettings();
  const hasFailed = useAlertsStore((state) => state.hasCountdownFailed);
  const display = boundServices().countdownDisplay;
  const details = display && (display.isNotification ? AS_NOTIFICATION : AS_WIDGETS);
  const canShowOnLockScreen = settings.liveCountdown || !display?.isNotification;
  return (
    <Section title="Countdowns">
      <Text variant="small" color="muted">
        From an hour before an item until it ends.{display ? '' : ' They show on your phone, not here.'}
      </Text>
      <SwitchRow
        label="Live countdown"
        detail={details?.live}
        value={settings.liveCountdown}
        onChange={(liveCountdown) => saveSettings({ liveCountdown })}
      />
      <SwitchRow
        label="Lock-screen countdown"
        detail={details?.lock}
        value={settings.lockCountdown && canShowOnLockScreen}
        disabled={!canShowOnLockScreen}
        onChange={(lockCountdown) => saveSettings({ lockCountdown })}
      />
      {hasFailed && (
        <LinkRow
          icon="alert-triangle"
          label="The countdown couldn’t be shown"
          detail={`Check that ${display?.isNotification ? 'notifications' : 'Live Activities'} are on in system settings`}
          onPress={openSystemSettings}
        />
      )}
    </Section>
  );
}
