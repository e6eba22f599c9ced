import { diaryWith } from '@/test/support/diary';
import { anItem, TODAY } from '@/test/support/records';
import { loadOn } from './load';

const busyFor = (durationMin, clock = '08:00', fields = {}) =>
  anItem('Item', `${TODAY} ${clock}`, { durationMin, ...fields });
const loadOf = (items, options) => loadOn(diaryWith(items, options), TODAY);

test.each([
  [355, 'light'],
  [360, 'medium'],
  [595, 'medium'],
  [600, 'heavy'],
])('%i minutes in a 15-hour window is %s', (minutes, load) => {
  expect(loadOf([busyFor(minutes)])).toBe(load);
});

test('over 80% of a short window is heavy, and exactly 80% is not', () => {
  const waking = { wakeStart: '08:00', wakeEnd: '18:00' };
  expect(loadOf([busyFor(480)], { waking })).toBe('medium');
  expect(loadOf([busyFor(485)], { waking })).toBe('heavy');
});

test('overlaps count once', () => {
  expect(loadOf([busyFor(300), busyFor(300)])).toBe('light');
});

test('untimed and all-day items are light, and proposals are nothing', () => {
  expect(loadOf([anItem('Task', TODAY), anItem('Birthday', TODAY, { allDay: true })])).toBe('light');
  expect(loadOf([busyFor(600, '08:00', { status: 'proposal' })])).toBeNull();
  expect(loadOf([])).toBeNull();
});

test('a night shift is shared between its days at midnight', () => {
  const diary = diaryWith([busyFor(480, '22:00')], { waking: { wakeStart: '20:00', wakeEnd: '08:00' } });
  expect([loadOn(diary, TODAY), loadOn(diary, '2027-01-08')]).toEqual(['light', 'medium']);
});

test('hours outside the waking window don’t count towards the ten', () => {
  const shifts = ['2027-01-06', TODAY].map((day) => anItem('Night shift', `${day} 19:30`, { durationMin: 720 }));
  expect(loadOf(shifts)).toBe('light');
});
