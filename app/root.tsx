import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Announcer } from '@/components/ui/announcer';
import { Mishap, MishapBoundary } from '@/components/ui/mishap';
import { SecondTapShield } from '@/components/ui/second-tap-shield';
import { useSelfOpeningScreens } from '@/hooks/use-self-opening-screens';
import { ThemeContext, useChosenTheme } from '@/hooks/use-theme';
import { navigationRef, openWaitingScreens } from '@/services/navigation';
import { useLaunchStore } from '@/stores/features';
import { dismissPassingNotices } from '@/stores/notice-store';
import { catchUp } from '@/stores/sync/sync';
import { loadTheRest } from './later-screens';
import { LINKING } from './linking';
import { StackNavigator } from './stack-navigator';
import { startApp } from './start-app';

void SplashScreen.preventAutoHideAsync();

function afterChangeOfScreen(): void {
  dismissPassingNotices();
  catchUp();
}

export function Root(): ReactNode {
  const stage = useLaunchStore((state) => state.stage);
  const theme = useChosenTheme();
  const { colors, scheme } = theme;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.tint,
    background: colors.desk,
    card: colors.page,
    text: colors.text,
    border: colors.rule,
    notification: colors.accent,
  };

  useEffect(() => {
    if (stage !== 'opening') SplashScreen.hide();
    if (stage === 'open') void loadTheRest();
  }, [stage]);
  useSelfOpeningScreens();

  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {stage === 'failed' && (
          <Mishap
            title="Your plan couldn’t be opened"
            detail="This device’s storage didn’t answer. Nothing was changed."
            onRetry={startApp}
          />
        )}
        {stage === 'open' && (
          <MishapBoundary>
            <NavigationContainer
              ref={navigationRef}
              linking={LINKING}
              onReady={openWaitingScreens}
              onStateChange={afterChangeOfScreen}
              theme={{ ...base, colors: navigationColors }}
              documentTitle={{ enabled: false }}
            >
              <StackNavigator />
            </NavigationContainer>
          </MishapBoundary>
        )}
        <SecondTapShield />
        <Announcer />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
