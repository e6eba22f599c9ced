import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import type { Load } from '@/core/timeline/load';
import { useTheme } from '@/hooks/use-theme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export const LOADS: Record<Load, { dots: number; color: ColorName; name: string }> = {
  light: { dots: 1, color: 'loadLight', name: 'Light' },
  medium: { dots: 2, color: 'loadMedium', name: 'Busy' },
  heavy: { dots: 3, color: 'loadHeavy', name: 'Full' },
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

export function LoadKey(): ReactNode {
  return (
    <Row gap="lg" role="group" aria-label="What the dots mean" style={styles.key}>
      {(Object.keys(LOADS) as Load[]).map((load) => (
        <Row key={load} gap="xs">
          <LoadDots load={load} />
          <Text variant="caption" color="muted">
            {LOADS[load].name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: 'center', paddingVertical: SPACE.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.hair, height: SPACE.sm },
  dot: { width: SPACE.sm, borderRadius: RADIUS.round },
});
