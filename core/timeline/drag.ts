import { DAY_MINUTES } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import type { Zone } from '../time/zone';
import { instantAt } from './day-clock';
import type { Frame, Grid, GridColumn } from './grid';
import { heightAt, minuteAt } from './hour-axis';
import type { Destination } from './move';

const WOBBLE = 4;
const EDGE = 36;
const FASTEST_PULL = 0.4;

export interface Point {
  x: number;
  y: number;
}

/** A start, as a minute on a day's clock, and where a block with that start lies on the grid. */
export interface Spot {
  day: Day;
  /** Null for a bar, which has only a first day. */
  minute: number | null;
  frame: Frame;
}

/** A block to take hold of. Plain values, as they cross to the UI thread. */
export interface Handle extends Spot {
  /** Null for what can't be dragged: a calendar event, the end of a span, or a crowd. */
  itemId: string | null;
  title: string;
  /** The minute that its top is drawn at. */
  from: number;
}

/** Those on top come first. */
export function handlesOf({ panels }: Grid): Handle[] {
  const handles = panels
    .flatMap(({ columns }) => columns)
    .flatMap(({ day, blocks, frame: column }) =>
      blocks.map(({ things: [{ item, title }, other], startMinute, from, frame: own }) => {
        const frame = { ...own, left: column.left + own.left, top: column.top + own.top };
        return {
          itemId: item && !item.allDay && !other ? item.id : null,
          title,
          day,
          minute: startMinute,
          from,
          frame,
        };
      }),
    );
  const bars = panels
    .flatMap((panel) => panel.bars)
    .flatMap(({ things: [first, other], frame }) => {
      const item = other ? undefined : first?.item;
      return item ? { itemId: item.id, title: item.title, day: item.date, minute: null, from: 0, frame } : [];
    });
  return [...handles.sort((left, right) => right.frame.left - left.frame.left), ...bars];
}

export const destinationOf = ({ day, minute }: Spot, zone: Zone): Destination =>
  minute === null ? day : instantAt(day, minute, zone);

function distanceTo({ left, top, width, height }: Frame, { x, y }: Point): number {
  'worklet';
  return Math.max(0, left - x, x - left - width) + Math.max(0, top - y, y - top - height);
}

export function handleAt(handles: readonly Handle[], point: Point): Handle | undefined {
  'worklet';
  return handles.find(({ frame }) => distanceTo(frame, point) === 0);
}

function columnAt({ panels }: Grid, point: Point): GridColumn {
  return panels
    .flatMap(({ columns }) => columns)
    .reduce((best, next) => (distanceTo(next.frame, point) < distanceTo(best.frame, point) ? next : best));
}

/** A bar goes by as many days as the finger has. Its day is the column below it, and not the week above. */
function barSpot(grid: Grid, { day, frame }: Handle, grip: Point, finger: Point): Spot {
  const hoursTop = Math.min(...grid.panels.map((panel) => panel.frame.top).filter((top) => top > frame.top));
  const below = ({ x, y }: Point): GridColumn => columnAt(grid, { x, y: y - grip.y + hoursTop + EDGE });
  const [from, to] = [below(grip), below(finger)];
  const [left, top] = [frame.left + to.frame.left - from.frame.left, frame.top + to.frame.top - from.frame.top];
  return { day: shiftDay(day, daysBetween(from.day, to.day)), minute: null, frame: { ...frame, left, top } };
}

/** Where a block lands when the finger that took it at `grip` is at `finger`. */
export function dropSpot(grid: Grid, handle: Handle, grip: Point, finger: Point): Spot {
  if (handle.minute === null) return barSpot(grid, handle, grip, finger);
  const { step } = grid;
  const { day, axis, frame } = columnAt(grid, finger);
  const top = handle.frame.top + finger.y - grip.y - frame.top;
  const at = (minute: number, drawnFrom: number): Spot => {
    return {
      day,
      minute,
      frame: { ...frame, top: frame.top + heightAt(axis, drawnFrom), height: handle.frame.height },
    };
  };
  // A start such as 09:42 survives a move to another day.
  if (Math.abs(top - heightAt(axis, handle.from)) < WOBBLE) return at(handle.minute, handle.from);
  const beforeMidnight = Math.min(0, handle.minute);
  // Only what began the day before can be pulled up past the top.
  const reached = top < 0 && beforeMidnight < 0 ? -minuteAt(axis, -top) : minuteAt(axis, top);
  const from = Math.min(DAY_MINUTES - step, Math.round(reached / step) * step);
  return at(from + beforeMidnight, from);
}

export const dateAt = (dates: Grid['dates'], x: number): Grid['dates'][number] | undefined =>
  dates.findLast(({ left }) => left <= x) ?? dates[0];

/** A block held over the dates keeps its time, and waits at `top`, just under them. */
export function dateSpot({ dates }: Grid, { minute, frame }: Handle, x: number, top: number): Spot | undefined {
  const date = dateAt(dates, x);
  return date && { day: date.day, minute, frame: { ...frame, left: date.left, width: date.width, top } };
}

/** How fast to scroll, in points a millisecond, for a finger that has come to an edge of the view, but not above it. */
export function edgePull(start: number, travel: number, viewSize: number): number {
  if (Math.abs(travel) < EDGE / 2 || start + travel < 0) return 0;
  const toEdge = travel < 0 ? start + travel : viewSize - start - travel;
  return Math.sign(travel) * FASTEST_PULL * Math.min(1, Math.max(0, 1 - toEdge / EDGE));
}
