import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { MishapBoundary } from '@/components/ui/mishap';
import { useLaunchStore } from '@/stores/features';

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  // A browser would otherwise let the Tab key wander into the screens behind.
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  // Nothing that one person typed or looked at stays on screen for the next.
  const profileId = useLaunchStore((state) => state.shownProfileId);
  return (
    <View style={[layout.fill, isBehind && styles.behind]}>
      <MishapBoundary key={profileId}>
        <Suspense>{children}</Suspense>
      </MishapBoundary>
    </View>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}

// `visibility` keeps a screen's scroll position, but is missing from React Native's types.
const styles = StyleSheet.create({ behind: { visibility: 'hidden' } as object });
