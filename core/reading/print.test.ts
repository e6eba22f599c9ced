import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { printedPage } from '@/test/support/pages';
import { readPage } from './read-text';

const read = (text) => slotsOf(readPage(printedPage(text), CONTEXT)).sort();

test.each([
  [
    'a poster is one thing, named by its largest words, and its deadline another',
    'The Corn Exchange presents\n####Velvet Owls\n\nSaturday 13 March\n7-10pm\nRaffle at 9pm\n\n12.50\n\nBook tickets by 1 March',
    ['2027-03-01 Book tickets', '2027-03-13 19:00 +180 Velvet Owls'],
  ],
  [
    "a ticket is named by what is presented, and not by its seller's logo",
    '###ticketmaster\n\nHARBOUR LIVE PRESENTS\nGLASS HERONS\nFOX THEATRE\nFRI MAR 12 2027 8:00PM',
    ['2027-03-12 20:00 Glass Herons'],
  ],
  [
    'a boarding pass gives its flight, at the time that it leaves',
    'FLIGHT\n#SK 208\n\nDATE\n#09 MAR 27\n\nFROM\n#Denver\n\nBOARDING\n#14:05\n\nTO\n#Seattle\n\nDEPARTS\n#14:40',
    ['2027-03-09 14:40 Flight SK 208 Denver to Seattle'],
  ],
  [
    'or at the time of boarding, if it states no other',
    '#ECONOMY CLASS\n\nFLIGHT\nSK 208\n\nDATE\n09 MAR 27\n\nFROM\nDenver\n\nTO\nSeattle\n\nBOARDING\n14:05',
    ['2027-03-09 14:05 Flight SK 208 Denver to Seattle'],
  ],
  [
    'even where that time has strayed from its label',
    '#ECONOMY CLASS\n\nFlight SK 208\n\n09 MAR 27\n\nBOARDING\n\nGATE\n\nSEAT\n\n14:05',
    ['2027-03-09 14:05 Flight SK 208'],
  ],
  [
    'a panel starts at its headline, though its date stands apart',
    '#Barn Dance\nMusic for all ages.\n\nFebruary 6th 7pm\nAll welcome\n\n#Quiz Night\nTeams of four.\n\nMarch 5th 8pm\nLicensed bar',
    ['2027-02-06 19:00 Barn Dance', '2027-03-05 20:00 Quiz Night'],
  ],
  [
    'or at a name that follows the last one’s prose',
    '##Gigs\n\nGlass Herons\nFriday, February 5, 7:30 pm\nThey play all their old songs.\nVelvet Owls\nSaturday, March 6, 8:00 pm\nTheir first visit to us.',
    ['2027-02-05 19:30 Glass Herons', '2027-03-06 20:00 Velvet Owls'],
  ],
  [
    'the weekday of a date that cannot be read is not next week',
    '6 Mar|Pairs\nQx Nar|Triples|Saturday\n20 Mar|Singles\n27 Mar|Finals',
    ['2027-03-06 Pairs', '2027-03-20 Singles', '2027-03-27 Finals'],
  ],
  [
    'each panel of a programme keeps its own name and time',
    '###At the Library\n#Story Time\nTuesday 2 Feb\n10:30am\n\n#Lego Club\nThursday 11 Feb\n\n#Chess\nFriday 12 Feb\n4-5pm',
    ['2027-02-02 10:30 Story Time', '2027-02-11 Lego Club', '2027-02-12 16:00 +60 Chess'],
  ],
  [
    "the hours over a table are its rows', and an empty row gives nothing",
    'Time: 10am to 1pm\n\nDate|Paper\n8 Feb|Mechanics\n9 Feb|\n10 Feb|Algebra',
    ['2027-02-08 10:00 +180 Mechanics', '2027-02-10 10:00 +180 Algebra'],
  ],
  [
    "a timetable's weekdays lie in the week that its caption names",
    'Week beginning 18 January\n\nTime|Monday|Tuesday|Thursday\n9:00-10:30|Physics||Art',
    ['2027-01-18 09:00 +90 Physics', '2027-01-21 09:00 +90 Art'],
  ],
  [
    'or in the week of their row',
    '#Swim lessons\n\nWeek of|Monday|Tuesday|Friday\n1 Feb|4pm||\n8 Feb|||5pm',
    ['2027-02-01 16:00 Swim lessons', '2027-02-12 17:00 Swim lessons'],
  ],
  [
    'a week view runs on into the next month, and an event keeps its own time',
    'March 2027\n\n|Tue 30|Wed 31|Thu 1\n9 AM|Stand-up 9:15-10am||\n10 AM|||Demo',
    ['2027-03-30 09:15 +45 Stand-up', '2027-04-01 10:00 Demo'],
  ],
  [
    "each entry of a list gives its own thing, and none takes another's time",
    '2 Feb|Menstrie\n9 Feb|Pairs final 12pm\n16 Feb|Masonic\n23 Feb|Riverside',
    ['2027-02-02 Menstrie', '2027-02-09 12:00 Pairs final', '2027-02-16 Masonic', '2027-02-23 Riverside'],
  ],
  [
    'a usual time holds for the entries of its kind and weekday',
    'Our meetings are held on Wednesdays at 7pm.\n\n3 Feb|Den meeting\n6 Feb|Hike\n10 Feb|Pack meeting\n17 Feb|Den meeting',
    [
      '2027-02-03 19:00 Den meeting',
      '2027-02-06 Hike',
      '2027-02-10 19:00 Pack meeting',
      '2027-02-17 19:00 Den meeting',
    ],
  ],
  [
    "a festival's sessions are under their days",
    '#Harbour Festival\n\nFriday 5 March\n10am|Knots\n1pm|Shanties\n4pm|Raft race\n\nSaturday 6 March\n9am|Swim\n11am|Crabbing\n8pm|Fireworks',
    [
      '2027-03-05 10:00 Knots',
      '2027-03-05 13:00 Shanties',
      '2027-03-05 16:00 Raft race',
      '2027-03-06 09:00 Swim',
      '2027-03-06 11:00 Crabbing',
      '2027-03-06 20:00 Fireworks',
    ],
  ],
  [
    'a month needs no row of weekdays, and its last squares are in the next',
    '#March 2027\n12 Mill Road\n\n15|16 Quiz night|17|18|19\n22|23|24|25|26\n29|30|31|1 Egg hunt|2',
    ['2027-03-16 Quiz night', '2027-04-01 Egg hunt'],
  ],
  [
    'a table of terms gives their first days, breaks and last days',
    '|Starts|Half term|Ends\nSpring term|11 Jan|15-19 Feb|26 Mar\nSummer term|12 Apr||21 Jul',
    [
      '2027-01-11 Spring term Starts',
      '2027-02-15 Half term',
      '2027-03-26 Spring term Ends',
      '2027-04-12 Summer term Starts',
      '2027-07-21 Summer term Ends',
    ],
  ],
  [
    "a date sheet's papers take the hours over their columns",
    'Date|Morning (9:30am-12:30pm)|Afternoon (2pm-5pm)\n8 Feb|Mechanics|Algebra\n9 Feb||Optics',
    ['2027-02-08 09:30 +180 Mechanics', '2027-02-08 14:00 +180 Algebra', '2027-02-09 14:00 +180 Optics'],
  ],
  [
    "a school year's months may come in any order",
    'Calendar 2027-28\n\n6 Sep|Open house\n8 May|Field day\n\n4 Oct|Book fair',
    ['2027-09-06 Open house', '2027-10-04 Book fair', '2028-05-08 Field day'],
  ],
  [
    '"tomorrow" counts from the stamp of an open mail',
    '#Boiler service\nWed, Jan 6, 2027, 5:18 PM\nDear Jo,\nYour boiler service is tomorrow at 3pm.',
    ['2027-01-07 15:00 Boiler service'],
  ],
  [
    "the stamp on a bubble's last line is not the time of the plan",
    'Priya\n\nToday\n\nShall we have lunch tomorrow at 1pm? 09:02\n\nYes, see you then 09:11',
    ['2027-01-08 13:00 Lunch'],
  ],
  [
    'jotted times are not prices',
    'dentist 3.30\npiano lesson 4.45',
    ['2027-01-07 15:30 Dentist', '2027-01-07 16:45 Piano lesson'],
  ],
])('%s', (_, text, slots) => {
  expect(read(text)).toEqual(slots);
});

