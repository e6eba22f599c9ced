import { randomUUID } from 'node:crypto';
import { Capturing, WORDING } from '@/test/support/capturing';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { copyContentOf } from '../calendars/copy';
import { editingChanges } from '../editor/editing-changes';
import { startEditing } from '../editor/editor-form';
import { writeCalendar } from '../ics/write-calendar';
import { toInstant } from '../time/zone';
import { describeWhen } from '../timeline/describe-when';
import { moveOf } from '../timeline/move';
import { gapsOn } from './gaps';
import { isOverdue, underWay } from './outlook';

const at = (clock) => toInstant(TODAY, clock, ZONE);
const EXPENSES = { title: 'Submit expenses', kind: 'task', date: TODAY, start: '14:00', isDeadline: true };
const typed = (records) => new Capturing(records).type('Submit expenses by 2pm', { items: [EXPENSES] });
const expensesIn = (box, day = TODAY) => box.on(day, EXPENSES.title);
const whenIn = (box, day) => describeWhen(expensesIn(box, day), WORDING, ZONE);

async function planned() {
  const box = typed();
  await box.accept();
  return box;
}

test('a deadline in the middle of a meeting is no clash, and takes nothing from the gaps', async () => {
  const box = typed({ items: [anItem('Lunch', `${TODAY} 13:30`)] });
  expect(await box.rows()).toEqual(['Submit expenses, Thu 7 Jan Due 14:00']);
  expect((await box.preview()).rows[0].fit).toBeNull();
  await box.accept();
  expect(gapsOn(box.surroundings.diary, TODAY).map(WORDING.period)).toEqual(['07:00–13:30', '14:30–22:00']);
});

test('it is overdue from its moment on, and never under way', async () => {
  const box = await planned();
  expect(['13:59', '14:00'].map((clock) => isOverdue(expensesIn(box), at(clock), ZONE))).toEqual([false, true]);
  expect(underWay(box.surroundings.diary, at('14:00'))).toBeUndefined();
  expect(copyContentOf(expensesIn(box))).toMatchObject({ start: at('14:00'), end: at('14:00') });
});

test('it stays a deadline when it is dragged, moved by a message, or sent as a calendar file', async () => {
  const box = await planned();
  box.apply((plan) => moveOf(plan, expensesIn(box).id, { to: at('15:00'), reach: 'one', zone: ZONE }).changes);
  const moved = { kind: 'moved', title: EXPENSES.title, becomes: { date: '2027-01-08' } };
  await box.type('Expenses can wait until Friday', { changes: [moved] }).accept();
  expect(whenIn(box, '2027-01-08')).toBe('Fri 8 Jan, Due 15:00');

  const other = new Capturing();
  await other.type(writeCalendar([expensesIn(box, '2027-01-08')], { plan: box.plan, zone: ZONE, now: NOW })).accept();
  expect(whenIn(other, '2027-01-08')).toBe('Fri 8 Jan, Due 15:00');
});

test.each([
  [{ start: '16:00' }, 'Due 16:00'],
  [{ isDeadline: false }, '14:00–15:00'],
  [{ kind: 'event' }, '14:00–15:00'],
])('in the editor, %j makes it %s', async (patch, expected) => {
  const box = await planned();
  const editing = startEditing(expensesIn(box), box.plan, ZONE);
  box.apply((plan) => editingChanges({ ...editing, form: { ...editing.form, ...patch } }, plan, ZONE, randomUUID));
  expect(whenIn(box)).toBe(`Thu 7 Jan, ${expected}`);
});
