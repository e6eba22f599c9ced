import { itemsIn, leftoversIn, readingOf } from '@/test/support/reading';
import { LIMITS } from '../model/limits';

const reads = (text, ...items) => expect(itemsIn(text)).toEqual(items);

describe('one line', () => {
  test('a list of goods stays whole beside a second job', () => {
    reads('buy jam, rice and tea and call Uma at 6', 'Buy jam, rice and tea: Thu 7 Jan', 'Call Uma: Thu 7 Jan 18:00');
  });

  test('two verbs with one object are one thing', () => {
    reads('sign and return the lease by Monday', 'Sign and return the lease: Mon 11 Jan');
  });

  test('a leading day governs all that follows, and a trailing day only later times', () => {
    reads('Monday: bank, post office', 'Bank: Mon 11 Jan', 'Post office: Mon 11 Jan');
    reads(
      'vet Monday 2pm, gym at 6, oil the gate',
      'Vet: Mon 11 Jan 14:00',
      'Gym: Mon 11 Jan 18:00',
      'Oil the gate: Thu 7 Jan',
    );
  });

  test('dictation is split with no punctuation', () => {
    reads(
      "okay so collect the suit tomorrow piano Saturday at eleven don't forget the music",
      'Collect the suit: Fri 8 Jan',
      'Piano: Sat 9 Jan 11:00 (Bring the music)',
    );
  });

  test('a weekday and its week may stand apart', () => {
    reads('Sunday lunch is at 1 next week', 'Lunch: Sun 17 Jan 13:00');
  });

  test('a spoken correction stands', () => {
    reads('tiler Monday at two no wait make that Tuesday', 'Tiler: Tue 12 Jan 14:00');
  });

  test.each([
    'please add piano exam to my calendar for Monday',
    'set a reminder for Monday about my piano exam',
    'I have a piano exam on Monday, can you remind me?',
  ])('%j is named without its lead-in', (text) => {
    reads(text, 'Piano exam: Mon 11 Jan');
  });

  test('words that only begin like "if", "but" or "cos" do not cut a title or its prep', () => {
    reads(
      'Play Friday 2pm, bring a costume and butterfly wings',
      'Play: Fri 8 Jan 14:00 (Bring a costume; Bring butterfly wings)',
    );
  });

  test('a link is kept beside the title', () => {
    expect(readingOf('Demo Friday 2pm https://example.com/j/1030').items).toMatchObject([
      { title: 'Demo', start: '14:00', link: 'https://example.com/j/1030' },
    ]);
  });

  test('an overlong title is cut at a word, and its source is kept', () => {
    const text = `Sort the ${'box of old maps and the '.repeat(20)}bag`;
    const [item, ...others] = readingOf(text).items;
    expect(others).toEqual([]);
    expect(item.title).toMatch(/^Sort the box of old maps .* (box|of|old|maps|and|the)…$/);
    expect(item.title.length).toBeLessThanOrEqual(LIMITS.titleChars);
    expect(item.source).toEqual([{ start: 0, end: text.length }]);
  });

  test('other scripts keep their letters', () => {
    reads('Встреча Friday 3pm', 'Встреча: Fri 8 Jan 15:00');
    reads('明天 15:00 开会', '明天 15:00 开会: Thu 7 Jan');
  });
});

