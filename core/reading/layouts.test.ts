import { itemsIn, readingOf } from '@/test/support/reading';

const firstItem = (...lines) => readingOf(lines.join('\n')).items[0];

describe('a dated list', () => {
  test('of bare days shares one name and time, whatever stands between them', () => {
    const lines = ['The allotment committee meets at 7.30pm.', '', 'Future dates:', '', 'Wednesday 13 January 2027'];
    const later = [
      'Wednesday 10 February 2027',
      'No meeting in March',
      'Wednesday 14 April 2027',
      'Wednesday 12 May 2027',
    ];
    const { items } = readingOf([...lines, ...later].join('\n'));
    expect(items.map(({ date, start }) => `${date} ${start}`)).toEqual(
      ['01-13', '02-10', '04-14', '05-12'].map((day) => `2027-${day} 19:30`),
    );
    for (const { title } of items) expect(title).toMatch(/^Allotment committee/);
  });

  test('keeps its coming days when the first has passed', () => {
    const text =
      'The pool shuts for cleaning on these days:\n\n- 3 December 2026\n- 4 February 2027\n- 1 April 2027\n- 3 June 2027';
    expect(readingOf(text).items.map(({ date }) => date)).toEqual(['2027-02-04', '2027-04-01', '2027-06-03']);
  });

  test('does not push its past entries into next year', () => {
    const text =
      'Winter walks\n\nSun 15 Nov - Beacon Hill walk\nSun 17 Jan - Canal walk\nSun 14 Feb - Abbey walk\nSun 14 Mar - Quarry walk';
    expect(itemsIn(text)).toEqual(['Canal walk: Sun 17 Jan', 'Abbey walk: Sun 14 Feb', 'Quarry walk: Sun 14 Mar']);
  });

  test('puts weekdays within the week above them', () => {
    const text =
      'Jan 19 - Eye tests\nJan 26 - Class photos\nFeb 8-12 - Book Week\nTuesday - Costume parade\nThursday - Author visit';
    expect(itemsIn(text).slice(-2)).toEqual(['Costume parade: Tue 9 Feb', 'Author visit: Thu 11 Feb']);
  });

  test('may have dotted leaders', () => {
    expect(itemsIn('Jan 16 ... Night hike\nFeb 6 ... Pancake breakfast\nMar 13 ... Climbing trip')).toEqual([
      'Night hike: Sat 16 Jan',
      'Pancake breakfast: Sat 6 Feb',
      'Climbing trip: Sat 13 Mar',
    ]);
  });
});

describe('an invitation', () => {
  const opening = ['Title: Roadmap review', 'When: Tue 12 Jan 2027 3pm - 4pm'];

  test('keeps the link that joins it, not the agenda or the time converter', () => {
    const links = [
      'Agenda: https://pad.example.org/p/12',
      'Your time: https://time.example.org/1500',
      'https://meet.jit.si/Roadmap',
    ];
    expect(firstItem(...opening, ...links).link).toBe('https://meet.jit.si/Roadmap');
  });

  test.each([
    ['meet.example.com/abc-defg', 'https://meet.example.com/abc-defg'],
    ['https://example.com/_a_/2027Review?at=3pmUtc', 'https://example.com/_a_/2027Review?at=3pmUtc'],
  ])('keeps the link %s whole', (written, link) => {
    expect(firstItem(...opening, `Join the meeting: ${written}`).link).toBe(link);
  });

  test.each([
    ['New location: Lab 4, Science Building, East Road', 'Lab 4, Science Building, East Road'],
    ["Where? St. Anne's Hall", "St. Anne's Hall"],
    ['Fenwick Books\n48 Mill Road, Bath', 'Fenwick Books, 48 Mill Road, Bath'],
  ])('keeps the whole place in %j', (line, place) => {
    expect(firstItem(...opening, line).place).toContain(place);
  });
});

