import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';

interface Props {
  label: string;
  icon: IconName;
  tone: 'tint' | 'done' | 'warning' | 'danger';
}

export function Badge({ label, icon, tone }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Wash`] }]}>
      <Icon name={icon} color={tone} size={TYPE.caption.fontSize} />
      <Text variant="caption" color={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.control,
  },
});
