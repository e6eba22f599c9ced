import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useSelfOpeningScreens } from '@/hooks/use-self-opening-screens';
import { navigationRef } from '@/services/navigation';

const Stack = createNativeStackNavigator();
const Blank = () => null;

function SelfOpeningScreens() {
  useSelfOpeningScreens();
  return null;
}

/** Lets this much time pass on Jest's fake clock. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

/** Renders one component as the screen in front. Opening a tab leaves it. */
export async function showAsScreen(component) {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Inbox" component={component} />
        <Stack.Screen name="Tabs" component={Blank} />
        <Stack.Screen name="SignIn" component={Blank} />
      </Stack.Navigator>
      <SelfOpeningScreens />
    </NavigationContainer>,
  );
  await pass();
}
