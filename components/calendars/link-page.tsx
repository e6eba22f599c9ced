import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { CalendarFailure } from '@/core/calendars/failures';
import { type LinkedCalendar, type LinkKind, linkKindOf } from '@/core/calendars/model';
import { reportActivity, useActivityStore } from '@/stores/calendars/activity-store';
import { LINK_NAMES, useLinksStore } from '@/stores/calendars/links-store';
import { withSyncing } from '@/stores/calendars/with-syncing';
import type { Notice } from '@/stores/notice-store';
import { Banner } from '../ui/banner';
import { Checkbox } from '../ui/checkbox';
import { layout } from '../ui/layout';
import { Line, Page, PageHeader, SectionTitle } from '../ui/page';
import { SwitchRow } from '../ui/rows';
import { Text } from '../ui/text';
import { CalendarName } from './calendar-name';
import { SyncStatus } from './sync-status';

const WORDS: Record<LinkKind, { title: string; offer: string }> = {
  device: { title: 'On this phone', offer: 'See its events beside your plan. They never leave the phone.' },
  web: {
    title: 'On the web',
    offer: 'No Dayleaf sign-in needed. Dayleaf’s server fetches your events and keeps none.',
  },
};

const REMEDIES: Partial<Record<CalendarFailure, Notice['action']>> = {
  'no-permission': { label: 'Open settings', run: () => Linking.openSettings() },
  'access-lost': { label: 'Link again', run: () => withSyncing((syncing) => syncing.linkCalendars('web')) },
};

/** `obstacle` says why this kind of calendar can't be linked here, if it can't. */
export function LinkPage({ kind, obstacle }: { kind: LinkKind; obstacle?: string }): ReactNode {
  const link = useLinksStore((links) => links[kind]);
  const { task, error } = useActivityStore((all) => all[kind]);
  const isInSight = useIsFocused();
  useEffect(() => {
    reportActivity(kind, { isInSight });
    return () => reportActivity(kind, { isInSight: false });
  }, [kind, isInSight]);
  const account = kind === 'web' && link?.calendars[0]?.account;
  const standing = link ? account || 'Linked' : WORDS[kind].offer;
  const progress = { linking: 'Linking…', unlinking: 'Unlinking…', syncing: undefined }[task ?? 'syncing'];
  return (
    <Page>
      <PageHeader title={WORDS[kind].title} />
      <SwitchRow
        label={LINK_NAMES[kind]}
        detail={progress ?? (obstacle ? undefined : standing)}
        value={link ? task !== 'unlinking' : task === 'linking'}
        disabled={Boolean(obstacle ?? progress)}
        onChange={(isOn) =>
          withSyncing((syncing) => (isOn ? syncing.linkCalendars(kind) : syncing.unlinkCalendars(kind)))
        }
      />
      {obstacle ? (
        <Text variant="small" color="muted" style={styles.note}>
          {obstacle}
        </Text>
      ) : null}
      {error && (
        <View style={styles.note}>
          <Banner tone="warning" text={error.message} action={REMEDIES[error.failure]} />
        </View>
      )}
      {link && link.calendars.length > 0 && <SectionTitle>Show on the timeline</SectionTitle>}
      {link?.calendars.map((calendar) => (
        <CalendarLine key={calendar.id} {...calendar} />
      ))}
      {link?.lastSyncAt && link.calendars.length === 0 ? (
        <Text color="muted" style={styles.note}>
          There are no calendars here yet. Add one in your calendar app, then sync.
        </Text>
      ) : null}
      {link && <SyncStatus kind={kind} link={link} />}
    </Page>
  );
}

function CalendarLine({ id, name, account, color, writable, isShown }: LinkedCalendar): ReactNode {
  const details = [linkKindOf(id) === 'device' && account !== name && account, !writable && 'Read-only'];
  return (
    <Line style={layout.row}>
      <CalendarName name={name} color={color} detail={details.filter(Boolean).join(' · ')} />
      <Checkbox
        label={`Show ${name}`}
        isChecked={isShown}
        onChange={(isChecked) => withSyncing((syncing) => syncing.showCalendar(id, isChecked))}
      />
    </Line>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACE.md } });
