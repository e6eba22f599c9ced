import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import type { DiaryEvent } from '@/core/schedule/diary';
import { useWording } from '@/hooks/use-clock';
import { useIsFresh } from '@/hooks/use-fresh-items';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { tickItem } from '@/stores/plan/ticks';
import { Checkbox } from '../ui/checkbox';
import { Tappable } from '../ui/tappable';
import { BlockBox, type BlockProps, BlockWords } from './block-parts';
import { moveActions } from './move-actions';

/** A planned item in ink, or a proposal in pencil. */
export function ItemBlock({ block, isRoomy, scrolled, item }: BlockProps & { item: Item }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const isFresh = useIsFresh(item.id);
  const { id, title, status } = item;
  const hasCheckbox = isRoomy && status !== 'proposal';
  const label = [title, wording.period(block.period), status !== 'planned' && status, isFresh && 'just added'];
  return (
    <BlockBox block={block} scrolled={scrolled} style={[styles[status], isFresh && styles.fresh]}>
      {hasCheckbox && (
        <Checkbox label={`Done: ${title}`} isChecked={status === 'done'} onChange={(isDone) => tickItem(id, isDone)} />
      )}
      <Tappable
        aria-label={label.filter(Boolean).join(', ')}
        {...moveActions(id, block.period.start)}
        onPress={() => openScreen('Editor', { itemId: id })}
        style={[styles.words, hasCheckbox && styles.afterCheckbox]}
      >
        <BlockWords
          block={block}
          isRoomy={isRoomy}
          title={title}
          color={status === 'done' ? 'muted' : 'text'}
          style={styles[`${status}Title`]}
        />
      </Tappable>
    </BlockBox>
  );
}

/** A linked calendar's event, in faint print. It can't be changed here. */
export function EventBlock({ block, isRoomy, scrolled, event }: BlockProps & { event: DiaryEvent }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  return (
    <BlockBox
      block={block}
      scrolled={scrolled}
      accessible
      role="group"
      aria-label={`${event.title}, ${wording.period(event)}, calendar event, read-only`}
      style={[styles.event, { borderLeftColor: event.color }]}
    >
      <View style={styles.words}>
        <BlockWords block={block} isRoomy={isRoomy} title={event.title} color="muted" />
      </View>
    </BlockBox>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  planned: { borderLeftColor: colors.tint, backgroundColor: colors.tintWash },
  done: { borderLeftColor: colors.pencil, backgroundColor: colors.rule },
  proposal: {
    borderWidth: SIZE.line,
    borderLeftWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
    backgroundColor: colors.page,
  },
  fresh: { borderLeftColor: colors.accent, backgroundColor: colors.highlight },
  event: { borderWidth: SIZE.line, borderColor: colors.border, backgroundColor: colors.page },
  words: { flex: 1, paddingLeft: SPACE.xs },
  afterCheckbox: { paddingLeft: 0 },
  plannedTitle: { fontWeight: TYPE.label.fontWeight },
  doneTitle: { textDecorationLine: 'line-through' },
  proposalTitle: { fontStyle: TYPE.pencil.fontStyle },
}));
