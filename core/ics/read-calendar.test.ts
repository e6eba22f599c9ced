import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { block, CONTEXT, readingOfFile, timesInFile, vcalendar, vevent } from '@/test/support/calendar-files';
import { LIMITS } from '../model/limits';
import { isCalendarText } from './calendar-text';
import { readCalendar, splitCalendar } from '.';

const only = (...lines) => readingOfFile(vcalendar(vevent('UID:a | SUMMARY:Swim', ...lines))).items[0];
const swim = (...lines) => vevent('UID:swim | SUMMARY:Swim | DURATION:PT45M', ...lines);
const TUESDAYS = 'DTSTART;TZID=Europe/London:20270112T160000 | RRULE:FREQ=WEEKLY;COUNT=4';
const refusalOf = (text) => readCalendar(text, CONTEXT).limit;

const outlookZone = (tzid, standard, daylight, [back, forward]) =>
  block(
    'VTIMEZONE',
    `TZID:${tzid}`,
    block(
      'STANDARD',
      `DTSTART:16010101T020000 | TZOFFSETFROM:${daylight} | TZOFFSETTO:${standard}`,
      `RRULE:FREQ=YEARLY;INTERVAL=1;${back}`,
    ),
    block(
      'DAYLIGHT',
      `DTSTART:16010101T020000 | TZOFFSETFROM:${standard} | TZOFFSETTO:${daylight}`,
      `RRULE:FREQ=YEARLY;INTERVAL=1;${forward}`,
    ),
  );
const AMERICAN = ['BYDAY=1SU;BYMONTH=11', 'BYDAY=2SU;BYMONTH=3'];

test('a calendar file is told from prose, also inside a message', () => {
  expect(isCalendarText(`\uFEFF${vcalendar()}`)).toBe(true);
  expect(isCalendarText('Its first line is BEGIN:VCALENDAR, I think')).toBe(false);
  const message = `Here it is\n\n${vcalendar(swim(TUESDAYS)).replace(/^/gm, '  ')}`;
  expect(readingOfFile(message)).toMatchObject({ items: [{ title: 'Swim' }], leftovers: [{ start: 0, end: 10 }] });
});

describe('details', () => {
  test('Google’s folded, escaped and tagged text is plain', () => {
    expect(
      only(
        'DTSTART:20270112T150000Z | LOCATION:Oak Pool\\, 4 Mill La\r\n ne\\nYork | URL:https://pool.example/',
        'DESCRIPTION:<b>Lane 2</b> &amp\\; 3<br>See <a href="https://pool.example/map">the map</a>\\n\\n-::~:~::~:~:~:~:~:~:~:~:~:~::-\\nPIN: 4411',
        'X-GOOGLE-CONFERENCE:https://meet.google.com/abc-defg-hij',
        block('VALARM', 'SUMMARY:Alarm | DESCRIPTION:This is a reminder | TRIGGER;VALUE=TIME:230000'),
      ),
    ).toMatchObject({
      title: 'Swim',
      uid: 'a',
      kind: 'event',
      place: 'Oak Pool, 4 Mill Lane, York',
      link: 'https://meet.google.com/abc-defg-hij',
      notes: 'Lane 2 & 3\nSee the map https://pool.example/map\n\nPIN: 4411',
    });
  });

  test.each([
    [
      'DESCRIPTION:Help<https://help.example/a> Join<https://teams.microsoft.com/l/meetup-join/19%3a>',
      'https://teams.microsoft.com/l/meetup-join/19%3a',
    ],
    ['LOCATION:https://us02web.zoom.us/j/123?pwd=x', 'https://us02web.zoom.us/j/123?pwd=x'],
    ['URL;VALUE=URI:https://pool.example/', 'https://pool.example/'],
    ['URL:javascript:alert(1)', null],
  ])('%s gives the link %s', (line, link) => {
    expect(only('DTSTART:20270112T150000Z', line)).toMatchObject({ link, place: null });
  });

  test('Apple’s broken map line costs nothing', () => {
    const line = 'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE="Oak Pool\nYork":geo:53.9,-1.0';
    expect(only(line, 'DTSTART:20270112T150000Z')).toMatchObject({ start: '15:00' });
  });

  test('a task is on the day that it is due, stays when overdue, and is left out when done', () => {
    const todo = (title, ...lines) => block('VTODO', `SUMMARY:${title}`, ...lines);
    const { items, maybes } = readingOfFile(
      vcalendar(
        todo('Pay', 'DTSTART;VALUE=DATE:20270108 | DUE;VALUE=DATE:20270115'),
        todo('Send', 'DUE:20270104T140000Z'),
        todo('Tidy'),
        todo('Book', 'DUE:20270120T140000Z | STATUS:COMPLETED'),
      ),
    );
    expect(items).toMatchObject([
      { title: 'Pay', kind: 'task', date: '2027-01-15', start: null, allDay: false },
      { title: 'Send', kind: 'task', date: '2027-01-04', start: '14:00' },
      { title: 'Tidy', date: '2027-01-07', allDay: false },
    ]);
    expect(maybes).toMatchObject([{ title: 'Book' }]);
  });
});

