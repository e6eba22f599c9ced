import { itemsIn } from '@/test/support/reading';

const readsAs = (text, ...items) => expect(itemsIn(text)).toEqual(items);

describe('a weekday in a name', () => {
  test.each([
    ['Sunday school picnic on Saturday at 12', 'Sunday school picnic: Sat 9 Jan 12:00'],
    ['Order Sunday roast by Friday', 'Order Sunday roast: Fri 8 Jan'],
    ['Friday Night Lights fundraiser 23 Jan 6pm', 'Friday Night Lights fundraiser: Sat 23 Jan 18:00'],
    ['return the Black Friday flyers Monday', 'Return the Black Friday flyers: Mon 11 Jan'],
    ['Monday dentist Tuesday gym', 'Dentist: Mon 11 Jan', 'Gym: Tue 12 Jan'],
  ])('%j', readsAs);
});

describe('a change of plan', () => {
  test.each([
    ['Ana: coffee Tues 10?\nMe: Tues is tricky, Weds same time?\nAna: ok', 'Coffee: Wed 13 Jan 10:00'],
    ['Ana: tennis Sat 9?\nMe: courts are full till 11\nAna: 11 then', 'Tennis: Sat 9 Jan 11:00'],
    ['Ana: dinner Fri 7?\nMe: could we do an hour later\nAna: sure', 'Dinner: Fri 8 Jan 20:00'],
    ['Ana: pub Friday 8?\nMe: not this week mate'],
    ["Ana: brunch Saturday at 10?\nMe: can't anymore, sorry"],
    ['Ana: Picnic Sunday at 12.30?\nJo: Could we do 1.30, swimming runs over', 'Picnic: Sun 10 Jan 13:30'],
    ['Date | Time | Activity\n16 Feb | 3pm | Auditions\n- | - | Cancelled', 'Auditions: Tue 16 Feb 15:00'],
    ['Declined: Vendor lunch @ Fri 15 Jan, 12pm - 1pm'],
    ['piano tuner Friday at ten sorry no at eleven thirty', 'Piano tuner: Fri 8 Jan 11:30'],
    ["Today's tournament is postponed until 21 January, 10am.", 'Tournament: Thu 21 Jan 10:00'],
    ['Your flight has changed.\nOld departure: 12 Feb 09:15\nNew departure: 12 Feb 11:40', 'Flight: Fri 12 Feb 11:40'],
  ])('%j', readsAs);
});

describe('a detail given apart from its thing', () => {
  test.each([
    ['Match Saturday 10am. Shin pads please!', 'Match: Sat 9 Jan 10:00 (Bring shin pads)'],
    [
      'Training is on Tuesday at 6. Boots and water bottles please.',
      'Training: Tue 12 Jan 18:00 (Bring boots; Bring water bottles)',
    ],
    ['Ana: pub Friday 8?\nMe: ooh yes please', 'Pub: Fri 8 Jan 20:00'],
    ['Can we do the review on Monday at 2? Half an hour should do it.', 'Review: Mon 11 Jan 14:00, 30 min'],
    ['Monday. Blood test at 9.', 'Blood test: Mon 11 Jan 09:00'],
    ['Stop\tDate\tAppt\nDepot\t12 Jan\t0600', 'Depot: Tue 12 Jan 06:00'],
    ['Chess club starts next week! It is on 12 January at 4.', 'Chess club: Tue 12 Jan 16:00'],
    ['Dear all, please give consent and pay £12 by Friday.', 'Give consent: Fri 8 Jan', 'Pay £12: Fri 8 Jan'],
    ['Booking opens on Monday and closes on the 18th.', 'Booking opens: Mon 11 Jan', 'Booking closes: Mon 18 Jan'],
    ['Rota - February\n7th\tCoffee\t10am\n21st\tReading\t6pm', 'Coffee: Sun 7 Feb 10:00', 'Reading: Sun 21 Feb 18:00'],
    [
      'Date,Time,Event,Notes\n12/01/2027,14:00,Review,"Room 4\nsecond floor"\n13/01/2027,10:00,Demo,',
      'Review: Tue 12 Jan 14:00',
      'Demo: Wed 13 Jan 10:00',
    ],
  ])('%j', readsAs);
});

describe('words that only look like another thing or time', () => {
  test.each([
    ['standup 11:15, lunch and learn 12-1', 'Standup: Thu 7 Jan 11:15', 'Lunch and learn: Thu 7 Jan 12:00, 60 min'],
    ['email Ines and Paolo the slides by 5', 'Email Ines and Paolo the slides: Thu 7 Jan 17:00'],
    ['Ava 3:20, Ben 3:40', 'Ava: Thu 7 Jan 15:20', 'Ben: Thu 7 Jan 15:40'],
    ['set up lunch with Marco for a week from tomorrow at noon', 'Lunch with Marco: Fri 15 Jan 12:00'],
    ['Quiz night 22 January, 7 for 7.30pm', 'Quiz night: Fri 22 Jan 19:00'],
    ['learn Romans 8:28 by Wednesday', 'Learn Romans 8:28: Wed 13 Jan'],
    ['Your MOT is on 13 Jan at 1.30pm. Kauri Motors 09 555 0134', 'MOT: Wed 13 Jan 13:30'],
    ['Dr Weiss is unavailable on 12 Jan. Your check-up is now 19 Jan at 2pm.', 'Check-up: Tue 19 Jan 14:00'],
    ['Thanks for visiting Swan Tyres on 4/1 at 2:15pm. Your total was £41.'],
  ])('%j', readsAs);
});
