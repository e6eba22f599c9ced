import { doubtsIn, itemsIn, readingOf } from '@/test/support/reading';

const whenIn = (words, options?) =>
  itemsIn(`Ring Kofi ${words}`, options)
    .map((item) => item.replace('Ring Kofi: ', ''))
    .join(' | ');

describe('days', () => {
  test.each([
    ['thurs', 'Thu 7 Jan'],
    ['on wensday', 'Wed 13 Jan'],
    ['2moro', 'Fri 8 Jan'],
    ['the day after tomorrow', 'Sat 9 Jan'],
    ['next week', 'Mon 11 Jan'],
    ['Friday next week', 'Fri 15 Jan'],
    ['Monday week', 'Mon 18 Jan'],
    ['a week today', 'Thu 14 Jan'],
    ['in a fortnight', 'Thu 21 Jan'],
    ['by the end of the week', 'Fri 8 Jan'],
    ['at the end of next month', 'Sun 28 Feb'],
    ['on the 7th', 'Thu 7 Jan'],
    ['on the twenty third of April', 'Fri 23 Apr'],
    ['Febuary the 2nd', 'Tue 2 Feb'],
    ['on the last Friday of April', 'Fri 30 Apr'],
    ['two days before Christmas', 'Thu 23 Dec'],
    ['on 29 Feb', 'Tue 29 Feb 2028'],
    ['on 30 Dec', 'Wed 30 Dec 2026'],
    ['2027-05-06', 'Thu 6 May'],
    ['19-Jul-27', 'Mon 19 Jul'],
    ['3/25', 'Thu 25 Mar'],
    ['on 4, 11 and 18 May', 'Tue 4 May | Tue 11 May | Tue 18 May'],
    ['Mon 1 - Tue 2 Feb', 'Mon 1 Feb, to Tue 2 Feb, all day'],
  ])('%s', (words, expected) => {
    expect(whenIn(words)).toBe(expected);
  });

  test('the locale decides the order of day and month, and the date of a holiday', () => {
    expect(whenIn('4/5', { locale: 'en-US' })).toBe('Mon 5 Apr');
    expect(whenIn('4/5', { locale: 'en-AU' })).toBe('Tue 4 May');
    expect(whenIn("on Mother's Day", { locale: 'en-US' })).toBe('Sun 9 May');
    expect(whenIn("on Mother's Day", { locale: 'en-GB' })).toBe('Sun 7 Mar');
  });

  test.each([
    ['2028', 'Sun 16 Apr 2028'],
    ['2038', 'Sun 25 Apr 2038'],
    ['2049', 'Sun 18 Apr 2049'],
  ])('Easter in %s', (year, expected) => {
    expect(whenIn(`on Easter Sunday ${year}`)).toBe(expected);
  });
});

describe('times', () => {
  test.each([
    ['Fri 4p', 'Fri 8 Jan 16:00'],
    ['Fri 10.20', 'Fri 8 Jan 10:20'],
    ['Fri at 1645', 'Fri 8 Jan 16:45'],
    ['Fri 06:30', 'Fri 8 Jan 06:30'],
    ['Fri 17h15', 'Fri 8 Jan 17:15'],
    ['Fri half 2', 'Fri 8 Jan 14:30'],
    ['Fri at quarter to nine', 'Fri 8 Jan 08:45'],
    ['Fri at two oh five', 'Fri 8 Jan 14:05'],
    ['Friday evening at 9', 'Fri 8 Jan 21:00'],
    ['tonight at 1am', 'Fri 8 Jan 01:00'],
    ['at 9am', 'Fri 8 Jan 09:00'],
    ['4 Feb 11.10', 'Thu 4 Feb 11:10'],
    ['Feb 4, 10-11', 'Thu 4 Feb 10:00, 60 min'],
    ['Fri 11-1pm', 'Fri 8 Jan 11:00, 120 min'],
    ['Fri 10pm-1am', 'Fri 8 Jan 22:00, 180 min'],
    ['Fri between two and four', 'Fri 8 Jan 14:00, 120 min'],
    ['Fri 3pm for an hour and a half', 'Fri 8 Jan 15:00, 90 min'],
    ['in three quarters of an hour', 'Thu 7 Jan 10:45'],
    ['Fri 5pm PST', 'Sat 9 Jan 01:00'],
    ['9 July 9am PST', 'Fri 9 Jul 17:00'],
    ['Fri 14:00 UTC+5:30', 'Fri 8 Jan 08:30'],
    ['2027-02-03T14:00:00-05:00', 'Wed 3 Feb 19:00'],
    ['28 March 01:30', 'Sun 28 Mar 02:30'],
    ['Friday after lunch', 'Fri 8 Jan, after lunch'],
  ])('%s', (words, expected) => {
    expect(whenIn(words)).toBe(expected);
  });

  test("this evening's hour beats tomorrow morning's", () => {
    expect(whenIn('at 7', { now: '2027-01-07T17:00' })).toBe('Thu 7 Jan 19:00');
  });

  test("a zone's name means the reader's own zone where that is one of its meanings", () => {
    expect(whenIn('9 July 3pm IST', { zone: 'Europe/Dublin' })).toBe('Fri 9 Jul 15:00');
    expect(whenIn('9 July 3pm IST')).toBe('Fri 9 Jul 10:30');
  });
});