test.each([
  'Time|Mon|Tue\nPeriod 1 9:00-9:45|Physics|\n9:45-10:00|Break|Break\nPeriod 2 10:00-10:45||Art',
  'Day|9:00-9:45|9:45-10:00|10:00-10:45\nMonday|Physics|Break|\nTuesday||Break|Art',
])('a timetable that names no week is for every week: %#', (text) => {
  expect(readPage(printedPage(text), CONTEXT).reading.items).toMatchObject([
    { title: 'Physics', start: '09:00', durationMin: 45, repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO' } },
    { title: 'Art', start: '10:00', durationMin: 45, repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' } },
  ]);
});

test.each([
  'Time|Mon|Tue\n9:00-9:45|Physics|\n9:45-10:30|^|Art',
  'Day|9:00-9:45|9:45-10:30\nMonday|Physics|^\nTuesday||Art',
])('a lesson across two periods lasts for both: %#', (text) => {
  expect(readPage(printedPage(text), CONTEXT).reading.items).toMatchObject([{ durationMin: 90 }, { durationMin: 45 }]);
});

test.each([
  ['misread', '8 Feb|Quiz night|7:00 PM\n9 Feb|Chess club|3,,0 PM'],
  ['other-day', 'Feb 1 Quiz night\nFriday, February 5-MWF class photos\nFeb 16 Book fair'],
  ['choice', 'Day|9:00-10:00|10:00-11:00 11:00-12:00|13:00-14:00\nMonday|Art|Physics|\nTuesday|Music||Drama'],
])('an entry that may be misplaced is marked: %s', (kind, text) => {
  const [sure, unsure] = readPage(printedPage(text), CONTEXT).reading.items;
  expect([sure.doubts, unsure.doubts]).toMatchObject([[], [{ kind }]]);
});

test("a panel takes no other's place, and only its initials stay in capitals", () => {
  const page = printedPage('#PTA BAKE SALE\nTuesday 2 Feb\n\n#Lego Club\nThursday 11 Feb 4pm\nin the Main Hall');
  const { items } = readPage(page, CONTEXT).reading;
  expect(items).toMatchObject([{ title: 'PTA Bake Sale', place: null }, { place: 'Main Hall' }]);
});

test("a panel's own day and time raise no doubt", () => {
  const page = printedPage(
    'FRIDAY 5 FEBRUARY\n\n#Donut Day\n6:50-7:20 AM\n\nSATURDAY 13 FEBRUARY\nPTA event\n\n#Grandparents Day\n9:00-10:30 AM',
  );
  expect(readPage(page, CONTEXT).reading.items).toMatchObject([
    { start: '06:50', doubts: [] },
    { start: '09:00', doubts: [] },
  ]);
});

test('a holiday on a list takes its day', () => {
  const page = printedPage('May 3|Picture Day\nMay 31|Memorial Day\nJun 19|Juneteenth\nSep 6|Labor Day - Schools open');
  expect(readPage(page, CONTEXT).reading.items.map(({ allDay }) => allDay)).toEqual([false, true, true, true]);
});

test("a college's day codes are a series", () => {
  const page = printedPage('Course|Days|Start|End\nProbability|MoWeFr|10:00 am|10:50 am');
  expect(readPage(page, CONTEXT).reading.items).toMatchObject([{ repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' } }]);
});

test.each([
  ['a receipt', 'Corner Shop\n05/01/2027 17:42\n\nMilk|3.15\nEggs|4.30\nTotal|7.45'],
  ['a menu', '##The Kettle\n\nSoup|6.30\nPie|14.50\nTea|2.15'],
  ['opening hours', 'Store hours\n\nMon-Fri|9am-8pm\nSaturday|10am-6pm'],
  ['a certificate', '##Swimming Award\nMia Ford\n12 December 2026'],
  ['a business card', '##April Mayfield\nArchitect\n330 March Street'],
])('%s gives nothing', (_, text) => {
  expect(read(text)).toEqual([]);
});
