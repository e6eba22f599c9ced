import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_TURN_MS } from '@/constants/theme';
import type { Day } from '@/core/time/day';
import { layout } from '../ui/layout';
import { useGestureGuard } from './use-gesture-guard';

const SWIPE_START = 20;
const SWIPE_TO_TURN = 70;
/** A flick counts for as far as it would travel in this long. */
const FLICK_SECONDS = 0.1;
const SLIDE_IN = 48;
const TURN = { duration: PAGE_TURN_MS };

/** For a scroller on the page, where a browser would keep sideways swipes. React Native's types lack the property. */
export const swipeable = { touchAction: 'pan-y' } as object;

interface Props {
  /** The first day on the page. When it changes, the new page slides in from that side. */
  day: Day;
  onTurn: (turns: number) => void;
  children: ReactNode;
}

export function PageTurner({ day, onTurn, children }: Props): ReactNode {
  const { guardRef, claimTouch } = useGestureGuard();
  const shift = useSharedValue(0);
  const lastDay = useRef(day);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  useLayoutEffect(() => {
    if (day === lastDay.current) return;
    const from = day > lastDay.current ? SLIDE_IN : -SLIDE_IN;
    lastDay.current = day;
    shift.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, TURN)));
  }, [day, shift]);

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onStart(() => {
      'worklet';
      scheduleOnRN(claimTouch);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      shift.set(translationX / 2);
    })
    .onEnd(({ translationX, velocityX }, isFinished) => {
      'worklet';
      const reach = translationX + velocityX * FLICK_SECONDS;
      shift.set(withTiming(0, TURN));
      if (isFinished && Math.abs(reach) >= SWIPE_TO_TURN) scheduleOnRN(onTurn, reach < 0 ? 1 : -1);
    });

  return (
    <View ref={guardRef} style={layout.fill}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[layout.fill, shifted]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
