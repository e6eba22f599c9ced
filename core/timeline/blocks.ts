import type { Period } from '../schedule/period';
import { DAY_MINUTES } from '../time/clock';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import { minuteOn } from './day-clock';
import { clustersOf, type Extent, type Lane, sideBySide } from './lanes';
import type { Thing } from './things';

interface Stretch extends Extent {
  /** More than one where a crowd has more things than there are lanes. */
  things: [Thing, ...Thing[]];
  period: Period;
  /** Negative when it began on an earlier day. */
  startMinute: number;
}

/** What is drawn of something on one day, in minutes on that day's clock. */
export type Block = Stretch & Lane;

interface BlockLimits {
  /** Anything shorter is drawn this long, where the time after it is free. */
  minMinutes: number;
  maxLanes: number;
  /** Hours folded to one line, which whatever reaches into them fills. */
  folds?: readonly Extent[];
}

function stretchOf(thing: Thing, period: Period, day: Day, zone: Zone, folds: readonly Extent[]): Stretch {
  const startMinute = minuteOn(day, period.start, zone);
  const from = Math.max(0, startMinute);
  // Read off its last minute, since the clock may jump at the very moment that it ends.
  const last = Math.min(DAY_MINUTES - 1, Math.max(from, minuteOn(day, period.end - 1, zone)));
  const foldAt = (minute: number): Extent | undefined => folds.find((fold) => fold.from <= minute && minute < fold.to);
  return { things: [thing], period, startMinute, from: foldAt(from)?.from ?? from, to: foldAt(last)?.to ?? last + 1 };
}

/** What the last lane would share with the lanes beyond it becomes one block. */
function withinLanes(blocks: readonly Block[], maxLanes: number): Block[] {
  const isSpilt = ({ lane, lanes }: Block): boolean => lanes > maxLanes && lane >= maxLanes - 1;
  const crowds = clustersOf(blocks.filter(isSpilt)).map((crowd) =>
    crowd.reduce((all, next) => ({ ...all, to: Math.max(all.to, next.to), things: [...all.things, ...next.things] })),
  );
  return [...blocks.filter((block) => !isSpilt(block)), ...crowds].map((block) => {
    const [lane, lanes] = [Math.min(block.lane, maxLanes - 1), Math.min(block.lanes, maxLanes)];
    return { ...block, lane, lanes, span: Math.min(block.span, lanes - lane) };
  });
}

/** The axis is the wall clock, so that days side by side share it even when one has 23 or 25 hours. */
export function blocksOf(
  things: readonly Thing[],
  day: Day,
  zone: Zone,
  { minMinutes, maxLanes, folds = [] }: BlockLimits,
): Block[] {
  const stretches = things.flatMap((thing) => (thing.period ? stretchOf(thing, thing.period, day, zone, folds) : []));
  const starts = stretches.map(({ from }) => from).sort((left, right) => left - right);
  const drawn = stretches.map((stretch) => {
    const nextStart = starts.find((start) => start >= stretch.to) ?? DAY_MINUTES;
    return { ...stretch, to: Math.max(stretch.to, Math.min(stretch.from + minMinutes, nextStart)) };
  });
  return withinLanes(sideBySide(drawn), maxLanes);
}
