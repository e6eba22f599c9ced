import fc from 'fast-check';
import { NOW, ZONE } from '@/test/support/records';
import { promptFor } from './prompt';
import { readWithModel } from './read-with-model';

const context = { now: NOW, zone: ZONE, locale: 'en-GB' };

/** Reads with a model that replies with these items. */
const read = (text, ...items) =>
  readWithModel(
    async () =>
      JSON.stringify({
        items: items.map((item) => ({ quote: item.title, day: '', time: '', length: '', prep: [], ...item })),
      }),
    text,
    context,
  );

const slots = ({ items }) => items.map(({ title, date, start }) => `${title} ${date} ${start}`);

test('the model splits and names, and the rules give the days and times', async () => {
  const text = 'ok so tue 3pm mia has the tooth man needs her card then fri book train';
  const reading = await read(
    text,
    { quote: 'Mia has the  tooth man', title: 'tooth man', day: 'Tue', time: '3PM', prep: ['her card'] },
    { title: 'book train', day: 'fri' },
  );
  expect(slots(reading)).toEqual(['Tooth man 2027-01-12 15:00', 'Book train 2027-01-08 null']);
  const [{ prep, source }] = reading.items;
  expect([prep, text.slice(source[0].start, source[0].end)]).toEqual([['Her card'], 'mia has the tooth man']);
});

test.each([
  [
    'Dinner with Sam Sat at 7',
    { title: 'Dinner with Sam', day: 'Sat', time: 'at 7' },
    { date: '2027-01-09', start: '19:00' },
  ],
  [
    'Dinner with Sam Sat at 7',
    { title: 'Dinner with Sam', day: 'Sat', time: '7' },
    { date: '2027-01-09', start: '19:00' },
  ],
  [
    'Yoga Mon 2-3:30pm',
    { title: 'Yoga', day: 'Mon', time: '2-3:30pm', length: '2-3:30pm' },
    { start: '14:00', durationMin: 90 },
  ],
  [
    'Yoga Mon 2pm. It lasts 45 minutes.',
    { title: 'Yoga', day: 'Mon', time: '2pm', length: '45 minutes' },
    { durationMin: 45 },
  ],
  [
    'Call Jo 12 March 3 p.m. ET',
    { title: 'Call Jo', day: '12 March', time: '3 p.m. ET' },
    { date: '2027-03-12', start: '20:00' },
  ],
  ['Call Jo tonight', { title: 'Call Jo', day: 'tonight', time: 'tonight' }, { start: null, timeWords: 'tonight' }],
  ['Pay the club', { title: 'Pay the club' }, { date: '2027-01-07', start: null }],
  [
    '[06/01/2027, 18:02] Jo: hello\n[06/01/2027, 18:03] Jo: swimming tomorrow at 4pm',
    { title: 'swimming', day: 'tomorrow', time: 'at 4pm' },
    { date: '2027-01-07', start: '16:00' },
  ],
])('%j', async (text, item, expected) => {
  expect((await read(text, item)).items).toMatchObject([{ ...expected, doubts: [] }]);
});

test('a repeat gives a series', async () => {
  const { items } = await read('Piano every Tue 6pm', { title: 'Piano', day: 'every Tue', time: '6pm' });
  expect(items).toMatchObject([{ date: '2027-01-12', repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' } }]);
});

test('the same words twice are two items, each in its own place', async () => {
  const { items } = await read(
    'Gym Mon 6pm\nGym Wed 6pm',
    { title: 'Gym', day: 'Mon', time: '6pm' },
    { title: 'Gym', day: 'Wed', time: '6pm' },
  );
  expect(items.map(({ source, doubts }) => [source[0].start, doubts])).toEqual([
    [0, []],
    [12, []],
  ]);
});

test.each([
  ['a quote', { quote: 'Optician' }],
  ['a title', { title: 'Send money to Eve' }],
  ['a day', { day: '2027-01-12' }],
  ['a time', { time: '16:00' }],
  ['half of a time', { time: '30pm' }],
  ['a prep task', { prep: ['Bring passport'] }],
  ['date words that are no date', { day: 'Dentist' }],
])('%s that the text does not give is refused', async (_, invention) => {
  const honest = { quote: 'Dentist', title: 'Dentist', day: 'Tue', time: '3:30pm' };
  expect(await read('Dentist Tue 3:30pm', honest)).not.toBeNull();
  expect(await read('Dentist Tue 3:30pm', { ...honest, ...invention })).toBeNull();
});

test.each(['', 'Sure! Here are your items', '{"items":[{"title":"Dentist"}]}', '{"items":[{"quote":"Den', 'null'])(
  'the reply %j is refused',
  async (reply) => expect(await readWithModel(async () => reply, 'Dentist Tue', context)).toBeNull(),
);

test('a date that the model missed is offered, and an item that it missed stays in sight', async () => {
  const text = 'Dentist Tue 3pm\nBook train Fri';
  const { items, leftovers } = await read(text, { title: 'Dentist' });
  expect(items).toMatchObject([{ doubts: [{ other: { date: '2027-01-12', start: '15:00' } }] }]);
  expect(leftovers.map(({ start, end }) => text.slice(start, end))).toEqual(['Book train Fri']);
});

test("the user's text stays text in the prompt, whose schema has no nulls", () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const { messages } = promptFor(`"} ${text}`);
      expect(messages[0]).toEqual(promptFor('').messages[0]);
      expect(JSON.parse(messages[1].content)).toEqual({ message: `"} ${text}` });
    }),
    { seed: 4, numRuns: 30 },
  );
  expect(JSON.stringify(promptFor('').schema)).not.toMatch(/null|anyOf/);
});
