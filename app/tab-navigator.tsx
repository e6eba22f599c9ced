import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/ui/tab-bar';
import type { TabRoutes } from '@/services/navigation';
import { endFirstOpen, useFirstOpenStore } from '@/stores/first-open-store';
import { SettingsScreen, TimelineScreen, WeeklyScreen } from './later-screens';
import { screenLayout } from './screen-layout';
import CaptureScreen from './screens/capture-screen';
import TodayScreen from './screens/today-screen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  return (
    <Tabs.Navigator
      initialRouteName={isFirstOpen ? 'Capture' : 'Today'}
      tabBar={(props) => !isFirstOpen && <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => (route.name === 'Capture' ? {} : { focus: endFirstOpen })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Capture" component={CaptureScreen} />
      <Tabs.Screen name="Weekly" component={WeeklyScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
