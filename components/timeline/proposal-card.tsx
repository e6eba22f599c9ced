import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { seriesIdOf } from '@/core/model/occurrence-ids';
import type { Item } from '@/core/model/records';
import { fitOf } from '@/core/schedule/fit';
import { describeWhen } from '@/core/timeline/describe-when';
import { useNow, useWording } from '@/hooks/use-clock';
import { useDiary, usePlan } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { moveItem } from '@/stores/schedule/move-item';
import { addProposal, dismissProposal } from '@/stores/schedule/proposals';
import { FitBadge } from '../item/fit-badge';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { FindTimeButton, FreeSlots } from './free-slots';
import { ProposalDoubts } from './proposal-doubts';

const PROPOSAL = { minHalfWidth: 280, minBadgeWidth: 140 };

interface Props {
  item: Item;
  /** Keeps the free slots behind a button, and leaves out the prep. */
  isBrief?: boolean;
}

/** A pencilled item: whether it fits, where else it could go, and Add and Dismiss. */
export function ProposalCard({ item, isBrief }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const wording = useWording();
  const plan = usePlan();
  const fit = fitOf(diary, plan.find('items', seriesIdOf(item.id)) ?? item, useNow());
  const canMove = !item.allDay && !item.repeat;
  const [isOpen, setIsOpen] = useState(!isBrief);
  return (
    <Row wrap gap="xs" role="group" aria-label={`Proposal: ${item.title}`} style={styles.card}>
      <Row style={styles.half}>
        <Tappable onPress={() => openScreen('Editor', { itemId: item.id })} style={layout.fill}>
          <Text variant="pencil" numberOfLines={isBrief ? 2 : undefined}>
            {item.title}
          </Text>
          <Text variant="small" color="muted">
            {describeWhen(item, wording, diary.zone)}
            {item.repeat && ', repeats'}
          </Text>
          {!isBrief &&
            plan.prepsOf(item.id).map((prep) => (
              <Text key={prep.id} variant="small" color="muted">
                – {prep.text}
              </Text>
            ))}
          <ProposalDoubts item={item} />
        </Tappable>
        {isBrief && canMove && <FindTimeButton item={item} isOpen={isOpen} onToggle={setIsOpen} />}
      </Row>
      {isOpen && canMove && (
        <View style={styles.slots}>
          <FreeSlots item={item} onPick={(start) => moveItem(item.id, start)} />
        </View>
      )}
      <Row wrap gap="xs" style={[styles.half, styles.actions]}>
        <View style={[layout.grow, fit && fit.kind !== 'fits' && styles.longFit]}>
          <FitBadge fit={fit} />
        </View>
        <Row gap="xs">
          <Button kind="quiet" label="Dismiss" onPress={() => dismissProposal(item.id)} />
          <Button kind="secondary" label="Add" onPress={() => addProposal(item.id)} />
        </Row>
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
  },
  // The words and the buttons share a line where the card is wide.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: PROPOSAL.minHalfWidth * textScale },
  slots: { width: '100%', paddingBottom: SPACE.xs },
  actions: { justifyContent: 'flex-end' },
  longFit: { flexBasis: PROPOSAL.minBadgeWidth * textScale },
}));
