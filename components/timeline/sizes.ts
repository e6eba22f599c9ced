import { SIZE, SPACE } from '@/constants/theme';

/** The timeline's own measures, at regular text size. */
export const GRID = {
  /** The least that an hour takes, on a day's own page and among other days. */
  hourHeight: 56,
  sharedHourHeight: 34,
  /** Around each block, so that neighbours don't touch. */
  blockGap: SPACE.hair,
  minBlockHeight: SIZE.target + SPACE.hair,
  /** Holds "appointment" on one line. */
  minLaneWidth: 82,
  minBlankDayWidth: SIZE.target,
  /** From this width, a block has room for its checkbox and larger words. */
  roomyBlock: 130,
  gutter: SIZE.target,
  inkEdge: 3,
  spine: SPACE.pageGap,
  /** Window heights below which the hours need the room that proposals, and then the overview, would take. */
  shortWindow: 900,
  crampedWindow: 560,
} as const;
