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
