import type { Diary } from '../schedule/diary';
import type { Day } from '../time/day';
import { type Extent, sideBySide } from './lanes';
import { type Thing, thingsOn } from './things';

/** Something all-day or untimed, along the top of its days. Its extent counts columns. */
export interface Bar extends Extent {
  row: number;
  /** More than one where a day has no rows left for them. */
  things: Thing[];
  /** What a tap may mean. Rows are too low to aim at, so on a single day that is all of its bars. */
  nearby: Thing[];
}

export function barsOver(diary: Diary, days: readonly Day[], maxRows: number): Bar[] {
  const loose = days.map((day) => thingsOn(diary, day).filter(({ period }) => !period));
  const runs = new Map<string, Extent & { thing: Thing }>();
  loose.forEach((things, column) => {
    for (const thing of things) runs.set(thing.key, { thing, from: column, ...runs.get(thing.key), to: column + 1 });
  });
  const laid = sideBySide([...runs.values()]);
  const lastRow = maxRows - 1;
  const beyond = laid.filter(({ lane }) => lane > lastRow);
  const shown = laid.filter(
    ({ lane, from, to }) => lane < lastRow || !beyond.some((other) => other.from < to && from < other.to),
  );
  const rest = loose.map((nearby, column) => {
    const things = nearby.filter(({ key }) => !shown.some(({ thing }) => thing.key === key));
    return { from: column, to: column + 1, row: lastRow, things, nearby };
  });
  return [
    ...shown.map(({ thing, from, to, lane }) => ({
      from,
      to,
      row: lane,
      things: [thing],
      nearby: (to - from === 1 && loose[from]) || [thing],
    })),
    ...rest.filter(({ things }) => things.length > 0),
  ];
}
