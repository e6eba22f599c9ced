import { contextAt } from '@/dev/case-protocol';
import { itemsIn, readingOf } from '@/test/support/reading';
import { readPage } from './read-text';

const onlyItem = (text, options?) => {
  const { items } = readingOf(text, options);
  expect(items).toHaveLength(1);
  return items[0];
};
const wordsAt =
  (text) =>
  ({ start, end }) =>
    text.slice(start, end);

describe('an item', () => {
  test('has a kind, a place and the words that it came from', () => {
    const text =
      'Thanks for your patience! Your scan is on Tuesday at 3pm at Oak Clinic. Please pay the fee by Monday.';
    const [scan, fee] = readingOf(text).items;
    expect(scan).toMatchObject({ kind: 'event', place: 'Oak Clinic' });
    expect(fee).toMatchObject({ kind: 'task', place: null });
    expect(scan.source.map(wordsAt(text))).toEqual(['scan is on Tuesday at 3pm at Oak Clinic']);
  });

  test('keeps its link, passcode and phone number', () => {
    const lines = [
      'Topic: Roof survey',
      'Time: 12 Jan 2027 10:00',
      'Join https://zoom.example.com/j/81',
      'Meeting ID: 812 3456 7890',
      'Passcode: 7pQ3x',
      'Dial 0161 496 0123',
    ];
    expect(onlyItem(lines.join('\n'))).toMatchObject({
      title: 'Roof survey',
      link: 'https://zoom.example.com/j/81',
      notes: 'Meeting ID: 812 3456 7890\nPasscode: 7pQ3x\nPhone: 0161 496 0123',
    });
  });

  test('offers other titles from the text', () => {
    const { title, otherTitles } = onlyItem(
      'Harvest Supper\n\nOur fundraising dinner will be held on 23 January at 7pm.',
    );
    expect([title, ...otherTitles]).toEqual(expect.arrayContaining(['Harvest Supper', 'Fundraising dinner']));
  });

  test('in a grid is in the month that the caption names', () => {
    const { items } = readingOf('Kitchen rota, February 2027\n\n\tMon 15\tTue 16\nAsha\t9am-5pm\t\nBen\t\t12pm-8pm');
    expect(items).toMatchObject([{ date: '2027-02-15' }, { date: '2027-02-16' }]);
  });

  test('in minutes has an owner', () => {
    const { items } = readingOf(
      'Minutes\nPresent: Ana, Tom\n\nAction items\n- Ana to book the hall\n- Tom: send the budget\n- Update the rota (Priya)',
    );
    expect(items.map(({ owner, title }) => `${owner}: ${title}`)).toEqual([
      'Ana: Book the hall',
      'Tom: Send the budget',
      'Priya: Update the rota',
    ]);
  });
});

describe('a series', () => {
  test('has its rule and the days that are skipped', () => {
    expect(onlyItem('Chess club is on Tuesdays 4-5pm from 12 Jan to 9 March (no session 16 Feb).').repeat).toEqual({
      rule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270309',
      zone: null,
      skipped: ['2027-02-16'],
    });
  });

  test.each([
    'Swimming starts on Tuesday 12 January at 1:30pm and runs for 10 weeks, except half term (15-19 February)',
    'Yoga every Tue 7pm until 30 March, not during the break (15-19 February)',
    'Half term is 15-19 February.\nChess is every Tuesday at 4pm from 12 January to 23 March, apart from half term.',
  ])('skips the break in %j', (text) => {
    const { items, maybes } = readingOf(text);
    expect(items.flatMap(({ repeat }) => repeat?.skipped ?? [])).toEqual(['2027-02-16']);
    expect([...items, ...maybes].filter(({ title }) => /except|break/i.test(title))).toEqual([]);
  });

  test('keeps the zone that it was given in', () => {
    expect(onlyItem('Sync every Monday 8pm ET')).toMatchObject({
      date: '2027-01-12',
      start: '01:00',
      repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO', zone: 'America/New_York' },
    });
  });
});

test('a stay is one span with its arrival and leaving', () => {
  expect(
    onlyItem('The Swan Hotel\nCheck-in: Fri 12 Feb from 3pm\nCheck-out: Sun 14 Feb by 11am\n2 nights, double room'),
  ).toMatchObject({
    date: '2027-02-12',
    allDay: true,
    span: { lastDay: '2027-02-14', arrival: '15:00', leaving: '11:00' },
  });
});

describe('a flight', () => {
  const inChicago = { zone: 'America/Chicago', locale: 'en-US' };

  test.each([
    [
      'San Francisco to Chicago',
      'Your flight is confirmed\nTue, Feb 9\nUA 512\nDeparts: San Francisco (SFO) 4:10 PM\nArrives: Chicago (ORD) 10:25 PM\nSeat 14C',
    ],
    ['SFO to ORD', 'Flight UA 512 Feb 9, SFO 4:10pm to ORD 10:25pm'],
    ['SFO to ORD', 'Flight UA 512 SFO 4:10pm to ORD 10:25pm on Feb 9'],
    ['SFO to ORD', 'UA 512 SFO-ORD 9 Feb dep 16:10 arr 22:25'],
    [
      'San Francisco to Chicago',
      'UA 512 San Francisco (SFO) to Chicago (ORD), Feb 9, departs 4:10 pm, arrives 10:25 pm',
    ],
  ])("from %s leaves and lands by its airports' clocks", (route, text) => {
    const flight = onlyItem(text, inChicago);
    expect(flight).toMatchObject({
      title: `Flight UA 512 ${route}`,
      date: '2027-02-09',
      start: '18:10',
      durationMin: 255,
    });
    expect(flight.notes).toContain('Departs SFO 16:10, arrives ORD 22:25 (local time)');
  });

  test.each(['FY27 CEO-CFO review Feb 9 4pm-5pm', 'PDF to CSV demo Feb 9 4pm'])('is not found in "%s"', (text) => {
    expect(onlyItem(text, inChicago).start).toBe('16:00');
  });

  test('may land on the next day', () => {
    const text = 'Flight booking\nFeb 9\nDeparts: JFK 9:30 PM\nArrives: LHR 9:20 AM';
    expect(onlyItem(text, inChicago)).toMatchObject({ start: '20:30', durationMin: 410 });
  });
});

