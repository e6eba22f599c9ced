import { format } from 'date-fns/format';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { type Day, dayToDate } from '@/core/time/day';
import { weekGrid } from '@/core/timeline/week-grid';
import { useDiary } from '@/hooks/use-plan';
import { ThemeContext, useTextGrowth, useTheme } from '@/hooks/use-theme';
import { layout } from '../ui/layout';
import { DateButton } from './date-button';
import { DayColumn } from './day-column';
import { HourRules } from './hour-rules';
import { Hours } from './hours';
import { WEEK, weekTextScale } from './sizes';
import { AcrossPages, type PagesProps, PageTitle, roomOnPage, Spread } from './spread';
import { useScroller } from './use-scroller';
import { WeekBar, WeekBlock } from './week-blocks';

/** One week or two, whole. Two lie side by side where the window is wider than it is high. */
export function WeekPages({ day, days, pageCount, width, height }: PagesProps): ReactNode {
  const theme = useTheme();
  const diary = useDiary();
  const scroller = useScroller();
  const [titleHeight, setTitleHeight] = useState<number>(SIZE.target);
  const weeks = [days.slice(0, 7), days.slice(7)].filter((week) => week.length > 0);
  const pages = pageCount > 1 && width > height ? weeks : [days];
  const rooms = weeks.map((week, index) => ({ days: week, ...roomOnPage(index % pages.length, pages.length, width) }));
  const textScale = weekTextScale(width / pages.length, (height * pages.length) / weeks.length, useTextGrowth());
  const isStacked = weeks.length > pages.length;
  const gutter = WEEK.gutter * textScale;
  const headHeight = (isStacked ? WEEK.lowHead : SIZE.target) * Math.max(1, textScale);
  const grid = weekGrid(diary, rooms, {
    height: height - titleHeight,
    gutter,
    headHeight,
    rowHeight: WEEK.rowHeight * textScale,
    minBlockHeight: WEEK.lineHeight * textScale,
  });

  return (
    <Spread pageCount={pages.length}>
      <View onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height || titleHeight)}>
        <AcrossPages>
          {pages.map(([first = day, ...rest], page) => (
            <RangeTitle key={page} first={first} last={rest.at(-1) ?? first} />
          ))}
        </AcrossPages>
      </View>
      <ThemeContext value={{ ...theme, textScale }}>
        <Hours grid={grid} scroller={scroller}>
          {grid.panels.map((panel, index) => (
            <Fragment key={index}>
              <View style={[layout.row, styles.heads, { ...panel.frame, top: panel.headTop, height: headHeight }]}>
                {panel.columns.map((column, nth) => (
                  <DateButton key={nth} day={column.day} isChosen={column.day === day} isLow={isStacked} />
                ))}
              </View>
              {panel.bars.map((bar, nth) => (
                <WeekBar key={nth} bar={bar} />
              ))}
              <HourRules panel={panel} gutter={gutter} isSmall />
              {panel.columns.map((column, nth) => (
                <DayColumn key={nth} column={column} isSmall>
                  {column.blocks.map((block, place) => (
                    <WeekBlock key={place} block={block} column={column} />
                  ))}
                </DayColumn>
              ))}
            </Fragment>
          ))}
        </Hours>
      </ThemeContext>
    </Spread>
  );
}

function RangeTitle({ first, last }: { first: Day; last: Day }): ReactNode {
  const [from, to] = [dayToDate(first), dayToDate(last)];
  const title = from.getMonth() === to.getMonth() ? format(to, 'MMMM') : `${format(from, 'MMM')}–${format(to, 'MMM')}`;
  return <PageTitle title={title} day={last} figure={`${from.getDate()}–${to.getDate()}`} />;
}

const styles = StyleSheet.create({ heads: { position: 'absolute' } });
