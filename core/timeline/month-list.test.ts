import { diaryWith } from '@/test/support/diary';
import { planWith } from '@/test/support/plan-with';
import { anItem, aSeries, TODAY, ZONE } from '@/test/support/records';
import { oneOffsIn } from './month-list';
import { daysShown } from './views';

function anEvent(title, day, seriesKey = title) {
  const start = Date.parse(`${day}T09:00Z`);
  return { key: title + day, seriesKey, title, start, end: start + 3_600_000, allDay: false };
}

test('a month lists what comes once in it, in time order, and no routines, proposals or finished tasks', () => {
  const plan = planWith({
    items: [
      anItem('Dentist', '2027-01-12 15:00'),
      anItem('Tax return', '2027-01-31'),
      anItem('Night train', '2027-01-20 23:00', { durationMin: 480 }),
      anItem('Holidays', '2026-12-20', { allDay: true, span: { lastDay: '2027-01-05', arrival: null, leaving: null } }),
      aSeries('Birthday', '2020-01-17', 'FREQ=YEARLY', { allDay: true }),
      aSeries('Piano', '2027-01-04 16:00', 'FREQ=WEEKLY'),
      anItem('Paid', '2027-01-08', { status: 'done' }),
      anItem('Maybe', '2027-01-08 10:00', { status: 'proposal' }),
      anItem('Running', '2027-01-08 18:00', { planId: 'running' }),
      anItem('Next month', '2027-02-01'),
    ],
  });
  const events = [
    anEvent('Board', '2027-01-12'),
    anEvent('Board', '2027-01-14', 'another'),
    anEvent('Stand-up', TODAY),
    anEvent('Stand-up', '2027-01-08'),
  ];
  const diary = { ...diaryWith([], { events }), itemsOn: (day) => plan.itemsOn(day, ZONE) };
  const listed = oneOffsIn(diary, daysShown('month', TODAY, 1)).map(({ day, title }) => `${day.slice(-2)} ${title}`);
  expect(listed).toEqual([
    '01 Holidays',
    '12 Board',
    '12 Dentist',
    '14 Board',
    '17 Birthday',
    '20 Night train',
    '31 Tax return',
  ]);
});
