import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SIZE, SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';
import { turnPage, useTimelineStore } from '@/stores/timeline-store';
import { MonthPages } from '../month/month-pages';
import { layout } from '../ui/layout';
import { HourPages } from './hour-pages';
import { PageButtons } from './page-buttons';
import { ViewSwitch } from './view-switch';

/** Below this, the page needs the desk's margins to fit seven thumb-sized days. */
const NARROW_WINDOW = 360;

export function Timeline(): ReactNode {
  const { view, day: chosenDay } = useTimelineStore();
  const today = useToday();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(0);
  const pageCount = windowWidth >= SIZE.spread ? 2 : 1;
  const paging = { pageCount, onTurn: (turns: number) => turnPage(turns, pageCount) };
  const day = chosenDay ?? today;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ViewSwitch current={view} />
      <View
        testID="pages"
        style={[layout.fill, windowWidth < NARROW_WINDOW && styles.edgeToEdge]}
        // A hidden tab measures nothing, and must keep its place for when it is shown again.
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
      >
        {view === 'month' ? (
          <MonthPages day={day} {...paging} />
        ) : (
          width > 0 && <HourPages view={view} day={day} width={width} {...paging} />
        )}
      </View>
      <PageButtons view={view} {...paging} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACE.sm },
  edgeToEdge: { marginHorizontal: -SPACE.sm },
});
