import { readText } from '@/core/reading/read-text';
import { CONTEXT } from '@/test/support/file-readers';
import { drawnPage } from '@/test/support/pages';
import { readPages } from '../read-pages';
import { withLayoutDoubts } from './guessed-layout';

/** The page's own doubt about the item with this title, had the layout been misread as `text`. */
function doubtAbout(title, drawing, text) {
  const items = readText(text, CONTEXT).reading.items.map((item) =>
    item.title === title ? { ...item, doubts: [] } : item,
  );
  const [doubt] = withLayoutDoubts(items, text, [drawnPage(drawing)], CONTEXT).find(
    (item) => item.title === title,
  ).doubts;
  return [doubt?.kind, doubt?.other?.date, doubt?.other?.start].filter(Boolean).join(' ');
}

test.each([
  ['unused-date 2027-03-05 19:00', 'Quiz night', 'Quiz night\n5 March\n7pm', 'Quiz night | 7pm'],
  ['unused-time 2027-03-05 08:30', 'Eye test', 'Eye test\n5 March\nTime: 8.30am', 'Eye test | 5 March'],
  ['unused-time 2027-01-08 19:45', 'Cinema', 'Cinema tomorrow\n09:12\n19:45\n09:14', 'Cinema tomorrow'],
  ['no-day-found', 'Yoga', 'Yoga\n6pm', 'Yoga | 6pm'],
  ['no-date-found', 'Choir', 'March 2027\nMon\nChoir 4pm', 'Choir | Mon 4pm'],
  ['number-in-title', '12 Disco', 'Fri\n12 Disco 6pm', '12 Disco | Fri 6pm'],
  [
    'maybe-stamp 2027-01-08',
    'Send the slides',
    'Send the slides by Friday\n9:41 AM',
    'Send the slides by Friday 9:41 AM',
  ],
  ['maybe-price', 'Toastie', 'Soup  6.30\nToastie  7.45', 'Soup | 6.30\nToastie | 7.45'],
  ['maybe-hours', 'Bean There', 'Bean There\nSaturday 7am - 2pm', 'Bean There | Saturday 7am - 2pm'],
  [
    'small-print',
    'Walk-ins',
    '##Haircut 26 Jan 5pm\nWalk-ins Saturday 9am',
    'Haircut 26 Jan 5pm\nWalk-ins Saturday 9am',
  ],
  ['maybe-no-plan', 'High tide', 'High tide\nSunday 4pm', 'High tide | Sunday 4pm'],
  [
    'maybe-heading 2027-01-16 17:30',
    'Zoo Lights',
    '##Zoo Lights\nFamily visit 16 Jan 17:30',
    'Zoo Lights\nFamily visit 16 Jan 17:30',
  ],
  ['unclear-page', 'Lunch', 'Standup today 9am\nLunch Friday 1pm', 'Standup today 9am\nLunch Friday 1pm'],
])('a misread page raises %s', (doubt, title, drawing, text) => {
  expect(doubtAbout(title, drawing, text)).toBe(doubt);
});

test.each([
  ['poster', '##Barn Dance\nFri 5 March\nDoors 6.30pm, starts 7pm\nBook by 26 February'],
  ['card', '##Oak Dental\nYour next appointment\nTue 26 Jan, 3.40pm\nOpening hours Mon-Fri 8am-6pm'],
  [
    'letter',
    '5 January 2027\nDear parents,\nThe concert is on 12 February at 2pm.\nPlease return the slip by 29 January.',
  ],
  ['table', 'Date      Event         Time\n2 Feb     Geography     9:00\n4 Feb     Dodgeball     13:15'],
  ['list', 'To do\n- milk\n- call the bank\n- dentist Friday 3pm'],
])('a clean %s stays unmarked', (_, drawing) => {
  const { items } = readPages([drawnPage(drawing)], CONTEXT).reading;
  expect(items).not.toEqual([]);
  expect(items.flatMap(({ doubts }) => doubts)).toEqual([]);
});
