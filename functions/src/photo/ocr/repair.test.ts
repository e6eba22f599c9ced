import { WORD_RARITY } from './english';
import { repairDates } from './repair';

test.each([
  ['Tuesclay l0:3Oam', 'Tuesday 10:30am'],
  ['Satunday, Januany 23', 'Saturday, January 23'],
  ['tornorrow at 6prn', 'tomorrow at 6pm'],
  ['Fr1day 2O Oct', 'Friday 20 Oct'],
  ['gym llam, tea Spm', 'gym 11am, tea 5pm'],
  ['Tuesday,January19 at3pm', 'Tuesday, January 19 at 3pm'],
  ['09MAR27', '09 MAR 27'],
  ['5 0ct', '5 Oct'],
  ['MAR 192027', 'MAR 19 2027'],
  ['Thursday. January 21. 2027', 'Thursday, January 21, 2027'],
  ['June 5 I 2-4 PM', 'June 5 · 2-4 PM'],
  ['26" April, 13th14th March', '26 April, 13th 14th March'],
  ['19 Jely', '19 July'],
  ['due 7/ 16', 'due 7/16'],
])('mends "%s"', (garbled, clean) => {
  expect(repairDates(garbled)).toBe(clean);
});

test.each([
  'I am seeing Sam, Frida, Sundar and Marco',
  'Spam and loam for Augusta',
  'See you Friday. March is busy.',
  'Day 2: 10am',
  'Jane 12, Judy 14',
  'https://example.com/jan19?at3pm and sat12@example.com',
  'Order FRI-2041, seat 1S, gate B12',
])('leaves "%s" alone', (text) => {
  expect(repairDates(text)).toBe(text);
});

test('changes no English word, even beside a date', () => {
  const changed = [...WORD_RARITY.keys()].filter((word) => repairDates(`${word} 12`) !== `${word} 12`);
  expect(changed).toEqual([]);
});
