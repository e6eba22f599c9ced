import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SIZE } from '@/constants/theme';
import type { TimelineView } from '@/core/timeline/views';
import { themedStyles } from '@/hooks/use-theme';
import { showView } from '@/stores/timeline-store';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

const VIEWS = [
  ['day', 'Day'],
  ['week', 'Week'],
  ['fortnight', '14 days'],
  ['month', 'Month'],
] as const;

export function ViewSwitch({ current }: { current: TimelineView }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="View" style={styles.track}>
      {VIEWS.map(([view, label]) => (
        <Tappable
          key={view}
          role="radio"
          aria-checked={view === current}
          onPress={() => showView(view)}
          style={[styles.segment, view === current && styles.current]}
        >
          <Text variant="label" color={view === current ? 'onTint' : 'tint'} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flex: 1,
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.page,
    boxShadow: SHADOW.page,
  },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center', borderRadius: RADIUS.chip },
  current: { backgroundColor: colors.tint },
}));
