import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { LinkKind } from '@/core/calendars/model';
import { countOf } from '@/core/model/text';
import { dayOf } from '@/core/time/zone';
import { useToday, useWording, useZone } from '@/hooks/use-clock';
import { useActivityStore } from '@/stores/calendars/activity-store';
import type { Link } from '@/stores/calendars/links-store';
import { withSyncing } from '@/stores/calendars/with-syncing';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

export function SyncStatus({ kind, link: { lastSyncAt, reach } }: { kind: LinkKind; link: Link }): ReactNode {
  const { task, waiting } = useActivityStore((all) => all[kind]);
  const [wording, today, zone] = [useWording(), useToday(), useZone()];
  const day = lastSyncAt === null ? today : dayOf(lastSyncAt, zone);
  const lines = [
    lastSyncAt === null
      ? 'Not synced yet'
      : `Last synced ${day === today ? 'today' : wording.date(day)} at ${wording.time(lastSyncAt)}`,
    waiting > 0 && `${countOf(waiting, 'change')} waiting to be sent`,
    reach === 'short' && 'These calendars are very full, so only the next two months are kept for use offline.',
  ];
  return (
    <Row style={styles.status}>
      <View style={layout.fill} aria-live="polite">
        <Text variant="small" color="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
      </View>
      <Button
        kind="quiet"
        icon="refresh-cw"
        label="Sync now"
        isBusy={task === 'syncing'}
        disabled={task !== null}
        onPress={() => withSyncing((syncing) => syncing.syncLink(kind))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginTop: SPACE.sm } });
