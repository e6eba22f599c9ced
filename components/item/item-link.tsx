import type { ReactNode } from 'react';
import { meetingLinkIn } from '@/core/links/meetings';
import { shorten } from '@/core/model/text';
import { openLink } from '@/stores/open-link';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';

const SHOWN_CHARS = 40;

export function ItemLink({ link }: { link: string }): ReactNode {
  const address = shorten(link.replace(/^https?:\/\/(www\.)?/i, ''), SHOWN_CHARS);
  const isMeeting = meetingLinkIn(link) !== undefined;
  return (
    <Button
      role="link"
      kind="quiet"
      icon={isMeeting ? 'video' : 'external-link'}
      label={isMeeting ? 'Join' : address}
      onPress={() => openLink(link)}
      style={layout.start}
    />
  );
}
