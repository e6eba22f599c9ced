import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { printedPage } from '@/test/support/pages';
import { pageSchema } from '../model/page';
import { readPage } from '../reading/read-text';
import { nameIn } from './name-in';
import { partOfPage, partsAround } from './parts';

const wordsOf = ({ text, lines }) => lines.map(({ start, end }) => text.slice(start, end));

function keep(page, partName, words) {
  const { lines } = partsAround(page, page.lines[wordsOf(page).indexOf(words)]).find(({ name }) => name === partName);
  return pageSchema.parse(partOfPage(page, lines, readPage(page, CONTEXT).reading));
}

const CLUBS = printedPage(
  'Clubs, March 2027',
  '',
  'Date|Time|Robins|Wrens',
  'Tue 2|4pm|Chess|Choir',
  'Thu 4|5pm|Judo|Drama',
  '',
  'The quiz is on 9 March at 7pm.',
);

test('a column comes with the dates and times down the side, and the month above', () => {
  const part = keep(CLUBS, 'column', 'Choir');
  expect(part.text).toBe('Clubs, March 2027\n\nDate\tTime\tWrens\nTue 2\t4pm\tChoir\nThu 4\t5pm\tDrama');
  expect(wordsOf(part)).toEqual(part.text.split(/[\t\n]+/));
});

test('a row of a rota comes with the days along the top', () => {
  const rota = printedPage('|Mon 15 Feb|Tue 16 Feb|Wed 17 Feb', 'Asha|9am-5pm|9am-5pm|', 'Ben|12pm-8pm||1pm-9pm');
  expect(slotsOf(readPage(keep(rota, 'row', 'Ben'), CONTEXT)).map((slot) => slot.slice(0, 21))).toEqual([
    '2027-02-15 12:00 +480',
    '2027-02-17 13:00 +480',
  ]);
});

test('a first row that is an item of its own is no header', () => {
  expect(keep(printedPage('2 March|Chess club', '4 March|Judo club'), 'row', 'Judo club').text).toBe(
    '4 March\tJudo club',
  );
});

test('a paragraph leaves the rest of its page behind', () => {
  expect(slotsOf(readPage(keep(CLUBS, 'block', 'The quiz is on 9 March at 7pm.'), CONTEXT))).toEqual([
    '2027-03-09 19:00 Quiz',
  ]);
});

test.each([
  ['Wednesday, January 27: Science fair, 6:00-7:30 PM', 'Science fair'],
  ['7pm at the Corn Exchange', 'The Corn Exchange'],
  ['In the Heights', 'In the Heights'],
  ['Friday', 'Friday'],
])('the line "%s" names "%s"', (text, name) => {
  const page = printedPage(text);
  expect(nameIn(text, page.lines[0], readPage(page, CONTEXT).reading)).toBe(name);
});
