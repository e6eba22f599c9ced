import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { SEEDED } from '@/test/support/arbitraries';
import { Capturing } from '@/test/support/capturing';
import { anItem, aPrep, aRecord, aSeries } from '@/test/support/records';
import { putItem, removeItem } from '../../series/edit-item';
import { editItem } from '../../series/edit-series';
import { shiftDay } from '../../time/day';
import { historyOf } from '../history';
import { draftOf } from '../receipt';
import { tidyingChanges } from '../tidying';

function family() {
  const swimming = aSeries('Swimming', '2027-01-12 16:30', 'FREQ=WEEKLY;COUNT=5');
  const dentist = anItem('Dentist', '2027-01-12 09:00', { place: 'Oak Clinic', reminderOffsetMin: 60 });
  return new Capturing({
    items: [swimming, dentist],
    preps: [aPrep(swimming, 'Goggles'), aPrep(dentist, 'Card')],
    occurrences: [aRecord({ id: `${swimming.id}_2027-02-02`, status: 'planned', changes: { title: 'Swimming gala' } })],
  });
}

const changing = (box, ...changes) => {
  const worded = changes.map((change) => ({ ...change, words: randomUUID() }));
  return box.type(worded.map(({ words }) => words).join('\n'), { changes: worded }).accept();
};
const edit = (box, day, title, fields) => box.apply((plan) => [putItem(plan, { ...box.on(day, title), ...fields })]);

const MOVE_DENTIST = {
  kind: 'moved',
  title: 'Dentist',
  becomes: { date: '2027-01-14', start: '15:50', prep: ['Form'] },
};

