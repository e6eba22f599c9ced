import { Capturing, spanOf, WORDING } from '@/test/support/capturing';
import { anItem, ZONE } from '@/test/support/records';
import { titleFrom } from '../title-from';
import { offersFor, replyOf, startsOf } from './free-times';
import { takeOtherReading } from './other-reading';
import { retiming } from './other-times';
import { afterTap, titleOfWords } from './title-words';

test('taking one doubt’s other reading leaves the next doubt about its own part', () => {
  const day = { kind: 'day', reason: 'Which Friday?', other: { date: '2027-01-08', start: '18:15' } };
  const hour = { kind: 'hour', reason: 'Morning or evening?', other: { date: '2027-01-15', start: '06:15' } };
  expect(takeOtherReading({ date: '2027-01-15', start: '18:15', doubts: [day, hour] }, day)).toEqual({
    date: '2027-01-08',
    doubts: [{ ...hour, other: { date: '2027-01-08', start: '06:15' } }],
  });
});

test('a row says a verb of its prep, and its place, only once', async () => {
  const prep = ['Bring costume', 'Bring a towel', 'Wear red'];
  const box = new Capturing().type('Gala', {
    items: [{ title: 'Lido gala', date: '2027-01-12', place: 'Lido', prep }],
  });
  expect(await box.rows()).toEqual(['Lido gala, Tue 12 Jan No time, Bring costume, a towel, Wear red']);
});

test('another day takes a span’s end and a repeat’s weekday with it', () => {
  const [date, to] = ['2027-01-12', { date: '2027-01-14' }];
  expect(retiming({ date, span: { lastDay: '2027-01-13' } }, to).span.lastDay).toBe('2027-01-15');
  expect(retiming({ date, repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' } }, to).repeat.rule).toBe('FREQ=WEEKLY;BYDAY=TH');
});

test('two taps pick the words between them, and a third drops one or adds one from another line', () => {
  const text = 'Ivy:\nthe *junior* jazz “exam”, please';
  const runs = text.split('\n').map((line) => line.split(' ').map((word) => spanOf(text, word)));
  const titleAfter = (...taps) =>
    titleOfWords(
      text,
      taps.reduce((picked, [line, at]) => afterTap(picked, runs[line], runs[line][at]), []),
    );
  expect(titleAfter([1, 3], [1, 1])).toBe('Junior jazz exam');
  expect(titleAfter([1, 1], [1, 3], [1, 1], [0, 0])).toBe('Ivy jazz exam');
});

describe('“Are you free Thursday afternoon for 45 minutes?”', () => {
  const question = {
    title: 'Catch-up',
    durationMin: 45,
    choices: [{ date: '2027-01-14', start: '12:00', until: '17:00' }],
  };
  const replyWith = (...busy) => {
    const items = busy.map(([start, durationMin]) => anItem('Therapy', `2027-01-14 ${start}`, { durationMin }));
    const { diary, now } = new Capturing({ items }).surroundings;
    return replyOf(offersFor(question, diary, now), WORDING, ZONE);
  };

  test('is answered with the gaps that are long enough', () => {
    expect(replyWith(['12:30', 60], ['14:30', 90])).toBe('I’m free Thu 14 Jan 13:30–14:30 or 16:00–17:00.');
  });

  test('a long gap can be booked early, midway or late', () => {
    const { diary, now } = new Capturing().surroundings;
    expect(offersFor(question, diary, now).asked.flatMap(startsOf).map(WORDING.time)).toEqual([
      '12:00',
      '14:00',
      '16:00',
    ]);
  });

  test('or else with the nearest free times', () => {
    expect(replyWith(['12:00', 300])).toMatch(/^Sorry, I can’t make that\. How about Thu 14 Jan .*at 11:15\?$/);
  });
});

test('picked words get a capital, unless they have their own', () => {
  expect(['- swim club,', 'iPad repair'].map(titleFrom)).toEqual(['Swim club', 'iPad repair']);
});