test("a parcel's day is an item, among the buttons and small print", () => {
  const lines = [
    'Your parcel is on its way',
    '',
    'Hi Sam',
    '',
    'We have your parcel from Oak Books. Delivery is due:',
    '',
  ];
  const item = firstItem(
    ...lines,
    'Friday, 8 January 2027',
    'View delivery options',
    '',
    'Track parcel',
    'Download the app',
  );
  expect(item).toMatchObject({ title: expect.stringMatching(/^(Your )?(parcel|delivery)/i), date: '2027-01-08' });
});

test('a stay may have its two ends side by side', () => {
  const ends = [
    'Check-in            Checkout',
    'THU, JUN 24, 2027   MON, JUN 28, 2027',
    '5:00 PM             11:00 AM',
  ];
  expect(firstItem('Lake Cabin', '', ...ends)).toMatchObject({
    date: '2027-06-24',
    span: { lastDay: '2027-06-28', arrival: '17:00', leaving: '11:00' },
  });
});

test('the only event lasts as long as the text says', () => {
  const lines = [
    'AGM',
    '',
    'Tuesday 26th January 19:30',
    '',
    'Please come along. It usually takes about half an hour.',
  ];
  expect(firstItem(...lines)).toMatchObject({ start: '19:30', durationMin: 30 });
});

test('winners are not days', () => {
  expect(
    itemsIn("Last night's contest went well. The winners were:\n\n1st - Ana Roy\n2nd - Tom Bell\n3rd - Li Wen"),
  ).toEqual([]);
});

test.each([
  ['Vote closes 15 Jan 18:00CET', { start: '17:00' }],
  ['Net opens 15 July 1400Z', { start: '15:00' }],
  ['Quiz night Thursday Jan, 21 6-8 PM', { date: '2027-01-21', start: '18:00' }],
  ['Hill walk 24/25 April', { date: '2027-04-24', span: { lastDay: '2027-04-25' } }],
  ['Two minute silence Monday at 11', { title: 'Two minute silence' }],
  ['Coach leaves Monday at 8:45am and returns 3:30pm', { start: '08:45', durationMin: 405 }],
  ['Antibiotics 12 January 8am for 21 days', { repeat: { rule: 'FREQ=DAILY;UNTIL=20270201' } }],
  ['Retreat 12.-14.2.2027', { date: '2027-02-12', span: { lastDay: '2027-02-14' } }],
  [
    'Event,Date,Start,Location\nScan,2027-01-14,09:30,"4 b, east wing (via the lift)"',
    { place: '4 b, east wing (via the lift)' },
  ],
  [
    'Chess starts Tuesday 12 January at 3.30pm and runs for 10 weeks',
    { repeat: { rule: 'FREQ=WEEKLY;UNTIL=20270316' } },
  ],
  ['Hotel Aurora booking 88213\nCheck-in 12 Feb\nCheck-out 14 Feb', { place: 'Hotel Aurora' }],
  ['March 3rd Annual Dinner 7pm', { date: '2027-03-03', title: 'Annual Dinner' }],
  ['3 March 23rd Annual Flower Show', { date: '2027-03-03', title: '23rd Annual Flower Show' }],
  ['Tue 12 Jan 19:30 - 20:15 Classes resume', { start: '19:30', durationMin: 45 }],
  ['Fish fry on Saturday the 13th', { date: '2027-02-13' }],
])('%s', (text, item) => {
  expect(readingOf(text).items).toMatchObject([item]);
});

test.each([
  ['Docs call on Tuesday 12 January:\n\n08:00 San Francisco\n11:00 New York\n17:00 Berlin\n21:30 Bangalore', '16:00'],
  [
    'Docs call\n\n12 Jan 16:00 UTC\n\n| Zone | Time |\n| US / Pacific | 12 Jan 08:00 |\n| US / Eastern | 12 Jan 11:00 |\n| Tokyo | 13 Jan 01:00 |',
    '16:00',
  ],
  ['Docs call 12 Jan 4pm Helsinki time', '14:00'],
  ['Docs call\nStart\nTue 12 Jan 2027 10:00\nEnd\nTue 12 Jan 2027 11:30', '10:00, 90 min'],
])('%j gives one time', (text, time) => {
  expect(itemsIn(text)).toEqual([`Docs call: Tue 12 Jan ${time}`]);
});
