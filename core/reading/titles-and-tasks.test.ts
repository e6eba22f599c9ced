import { doubtsIn, itemsIn, readingOf } from '@/test/support/reading';

const reads = (lines, ...items) => expect(itemsIn([lines].flat().join('\n'))).toEqual(items);
const titlesIn = (...lines) => readingOf(lines.join('\n')).items.map(({ title }) => title);

describe('titles', () => {
  test('a headline names the event, and its venue or a button does not', () => {
    expect(titlesIn('Pancakes With Gran', '', 'Join us in the Oakfield Gym on Tuesday 19 January at 8:15am.')).toEqual([
      'Pancakes With Gran',
    ]);
    expect(titlesIn('Salt Road Stories', '', 'Book tickets', 'Saturday, 6 Feb 2027 - 7pm-10pm', 'Adults £12.')).toEqual(
      ['Salt Road Stories'],
    );
  });

  test("a mailing list's tag is no part of a title", () => {
    expect(titlesIn('[rowers] Boathouse clean-up', '', 'Hi all,', '', 'It is on Saturday 23 January at 10am.')).toEqual(
      ['Boathouse clean-up'],
    );
  });

  test('a child keeps her name, and the answer says what it is for', () => {
    expect(
      titlesIn(
        'Hi! Ola is turning 7 and would love Leo to come to her party on Sunday 17th Jan 2-4pm. RSVP by the 11th.',
      ),
    ).toEqual(["Ola's party", "RSVP for Ola's party"]);
  });

  test("a request is put in the reader's voice", () => {
    expect(titlesIn('Team - planning moved up. Need your slides by EOD Tuesday.')).toEqual(['Send slides']);
    expect(
      titlesIn(
        'Dear parents,',
        'The zoo trip is on Friday 22 January. The cost is £14.50 via ParentPay by 15 January.',
      ),
    ).toEqual(['Zoo trip', 'Pay £14.50 via ParentPay']);
  });

  test('each child is named beside their own lesson', () => {
    expect(titlesIn('Leo: judo Tue 5pm', 'Maya: ballet Wed 4pm')).toEqual(['Leo: judo', 'Maya: ballet']);
    expect(doubtsIn('Leo: judo Tue 5pm\nMaya: ballet Wed 4pm')).toEqual([]);
  });

  test('thanks are no task', () => {
    expect(titlesIn('Could you return the kit by Friday? Thanks so much!')).toEqual(['Return the kit']);
  });
});

describe('lists of things to do', () => {
  const MINUTES = [
    'Allotment committee minutes',
    'Present: Ife, Tom, Wanda',
    '',
    'The hedge was cut in the autumn.',
    '',
  ];

  test("each person's share of the actions is read", () => {
    expect(
      titlesIn(
        ...MINUTES,
        'Actions',
        'Ife:',
        '- Order the woodchip',
        '',
        'Tom:',
        '- Price a new gate',
        '- Fix the tap',
      ),
    ).toEqual(['Order the woodchip', 'Price a new gate', 'Fix the tap']);
  });

  test('a numbered heading heads the bullets under it, and a finished one is left out', () => {
    expect(
      titlesIn(...MINUTES, '(4) Action items', '- Consider a second compost bay', '- Email the council - done'),
    ).toEqual(['Consider a second compost bay']);
  });

  test('a long typed list is kept whole, and unmarked', () => {
    const text = [
      'Piano every Monday 5pm; school run every weekday 8:20 for 30 min; standup every weekday 9:15',
      'Dentist Tue 4:20pm',
      'Budget review today 2pm-3:30pm; call plumber today 4pm',
      'Swimming every Wed and Sat 10:30',
    ].join('\n');
    expect(titlesIn(text)).toEqual([
      'Piano',
      'School run',
      'Standup',
      'Dentist',
      'Budget review',
      'Call plumber',
      'Swimming',
    ]);
    expect(doubtsIn(text)).toEqual([]);
  });
});

test("one entry's time is not given to the others", () => {
  reads(
    [
      'February at a glance:',
      '• February 3 - Book swap',
      '• February 11 - Beach party 5:30 - 7:00pm',
      '• February 24 - Dental screening',
    ],
    'Book swap: Wed 3 Feb',
    'Beach party: Thu 11 Feb 17:30, 90 min',
    'Dental screening: Wed 24 Feb',
  );
});

test("a bare log's stamps are no times", () => {
  reads(
    ['09:12 [ife] are we doing the release call tomorrow at 3pm?', '09:14 tom yes, see you then'],
    'Release call: Fri 8 Jan 15:00',
  );
});

test('prep is what is brought, money included, and not what else the sentence says', () => {
  reads('Non-uniform day Friday 15 January, bring £1', 'Non-uniform day: Fri 15 Jan (Bring £1)');
  reads(
    'Sleepover Saturday 6pm. Bring a sleeping bag and be prepared for the floor.',
    'Sleepover: Sat 9 Jan 18:00 (Bring a sleeping bag)',
  );
});
