import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export function UploadBar({ sent }: { sent: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * sent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sent"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.border, overflow: 'hidden' },
  bar: { flex: 1, backgroundColor: colors.tint },
}));
