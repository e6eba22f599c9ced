import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { drawnPage } from '@/test/support/pages';
import { readPages } from '../read-pages';

const read = (drawing) => slotsOf(readPages([drawnPage(drawing)], CONTEXT));

test('a table row takes the day above it, and a wrapped cell stays whole', () => {
  expect(
    read(`
    Date          Subject       Start    Length
    Mon 25 Jan    English       9:00     90 mins
                  Literature

                  Biology       13:30    1 hour
    Tue 26 Jan    History       9:00     2 hours`),
  ).toEqual([
    '2027-01-25 09:00 +90 English Literature',
    '2027-01-25 13:30 +60 Biology',
    '2027-01-26 09:00 +120 History',
  ]);
});

test('day numbers take the month of the heading over them', () => {
  expect(
    read(`
    February

    Tue 9     Pancake making    6.30pm
    Sat 27    Swim gala         2pm

    March

    Tue 9     Night hike        7pm`),
  ).toEqual(['2027-02-09 18:30 Pancake making', '2027-02-27 14:00 Swim gala', '2027-03-09 19:00 Night hike']);
});

test('rows with no name take the title, and days off give nothing', () => {
  expect(
    read(`
    #Ward shifts
    Mon 11 Jan    07:00-15:00
    Tue 12 Jan    OFF
    Wed 13 Jan    14:00-22:00`),
  ).toEqual(['2027-01-11 07:00 +480 Ward shifts', '2027-01-13 14:00 +480 Ward shifts']);
});

test('a timetable cell takes its column in the named week, and its row', () => {
  expect(
    read(`
    Week beginning 18 January

    Time           Monday     Tuesday    Wednesday

    9:00-10:30     Physics               Art

    13:00-14:00               Drama`),
  ).toEqual(['2027-01-18 09:00 +90 Physics', '2027-01-19 13:00 +60 Drama', '2027-01-20 09:00 +90 Art']);
});

test('a row may name its own week', () => {
  expect(
    read(`
    #Swim lessons
    Week of     Monday     Tuesday    Friday

    1 Feb       4pm

    8 Feb                             5pm`),
  ).toEqual(['2027-02-01 16:00 Swim lessons', '2027-02-12 17:00 Swim lessons']);
});

test('a timetable may have its days down the side', () => {
  expect(
    read(`
               3.30pm    5pm

    Monday     Chess     Football

    Tuesday              Drama`),
  ).toEqual(['2027-01-11 15:30 Chess', '2027-01-11 17:00 Football', '2027-01-12 17:00 Drama']);
});

test('a week view runs on into the next month, and an event keeps its own time', () => {
  expect(
    read(`
    March 2027

             Tue 30       Wed 31       Thu 1

    9 AM     Stand-up
             9:15-10am

    10 AM                              Demo`),
  ).toEqual(['2027-03-30 09:15 +45 Stand-up', '2027-04-01 10:00 Demo']);
});

test('the empty hours of a day view give nothing', () => {
  const hours = ['08:00', '09:00    Sales call', '10:00', '11:00', '12:00', '13:00    Lunch', '14:00'];
  expect(read(['Thursday 14 January', ...hours].join('\n\n'))).toEqual([
    '2027-01-14 09:00 Sales call',
    '2027-01-14 13:00 Lunch',
  ]);
});

test('a wall calendar dates a square even where its number was missed', () => {
  expect(
    read(`
    #February 2027
    Mon        Tue        Wed        Thu        Fri        Sat        Sun
               2                     4          5          6          7
                          Dentist
                          3:30pm

    8          9          10         11         12         13         14
                                                           Ski trip


    15         16         17         18         19         20         21
    Vet 10am
    Gym 6pm`),
  ).toEqual(['2027-02-03 15:30 Dentist', '2027-02-13 Ski trip', '2027-02-15 10:00 Vet', '2027-02-15 18:00 Gym']);
});
