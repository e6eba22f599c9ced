import { type ReactNode, useState } from 'react';
import type { Item } from '@/core/model/records';
import { addProposals } from '@/stores/schedule/proposals';
import { ProposalCard } from '../timeline/proposal-card';
import { Button } from '../ui/button';

const CARDS_AT_A_TIME = 12;

export function ProposalList({ proposals }: { proposals: Item[] }): ReactNode {
  const [count, setCount] = useState(CARDS_AT_A_TIME);
  return (
    <>
      {proposals.length > 1 && (
        <Button
          kind="secondary"
          icon="check"
          label={`Add all ${proposals.length}`}
          onPress={() => addProposals(proposals.map(({ id }) => id))}
        />
      )}
      {proposals.slice(0, count).map((item) => (
        <ProposalCard key={item.id} item={item} />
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
