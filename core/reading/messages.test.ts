import { itemsIn, leftoversIn } from '@/test/support/reading';

const reads = (lines, ...items) => expect(itemsIn([lines].flat().join('\n'))).toEqual(items);

describe('chats', () => {
  test.each([
    '[06/01/2027, 18:07:11] Ife: ',
    '06/01/2027, 18:07 - Ife: ',
    '[18:07, 06/01/2027] Ife: ',
    'Ife, [06.01.2027 18:07]\n',
    '[Yesterday 6:07 PM] Ife Bello\n',
    'ife — Yesterday at 6:07 PM\n',
    'Yesterday 18:07\n',
    'Sent: 6 Jan 2027 18:07\n',
  ])('"tomorrow" counts from the stamp %j', (stamp) => {
    reads(`${stamp}Squash tomorrow at 5?`, 'Squash: Thu 7 Jan 17:00');
  });

  test('names with round times are a schedule, not stamps', () => {
    reads(['Ife Bello 11:00', 'Tom Reed 14:30'], 'Ife Bello: Thu 7 Jan 11:00', 'Tom Reed: Thu 7 Jan 14:30');
  });

  test('an excuse is no item, and the offer after it moves the plan', () => {
    reads(
      ['Ife: Kayaking Saturday at 10?', 'Me: I have a thing till noon, could we do 2?'],
      'Kayaking: Sat 9 Jan 14:00',
    );
  });

  test('a declined or cancelled plan gives nothing', () => {
    reads(['Ife: Cinema Friday 8pm?', "Me: Sorry, I can't make it"]);
    reads(['Ife: Cinema Friday 8pm?', 'Me: Yes!', 'Ife: have to cancel, sorry']);
  });

  test("another guest's regrets leave the plan standing", () => {
    reads(['Ife: Cinema Friday 8pm?', "Tom: can't make it", "Me: I'm in"], 'Cinema: Fri 8 Jan 20:00');
  });
});

describe('mail', () => {
  test('hard wraps are joined, and the greeting and signature are left over', () => {
    const mail = [
      'Dear Ms Roy,',
      '',
      'We write to confirm that your boiler inspection will be on Tuesday 2',
      'February at 2.15pm.',
      '',
      'Kind regards,',
      'Lee',
      'Mon-Fri 9-5',
    ];
    reads(mail, 'Boiler inspection: Tue 2 Feb 14:15');
    expect(leftoversIn(mail.join('\n'))).toEqual(['Dear Ms Roy,', 'Kind regards,', 'Lee', 'Mon-Fri 9-5']);
  });

  test('an invitation is named by its subject', () => {
    reads(
      ['Subject: Pricing sync', 'When: 12 July 2027 09:00-09:30 (UTC+01:00) Amsterdam, Berlin, Rome', 'Where: Room 4'],
      'Pricing sync: Mon 12 Jul 08:00, 30 min',
    );
  });

  test('a subject that ends in the same noun gives the fuller name', () => {
    reads(
      ['Subject: Your citizenship ceremony', '', 'Your ceremony is at 11am on 18 March.'],
      'Citizenship ceremony: Thu 18 Mar 11:00',
    );
  });

  test('a cancelled invitation gives nothing', () => {
    reads(['Subject: Canceled: Pricing sync', 'When: 12 July 2027 09:00-09:30']);
  });

  const quote = [
    '',
    'On Wed, 6 Jan 2027 at 16:02, Lee <lee@example.com> wrote:',
    '> Shall we do the site visit on Monday at 11?',
  ];

  test('a short reply takes what it lacks from the mail that it quotes', () => {
    reads(['Works for me.', ...quote], 'Site visit: Mon 11 Jan 11:00');
    reads(["Let's push it back half an hour.", ...quote], 'Site visit: Mon 11 Jan 11:30');
    reads(['Could we say 12 instead?', ...quote], 'Site visit: Mon 11 Jan 12:00');
  });

  test('a forwarded mail is read, from its own date', () => {
    reads(
      [
        '---------- Forwarded message ---------',
        'From: Lee <lee@example.com>',
        'Date: Wed, 6 Jan 2027 at 09:12',
        '',
        'The fire drill is tomorrow at 3pm.',
      ],
      'Fire drill: Thu 7 Jan 15:00',
    );
  });

  test('a sender named Jan or April is no month', () => {
    reads(['Hi Kim,', 'The audit is on Monday at 2.', 'April'], 'Audit: Mon 11 Jan 14:00');
  });

  test('what is typed or pasted below a signed letter is read too', () => {
    const letter = [
      'Dear all,',
      'Room 9 is going on a field trip on Monday.',
      '',
      'Kind regards,',
      'Lee',
      '',
      'Design Lead',
      '',
    ];
    reads(
      [...letter, 'Buy stamps', 'vet Tue 3pm'],
      'Field trip: Mon 11 Jan',
      'Buy stamps: Thu 7 Jan',
      'Vet: Tue 12 Jan 15:00',
    );
    reads([...letter, 'Hi Jo,', 'The AGM is on Friday at 6.'], 'Field trip: Mon 11 Jan', 'AGM: Fri 8 Jan 18:00');
  });

  test("a letter's date is no item", () => {
    reads(
      ['5 January 2027', 'Dear Parents,', 'Reply slips must be returned by Monday.'],
      'Return reply slips: Mon 11 Jan',
    );
  });

  test("the sender's own doings are no items", () => {
    reads(
      "Hi Jo, I'll send the draft on Monday. Could you review the budget by Tuesday?",
      'Review the budget: Tue 12 Jan',
    );
  });
});

