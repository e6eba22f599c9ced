import { useRef, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';
import { PAGE_TURN_MS } from '@/constants/theme';
import type { Size } from '@/core/photo/outlines';
import type { Viewpoint } from '@/core/photo/viewpoint';

const GLIDE = { duration: PAGE_TURN_MS, easing: Easing.out(Easing.cubic), useNativeDriver: false };

interface MovingView {
  style: Animated.WithAnimatedObject<ViewStyle>;
  now(): Viewpoint;
  jumpTo(view: Viewpoint): void;
  glideTo(view: Viewpoint): void;
}

/** Moves and sizes a picture without rendering again. It is laid out, not scaled, so that outlines on it stay thin. */
export function useViewpoint(picture: Size): MovingView {
  const latest = useRef<Viewpoint | null>(null);
  const [{ corner, scale }] = useState(() => ({ corner: new Animated.ValueXY(), scale: new Animated.Value(0) }));
  const jumpTo = (view: Viewpoint): void => {
    latest.current = view;
    corner.setValue(view);
    scale.setValue(view.scale);
  };
  const glideTo = (view: Viewpoint): void => {
    if (!latest.current) return jumpTo(view);
    latest.current = view;
    Animated.parallel([
      Animated.timing(corner, { ...GLIDE, toValue: { x: view.x, y: view.y } }),
      Animated.timing(scale, { ...GLIDE, toValue: view.scale }),
    ]).start();
  };
  const style = {
    ...corner.getLayout(),
    width: Animated.multiply(scale, picture.width),
    height: Animated.multiply(scale, picture.height),
  };
  return { style, jumpTo, glideTo, now: (): Viewpoint => latest.current ?? { x: 0, y: 0, scale: 1 } };
}
