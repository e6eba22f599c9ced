import { SIZE, SPACE } from '@/constants/theme';

/** The timeline's own measures, at regular text size. */
export const GRID = {
  /** The least that an hour takes, on a day's own page and among other days. */
  hourHeight: 56,
  sharedHourHeight: 34,
  /** Around each block, so that neighbours don't touch. */
  blockGap: SPACE.hair,
  minBlockHeight: SIZE.target + SPACE.hair,
  /** Holds a ten-letter word. */
  minLaneWidth: 78,
  /** From this width, a block has room for its checkbox and larger words. */
  roomyBlock: 120,
  gutter: SIZE.target,
  inkEdge: 3,
  spine: SPACE.pageGap,
} as const;
