import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { isCalendarText } from '@/core/ics/calendar-text';
import { countOf, shorten } from '@/core/model/text';
import { describeRefusal, nounOf, titleOf } from '@/core/shares/describe-share';
import type { Share, WaitingShare } from '@/core/shares/share';
import { useWording } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen, openTab } from '@/services/navigation';
import { moveToCapture, removeShare } from '@/stores/shares/remove-share';
import { CheckLink } from '../photo/check-link';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { Icon, type IconName } from '../ui/icon';
import { Column, layout, Row } from '../ui/layout';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { ProposalList } from './proposal-list';
import { ShareRows } from './share-rows';
import { SharedLink } from './shared-link';
import { SharedText } from './shared-text';
import { UnreadShare } from './unread-share';
import { UnreadSheets } from './unread-sheets';

const ICONS: Record<Share['kind'], IconName> = {
  text: 'message-square',
  page: 'globe',
  photo: 'image',
  pdf: 'file-text',
};
const NO_KEYS: string[] = [];
const PLANNED_TITLES_CHARS = 200;

function Outcome({ share: { refusal, proposed, openKeys, alreadyPlanned } }: { share: Share }): ReactNode {
  if (refusal) return <Banner tone="warning" text={describeRefusal(refusal)} />;
  if (alreadyPlanned.length > 0) {
    return (
      <Banner tone="info" text={`Already in your plan: ${shorten(alreadyPlanned.join(', '), PLANNED_TITLES_CHARS)}`} />
    );
  }
  return (
    proposed?.length === 0 &&
    !openKeys && <Banner tone="info" text="Nothing to do was found. Edit it in Capture to make an item of any line." />
  );
}

/** One share: where it came from, its text, then its proposals. */
export function SharePage(waiting: WaitingShare): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { share, proposals } = waiting;
  const hasWords = share.text !== '' && share.text !== share.link;
  const isCalendar = isCalendarText(share.text);
  const openCheck = (): void => {
    openTab('Capture');
    openScreen('PhotoCheck', { pageId: share.id });
  };
  const rows = hasWords && share.proposed && <ShareRows share={share} keys={share.openKeys ?? NO_KEYS} />;
  return (
    <Page role="group" aria-label={titleOf(share)}>
      <Column>
        <Row gap="md" style={styles.header}>
          <Icon name={isCalendar ? 'calendar' : share.text === share.link ? 'link' : ICONS[share.kind]} />
          <View style={layout.fill}>
            <Text variant="strong" role="heading" aria-level={2} numberOfLines={2}>
              {titleOf(share)}
            </Text>
            <Text variant="caption" color="muted">
              {wording.moment(share.receivedAt)}
            </Text>
          </View>
          <IconButton
            icon="trash-2"
            color="muted"
            label={`Remove this ${nounOf(share)}`}
            onPress={() => removeShare(waiting)}
          />
        </Row>
        <CheckLink pageId={share.id} onPress={() => moveToCapture(waiting, openCheck)} />
        {hasWords && !isCalendar && <SharedText text={share.text} />}
        {share.link && share.proposed ? <SharedLink share={share} link={share.link} /> : null}
        {share.proposed || share.refusal ? <Outcome share={share} /> : <UnreadShare share={share} />}
        {share.leftOut > 0 && (
          <Banner
            tone="info"
            text={`This file is large, so only what is to come was read. Left out: ${countOf(share.leftOut, 'past or finished event')}.`}
          />
        )}
        {share.kind === 'pdf' && share.proposed && <UnreadSheets share={share} />}
        {/* A change comes before what is new, and a maybe after it. */}
        {share.openKeys && rows}
        <ProposalList proposals={proposals} />
        {!share.openKeys && rows}
        {hasWords && (
          <Button
            kind="quiet"
            icon="edit-3"
            label="Edit in Capture"
            onPress={() => moveToCapture(waiting, () => openTab('Capture'))}
            style={styles.edit}
          />
        )}
      </Column>
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { paddingBottom: SPACE.sm, borderBottomWidth: SIZE.boldLine, borderBottomColor: colors.tint },
  edit: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
}));
