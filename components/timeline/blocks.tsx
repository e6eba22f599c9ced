import type { ReactNode } from 'react';
import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';
import { type ColorName, RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import type { DiaryEvent } from '@/core/schedule/diary';
import type { PlacedBlock } from '@/core/timeline/grid';
import { useWording } from '@/hooks/use-clock';
import { useIsFresh } from '@/hooks/use-fresh-items';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { tickItem } from '@/stores/plan/ticks';
import { Checkbox } from '../ui/checkbox';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { moveActions } from './move-actions';
import { GRID } from './sizes';

function useBlockStyle({ frame, startMinute, runsOn }: PlacedBlock): StyleProp<ViewStyle> {
  const styles = useStyles();
  const inset = GRID.blockGap;
  return [
    styles.block,
    { left: frame.left + inset, top: frame.top + inset, width: frame.width - inset, height: frame.height - inset },
    startMinute < 0 && styles.cutAbove,
    runsOn && styles.cutBelow,
  ];
}

const useIsRoomy = (block: PlacedBlock): boolean => block.frame.width >= GRID.roomyBlock * useTextGrowth();

/** A planned item in ink, or a proposal in pencil. */
export function ItemBlock({ block, item }: { block: PlacedBlock; item: Item }): ReactNode {
  const styles = useStyles();
  const blockStyle = useBlockStyle(block);
  const wording = useWording();
  const isFresh = useIsFresh(item.id);
  const { id, title, status } = item;
  const hasCheckbox = useIsRoomy(block) && status !== 'proposal';
  const label = [title, wording.period(block.period), status !== 'planned' && status, isFresh && 'just added'];
  return (
    <View style={[blockStyle, styles[status], isFresh && styles.fresh]}>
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
          title={title}
          color={status === 'done' ? 'muted' : 'text'}
          style={styles[`${status}Title`]}
        />
      </Tappable>
    </View>
  );
}

/** A linked calendar's event, in faint print. It can't be changed here. */
export function EventBlock({ block, event }: { block: PlacedBlock; event: DiaryEvent }): ReactNode {
  const styles = useStyles();
  const blockStyle = useBlockStyle(block);
  const wording = useWording();
  return (
    <View
      accessible
      role="group"
      aria-label={`${event.title}, ${wording.period(event)}, calendar event, read-only`}
      style={[blockStyle, styles.event, { borderLeftColor: event.color }]}
    >
      <View style={styles.words}>
        <BlockWords block={block} title={event.title} color="muted" />
      </View>
    </View>
  );
}

interface WordsProps {
  block: PlacedBlock;
  title: string;
  color: ColorName;
  style?: StyleProp<TextStyle>;
}

/** As many whole lines of the title as the block holds, over its time. */
function BlockWords({ block, title, color, style }: WordsProps): ReactNode {
  const wording = useWording();
  const isRoomy = useIsRoomy(block);
  const variant = isRoomy ? 'small' : 'caption';
  const room = (block.frame.height - GRID.blockGap - SPACE.xs) / useTextGrowth() - TYPE.caption.lineHeight;
  const shortTime = block.startMinute < 0 ? `to ${wording.time(block.period.end)}` : wording.time(block.period.start);
  return (
    <>
      <Text
        variant={variant}
        color={color}
        numberOfLines={Math.max(1, Math.floor(room / TYPE[variant].lineHeight))}
        style={style}
      >
        {title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {isRoomy ? wording.period(block.period) : shortTime}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.mark,
    borderLeftWidth: GRID.inkEdge,
  },
  cutAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  cutBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  planned: { borderLeftColor: colors.tint, backgroundColor: colors.tintWash },
  done: { borderLeftColor: colors.done, backgroundColor: colors.doneWash },
  proposal: {
    borderWidth: SIZE.line,
    borderLeftWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
    backgroundColor: colors.page,
  },
  fresh: { borderLeftColor: colors.accent, backgroundColor: colors.highlight },
  event: { borderWidth: SIZE.line, borderColor: colors.rule, backgroundColor: colors.field },
  words: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SIZE.line,
  },
  afterCheckbox: { paddingLeft: 0 },
  plannedTitle: { fontWeight: TYPE.label.fontWeight },
  doneTitle: { textDecorationLine: 'line-through' },
  proposalTitle: { fontStyle: TYPE.pencil.fontStyle },
}));
