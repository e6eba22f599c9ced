import { NOW, ZONE } from '@/test/support/records';
import { readingSchema } from '../../model/reading';
import { readPage } from '../../reading/read-text';
import { decodePage, webPageOf } from '.';

const CONTEXT = { now: NOW, zone: ZONE, locale: 'en-GB' };

const pageText = (html) => webPageOf(html, CONTEXT).text;

function readingOf(html) {
  const page = webPageOf(html, CONTEXT);
  return readingSchema.parse(page.reading ?? readPage(page, CONTEXT).reading);
}

const itemsIn = (html) => readingOf(html).items.map(({ title, date, start }) => [title, date, start]);
const data = (value) =>
  `<script type="application/ld+json">${JSON.stringify(value)}</script><p>Box office open Monday 9am</p>`;
const CONCERT = { '@type': 'MusicEvent', name: 'Spring concert', startDate: '2027-03-12T18:00' };

test('menus, scripts and struck-out words are left out', () => {
  const html = `<html><head><title>Oak School</title><style>p { color: red }</style></head><body>
    <header>Open Monday 8am</header><nav><a href="/">Book a visit</a></nav>
    <p>Mum&rsquo;s &amp; Dad&rsquo;s <a href="/quiz">quiz</a> is on <s>Monday</s> Friday.</p>
    <script>remind('Saturday 9am')</script><footer>Call us today</footer></body></html>`;
  expect(pageText(html)).toBe('Mum’s & Dad’s quiz is on Friday.');
});

test('where a page marks its main part, only that is read', () => {
  expect(pageText('<body><div>Accept cookies</div><main role="main"><p>Concert</p></main></body>')).toBe('Concert');
});

test.each([
  [
    'a table',
    '<table><tr><th>Date</th><th>Time</th><th>Event</th></tr>\n<tr>\n<td>12 March</td>\n<td>6pm</td>\n<td>Spring concert</td></tr></table>',
  ],
  [
    'a table of paragraphs',
    '<table><tr><td><p>12 March</p></td><td><p>6pm</p></td><td><div>Spring concert</div></td></tr></table>',
  ],
  ['a heading', '<h1>Spring concert</h1><p>12 March, 6pm</p>'],
  ['a list', '<ul><li>Spring concert, 12&nbsp;March at 6pm</li></ul>'],
  ['a list of terms', '<h1>Spring concert</h1><dl><dt>Date</dt><dd>12 March</dd><dt>Time:</dt><dd>6pm</dd></dl>'],
  [
    'adjacent spans',
    '<h1>Spring concert</h1><p><span>Fri</span><span>12</span><span>Mar</span><span>2027</span><span>6</span><small>pm</small></p>',
  ],
  ['a badge', '<article><div><div>12</div><div>Mar</div></div><h2>Spring concert</h2><p>6pm</p></article>'],
  [
    'a panel beside the main part',
    '<header><h1>Spring concert</h1></header><main><p>Our choirs sing.</p></main><aside><p>12<sup>th</sup> March, 6pm</p></aside><aside><a href="/">Quiz, 3 April 7pm</a></aside>',
  ],
  ['JSON-LD', data({ '@graph': [{ '@type': 'WebSite', name: 'Oak School' }, CONCERT, CONCERT] })],
  [
    'data in another zone',
    data([
      { ...CONCERT, startDate: '2027-03-12T13:00:00-0500' },
      { ...CONCERT, startDate: '2026-03-12T18:00' },
    ]),
  ],
  [
    'microdata',
    '<div itemscope itemtype="https://schema.org/Event"><p itemprop="organizer" itemscope><b itemprop="name">PTA</b></p><a itemprop="url"><b itemprop="name">Spring concert</b></a><time itemprop="startDate" datetime="2027-03-12T18:00">soon</time></div>',
  ],
  [
    'words beside broken data',
    '<script type="application/ld+json">{"@type":</script><h1>Spring concert</h1><p>12 March, 6pm</p>',
  ],
])('an event in %s is read', (_, html) => {
  expect(itemsIn(html)).toEqual([['Spring concert', '2027-03-12', '18:00']]);
});

test("an event's data gives its exact name, length and place, and a span its days", () => {
  const location = { name: 'Town Hall', address: { streetAddress: '1 High St', addressLocality: 'Ely' } };
  const events = [
    { ...CONCERT, name: 'Saturday Night &amp; Sunday Morning', endDate: '2027-03-12T20:30', location },
    { '@type': ['Festival'], name: 'Folk weekend', startDate: '2027-07-09', endDate: '2027-07-11' },
  ];
  expect(readingOf(data(events)).items).toMatchObject([
    { title: 'Saturday Night & Sunday Morning', durationMin: 150, place: 'Town Hall, 1 High St, Ely' },
    { date: '2027-07-09', allDay: true, span: { lastDay: '2027-07-11' } },
  ]);
});

test('an event that its data calls off is a cancellation', () => {
  expect(readingOf(data({ ...CONCERT, eventStatus: 'https://schema.org/EventCancelled' }))).toMatchObject({
    items: [],
    changes: [{ kind: 'cancelled', title: 'Spring concert', was: { date: '2027-03-12' } }],
  });
});

test('a table keeps its empty and its spanning cells', () => {
  const html = '<table><tr><td rowspan="2">12 March<td><td>Quiz<tr><td>6pm<td>Concert</table>';
  expect(pageText(html)).toBe('12 March\t\tQuiz\n12 March\t6pm\tConcert');
});

test.each([
  ['its header', Buffer.from('Caf\xe9 \x96 \xa35', 'latin1'), 'ISO-8859-1'],
  ['a meta tag', Buffer.from('<meta charset=windows-1252>Caf\xe9 \x96 \xa35', 'latin1'), undefined],
  ['a byte-order mark', Buffer.from('\ufeffCafé – £5', 'utf16le'), 'utf-8'],
  ['nothing', Buffer.from('Café – £5'), undefined],
])('a page whose encoding is declared by %s is decoded', (_, bytes, charset) => {
  expect(pageText(decodePage(new Uint8Array(bytes), charset))).toBe('Café – £5');
});

test('tags that are never closed do not overflow the stack', () => {
  expect(pageText(`<p>Concert</p>${'<div>'.repeat(10_000)}`)).toContain('Concert');
});