describe('notices', () => {
  test('a day and its times may be in two sentences', () => {
    reads(
      'Dear all, the farm trip is on 4 February. We leave at 9 and return at 3.',
      'Farm trip: Thu 4 Feb 09:00, 360 min',
    );
  });

  test('labelled lines are one thing', () => {
    reads(
      ['Booking confirmed', 'Service: Eye test', 'Date: 4 February', 'Time: 14:20', 'Duration: 25 mins', 'Price: £30'],
      'Eye test: Thu 4 Feb 14:20, 25 min',
    );
  });

  test.each([
    'Your scan has been moved from Monday 2pm to Wednesday 4pm.',
    'Your scan on Monday at 2pm is cancelled. It will now be on Wednesday at 4pm.',
    'Your scan is now on Wednesday at 4pm (was Monday at 2pm).',
    "Wednesday's scan has moved from 2 to 4.",
    'Your scan has been deferred from 11 Jan to 13 Jan, 4pm.',
    'Your scan moves from 11 Jan to 13 Jan at 4pm.',
    'We are moving the scan from 11 Jan to 13 Jan at 4pm.',
    'Hi Jo,\n\nThe scan is on Monday 11 January, which clashes.\n\nWe will move the scan to Wednesday 13 January, 4pm.',
  ])('the last word stands in %j', (text) => {
    reads(text, 'Scan: Wed 13 Jan 16:00');
  });

  test.each([
    ['Term\tStart\tEnd\nSpring\t11 Jan\t26 Mar', ['Spring term starts: Mon 11 Jan', 'Spring term ends: Fri 26 Mar']],
    [
      "Hi! Just to confirm, Ella's lesson is Tue at 4 and Sam's is at 5. Thanks, Jo",
      ["Ella's lesson: Tue 12 Jan 16:00", "Sam's lesson: Tue 12 Jan 17:00"],
    ],
    ['Hi all,\nWe are cancelling the following:\n* Quiz night (3 March)\n* Pottery class (17 March)', []],
  ])('%j gives each thing that stands', (text, items) => {
    reads(text, ...items);
  });

  test('a closure takes the whole day', () => {
    reads('Dear parents, nursery will be closed on Monday.', 'Nursery closed: Mon 11 Jan, all day');
  });

  test.each([
    'We are open Mon-Sat 9am-6pm. Thanks for your visit!',
    'Your parcel was delivered today at 09:12.',
    'Your security code is 4821. It expires in 10 minutes.',
    'Congratulations to our team, who won 10-4 on Saturday!',
  ])('%j asks nothing of the reader', (text) => {
    reads(text);
    expect(leftoversIn(text).join(' ')).toBe(text);
  });
});
