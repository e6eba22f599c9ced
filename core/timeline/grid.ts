import { DAY_MINUTES } from '../time/clock';
import type { Day } from '../time/day';
import type { Bar } from './bars';
import type { Block } from './blocks';
import { bandOf, heightAt, type HourAxis } from './hour-axis';
import type { Thing } from './things';

export interface Strip {
  left: number;
  width: number;
}

export interface Frame extends Strip {
  top: number;
  height: number;
}

/** Its frame is within its column. */
export type PlacedBlock = Block & { frame: Frame };

export type PlacedBar = Bar & { frame: Frame; firstDay: Day; lastDay: Day };

export interface GridColumn {
  day: Day;
  frame: Frame;
  axis: HourAxis;
  blocks: PlacedBlock[];
}

/** Days side by side on one hour axis, whose labels stand to the left of the frame. */
export interface Panel {
  frame: Frame;
  axis: HourAxis;
  columns: GridColumn[];
  /** Just above the frame. */
  bars: PlacedBar[];
}

/** The hours of the open pages, measured in points. */
export interface Grid<P extends Panel = Panel> {
  panels: P[];
  /** A drag moves by this many minutes. */
  step: number;
  /** Dates above the hours, which a block can be dropped on. */
  dates: (Strip & { day: Day })[];
}

export function evenShares(days: readonly Day[], { left, width }: Strip): (Strip & { day: Day })[] {
  const share = width / days.length;
  return days.map((day, index) => ({ day, left: left + index * share, width: share }));
}

export function panelOf(
  days: readonly Day[],
  place: Strip & { top: number },
  axis: HourAxis,
  blocksOf: (day: Day) => Block[],
): Panel {
  const frame = { ...place, height: heightAt(axis, DAY_MINUTES) };
  const columns = evenShares(days, place).map(({ day, left, width }) => {
    const blocks = blocksOf(day).map((block) => {
      const laneWidth = width / block.lanes;
      return {
        ...block,
        frame: { left: block.lane * laneWidth, width: block.span * laneWidth, ...bandOf(axis, block) },
      };
    });
    return { day, axis, blocks, frame: { ...frame, left, width } };
  });
  return { frame, axis, columns, bars: [] };
}

/** What is drawn less than `reach` above or below a height in a column. */
export function thingsNear({ blocks }: GridColumn, y: number, reach: number): Thing[] {
  return blocks
    .filter(({ frame }) => frame.top < y + reach && frame.top + frame.height > y - reach)
    .flatMap(({ things }) => things);
}
