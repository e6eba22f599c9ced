import { planWith } from '@/test/support/plan-with';
import { anItem, aPrep, aRecord, aSeries, entriesOf, TODAY, ZONE } from '@/test/support/records';
import { cardOf, catalogueOf, searchedIdOf, searchedMessageOf } from './catalogue';
import { termsOf } from './fold';
import { excerptOf, search, splitAtTerms } from './search';

function found(records, query) {
  const [plan, entries, terms] = [planWith(records), entriesOf(records), termsOf(query)];
  const ids = [...new Set(entries.flatMap((entry) => searchedIdOf(entry) ?? []))];
  const catalogue = catalogueOf(
    ids.flatMap((id) => cardOf(plan, id, TODAY, ZONE) ?? []),
    entries.flatMap((entry) => searchedMessageOf(entry) ?? []),
  );
  return search(catalogue, terms).map((card) =>
    [card.listed.title, card.day, ...Object.values(excerptOf(card, terms) ?? {})].join(' | '),
  );
}

test.each([
  ['Café with Zoë', 'ZOE cafe'],
  ['Cafe', 'café'],
  ['Cafe\u0301 Nero', 'café n'],
  ['Straße in Łódź with Søren', 'strasse lodz soren'],
  ['İstanbul', 'istanbul'],
  ['Mum’s birthday', "mum's"],
  ['C++ (part 2)', '++ (part'],
  ['歯医者の予約', '予約'],
])('“%s” is found by “%s”', (title, query) => {
  expect(found({ items: [anItem(title, TODAY), anItem('Other', TODAY)] }, query)).toEqual([`${title} | ${TODAY}`]);
});

test.each(['', '   ', '.*', 'dentist vet'])('“%s” finds nothing', (query) => {
  expect(found({ items: [anItem('Dentist', TODAY)] }, query)).toEqual([]);
});

test('coming items are first, soonest first, and then past ones, latest first', () => {
  const days = ['2026-03-01', '2027-02-01', '2027-01-06', TODAY];
  const away = anItem('Swim camp', '2027-01-02', {
    allDay: true,
    span: { lastDay: TODAY, arrival: null, leaving: null },
  });
  const lines = found({ items: [...days.map((day) => anItem('Swim', day)), away] }, 'swim');
  expect(lines.map((line) => line.slice(-10))).toEqual(['2027-01-02', TODAY, '2027-02-01', '2027-01-06', '2026-03-01']);
});

test('places, notes and prep are found, and shown', () => {
  const party = anItem('Party', TODAY, { place: 'Jump Zone, Leeds', notes: 'Ref 88213' });
  const records = { items: [party], preps: [aPrep(party, 'Grip socks')] };
  expect(['leeds', '882', 'party socks'].flatMap((query) => found(records, query))).toEqual([
    `Party | ${TODAY} | Place | Jump Zone, Leeds`,
    `Party | ${TODAY} | Notes | Ref 88213`,
    `Party | ${TODAY} | Prep | Grip socks`,
  ]);
});

test('a series is found once, at its next day, and an occurrence by its own words', () => {
  const piano = aSeries('Piano', '2026-09-07 16:00', 'FREQ=WEEKLY');
  const own = (day, fields) => aRecord({ id: `${piano.id}_${day}`, status: 'planned', changes: {}, ...fields });
  const occurrences = [
    own('2027-01-11', { status: 'removed' }),
    own('2027-03-01', { changes: { title: 'Piano exam' } }),
  ];
  expect(found({ items: [piano], occurrences }, 'piano')).toEqual(['Piano | 2027-01-18']);
  expect(found({ items: [piano], occurrences }, 'exam')).toEqual(['Piano exam | 2027-03-01']);
});

test('words that are only in a message find the item that was read from nearest to them', () => {
  const rawText = 'Disco on Friday. Museum trip on Monday. The coach leaves from the side gate.';
  const capture = aRecord({ rawText, status: 'succeeded', itemIds: [], createdAt: 0 });
  const items = [
    anItem('Disco', '2027-01-08', { captureId: capture.id, sourceSpans: '0-16' }),
    anItem('Museum trip', '2027-01-11', { captureId: capture.id, sourceSpans: '17-39' }),
  ];
  expect(found({ items, captures: [capture] }, 'gate')).toEqual([
    'Museum trip | 2027-01-11 | Message | …leaves from the side gate.',
  ]);
  expect(found({ items, captures: [capture] }, 'day')).toHaveLength(2);
  expect(found({ items, captures: [capture] }, 'disco')).toEqual(['Disco | 2027-01-08']);
});

test('marking keeps every character', () => {
  expect(splitAtTerms('Tea at  Zoë’s <b>', ['zoe'])).toEqual(['Tea at  ', 'Zoë’s', ' <b>']);
});
