import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { describeSync, type SyncStatus, type SyncTrouble } from '@/core/sync/status';
import { dayOf } from '@/core/time/zone';
import { useWording, useZone } from '@/hooks/use-clock';
import { switchSync, syncNow } from '@/stores/sync/sync';
import { useSyncStore } from '@/stores/sync/sync-store';
import { IconButton } from '../ui/button';
import type { IconName } from '../ui/icon';
import { Page, PageHeader } from '../ui/page';
import { SwitchRow } from '../ui/rows';
import { FactLine } from './fact-line';

const SIGNS: Record<SyncStatus['phase'], { icon: IconName; color: ColorName }> = {
  syncing: { icon: 'upload-cloud', color: 'tint' },
  synced: { icon: 'check-circle', color: 'done' },
  pending: { icon: 'clock', color: 'warning' },
  off: { icon: 'cloud-off', color: 'muted' },
};

const DETAILS: Record<SyncTrouble | 'syncing' | 'off', string> = {
  syncing: 'You can carry on meanwhile',
  off: 'Changes stay on this device',
  unreachable: 'No connection. Dayleaf will try again by itself.',
  refused: 'The server refused. Nothing is lost, and Dayleaf will try again.',
  storage: 'This device’s storage may be full. Free some space to go on.',
};

function StatusLine({ status }: { status: SyncStatus }): ReactNode {
  const wording = useWording();
  const zone = useZone();
  const detail =
    status.phase === 'synced'
      ? `${wording.day(dayOf(status.at, zone))} at ${wording.time(status.at)}`
      : DETAILS[status.phase === 'pending' ? status.trouble : status.phase];
  return (
    <FactLine {...SIGNS[status.phase]} label={describeSync(status)} detail={detail}>
      {status.phase !== 'off' && (
        <IconButton icon="refresh-cw" label="Sync now" disabled={status.phase === 'syncing'} onPress={syncNow} />
      )}
    </FactLine>
  );
}

export function SyncPage({ email }: { email: string }): ReactNode {
  const status = useSyncStore((state) => state.status);
  return (
    <Page>
      <PageHeader title="Sync" />
      <FactLine icon="mail" label={email} detail="Use this address on your other devices" />
      <StatusLine status={status} />
      <SwitchRow label="Sync this device" value={status.phase !== 'off'} onChange={switchSync} />
    </Page>
  );
}
