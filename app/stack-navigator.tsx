import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackRoutes } from '@/services/navigation';
import { HiddenBehind, OVER_THE_TABS } from './hidden-behind';
import {
  AccountScreen,
  CalendarsScreen,
  EditorScreen,
  InboxScreen,
  PhotoCheckScreen,
  SearchScreen,
  SignInScreen,
} from './later-screens';
import { screenLayout } from './screen-layout';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        layout={({ children }) => <HiddenBehind>{children}</HiddenBehind>}
      />
      <Stack.Group screenLayout={screenLayout} screenOptions={OVER_THE_TABS}>
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          getId={({ params }) => JSON.stringify(params)}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Calendars" component={CalendarsScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        {/* A swipe back would fight the dragging of the picture. */}
        <Stack.Screen name="PhotoCheck" component={PhotoCheckScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Search" component={SearchScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
