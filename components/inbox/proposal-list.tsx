import { type ReactNode, useState } from 'react';
import { wasEditedSinceCreation } from '@/core/model/change';
import type { OpenProposal } from '@/core/shares/share';
import { openScreen } from '@/services/navigation';
import { ProposalCard } from '../timeline/proposal-card';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';

const CARDS_AT_A_TIME = 12;

export function ProposalList({ proposals }: { proposals: OpenProposal[] }): ReactNode {
  const [count, setCount] = useState(CARDS_AT_A_TIME);
  return (
    <>
      {proposals.slice(0, count).map(({ item, doubts }) => (
        <Column key={item.id} gap="xs">
          {doubts.length > 0 && !wasEditedSinceCreation(item) && (
            <Banner
              tone="warning"
              text={`${item.title}: ${doubts.join(' ')}`}
              action={{ label: 'Change it', run: () => openScreen('Editor', { itemId: item.id }) }}
            />
          )}
          <ProposalCard item={item} />
        </Column>
      ))}
      {proposals.length > count && (
        <Button
          kind="quiet"
          label={`Show more of the ${proposals.length} proposals`}
          onPress={() => setCount(count + CARDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
