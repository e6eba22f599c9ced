import { put } from '@/core/model/change';
import { surroundingsOf } from '@/dev/plan-case';
import { sampleEntries } from '@/dev/sample-plan';
import { Capturing } from '@/test/support/capturing';
import { anItem, aSeries, NOW, TODAY, ZONE } from '@/test/support/records';
import { revisedPreview } from '../../preview';
import { needsCheck } from '../../review/sections';

const family = () =>
  new Capturing({
    items: [
      anItem('Dentist', '2027-01-12 16:20'),
      anItem('Vendor sync', '2027-01-12 09:00'),
      anItem('Museum trip', '2027-01-13 09:00'),
      aSeries('Football', '2027-01-08 17:00', 'FREQ=WEEKLY'),
      aSeries('Mia swimming', '2027-01-12 18:00', 'FREQ=WEEKLY'),
      aSeries('Theo swimming', '2027-01-12 18:30', 'FREQ=WEEKLY'),
    ],
  });

const included = async (box) => (await box.rows()).filter((row) => !row.startsWith('('));

test.each([
  ['Your appointment on Tue has been moved to Wed', ['Move Dentist, Tue 12 Jan 16:20 → Wed 16:20']],
  ['Your appointment on Tue has been moved to Thu', ['Move Dentist, Tue 12 Jan 16:20 → Thu 16:20']],
  ['Football is cancelled tomorrow, back as normal next week', ['Remove Football, Fri 8 Jan only']],
  ['Move vendor sync to tomorrow 2pm', ['Move Vendor sync, Tue 12 Jan 09:00 → Fri 8 Jan 14:00']],
  ['From 22 Jan football is at 17:30', ['Move Football, From Fri 22 Jan at 17:30']],
  ['Football moves to 11am from 22 January', ['Move Football, From Fri 22 Jan at 11:00']],
  ['No Friday football on 22 Jan', ['Remove Football, Fri 22 Jan only']],
  ['For the museum trip please bring a coat', ['Add prep to Museum trip, Bring a coat']],
  ['No football on 15 Jan', ['Remove Football, Fri 15 Jan only']],
  ['No swimming for Mia on Tuesday', ['Remove Mia swimming, Tue 12 Jan only']],
  ['football is cancelled', ['Remove Football, Fri 8 Jan only']],
  ['Push the vendor sync back half an hour', ['Move Vendor sync, 09:00 → 09:30']],
  [
    'The hygienist is off sick on Tuesday, so we have moved you to Friday 15th.',
    ['Move Dentist, Tue 12 Jan 16:20 → Fri 16:20'],
  ],
  ["Wednesday's museum trip will now finish at 3.", ['Update Museum trip, Now lasts 6 h']],
  [
    'Your appointment on Tue has been moved to Thu 14 Jan at 3:50pm. Oak Dental\n\nMia swimming is cancelled on 19 Jan',
    ['Move Dentist, Tue 12 Jan 16:20 → Thu 15:50', 'Remove Mia swimming, Tue 19 Jan only'],
  ],
])('%j changes the plan once, however often it is pasted, and can be undone', async (text, rows) => {
  const box = family().type(text);
  const before = box.listing();
  expect(await included(box)).toEqual(rows);
  const captureId = await box.accept();

  expect(await included(box.type(text))).toEqual([]);
  expect((await box.rows()).filter((row) => row.includes('Already'))).toHaveLength(rows.length);
  box.undo(captureId);
  expect(box.listing()).toEqual(before);
});

test.each([
  'If it rains, football is cancelled tomorrow.',
  'Is football cancelled tomorrow?',
  'Football is not cancelled tomorrow',
  'We may have to move the museum trip to Friday.',
  'Karate is cancelled tomorrow',
  'Has the vendor sync been moved to Friday?',
  "Trains are cancelled tomorrow so I'll drive us to football",
  'No swimming for Ava on Tuesday',
  'No school on 15 Jan',
  'Cancel the football subscription tomorrow',
  'Your eye test has been moved from Tuesday to Thursday 14 Jan at 10am.',
])('%j moves and removes nothing', async (text) => {
  const box = family().type(text);
  const before = box.listing();
  await box.accept();
  expect(box.listing()).toEqual(expect.arrayContaining(before));
});

test('the only thing on the old day is not moved by a message about another sort of thing', async () => {
  const box = new Capturing({ items: [aSeries('Football practice', '2027-01-12 17:00', 'FREQ=WEEKLY')] });
  box.type('Bridge Dental: your appointment on Tue 19 Jan has been moved to Thu 21 Jan at 15:50.');
  expect((await box.preview()).rows.filter((row) => row.isIncluded)).toMatchObject([
    { effect: { kind: 'add' }, item: { date: '2027-01-21', start: '15:50' } },
  ]);
});

test('typed notes are new items, however full their days are', async () => {
  const box = new Capturing();
  box.apply(() => sampleEntries(600, TODAY, ZONE).map(({ collection, record }) => put(collection, record)));
  box.type('Call the vendor on Wednesday at 5am; book the train today; pay rent tomorrow, bring the card');
  const { rows } = await box.preview();
  expect(rows.filter((row) => row.isIncluded).map(({ effect }) => effect.kind)).toEqual(['add', 'add', 'add']);
});

