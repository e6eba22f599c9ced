import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { useSecondTapStore } from '@/stores/second-tap';

/** Covers the spot just tapped, so that a double tap can't reach the system's own fields, switches and pickers either. */
export function SecondTapShield(): ReactNode {
  const spot = useSecondTapStore((state) => state.spot);
  return (
    <View style={styles.window}>
      {spot && <View collapsable={false} style={[styles.patch, { left: spot.pageX, top: spot.pageY }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  patch: {
    position: 'absolute',
    width: SIZE.target,
    height: SIZE.target,
    margin: -SIZE.target / 2,
    userSelect: 'none',
  },
});
