import { useEffect, useEffectEvent, useState } from 'react';
import { type ComposedGesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Day } from '@/core/time/day';
import {
  dateSpot,
  destinationOf,
  dropSpot,
  edgePull,
  type Handle,
  handleAt,
  handlesOf,
  type Point,
  type Spot,
} from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { useZone } from '@/hooks/use-clock';
import { moveItem } from '@/stores/schedule/move-item';
import { showDropDay } from '@/stores/timeline-store';
import { holdGesture, signalLift } from './hold-gesture';
import type { Scroller } from './use-scroller';

const FRAME_MS = 16;

/** Where a touch began: on the grid and on the screen, and how far the hours had scrolled. */
interface Grip {
  handle: Handle;
  onGrid: Point;
  onScreen: Point;
  scrolled: number;
}

interface Hold {
  grip: Grip;
  travel: Point;
  scrolled: number;
  isLetGo?: boolean;
}

export interface Lifted {
  handle: Handle;
  spot: Spot;
  /** From the top of the hours in view. */
  fingerY: number;
}

function liftedBy({ grip, travel, scrolled }: Hold, grid: Grid): Lifted {
  const { handle, onGrid } = grip;
  const fingerY = onGrid.y - grip.scrolled + travel.y;
  const finger = { x: onGrid.x + travel.x, y: scrolled + fingerY };
  const spot = (fingerY < 0 && dateSpot(grid, handle, finger.x, scrolled)) || dropSpot(grid, handle, onGrid, finger);
  return { handle, spot, fingerY };
}

/** Marks a date as the one that a drag would end on. */
export function useDropDay(day: Day | null): void {
  useEffect(() => {
    if (!day) return undefined;
    showDropDay(day);
    return () => showDropDay(null);
  }, [day]);
}

/** A block stays lifted until its move is confirmed or cancelled. */
export function useDrag(
  grid: Grid,
  { view, offset, size }: Scroller,
  onLift: () => void,
): { gesture: ComposedGesture; lifted: Lifted | null } {
  const zone = useZone();
  const handles = handlesOf(grid);
  const gripped = useSharedValue<Grip | null>(null);
  const [hold, setHold] = useState<Hold | null>(null);
  const lifted = hold && liftedBy(hold, grid);

  useDropDay(lifted?.spot.day ?? null);

  const scrollAtEdge = useEffectEvent(() => {
    const pull = hold ? edgePull(hold.grip.onGrid.y - hold.grip.scrolled, hold.travel.y, size.get()) : 0;
    const scrolled = offset.get();
    if (pull) view.current?.scrollTo({ y: Math.max(0, scrolled + pull * FRAME_MS), animated: false });
    if (scrolled !== hold?.scrolled) setHold((latest) => latest && { ...latest, scrolled });
  });
  const isInHand = hold !== null && !hold.isLetGo;
  useEffect(() => {
    const timer = isInHand ? setInterval(scrollAtEdge, FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [isInHand]);

  const lift = (): void => {
    onLift();
    signalLift();
  };

  const drop = async (last: Hold, isMeant: boolean): Promise<void> => {
    const { handle, spot } = liftedBy(last, grid);
    setHold({ ...last, isLetGo: true });
    const hasMoved = spot.day !== handle.day || spot.minute !== handle.minute;
    if (isMeant && hasMoved && handle.itemId) await moveItem(handle.itemId, destinationOf(spot, zone));
    setHold(null);
  };

  const holdAt = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Hold | null => {
    'worklet';
    const grip = gripped.get();
    return (
      grip && {
        grip,
        travel: { x: absoluteX - grip.onScreen.x, y: absoluteY - grip.onScreen.y },
        scrolled: offset.get(),
      }
    );
  };

  const dragging = (pan: PanGesture, isMouseOnly: boolean): PanGesture =>
    pan
      .onTouchesDown(({ allTouches, pointerType }, manager) => {
        'worklet';
        const touch = allTouches.length === 1 ? allTouches[0] : undefined;
        const handle = touch && handleAt(handles, touch);
        if (!touch || !handle?.itemId || (isMouseOnly && pointerType !== PointerType.MOUSE)) return manager.fail();
        const { x, y, absoluteX, absoluteY } = touch;
        gripped.set({ handle, onGrid: { x, y }, onScreen: { x: absoluteX, y: absoluteY }, scrolled: offset.get() });
      })
      .onStart((finger) => {
        'worklet';
        scheduleOnRN(lift);
        scheduleOnRN(setHold, holdAt(finger));
      })
      .onUpdate((finger) => {
        'worklet';
        scheduleOnRN(setHold, holdAt(finger));
      })
      .onEnd((finger, isFinished) => {
        'worklet';
        const last = holdAt(finger);
        if (last) scheduleOnRN(drop, last, isFinished);
      });

  return { gesture: holdGesture('hold-and-drag', dragging), lifted };
}