describe('times', () => {
  test.each([
    ['DTSTART:20270712T090000', { start: '09:00', durationMin: null }],
    ['DTSTART:20270712T090000Z | DTEND:20270712T090100Z', { start: '10:00', durationMin: 5 }],
    [
      'DTSTART;TZID=America/Los_Angeles:20270112T161000 | DTEND;TZID=America/Chicago:20270112T222000',
      { date: '2027-01-13', start: '00:10', durationMin: 250 },
    ],
    ['DTSTART;TZID="W. Europe Standard Time":20270712T090000', { start: '08:00', doubts: [] }],
    ['DTSTART;TZID=/mozilla.org/20070129_1/America/New_York:20270712T090000', { start: '14:00' }],
    ['DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20270712T090000', { start: '14:00' }],
    ['DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin, Rome":20270712T090000', { start: '08:00' }],
    ['DTSTART;TZID=GMT+0300:20270112T090000', { start: '06:00' }],
    ['DTSTART;TZID=BST:20270712T090000', { start: '09:00', doubts: [] }],
    ['DTSTART;TZID=EDT:20270712T090000', { start: '14:00', doubts: [] }],
    ['DTSTART;TZID=AST:20270712T090000', { start: '09:00', doubts: [{ kind: 'unknown-zone' }] }],
    ['DTSTART;TZID=Narnia:20270712T090000', { start: '09:00', doubts: [{ kind: 'unknown-zone' }] }],
    ['DTSTART:20270215 | DTEND:20270215', { allDay: true, span: null }],
    ['DTSTART;VALUE=DATE:20270215 | DTEND;VALUE=DATE:20270220', { allDay: true, span: { lastDay: '2027-02-19' } }],
    ['DTSTART;VALUE=DATE:20270215 | DURATION:P1W', { span: { lastDay: '2027-02-21' } }],
    [
      'DTSTART:20270115T170000 | DTEND:20270117T140000',
      { date: '2027-01-15', span: { lastDay: '2027-01-17', arrival: '17:00', leaving: '14:00' } },
    ],
    [
      'DTSTART;TZID=Tokyo Standard Time:20270215T000000 | DTEND;TZID=Tokyo Standard Time:20270216T000000 | X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      { date: '2027-02-15', allDay: true, span: null },
    ],
  ])('%s', (lines, expected) => expect(only(lines)).toMatchObject(expected));

  test.each(['Customized Time Zone', '(UTC-05:00) Eastern Time (US & Canada)', 'EST'])(
    'a series in the file’s own zone “%s” follows that zone’s clock change',
    (tzid) => {
      const series = swim(`DTSTART;TZID="${tzid}":20270309T090000 | RRULE:FREQ=WEEKLY;COUNT=4`);
      expect(timesInFile(vcalendar(outlookZone(tzid, '-0500', '-0400', AMERICAN), series))).toEqual(
        ['03-09 14:00', '03-16 13:00', '03-23 13:00', '03-30 14:00'].map((time) => `${time} 45 Swim`),
      );
    },
  );
});

