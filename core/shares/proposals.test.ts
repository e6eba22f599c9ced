import { randomUUID } from 'node:crypto';
import { Capturing, readingWith } from '@/test/support/capturing';
import { anItem, TODAY } from '@/test/support/records';
import { historyOf } from '../capture/history';
import { put } from '../model/change';
import { removeItem } from '../series/edit-item';
import { firstLinkIn } from './links';
import { propose } from './proposals';
import { doubtsAbout, draftOfShare, inboxOf, newShare } from './share';
import { shareAsDraft } from './to-capture';

async function shared(text, { box = new Capturing(), said, ...fields } = {}) {
  const page = said && { lines: [], reading: readingWith(text, said) };
  const unread = newShare({
    id: randomUUID(),
    receivedAt: box.now,
    kind: 'text',
    text,
    link: firstLinkIn(text),
    ...page,
    ...fields,
  });
  const read = await box.read(draftOfShare(unread));
  let outcome;
  box.apply(
    () =>
      (outcome = propose(unread, read, box.surroundings, { targetCalendarId: 'web:home', newId: randomUUID })).changes,
  );
  return { box, read, share: outcome.share, items: box.plan.itemsOfCapture(unread.id) };
}

test('a proposal has the default reminder and calendar, and its text is in a capture that stays on the device', async () => {
  const { box, items } = await shared('Team sync Friday 10am');
  expect(items).toMatchObject([
    { status: 'proposal', reminderOffsetMin: 15, targetCalendarId: 'web:home', sourceText: null },
  ]);
  expect(box.plan.find('captures', items[0].captureId)).toMatchObject({
    rawText: 'Team sync Friday 10am',
    fromFile: true,
  });
  expect(historyOf(box.plan, box.now)).toEqual([]);
});

test('a link alone is something to look at', async () => {
  const link = 'https://www.school.example/fair';
  expect((await shared(link)).items).toMatchObject([
    { title: 'Look at school.example', date: TODAY, start: null, link },
  ]);
});

test('every item of a page keeps its link', async () => {
  const link = 'https://school.example/dates';
  const { items } = await shared('Concert Friday 6pm\nFair Saturday 2pm', { kind: 'page', link });
  expect(items).toMatchObject([{ link }, { link }]);
});

test('what is already planned is named, and not proposed', async () => {
  const box = new Capturing({ items: [anItem('Concert', '2027-01-08 18:00')] });
  const { share, items } = await shared('Concert Friday 6pm\nDentist Saturday 2pm', { box });
  expect([share.alreadyPlanned, items.map(({ title }) => title)]).toEqual([['Concert'], ['Dentist']]);
});

test('a shared move proposes no copy and moves nothing: the share waits until its row is dealt with', async () => {
  const box = new Capturing({ items: [anItem('Dentist', '2027-01-12 16:20')] });
  const becomes = { date: '2027-01-14', start: '15:50' };
  const said = { items: [{ title: 'Dentist', ...becomes }], changes: [{ kind: 'moved', title: 'Dentist', becomes }] };
  const { share } = await shared('Dentist moved to the 14th at 15:50', { box, said });
  expect(box.listing()).toEqual(['01-12 16:20 Dentist']);
  expect([share, { ...share, openKeys: [] }].map((one) => inboxOf([one], []).waiting.length)).toEqual([1, 0]);
});

test('a message that two people forward gives one proposal, under the newer share', async () => {
  const first = await shared('Concert Friday 6pm');
  const second = await shared('Hi all!\nConcert Friday 6pm', { box: first.box });
  expect(second.items).toEqual([]);
  expect(inboxOf([second.share, first.share], first.items)).toEqual({
    waiting: [{ share: second.share, proposals: first.items }],
    others: [],
  });
});

test('the reader’s doubts stay with their proposal until it is edited', async () => {
  const { share, items } = await shared('Dentist 3/4 at 9am');
  expect(doubtsAbout(items[0], [share])).toHaveLength(1);
  expect(doubtsAbout({ ...items[0], updatedAt: items[0].createdAt + 5000 }, [share])).toEqual([]);
});

test('a proposal from another device shows without its share', async () => {
  const { items } = await shared('Concert Friday 6pm');
  expect(inboxOf([], items).others).toEqual(items);
});

test('a weekly plan’s suggestions never wait in the inbox, where a missed week would linger', () => {
  const run = anItem('Running', '2026-12-29 18:00', { status: 'proposal', source: 'commitment' });
  expect(inboxOf([], [run])).toEqual({ waiting: [], others: [] });
});

test('in the capture box, a share keeps its proposals’ edits, and what was added or dismissed stays so', async () => {
  const { box, read, share, items } = await shared('Concert Friday 6pm\nFair Saturday 2pm\nVet Monday 9am');
  const [concert, fair, vet] = items;
  const edits = {
    title: 'Carols',
    start: concert.start + 1_800_000,
    reminderOffsetMin: null,
    targetCalendarId: 'web:work',
  };
  box.apply((plan) => [
    put('items', { ...concert, ...edits }),
    put('preps', { id: 'p', updatedAt: 0, deletedAt: null, itemId: concert.id, text: 'Music', done: false, order: 0 }),
    ...removeItem(plan, fair.id),
    put('items', { ...vet, status: 'planned' }),
  ]);
  const { draft, replaced } = shareAsDraft({ share, proposals: box.plan.proposals() }, read, box.surroundings);
  box.apply((plan) => replaced.flatMap(({ id }) => removeItem(plan, id)));
  box.draft = draft;
  await box.accept();
  expect(box.listing()).toEqual(['01-08 18:30 Carols +Music', '01-11 09:00 Vet']);
  expect(box.on('2027-01-08', 'Carols')).toMatchObject(edits);
});
