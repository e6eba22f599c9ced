import { CONTEXT, slotsOf } from '@/test/support/file-readers';
import { drawnPage } from '@/test/support/pages';
import { readPages } from '../read-pages';

const resultOf = (drawing) => readPages([drawnPage(drawing)], CONTEXT);
const read = (drawing) => slotsOf(resultOf(drawing));

describe('a notice', () => {
  test('is named by its largest words, and starts at the show and not the doors', () => {
    expect(
      read(`
      The Corn Exchange presents
      ###THE VELVET
      ###OWLS

      SAT         Doors 7pm · Show 8pm
      13          Drinks 1/2 price
      MARCH

      Book by 1 March`),
    ).toEqual(['2027-03-13 20:00 Velvet Owls', '2027-03-01 Book']);
  });

  test('pairs labels with the values beside them, and passes over hours and past visits', () => {
    const result = resultOf(`
      ##Oak Lane Dental
      Your next appointment

      Patient       Jo Reed
      Last visit    4 Jan
      Date          Fri 22 Jan
      Time          2.15pm

      Please bring your insurance card.

      Mon-Fri 8am-5pm

      Closed Sundays`);
    expect(slotsOf(result)).toEqual(['2027-01-22 14:15 Oak Lane Dental appointment']);
    expect(result.reading.items[0].prep).toEqual(['Bring your insurance card']);
  });

  test('keeps a window of time, and drops the date that it was moved from', () => {
    expect(
      read(`
      ##Gas Safety Check
      Postponed from 12 January

      #Tuesday 19 January
      #between 8am and 1pm`),
    ).toEqual(['2027-01-19 08:00 +300 Gas Safety Check']);
  });

  test('passes over a row of weekdays to tick', () => {
    expect(
      read(`
      ##Harlan Pediatrics
      MON   TUE   WED   THU   FRI
      March 3 at 10:15 AM`),
    ).toEqual(['2027-03-03 10:15 Harlan Pediatrics']);
  });

  test('pairs captions with the values under them on a boarding pass', () => {
    expect(
      read(`
      FLIGHT      FROM        TO
      #SK 208     #DENVER     #SEATTLE

      DATE        BOARDING    DEPARTS
      #09MAR27    #14:05      #14:40`),
    ).toEqual(['2027-03-09 14:40 Flight SK 208 to Seattle']);
  });

  test('counts a date once when the stub repeats it', () => {
    expect(
      read(`
      ##Swan Lake                 ADMIT ONE
      Sat 12 June 2027 7:30pm     12/06/27
      Sold 03/01/2027 12:14`),
    ).toEqual(['2027-06-12 19:30 Swan Lake']);
  });

  test('gives each date of a programme the name over it', () => {
    expect(
      read(`
      ###At the Library

      #Story Time
      Tuesday 2 Feb, 10:30am

      #Lego Club
      Thursday 11 Feb, 4-5pm`),
    ).toEqual(['2027-02-02 10:30 Story Time', '2027-02-11 16:00 +60 Lego Club']);
  });
});

describe('a letter', () => {
  test('is read a column at a time, and its date of issue is no item', () => {
    expect(
      read(`
                    ##The Hillside Herald
                    6 January 2027

      Our swimming gala will be held     The spring concert takes place
      on Friday 19 February at           on Wednesday 24 February from
      9:30am in the town pool.           5pm to 7pm in the main hall.`),
    ).toEqual([
      expect.stringMatching(/^2027-02-19 09:30 Swimming gala/),
      expect.stringMatching(/^2027-02-24 17:00 \+120 Spring concert/),
    ]);
  });

  test('joins a date that is set apart to its subject and its list of things to bring', () => {
    const result = resultOf(`
      Dear parents,

      Re: Castle visit

      Date: Wednesday 10 February
      Depart school: 9am
      Return to school: 3pm

      Your child will need to bring:
      - a packed lunch
      - a raincoat`);
    expect(slotsOf(result)).toEqual(['2027-02-10 09:00 +360 Castle visit']);
    expect(result.reading.items[0].prep).toEqual(['Bring a packed lunch', 'Bring a raincoat']);
  });

  test('gives each line of a timetable the day that introduces it', () => {
    expect(
      read(`
      Hi all,

      Here is the plan for Friday 15 January:

      9:00 AM Strategy review
      2:00 PM Bowling

      Thanks,`),
    ).toEqual(['2027-01-15 09:00 Strategy review', '2027-01-15 14:00 Bowling']);
  });

  test('takes no plan from the older mail that it quotes', () => {
    expect(
      read(`
      The budget review is on Thursday 14 January at 10.30am.

      From: Owen Platt
      Sent: 4 January 2027 16:10
      Subject: Budget

      Are you free Tuesday at 2?`),
    ).toEqual(['2027-01-14 10:30 Budget review']);
  });

  test('counts "tomorrow" from the day that the open mail was sent, and leaves other mail out', () => {
    expect(
      read(`
      Inbox     Sale ends Sunday     #Boiler service
      Drafts    Lunch Friday 1pm     sam@heat.example      6 Jan 2027, 17:18

                                     Hello Jo,

                                     Your boiler service is tomorrow at 3pm.`),
    ).toEqual(['2027-01-07 15:00 Boiler service']);
  });
});

