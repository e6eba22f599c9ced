import { MIN_DRAWN_MINUTES } from './day-layout';
import type { Extent } from './lanes';

/** The top of each hour in points, and last the bottom of the day. */
export type HourAxis = readonly number[];

/** An hour is `hourHeight` high, and more where a short block in it would be lower than `minBlockHeight`. */
export function hourAxisFor(blocks: readonly Extent[], hourHeight: number, minBlockHeight: number): HourAxis {
  const heights: number[] = Array(24).fill(hourHeight);
  for (const { from, to } of blocks) {
    const needed = Math.ceil((minBlockHeight * 60) / Math.max(to - from, MIN_DRAWN_MINUTES));
    for (let hour = Math.floor(from / 60); hour * 60 < to; hour += 1) {
      heights[hour] = Math.max(heights[hour] ?? 0, needed);
    }
  }
  let top = 0;
  return [0, ...heights.map((height) => (top += height))];
}

export function heightAt(axis: HourAxis, minute: number): number {
  'worklet';
  const hour = Math.min(23, Math.max(0, Math.floor(minute / 60)));
  const top = axis[hour] ?? 0;
  return top + ((axis[hour + 1] ?? 0) - top) * (minute / 60 - hour);
}

export function minuteAt(axis: HourAxis, height: number): number {
  'worklet';
  let hour = 0;
  while (hour < 23 && (axis[hour + 1] ?? 0) <= height) hour += 1;
  const top = axis[hour] ?? 0;
  return 60 * (hour + (height - top) / ((axis[hour + 1] ?? 0) - top));
}
