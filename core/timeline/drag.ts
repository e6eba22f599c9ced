import { DAY_MINUTES } from '../time/clock';
import type { Frame, Grid, Strip } from './grid';
import { type HourAxis, minuteAt } from './hour-axis';

const STEP_MINUTES = 5;
const EDGE = 28;
const FASTEST_PULL = 0.4;

export interface Point {
  x: number;
  y: number;
}

/** A column of the grid, and a minute on its day's clock. */
export interface Spot {
  column: number;
  minute: number;
}

/** A block that can be dragged, framed within the whole grid. Plain values, as they cross to the UI thread. */
export interface Handle extends Frame, Spot {
  itemId: string;
}

/** Calendar events are read-only, so they have none. */
export function handlesOf(grid: Grid): Handle[] {
  return grid.columns.flatMap(({ blocks, left }, column) =>
    blocks
      .filter((block) => 'item' in block)
      .map(({ key, frame, startMinute }) => ({
        ...frame,
        left: left + frame.left,
        itemId: key,
        column,
        minute: startMinute,
      })),
  );
}

export function handleAt(handles: readonly Handle[], { x, y }: Point): Handle | undefined {
  'worklet';
  return handles.find(({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height);
}

/** Where a block lands when the finger that took it at `grip` is at `finger`. */
export function dropSpot(axis: HourAxis, columns: readonly Strip[], handle: Handle, grip: Point, finger: Point): Spot {
  'worklet';
  const column = Math.max(0, columns.filter(({ left }) => left <= finger.x).length - 1);
  const moved = minuteAt(axis, handle.top + finger.y - grip.y) - minuteAt(axis, handle.top);
  // A start such as 09:42 survives a move to another day.
  if (Math.abs(moved) < STEP_MINUTES / 2) return { column, minute: handle.minute };
  const minute = Math.round((handle.minute + moved) / STEP_MINUTES) * STEP_MINUTES;
  const earliest = handle.minute < 0 ? -DAY_MINUTES : 0;
  return { column, minute: Math.min(DAY_MINUTES - STEP_MINUTES, Math.max(earliest, minute)) };
}

/** How fast to scroll, in points a millisecond, for a finger that has travelled towards an edge of the view. */
export function edgePull(start: number, travel: number, viewSize: number): number {
  'worklet';
  if (Math.abs(travel) < EDGE / 2) return 0;
  const toEdge = travel < 0 ? start + travel : viewSize - start - travel;
  return Math.sign(travel) * FASTEST_PULL * Math.min(1, Math.max(0, 1 - toEdge / EDGE));
}
