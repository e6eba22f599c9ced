import type { ComponentProps } from 'react';
import Animated, {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

export interface Scroller {
  view: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** How much of the grid shows. */
  size: SharedValue<number>;
  props: ComponentProps<typeof Animated.ScrollView>;
}

export function useScroller(): Scroller {
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const size = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.y));
  const props: Scroller['props'] = {
    ref: view,
    alwaysBounceVertical: false,
    showsVerticalScrollIndicator: false,
    onScroll,
    // A browser measures nothing while another screen covers this one.
    onLayout: ({ nativeEvent: { layout } }) => size.set(layout.height || size.get()),
  };
  return { view, offset, size, props };
}
