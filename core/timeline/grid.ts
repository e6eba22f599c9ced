import type { Block, DayLayout } from './day-layout';
import { heightAt, type HourAxis, hourAxisFor } from './hour-axis';

export interface Strip {
  left: number;
  width: number;
}

export interface Frame extends Strip {
  top: number;
  height: number;
}

export interface GridSizes {
  hourHeight: number;
  minBlockHeight: number;
  /** The narrowest that a block's words can be read at. */
  minLaneWidth: number;
  minBlankDayWidth: number;
  /** The width that one page has for its days. */
  room: number;
  /** From the left of one page of a spread to the left of the next. */
  pagePitch: number;
}

/** A frame's `left` is within its column. */
export type PlacedBlock = Block & { frame: Frame };
export type GridColumn = Strip & Omit<DayLayout, 'blocks'> & { blocks: PlacedBlock[] };

/** Days on one hour axis, measured in points. */
export interface Grid {
  axis: HourAxis;
  columns: GridColumn[];
  pages: Strip[];
  width: number;
  scrollsSideways: boolean;
}

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

function widthNeeded({ blocks, looseItems, allDayEvents }: DayLayout, sizes: GridSizes): number {
  if (blocks.length + looseItems.length + allDayEvents.length === 0) return sizes.minBlankDayWidth;
  return sizes.minLaneWidth * blocks.reduce((most, { lanes }) => Math.max(most, lanes), 1);
}

/** Equal columns where that is legible. Otherwise each day gets what it needs, and a lone page may outgrow its room. */
function columnWidths(days: readonly DayLayout[], sizes: GridSizes, mayOutgrow: boolean): number[] {
  const needs = days.map((day) => widthNeeded(day, sizes));
  const equal = sizes.room / days.length;
  if (equal >= Math.max(...needs)) return needs.map(() => equal);
  const spare = sizes.room - sum(needs);
  if (spare >= 0) return needs.map((need) => need + spare / days.length);
  return mayOutgrow ? needs : needs.map((need) => (need * sizes.room) / sum(needs));
}

function place(block: Block, columnWidth: number, axis: HourAxis): PlacedBlock {
  const laneWidth = columnWidth / block.lanes;
  const top = heightAt(axis, block.from);
  const height = heightAt(axis, block.to) - top;
  return { ...block, frame: { left: block.lane * laneWidth, width: block.span * laneWidth, top, height } };
}

export function measureGrid(daysByPage: readonly (readonly DayLayout[])[], sizes: GridSizes): Grid {
  const blocks = daysByPage.flat().flatMap((day) => day.blocks);
  const axis = hourAxisFor(blocks, sizes.hourHeight, sizes.minBlockHeight);
  const columns: GridColumn[] = [];
  const pages = daysByPage.map((days, pageIndex) => {
    const widths = columnWidths(days, sizes, daysByPage.length === 1);
    const pageLeft = pageIndex * sizes.pagePitch;
    days.forEach((day, index) => {
      const width = widths[index] ?? 0;
      const left = pageLeft + sum(widths.slice(0, index));
      columns.push({ ...day, left, width, blocks: day.blocks.map((block) => place(block, width, axis)) });
    });
    return { left: pageLeft, width: sum(widths) };
  });
  const width = Math.max(...pages.map((page) => page.left + page.width));
  return { axis, columns, pages, width, scrollsSideways: pages.length === 1 && width > sizes.room + 1 };
}
