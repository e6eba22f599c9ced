import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from '@/core/photo/outlines';

/** A finger that wanders less than this has tapped. */
const TAP_SLOP = 8;

/** The middle of the fingers, and how far apart two are. */
interface Grip extends Point {
  spread: number | null;
}

interface Listeners {
  onTap(at: Point): void;
  /** `pinch` is null for one finger. */
  onDrag(step: { start: Point; from: Point; to: Point; pinch: number | null }): void;
}

/** Taps, drags and pinches on a view whose children take no touches, in its own points. */
export function useTouches({ onTap, onDrag }: Listeners): ViewProps {
  const touch = useRef<{ corner: Point; start: Point; last: Grip; hasMoved: boolean } | null>(null);

  function gripOf({ nativeEvent }: GestureResponderEvent, corner: Point): Grip {
    const [first = nativeEvent, second = first] = nativeEvent.touches;
    const spread = first === second ? null : Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
    return { x: (first.pageX + second.pageX) / 2 - corner.x, y: (first.pageY + second.pageY) / 2 - corner.y, spread };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const corner = { x: pageX - locationX, y: pageY - locationY };
      const start = gripOf(event, corner);
      touch.current = { corner, start, last: start, hasMoved: false };
    },
    onResponderMove(event) {
      if (!touch.current) return;
      const { corner, start, last, hasMoved } = touch.current;
      const grip = gripOf(event, corner);
      if (!hasMoved && !grip.spread && Math.hypot(grip.x - start.x, grip.y - start.y) < TAP_SLOP) return;
      const isSameGrip = !grip.spread === !last.spread;
      touch.current = { corner, start: isSameGrip ? start : grip, last: grip, hasMoved: true };
      if (isSameGrip)
        onDrag({ start, from: last, to: grip, pinch: grip.spread && last.spread && grip.spread / last.spread });
    },
    onResponderRelease() {
      if (touch.current && !touch.current.hasMoved) onTap(touch.current.start);
    },
  };
}
