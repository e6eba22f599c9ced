import fc from 'fast-check';
import { pageSchema } from '@/core/model/page';
import { drawnPage } from '@/test/support/pages';
import { pageOf } from './page-of';

/** Each block's lines, with a bar for each tab. */
const laidOut = (drawing) =>
  pageOf(drawnPage(drawing))
    .text.split('\n\n')
    .map((block) => block.replaceAll('\t', '|').split('\n'));

test('columns are read one at a time, with their wrapped lines joined', () => {
  expect(
    laidOut(`
                  ##The Hillside Herald

    Our swimming gala will be held     The spring concert takes place
    on Friday 19 February at           on Wednesday 24 February from
    9:30am in the town pool.           5pm to 7pm in the main hall.`),
  ).toEqual([
    ['The Hillside Herald'],
    ['Our swimming gala will be held on Friday 19 February at 9:30am in the town pool.'],
    ['The spring concert takes place on Wednesday 24 February from 5pm to 7pm in the main hall.'],
  ]);
});

test('a headline is one line of text, and each printed line keeps its size and place', () => {
  const { text, lines } = pageOf(drawnPage('##THE VELVET\n##OWLS\nLive at the Corn Exchange'));
  expect(text).toBe('THE VELVET OWLS\nLive at the Corn Exchange');
  expect(lines.map(({ size, box }) => [size, box.top])).toEqual([
    [2, 0],
    [2, 0.046],
    [1, 0.092],
  ]);
});

test("a list's entries stay apart, and one that ran out of room stays whole", () => {
  expect(
    laidOut(`
    March
    2nd Photographs
    9th Information Evening for New Nursery
    Parents 6:00
    16th Book Fair`),
  ).toEqual([['March', '2nd Photographs', '9th Information Evening for New Nursery Parents 6:00', '16th Book Fair']]);
});

test('a table keeps its empty cells and its wrapped ones', () => {
  expect(
    laidOut(`
    Date          Subject       Start    Length
    Mon 25 Jan    English       9:00     90 mins
                  Literature

                  Biology       13:30    1 hour
    Tue 26 Jan    History       9:00`),
  ).toEqual([
    [
      'Date|Subject|Start|Length',
      'Mon 25 Jan|English Literature|9:00|90 mins',
      '|Biology|13:30|1 hour',
      'Tue 26 Jan|History|9:00|',
    ],
  ]);
});

test('a rota keeps a column in which nobody works', () => {
  expect(
    laidOut(`
              Mon 11     Tue 12     Wed 13     Thu 14
    Asha      9-5                              9-5
    Ben                  12-8
    Chloe     7-3        7-3                   OFF`),
  ).toEqual([['|Mon 11|Tue 12|Wed 13|Thu 14', 'Asha|9-5|||9-5', 'Ben||12-8||', 'Chloe|7-3|7-3||OFF']]);
});

test('a heading between rows stands alone', () => {
  expect(
    laidOut(`
    9       Pancake making
    27      Swim gala
    March
    9       Night hike
    12-14   Camp`),
  ).toEqual([['9|Pancake making', '27|Swim gala', 'March', '9|Night hike', '12-14|Camp']]);
});

test("a month's name in the margin heads the list beside it", () => {
  expect(
    laidOut(`
    October    9 - Barn dance
               16 - Quiz
               23 - Jam session


    November   6 - Fireworks
               14 - Ceilidh`),
  ).toEqual([
    ['October', '9 - Barn dance', '16 - Quiz', '23 - Jam session'],
    ['November', '6 - Fireworks', '14 - Ceilidh'],
  ]);
});

test('two dated lists side by side are two tables', () => {
  expect(
    laidOut(`
    4 Jan     Term starts       19 Apr    Term starts
    12 Feb    Training day      3 May     Bank holiday
    26 Mar    Term ends         21 Jul    Term ends`),
  ).toEqual([
    ['4 Jan|Term starts', '12 Feb|Training day', '26 Mar|Term ends'],
    ['19 Apr|Term starts', '3 May|Bank holiday', '21 Jul|Term ends'],
  ]);
});

test.each([
  [
    'names first',
    'Bake sale    4 Jan      Quiz night   19 Apr\nOpen house   12 Feb     Fun run      3 May\nBook fair    2 Mar      Gala         9 May',
    'Bake sale|4 Jan',
    'Quiz night|19 Apr',
  ],
  [
    'times first',
    '10:30   Knots       11:00   Crabbing\n12:30   Shanties    13:00   Raft race\n15:00   Swim        20:00   Fireworks',
    '10:30|Knots',
    '11:00|Crabbing',
  ],
])('so are two with their %s', (_, drawing, ...firstRows) => {
  expect(laidOut(`\n\n${drawing}`).map(([first]) => first)).toEqual(firstRows);
});

