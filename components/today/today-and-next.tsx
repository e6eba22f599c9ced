import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type RefObject, useEffect } from 'react';
import type { ScrollView } from 'react-native';
import { useToday } from '@/hooks/use-clock';
import { useFreshItems } from '@/hooks/use-fresh-items';
import { useScrollToLine } from '@/hooks/use-scroll-to-line';
import type { TabRoutes } from '@/services/navigation';
import { Column } from '../ui/layout';
import { ComingUp } from './coming-up';
import { SoughtLineContext } from './item-section';
import { TodayPage } from './today-page';

/** Both of Today's pages. It scrolls to what was just added, and its tab or a new day brings back the top. */
export function TodayAndNext({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const today = useToday();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useEffect(() => {
    const toTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });
    toTop();
    return navigation.addListener('tabPress', toTop);
  }, [navigation, scrollRef, today]);
  const fresh = useFreshItems();
  const itemId = fresh[0]?.id;
  const { contentRef, lineRef } = useScrollToLine(scrollRef, itemId);
  return (
    <SoughtLineContext value={{ itemId, attach: lineRef }}>
      <Column ref={contentRef} gap="pageGap">
        <TodayPage fresh={fresh} />
        <ComingUp fresh={fresh} />
      </Column>
    </SoughtLineContext>
  );
}
