import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SIZE, SPACE } from '@/constants/theme';
import { daysShown } from '@/core/timeline/views';
import { useToday } from '@/hooks/use-clock';
import { turnPage, useTimelineStore } from '@/stores/timeline-store';
import { SearchButton } from '../search/search-button';
import { Row } from '../ui/layout';
import { CrowdDialog } from './crowd-dialog';
import { DayPages } from './day-pages';
import { MonthPages } from './month/month-pages';
import { PageFoot } from './page-foot';
import { PageTurner } from './page-turner';
import { ViewSwitch } from './view-switch';
import { WeekPages } from './week-pages';

/** The pages key their lines and blocks by place, so that a turn redraws them instead of making them anew. */
export function Timeline(): ReactNode {
  const today = useToday();
  const view = useTimelineStore((state) => state.view);
  const day = useTimelineStore((state) => state.day) ?? today;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pageCount = useWindowDimensions().width >= SIZE.spread ? 2 : 1;
  const days = daysShown(view, day, pageCount);
  const turn = (turns: number): void => turnPage(turns, pageCount);
  const Pages = { day: DayPages, week: WeekPages, fortnight: WeekPages, month: MonthPages }[view];
  return (
    <GestureHandlerRootView style={styles.root}>
      <Row gap="xs" style={styles.top}>
        <ViewSwitch current={view} />
        <SearchButton />
      </Row>
      <View
        testID="pages"
        style={styles.pages}
        // A hidden tab measures nothing, and must keep its place for when it is shown again.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        <PageTurner day={days[0] ?? day} onTurn={turn}>
          {size.width > 0 && (
            <Pages day={day} days={days} pageCount={pageCount} width={size.width} height={size.height} />
          )}
        </PageTurner>
      </View>
      <PageFoot key={view} view={view} days={days} pageCount={pageCount} onTurn={turn} />
      <CrowdDialog />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACE.sm },
  top: { justifyContent: 'center' },
  // Seven days need the desk's margins too.
  pages: { flex: 1, marginHorizontal: -SPACE.sm },
});
