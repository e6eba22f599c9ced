import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { crowdedDays } from '@/test/support/crowded-days';
import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { daysFrom } from '../time/day';
import { toInstant } from '../time/zone';
import { instantAt, layOutDay } from './day-layout';
import { dropSpot, edgePull, handleAt, handlesOf } from './drag';
import { measureGrid } from './grid';
import { heightAt, minuteAt } from './hour-axis';
import { openingPoint } from './opening-point';

const SIZES = { hourHeight: 60, minBlockHeight: 46, minLaneWidth: 78, minBlankDayWidth: 44, room: 320, pagePitch: 400 };

const gridOf = (diary, first = TODAY, count = 1) =>
  measureGrid([daysFrom(first, count).map((day) => layOutDay(diary, day))], SIZES);
const blocksOn = (day, items) => layOutDay(diaryWith(items), day).blocks;

describe('a day’s layout', () => {
  test('overlapping items share the width, and others keep all of it', () => {
    const items = ['09:00', '09:30', '10:00', '11:00'].map((clock) => anItem(clock, `${TODAY} ${clock}`));
    expect(handlesOf(gridOf(diaryWith(items)))).toMatchObject([
      { left: 0, width: 160, top: 540, height: 60 },
      { left: 160, width: 160, top: 570 },
      { left: 0, width: 160, top: 600 },
      { left: 0, width: 320, top: 660 },
    ]);
  });

  test('an item is split at midnight, and one that ends at midnight is not', () => {
    const items = [anItem('Night train', `${TODAY} 22:30`, { durationMin: 540 }), anItem('Film', `${TODAY} 23:00`)];
    expect(blocksOn(TODAY, items)).toMatchObject([
      { from: 1350, to: 1440, runsOn: true },
      { from: 1380, to: 1440, runsOn: false },
    ]);
    expect(blocksOn('2027-01-08', items)).toMatchObject([{ from: 0, to: 450, startMinute: -90 }]);
  });

  test.each([
    ['Europe/London', '2027-03-28', { kind: 'forward', from: 60, to: 120 }],
    ['Europe/London', '2027-10-31', { kind: 'back', from: 60, to: 120 }],
    ['America/Santiago', '2027-09-05', { kind: 'forward', from: 0, to: 60 }],
    ['America/Santiago', '2027-04-03', { kind: 'back', from: 1380, to: 1440 }],
    ['America/Nuuk', '2027-03-27', { kind: 'forward', from: 1380, to: 1440 }],
    ['Australia/Lord_Howe', '2027-04-04', { kind: 'back', from: 90, to: 120 }],
    ['Europe/London', '2027-03-27', null],
  ])('in %s on %s, the clock change is %j', (zone, day, change) => {
    expect(layOutDay(diaryWith([], { zone }), day).clockChange).toEqual(change);
  });

  test('on a clock-change day, items stay at their clock times', () => {
    const spring = [anItem('Shift', '2027-03-28 00:30'), anItem('Brunch', '2027-03-28 11:00')];
    expect(blocksOn('2027-03-28', spring)).toMatchObject([
      { from: 30, to: 150 },
      { from: 660, to: 720 },
    ]);
    const first = anItem('First feed', '2027-10-31 01:15', { durationMin: 30 });
    const second = { ...first, id: 'second', start: first.start + 3_600_000 };
    expect(blocksOn('2027-10-31', [first, second])).toMatchObject([
      { from: 75, lane: 0 },
      { from: 75, lane: 1 },
    ]);
  });
});

describe('the grid', () => {
  test('every item is drawn, large enough to read and tap, inside the grid and over no other', () => {
    fc.assert(
      fc.property(crowdedDays, fc.constantFrom(1, 7), ({ diary, day }, count) => {
        const grid = gridOf(diary, day, count);
        const handles = handlesOf(grid);
        expect(handles).toHaveLength(daysFrom(day, count).flatMap((shown) => diary.itemsOn(shown)).length);
        for (const handle of handles) {
          const { left, top, width, height } = handle;
          expect(Math.min(width - SIZES.minLaneWidth, height - SIZES.minBlockHeight)).toBeGreaterThan(-0.01);
          expect(Math.min(grid.width - left - width, grid.axis[24] - top - height)).toBeGreaterThan(-0.01);
          const covering = handles.filter(
            (other) =>
              Math.min(left + width, other.left + other.width) - Math.max(left, other.left) > 0.01 &&
              Math.min(top + height, other.top + other.height) - Math.max(top, other.top) > 0.01,
          );
          expect(covering).toEqual([handle]);
          expect(heightAt(grid.axis, minuteAt(grid.axis, top))).toBeCloseTo(top);
        }
      }),
      SEEDED,
    );
  });

  test('blank days give way to full ones, and a week that still lacks room scrolls sideways', () => {
    const items = ['2027-01-08', '2027-01-09 10:00', '2027-01-09 10:30'].map((when) => anItem('Item', when));
    const grid = gridOf(diaryWith(items), TODAY, 7);
    expect(grid.columns.map(({ width }) => width)).toEqual([44, 78, 156, 44, 44, 44, 44]);
    expect(grid.scrollsSideways).toBe(true);
    expect(gridOf(diaryWith([]), TODAY, 7).scrollsSideways).toBe(false);
  });

  test('today opens just before now, another day near its first item, and a week on today’s column', () => {
    const diary = diaryWith([anItem('Flight', '2027-01-08 05:00'), anItem('Dinner', '2027-01-09 19:00')]);
    const opening = (day, count) => openingPoint(gridOf(diary, day, count), diary, NOW);
    expect(daysFrom(TODAY, 4).map((day) => opening(day).y / 60)).toEqual([9, 5, 18, 7]);
    expect(opening('2027-01-04', 7)).toEqual({ x: 132, y: 300 });
  });
});

describe('a drag', () => {
  const items = [anItem('Train', '2027-01-06 23:00', { durationMin: 120 }), anItem('Call', `${TODAY} 09:42`)];
  const grid = gridOf(diaryWith(items), TODAY, 7);
  const dragged = (grip, right, down) =>
    dropSpot(grid.axis, grid.columns, handleAt(handlesOf(grid), grip), grip, { x: grip.x + right, y: grip.y + down });
  const call = { x: 40, y: 600 };

  test('lands on 5-minute steps, in the column under the finger, within the day', () => {
    expect(dragged(call, 0, 31)).toEqual({ column: 0, minute: 615 });
    expect(dragged(call, 100, 1)).toEqual({ column: 2, minute: 582 });
    expect(dragged(call, -500, -5000)).toEqual({ column: 0, minute: 0 });
    expect(dragged(call, 5000, 5000)).toEqual({ column: 6, minute: 1435 });
  });

  test('of the part after midnight moves the whole item', () => {
    const { minute } = dragged({ x: 40, y: 45 }, 0, -30);
    expect(instantAt(TODAY, minute, ZONE)).toBe(toInstant('2027-01-06', '22:30', ZONE));
  });

  test('scrolls only towards an edge that the finger has moved up to', () => {
    expect(edgePull(200, 295, 500)).toBeGreaterThan(0);
    expect(edgePull(200, -195, 500)).toBeLessThan(0);
    expect(edgePull(200, 100, 500)).toBe(0);
    expect(edgePull(495, 0, 500)).toBe(0);
  });
});