describe('series', () => {
  const daysOf = (...events) =>
    timesInFile(vcalendar(...events))
      .map((line) => line.slice(0, 5))
      .join(' ');

  test.each([
    ['FREQ=WEEKLY;UNTIL=20270126T160000Z', '01-12 01-19 01-26'],
    ['FREQ=WEEKLY;UNTIL=20270126T155959Z', '01-12 01-19'],
    ['FREQ=WEEKLY;UNTIL=20270126', '01-12 01-19 01-26'],
    ['FREQ=WEEKLY;UNTIL=20270101', '01-12'],
    ['freq=weekly;count=3;byday=TU, TH;', '01-12 01-14 01-19'],
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=SU', '01-12 01-24 01-26 02-07'],
    ['FREQ=WEEKLY;COUNT=3;BYDAY=FR', '01-12 01-15 01-22'],
    ['FREQ=MONTHLY;COUNT=3;BYDAY=TU;BYSETPOS=2', '01-12 02-09 03-09'],
    ['FREQ=MONTHLY;COUNT=2;BYDAY=+2TU;BYHOUR=16;BYMINUTE=0', '01-12 02-09'],
    ['FREQ=HOURLY;INTERVAL=8;COUNT=3', '01-12 01-13 01-13'],
    ['', '01-12'],
  ])('RRULE:%s gives %s', (rule, days) => {
    expect(daysOf(swim('DTSTART;TZID=Europe/London:20270112T160000', `RRULE:${rule}`))).toBe(days);
  });

  test('Outlook’s all-day series ends on the day that its UTC time stands for', () => {
    const zone = outlookZone('GMT Standard Time', '+0000', '+0100', ['BYDAY=-1SU;BYMONTH=10', 'BYDAY=-1SU;BYMONTH=3']);
    const bins = vevent('DTSTART;VALUE=DATE:20270701 | RRULE:FREQ=WEEKLY;UNTIL=20270707T230000Z');
    expect(daysOf(zone, bins)).toBe('07-01 07-08');
  });

  test('one that began years ago is one item, with its own first day', () => {
    expect(only('DTSTART;TZID=Europe/Paris:20110104T170000 | RRULE:FREQ=WEEKLY;WKST=SU;INTERVAL=1')).toMatchObject({
      date: '2011-01-04',
      start: '16:00',
      doubts: [],
      repeat: { rule: 'FREQ=WEEKLY', zone: 'Europe/Paris' },
    });
    expect(only('DTSTART;VALUE=DATE:16040315 | RRULE:FREQ=YEARLY').date).toBe('1972-03-15');
    expect(only('DTSTART:20270101T080000 | RRULE:FREQ=DAILY;COUNT=1096').repeat.rule).toBe('FREQ=DAILY;UNTIL=20291231');
  });

  test('occurrences are left out, changed and added, and the newest version of one counts', () => {
    const text = vcalendar(
      vevent(
        'UID:swim | SEQUENCE:2 | SUMMARY:Gala | RECURRENCE-ID:20270126T160000Z | DTSTART:20270127T180000Z | DURATION:PT2H',
      ),
      swim('SEQUENCE:1 | RECURRENCE-ID:20270126T160000Z | DTSTART:20270126T170000Z'),
      swim(TUESDAYS, 'EXDATE;TZID=Asia/Tokyo:20270120T010000, | RDATE;VALUE=PERIOD:20270213T100000Z/PT30M'),
      swim('RECURRENCE-ID:20270202T160000Z | DTSTART:20270202T160000Z | STATUS:CANCELLED'),
      swim('RECURRENCE-ID:20270112T160000Z | DTSTART:20270112T160000Z'),
    );
    expect(timesInFile(text)).toEqual(['01-12 16:00 45 Swim', '01-27 18:00 120 Gala', '02-13 10:00 30 Swim']);
    expect(readingOfFile(text)).toMatchObject({
      items: [
        { uid: 'swim', repeat: { skipped: ['2027-01-19', '2027-02-02'], changed: [{ day: '2027-01-26' }] } },
        { uid: 'swim#2027-02-13' },
      ],
      changes: [],
    });
  });

  test('THISANDFUTURE begins a second series, which takes the later exceptions', () => {
    const text = vcalendar(
      swim(TUESDAYS, 'EXDATE:20270126T160000Z'),
      swim('RECURRENCE-ID;RANGE=THISANDFUTURE:20270119T160000Z | DTSTART:20270121T173000Z'),
    );
    expect(timesInFile(text)).toEqual(['01-12 16:00 45 Swim', '01-21 17:30 45 Swim', '02-04 17:30 45 Swim']);
    expect(readingOfFile(text).items.map(({ uid }) => uid)).toEqual(['swim', 'swim#2027-01-19']);
  });
});

