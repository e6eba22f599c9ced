import { readText } from '@/core/reading/read-text';
import { NOW, ZONE } from '@/test/support/records';

test.each([
  ['Yoga every Tuesday 6pm', { date: '2027-01-12', start: '18:00' }],
  ['Dentist in 3 days', { date: '2027-01-10' }],
  ['Call mum in 2 hours', { start: '12:00' }],
  ['Meeting tomorrow 3pm for 30 minutes', { durationMin: 30 }],
])('“%s” reads the same without what Hermes lacks', (text, slot) => {
  expect(readText(text, { now: NOW, zone: ZONE, locale: 'en-GB' }).reading.items[0]).toMatchObject(slot);
});
