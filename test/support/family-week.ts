import { anItem, aPrep, aRecord, TODAY } from './records';

const swimming = anItem('Swimming lesson', `${TODAY} 16:30`, { durationMin: 45 });
const running = aRecord({ name: 'Running', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: 0 });

export const FAMILY_WEEK = {
  items: [
    anItem('Return the library books', '2027-01-05'),
    anItem('Workshop', '2027-01-05 09:00', { durationMin: 420, status: 'done' }),
    anItem('Piano', '2027-01-06 17:00', { status: 'done' }),
    anItem('School run', `${TODAY} 08:15`, { durationMin: 30, status: 'done' }),
    anItem('Budget review', `${TODAY} 11:00`, { durationMin: 90 }),
    anItem('Call the plumber', `${TODAY} 12:00`, { durationMin: 30 }),
    swimming,
    anItem('Buy a birthday present', TODAY),
    anItem('Dentist', '2027-01-08 09:15'),
    anItem('Quarterly planning with the whole regional operations team', '2027-01-08 13:00', { durationMin: 180 }),
    anItem('Football match', '2027-01-09 10:00', { durationMin: 120 }),
    anItem('Grandma’s birthday', '2027-01-10', { allDay: true }),
    anItem('Conference', '2027-01-20 08:00', { durationMin: 630 }),
  ],
  preps: [aPrep(swimming, 'Pack goggles')],
  plans: [running],
  sessions: [aRecord({ planId: running.id, date: '2027-01-05', minutes: 30, itemId: null })],
};
