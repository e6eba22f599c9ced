import { DAY_MINUTES } from '../time/clock';
import type { Day } from '../time/day';
import type { Frame, Grid } from './grid';
import { heightAt, minuteAt } from './hour-axis';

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
  minute: number;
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
  return handles.sort((left, right) => right.frame.left - left.frame.left);
}

function distanceTo({ left, top, width, height }: Frame, { x, y }: Point): number {
  'worklet';
  return Math.max(0, left - x, x - left - width) + Math.max(0, top - y, y - top - height);
}

export function handleAt(handles: readonly Handle[], point: Point): Handle | undefined {
  'worklet';
  return handles.find(({ frame }) => distanceTo(frame, point) === 0);
}

/** Where a block lands when the finger that took it at `grip` is at `finger`. */
export function dropSpot({ panels, step }: Grid, handle: Handle, grip: Point, finger: Point): Spot {
  const { day, axis, frame } = panels
    .flatMap(({ columns }) => columns)
    .reduce((best, next) => (distanceTo(next.frame, finger) < distanceTo(best.frame, finger) ? next : best));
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

/** A block held over the dates keeps its time, and waits at `top`, just under them. */
export function dateSpot({ dates }: Grid, { minute, frame }: Handle, x: number, top: number): Spot | undefined {
  const date = dates.findLast(({ left }) => left <= x) ?? dates[0];
  return date && { day: date.day, minute, frame: { ...frame, left: date.left, width: date.width, top } };
}

/** How fast to scroll, in points a millisecond, for a finger that has come to an edge of the view, but not above it. */
export function edgePull(start: number, travel: number, viewSize: number): number {
  if (Math.abs(travel) < EDGE / 2 || start + travel < 0) return 0;
  const toEdge = travel < 0 ? start + travel : viewSize - start - travel;
  return Math.sign(travel) * FASTEST_PULL * Math.min(1, Math.max(0, 1 - toEdge / EDGE));
}
