import type { ReactNode } from 'react';
import { countOf } from '@/core/model/text';
import { useInbox } from '@/hooks/use-inbox';
import { openScreen } from '@/services/navigation';
import { LinkRow } from '../ui/rows';

export function InboxLink({ onlyWhenWaiting }: { onlyWhenWaiting?: boolean }): ReactNode {
  const { waiting, others } = useInbox();
  const proposalCount = waiting.reduce((sum, { proposals }) => sum + proposals.length, others.length);
  const bareCount = waiting.filter(({ proposals }) => proposals.length === 0).length;
  const counts = [proposalCount && countOf(proposalCount, 'proposal'), bareCount && countOf(bareCount, 'share')].filter(
    Boolean,
  );
  if (onlyWhenWaiting && counts.length === 0) return null;
  return (
    <LinkRow
      icon="inbox"
      label="Share inbox"
      detail={counts.length > 0 ? `${counts.join(' and ')} waiting` : 'For PDFs, calendar files, links and pictures'}
      onPress={() => openScreen('Inbox')}
    />
  );
}
