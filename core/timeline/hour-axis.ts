import type { Diary } from '../schedule/diary';
import { clockToMinutes, DAY_MINUTES } from '../time/clock';
import type { Extent } from './lanes';

type Mark = Record<'minute' | 'height', number>;

/** How far down a day's minutes lie, from midnight to midnight. Between two marks they are evenly spaced. */
export type HourAxis = readonly Mark[];

/** An axis with a mark at either end of each extent. `heightOf` places a mark, given those above it. */
function axisThrough(
  extents: readonly Extent[],
  heightOf: (minute: number, last: Mark, above: HourAxis) => number,
): HourAxis {
  const minutes = new Set([DAY_MINUTES, ...extents.flatMap(({ from, to }) => [from, to])]);
  let last = { minute: 0, height: 0 };
  const axis = [last];
  for (const minute of [...minutes].sort((left, right) => left - right)) {
    if (minute > 0) axis.push((last = { minute, height: heightOf(minute, last, axis) }));
  }
  return axis;
}

const evenlyAfter = (last: Mark, minute: number, hourHeight: number): number =>
  last.height + ((minute - last.minute) * hourHeight) / 60;

/** Even hours, stretched just where a block would be lower than `minHeight`. */
export function stretchedAxis(blocks: readonly Extent[], hourHeight: number, minHeight: number): HourAxis {
  return axisThrough(blocks, (minute, last, above) =>
    Math.max(
      evenlyAfter(last, minute, hourHeight),
      ...blocks.filter(({ to }) => to === minute).map(({ from }) => heightAt(above, from) + minHeight),
    ),
  );
}

/** Even hours, but for the folds, which take `foldHeight` each however long they are. */
export function foldedAxis(folds: readonly Extent[], hourHeight: number, foldHeight: number): HourAxis {
  return axisThrough(folds, (minute, last) =>
    folds.some(({ to }) => to === minute) ? last.height + foldHeight : evenlyAfter(last, minute, hourHeight),
  );
}

/** The whole hours of a day that lie outside the waking window. */
export function nightsOf({ wakeStart, wakeEnd }: Diary['waking']): Extent[] {
  const rise = Math.floor(clockToMinutes(wakeStart) / 60) * 60;
  const bed = Math.ceil(clockToMinutes(wakeEnd) / 60) * 60;
  const nights =
    wakeEnd > wakeStart
      ? [
          { from: 0, to: rise },
          { from: bed, to: DAY_MINUTES },
        ]
      : [{ from: bed, to: rise }];
  return nights.filter(({ from, to }) => from < to);
}

function readOff(axis: HourAxis, known: keyof Mark, value: number, wanted: keyof Mark): number {
  const above = axis.findLast((mark) => mark[known] <= value);
  const below = axis.find((mark) => mark[known] > value);
  if (!above || !below) return above?.[wanted] ?? 0;
  return above[wanted] + ((below[wanted] - above[wanted]) * (value - above[known])) / (below[known] - above[known]);
}

export const heightAt = (axis: HourAxis, minute: number): number => readOff(axis, 'minute', minute, 'height');

export const minuteAt = (axis: HourAxis, height: number): number => readOff(axis, 'height', height, 'minute');

export function bandOf(axis: HourAxis, { from, to }: Extent): { top: number; height: number } {
  return { top: heightAt(axis, from), height: heightAt(axis, to) - heightAt(axis, from) };
}