describe('what a file means for the plan', () => {
  test.each([
    [['METHOD:CANCEL', swim()], { reach: 'all' }],
    [[swim(TUESDAYS, 'STATUS:CANCELLED')], { reach: 'all' }],
    [
      ['METHOD:CANCEL', swim('RECURRENCE-ID:20270119T160000Z')],
      { reach: 'one', was: { date: '2027-01-19', start: '16:00' } },
    ],
    [['METHOD:CANCEL', swim('RECURRENCE-ID;RANGE=THISANDFUTURE:20270119T160000Z')], { reach: 'following' }],
  ])('cancellation %#', (lines, change) => {
    expect(readingOfFile(vcalendar(...lines))).toMatchObject({
      items: [],
      changes: [{ kind: 'cancelled', uid: 'swim', ...change }],
    });
  });

  test('an occurrence without its series is a move, and an item for a plan that lacks the series', () => {
    expect(readingOfFile(vcalendar(swim('RECURRENCE-ID:20270119T160000Z | DTSTART:20270120T170000Z')))).toMatchObject({
      items: [{ uid: 'swim#2027-01-19', date: '2027-01-20' }],
      changes: [{ kind: 'moved', uid: 'swim', reach: 'one', was: { date: '2027-01-19' }, becomes: { start: '17:00' } }],
    });
  });

  test('a guest’s answer changes nothing', () => {
    expect(readingOfFile(vcalendar('METHOD:REPLY', swim(TUESDAYS)))).toMatchObject({ items: [], maybes: [{}] });
  });

  test('different events under one UID are all kept', () => {
    const { items } = readingOfFile(vcalendar(swim('DTSTART:20270112T160000Z'), swim('DTSTART:20270113T160000Z')));
    expect(items.map(({ uid }) => uid)).toEqual(['swim', 'swim#2027-01-13']);
  });

  const days = (count, from) =>
    Array.from({ length: count }, (_, index) => {
      const day = new Date(Date.parse(from) + index * 86_400_000).toISOString().slice(0, 10).replaceAll('-', '');
      return vevent(`UID:${day} | SUMMARY:Shift | DTSTART:${day}T090000Z | ATTENDEE:mailto:sam@example.com`);
    });

  test('the past is offered, latest first, unless it is all that the file holds', () => {
    const { items, maybes } = readingOfFile(vcalendar(...days(373, '2026-01-01')));
    expect([items.length, maybes.length, maybes[0].date]).toEqual([2, 371, '2027-01-06']);
    expect(only('DTSTART:20261112T160000Z').doubts).toMatchObject([{ kind: 'past-day' }]);
  });

  test('years of a calendar are split into captures that hold all that is to come, and no guest', () => {
    const { parts, leftOut } = splitCalendar(vcalendar(...days(3000, '2021-01-01'), swim(TUESDAYS)), CONTEXT);
    expect(parts.map((part) => readingOfFile(part).items.length)).toEqual([LIMITS.captureItems, 304]);
    expect(leftOut).toBe(2197);
    expect(parts.join()).not.toContain('sam@');
  });
});

describe('refusals', () => {
  const whole = vcalendar(swim(TUESDAYS, 'EXDATE:20270119T160000Z'));

  test.each([
    whole.slice(0, -30),
    whole.replace('END:VEVENT', ''),
    whole.replace('20270112', '20271345'),
    whole.replace('WEEKLY', 'SOMETIMES'),
    whole.replace('PT45M', 'soon'),
    vcalendar(swim()),
  ])('damaged file %#', (text) => expect(refusalOf(text)).toBe('calendar-damaged'));

  test.each([
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYMONTH=4;BYMONTHDAY=31;COUNT=5',
    'FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2',
    'FREQ=SECONDLY',
    'FREQ=MINUTELY;COUNT=2000000000',
    'FREQ=HOURLY;INTERVAL=2;BYHOUR=3;COUNT=2',
  ])('RRULE:%s', (rule) => expect(refusalOf(whole.replace('FREQ=WEEKLY;COUNT=4', rule))).toBe('calendar-rule'));

  test('many rare rules, and one in a zone, are refused too', () => {
    const rare = (index) =>
      vevent(`UID:${index} | DTSTART:20270112T160000Z | RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO;COUNT=999`);
    expect(refusalOf(vcalendar(...Array.from({ length: 400 }, (_, index) => rare(index))))).toBe('calendar-rule');
    const zone = outlookZone('Own', '-0500', '-0400', AMERICAN).replace('YEARLY', 'SECONDLY');
    expect(refusalOf(vcalendar(zone, swim('DTSTART;TZID=Own:20270112T160000')))).toBe('calendar-rule');
  });

  test('a file with nothing in it', () => expect(refusalOf(vcalendar(block('VJOURNAL')))).toBe('calendar-empty'));

  test('no damage makes it throw', () => {
    const text = vcalendar(
      outlookZone('Own', '-0500', '-0400', AMERICAN),
      swim(
        'DTSTART;TZID=Own:20270112T110000 | RRULE:FREQ=WEEKLY;UNTIL=20270301T000000Z | RDATE:20270213T100000Z | EXDATE:20270126T160000Z',
      ),
      swim('RECURRENCE-ID;RANGE=THISANDFUTURE:20270119T160000Z | DTSTART:20270121T173000Z | DTEND:20270121T183000Z'),
    );
    const damage = fc.constantFrom('', '0', '9', '99', '-', ';', ':', '"', '\n', ',', '=', '/', 'T');
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(3), damage, (at, cut, put) => {
        expect(readCalendar(text.slice(0, at) + put + text.slice(at + cut), CONTEXT).ok).toEqual(expect.any(Boolean));
      }),
      { ...SEEDED, numRuns: 300 },
    );
  });
});
