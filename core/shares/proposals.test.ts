import { randomUUID } from 'node:crypto';
import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { readText } from '../reading/read-text';
import { firstLinkIn } from './links';
import { propose } from './proposals';
import { doubtsAbout, inboxOf, newShare } from './share';

function shared(text, { items = [], ...fields } = {}) {
  const unread = newShare({
    id: randomUUID(),
    receivedAt: NOW,
    kind: 'text',
    text,
    link: firstLinkIn(text),
    ...fields,
  });
  const { reading } = readText(text, { now: NOW, zone: ZONE, locale: 'en-GB' });
  const { share, changes } = propose(unread, reading, { diary: diaryWith(items), now: NOW, newId: randomUUID });
  return { share, items: changes.filter(({ collection }) => collection === 'items').map(({ record }) => record) };
}

test('a proposal has no reminder and no calendar until it is added', () => {
  expect(shared('Team sync Friday 10am').items).toMatchObject([
    { status: 'proposal', reminderOffsetMin: null, targetCalendarId: null, sourceText: 'Team sync Friday 10am' },
  ]);
});

test.each(['pdf', 'photo', 'page'])('the words of a %s are not put in its items', (kind) => {
  expect(shared('Team sync Friday 10am', { kind }).items).toMatchObject([{ sourceText: null }]);
});

test('a link alone is something to look at', () => {
  const link = 'https://www.school.example/fair';
  expect(shared(link).items).toMatchObject([{ title: 'Look at school.example', date: TODAY, start: null, link }]);
});

test('every item of a page keeps its link', () => {
  const link = 'https://school.example/dates';
  expect(shared('Concert Friday 6pm\nFair Saturday 2pm', { kind: 'page', link }).items).toMatchObject([
    { link },
    { link },
  ]);
});

test('what is already planned is named, and not proposed', () => {
  const { share, items } = shared('Concert Friday 6pm\nDentist Saturday 2pm', {
    items: [anItem('Concert', '2027-01-08 18:00')],
  });
  expect([share.alreadyPlanned, items.map(({ title }) => title)]).toEqual([['Concert'], ['Dentist']]);
});

test('a message that two people forward gives one proposal, under the newer share', () => {
  const first = shared('Concert Friday 6pm');
  const second = shared('Hi all!\nConcert Friday 6pm', { items: first.items });
  expect(second.items).toEqual([]);
  expect(inboxOf([second.share, first.share], first.items)).toEqual({
    waiting: [{ share: second.share, proposals: first.items }],
    others: [],
  });
});

test('the reader’s doubts stay with their proposal until it is edited', () => {
  const { share, items } = shared('Dentist 3/4 at 9am');
  expect(doubtsAbout(items[0], [share])).toHaveLength(1);
  expect(doubtsAbout({ ...items[0], updatedAt: items[0].createdAt + 5000 }, [share])).toEqual([]);
});

test('a proposal from another device shows without its share', () => {
  const { items } = shared('Concert Friday 6pm');
  expect(inboxOf([], items).others).toEqual(items);
});

test('a weekly plan’s suggestions never wait in the inbox, where a missed week would linger', () => {
  const run = anItem('Running', '2026-12-29 18:00', { status: 'proposal', source: 'commitment' });
  expect(inboxOf([], [run])).toEqual({ waiting: [], others: [] });
});