test('any run of captures, undone newest first, leaves the plan as it was', async () => {
  const change = fc
    .record({
      kind: fc.constantFrom('moved', 'moved', 'cancelled', 'amended'),
      title: fc.constantFrom('Swimming', 'Swimming', 'Dentist'),
      reach: fc.constantFrom('one', 'following', 'all'),
      week: fc.nat(4),
      shift: fc.integer({ min: -1, max: 2 }),
    })
    .map(({ week, shift, ...said }) => {
      const date = shiftDay('2027-01-12', 7 * week);
      const becomes = {
        moved: { date: shiftDay(date, shift), start: '18:00' },
        amended: { prep: ['Towel'], place: 'Lido' },
      };
      return {
        ...said,
        was: said.kind === 'cancelled' && said.title === 'Swimming' ? { date } : {},
        becomes: becomes[said.kind] ?? {},
      };
    });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(change, { minLength: 1, maxLength: 3 }), { maxLength: 3 }), async (captures) => {
      const box = family();
      const done = [];
      for (const changes of captures)
        done.unshift({ before: box.listing(60).sort(), id: await changing(box, ...changes) });
      for (const { before, id } of done) {
        box.undo(id);
        expect(box.listing(60).sort()).toEqual(before);
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('a removed item comes back whole', async () => {
  const box = family();
  const { updatedAt, ...dentist } = box.on('2027-01-12', 'Dentist');
  box.undo(await changing(box, { kind: 'cancelled', title: 'Dentist' }));
  expect(box.on('2027-01-12', 'Dentist')).toMatchObject(dentist);
});

test('undoing a move keeps a later rename and tick', async () => {
  const box = family();
  const id = await changing(box, MOVE_DENTIST);
  edit(box, '2027-01-14', 'Dentist', { title: 'Hygienist', status: 'done' });
  expect([box.undo(id), box.listing(8)[0]]).toEqual([[], '01-12 09:00 Hygienist ✓ +Card']);
});

test('undoing a move leaves an item that was moved again, and says so', async () => {
  const box = family();
  const id = await changing(box, { ...MOVE_DENTIST, becomes: { date: '2027-01-14' } });
  edit(box, '2027-01-14', 'Dentist', { date: '2027-01-15', start: null });
  expect([box.undo(id), box.listing(9).at(-1)]).toEqual([['Dentist'], '01-15 Dentist +Card']);
});

describe('undoing a change from a day on', () => {
  const TO_THURSDAYS = {
    kind: 'moved',
    title: 'Swimming',
    reach: 'following',
    becomes: { date: '2027-01-28', start: '17:30' },
  };

  test('makes the series one again', async () => {
    const box = family();
    box.undo(await changing(box, TO_THURSDAYS));
    expect(box.plan.seriesFrom('2027-01-01')).toMatchObject([{ repeat: { rule: 'FREQ=WEEKLY;COUNT=5' } }]);
  });

  test('keeps the days that were ticked or skipped since', async () => {
    const box = family();
    const id = await changing(box, TO_THURSDAYS);
    edit(box, '2027-02-11', 'Swimming', { status: 'done' });
    box.apply((plan) => removeItem(plan, box.on('2027-01-28', 'Swimming').id));
    box.undo(id);
    expect(box.listing(60).slice(2)).toEqual([
      '01-19 16:30 Swimming +Goggles',
      '02-02 16:30 Swimming gala +Goggles',
      '02-09 16:30 Swimming ✓ +Goggles',
    ]);
  });
});

describe('undoing an older capture', () => {
  const adding = (box) =>
    box
      .type('Yoga', {
        items: [
          {
            title: 'Yoga',
            date: '2027-01-11',
            start: '18:00',
            repeat: { rule: 'FREQ=WEEKLY', zone: null, skipped: [] },
          },
        ],
      })
      .accept();

  test('removes both parts of a series that was cut since', async () => {
    const box = new Capturing();
    const id = await adding(box);
    box.apply(
      (plan) => editItem(plan, { ...box.on('2027-01-25', 'Yoga'), title: 'Pilates' }, 'following', randomUUID).changes,
    );
    box.undo(id);
    expect(box.listing()).toEqual([]);
  });

  test('is not reversed by undoing the capture that removed its item', async () => {
    const box = new Capturing();
    const ids = [await adding(box), await changing(box, { kind: 'cancelled', title: 'Yoga', reach: 'all' })];
    ids.forEach((id) => box.undo(id));
    expect(box.listing()).toEqual([]);
  });
});

test('a stored capture gives back its corrections', async () => {
  const box = new Capturing().type('Piano Tue 3pm');
  await box.correct('Piano', { patch: { title: 'Cello' } });
  const id = await box.accept();
  box.undo(id);
  box.draft = draftOf(box.plan.find('captures', id));
  expect(await box.rows()).toEqual(['Cello, Tue 12 Jan 15:00–16:00']);
});

test('the last 50 captures are listed, and an older one’s text lives as long as its item', async () => {
  const box = new Capturing();
  for (let count = 1; count <= 70; count += 1) await box.type(`Pay invoice A${count}`).accept();
  const texts = (captures) => Array.from(captures, ({ rawText }) => Number(rawText.slice(13)));
  const gone = [1, 20, 21].map((count) => box.on('2027-01-07', `Pay invoice A${count}`));
  box.apply((plan) => gone.flatMap(({ id }) => removeItem(plan, id)));
  box.apply((plan) => tidyingChanges(plan, [gone[0].captureId], (id) => !plan.find('items', id), box.now));
  const all = Array.from({ length: 70 }, (_, index) => 70 - index);
  expect(texts(historyOf(box.plan, box.now))).toEqual(all.slice(0, 50));
  expect(texts(box.plan.captures())).toEqual(all.filter((count) => count !== 1 && count !== 20));
});

test('a capture from a clock that ran a year fast does not stay the newest', async () => {
  const box = new Capturing();
  box.waitUntil('2028-01-07 10:00');
  const fast = await box.type('Buy stamps').accept();
  box.waitUntil('2027-01-07 11:00');
  const right = await box.type('Buy milk').accept();
  expect(historyOf(box.plan, box.now).map(({ id }) => id)).toEqual([right, fast]);
});
