import { at } from '@/test/support/alerts';
import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { newReadItem } from '../model/reading';
import { withChosenRule } from './form-repeat';
import { endingAt, lastingUntil, nextFreeStart, onDate } from './form-times';
import { errorsIn, fieldsOf, formOf } from './item-form';
import { ruleFormOf, ruleFrom, usualRules } from './rule-form';

const read = (fields) =>
  newReadItem({ title: 'Cabin', date: '2027-01-08', start: '17:00', durationMin: 60, source: [], ...fields });
const form = formOf(read(), []);
const after = (...steps) =>
  fieldsOf(steps.reduce((one, [step, value]) => ({ ...one, ...step(one, value, ZONE) }), form));

test.each([
  [{ title: '  ' }, 'title'],
  [{ title: 'a'.repeat(201) }, 'title'],
  [{ span: { lastDay: TODAY, leaving: null } }, 'span'],
  [{ duration: '4' }, 'duration'],
  [{ duration: '1441' }, 'duration'],
  [{ duration: '1h' }, 'duration'],
  [{ place: 'a'.repeat(301) }, 'place'],
  [{ nextPrep: 'a'.repeat(121) }, 'preps'],
  [{ link: 'javascript:alert(1)' }, 'link'],
  [{ notes: 'a'.repeat(4001) }, 'notes'],
])('bad input %# is named', (patch, field) => expect(Object.keys(errorsIn({ ...form, ...patch }))).toEqual([field]));

test.each([
  { place: 'Loch Ard', link: 'https://example.com/a', notes: 'Key 12\nGate 4' },
  { start: null, durationMin: null, allDay: true, span: { lastDay: '2027-01-10', arrival: null, leaving: '14:00' } },
  { repeat: { rule: 'FREQ=WEEKLY', zone: null, skipped: ['2027-01-15'] } },
])('a read item with %j comes back from its form unchanged', (fields) =>
  expect(read(fields)).toMatchObject(fieldsOf(formOf(read(fields), []))),
);

test('an end time sets the length, over midnight too', () => {
  expect(['18:30', '01:00'].map((end) => after([endingAt, end]).durationMin)).toEqual([90, 480]);
  expect(after([onDate, '2027-03-27'], [endingAt, '07:00']).durationMin).toBe(13 * 60);
});

test('a last day makes a span that keeps both times, moves whole, and can be one day again', () => {
  const weekend = [
    [lastingUntil, '2027-01-10'],
    [endingAt, '14:00'],
  ];
  expect(after(...weekend, [onDate, '2027-01-15'])).toMatchObject({
    date: '2027-01-15',
    start: null,
    allDay: true,
    span: { lastDay: '2027-01-17', arrival: '17:00', leaving: '14:00' },
  });
  expect(after(...weekend, [lastingUntil, '2027-01-08'])).toEqual(fieldsOf(form));
});

test('a rule follows its item to another weekday, and a chosen rule takes the item to its first day', () => {
  const repeat = { rule: 'FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20270301', zone: null, skipped: ['2027-01-11', '2027-01-15'] };
  expect(fieldsOf({ ...formOf(read({ repeat }), []), date: '2027-01-09' }).repeat).toMatchObject({
    rule: 'FREQ=WEEKLY;BYDAY=MO,SA;UNTIL=20270301',
    skipped: ['2027-01-11', '2027-01-16'],
  });
  expect(withChosenRule(null, '2027-01-08', 'FREQ=MONTHLY;BYDAY=1WE,3WE').date).toBe('2027-01-20');
});

test('each "Next free" finds a later gap, never in the past, and goes on to the next day', () => {
  const diary = diaryWith([anItem('Workshop', `${TODAY} 10:30`, { durationMin: 630 })]);
  const from = (date, start) => nextFreeStart(diary, { ...form, date, start }, NOW);
  expect([from('2027-01-01', '09:00'), from(TODAY, null), from(TODAY, '21:00')]).toEqual([
    at('21:00'),
    at('21:00'),
    at('07:00', '2027-01-08'),
  ]);
});

test.each([
  [
    'FREQ=WEEKLY',
    { weekdays: ['TU', 'TH'], interval: '2', ends: 'count' },
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;COUNT=10',
  ],
  ['FREQ=WEEKLY', { frequency: 'MONTHLY', weeks: [1, 3], weekdays: ['WE'] }, 'FREQ=MONTHLY;BYDAY=1WE,3WE'],
  [
    'FREQ=MONTHLY;BYMONTHDAY=8,20',
    { ends: 'until', until: '2027-06-01' },
    'FREQ=MONTHLY;BYMONTHDAY=8,20;UNTIL=20270601',
  ],
  ['FREQ=DAILY;INTERVAL=2;COUNT=5', { interval: '1', ends: 'never' }, 'FREQ=DAILY'],
])('%s with %j becomes %s', (rule, patch, result) =>
  expect(ruleFrom({ ...ruleFormOf(rule, '2027-01-08'), ...patch }, rule, '2027-01-08')).toBe(result),
);

test('the rule in use is among the usual ones once, however it is written', () => {
  const rule = 'FREQ=WEEKLY;BYDAY=TH;COUNT=4';
  expect(usualRules(TODAY, { rule, day: TODAY }).filter(({ label }) => label === 'Every Thursday')).toMatchObject([
    { value: rule },
  ]);
});
