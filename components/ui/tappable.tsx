import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { OPACITY, SIZE } from '@/constants/theme';
import { PRESS_ON_SPACE } from './press-on-space';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and it shows the press. */
export function Tappable({ style, disabled, role = 'button', ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      {...PRESS_ON_SPACE}
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