describe('changes', () => {
  test.each([
    [
      'Your scan has been moved from Tue to Thu 14 Jan.',
      { title: 'Scan', was: { date: '2027-01-12' }, becomes: { date: '2027-01-14' } },
    ],
    [
      'Move vendor sync to tomorrow 2pm',
      { title: 'Vendor sync', was: {}, becomes: { date: '2027-01-08', start: '14:00' } },
    ],
    ['Review moved from 3 to 4', { title: 'Review', was: { start: '15:00' }, becomes: { start: '16:00' } }],
  ])('%j is a move, and an item at the new time', (text, { title, was, becomes }) => {
    const { changes, items } = readingOf(text);
    expect(changes).toEqual([expect.objectContaining({ kind: 'moved', title, was, becomes })]);
    expect(items).toMatchObject([{ title, ...becomes }]);
  });

  test('a cancellation gives no item', () => {
    expect(readingOf('Football is cancelled tomorrow')).toMatchObject({
      items: [],
      changes: [{ kind: 'cancelled', title: 'Football', was: { date: '2027-01-08' } }],
    });
  });

  test.each([
    'If it rains, football is cancelled tomorrow.',
    'Is football cancelled tomorrow?',
    'Move the car tomorrow',
    'Cancel the gym membership on Friday',
  ])('%j changes nothing', (text) => {
    expect(readingOf(text).changes).toEqual([]);
  });
});

describe('questions', () => {
  test('a stretch of a day', () => {
    expect(readingOf('Are you free Thursday afternoon for 45 minutes?')).toMatchObject({
      items: [],
      questions: [{ durationMin: 45, choices: [{ date: '2027-01-07', start: '12:00', until: '17:00' }] }],
    });
  });

  test('times to choose from', () => {
    const { items, questions } = readingOf('Wed 1pm, Thu 2pm or Fri 10:30?', { now: '2027-01-11T09:00' });
    expect(items).toEqual([]);
    expect(questions[0].choices.map(({ date, start }) => `${date} ${start}`)).toEqual([
      '2027-01-13 13:00',
      '2027-01-14 14:00',
      '2027-01-15 10:30',
    ]);
  });

  test('one that was answered is an item', () => {
    const text = 'Ana: Lunch Monday or Tuesday at 1?\nMe: Tuesday at 1 works';
    expect(readingOf(text).questions).toEqual([]);
    expect(itemsIn(text)).toEqual(['Lunch: Tue 12 Jan 13:00']);
  });
});

test('a coming date that is no item is a maybe, and every date is listed', () => {
  const text =
    'Hi Jo,\n\nThe audit is on Monday at 2pm. Our lease, which runs until 30 June, is not affected.\n\nThanks,\nLee';
  const { items, maybes, times } = readingOf(text);
  expect([...items, ...maybes].map(({ date }) => date)).toEqual(expect.arrayContaining(['2027-01-11', '2027-06-30']));
  expect(times.map(({ words, date, start }) => [wordsAt(text)(words), date, start])).toEqual([
    ['Monday at 2pm', '2027-01-11', '14:00'],
    ['30 June', '2027-06-30', null],
  ]);
});

describe('grids', () => {
  test('days down the side', () => {
    expect(itemsIn('\t9am\t2pm\nMon 11\tArt\t\nTue 12\t\tDrama')).toEqual([
      'Art: Mon 11 Jan 09:00',
      'Drama: Tue 12 Jan 14:00',
    ]);
  });

  test('a month', () => {
    const rows = [
      'February 2027',
      'Mon\tTue\tWed\tThu\tFri',
      '1\t2 Dentist 3pm\t3\t4\t5',
      '8\t9\t10\t11 Book fair; Choir 6pm\t12',
    ];
    expect(itemsIn(rows.join('\n'))).toEqual([
      'Dentist: Tue 2 Feb 15:00',
      'Book fair: Thu 11 Feb',
      'Choir: Thu 11 Feb 18:00',
    ]);
  });
});

describe('a printed page', () => {
  const context = contextAt('2027-01-07T10:00', 'Europe/London', 'en-GB');
  const text = 'Northside Players\n\nBlithe Spirit\n\nSaturday 23 January 7.30pm';
  const lineAt = (words, more) => ({
    start: text.indexOf(words),
    end: text.indexOf(words) + words.length,
    size: 1,
    sheet: 0,
    box: null,
    unclear: [],
    ...more,
  });
  const read = (...lines) => readPage({ text, lines }, context).reading.items;

  test.each(['Northside Players', 'Blithe Spirit'])('is named by its largest line, %j', (title) => {
    expect(read(lineAt(title, { size: 3.5 }))).toMatchObject([{ title }]);
  });

  test('doubts a time that was hard to make out', () => {
    const { start, end } = lineAt('7.30pm', {});
    const [{ doubts }] = read(lineAt('Saturday 23 January 7.30pm', { unclear: [{ start, end, other: '1.30pm' }] }));
    expect(doubts).toMatchObject([{ kind: 'misread', other: { date: '2027-01-23', start: '13:30' } }]);
  });
});
