import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

const HOLD_MS = 300;
const MOUSE_SLACK = 4;

/** A finger holds something to lift it, so that a plain swipe still scrolls. A mouse drags at once. */
export function holdGesture(
  testId: string,
  dragging: (pan: PanGesture, isMouseOnly: boolean) => PanGesture,
): ComposedGesture {
  const byFinger = Gesture.Pan().withTestId(testId).activateAfterLongPress(HOLD_MS);
  const byMouse = Gesture.Pan().minDistance(MOUSE_SLACK);
  return Gesture.Race(dragging(byFinger.maxPointers(1), false), dragging(byMouse.enabled(Platform.OS === 'web'), true));
}

export function signalLift(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