describe('lists', () => {
  test('a title and ticked lines are left over', () => {
    const text = 'House jobs\n☐ bleed radiators\n☑ order logs\n☐ sweep 2 Feb 9am';
    reads(text, 'Bleed radiators: Thu 7 Jan', 'Sweep: Tue 2 Feb 09:00');
    expect(leftoversIn(text)).toEqual(['House jobs', '☑ order logs']);
  });

  test('week, month and day headings govern their lines', () => {
    reads('Next week\nFri - audit', 'Audit: Fri 15 Jan');
    reads('March\n5th - audit', 'Audit: Fri 5 Mar');
    reads('Tomorrow\n11:00 audit\nflute at 4', 'Audit: Fri 8 Jan 11:00', 'Flute: Fri 8 Jan 16:00');
  });

  test('lines under "Please bring:" and indented bullets are prep', () => {
    reads('Hike Sunday 9am\nPlease bring:\n- boots\n- a map', 'Hike: Sun 10 Jan 09:00 (Bring boots; Bring a map)');
    reads(
      '- Recital Friday 6pm\n    - flowers\n- pack the car',
      'Recital: Fri 8 Jan 18:00 (Flowers)',
      'Pack the car: Thu 7 Jan',
    );
  });

  test("a calendar's list view has each name under its time", () => {
    reads(
      'Mon 1 Feb\n09:00 - 09:30\nInduction\n14:00 - 15:00\nSite tour',
      'Induction: Mon 1 Feb 09:00, 30 min',
      'Site tour: Mon 1 Feb 14:00, 60 min',
    );
  });

  test("an item's source is its own words and its heading", () => {
    const text = 'Monday\n- vet 3pm; bank';
    const sources = readingOf(text).items.map(({ source }) => source.map(({ start, end }) => text.slice(start, end)));
    expect(sources).toEqual([
      ['Monday', 'vet 3pm'],
      ['Monday', 'bank'],
    ]);
  });
});

describe('tables', () => {
  test.each(['\t', ' | ', '   ', ',', ';'])('columns parted by %j', (separator) => {
    const rows = [
      ['Date', 'Opponent', 'Time'],
      ['9 Jan', 'Otters', '10:30'],
      ['16 Jan', 'BYE', '-'],
      ['23 Jan', 'Herons', '2pm'],
    ];
    reads(
      rows.map((row) => row.join(separator)).join('\n'),
      'Vs Otters: Sat 9 Jan 10:30',
      'Vs Herons: Sat 23 Jan 14:00',
    );
  });

  test('a day and its date may be in two cells', () => {
    reads('Sat\t6/2\tOpen studio\t11:00\t13:00', 'Open studio: Sat 6 Feb 11:00, 120 min');
  });

  test('a gala at 10:00 is in the morning', () => {
    reads('Date | Event | Time\n16 Jan | Swim gala | 10:00', 'Swim gala: Sat 16 Jan 10:00');
  });

  test('a heading gives its column a zone or a unit', () => {
    reads('Job\tDay\tStart (ET)\tHours\nDeploy\tMon\t9:00 AM\t1.5', 'Deploy: Mon 11 Jan 14:00, 90 min');
  });

  test("a spreadsheet's day count is a date, and a row whose date cannot be read is left over", () => {
    const text = 'Event,Date,Time\nHandover,46409,09:30\nInspection,ask Jo,14:00';
    reads(text, 'Handover: Fri 22 Jan 09:30');
    expect(leftoversIn(text)).toContain('Inspection,ask Jo,14:00');
  });

  test('a timetable has days across the top', () => {
    reads('\tMon 11\tTue 12\n10:00\tArt\t\n14:00\t\tDrama', 'Art: Mon 11 Jan 10:00', 'Drama: Tue 12 Jan 14:00');
  });

  test('beside a date cell, a name is only a name', () => {
    reads('Month of Sundays | Wed 10 March 7pm', 'Month of Sundays: Wed 10 Mar 19:00');
    reads('Date | Assignment\nJan 22 | Lab report 1', 'Lab report 1: Fri 22 Jan');
    reads('Date | Name | Due\nJan 25 | Lab report 1 | 11:59pm', 'Lab report 1: Mon 25 Jan 23:59');
    reads('Walk | Tue 19/1 9am\nMovie | Tue 19/1 1pm', 'Walk: Tue 19 Jan 09:00', 'Movie: Tue 19 Jan 13:00');
    reads('Friday Film Club | Mon 18 Jan 19:00', 'Friday Film Club: Mon 18 Jan 19:00');
  });
});
