import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { layOutDay } from '@/core/timeline/day-layout';
import { measureGrid } from '@/core/timeline/grid';
import { daysShown, type HourView } from '@/core/timeline/views';
import type { Day } from '@/core/time/day';
import { useDiary } from '@/hooks/use-plan';
import { useTextGrowth } from '@/hooks/use-theme';
import { useTimelineStore } from '@/stores/timeline-store';
import { DayHeader } from '../ui/page';
import { HourGrid } from './hour-grid';
import { LooseLines } from './loose-lines';
import { PageTurner } from './page-turner';
import { ProposalTray } from './proposal-tray';
import { RangeHeader } from './range-header';
import { GRID } from './sizes';
import { AcrossPages, Spread } from './spread';

interface Props {
  view: HourView;
  day: Day;
  width: number;
  pageCount: number;
  onTurn: (turns: number) => void;
}

/** A day, a week or 14 days on the hour axis. */
export function HourPages({ view, day, width, pageCount, onTurn }: Props): ReactNode {
  const diary = useDiary();
  const jumps = useTimelineStore((state) => state.jumps);
  const growth = Math.max(1, useTextGrowth());
  const height = useWindowDimensions().height / growth;
  const days = daysShown(view, day, pageCount);
  const layouts = days.map((shown) => layOutDay(diary, shown));
  const firstDay = days[0] ?? day;

  const gutter = GRID.gutter * growth;
  const minLaneWidth = GRID.minLaneWidth * growth;
  const pagePitch = (width + GRID.spine) / 2;
  const roomOn = (pageWidth: number): number => pageWidth - SIZE.pageEdge - gutter - SPACE.xs;
  const half = Math.ceil(days.length / 2);
  const isSpread = pageCount > 1 && half * minLaneWidth <= roomOn(pagePitch - GRID.spine);
  const pages = isSpread ? [layouts.slice(0, half), layouts.slice(half)] : [layouts];
  const room = roomOn(isSpread ? pagePitch - GRID.spine : width);
  const grid = measureGrid(pages, {
    hourHeight: (view === 'day' ? GRID.hourHeight : GRID.sharedHourHeight) * growth,
    minBlockHeight: GRID.minBlockHeight * growth,
    minLaneWidth,
    minBlankDayWidth: GRID.minBlankDayWidth * growth,
    room,
    pagePitch,
  });

  return (
    <>
      <PageTurner day={firstDay} canSwipe={!grid.scrollsSideways} onTurn={onTurn}>
        <Spread pageCount={pages.length}>
          <AcrossPages>
            {pages.map(([first, ...rest]) => (
              <View key={first?.day} style={styles.header}>
                {first && view === 'day' && <DayHeader day={first.day} />}
                {first && view !== 'day' && <RangeHeader first={first.day} last={(rest.at(-1) ?? first).day} />}
              </View>
            ))}
          </AcrossPages>
          {view === 'day' && (
            <View style={styles.loose}>
              <AcrossPages shrinks>
                {layouts.map((shown) => (
                  <LooseLines key={shown.day} items={shown.looseItems} events={shown.allDayEvents} />
                ))}
              </AcrossPages>
            </View>
          )}
          <HourGrid
            key={[view, firstDay, jumps].join()}
            grid={grid}
            gutter={gutter}
            room={room}
            hasOverview={height >= GRID.crampedWindow}
          />
        </Spread>
      </PageTurner>
      <ProposalTray
        days={days}
        width={width}
        folds={height < (view === 'day' ? GRID.crampedWindow : GRID.shortWindow)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  loose: { maxHeight: '38%' },
});
