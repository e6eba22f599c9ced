import { doubtsIn, readingOf } from '@/test/support/reading';

describe('an item that may be invented', () => {
  test.each([
    ["Hi! I'll be in town on Friday at 4.", 'unsure'],
    ['Hi Jo! Your check-up is on Monday at 9. Acme 55123 at 4pm.', 'unsure'],
    ['Stand-up today at 9am', 'past-time'],
    ['Parcel dispatched 8 Jan 3pm', 'maybe-past'],
    ['Hi all! The fair was fun on Saturday. Lunch at 1.', 'maybe-past'],
    ['If it rains the fete is on Sunday', 'hedged'],
    ['Hi! Friday at 4?', 'unnamed'],
  ])('%j', (text, expected) => {
    expect(doubtsIn(text)).toEqual([expected]);
  });
});

describe('words that the reading passed over', () => {
  test.each([
    ['RSVP for the wedding (12 June) by 1 March', 'other-day Sat 12 Jun'],
    ['Dear all, the concert is on Friday at 7pm. The hall is warm by 6pm.', 'choice Fri 8 Jan 18:00'],
    ['Ana: Yoga Monday at 6?\nMe: Tuesday would be less of a scramble', 'other-day Tue 12 Jan 18:00'],
    ['Sessions are listed in EST.\nKeynote Monday 9am', 'zone'],
    ['Ana: dinner Fri 7?\nMe: bit early for me, half past?\nAna: sure', 'maybe-changed'],
    ['Skis waxed 9', 'time-in-title'],
    ['Vet Monday, same time', 'time-in-title'],
    ['Can you help me move the fridge on Saturday?\nwhat time\nI reckon 10', 'stray-number'],
    ['Ana: Yoga Monday at 6?\nMe: sadly my knee has other ideas', 'maybe-changed'],
  ])('%j', (text, expected) => {
    expect(doubtsIn(text)).toEqual([expected]);
  });
});

describe('a day or time that was assumed', () => {
  test.each([
    ['Subject: Keys\n\nThe handover is at 3pm.', ['no-day']],
    ['Sports day Monday\nrace at 2pm', ['no-day Mon 11 Jan 14:00']],
    ["Hi love! Gran's train is on Sunday at 5pm, you have to go to the station", ['day-assumed Sun 10 Jan']],
    ['Hi all! Sports day is on Monday at 9am. Please collect the cakes at 2pm.', ['day-assumed']],
    [
      'Hi all! Choir is on Monday at 6pm. Choir is on Tuesday at 7pm.',
      ['twice Tue 12 Jan 19:00', 'twice Mon 11 Jan 18:00'],
    ],
    ['Party on Saturday, everyone in costume by 3', ['maybe-two']],
    ['Hi all! Cake sale on Friday! Donations to the office by 9am.', ['maybe-two Fri 8 Jan']],
    ['buy tickets for the 14 March gig', ['topic-time Thu 7 Jan']],
    ['gym 6pm and run 7am tomorrow', ['no-day Fri 8 Jan 18:00']],
    ['Friday: Theo half day, pickup 11:45', ['maybe-part Fri 8 Jan 11:45']],
  ])('%j', (text, expected) => {
    expect(doubtsIn(text)).toEqual(expected);
  });

  test('one time over a long span is doubted on each day', () => {
    expect(doubtsIn('Walkthrough Friday to Wednesday 9am')).toEqual(Array(6).fill('timed-span'));
  });
});

test.each([
  'Dentist at 3',
  'Monday\n- 9:30 stand-up\n- post the forms\n- 2pm stand-up\nTuesday\n- buy 2 stamps',
  'Dear parents, the museum trip is on 22 January at 9am. Children need a packed lunch. Please pay £8 by Monday.',
  'Review moved from 3 to 4',
  'Ana: Climbing tomorrow at 6?\nMe: Can we make it 6.30?\nAna: Perfect',
  "Al: Karate Monday at 5pm?\nMe: Yep\nAl: Bowling on Wednesday at 7?\nMe: Sorry, I can't make that",
  'Dear parents, the concert is on Friday at 6pm. Unfortunately we cannot admit pushchairs.',
  "Al: Lunch Friday 1?\nMe: where?\nAl: Nando's",
  'Pay invoice 1030',
  'Sofa delivered Friday 2pm',
  'Football camp 15-19 February, 9am-3pm',
])('%j is plain, and stays unmarked', (text) => {
  expect(readingOf(text).items).not.toEqual([]);
  expect(doubtsIn(text)).toEqual([]);
});
