import type { Diary } from '../schedule/diary';
import type { Day } from '../time/day';
import { barsOver } from './bars';
import { blocksOf } from './blocks';
import { type Grid, type Panel, panelOf, type Strip } from './grid';
import { foldedAxis, nightsOf } from './hour-axis';
import { thingsOn } from './things';

const MIN_LANE_WIDTH = 36;
const MIN_HOUR_HEIGHT = 10;
const MIN_BAR_ROWS = 2;
/** The most of a week's height that its bars take. */
const BARS_SHARE = 0.12;
/** A finger can't place a block more finely than this many points. */
const MIN_STEP_HEIGHT = 6;

type WeekSizes = Record<'height' | 'gutter' | 'headHeight' | 'rowHeight' | 'minBlockHeight', number>;

/** Its dates start at `headTop`, and its bars lie between those and its hours. */
type WeekPanel = Panel & { headTop: number };

/**
 * Weeks whose waking hours share the height evenly, with each night folded to a line. Weeks on the same page lie one
 * under the other. They outgrow the height only on a very low page.
 */
export function weekGrid(diary: Diary, weeks: readonly (Strip & { days: Day[] })[], sizes: WeekSizes): Grid<WeekPanel> {
  const { height, gutter, headHeight, rowHeight, minBlockHeight } = sizes;
  const stackedCount = weeks.filter(({ left }) => left === weeks[0]?.left).length;
  const maxRows = Math.max(MIN_BAR_ROWS, Math.floor((BARS_SHARE * height) / stackedCount / rowHeight));
  const barred = weeks.map((week) => ({ ...week, bars: barsOver(diary, week.days, maxRows) }));
  const rows = Math.max(0, ...barred.flatMap(({ bars }) => bars.map(({ row }) => row + 1)));
  const aboveHours = headHeight + rows * rowHeight;

  const folds = nightsOf(diary.waking);
  const hours = folds.reduce((left, { from, to }) => left - (to - from) / 60, 24);
  const fixedHeight = aboveHours + folds.length * minBlockHeight;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, (height / stackedCount - fixedHeight) / hours);
  const axis = foldedAxis(folds, hourHeight, minBlockHeight);
  const minMinutes = 60 * Math.min(1, minBlockHeight / hourHeight);

  const panels = barred.map(({ days, left, width, bars }, index) => {
    const headTop = (index % stackedCount) * (fixedHeight + hours * hourHeight);
    const place = { left: left + gutter, top: headTop + aboveHours, width: width - gutter };
    const dayWidth = place.width / days.length;
    const maxLanes = Math.max(2, Math.floor(dayWidth / MIN_LANE_WIDTH));
    // A block runs on under the later lanes, so that as much as can be of its title shows.
    const panel = panelOf(days, place, axis, (day) =>
      blocksOf(thingsOn(diary, day), day, diary.zone, { minMinutes, maxLanes, folds }).map((block) => ({
        ...block,
        span: block.lanes - block.lane,
      })),
    );
    const placed = bars.map((bar) => {
      const top = headTop + headHeight + bar.row * rowHeight;
      const frame = {
        left: place.left + bar.from * dayWidth,
        width: (bar.to - bar.from) * dayWidth,
        top,
        height: rowHeight,
      };
      return { ...bar, frame, firstDay: days[bar.from] ?? '', lastDay: days[bar.to - 1] ?? '' };
    });
    return { ...panel, headTop, bars: placed };
  });
  return { panels, step: hourHeight / 4 < MIN_STEP_HEIGHT ? 30 : 15, dates: [] };
}
