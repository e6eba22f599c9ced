import { readFileSync } from 'node:fs';
import { itemsIn } from '@/test/support/reading';

const page = readFileSync(`${__dirname}/../../docs/reading.md`, 'utf8');
const examples = page
  .slice(0, page.indexOf('## Doubts'))
  .split('\n')
  .filter((line) => /^\| (?!You |---)/.test(line))
  .map((line) =>
    line
      .split('|')
      .slice(1, 3)
      .map((cell) => cell.trim().replaceAll('<br>', '\n')),
  );

test('the docs page has examples', () => {
  expect(examples.length).toBeGreaterThan(20);
});

test.each(examples)('the docs page is right about %j', (text, planned) => {
  expect(itemsIn(text).join('\n') || 'Nothing').toBe(planned);
});
