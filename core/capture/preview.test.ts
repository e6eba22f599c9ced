import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { readText } from '../reading/read-text';
import { EMPTY_DRAFT, withPhotoReading, withRowEdit, withText } from './draft';
import { takeOtherReading } from './other-reading';
import { previewOf } from './preview';

const read = (text) => readText(text, { now: NOW, zone: ZONE, locale: 'en-GB' });
const draftOf = (text) => ({ ...EMPTY_DRAFT, text });
const preview = (draft, planned = []) => previewOf(draft, read, diaryWith(planned), TODAY);
const included = (draft, planned) =>
  preview(draft, planned)
    .rows.filter((row) => row.isIncluded)
    .map(({ item }) => `${item.title} ${item.date} ${item.start}`);
const edited = (draft, index, change) => withRowEdit(draft, preview(draft).rows[index].anchor, change);

test('rows conflict with the plan and with each other', () => {
  const { rows } = preview(draftOf('Piano Tue 3pm\nHaircut Tue 3:30pm\nGym Tue 6pm'), [
    anItem('Dentist', '2027-01-12 16:15'),
  ]);
  expect(rows.map((row) => row.conflicts.map(({ title }) => title))).toEqual([['Haircut'], ['Piano', 'Dentist'], []]);
});

test('a row that is left out conflicts with nothing', () => {
  const draft = edited(draftOf('Piano Tue 3pm\nHaircut Tue 3:30pm'), 0, { included: false });
  expect(preview(draft).rows.flatMap((row) => row.conflicts)).toEqual([]);
});

test('what is already planned is left out until the user includes it', () => {
  const planned = [anItem('piano', '2027-01-12 15:00')];
  const draft = draftOf('Piano Tue 3pm\nPiano Wed 3pm');
  expect(preview(draft, planned).rows.map((row) => row.alreadyIn)).toEqual(['plan', null]);
  expect(included(draft, planned)).toEqual(['Piano 2027-01-13 15:00']);
  expect(included(edited(draft, 0, { included: true }), planned)).toHaveLength(2);
});

describe('a renamed row keeps its name', () => {
  const renamed = edited(draftOf('Piano Tue 3pm'), 0, { patch: { title: 'Cello' } });
  test.each([
    ['typing above', 'Gym Mon 6pm\nPiano Tue 3pm', ['Gym 2027-01-11 18:00', 'Cello 2027-01-12 15:00']],
    ['typing below', 'Piano Tue 3pm\nGym Wed 6pm', ['Cello 2027-01-12 15:00', 'Gym 2027-01-13 18:00']],
    ['a like line above', 'Piano Mon 3pm\nPiano Tue 3pm', ['Piano 2027-01-11 15:00', 'Cello 2027-01-12 15:00']],
    [
      'text on both sides',
      'Gym Mon 6pm\nPiano Tue 3pm\nRun Wed 7am',
      ['Gym 2027-01-11 18:00', 'Cello 2027-01-12 15:00', 'Run 2027-01-13 07:00'],
    ],
    ['a retyped time', 'Piano Tue 4pm', ['Cello 2027-01-12 16:00']],
  ])('after %s', (_, text, expected) => expect(included(withText(renamed, text))).toEqual(expected));

  test('but lends it to no other text', () => {
    expect(included(withText(renamed, 'Vet Fri 9am'))).toEqual(['Vet 2027-01-08 09:00']);
    expect(included(withText(renamed, 'Vet Tue 3pm'))).toEqual(['Vet 2027-01-12 15:00']);
  });
});

test('deleting a dropped line does not drop the like line that takes its place', () => {
  const dropped = edited(draftOf('Swimming lesson Mon 6pm\nSwimming lesson Tue 6pm'), 0, { included: false });
  expect(included(withText(dropped, 'Swimming lesson Tue 6pm'))).toEqual(['Swimming lesson 2027-01-12 18:00']);
});

