import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSecondTapStore } from '@/stores/second-tap';

export function SecondTapShield(): ReactNode {
  const isSwallowing = useSecondTapStore((state) => state.isSwallowing);
  return isSwallowing && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
