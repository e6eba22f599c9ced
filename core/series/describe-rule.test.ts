import { describeRule } from './describe-rule';

test.each([
  ['FREQ=DAILY', 'Every day'],
  ['FREQ=WEEKLY;UNTIL=20270323', 'Every Tuesday, until 2027-03-23'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;COUNT=6', 'Every 2 weeks on Tue and Thu, 6 times'],
  ['FREQ=MONTHLY', 'Every month on the 12th'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
  ['FREQ=MONTHLY;BYDAY=1WE,3WE', 'Every month on the 1st and 3rd Wednesday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=2', 'Every month on the 2nd weekday'],
  ['FREQ=YEARLY', 'Every year on the 12th of January'],
])('%s reads "%s"', (rule, words) => expect(describeRule(rule, '2027-01-12', { date: String })).toBe(words));
