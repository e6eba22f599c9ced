import { randomUUID } from 'node:crypto';
import { editablePlan } from '@/test/support/plan-with';
import { anItem, aPrep, aRecord, aSeries, TODAY, ZONE } from '@/test/support/records';
import { put } from '../model/change';
import { DEFAULT_SETTINGS } from '../model/records';
import { removeItem } from '../series/edit-item';
import { editingChanges } from './editing-changes';
import { patchedForm, reachesOf, startEditing } from './editor-form';
import { withChosenRule } from './form-repeat';
import { messageOf } from './message';

/** Opens an item, and gives the function that saves it with some typing. */
function open(store, id) {
  const editing = startEditing(store.plan.find('items', id), store.plan, ZONE);
  const typed = (type) => ({ ...editing, form: { ...editing.form, ...type(editing.form) } });
  const save = (type, reach) => {
    const changes = editingChanges(typed(type), store.plan, ZONE, randomUUID, reach);
    store.apply(changes);
    return changes.map(({ collection, record }) => record?.text ?? `${record ? '' : 'no '}${collection}`);
  };
  return { typed, save };
}

const listed = ({ plan }) =>
  [...plan.daysWithItems(TODAY, ZONE)].flatMap((day) =>
    plan
      .itemsOn(day, ZONE)
      .map(({ id, title }) =>
        [day.slice(5), title, ...plan.prepsOf(id).map(({ text, done }) => text + (done ? '✓' : ''))].join(' '),
      ),
  );

describe('a single item', () => {
  const dentist = anItem('Dentist', '2027-01-12 15:00');
  const [card, form] = [aPrep(dentist, 'Card', 0), aPrep(dentist, 'Form', 1)];
  const stored = () => editablePlan({ items: [dentist], preps: [card, form] });

  test.each([
    ['adding prep, even if only typed', () => ({ nextPrep: ' X-ray ' }), ['X-ray']],
    ['deleting the first prep', () => ({ preps: [form] }), ['no preps']],
    ['ticking prep', () => ({ preps: [card, { ...form, done: true }] }), ['Form']],
    ['renaming', () => ({ title: 'Hygienist' }), ['items']],
  ])('%s writes one record', (_, type, written) => expect(open(stored(), dentist.id).save(type)).toEqual(written));

  test('a save keeps what changed elsewhere while the editor was open', () => {
    const store = stored();
    const { save } = open(store, dentist.id);
    store.apply([
      put('items', { ...anItem('Dentist', '2027-01-13 09:00'), id: dentist.id }),
      put('preps', { ...card, done: true }),
    ]);
    save(() => ({ title: 'Hygienist', preps: [{ ...card, text: 'Cards' }, form] }));
    expect(listed(store)).toEqual(['01-13 Hygienist Cards✓ Form']);
  });

  test('one that was deleted elsewhere meanwhile comes back whole', () => {
    const store = stored();
    const { save } = open(store, dentist.id);
    store.apply(removeItem(store.plan, dentist.id));
    save(() => ({ nextPrep: 'X-ray' }));
    expect(listed(store)).toEqual(['01-12 Dentist Card Form X-ray']);
  });

  test('renaming an item in the repeated hour does not move it', () => {
    const late = anItem('Night feed', '2027-10-31', { start: Date.parse('2027-10-31T01:30Z'), durationMin: 20 });
    const store = editablePlan({ items: [late] });
    open(store, late.id).save(() => ({ title: 'Feed' }));
    expect(store.plan.find('items', late.id)).toMatchObject({ title: 'Feed', start: late.start });
  });

  test('made to repeat, it keeps its ticks for the first day only, and leaves out skipped days', () => {
    const store = stored();
    const { repeat } = withChosenRule(null, dentist.date, 'FREQ=WEEKLY;COUNT=3');
    open(store, dentist.id).save(() => ({
      repeat: { ...repeat, skipped: ['2027-01-19'] },
      preps: [{ ...card, done: true }],
    }));
    expect(listed(store)).toEqual(['01-12 Dentist Card✓', '01-26 Dentist Card']);
  });

  test('the default reminder follows the time and the kind, and a chosen one stays', () => {
    const patched = (one, patch) => patchedForm(one, patch, DEFAULT_SETTINGS, TODAY);
    const timed = patched(
      { ...open(stored(), dentist.id).typed(Object).form, kind: 'task', start: null },
      { start: '09:00' },
    );
    const patches = [{}, { allDay: true, kind: 'event' }, { start: null }, { reminderOffsetMin: null }];
    expect(patches.map((patch) => patched(timed, patch).reminderOffsetMin)).toEqual([15, null, 0, null]);
    expect(patched({ ...timed, reminderOffsetMin: 1440 }, { start: null }).reminderOffsetMin).toBe(1440);
  });
});

