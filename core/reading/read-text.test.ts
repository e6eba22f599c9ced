import fc from 'fast-check';
import { contextAt } from '@/dev/case-protocol';
import { clocks, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { itemsIn } from '@/test/support/reading';
import { LIMITS } from '../model/limits';
import { readingSchema } from '../model/reading';
import { overlaps } from '../schedule/period';
import { readText } from './read-text';

const WORDS =
  `Dentist|call Zed|Zed|party|bring|a hat|please|cancelled|moved|from|to|and|then|or|at|on|by|for|every|next|until|not|is|the|
  Monday|Fri|tomorrow|tonight|week|month|May|31 Feb|29th|3/4|2027-03-28|31/12/2199|Easter|in 999 years|999 days|0|5|12|24|60|1530|2.30|
  01:30|9pm|noon|midnight|half|quarter to|0 min|90 hours|ET|UTC+99|daily|all day|x0|Subject:|Date:|From: a@example.com|wrote:|Regards,|
  https://example.com/a|😀|é|会议|𝐁𝐢𝐠|\u200b|"|(|)|>|- |[x]|✅|*|#`.split(/\|\s*/);
const GAPS = [' ', ' ', ' ', ' ', ' ', '', ', ', '. ', '; ', ': ', '-', '?', '\n', '\n\n', '\r\n', '\t', ' | ', '   '];

const jumbles = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(...GAPS)), { maxLength: 30, size: 'max' })
  .map((pairs) => pairs.flat().join(''));
const texts = fc.oneof(
  { arbitrary: jumbles, weight: 5 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 80 }), weight: 1 },
);
const contexts = fc
  .tuple(zonedDays, clocks, fc.constantFrom('en-GB', 'en-US', 'de-DE', 'ar-EG'))
  .map(([{ day, zone }, clock, locale]) => contextAt(`${day}T${clock}`, zone, locale));
const FUZZ = { ...SEEDED, numRuns: 400 };
const context = contextAt('2027-01-07T10:00', 'Europe/London', 'en-GB');

test('any text gives a reading that fits the schema, with spans inside the text', () => {
  fc.assert(
    fc.property(texts, contexts, (text, anyContext) => {
      const result = readText(text, anyContext);
      fc.pre(result.ok);
      const { items, leftovers } = readingSchema.parse(result.reading);
      const spans = [...leftovers, ...items.flatMap(({ source }) => source)];
      expect(spans.filter(({ start, end }) => start >= end || end > text.length)).toEqual([]);
      expect(items.flatMap(({ title, prep }) => [title, ...prep]).join()).not.toMatch(/[\0-\x1f]/);
    }),
    FUZZ,
  );
});

test('no line is dropped: each gives something or is left over, and no leftover was used', () => {
  fc.assert(
    fc.property(jumbles, (text) => {
      const result = readText(text, context);
      fc.pre(result.ok);
      const { items, changes, questions, leftovers } = result.reading;
      const used = [...items, ...changes, ...questions].flatMap(({ source }) => source);
      for (const { 0: line, index: start } of text.matchAll(/^.*(?:Dentist|party|Monday|tomorrow|Zed|hat).*$/gm)) {
        expect([...used, ...leftovers].some((span) => overlaps(span, { start, end: start + line.length }))).toBe(true);
      }
      expect(leftovers.filter((leftover) => used.some((span) => overlaps(span, leftover)))).toEqual([]);
    }),
    FUZZ,
  );
});

describe('the way that a text was typed or saved changes nothing', () => {
  const text =
    "Hi all,\nNoor's party is on Saturday 9 January, 2-4pm. Please bring socks.\nDon't forget to pay the deposit by Friday.";
  const expected = ["noor's party: sat 9 jan 14:00, 120 min (bring socks)", 'pay the deposit: fri 8 jan'];

  test.each([
    ['as it is', text],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\ufeff${text}`],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['doubled spaces', text.replaceAll(' ', '  ')],
    ['zero-width spaces', [...text].join('\u200b')],
    ['smart quotes and dashes', text.replaceAll("'", '’').replaceAll('-', '–')],
    ['emoji', text.replaceAll('\n', ' 🎉\n🎈 ').replace('Saturday', '👨‍👩‍👧 Saturday')],
    ['bold marks', text.replace('Saturday 9 January', '*Saturday 9 January*')],
    ['a tick as decoration', text.replace('socks.', 'socks. ✅')],
    ['colour codes and tags', text.replace('party', '\x1b[32m<b>party</b>\x1b[0m')],
    ['wide digits', text.replace('2-4', '２-４')],
    ['capitals', text.toUpperCase()],
    ['no capitals', text.toLowerCase()],
  ])('%s', (_, variant) => {
    expect(itemsIn(variant).map((item) => item.toLowerCase())).toEqual(expected);
  });
});

describe('limits', () => {
  const jobs = (count) => Array.from({ length: count }, (_, number) => `Water bed B${number}`).join('\n');

  test('too many characters', () => {
    expect(readText('a'.repeat(LIMITS.captureChars), context).ok).toBe(true);
    expect(readText('a'.repeat(LIMITS.captureChars + 1), context)).toEqual({ ok: false, limit: 'captureChars' });
  });

  test('too many items', () => {
    expect(itemsIn(jobs(LIMITS.captureItems))).toHaveLength(LIMITS.captureItems);
    for (const text of [jobs(LIMITS.captureItems + 1), jobs(5000)]) {
      expect(readText(text, context)).toEqual({ ok: false, limit: 'captureItems' });
    }
  });
});
