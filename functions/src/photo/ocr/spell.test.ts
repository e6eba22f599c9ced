import { spell } from './spell';

/** Sure characters, each followed by a pause; an object gives the chances at one unsure step. */
const seen = (...parts) =>
  parts
    .flatMap((part) => (typeof part === 'string' ? [...part].map((character) => ({ [character]: 1 })) : part))
    .flatMap((chances) => [chances, { '': 1 }])
    .map((chances) => Object.entries(chances).map(([character, chance]) => ({ character, chance })));

test.each([
  ['restores a faint space between words', seen('packed', { '': 0.99, ' ': 0.01 }, 'lunch'), 'packed lunch'],
  ['puts none inside a word', seen('to', { '': 0.99, ' ': 0.01 }, 'day'), 'today'],
  ['prefers a real word', seen('bi', { n: 0.8, r: 0.2 }, 'thday'), 'birthday'],
  ['prefers a possible time', seen('2.', { '': 0.9, 1: 0.1 }, '5pm'), '2.15pm'],
  ['keeps a clearly printed name', seen('Okafo', { r: 0.9, n: 0.1 }), 'Okafor'],
])('%s', (_, steps, text) => {
  expect(spell(steps)[0].text).toBe(text);
});

test('counts a character twice only across a pause', () => {
  const [one, pause] = seen('1');
  expect(spell([one, one])[0].text).toBe('1');
  expect(spell([one, pause, one])[0].text).toBe('11');
});
