import { linkOfEvent } from '../calendars/event-text';
import { webAddressOf } from './addresses';
import { shortcutsOf } from './shortcuts';
import { linksIn } from './text-links';

test.each([
  ['Book at www.example.com/trip, or mail jo@example.org.', ['https://www.example.com/trip', 'mailto:jo@example.org']],
  ['RSVP to Sam on 07700 900123 by 3pm', ['tel:07700900123']],
  ['+44 (0)20 7946 0958 or (415) 555-0132', ['tel:+442079460958', 'tel:4155550132']],
  ['Call 555-0132 10am', ['tel:5550132']],
  ['Meeting ID: 012 3456 7890\nRef 0123456789\nCall by 12.01.2027, max 12.50', []],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com intent://scan', []],
])('%j links to %j', (text, addresses) => expect(linksIn(text).map(({ address }) => address)).toEqual(addresses));

test.each([
  [
    { place: '14 Elm Road', notes: 'Jo: 07700 900123' },
    { map: '14 Elm Road', call: 'tel:07700900123' },
  ],
  [{ link: 'https://us02web.zoom.us/j/123?pwd=a.1' }, { join: 'https://us02web.zoom.us/j/123?pwd=a.1' }],
  [{ place: 'https://meet.google.com/abc-defg-hij.' }, { join: 'https://meet.google.com/abc-defg-hij' }],
  [{ place: 'Online', link: 'https://example.com/room' }, { join: 'https://example.com/room' }],
  [{ place: 'Zoom' }, {}],
  [{ link: 'https://zoom.us.example.com/j/1' }, {}],
  [{ link: 'https://example.com/#https://zoom.us/j/1' }, {}],
])('%j offers %j', (details, shortcuts) => expect(shortcutsOf({ title: 'Party', ...details })).toEqual(shortcuts));

test('a typed link needs no https://, and nothing else passes for one', () =>
  expect([' example.com/a?b=1 ', 'see the letter', 'tel:123', '12.50'].map(webAddressOf)).toEqual([
    'https://example.com/a?b=1',
    null,
    null,
    null,
  ]));

test.each([
  'https://us02web.zoom.us/j/123?pwd=abc',
  'https://meet.goto.com/123',
  'https://teams.cloud.microsoft/meet/123',
])('an item and a calendar event both join by %s, and not by the help beside it', (address) => {
  const notes = `Local numbers: https://zoom.us/u/abc\nOptions: https://teams.microsoft.com/meetingOptions/\nJoin: ${address}`;
  expect([shortcutsOf({ title: 'Review', notes }).join, linkOfEvent('', notes)]).toEqual([address, address]);
});
