import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type DerivedValue, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { OPACITY, RADIUS, SHADOW, SPACE, TYPE } from '@/constants/theme';
import { instantAt } from '@/core/timeline/day-layout';
import type { Handle, Spot } from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { heightAt } from '@/core/timeline/hour-axis';
import { useWording, useZone } from '@/hooks/use-clock';
import { usePlan } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from '../ui/text';
import { GRID } from './sizes';
import { type DragArea, useDrag } from './use-drag';
import { useGestureGuard } from './use-gesture-guard';

/** One gesture serves every block on the grid, so a full fortnight costs no more handlers than an empty day. */
export function DragLayer({ children, ...area }: DragArea & { children: ReactNode }): ReactNode {
  const { guardRef, claimTouch } = useGestureGuard();
  const { gesture, lifted, spot } = useDrag(area, claimTouch);
  const { grid } = area;
  return (
    <View ref={guardRef}>
      <GestureDetector gesture={gesture} touchAction={grid.scrollsSideways ? 'manipulation' : 'pan-y'}>
        <View collapsable={false} style={{ width: grid.width, height: grid.axis.at(-1), overflow: 'hidden' }}>
          {children}
          {lifted && <LiftedBlock grid={grid} handle={lifted} spot={spot} />}
        </View>
      </GestureDetector>
    </View>
  );
}

interface LiftedProps {
  grid: Grid;
  handle: Handle;
  spot: DerivedValue<Spot | null>;
}

function LiftedBlock({ grid, handle, spot }: LiftedProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const title = usePlan().find('items', handle.itemId)?.title;
  const [shown, setShown] = useState<Spot>(handle);
  const day = grid.columns[shown.column]?.day;
  const { axis } = grid;
  const { left, top, width, height } = handle;
  const strips = grid.columns.map((column) => ({ left: column.left, width: column.width }));
  const minutesBeforeMidnight = Math.max(0, -handle.minute);

  useAnimatedReaction(
    () => spot.get(),
    (next, last) => {
      if (next && (next.minute !== last?.minute || next.column !== last.column)) scheduleOnRN(setShown, next);
    },
  );
  const position = useAnimatedStyle(() => {
    const { column, minute } = spot.get() ?? handle;
    return { ...strips[column], top: heightAt(axis, minute + minutesBeforeMidnight) };
  });

  return (
    <>
      <View style={[styles.vacated, { left, top, width, height }]} />
      <Animated.View testID="lifted-block" style={[styles.lifted, { height }, position]}>
        <Text variant="caption" color="onTint" numberOfLines={1} style={styles.time}>
          {day && wording.time(instantAt(day, shown.minute, zone))}
        </Text>
        <Text variant="caption" color="onTint" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  vacated: { position: 'absolute', backgroundColor: colors.page, opacity: OPACITY.pressed, pointerEvents: 'none' },
  lifted: {
    position: 'absolute',
    minWidth: GRID.minLaneWidth * textScale,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.mark,
    backgroundColor: colors.tint,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  time: { fontWeight: TYPE.heading.fontWeight },
}));
