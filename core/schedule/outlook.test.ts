import { at, HABITS } from '@/test/support/alerts';
import { diaryWith } from '@/test/support/diary';
import { planWith } from '@/test/support/plan-with';
import { anItem, aSeries, NOW, TODAY, ZONE } from '@/test/support/records';
import { timeWording } from '../time/time-wording';
import { describeLine } from './describe-line';
import { listedAfter, listedOn, nextUp, overdueTasks } from './outlook';

const anEvent = (title, day, clock, fields) => {
  const start = at(clock, day);
  return {
    key: `${title} ${start}`,
    seriesKey: title,
    title,
    start,
    end: start + 1_800_000,
    allDay: false,
    busy: true,
    ...fields,
  };
};
function outlookOf(items, events = []) {
  const plan = planWith({ items });
  return [plan, { ...diaryWith([], { events }), itemsOn: (day) => plan.itemsOn(day, ZONE) }];
}
const titles = (lines) => [...lines].map(({ title }) => title);
const cabin = anItem('Cabin', TODAY, {
  allDay: true,
  span: { lastDay: '2027-01-09', arrival: '17:00', leaving: '14:00' },
});

test('next is the nearest start: of a calendar’s event that takes time, a span’s arrival or an item', () => {
  const events = [anEvent('Declined', TODAY, '10:20', { busy: false }), anEvent('Meeting', TODAY, '10:55')];
  const outlook = outlookOf([anItem('Dentist', '2027-01-14 09:00'), cabin], events);
  const nextAt = (clock) => nextUp(...outlook, at(clock)).listed;
  expect(titles(['10:00', '11:00', '17:00'].map(nextAt))).toEqual(['Meeting', 'Cabin', 'Dentist']);
});

test('what repeats comes up once, in the plan or in a calendar', () => {
  const items = [aSeries('Walk', '2027-01-01 07:00', 'FREQ=DAILY'), anItem('Passport', '2027-06-20'), cabin];
  // One that is kept in another zone comes at another clock time once the clocks change.
  const events = [anEvent('Stand-up', '2027-01-08', '09:00'), anEvent('Stand-up', '2027-03-29', '10:00')];
  expect(titles(listedAfter(...outlookOf(items, events), TODAY))).toEqual(['Walk', 'Stand-up', 'Passport']);
});

test('a task is overdue once it is over, and an event just passes', () => {
  const task = (title, when, fields) => anItem(title, when, { kind: 'task', ...fields });
  const items = [
    task('Expenses', `${TODAY} 08:00`),
    task('Ticked', `${TODAY} 08:00`, { status: 'done' }),
    task('Any time', TODAY),
    task('Ran past midnight', '2027-01-06 23:30'),
    task('Still running', '2027-01-06 23:00', { durationMin: 720 }),
    anItem('School run', `${TODAY} 08:00`),
  ];
  expect(titles(overdueTasks(planWith({ items }), NOW, ZONE))).toEqual(['Expenses', 'Ran past midnight']);
});

test('a span is listed at its arrival on its first day, and first on the others', () => {
  const [, diary] = outlookOf([cabin, aSeries('Walk', '2027-01-01 07:00', 'FREQ=DAILY')]);
  expect([TODAY, '2027-01-08'].map((day) => titles(listedOn(diary, day)).join())).toEqual(['Walk,Cabin', 'Cabin,Walk']);
});

test.each([
  ['17:00', 'Day 1 of 3, until Sat 9 Jan at 14:00', cabin, TODAY],
  ['All day', 'Day 2 of 3, until Sat 9 Jan at 14:00', cabin, '2027-01-08'],
  ['Until 14:00', 'Day 3 of 3', cabin, '2027-01-09'],
  ['Until 07:00', 'Began yesterday at 23:00', anItem('Shift', '2027-01-06 23:00', { durationMin: 480 }), TODAY],
])('a line reads "%s" and "%s"', (time, detail, item, day) =>
  expect(describeLine(item, day, timeWording(HABITS), ZONE)).toEqual({ time, detail }),
);
