import { randomUUID } from 'node:crypto';
import { Capturing } from '@/test/support/capturing';
import { anItem, aPrep, aSeries, NOW, ZONE } from '@/test/support/records';
import { editingChanges, itemEditOf } from '../editor/editing-changes';
import { startEditing } from '../editor/editor-form';
import { listedAfter } from '../schedule/outlook';
import { clashesOf, placingsOf, withoutItems } from '../schedule/placing';
import { removeThroughout } from './pieces';

const on = (box, day) => box.plan.itemsOn(`2027-${day}`, ZONE)[0];

function editingOf(box, day, patch) {
  const editing = startEditing(on(box, day), box.plan, ZONE);
  return { ...editing, form: { ...editing.form, ...(typeof patch === 'function' ? patch(editing.form) : patch) } };
}

const edit = (box, day, reach, patch) =>
  box.apply((plan) => editingChanges(editingOf(box, day, patch), plan, ZONE, randomUUID, reach));
const remove = (box, day, reach) => box.apply((plan) => removeThroughout(plan, on(box, day).id, reach));
const ruled = (change) => (form) => ({ repeat: { ...form.repeat, rule: change(form.repeat.rule) } });
const times = (box) => box.listing(45).map((line) => line.slice(0, 11));

/** Mondays at 16:30, and from 25 January at 17:30, without 1 February. */
function cutPiano(...others) {
  const piano = aSeries('Piano', '2027-01-11 16:30', 'FREQ=WEEKLY', { durationMin: 30 });
  const box = new Capturing({ items: [piano, ...others], preps: [aPrep(piano, 'Book'), aPrep(piano, 'Fee', 1)] });
  edit(box, '01-25', 'following', { start: '17:30' });
  remove(box, '02-01', 'one');
  return box;
}

const AS_CUT = ['01-11 16:30', '01-18 16:30', '01-25 17:30', '02-08 17:30', '02-15 17:30'];

test.each(['01-11', '02-08'])('a new title, length and prep for all, given on %s, reach both pieces', (day) => {
  const box = cutPiano();
  edit(box, day, 'all', ({ preps: [book] }) => ({
    title: 'Organ',
    duration: '45',
    preps: [{ ...book, text: 'Score' }],
    nextPrep: 'Shoes',
  }));
  expect(box.listing(45)).toEqual(AS_CUT.map((time) => `${time} Organ +Score +Shoes`));
  expect(['01-18', '02-15'].map((other) => on(box, other).durationMin)).toEqual([45, 45]);
});

test('"this and following" reaches the later pieces, and not the earlier', () => {
  const box = cutPiano();
  edit(box, '01-18', 'following', { start: '15:00' });
  expect(times(box)).toEqual(['01-11 16:30', '01-18 15:00', '01-25 15:00', '02-08 15:00', '02-15 15:00']);
  edit(box, '01-18', 'following', { date: '2027-01-20' });
  expect(times(box)).toEqual(['01-11 16:30', '01-20 15:00', '01-27 15:00', '02-10 15:00', '02-17 15:00']);
});

test('a piece that was moved to another weekday stays when the Mondays move', () => {
  const box = cutPiano();
  edit(box, '02-08', 'following', { date: '2027-02-11' });
  edit(box, '01-11', 'all', { date: '2027-01-12' });
  expect(times(box)).toEqual(['01-12 16:30', '01-19 16:30', '01-26 17:30', '02-11 17:30', '02-18 17:30']);
});

test.each([
  ['a later end', () => 'FREQ=WEEKLY;UNTIL=20270210', AS_CUT.slice(0, 4)],
  ['an earlier end', () => 'FREQ=WEEKLY;UNTIL=20270112', AS_CUT.slice(0, 1)],
  ['no end', () => 'FREQ=WEEKLY', AS_CUT],
  ['a new rhythm', (rule) => rule.replace('WEEKLY', 'WEEKLY;INTERVAL=4'), ['01-11 16:30', '02-08 17:30']],
])('%s, set on the first piece, is the whole series’', (_, change, expected) => {
  const box = cutPiano();
  edit(box, '01-11', 'all', ruled(change));
  expect(times(box)).toEqual(expected);
});

test('what stops repeating leaves no later piece', () => {
  const box = cutPiano();
  edit(box, '01-18', 'following', { repeat: null });
  expect(times(box)).toEqual(AS_CUT.slice(0, 2));
});

test.each([
  ['01-18', 'following', AS_CUT.slice(0, 1)],
  ['01-25', 'following', AS_CUT.slice(0, 2)],
  ['02-08', 'all', []],
])('deleting %s with "%s" covers the other pieces', (day, reach, expected) => {
  const box = cutPiano();
  remove(box, day, reach);
  expect(times(box)).toEqual(expected);
});

test.each([
  ['cancelled', {}, AS_CUT.slice(0, 1)],
  ['moved', { start: '18:00' }, ['01-11 16:30', '01-18 18:00', '01-25 18:00', '02-08 18:00', '02-15 18:00']],
])(
  'a message that it is %s from a day on reaches the later piece, and so does its undo',
  async (kind, becomes, expected) => {
    const box = cutPiano();
    const said = { kind, title: 'Piano', reach: 'following', was: { date: '2027-01-18' }, becomes };
    const captureId = await box.type('News of piano', { changes: [said] }).accept();
    expect(times(box)).toEqual(expected);
    edit(box, '01-11', 'all', { place: 'Hall' });
    box.undo(captureId);
    expect(times(box)).toEqual(AS_CUT);
  },
);

test('a move is checked for clashes in every piece, and never with the series itself', () => {
  const box = cutPiano(anItem('Vet', '2027-02-08 16:30'));
  const edited = itemEditOf(editingOf(box, '01-11', { start: '17:15' }), box.plan, ZONE, randomUUID, 'all');
  const diary = withoutItems(box.surroundings.diary, [{ ...on(box, '01-11'), reach: 'all' }]);
  const clashes = placingsOf(edited, box.plan).flatMap((piece) => clashesOf(diary, piece, NOW));
  expect(clashes.map(({ title }) => title)).toEqual(['Vet']);
});

test('"Coming up" lists it once', () => {
  const { plan, diary, today } = cutPiano().surroundings;
  expect([...listedAfter(plan, diary, today)]).toHaveLength(1);
});