describe('an occurrence', () => {
  const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY;COUNT=3');
  const second = `${piano.id}_2027-01-18`;
  function stored() {
    const store = editablePlan({ items: [piano], preps: [aPrep(piano, 'Book'), aPrep(piano, 'Fee', 1)] });
    store.apply([put('preps', { ...store.plan.prepsOf(`${piano.id}_2027-01-25`)[0], done: true })]);
    return store;
  }
  const ruled = (rule) => (form) => withChosenRule(form.repeat, form.date, rule);

  test.each([
    ['one', ['01-11 Piano Book Fee', '01-18 Keys Music✓ Pen', '01-25 Piano Book✓ Fee']],
    ['following', ['01-11 Piano Book Fee', '01-18 Keys Music✓ Pen', '01-25 Keys Music✓ Pen']],
    ['all', ['01-11 Keys Music Pen', '01-18 Keys Music✓ Pen', '01-25 Keys Music✓ Pen']],
  ])('changes its title and prep for %s, and ticks only its own', (reach, lines) => {
    const store = stored();
    const type = ({ preps: [book] }) => ({
      title: 'Keys',
      preps: [{ ...book, text: 'Music', done: true }],
      nextPrep: 'Pen',
    });
    open(store, second).save(type, reach);
    expect(listed(store)).toEqual(lines);
  });

  test('prep for all is one record', () =>
    expect(open(stored(), second).save(() => ({ nextPrep: 'Pen' }), 'all')).toEqual(['Pen']));

  test.each([
    ['a title', () => ({ title: 'Keys' }), 'one following all'],
    ['a tick', ({ preps }) => ({ preps: preps.map((prep) => ({ ...prep, done: true })) }), 'one'],
    ['a rhythm', ruled('FREQ=DAILY'), 'following all'],
    ['no more repeating', () => ({ repeat: null }), 'following all'],
    ['a calendar', () => ({ targetCalendarId: 'web:home' }), 'following all'],
    ['an end', ruled('FREQ=WEEKLY'), 'all'],
  ])('%s is asked about only for the reaches that make sense', (_, type, reaches) =>
    expect(reachesOf(open(stored(), second).typed(type), ZONE).join(' ')).toBe(reaches),
  );

  test('a skipped day can be put back', () => {
    const store = stored();
    const before = listed(store);
    const skipping = (skipped) => (form) => ({ repeat: { ...form.repeat, skipped } });
    open(store, second).save(skipping(['2027-01-25']));
    expect(listed(store)).toEqual(before.slice(0, 2));
    open(store, second).save(skipping([]));
    expect(listed(store)).toEqual(before);
  });

  test('whose series was deleted meanwhile is saved as an item of its own', () => {
    const store = stored();
    const { save } = open(store, second);
    store.apply(removeItem(store.plan, second, 'all'));
    save(() => ({ title: 'Recital' }), 'all');
    expect(listed(store)).toEqual(['01-18 Recital Book Fee']);
  });
});

test.each([
  ['by their place', { sourceSpans: '4-9' }, [{ start: 4, end: 9 }]],
  [
    'by looking, for an item from format 1',
    {},
    [
      { start: 4, end: 9 },
      { start: 16, end: 19 },
    ],
  ],
])('an item’s words are found in its message %s', (_, fields, spans) => {
  const capture = aRecord({ rawText: 'Hi! Party is at 3pm', createdAt: 0 });
  const item = anItem('Party', TODAY, { captureId: capture.id, sourceText: 'Party … 3pm', ...fields });
  expect(messageOf(item, editablePlan({ captures: [capture] }).plan)).toEqual({
    text: capture.rawText,
    spans,
    isWhole: true,
  });
  expect(messageOf(item, editablePlan({}).plan)).toMatchObject({ text: 'Party … 3pm', isWhole: false });
});
