import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { UpgradePrompt } from '@/components/cloud/upgrade-prompt';
import { EmptyInbox } from '@/components/inbox/empty-inbox';
import { ProposalList } from '@/components/inbox/proposal-list';
import { SharePage } from '@/components/inbox/share-page';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Page, PageHeader } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { useInbox } from '@/hooks/use-inbox';
import { useInboxStore } from '@/stores/shares/inbox-store';
import { chooseFile, takeInArrivals } from '@/stores/shares/receive';

export default function InboxScreen(): ReactNode {
  const { waiting, others } = useInbox();
  const arrivals = useInboxStore((state) => state.arrivals);
  useEffect(() => {
    if (arrivals.length > 0) void takeInArrivals();
  }, [arrivals]);
  const scroll = useRef<ScrollView>(null);
  const latestAt = useInboxStore(({ shares }) => Math.max(...shares.map(({ receivedAt }) => receivedAt)));
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [latestAt]);
  const isEmpty = arrivals.length + waiting.length + others.length === 0;
  return (
    <Screen
      title="Share inbox"
      scrollRef={scroll}
      footer={
        <Button
          kind={isEmpty ? 'primary' : 'quiet'}
          icon="paperclip"
          label="Choose a file"
          onPress={() => chooseFile()}
        />
      }
    >
      {arrivals.length > 0 && <Spinner label="Taking in your share" />}
      {isEmpty && <EmptyInbox />}
      {waiting.map((entry) => (
        <SharePage key={entry.share.id} {...entry} />
      ))}
      {others.length > 0 && (
        <Page>
          <Column>
            <PageHeader title={waiting.length > 0 ? 'Other proposals' : 'Proposals'} />
            <ProposalList proposals={others} />
          </Column>
        </Page>
      )}
      <UpgradePrompt />
    </Screen>
  );
}
