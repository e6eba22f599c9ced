import { SIZE, SPACE, TYPE } from '@/constants/theme';

/** The timeline's own measures, at regular text size. */
export const GRID = {
  hourHeight: 56,
  /** Around each block, so that neighbours don't touch. */
  blockGap: SPACE.hair,
  minBlockHeight: SIZE.target + SPACE.hair,
  /** Holds "10:30 am". */
  minLaneWidth: 60,
  /** From this width, a block has room for its checkbox and larger words. */
  roomyBlock: 150,
  gutter: SIZE.target,
  /** The most of a day's page that its all-day and untimed things take. */
  looseShare: 0.3,
  spine: SPACE.pageGap,
  /** Below this height, a day needs the room that its proposals would take. */
  crampedWindow: 700,
} as const;

/** The same for a page of seven days. */
export const WEEK = {
  gutter: 22,
  lineHeight: TYPE.tiny.lineHeight + SPACE.hair,
  rowHeight: TYPE.tiny.lineHeight + SPACE.xs,
  lowHead: 26,
  /** A tap may mean anything this near to it. */
  reach: SPACE.md,
  /** Seven days share the width, so their text grows only so far. */
  maxGrowth: 1.2,
} as const;

const NARROW_PAGE = 360;
const LOW_WEEK = 380;
const WIDE_PAGE = 600;

/** Where a week has little room, larger text would only leave its blocks blank. */
export function weekTextScale(pageWidth: number, weekHeight: number, growth: number): number {
  if (pageWidth < NARROW_PAGE || weekHeight < LOW_WEEK) return 1;
  return Math.min(Math.max(1, growth), WEEK.maxGrowth) * (pageWidth < WIDE_PAGE ? 1 : WEEK.maxGrowth);
}
