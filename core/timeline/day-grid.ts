import { memoise } from '../model/collections';
import type { Diary } from '../schedule/diary';
import { clockToMinutes } from '../time/clock';
import { type Day, daysFrom, mondayOf } from '../time/day';
import { dayOf, type Instant, toInstant, type Zone } from '../time/zone';
import { blocksOf } from './blocks';
import { minuteOn } from './day-clock';
import { evenShares, type Grid, panelOf, type Strip } from './grid';
import { heightAt, stretchedAxis } from './hour-axis';
import { type Thing, thingsOn } from './things';

const MIN_DRAWN_MINUTES = 30;
const STEP_MINUTES = 5;
const LEAD_MINUTES = 30;

type DaySizes = Record<'gutter' | 'hourHeight' | 'minBlockHeight' | 'minLaneWidth', number>;

/** A span takes no time, but the moments that it begins and ends at have their places among the hours. */
function momentsOf(thing: Thing, day: Day, zone: Zone): Thing[] {
  const { date, span } = thing.item ?? {};
  const clocks = { begins: day === date && span?.arrival, ends: day === span?.lastDay && span.leaving };
  return Object.entries(clocks).flatMap(([verb, clock]) => {
    if (!clock) return [];
    const start = toInstant(day, clock, zone);
    return { ...thing, key: `${thing.key} ${verb}`, title: `${thing.title} ${verb}`, period: { start, end: start } };
  });
}

/** A day to each page, on one axis. Every block is large enough to read and tap. */
export function dayGrid(diary: Diary, pages: readonly (Strip & { day: Day })[], sizes: DaySizes): Grid {
  const width = (pages[0]?.width ?? 0) - sizes.gutter;
  const maxLanes = Math.max(1, Math.floor(width / sizes.minLaneWidth));
  const blocksOn = memoise((day: Day) => {
    const things = thingsOn(diary, day).flatMap((thing) => (thing.period ? thing : momentsOf(thing, day, diary.zone)));
    return blocksOf(things, day, diary.zone, { minMinutes: MIN_DRAWN_MINUTES, maxLanes });
  });
  const blocks = pages.flatMap(({ day }) => blocksOn(day));
  const axis = stretchedAxis(blocks, sizes.hourHeight, sizes.minBlockHeight);
  return {
    panels: pages.map(({ day, left }) => panelOf([day], { left: left + sizes.gutter, top: 0, width }, axis, blocksOn)),
    step: STEP_MINUTES,
    dates: pages.flatMap((page) => evenShares(daysFrom(mondayOf(page.day), 7), page)),
  };
}

/** How far down a page opens: at the present hour, or else near its earliest item. */
export function openingHeight({ panels }: Grid, { zone, waking }: Diary, now: Instant): number {
  const columns = panels.flatMap((panel) => panel.columns);
  const topOfHour = (minute: number): number => heightAt(panels[0]?.axis ?? [], Math.floor(minute / 60) * 60);
  const today = columns.find(({ day }) => day === dayOf(now, zone));
  if (today) return topOfHour(minuteOn(today.day, now, zone) - LEAD_MINUTES);
  const wake = clockToMinutes(waking.wakeStart);
  const starts = columns.flatMap(({ blocks }) => blocks.find(({ startMinute }) => startMinute >= 0)?.from ?? []);
  const first = starts.length > 0 ? Math.min(...starts) : wake;
  return topOfHour(Math.min(first, Math.max(wake, first - LEAD_MINUTES)));
}
