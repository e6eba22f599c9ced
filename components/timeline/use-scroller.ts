import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

/** One direction in which the grid scrolls. */
export interface Scroller {
  view: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** How much of the grid shows. */
  size: SharedValue<number>;
}

export function useScroller(): Scroller {
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(view);
  const size = useSharedValue(0);
  return { view, offset, size };
}
