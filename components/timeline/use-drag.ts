import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { type ComposedGesture, Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  scrollTo,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { instantAt } from '@/core/timeline/day-layout';
import { dropSpot, edgePull, type Handle, handleAt, type Point, type Spot } from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { useZone } from '@/hooks/use-clock';
import { moveItem } from '@/stores/plan/move-item';
import type { Scroller } from './use-scroller';

const HOLD_MS = 300;
const MOUSE_SLACK = 4;

export interface DragArea {
  grid: Grid;
  handles: Handle[];
  down: Scroller;
  across: Scroller;
}

/** Where a touch began: on the grid, in the part of the grid that showed, and on the screen. */
interface Grip {
  handle: Handle;
  onGrid: Point;
  inView: Point;
  onScreen: Point;
}

interface Drag {
  gesture: ComposedGesture;
  /** The block in hand. It stays so until the move is confirmed or cancelled. */
  lifted: Handle | null;
  spot: DerivedValue<Spot | null>;
}

/** A finger holds a block to lift it, so that a plain swipe still scrolls. A mouse drags at once. */
export function useDrag({ grid, handles, down, across }: DragArea, onLift: () => void): Drag {
  const zone = useZone();
  const [lifted, setLifted] = useState<Handle | null>(null);
  const grip = useSharedValue<Grip | null>(null);
  /** How far the finger has gone. Null unless it is dragging. */
  const travel = useSharedValue<Point | null>(null);
  const dropped = useSharedValue<Spot | null>(null);
  const { axis, width } = grid;
  const height = axis.at(-1) ?? 0;
  const strips = grid.columns.map((column) => ({ left: column.left, width: column.width }));
  const { view: downView, offset: downOffset, size: downSize } = down;
  const { view: acrossView, offset: acrossOffset, size: acrossSize } = across;

  const spotAfter = (held: Grip, moved: Point, scrolled: Point): Spot => {
    'worklet';
    const finger = { x: held.inView.x + moved.x + scrolled.x, y: held.inView.y + moved.y + scrolled.y };
    return dropSpot(axis, strips, held.handle, held.onGrid, finger);
  };

  const spot = useDerivedValue(() => {
    const held = grip.get();
    const moved = travel.get();
    return held && moved ? spotAfter(held, moved, { x: acrossOffset.get(), y: downOffset.get() }) : dropped.get();
  });

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = grip.get();
    const moved = travel.get();
    if (!held || !moved) return;
    const x = edgePull(held.inView.x, moved.x, acrossSize.get()) * (timeSincePreviousFrame ?? 0);
    const y = edgePull(held.inView.y, moved.y, downSize.get()) * (timeSincePreviousFrame ?? 0);
    if (x) scrollTo(acrossView, Math.max(0, Math.min(acrossOffset.get() + x, width - acrossSize.get())), 0, false);
    if (y) scrollTo(downView, 0, Math.max(0, Math.min(downOffset.get() + y, height - downSize.get())), false);
  }, false);
  useEffect(() => edgeScroll.setActive(lifted !== null), [edgeScroll, lifted]);

  const lift = (handle: Handle): void => {
    onLift();
    setLifted(handle);
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
  };

  const drop = async (from: Handle, to: Spot): Promise<void> => {
    const day = grid.columns[to.column]?.day;
    const hasMoved = to.column !== from.column || to.minute !== from.minute;
    if (day && hasMoved) await moveItem(from.itemId, instantAt(day, to.minute, zone));
    setLifted(null);
  };

  const dragging = (pan: PanGesture, isMouseOnly: boolean): PanGesture =>
    pan
      .maxPointers(1)
      .onTouchesDown(({ allTouches, pointerType }, manager) => {
        'worklet';
        const touch = allTouches.length === 1 ? allTouches[0] : undefined;
        const handle = touch && handleAt(handles, touch);
        if (!touch || !handle || (isMouseOnly && pointerType !== PointerType.MOUSE)) return manager.fail();
        grip.set({
          handle,
          onGrid: { x: touch.x, y: touch.y },
          inView: { x: touch.x - acrossOffset.get(), y: touch.y - downOffset.get() },
          onScreen: { x: touch.absoluteX, y: touch.absoluteY },
        });
      })
      .onStart(() => {
        'worklet';
        const held = grip.get();
        travel.set({ x: 0, y: 0 });
        if (held) scheduleOnRN(lift, held.handle);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        const held = grip.get();
        if (held) travel.set({ x: absoluteX - held.onScreen.x, y: absoluteY - held.onScreen.y });
      })
      .onEnd((_, isFinished) => {
        'worklet';
        const held = grip.get();
        const moved = travel.get();
        if (!held || !moved) return;
        const to = isFinished ? spotAfter(held, moved, { x: acrossOffset.get(), y: downOffset.get() }) : held.handle;
        dropped.set(to);
        travel.set(null);
        scheduleOnRN(drop, held.handle, to);
      });

  const gesture = Gesture.Race(
    dragging(Gesture.Pan().withTestId('hold-and-drag').activateAfterLongPress(HOLD_MS), false),
    dragging(
      Gesture.Pan()
        .minDistance(MOUSE_SLACK)
        .enabled(Platform.OS === 'web'),
      true,
    ),
  );
  return { gesture, lifted, spot };
}
