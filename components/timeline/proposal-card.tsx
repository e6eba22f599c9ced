import type { ReactNode } from 'react';
import { View } from 'react-native';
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
import { swallowSecondTap } from '@/stores/second-tap';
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
  const showsSlots = !item.allDay && (!isBrief || fit.kind !== 'fits' || item.start === null);
  // The next card slides into this one's place.
  const settle = (action: typeof addProposal): void => {
    swallowSecondTap();
    void action(item.id);
  };
  return (
    <Column gap="xs" role="group" aria-label={`Proposal: ${item.title}`} style={styles.card}>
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
      {showsSlots && <FitBadge fit={fit} />}
      {showsSlots && <FreeSlots item={item} onPick={(start) => moveProposal(item.id, start)} />}
      <Row wrap style={styles.actions}>
        {!showsSlots && (
          <View style={layout.grow}>
            <FitBadge fit={fit} />
          </View>
        )}
        <Button kind="quiet" label="Dismiss" onPress={() => settle(dismissProposal)} />
        <Button kind="secondary" icon="plus" label="Add" onPress={() => settle(addProposal)} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
  },
  actions: { justifyContent: 'flex-end' },
}));
