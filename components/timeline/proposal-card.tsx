import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { fitOf } from '@/core/schedule/fit';
import { periodOf } from '@/core/schedule/period';
import { describeTimeOf } from '@/core/timeline/wording';
import { useWording } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { addProposal, dismissProposal, moveProposal } from '@/stores/proposals';
import { FitBadge } from '../item/fit-badge';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { FreeSlots } from './free-slots';

interface Props {
  item: Item;
  /** Leaves out the free slots of a proposal that already fits. */
  isBrief?: boolean;
}

/** A pencilled item: whether it fits, where else it could go, and Add and Dismiss. */
export function ProposalCard({ item, isBrief }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const wording = useWording();
  const preps = usePlan().prepsOf(item.id);
  const fit = fitOf(diary, periodOf(item), item.id);
  const isPlaced = fit.kind === 'fits' && item.start !== null;
  return (
    <Column gap="sm" role="group" aria-label={`Proposal: ${item.title}`} style={styles.card}>
      <Tappable onPress={() => openScreen('Editor', { itemId: item.id })}>
        <Text variant="pencil">{item.title}</Text>
        <Text variant="small" color="muted">
          {wording.date(dayOfItem(item, diary.zone))} · {describeTimeOf(item, wording)}
        </Text>
        {preps.map((prep) => (
          <Text key={prep.id} variant="small" color="muted">
            – {prep.text}
          </Text>
        ))}
      </Tappable>
      <FitBadge fit={fit} />
      {!(isBrief && isPlaced) && <FreeSlots item={item} onPick={(start) => moveProposal(item.id, start)} />}
      <Row wrap>
        <Button kind="secondary" icon="plus" label="Add" onPress={() => addProposal(item.id)} style={layout.grow} />
        <Button kind="quiet" label="Dismiss" onPress={() => dismissProposal(item.id)} style={layout.grow} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: SPACE.md,
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
  },
}));
