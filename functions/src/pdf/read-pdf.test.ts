import { LIMITS } from '@/core/model/limits';
import { runReaders, slotsOf } from '@/test/support/file-readers';
import { lockedPdf, mixedPdf, scannedPdf, textPdf } from '@/test/support/pdfs';
import { LETTER } from '@/test/support/photos';

const LETTER_ITEMS = ['2027-01-12 09:30 Museum trip', '2027-01-07 18:00 School concert'];
const NOTE = ['The book fair is on 9 February at 3pm.'];

const FIXTURES = [
  ['Date', 'Event', 'Time'],
  ['16 Jan', 'Swim heats', '10:00'],
  ['', 'Prize giving', '15:30'],
].flatMap((row, y) => row.map((text, x) => ({ text, x: 50 + 150 * x, y: 100 + 24 * y, size: 12 })));

/** "Den" is 22 points wide, so the second piece carries on the same word. */
const KERNED = [
  { text: 'Den', x: 50, y: 80, size: 12 },
  { text: 'tist on Friday at 3pm', x: 72.1, y: 80, size: 11.9 },
];

const SMALL_PRINT = Array.from({ length: 70 }, (_, line) => ({
  text: 'word '.repeat(25),
  x: 20,
  y: 20 + 11 * line,
  size: 8,
}));

let results, logged;

beforeAll(async () => {
  const [letter, scan] = [await textPdf(), await scannedPdf()];
  const files = {
    letter,
    table: await textPdf(FIXTURES.toReversed()),
    kerned: await textPdf(KERNED),
    illustrated: await mixedPdf([LETTER, LETTER], [NOTE]),
    'a scan': scan,
    'a long scan': await scannedPdf(NOTE, LIMITS.pdfScannedPages + 1),
    'a locked file': await lockedPdf(),
    'a cut-off file': letter.subarray(0, 200),
    'another kind of file': Buffer.from('Dentist Tue 3pm'),
    'a long file': await textPdf(NOTE, LIMITS.pdfTextPages + 1),
    'too much text': await textPdf(SMALL_PRINT, 13),
  };
  ({ results, logged } = await runReaders({
    ...Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, { reader: 'readPdfText', bytes }])),
    scanned: { reader: 'readScannedPdf', bytes: scan },
    mixed: { reader: 'readScannedPdf', bytes: await mixedPdf([LETTER], [NOTE]) },
    blank: { reader: 'readScannedPdf', bytes: await scannedPdf([]) },
  }));
}, 120_000);

test('reads a text layer', () => {
  expect(slotsOf(results.letter)).toEqual(LETTER_ITEMS);
});

test('reads a table by where its cells stand, whatever their order in the file', () => {
  expect(slotsOf(results.table)).toEqual(['2027-01-16 10:00 Swim heats', '2027-01-16 15:30 Prize giving']);
});

test('joins the pieces of a word', () => {
  expect(results.kerned.text).toBe('Dentist on Friday at 3pm');
});

test('says which page of a mostly typed file it did not read', () => {
  expect(results.illustrated.text).toContain('Page 3 is a picture, and was not read.');
});

test('reads scanned pages with the OCR, alone or after typed ones', () => {
  expect(slotsOf(results.scanned)).toEqual(LETTER_ITEMS);
  expect(slotsOf(results.mixed)).toEqual([...LETTER_ITEMS, '2027-02-09 15:00 Book fair']);
});

test.each([
  ['a scan', null],
  ['a long scan', 'scan-too-long'],
  ['a locked file', 'pdf-locked'],
  ['a cut-off file', 'pdf-damaged'],
  ['another kind of file', 'pdf-damaged'],
  ['a long file', 'pdf-too-long'],
  ['too much text', 'text-too-long'],
  ['blank', 'unreadable'],
])('refuses %s as %s', (name, problem) => {
  expect(results[name]).toBe(problem);
});

test('logs nothing, even of a damaged file', () => {
  expect(logged).toBe('');
});