test('one occurrence of a repeat can be dropped', () => {
  const draft = edited(draftOf('Yoga every Tue 6pm'), 1, { included: false });
  expect(included(draft)).toEqual(
    ['12', '26'].map((day) => `Yoga 2027-01-${day} 18:00`).concat('Yoga 2027-02-02 18:00'),
  );
});

test('a dropped occurrence passes to no other when its day is deleted', () => {
  const dropped = edited(draftOf('Swimming Mon, Wed and Fri at 5pm'), 1, { included: false });
  expect(included(dropped)).toHaveLength(2);
  expect(included(withText(dropped, 'Swimming Thu and Fri at 5pm'))).toHaveLength(2);
});

test('a time retyped after an edit wins over it', () => {
  const moved = edited(draftOf('Dentist Tuesday 3pm'), 0, { patch: { start: '16:00', title: 'Hygienist' } });
  expect(included(withText(moved, 'Dentist Wednesday 3pm'))).toEqual(['Hygienist 2027-01-13 16:00']);
  expect(included(withText(moved, 'Dentist Tuesday 5pm'))).toEqual(['Hygienist 2027-01-12 17:00']);
});

test('a leftover becomes an item', () => {
  const draft = draftOf('Hi all,\n\nThe concert is on Friday at 6pm. Thanks for your patience.');
  const leftover = preview(draft).leftovers.find(({ words }) => words.startsWith('Thanks'));
  const after = preview(withRowEdit(draft, leftover.anchor, { included: true }));
  expect(after.rows[0].item).toMatchObject({
    title: expect.stringContaining('Thanks for your patience'),
    date: TODAY,
    start: null,
  });
  expect(after.leftovers).not.toContainEqual(leftover);
});

test('a supplied reading stands beside typed lines, until its own text changes', () => {
  const text = 'Recital Fri 6pm';
  const { reading } = read(text);
  const supplied = {
    text,
    parser: 'cloud',
    reading: { ...reading, items: [{ ...reading.items[0], title: 'Winter recital' }] },
  };
  const draft = { ...draftOf(`Gym Mon 6pm\n\n${text}`), supplied };
  expect(preview(draft).rows.map(({ item, words }) => [item.title, words])).toEqual([
    ['Winter recital', text],
    ['Gym', 'Gym Mon 6pm'],
  ]);
  expect(preview(withText(draft, `${draft.text}-8pm`))).toMatchObject({
    parser: 'on_device_local',
    rows: [{ item: { title: 'Recital', durationMin: 120 } }, {}],
  });
});

test('taking one doubt’s other reading leaves the next doubt about its own part', () => {
  const day = { kind: 'day', reason: 'Which Friday?', other: { date: '2027-01-08', start: '18:15' } };
  const hour = { kind: 'hour', reason: 'Morning or evening?', other: { date: '2027-01-15', start: '06:15' } };
  expect(takeOtherReading({ date: '2027-01-15', start: '18:15', doubts: [day, hour] }, day)).toEqual({
    date: '2027-01-08',
    doubts: [{ ...hour, other: { date: '2027-01-08', start: '06:15' } }],
  });
});

test('past a limit there are no rows, and the limit is named', () => {
  expect(preview(draftOf('a'.repeat(100_001)))).toMatchObject({ pastLimit: 'captureChars', rows: [] });
});

test('a photo’s doubt outlasts a second photo and other corrections, and goes when its own words change', () => {
  const doubts = [{ kind: 'shakyDigits', reason: 'The time was hard to make out.', other: null }];
  const photoOf = (text) => {
    const { reading } = read(text);
    return { text, parser: 'cloud', reading: { ...reading, items: [{ ...reading.items[0], doubts }] } };
  };
  const doubted = (draft) => preview(draft).rows.flatMap(({ item }) => (item.doubts.length > 0 ? item.title : []));
  const draft = ['Recital Fri 6pm', 'Trip Tue 9:30am'].map(photoOf).reduce(withPhotoReading, draftOf('Gym Mon 6pm'));
  expect(doubted(draft)).toEqual(['Recital', 'Trip']);
  expect(doubted(withText(draft, draft.text.replace('9:30', '8:30')))).toEqual(['Recital']);
});
