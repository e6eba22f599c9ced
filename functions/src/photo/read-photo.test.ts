import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { localFileReader } from '@/dev/read-file';
import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { blurredPhoto, letterPhoto } from '@/test/support/photos';

const LETTER_ITEMS = ['2027-01-12 09:30 Museum trip', '2027-01-07 18:00 School concert'];

const GRID = [
  ['', 'Mon 15 Feb', 'Tue 16 Feb', 'Wed 17 Feb'],
  ['9:30am', 'Pottery', '', 'Archery'],
  ['2:00pm', '', 'Baking', ''],
];
const TIMETABLE = GRID.flatMap((row, y) =>
  row.map((text, x) => ({ text, x: 50 + 130 * x, y: 200 + 60 * y, size: 16 })),
);

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

/** A small JPEG whose header claims another size. */
async function claiming(width, height) {
  const jpeg = await blank(16, 16).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

const scratch = mkdtempSync(join(tmpdir(), 'dayleaf-photo-'));
const results = {};

beforeAll(async () => {
  const letter = await letterPhoto();
  const photos = {
    letter,
    'lying on its side': await letterPhoto(undefined, { turn: 98, format: 'webp' }),
    'upside down': await letterPhoto(undefined, { turn: 172 }),
    'mirrored by its orientation tag': await sharp(letter).flop().withMetadata({ orientation: 2 }).toBuffer(),
    'in 16-bit grey': await sharp(letter).toColourspace('grey16').png().toBuffer(),
    timetable: await letterPhoto(TIMETABLE, { turn: -14 }),
    'a blurred letter': await blurredPhoto(),
    'a letter just too soft to trust': await letterPhoto(undefined, { blur: 1.6 }),
    'one pixel': await blank(1, 1).png().toBuffer(),
    'a long ribbon': await blank(60_000, 2).png().toBuffer(),
    'an empty file': Buffer.alloc(0),
    'a text file': Buffer.from('Dentist Tue 3pm'),
    'a drawing': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'half a JPEG': letter.subarray(0, letter.length / 2),
    'too many pixels': await claiming(10_000, 5001),
  };
  jest.replaceProperty(process, 'env', { ...process.env, TMPDIR: scratch });
  const read = localFileReader();
  const failure = (error) => error.reason ?? error.name;
  results.cancelled = await read(letter, CONTEXT, { signal: AbortSignal.timeout(50) }).catch(failure);
  results['a page that there is no time for'] = await read(letter, CONTEXT, { withinMs: 0 }).catch(failure);
  for (const [name, bytes] of Object.entries(photos)) results[name] = await read(bytes, CONTEXT).catch(failure);
}, 600_000);

afterAll(() => rmSync(scratch, { recursive: true }));

test('reads a letter, with what to bring', () => {
  expect(slotsOf(results.letter)).toEqual(LETTER_ITEMS);
  expect(results.letter.reading.items[0].prep).toEqual(['Bring a packed lunch']);
});

test.each([
  ['letter', 0.17, 0.11],
  ['upside down', 0.79, 0.83],
])('says where the first line is in the picture: %s', (name, left, top) => {
  expect(results[name].lines[0].box).toMatchObject({ left: expect.closeTo(left, 1), top: expect.closeTo(top, 1) });
});

test.each(['lying on its side', 'upside down', 'mirrored by its orientation tag', 'in 16-bit grey'])(
  'reads a letter %s',
  (name) => {
    expect(slotsOf(results[name])).toEqual(LETTER_ITEMS);
  },
);

test('keeps the rows and columns of a tilted timetable', () => {
  expect(results.timetable.text).toBe(GRID.map((row) => row.join('\t')).join('\n'));
});

test.each([
  ['a blurred letter', 'unreadable'],
  ['a letter just too soft to trust', 'unreadable'],
  ['one pixel', 'unreadable'],
  ['a long ribbon', 'unreadable'],
  ['an empty file', 'not-an-image'],
  ['a text file', 'not-an-image'],
  ['a drawing', 'not-an-image'],
  ['half a JPEG', 'not-an-image'],
  ['too many pixels', 'file-too-large'],
  ['a page that there is no time for', 'too-dense'],
])('refuses %s as %s', (name, problem) => {
  expect(results[name]).toBe(problem);
});

test('stops when its signal is aborted', () => {
  expect(results.cancelled).toBe('TimeoutError');
});

test('leaves no temporary file', () => {
  expect(readdirSync(scratch)).toEqual([]);
});
