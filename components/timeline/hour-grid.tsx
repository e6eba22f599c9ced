import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { handlesOf, type Point } from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { openingPoint } from '@/core/timeline/opening-point';
import { themedStyles } from '@/hooks/use-theme';
import { useClockStore } from '@/stores/clock-store';
import { currentDiary } from '@/stores/plan/diary';
import { useUndoStore } from '@/stores/undo-store';
import { Text } from '../ui/text';
import { ColumnHeads } from './column-heads';
import { DayColumn } from './day-column';
import { DragLayer } from './drag-layer';
import { HourLabels, HourRules } from './hour-rules';
import { OutOfSight } from './out-of-sight';
import { Overview } from './overview';
import { swipeable } from './page-turner';
import { GRID } from './sizes';
import { useScroller } from './use-scroller';

interface Props {
  grid: Grid;
  gutter: number;
  /** The width that one page has for its days. */
  room: number;
  hasOverview: boolean;
}

/** Scrolls down the hours, and sideways where its days would otherwise be too narrow to read. */
export function HourGrid({ grid, gutter, room, hasOverview }: Props): ReactNode {
  const styles = useStyles();
  const down = useScroller('y');
  const across = useScroller('x');
  const hasManyDays = grid.columns.length > grid.pages.length;
  const handles = handlesOf(grid);
  const freshIds = useUndoStore((state) => state.offer?.freshItemIds);
  const fresh = handles.find(({ itemId }) => freshIds?.has(itemId));
  const freshPoint = fresh && { x: grid.columns[fresh.column]?.left ?? 0, y: fresh.top - GRID.hourHeight };

  const scrollTo = ({ x, y }: Partial<Point>, animated = true): void => {
    if (x !== undefined && grid.scrollsSideways) across.view.current?.scrollTo({ x, animated });
    if (y !== undefined) down.view.current?.scrollTo({ y: Math.max(0, y - SPACE.md), animated });
  };
  const isOpen = useRef(false);
  const open = (): void => {
    if (isOpen.current) return;
    isOpen.current = true;
    scrollTo(freshPoint ?? openingPoint(grid, currentDiary(), useClockStore.getState().now), false);
  };

  // A browser can scroll before its first paint; a phone only once it has measured the content.
  const openAtOnce = useEffectEvent(open);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') openAtOnce();
  }, []);

  const revealFresh = useEffectEvent(() => {
    if (!fresh || !freshPoint || down.size.get() === 0) return;
    const top = fresh.top - down.offset.get();
    const isInView = top >= 0 && top + SIZE.target <= down.size.get();
    scrollTo(isInView ? { x: freshPoint.x } : freshPoint);
  });
  useEffect(() => revealFresh(), [fresh?.itemId]);

  return (
    <>
      {hasOverview && hasManyDays && grid.scrollsSideways && (
        <Overview
          grid={grid}
          width={gutter + room - SPACE.md}
          room={room}
          offset={across.offset}
          onPick={(x) => scrollTo({ x })}
        />
      )}
      {hasManyDays && (
        <ColumnHeads grid={grid} gutter={gutter} across={across} onReach={(x) => scrollTo({ x }, false)} />
      )}
      <View style={styles.window}>
        <Animated.ScrollView
          {...down.props}
          style={swipeable}
          contentContainerStyle={styles.hours}
          onContentSizeChange={open}
        >
          <HourLabels axis={grid.axis} width={gutter} />
          <Animated.ScrollView
            {...across.props}
            // Android would keep a swipe even with nowhere to scroll. In a browser, false would lock the hours too.
            scrollEnabled={grid.scrollsSideways || Platform.OS === 'web'}
            bounces={false}
            decelerationRate="fast"
            snapToOffsets={grid.columns.map(({ left }) => left)}
          >
            <DragLayer grid={grid} handles={handles} down={down} across={across}>
              {grid.pages.map((page, index) => (
                <HourRules key={index} axis={grid.axis} page={page} gutter={index > 0 ? gutter : 0} />
              ))}
              {grid.columns.map((column) => (
                <DayColumn
                  key={column.day}
                  column={column}
                  axis={grid.axis}
                  isAlone={!hasManyDays}
                  scrolled={down.offset}
                />
              ))}
            </DragLayer>
          </Animated.ScrollView>
        </Animated.ScrollView>
        {grid.columns.every(({ blocks }) => blocks.length === 0) && (
          <Text variant="small" color="muted" style={styles.hint}>
            Tap a line to write on it
          </Text>
        )}
        <OutOfSight grid={grid} width={gutter} down={down} onPick={(y) => scrollTo({ y })} />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, marginLeft: SIZE.pageEdge, borderBottomRightRadius: RADIUS.page, overflow: 'hidden' },
  hours: { flexDirection: 'row', paddingRight: SPACE.xs },
  hint: {
    position: 'absolute',
    top: '45%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.desk,
    pointerEvents: 'none',
  },
}));
