import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import { type Day, daysBetween, daysFrom, mondayOf, shiftDay } from '@/core/time/day';
import { dateAt, type Point } from '@/core/timeline/drag';
import { evenShares } from '@/core/timeline/grid';
import { useWording } from '@/hooks/use-clock';
import { useTheme } from '@/hooks/use-theme';
import { moveItem } from '@/stores/schedule/move-item';
import { DropLabel } from './drop-label';
import { holdGesture, signalLift } from './hold-gesture';
import { useDropDay } from './use-drag';
import { useGestureGuard } from './use-gesture-guard';

interface Props {
  item: Item;
  /** The page that it is listed on, and that page's width. */
  day: Day;
  width: number;
  children: ReactNode;
}

/** A line above a day's hours, which can be dragged up onto one of the week's dates. A span keeps its length. */
export function DraggableLine({ item, day, width, children }: Props): ReactNode {
  const wording = useWording();
  const { colors } = useTheme();
  const { guardRef, claimTouch } = useGestureGuard();
  const [finger, setFinger] = useState<Point | null>(null);
  const dayUnder = ({ x, y }: Point): Day =>
    (y < 0 && dateAt(evenShares(daysFrom(mondayOf(day), 7), { left: 0, width }), x)?.day) || day;
  const target = finger && dayUnder(finger);
  useDropDay(target);

  const lift = (at: Point): void => {
    claimTouch();
    signalLift();
    setFinger(at);
  };
  const drop = (at: Point, isMeant: boolean): void => {
    setFinger(null);
    if (isMeant) void moveItem(item.id, shiftDay(item.date, daysBetween(day, dayUnder(at))));
  };
  const gesture = holdGesture('hold-line', (pan, isMouseOnly) =>
    pan
      .onTouchesDown(({ pointerType }, manager) => {
        'worklet';
        if (isMouseOnly && pointerType !== PointerType.MOUSE) manager.fail();
      })
      .onStart(({ x, y }) => {
        'worklet';
        scheduleOnRN(lift, { x, y });
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        scheduleOnRN(setFinger, { x, y });
      })
      .onEnd(({ x, y }, isFinished) => {
        'worklet';
        scheduleOnRN(drop, { x, y }, isFinished);
      }),
  );

  return (
    <View ref={guardRef}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={finger && { backgroundColor: colors.tintWash }}>
          {children}
          {target ? (
            <DropLabel top={SPACE.sm}>
              {target === day ? 'Drag it up to a date' : `To ${wording.date(target)}`}
            </DropLabel>
          ) : null}
        </View>
      </GestureDetector>
    </View>
  );
}
