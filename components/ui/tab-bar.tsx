import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { openTab, type TabRoutes } from '@/services/navigation';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sun',
  Timeline: 'book-open',
  Capture: 'edit-3',
  Weekly: 'repeat',
  Settings: 'settings',
};

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => (
          <Tab key={name} name={name as keyof TabRoutes} isSelected={index === state.index} />
        ))}
      </View>
    </View>
  );
}

function Tab({ name, isSelected }: { name: keyof TabRoutes; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const ink = isSelected ? 'tint' : 'muted';
  const open = (): void => {
    if (Platform.OS !== 'web') void selectionAsync();
    openTab(name);
  };
  return (
    <Tappable role="tab" aria-selected={isSelected} onPress={open} style={[styles.tab, isSelected && styles.selected]}>
      <Icon name={ICONS[name]} color={ink} />
      <Text color={ink} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {name}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: SIZE.line, borderTopColor: colors.rule, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: SIZE.column },
  tab: {
    flex: 1,
    minHeight: SIZE.tabBar,
    alignItems: 'center',
    gap: SPACE.hair,
    borderTopWidth: SIZE.boldLine,
    borderTopColor: colors.page,
  },
  selected: { borderTopColor: colors.tint },
  // Five labels share the width, so they keep their size at every text setting.
  label: TYPE.caption,
}));