test.each([
  'Team sync Monday 10am',
  'Team sync is on Monday at 10am. See you there',
  'Hi! Team sync Monday 10am, bring notes',
])('%j points at nothing that it does not name', async (text) => {
  const box = new Capturing({
    items: [anItem('Pay the water bill', '2027-01-11'), anItem('Dentist', '2027-01-11 16:20')],
  });
  const { rows } = await box.type(text).preview();
  expect(rows.filter((row) => row.isIncluded)).toMatchObject([{ effect: { kind: 'add' }, match: { choices: [] } }]);
});

test.each([
  'Pay rent today, bring the card',
  'Call the bank today at 3pm',
  'Buy stamps today, take the parcel',
  'Book the train today',
])('%j is not the planned task that has the same verb', async (text) => {
  const items = ['Pay the water bill', 'Call the plumber', 'Buy milk', 'Book a haircut'].map((title) =>
    anItem(title, TODAY),
  );
  const { rows } = await new Capturing({ items }).type(text).preview();
  expect(rows[0]).toMatchObject({ isIncluded: true, effect: { kind: 'add' } });
  expect(rows.flatMap(({ match }) => [...match.targets, ...match.choices])).toEqual([]);
});

test.each([
  ['Tree lighting', '2027-01-08 18:00', 'return Friday Night Lights to the library by the 14th'],
  ['Meeting with auditors', '2027-01-14 10:00', 'The concert is Thurs Jan 14 at 7 in the auditorium. Wear black.'],
  ['Trek', '2027-01-08 05:30', 'Can I pick up the dresser tomorrow around 5:30?\nSure, bring cash'],
  ['Team stand-up', '2027-01-08 08:45', 'Dentist tomorrow 08:45\nDentist tomorrow, bring the card'],
  ['Car rego', '2027-01-21', 'Your 21 Jan 10:00 visit with Dr. Feld has been canceled by the office.'],
])('%j is not meant by a text that only resembles its name or time', async (title, when, text) => {
  const { rows } = await new Capturing({ items: [anItem(title, when)] }).type(text).preview();
  expect(rows.flatMap(({ match }) => [...match.targets, ...match.choices])).toEqual([]);
});

test('an errand is kept on the day that a move frees', async () => {
  const box = family().type('Dentist moved to Thursday at 3pm. Buy stamps on Tuesday.');
  expect((await box.preview()).rows.filter((row) => row.isIncluded).map(({ item }) => [item.title, item.date])).toEqual(
    [
      ['Dentist', '2027-01-14'],
      ['Buy stamps', '2027-01-12'],
    ],
  );
});

test('a move of something that was never planned adds it on its new day alone', async () => {
  const box = new Capturing().type('Your first aid course has been transferred from 16 Jan to Sat 23 Jan, 9am-3pm.');
  expect((await box.preview()).rows.filter((row) => row.isIncluded)).toMatchObject([
    { item: { date: '2027-01-23', start: '09:00', repeat: null } },
  ]);
});

test('an unsure removal needs checking until the user makes a choice about it', async () => {
  const box = family().type('Football is cancelled tomorrow');
  const { rows, ...facts } = await box.preview();
  const doubt = { kind: 'change', reason: 'Unsure', other: null };
  const unsure = {
    ...facts,
    rows: rows.map((row) => ({ ...row, match: { ...row.match, change: { ...row.match.change, doubt } } })),
  };
  const around = surroundingsOf(box.plan, { now: NOW, zone: ZONE });
  const checks = (changes) => needsCheck(revisedPreview(unsure, changes, around).rows[0]);
  expect([needsCheck(rows[0]), checks([]), checks([[rows[0].anchor, { included: true }]])]).toEqual([
    false,
    true,
    false,
  ]);
});

test('the pieces of a series that was changed from a day on are one series', async () => {
  const box = family();
  await box.type('From 22 Jan football is at 17:30').accept();
  await box.type('Football is cancelled from now on').accept();
  expect(box.listing().filter((line) => line.includes('Football'))).toEqual([]);
});

test('a second visit is a new item, and a reminder of the first adds nothing', async () => {
  const effectsOf = async (text) => (await family().type(text).preview()).rows.map(({ effect }) => effect.kind);
  expect((await effectsOf('Oak Dental: your next check-up is booked for Tue 9 Feb at 16:20.'))[0]).toBe('add');
  expect((await effectsOf('Oak Dental: your appointment is on Tue 12 Jan at 16:20.'))[0]).toBe('known');
});

test('one weekday of a series can move by itself', async () => {
  const box = new Capturing({ items: [aSeries('Training', '2027-01-12 18:00', 'FREQ=WEEKLY;BYDAY=TU,TH')] });
  const before = box.listing(15);
  const captureId = await box.type('From now on Thursday training is on Fridays. Tuesdays stay the same.').accept();
  expect(box.listing(16).map((line) => line.slice(0, 5))).toEqual(['01-12', '01-15', '01-19', '01-22']);
  box.undo(captureId);
  expect(box.listing(15)).toEqual(before);
});

test('ending one weekday of an endless series keeps the other', async () => {
  const box = new Capturing({ items: [aSeries('Masters swim', '2027-01-12 06:00', 'FREQ=WEEKLY;BYDAY=TU,TH')] });
  await box.type('Thursday masters swims are discontinued from 21 January.').accept();
  expect(box.listing(30).map((line) => line.slice(0, 5))).toEqual(['01-12', '01-14', '01-19', '01-26', '02-02']);
});
