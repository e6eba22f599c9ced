import { format } from 'date-fns/format';
import { type ReactNode, useRef } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Grid, GridColumn } from '@/core/timeline/grid';
import type { Extent } from '@/core/timeline/lanes';
import { dayToDate } from '@/core/time/day';
import { useToday } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

/** The least of the day that a miniature shows. */
const DAYTIME: Extent = { from: 8 * 60, to: 20 * 60 };
const MOST_DAYS_NAMED = 7;

const percent = (share: number): DimensionValue => `${share * 100}%`;

interface Props {
  grid: Grid;
  width: number;
  /** How much of the grid's width shows. */
  room: number;
  offset: SharedValue<number>;
  onPick: (left: number) => void;
}

/**
 * Every day in miniature, framed where the readable columns below are; a tap goes there.
 * Screen readers skip it, since they reach each column anyway.
 */
export function Overview({ grid, width, room, offset, onPick }: Props): ReactNode {
  const styles = useStyles();
  const { columns } = grid;
  const edges = [...columns.map(({ left }) => left), grid.width];
  const miniEdges = edges.map((_, index) => (index * width) / columns.length);
  // What runs over from the night before is cut off, or one night train would shrink every day.
  const hours = columns
    .flatMap(({ blocks }) => blocks.filter(({ startMinute }) => startMinute >= 0))
    .reduce((all, { from, to }) => ({ from: Math.min(all.from, from), to: Math.max(all.to, to) }), DAYTIME);

  const frame = useAnimatedStyle(() => {
    const left = interpolate(offset.get(), edges, miniEdges, 'clamp');
    return { left, width: interpolate(offset.get() + room, edges, miniEdges, 'clamp') - left };
  });
  // A browser gives the place of a press only as it begins.
  const touchedAt = useRef(0);
  const pick = (): void => {
    const column = columns[Math.floor((touchedAt.current / width) * columns.length)];
    if (!column) return;
    const centred = column.left + (column.width - room) / 2;
    onPick(Math.min(column.left, ...edges.filter((edge) => edge >= centred - 1)));
  };

  return (
    <Tappable
      aria-hidden
      role="none"
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent.locationX)}
      onPress={pick}
      style={[styles.overview, { width }]}
      testID="overview"
    >
      <View style={styles.days}>
        <Animated.View style={[styles.frame, frame]} />
        {columns.map((column) => (
          <Miniature key={column.day} column={column} hours={hours} isNamed={columns.length <= MOST_DAYS_NAMED} />
        ))}
      </View>
    </Tappable>
  );
}

function Miniature({ column, hours, isNamed }: { column: GridColumn; hours: Extent; isNamed: boolean }): ReactNode {
  const styles = useStyles();
  const isToday = useToday() === column.day;
  const length = hours.to - hours.from;
  const hasNotes = column.looseItems.length + column.allDayEvents.length > 0;
  return (
    <View style={styles.day}>
      <Text color={isToday ? 'tint' : 'muted'} allowFontScaling={false} style={[styles.name, isToday && styles.today]}>
        {format(dayToDate(column.day), isNamed ? 'EEE' : 'd')}
      </Text>
      <View style={styles.paper}>
        {column.blocks.map((block) => (
          <View
            key={block.key}
            style={[
              styles.mark,
              'item' in block && block.item.status !== 'proposal' && styles.ink,
              {
                top: percent((block.from - hours.from) / length),
                height: percent((block.to - block.from) / length),
                left: percent(block.lane / block.lanes),
                width: percent(block.span / block.lanes),
              },
            ]}
          />
        ))}
      </View>
      {hasNotes && <View style={styles.noteDot} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overview: { marginLeft: SIZE.pageEdge + SPACE.sm, marginTop: SPACE.sm },
  days: { flexDirection: 'row', pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderBottomWidth: SIZE.boldLine,
    borderColor: colors.tint,
    backgroundColor: colors.tintWash,
  },
  day: { flex: 1, alignItems: 'center', paddingTop: SPACE.hair, paddingBottom: SPACE.sm },
  // Up to fourteen share the width, so they keep their size at every text setting.
  name: TYPE.caption,
  today: { fontWeight: TYPE.heading.fontWeight },
  paper: {
    width: '72%',
    height: SPACE.xxl,
    overflow: 'hidden',
    borderRadius: SPACE.hair,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  noteDot: {
    position: 'absolute',
    bottom: SPACE.xs + SIZE.line,
    width: SPACE.sm - SPACE.hair,
    height: SPACE.sm - SPACE.hair,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  mark: { position: 'absolute', minHeight: SIZE.boldLine, backgroundColor: colors.pencil },
  ink: { backgroundColor: colors.tint },
}));