test('a date in one sentence survives opening hours in the next', () => {
  expect(read('Dear Sam,\n\nPlease collect your glasses by 14 January. Opening hours: 9am-5pm.')).toEqual([
    expect.stringMatching(/^2027-01-14 Collect/),
  ]);
});

test('a list that starts with a time is not a status bar', () => {
  expect(read('11:30 vet\nbuy milk')).toEqual(['2027-01-07 11:30 Vet', '2027-01-07 Buy milk']);
});

describe('a chat', () => {
  test('loses its status bar and stamps, and keeps who spoke and when', () => {
    const { text } = resultOf(`
      9:41                            5G 82%

      Saskia

                    Yesterday

      Shall we have dinner tomorrow at
      6:30
                                 18:02

                     Yes, see you then 18:05

      Message`);
    expect(text).toBe('Sent: Yesterday\nSaskia: Shall we have dinner tomorrow at 6:30\nMe: Yes, see you then');
  });

  test('is known by its dividers when only one side writes', () => {
    const { text } = resultOf(`
      9:41                            5G 82%

      Oakfield

               Mon 4 Jan at 10:02

      Your eye test is on Friday at 3pm.`);
    expect(text).toBe('Sent: Mon 4 Jan at 10:02\nOakfield: Your eye test is on Friday at 3pm.');
  });

  test('takes a name and a time over a message as its sender', () => {
    const { text } = resultOf(`
      11:08                           5G 82%

      launch-team

      Ana Rusk 10:14 AM
      Design review tomorrow at 2pm
      Dov Pell 10:52 AM
      Thanks, I will be there`);
    expect(text).toBe('Ana Rusk: Design review tomorrow at 2pm\nDov Pell: Thanks, I will be there');
  });
});

describe('jottings', () => {
  test('give one item for each sticky note', () => {
    expect(
      read(`
      Call bank
      Friday         Oil change
      10am           Jan 19
                     4:15pm`),
    ).toEqual(['2027-01-08 10:00 Call bank', '2027-01-19 16:15 Oil change']);
  });

  test('are not taken for a price list', () => {
    expect(read('dentist 3.30\npiano lesson 4.45\nyoga 6.15')).toEqual([
      '2027-01-07 15:30 Dentist',
      '2027-01-07 16:45 Piano lesson',
      '2027-01-07 18:15 Yoga',
    ]);
  });

  test('keep the lists under two days apart, undated lines included', () => {
    expect(
      read(`
      Saturday          Sunday

      swimming 9am      lunch 1pm

      haircut 2pm       wash the car`),
    ).toEqual([
      '2027-01-09 09:00 Swimming',
      '2027-01-09 14:00 Haircut',
      '2027-01-10 13:00 Lunch',
      '2027-01-10 Wash the car',
    ]);
  });
});

test.each([
  ['a receipt', '#Corner Shop\n05/01/2027 17:42\nMilk     3.15\nEggs     4.30\nTotal    7.45'],
  ['a menu', '##The Kettle\nSoup            6.30\nSunday roast    14.50\nTea             2.15'],
  ['opening hours', '##Store hours\nMon-Fri     9am-8pm\nSaturday    10am-6pm'],
  ['a certificate', '##Swimming Award\nMia Ford\n12 December 2026'],
  ['a business card', '##April Mayfield\nArchitect\n330 March Street\napril@mayfield.example'],
])('%s gives nothing', (_, drawing) => {
  expect(read(drawing)).toEqual([]);
});

test('a bill gives only the day that it is due', () => {
  expect(
    read(`
    ##Metro Water

    Statement date    4 Jan 2027
    Last payment      18 Dec 2026
    Amount due        64.75
    Due date          26 Jan 2027`),
  ).toEqual([expect.stringMatching(/^2027-01-26 Metro Water/)]);
});
