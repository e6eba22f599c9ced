import { diaryWith } from '@/test/support/diary';
import { anItem, aSeries, NOW, TODAY } from '@/test/support/records';
import { describeFit, fitOf } from './fit';
import { withPlaced } from './placing';

const FULL_DAY = '2027-01-08';
const PLAN = [
  anItem('Dentist', `${TODAY} 15:00`),
  anItem('Lunch', `${TODAY} 12:00`, { status: 'proposal' }),
  anItem('Offsite', `${FULL_DAY} 08:00`, { durationMin: 720 }),
  anItem('Parents’ evening', '2027-01-28 18:00'),
];

function badgeOf(item, diary = diaryWith([...PLAN, item])) {
  const fit = fitOf(diary, item, NOW);
  return fit && describeFit(fit);
}

test.each([
  [`${TODAY} 14:00`, {}, 'Fits'],
  [`${TODAY} 16:00`, {}, 'Fits'],
  [`${TODAY} 15:30`, {}, 'Conflicts with Dentist'],
  [`${TODAY} 12:30`, { status: 'proposal' }, 'Conflicts with Lunch'],
  [`${TODAY} 12:30`, { durationMin: 180 }, 'Conflicts with Lunch and 1 more'],
  [`${TODAY} 21:30`, {}, 'Outside waking hours'],
  ['2027-01-09 03:00', {}, 'Outside waking hours'],
  [`${TODAY} 09:30`, {}, 'In the past'],
  ['2027-01-06', {}, 'In the past'],
  [FULL_DAY, { durationMin: 180 }, 'No 3 h gap that day'],
  [FULL_DAY, { durationMin: 120 }, 'Fits'],
  [FULL_DAY, {}, null],
  [TODAY, { allDay: true }, null],
  ['2027-01-04', { allDay: true, span: { lastDay: FULL_DAY, arrival: null, leaving: null } }, null],
])('%s with %j: %s', (when, fields, badge) => {
  expect(badgeOf(anItem('New', when, fields))).toBe(badge);
});

test.each([
  ['loading', 'Checking your calendars…'],
  ['unreadable', 'Calendars couldn’t be checked'],
])('while calendars are %s nothing fits, and a known clash still shows', (calendars, badge) => {
  const diary = diaryWith(PLAN, { calendars });
  expect(badgeOf(anItem('New', `${TODAY} 14:00`), diary)).toBe(badge);
  expect(badgeOf(anItem('New', TODAY, { durationMin: 30 }), diary)).toBe(badge);
  expect(badgeOf(anItem('New', `${TODAY} 15:00`), diary)).toBe('Conflicts with Dentist');
});

test('a series is judged by its coming weeks, less those that it skips', () => {
  const piano = aSeries('Piano', '2026-12-31 18:00', 'FREQ=WEEKLY');
  expect(badgeOf(piano)).toBe('Conflicts with Parents’ evening');
  expect(badgeOf({ ...piano, skipped: ['2027-01-28'] })).toBe('Fits');
  expect(badgeOf(aSeries('Piano', '2026-12-17 18:00', 'FREQ=WEEKLY;COUNT=2'))).toBe('In the past');
});

test('things placed together clash with each other, and a moved one frees its old time', () => {
  const moved = { ...anItem('Dentist', `${TODAY} 17:00`), id: PLAN[0].id };
  const placed = [moved, anItem('Call', `${TODAY} 15:00`), anItem('Gym', `${TODAY} 17:30`)];
  const diary = withPlaced(diaryWith(PLAN), placed, NOW);
  expect(placed.map((item) => badgeOf(item, diary))).toEqual(['Conflicts with Gym', 'Fits', 'Conflicts with Dentist']);
});
