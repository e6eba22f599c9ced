import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { crowdedDays } from '@/test/support/crowded-days';
import { diaryWith } from '@/test/support/diary';
import { anItem, TODAY } from '@/test/support/records';
import { daysFrom, shiftDay } from '../time/day';
import { barsOver } from './bars';
import { dropSpot, handlesOf } from './drag';
import { thingsNear } from './grid';
import { bandOf, nightsOf } from './hour-axis';
import { titleLines } from './small-print';
import { weekGrid } from './week-grid';

const MONDAY = '2027-01-04';
const SIZES = { height: 620, gutter: 20, headHeight: 30, rowHeight: 16, minBlockHeight: 14 };

function gridOf(diary, first, weekCount) {
  const weeks = [0, 7].slice(0, weekCount).map((offset) => daysFrom(shiftDay(first, offset), 7));
  return weekGrid(
    diary,
    weeks.map((days) => ({ days, left: 0, width: 370 })),
    SIZES,
  );
}

test('any waking window fills the page with even hours, and a tap reaches every item, at night too', () => {
  fc.assert(
    fc.property(crowdedDays, fc.constantFrom(1, 2), ({ diary, day }, weekCount) => {
      const { panels } = gridOf(diary, day, weekCount);
      const { frame, axis } = panels.at(-1);
      expect(frame.top + frame.height).toBeCloseTo(SIZES.height);
      const wakingHours = Array.from({ length: 24 }, (_, hour) => hour * 60)
        .filter((minute) => !nightsOf(diary.waking).some(({ from, to }) => from <= minute && minute < to))
        .map((from) => bandOf(axis, { from, to: from + 60 }).height);
      expect(Math.max(...wakingHours)).toBeCloseTo(Math.min(...wakingHours));
      for (const column of panels.flatMap(({ columns }) => columns)) {
        const reached = column.blocks.flatMap(({ frame: { top, height } }) => thingsNear(column, top + height / 2, 1));
        expect(new Set(reached.map(({ item }) => item))).toEqual(new Set(diary.itemsOn(column.day)));
        expect(column.frame.width).toBe(50);
      }
    }),
    SEEDED,
  );
});

test.each(['04:45', '09:42', '22:40'])('an item at %s keeps its time when it is dragged straight across', (clock) => {
  const grid = gridOf(diaryWith([anItem('Taxi', `${TODAY} ${clock}`)]), MONDAY, 1);
  const [handle] = handlesOf(grid);
  const grip = { x: handle.frame.left + 9, y: handle.frame.top + 9 };
  for (const wobble of [-3, 0, 3]) {
    const spot = dropSpot(grid, handle, grip, { x: grip.x + 100, y: grip.y + wobble });
    expect(spot).toMatchObject({ day: '2027-01-09', minute: handle.minute });
  }
});

test('a span is one bar across its days, and what a day has no rows for is counted', () => {
  const away = (title, first, lastDay) =>
    anItem(title, first, { allDay: true, span: { lastDay, arrival: null, leaving: null } });
  const items = [
    ...['Form', 'Bill', 'MOT'].map((title) => anItem(title, '2027-01-09')),
    anItem('Bins', '2027-01-08'),
    away('Holidays', '2026-12-20', '2027-01-05'),
    away('Camp', '2027-01-08', '2027-01-12'),
  ];
  const bars = barsOver(diaryWith(items), daysFrom(MONDAY, 7), 2);
  expect(bars.map(({ things, row, from, to }) => [things.map(({ title }) => title).join(), row, from, to])).toEqual([
    ['Holidays', 0, 0, 2],
    ['Camp', 0, 4, 7],
    ['Bins', 1, 4, 5],
    ['Form,Bill,MOT', 1, 5, 6],
  ]);
});

test('a title breaks only between words, and its last line runs on', () => {
  expect(titleLines('Tea at the orthodontist with Zoë', 9, 2)).toEqual(['Tea at', 'the orthodontist']);
});
