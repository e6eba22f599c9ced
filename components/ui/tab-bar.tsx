import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={name}
            name={name as keyof TabRoutes}
            isSelected={index === state.index}
            onPress={() => navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const ink = isSelected ? 'tint' : 'muted';
  // The round button lives here, where it can cover nothing.
  const isRound = name === 'Capture';
  const open = (): void => {
    if (Platform.OS !== 'web') void selectionAsync();
    onPress();
    openTab(name);
  };
  return (
    <Tappable role="tab" aria-selected={isSelected} onPress={open} style={[styles.tab, isSelected && styles.selected]}>
      <View style={[styles.icon, isRound && styles.round]}>
        <Icon name={ICONS[name]} color={isRound ? 'onAccent' : ink} size={isRound ? SIZE.icon - SPACE.xs : undefined} />
      </View>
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
    borderTopWidth: SIZE.boldLine,
    borderTopColor: colors.page,
  },
  icon: { width: SIZE.roundButton, height: SIZE.roundButton, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.round, backgroundColor: colors.accent },
  selected: { borderTopColor: colors.tint },
  // Five labels share the width, so they keep their size at every text setting.
  label: TYPE.caption,
}));
