import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { OPACITY, SIZE } from '@/constants/theme';
import { admitTap } from '@/stores/second-tap';
import { PRESS_ON_SPACE } from './press-on-space';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on an arrow or a stepper. */
  repeats?: boolean;
}

/** The base of everything that can be tapped: it fits a thumb, shows the press, and takes a double tap as one. */
export function Tappable({ style, disabled, role = 'button', repeats, onPress, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      {...PRESS_ON_SPACE}
      {...props}
      role={role}
      disabled={disabled}
      onPress={(event) => admitTap(event?.nativeEvent, repeats) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
