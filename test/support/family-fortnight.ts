import { anItem, aSeries } from './records';

const WEEKDAYS = 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR';
const lasting = (durationMin, fields = {}) => ({ durationMin, ...fields });
const until = (lastDay, arrival = null, leaving = null) => ({
  kind: 'event',
  allDay: true,
  span: { lastDay, arrival, leaving },
});

/** From Monday 4 January to Wednesday 20 January. */
export const FAMILY_FORTNIGHT = [
  aSeries('School run', '2027-01-04 08:15', WEEKDAYS, lasting(30)),
  aSeries('Pick-up', '2027-01-04 15:15', WEEKDAYS, lasting(30)),
  aSeries('Piano', '2027-01-04 16:30', 'FREQ=WEEKLY', lasting(45)),
  aSeries('Swimming lesson', '2027-01-07 16:30', 'FREQ=WEEKLY', lasting(45, { place: 'Leisure centre' })),
  aSeries('Cubs', '2027-01-06 18:30', 'FREQ=WEEKLY', lasting(90)),
  aSeries('Football match', '2027-01-09 10:00', 'FREQ=WEEKLY', lasting(120)),
  aSeries('Bins out', '2027-01-05', 'FREQ=WEEKLY'),
  anItem('Grandma stays', '2027-01-08', until('2027-01-10', '17:00', '14:00')),
  anItem('Sam in Berlin', '2027-01-12', until('2027-01-15', '06:30')),
  anItem('Leo’s birthday', '2027-01-17', { kind: 'event', allDay: true }),
  anItem('Return the library books', '2027-01-05'),
  anItem('Buy a birthday present', '2027-01-07'),
  ...['Sign the trip form', 'Pay for school dinners', 'Book the MOT', 'Renew passports'].map((title) =>
    anItem(title, '2027-01-08'),
  ),
  anItem('Tax return', '2027-01-31'),
  anItem('Workshop', '2027-01-05 09:30', lasting(300, { status: 'done' })),
  anItem('Budget review', '2027-01-07 11:00', lasting(90)),
  anItem('Call the plumber', '2027-01-07 12:00', lasting(30)),
  anItem('Ring the bank', '2027-01-07 13:00', lasting(10)),
  anItem('Post the parcel', '2027-01-07 13:10', lasting(15)),
  anItem('Orthodontist appointment', '2027-01-08 09:30'),
  anItem('Quarterly planning with the whole regional operations team', '2027-01-08 12:00', lasting(180)),
  anItem('Dinner with Zoë and Tom', '2027-01-09 19:30', lasting(180)),
  anItem('Sunday lunch', '2027-01-10 12:00', lasting(90)),
  anItem('Airport taxi', '2027-01-06 04:45'),
  anItem('Night shift', '2027-01-18 22:00', lasting(480)),
  ...['Boiler service', 'Parcel slot', 'Call with Priya', 'Vet', 'Assembly'].map((title) =>
    anItem(title, '2027-01-13 10:00'),
  ),
  anItem('Parents’ evening', '2027-01-14 18:00', lasting(20)),
  anItem('Mia’s party', '2027-01-16 14:00', lasting(120, { place: 'Jump Zone, Kirkstall Road' })),
  anItem('Team sync', '2027-01-07 14:00', { status: 'proposal' }),
  anItem('Book club', '2027-01-08 20:00', { status: 'proposal' }),
];
