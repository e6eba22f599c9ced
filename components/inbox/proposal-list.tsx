import type { ReactNode } from 'react';
import type { Item } from '@/core/model/records';
import { addProposals } from '@/stores/schedule/proposals';
import { ProposalCard } from '../timeline/proposal-card';
import { Button } from '../ui/button';
import { ListInParts } from '../ui/list-in-parts';

const CARDS_AT_A_TIME = 12;

export function ProposalList({ proposals }: { proposals: Item[] }): ReactNode {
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
      <ListInParts values={proposals} atATime={CARDS_AT_A_TIME} noun="proposals">
        {(item) => <ProposalCard key={item.id} item={item} />}
      </ListInParts>
    </>
  );
}
