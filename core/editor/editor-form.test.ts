import { anItem, aPrep, ZONE } from '@/test/support/records';
import { editedItem, editingChanges, patchedForm, startEditing } from './editor-form';
import { errorsIn } from './item-form';

const planWith = (item, preps = []) => ({ find: () => item, prepsOf: () => preps });
const typed = (editing, patch) => ({ ...editing, form: { ...editing.form, ...patch } });
const dentist = anItem('Dentist', '2027-01-12 15:00');
const editing = startEditing(dentist, planWith(dentist), ZONE);

test.each([
  [{ title: '  ' }, 'title'],
  [{ title: 'a'.repeat(201) }, 'title'],
  [{ duration: '4' }, 'duration'],
  [{ duration: '1441' }, 'duration'],
  [{ duration: '1h' }, 'duration'],
  [{ nextPrep: 'a'.repeat(121) }, 'preps'],
])('%j is refused', (patch, field) => expect(Object.keys(errorsIn({ ...editing.form, ...patch }))).toEqual([field]));

test('a save keeps what changed elsewhere while the editor was open', () => {
  const moved = { ...anItem('Dentist', '2027-01-13 09:00'), id: dentist.id, status: 'done' };
  expect(editedItem(typed(editing, { title: 'Hygienist' }), planWith(moved), ZONE)).toEqual({
    ...moved,
    title: 'Hygienist',
  });
});

test('renaming an item in the repeated hour does not move it', () => {
  const late = anItem('Night feed', '2027-10-31', { start: Date.parse('2027-10-31T01:30Z'), durationMin: 20 });
  const renamed = typed(startEditing(late, planWith(late), ZONE), { title: 'Feed' });
  expect(editedItem(renamed, planWith(late), ZONE).start).toBe(late.start);
});

test('a prep task that was typed but not yet added is saved, and a removed one is deleted', () => {
  const [card, form] = [aPrep(dentist, 'Card', 0), aPrep(dentist, 'Form', 1)];
  const plan = planWith(dentist, [card, form]);
  const changed = typed(startEditing(dentist, plan, ZONE), { preps: [card], nextPrep: ' X-ray ' });
  const preps = editingChanges(changed, plan, ZONE, () => 'new');
  expect(preps.map(({ id, record }) => [id, record?.text])).toEqual([
    ['new', 'X-ray'],
    [form.id, undefined],
  ]);
});

test('deleting one prep task writes neither the next nor the item', () => {
  const [card, form] = [aPrep(dentist, 'Card', 0), aPrep(dentist, 'Form', 1)];
  const plan = planWith(dentist, [card, form]);
  const changed = typed(startEditing(dentist, plan, ZONE), { preps: [form] });
  expect(editingChanges(changed, plan, ZONE, () => 'new')).toMatchObject([{ id: card.id, record: null }]);
});

test('the default reminder comes and goes with the start, and a chosen one stays', () => {
  const untimed = { ...editing.form, start: null };
  const timed = patchedForm(untimed, { start: '09:00' }, 15);
  expect(timed.reminderOffsetMin).toBe(15);
  expect(patchedForm(timed, { allDay: true }, 15).reminderOffsetMin).toBeNull();
  expect(patchedForm(timed, { reminderOffsetMin: null }, 15).reminderOffsetMin).toBeNull();
  expect(patchedForm({ ...timed, reminderOffsetMin: 1440 }, { start: null }, 15).reminderOffsetMin).toBe(1440);
});
