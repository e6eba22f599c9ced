import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { scrollTo, useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Grid, GridColumn } from '@/core/timeline/grid';
import { dayToDate } from '@/core/time/day';
import { useToday } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { showDay } from '@/stores/timeline-store';
import { useUndoStore } from '@/stores/undo-store';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { GRID } from './sizes';
import type { Scroller } from './use-scroller';

const MAX_NOTES = 2;

interface Props {
  grid: Grid;
  gutter: number;
  across: Scroller;
  /** The keyboard has reached a day that is scrolled out of view. */
  onReach: (left: number) => void;
}

/** Each day's name, over what it holds off the hour axis. They follow the hours sideways. */
export function ColumnHeads({ grid, gutter, across: { offset, size }, onReach }: Props): ReactNode {
  const styles = useStyles();
  const heads = useAnimatedRef<Animated.ScrollView>();
  useAnimatedReaction(
    () => offset.get(),
    (x) => scrollTo(heads, x, 0, false),
  );
  const reach = ({ left, width }: GridColumn): void => {
    if (left + width <= offset.get() + 1 || left >= offset.get() + size.get() - 1) onReach(left);
  };
  return (
    <View style={[styles.band, { paddingLeft: gutter }]}>
      <Animated.ScrollView ref={heads} horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
        {grid.columns.map((column, index) => {
          const before = grid.columns[index - 1];
          const marginLeft = before ? column.left - before.left - before.width : 0;
          return <ColumnHead key={column.day} column={column} marginLeft={marginLeft} onFocus={() => reach(column)} />;
        })}
      </Animated.ScrollView>
    </View>
  );
}

interface HeadProps {
  column: GridColumn;
  marginLeft: number;
  onFocus: () => void;
}

function ColumnHead({ column: { day, width, allDayEvents, looseItems }, marginLeft, onFocus }: HeadProps): ReactNode {
  const styles = useStyles();
  const isToday = useToday() === day;
  const freshIds = useUndoStore((state) => state.offer?.freshItemIds);
  const notes = [
    ...allDayEvents.map(({ key, title }) => ({ key, title, look: 'event' as const })),
    ...looseItems.map((item) => ({
      key: item.id,
      title: item.title,
      look: item.status === 'planned' && !item.allDay ? ('untimed' as const) : item.status,
    })),
  ];
  const shown = notes.slice(0, MAX_NOTES);
  const more = notes.length > MAX_NOTES && `+${notes.length - MAX_NOTES} more`;
  const label = [
    `Open ${isToday ? 'today, ' : ''}${format(dayToDate(day), 'EEE d')}`,
    ...shown.map(({ title }) => title),
    more,
    shown.length > 0 && 'with no set time',
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => showDay(day)}
      onFocus={onFocus}
      style={[styles.head, { width, marginLeft }]}
    >
      <Text variant="caption" color={isToday ? 'tint' : 'muted'} style={layout.centredText}>
        {format(dayToDate(day), 'EEE')}
      </Text>
      <View style={[styles.number, isToday && styles.today]}>
        <Text variant="strong" color={isToday ? 'onTint' : 'text'} numberOfLines={1}>
          {dayToDate(day).getDate()}
        </Text>
      </View>
      {shown.map(({ key, title, look }) => (
        <Text
          key={key}
          variant="caption"
          numberOfLines={notes.length === 1 ? 2 : 1}
          style={[styles.note, styles[look], freshIds?.has(key) && styles.fresh]}
        >
          {title}
        </Text>
      ))}
      {more && (
        <Text variant="caption" color="tint" style={styles.note}>
          {more}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { marginLeft: SIZE.pageEdge, paddingRight: SPACE.xs },
  head: {
    justifyContent: 'flex-start',
    gap: GRID.blockGap,
    paddingLeft: GRID.blockGap,
    paddingVertical: SPACE.xs,
    borderBottomWidth: SIZE.line,
    borderBottomColor: colors.border,
  },
  number: { alignSelf: 'center', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.round },
  today: { backgroundColor: colors.tint },
  note: { paddingHorizontal: GRID.inkEdge, borderRadius: RADIUS.mark, overflow: 'hidden' },
  planned: { backgroundColor: colors.tintWash, fontWeight: TYPE.label.fontWeight },
  untimed: { borderWidth: SIZE.line, borderColor: colors.border },
  done: { color: colors.muted, textDecorationLine: 'line-through' },
  proposal: {
    borderWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
    fontStyle: TYPE.pencil.fontStyle,
  },
  event: { color: colors.muted, backgroundColor: colors.field },
  fresh: { backgroundColor: colors.highlight },
}));
