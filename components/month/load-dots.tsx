import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { type Load, LOAD_LIMITS } from '@/core/timeline/load';
import { useTheme } from '@/hooks/use-theme';

const { mediumFromPercent, heavyOverPercent, heavyFromHours } = LOAD_LIMITS;

export const LOADS: Record<Load, { dots: number; color: ColorName; name: string; meaning: string }> = {
  light: { dots: 1, color: 'loadLight', name: 'Light', meaning: `under ${mediumFromPercent}% of waking hours` },
  medium: { dots: 2, color: 'loadMedium', name: 'Busy', meaning: `${mediumFromPercent}–${heavyOverPercent}%` },
  heavy: {
    dots: 3,
    color: 'loadHeavy',
    name: 'Full',
    meaning: `over ${heavyOverPercent}%, or ${heavyFromHours} hours or more`,
  },
};

/** The number of dots says what their colour does. */
export function LoadDots({ load }: { load: Load | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.dots}>
      {load &&
        Array.from({ length: LOADS[load].dots }, (_, dot) => (
          <View key={dot} testID="load-dot" style={[styles.dot, { backgroundColor: colors[LOADS[load].color] }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.hair, width: SPACE.xxl, height: SPACE.sm },
  dot: { width: SPACE.sm, borderRadius: RADIUS.round },
});
