import fc from 'fast-check';
import { readingSchema } from '@/core/model/reading';
import { readText } from '@/core/reading/read-text';
import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { drawnPage } from '@/test/support/pages';
import { readPages } from './read-pages';

const withoutDoubts = (reading) => ({ ...reading, items: reading.items.map((item) => ({ ...item, doubts: [] })) });

function readWithRival(text, rival) {
  const [unsure, sure] = drawnPage(`${text}\nYoga Friday 6pm`);
  return readPages([[{ ...unsure, rival }, sure]], CONTEXT).reading.items.map(({ doubts }) => doubts);
}

test('a shaky digit becomes a doubt on its own item, with the other reading on offer', () => {
  const reason = 'The time was hard to make out in the picture.';
  expect(readWithRival('Vet Monday 1.30pm', 'Vet Monday 7.30pm')).toEqual([
    [{ kind: 'shakyDigits', reason, other: { date: '2027-01-11', start: '19:30' } }],
    [],
  ]);
});

test.each([
  ['is no part of the date', 'Vet Monday 3pm room 12', 'Vet Monday 3pm room 17'],
  ['could not be read another way', 'Vet Jan 30 3pm', 'Vet Jan 80 3pm'],
])('a shaky digit that %s raises none', (_, text, rival) => {
  expect(readWithRival(text, rival)).toEqual([[], []]);
});

test('a line that could not be made out raises a doubt on its own item', () => {
  const [unsure, sure] = drawnPage('Ring school Monday Saw\nYoga Friday 6pm');
  const { items } = readPages([[{ ...unsure, unclear: true }, sure]], CONTEXT).reading;
  expect(items.map(({ doubts }) => doubts.map(({ kind }) => kind))).toEqual([['unclear-words'], []]);
});

test('a line that was outlined twice is read once', () => {
  const line = { size: 20, top: 0, bottom: 20 };
  const boxes = [
    { ...line, text: 'Audition Tue 2', left: 0, right: 140 },
    { ...line, text: 'e 23 Feb 4pm', left: 110, right: 230 },
  ];
  expect(slotsOf(readPages([boxes], CONTEXT))).toEqual(['2027-02-23 16:00 Audition']);
});

test.each([
  [
    'a list without bullets keeps its entries apart',
    'Dear parents,\nPlease save these dates:\nArt show on Tuesday 16 March, 5.30-7pm\nBook fair on Friday 19 March at 9.15am\nIt is a joy to teach your children.',
    ['2027-03-16 17:30 +90 Art show', '2027-03-19 09:15 Book fair'],
  ],
  [
    'an end time under its start makes a range',
    '###Beach clean\n\nSunday          10am\n14 March        to 12.30pm',
    ['2027-03-14 10:00 +150 Beach clean'],
  ],
  [
    'a fare is no time',
    '#Wolden Rail\nFrom: Leeds\nTo: Durham\nDate: 23 Jan 2027\nDeparts: 08:47\nCoach: C\nFare: 21.30',
    ['2027-01-23 08:47 Train to Durham'],
  ],
])('%s', (_, drawing, slots) => {
  expect(slotsOf(readPages([drawnPage(drawing)], CONTEXT))).toEqual(slots);
});

test('lines that gave no item stay in view as leftovers', () => {
  const { text, reading } = readPages([drawnPage('##Barn Dance\nAll ages welcome!\nFri 5 March, 7pm')], CONTEXT);
  expect(reading.leftovers.map(({ start, end }) => text.slice(start, end))).toEqual(['All ages welcome!']);
});

test('a page with too many boxes for a layout is still read, row by row', () => {
  const page = drawnPage(`The concert  is on  Friday at 7pm.\n${'We  are  very  proud  of  them.\n'.repeat(100)}`);
  expect(slotsOf(readPages([page], CONTEXT))).toEqual(['2027-01-08 19:00 Concert']);
});

test('any scatter of text gives a valid reading, the same but for its doubts as the core reader gives alone', () => {
  const words = `Mon|Tue 12|March 2027|9:30|2-3pm|14|Date|Time:|Swim gala|Dear all,|Message|Today|Bring:|RSVP by 3 May|Total|4.50|Flight|Seat|&|to me|-`;
  const box = fc
    .tuple(fc.constantFrom(...words.split('|')), fc.nat(6), fc.nat(12), fc.constantFrom(14, 20, 45))
    .map(([text, column, row, size]) => {
      const [left, top] = [110 * column, 26 * row];
      return { text, size, left, top, right: left + 9 * text.length, bottom: top + size };
    });
  fc.assert(
    fc.property(fc.array(box, { maxLength: 40, size: 'max' }), (boxes) => {
      const { text, reading } = readPages([boxes], CONTEXT);
      expect(withoutDoubts(readText(text, CONTEXT).reading)).toEqual(withoutDoubts(readingSchema.parse(reading)));
    }),
    { seed: 4, numRuns: 100 },
  );
});
