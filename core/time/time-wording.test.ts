import { describeCountdown, timeWording } from './time-wording';

const habits = { today: '2027-01-07', zone: 'UTC' };
const british = timeWording({ ...habits, uses24Hours: true, monthFirst: false });
const american = timeWording({ ...habits, uses24Hours: false, monthFirst: true });
const period = (from, to) => ({ start: Date.parse(`2027-01-07T${from}Z`), end: Date.parse(`2027-01-07T${to}Z`) });

test('times follow the device’s clock', () => {
  expect(british.period(period('15:00', '16:00'))).toBe('15:00–16:00');
  expect(american.period(period('15:00', '16:00'))).toBe('3:00–4:00 pm');
  expect(american.period(period('01:00', '24:00'))).toBe('1:00 am–12:00 am');
  expect(american.period(period('00:05', '12:00'))).toBe('12:05 am–12:00 pm');
});

test('days are named by nearness, and carry a year only when it is another', () => {
  expect(['2027-01-06', '2027-01-08', '2027-01-12', '2028-01-12'].map(british.day)).toEqual([
    'Yesterday',
    'Tomorrow',
    'Tuesday 12 January',
    'Wednesday 12 January 2028',
  ]);
  expect(american.date('2027-01-12')).toBe('Tue, Jan 12');
});

test('a countdown is hours and minutes within a day, then days', () => {
  const now = Date.parse('2027-01-07T07:00Z');
  const amounts = [1, 135, 1439, 1440, 36 * 60, 42 * 60].map(
    (minutes) => describeCountdown(now, now + minutes * 60_000, 'UTC').amount,
  );
  expect(amounts).toEqual(['in 00:01', 'in 02:15', 'in 23:59', 'in 1 d', 'in 1 d', 'in 2 d']);
});
