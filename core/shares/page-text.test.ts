import { NOW, ZONE } from '@/test/support/records';
import { readText } from '../reading/read-text';
import { pageText } from './page-text';

const itemsIn = (html) =>
  readText(pageText(html), { now: NOW, zone: ZONE, locale: 'en-GB' }).reading.items.map(({ title, date, start }) => [
    title,
    date,
    start,
  ]);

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
])('an event in %s is read', (_, html) => {
  expect(itemsIn(html)).toEqual([['Spring concert', '2027-03-12', '18:00']]);
});

test('tags that are never closed do not overflow the stack', () => {
  expect(pageText(`<p>Concert</p>${'<div>'.repeat(10_000)}`)).toContain('Concert');
});
