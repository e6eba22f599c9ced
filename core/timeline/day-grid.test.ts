import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { crowdedDays } from '@/test/support/crowded-days';
import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { daysFrom } from '../time/day';
import { toInstant } from '../time/zone';
import { clockChangeOn, instantAt } from './day-clock';
import { dayGrid, openingHeight } from './day-grid';
import { dateSpot, dropSpot, edgePull, handleAt, handlesOf } from './drag';
import { heightAt, minuteAt } from './hour-axis';

const SIZES = { gutter: 0, hourHeight: 60, minBlockHeight: 46, minLaneWidth: 60 };

const gridOf = (diary, day = TODAY, width = 320) => dayGrid(diary, [{ day, left: 0, width }], SIZES);
const blocksOn = (day, items, width) => gridOf(diaryWith(items), day, width).panels[0].columns[0].blocks;
const itemsAt = (clocks, fields) => clocks.map((clock) => anItem(clock, `${TODAY} ${clock}`, fields));

describe('a day’s layout', () => {
  test('overlapping items share the width, and others keep all of it', () => {
    expect(blocksOn(TODAY, itemsAt(['09:00', '09:30', '10:00', '11:00'])).map(({ frame }) => frame)).toMatchObject([
      { left: 0, width: 160, top: 540, height: 60 },
      { left: 160, width: 160, top: 570 },
      { left: 0, width: 160, top: 600 },
      { left: 0, width: 320, top: 660 },
    ]);
  });

  test('short items back to back are no clash', () => {
    const blocks = blocksOn(TODAY, itemsAt(['09:00', '09:05', '09:10', '23:55'], { durationMin: 5 }));
    expect(blocks.map(({ frame }) => [frame.width, frame.height])).toEqual(Array(4).fill([320, 46]));
  });

  test('five at once have a lane each, or else the last lane holds the rest', () => {
    const five = itemsAt(Array(5).fill('10:00'));
    expect(blocksOn(TODAY, five).map(({ things }) => things.length)).toEqual([1, 1, 1, 1, 1]);
    expect(blocksOn(TODAY, five, 200).map(({ things }) => things.length)).toEqual([1, 1, 3]);
  });

  test('an item is split at midnight, and one that ends at midnight is not', () => {
    const items = [anItem('Night train', `${TODAY} 22:30`, { durationMin: 540 }), anItem('Film', `${TODAY} 23:00`)];
    expect(blocksOn(TODAY, items)).toMatchObject([
      { from: 1350, to: 1440 },
      { from: 1380, to: 1440 },
    ]);
    expect(blocksOn('2027-01-08', items)).toMatchObject([{ from: 0, to: 450, startMinute: -90 }]);
  });

  test('a span’s first and last times stand among the hours, and can’t be dragged', () => {
    const camp = anItem('Camp', TODAY, {
      allDay: true,
      span: { lastDay: '2027-01-09', arrival: '17:00', leaving: '14:00' },
    });
    expect(daysFrom(TODAY, 3).map((day) => handlesOf(gridOf(diaryWith([camp]), day)))).toMatchObject([
      [{ title: 'Camp begins', minute: 1020, itemId: null }],
      [],
      [{ title: 'Camp ends', minute: 840, itemId: null }],
    ]);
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
    expect(clockChangeOn(day, zone)).toEqual(change);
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

  test('every item is in a block that is large enough to read and tap, inside the grid and over no other', () => {
    fc.assert(
      fc.property(crowdedDays, ({ diary, day }) => {
        const { blocks, axis, frame: column } = gridOf(diary, day).panels[0].columns[0];
        const frames = blocks.map(({ frame }) => frame);
        expect(blocks.flatMap(({ things }) => things)).toHaveLength(diary.itemsOn(day).length);
        for (const frame of frames) {
          const { left, top, width, height } = frame;
          expect(Math.min(width - SIZES.minLaneWidth, height - SIZES.minBlockHeight)).toBeGreaterThan(-0.01);
          expect(Math.min(column.width - left - width, column.height - top - height)).toBeGreaterThan(-0.01);
          const covering = frames.filter(
            (other) =>
              Math.min(left + width, other.left + other.width) - Math.max(left, other.left) > 0.01 &&
              Math.min(top + height, other.top + other.height) - Math.max(top, other.top) > 0.01,
          );
          expect(covering).toEqual([frame]);
          expect(heightAt(axis, minuteAt(axis, top))).toBeCloseTo(top);
        }
      }),
      SEEDED,
    );
  });

  test('today opens just before now, and another day near its first item', () => {
    const diary = diaryWith([anItem('Flight', '2027-01-08 05:00'), anItem('Dinner', '2027-01-09 19:00')]);
    expect(daysFrom(TODAY, 4).map((day) => openingHeight(gridOf(diary, day), diary, NOW) / 60)).toEqual([9, 5, 18, 7]);
  });
});

describe('a drag', () => {
  const items = [anItem('Train', '2027-01-06 23:00', { durationMin: 120 }), anItem('Call', `${TODAY} 09:42`)];
  const grid = gridOf(diaryWith(items));
  const held = (grip) => handleAt(handlesOf(grid), grip);
  const dragged = (grip, down) => dropSpot(grid, held(grip), grip, { x: grip.x, y: grip.y + down }).minute;
  const call = { x: 40, y: 600 };

  test('lands on 5-minute steps within the day', () => {
    expect([31, 1, -5000, 5000].map((down) => dragged(call, down))).toEqual([615, 582, 0, 1435]);
  });

  test('onto a date keeps the time', () => {
    expect(dateSpot(grid, held(call), 310, 0)).toMatchObject({ day: '2027-01-10', minute: 582 });
  });

  test.each([
    [-30, '22:30'],
    [30, '23:30'],
  ])('of the part after midnight by %i moves the whole item', (down, clock) => {
    expect(instantAt(TODAY, dragged({ x: 40, y: 45 }, down), ZONE)).toBe(toInstant('2027-01-06', clock, ZONE));
  });

  test('scrolls only towards an edge that the finger has moved up to, and not once it is over the dates', () => {
    expect([295, -195, 100, -230].map((travel) => Math.sign(edgePull(200, travel, 500)))).toEqual([1, -1, 0, 0]);
    expect(edgePull(495, 0, 500)).toBe(0);
  });
});
