import { format } from 'date-fns/format';
import { Fragment, type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Day, daysFrom, dayToDate, mondayOf } from '@/core/time/day';
import { dayGrid, openingHeight } from '@/core/timeline/day-grid';
import { handlesOf } from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { useClockStore } from '@/stores/clock-store';
import { currentDiary } from '@/stores/schedule/diary';
import { useTimelineStore } from '@/stores/timeline-store';
import { useUndoStore } from '@/stores/undo-store';
import { Text } from '../ui/text';
import { DateButton } from './date-button';
import { DayBlock } from './day-block';
import { ClockChangeBand, DayColumn } from './day-column';
import { HourRules } from './hour-rules';
import { Hours } from './hours';
import { LooseLines } from './loose-lines';
import { OutOfSight } from './out-of-sight';
import { GRID } from './sizes';
import { AcrossPages, type PagesProps, PageTitle, roomOnPage, Spread } from './spread';
import { useScroller } from './use-scroller';

export function DayPages({ days, width, height }: PagesProps): ReactNode {
  const growth = Math.max(1, useTextGrowth());
  const pages = days.map((day, page) => ({ day, ...roomOnPage(page, days.length, width) }));
  const grid = dayGrid(useDiary(), pages, {
    gutter: GRID.gutter * growth,
    hourHeight: GRID.hourHeight * growth,
    minBlockHeight: GRID.minBlockHeight * growth,
    minLaneWidth: GRID.minLaneWidth * growth,
  });
  return (
    <Spread pageCount={days.length}>
      <AcrossPages>
        {pages.map(({ day, width: pageWidth }, page) => (
          <Fragment key={page}>
            <DayHead day={day} />
            <LooseLines day={day} width={pageWidth} maxHeight={height * GRID.looseShare} />
          </Fragment>
        ))}
      </AcrossPages>
      <DayHours grid={grid} gutter={GRID.gutter * growth} />
    </Spread>
  );
}

function DayHead({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const dropDay = useTimelineStore((state) => state.dropDay);
  return (
    <>
      <PageTitle title={format(dayToDate(day), 'EEEE')} day={day} figure={format(dayToDate(day), 'd MMM')} />
      <View role="group" aria-label="Days of the week" style={styles.strip}>
        {daysFrom(mondayOf(day), 7).map((date, index) => (
          <DateButton key={index} day={date} isChosen={date === (dropDay ?? day)} isDropTarget={dropDay !== null} />
        ))}
      </View>
    </>
  );
}

function DayHours({ grid, gutter }: { grid: Grid; gutter: number }): ReactNode {
  const styles = useStyles();
  const scroller = useScroller();
  const columns = grid.panels.flatMap((panel) => panel.columns);
  const firstDay = columns[0]?.day;
  const handles = handlesOf(grid);
  const jumps = useTimelineStore((state) => state.jumps);
  const freshIds = useUndoStore((state) => state.offer?.freshItemIds);
  const freshTop = handles.find(({ itemId }) => itemId && freshIds?.has(itemId))?.frame.top;
  // A phone can scroll only once it has measured the content.
  const [isMeasured, setIsMeasured] = useState(false);

  const scrollTo = (y: number, animated = true): void =>
    scroller.view.current?.scrollTo({ y: Math.max(0, y - SPACE.md), animated });
  const open = useEffectEvent(() => {
    const usual = openingHeight(grid, currentDiary(), useClockStore.getState().now);
    scrollTo(freshTop === undefined ? usual : freshTop - GRID.hourHeight, false);
  });
  useLayoutEffect(() => open(), [firstDay, jumps, isMeasured]);

  const revealFresh = useEffectEvent(() => {
    if (freshTop === undefined || scroller.size.get() === 0) return;
    const inView = freshTop - scroller.offset.get();
    if (inView < 0 || inView + SIZE.target > scroller.size.get()) scrollTo(freshTop - GRID.hourHeight);
  });
  useEffect(() => revealFresh(), [freshTop]);

  return (
    <View style={styles.window}>
      <Hours grid={grid} scroller={scroller} onMeasure={() => setIsMeasured(true)}>
        {grid.panels.map((panel, page) => (
          <HourRules key={page} panel={panel} gutter={gutter} />
        ))}
        {columns.map((column, page) => (
          <DayColumn key={page} column={column}>
            <ClockChangeBand column={column} />
            {column.blocks.map((block, place) => (
              <DayBlock key={place} block={block} day={column.day} scrolled={scroller.offset} />
            ))}
          </DayColumn>
        ))}
      </Hours>
      {handles.length === 0 && (
        <Text variant="small" color="muted" style={styles.hint}>
          Tap a line to write on it
        </Text>
      )}
      {(['earlier', 'later'] as const).map((side) => (
        <OutOfSight
          key={side}
          side={side}
          frames={handles.map(({ frame }) => frame)}
          width={gutter}
          scroller={scroller}
          onPick={scrollTo}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', borderBottomWidth: SIZE.line, borderBottomColor: colors.border },
  window: { flex: 1 },
  hint: {
    position: 'absolute',
    top: '45%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.desk,
    pointerEvents: 'none',
  },
}));