test("a timetable's cell keeps its lines, above and below its time", () => {
  expect(
    laidOut(`
    Time      Mon        Tue        Wed
              Physics    Art        Drama
    9:00      Room 3     Room 8     Hall
              Dr Rao     Ms Cole    Mr Hale
              French     Music
    10:00     Room 5     Room 2
              Mrs Webb   Mr Singh`),
  ).toEqual([
    [
      'Time|Mon|Tue|Wed',
      '9:00|Physics Room 3 Dr Rao|Art Room 8 Ms Cole|Drama Hall Mr Hale',
      '10:00|French Room 5 Mrs Webb|Music Room 2 Mr Singh|',
    ],
  ]);
});

test('panels side by side are no table', () => {
  expect(
    laidOut(`
    #Story Time              #Lego Club
    Tuesday 2 Feb            Thursday 11 Feb
    10:30am                  4-5pm`),
  ).toEqual([
    ['Story Time', 'Tuesday 2 Feb', '10:30am'],
    ['Lego Club', 'Thursday 11 Feb', '4-5pm'],
  ]);
});

test('a date set as a badge is one line', () => {
  expect(laidOut('SAT\n#13\nMAR')).toEqual([['SAT 13 MAR']]);
});

test('a wall calendar has a row a week, and a missed number is supplied', () => {
  expect(
    laidOut(`
    Mon        Tue        Wed        Thu        Fri        Sat        Sun
               2                     4          5          6          7
                          Dentist
                          3:30pm

    8          9          10         11         12         13         14
    Vet 10am
    Gym 6pm`),
  ).toEqual([['Mon|Tue|Wed|Thu|Fri|Sat|Sun', '|2|3 Dentist 3:30pm|4|5|6|7', '8 Vet 10am; Gym 6pm|9|10|11|12|13|14']]);
});

test('a small printed month is left out', () => {
  expect(
    laidOut(`
    S M T W T F S
    1 2 3 4 5 6 7              3 Feb No school
    8 9 10 11 12 13 14         12 Feb Early finish
    29 30`),
  ).toEqual([['3 Feb No school', '12 Feb Early finish']]);
});

test("a school year's dates go under the names of the small months beside them", () => {
  expect(
    laidOut(`
    March
    S M T W T F S
    1 2 3 4 5 6 7           12   Reports
    8 9 10 11 12 13 14      22   Spring break

    April
    S M T W T F S
    5 6 7 8 9 10 11         9    Science fair
    12 13 14 15 16 17 18    23   Early finish

    May '27
    M  T  W  T  F           7    Evening for new
    3  4  5  6  7                Families
    10 11 12 13 14`),
  ).toEqual([
    ['March', '12|Reports', '22|Spring break'],
    ['April', '9|Science fair', '23|Early finish'],
    ["May '27", '7|Evening for new Families'],
  ]);
});

test("a chat's bubbles take turns, under no status bar", () => {
  expect(
    laidOut(`9:41                            5G 82%

    Dinner at 7?

                            Make it 8

    Fine by me`).flat(),
  ).toEqual(['Dinner at 7?', 'Make it 8', 'Fine by me']);
});

test('a list that starts with a time has no status bar', () => {
  expect(laidOut('11:30 vet\nbuy milk')).toEqual([['11:30 vet', 'buy milk']]);
});

test('a sheet with too many pieces for a layout is read row by row', () => {
  expect(laidOut('We  are  very  proud  of  them.\n'.repeat(300))[0][299]).toBe('We are very proud of them.');
});

test('any scatter of text gives a valid page that has each piece once', () => {
  const words = 'Mon|Tue 12|March 2027|9:30|2-3pm|14|Date|Time:|Swim gala|Dear all,|RSVP by|4.50'.split('|');
  const piece = fc
    .tuple(fc.constantFrom(...words), fc.nat(6), fc.nat(12), fc.constantFrom(14, 20, 24))
    .map(([text, column, row, size]) => {
      const [left, top] = [110 * column, 26 * row];
      const frame = { left: 0.5, top: 0.5, width: 0.1, height: 0.1 };
      return { text, unclear: [], frame, size, left, top, right: left + 9 * text.length, bottom: top + size };
    });
  const letters = (text) => [...text.replace(/[^a-z]/gi, '')].sort().join('');
  fc.assert(
    fc.property(
      fc.uniqueArray(piece, { maxLength: 40, size: 'max', selector: ({ left, top }) => `${left} ${top}` }),
      (pieces) => {
        const { text } = pageSchema.parse(pageOf(pieces));
        expect(letters(text)).toBe(letters(pieces.map((one) => one.text).join()));
      },
    ),
    { seed: 4, numRuns: 400 },
  );
});

test('a lesson that is centred between two periods is in both', () => {
  const [rows] = laidOut(`
    Day         09:00-10:00    10:00-11:00    11:00-12:00
    Monday               Chemistry               Music
    Tuesday       History                         Art
    Friday         Drama          Maths         English`);
  expect(rows.slice(1, 3)).toEqual(['Monday|Chemistry|^|Music', 'Tuesday|History||Art']);
});