describe('repeats', () => {
  test.each([
    ['Mon and Wed at 5', 'Mon 11 Jan 17:00 | Wed 13 Jan 17:00'],
    ['Fridays at 4', 'Fri 8 Jan 16:00, Every Friday'],
    ['every Tue and Thu until 14 Jan', 'Thu 7 Jan, Every Tue and Thu, until Thu 14 Jan'],
    ['every Monday for 2 weeks from 1 Feb', 'Mon 1 Feb, Every Monday, until Mon 8 Feb'],
    ['daily at 8am for 2 days', 'Fri 8 Jan 08:00, Every day, until Sat 9 Jan'],
    ['on the first Monday of every month, 2 times', 'Mon 1 Feb, Every month on the 1st Monday, 2 times'],
  ])('%s', (words, expected) => {
    expect(whenIn(words)).toBe(expected);
  });
});

test.each([
  'Ask May about April',
  'Buy sun hats and a 3/8 drill bit',
  'Return the 4th grade reader',
  'Ring 555-0142 about order 1215',
  'Pay Jo £10.30',
  'Read section 4.15 and pages 10-12',
  'Find a 24h garage',
  'Deliver the box to 12 March Street',
  'Collect the keys at 1130 NE 4th Avenue',
  'Leave the parcel at 945 W. Lake Street',
  'Watch "Saturday Night Fever" with Lu',
  'Write the weekly report',
  'Buy Christmas cards',
])('%j holds no date or time', (text) => {
  const { items, times } = readingOf(text);
  expect(times).toEqual([]);
  expect(items.map(({ title, place }) => (place && !title.includes(place) ? `${title} at ${place}` : title))).toEqual([
    text,
  ]);
});

describe('doubts', () => {
  test.each([
    ['Vet next Friday 3pm', 'next-weekday Fri 8 Jan 15:00'],
    ['Flight Monday 6:15', 'half-day Mon 11 Jan 06:15'],
    ['Wedding Saturday at 8', 'half-day Sat 9 Jan 20:00'],
    ['Vet 2 January', 'past-day Sun 2 Jan 2028'],
    ['Vet 1 December', 'far-ahead Tue 1 Dec 2026'],
    ['Vet Monday 12 January', 'weekday-mismatch Mon 11 Jan'],
    ['Vet 2/9', 'date-order Tue 9 Feb'],
    ['Vet 31 April', 'no-such-day Sat 1 May'],
    ['Stand-up today at 9am', 'past-time'],
    ['Vet Monday or Tuesday at 3', 'choice Tue 12 Jan 15:00'],
  ])('%j', (text, expected) => {
    expect(doubtsIn(text)).toEqual([expected]);
  });

  test('"tomorrow" in the small hours', () => {
    expect(doubtsIn('Vet tomorrow 3pm', { now: '2027-01-07T01:00' })).toEqual(['small-hours Thu 7 Jan 15:00']);
  });

  test.each(['Dentist at 3', 'Dentist Monday at 8', 'Vet next Monday', 'Vet 25/3', 'Vet tomorrow 3pm'])(
    '%j has none',
    (text) => {
      expect(doubtsIn(text)).toEqual([]);
    },
  );
});
