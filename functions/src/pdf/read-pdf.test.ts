import sharp from 'sharp';
import { LIMITS } from '@/core/model/limits';
import { localFileReader } from '@/dev/read-file';
import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import {
  bombPdf,
  illustratedPdf,
  insetPdf,
  layeredPdf,
  lockedPdf,
  mixedPdf,
  scannedPdf,
  textPdf,
} from '@/test/support/pdfs';
import { LETTER, PAGE_SIZE, pageScan } from '@/test/support/photos';

const readFile = localFileReader();
const read = async (pdf, options = {}) => readFile(await pdf, CONTEXT, { kind: 'pdf', ...options });

const BOOK_FAIR = '2027-02-09 15:00 Book fair';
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

test('reads a text layer for free, and says where each line is on a picture of its page', async () => {
  const letter = await read(mixedPdf([['Spring term'], LETTER], []));
  expect(slotsOf(letter)).toEqual(LETTER_ITEMS);
  expect(letter).toMatchObject({ isFree: true, unread: [], pictures: [{ sheet: 1, height: 1500 }] });
  expect(letter.lines[1]).toMatchObject({
    sheet: 1,
    box: { left: expect.closeTo(50 / 595), top: expect.closeTo(66 / 842) },
  });
});

test('reads a table by where its cells stand, whatever their order in the file', async () => {
  expect((await read(textPdf(FIXTURES.toReversed()))).text).toBe(
    'Date\tEvent\tTime\n16 Jan\tSwim heats\t10:00\n\tPrize giving\t15:30',
  );
});

test('joins the pieces of a word', async () => {
  expect((await read(textPdf(KERNED))).text).toBe('Dentist on Friday at 3pm');
});

test('closes up a widely spaced headline', async () => {
  const spread = [...'BAKE SPA'].map((text, index) => ({ text, x: 50 + 19 * index, y: 80, size: 20 }));
  expect((await read(textPdf(spread))).text).toBe('BAKE SPA');
});

test.each([
  ['a logo', 0.2, []],
  ['a background', 1, [{ sheet: 0, why: 'skipped' }]],
])('a short typed note with %s is not charged as a scan', async (_, share, unread) => {
  const note = await read(illustratedPdf(NOTE, [], share));
  expect([slotsOf(note), note.isFree, note.unread]).toEqual([[BOOK_FAIR], true, unread]);
});

test('names the picture page that it skipped, and reads it when asked', async () => {
  const pdf = await mixedPdf([LETTER], [NOTE, []]);
  const typed = await read(pdf);
  expect(slotsOf(typed)).toEqual(LETTER_ITEMS);
  expect(typed).toMatchObject({ isFree: true, unread: [1, 2].map((sheet) => ({ sheet, why: 'skipped' })) });

  const whole = await read(pdf, { withPictures: true });
  expect(slotsOf(whole)).toEqual([...LETTER_ITEMS, BOOK_FAIR]);
  expect(whole).toMatchObject({ isFree: false, unread: [{ sheet: 2, why: 'illegible' }] });
});

describe('a picture on a typed page', () => {
  const PROSE = Array(6).fill('Thank you all for your support of the swimming club and its coaches.');
  const LOWER_HALF = [0.2, 0.4, 0.5, 0.5];
  const photograph = () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 50 };
    return sharp({ create: { width: 2 * PAGE_SIZE.width, height: 2 * PAGE_SIZE.height, channels: 3, noise } })
      .jpeg()
      .toBuffer();
  };

  test.each([
    ['a plan', [...NOTE, '', ...PROSE], [BOOK_FAIR]],
    ['no plan', PROSE, []],
  ])('is named if it is a table under %s, and costs a run only when asked for', async (_, words, slots) => {
    const pdf = insetPdf(
      words,
      await pageScan(FIXTURES.map((cell) => ({ ...cell, y: 2 * cell.y, size: 20 }))),
      LOWER_HALF,
    );
    const typed = await read(pdf);
    expect([slotsOf(typed), typed.isFree, typed.unread]).toEqual([slots, true, [{ sheet: 0, why: 'skipped' }]]);

    const whole = await read(pdf, { withPictures: true });
    expect(slotsOf(whole)).toEqual([...slots, '2027-01-16 10:00 Swim heats', '2027-01-16 15:30 Prize giving']);
    expect(whole).toMatchObject({ isFree: false, unread: [] });
  });

  test.each([
    ['a logo', pageScan, [0.7, 0.5, 0.2, 0.2]],
    ['a band along the foot', pageScan, [0, 0.875, 1, 0.125]],
    ['a background', pageScan, [0, 0, 1, 1]],
    ['a photograph', photograph, LOWER_HALF],
  ])('is passed over if it is %s', async (_, draw, frame) => {
    const note = await read(insetPdf([...NOTE, '', ...PROSE], await draw(), frame));
    expect([slotsOf(note), note.isFree, note.unread]).toEqual([[BOOK_FAIR], true, []]);
  });
});

test.each([
  [
    "with a scanner's stamp",
    () => illustratedPdf([{ text: 'Scanned with PocketScan', x: 400, y: 830, size: 9 }], LETTER, 1),
  ],
  [
    'that its scanner misread',
    () =>
      illustratedPdf(
        LETTER.map((line) => line.replace(/e/g, 'c')),
        LETTER,
        1,
        true,
      ),
  ],
  ['under six transparent layers', () => layeredPdf(6)],
])('reads a scan %s by the OCR', async (_, make) => {
  const scan = await read(make());
  expect([slotsOf(scan), scan.isFree]).toEqual([LETTER_ITEMS, false]);
});

test.each([
  ['a long scan', 'scan-too-long', () => scannedPdf(NOTE, LIMITS.pdfScannedPages + 1)],
  ['a locked file', 'pdf-locked', lockedPdf],
  ['a cut-off file', 'pdf-damaged', async () => (await textPdf()).subarray(0, 200)],
  ['another kind of file', 'pdf-damaged', () => Buffer.from('Dentist Tue 3pm')],
  ['a long file', 'pdf-too-long', () => textPdf(NOTE, LIMITS.pdfTextPages + 1)],
  ['too much text', 'text-too-long', () => textPdf(SMALL_PRINT, 13)],
  ['a blank scan', 'unreadable', () => scannedPdf([])],
])('refuses %s as %s', async (_, reason, make) => {
  await expect(read(make())).rejects.toMatchObject({ reason });
});

test('a file that cannot be opened in the time that is left is refused by name', async () => {
  await expect(read(textPdf(), { withinMs: 0 })).rejects.toMatchObject({ reason: 'too-complex' });
});

test("a file that takes too much memory is refused by name, and another's reading goes on", async () => {
  const [bomb, letter] = await Promise.allSettled([read(bombPdf()), read(scannedPdf())]);
  expect([bomb.reason.reason, slotsOf(letter.value)]).toEqual(['too-complex', LETTER_ITEMS]);
});
