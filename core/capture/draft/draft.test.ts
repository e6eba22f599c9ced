import { Capturing, spanOf, WORDING } from '@/test/support/capturing';
import { ZONE } from '@/test/support/records';
import { draftOf } from '../receipt';
import { joinDrafts, withPage } from './draft';
import { pageIn } from './pages';
import { storedDraftSchema } from './stored-draft';

const slots = async (box) =>
  (await box.preview()).rows
    .filter((row) => row.isIncluded)
    .map(({ item }) => `${item.title} ${item.date.slice(5)} ${item.start}`)
    .sort();

async function corrected(text, title, change) {
  const box = new Capturing().type(text);
  await box.correct(title, change);
  return box;
}

/** Backspaces over some words and types others, a letter at a time. */
function retype(box, old, words) {
  const { start, end } = spanOf(box.draft.text, old);
  const [head, tail] = [box.draft.text.slice(0, start), box.draft.text.slice(end)];
  for (let left = old.length - 1; left >= 0; left--) box.type(head + old.slice(0, left) + tail);
  for (let typed = 1; typed <= words.length; typed++) box.type(head + words.slice(0, typed) + tail);
  return box;
}

describe('a correction', () => {
  const renamed = () => corrected('Piano Tue 3pm', 'Piano', { patch: { title: 'Cello' } });

  test.each([
    ['typing above', 'Gym Mon 6pm\nPiano Tue 3pm', ['Cello 01-12 15:00', 'Gym 01-11 18:00']],
    ['typing below', 'Piano Tue 3pm\nGym Wed 3pm', ['Cello 01-12 15:00', 'Gym 01-13 15:00']],
    ['a like line above', 'Piano Mon 3pm\nPiano Tue 3pm', ['Cello 01-12 15:00', 'Piano 01-11 15:00']],
    [
      'text on both sides',
      'Gym Mon 6pm\nPiano Tue 3pm\nRun Wed 7am',
      ['Cello 01-12 15:00', 'Gym 01-11 18:00', 'Run 01-13 07:00'],
    ],
    ['a retyped time', 'Piano Tue 4pm', ['Cello 01-12 16:00']],
  ])('survives %s', async (_, text, expected) => expect(await slots((await renamed()).type(text))).toEqual(expected));

  test('survives retyping the title, at once or a letter at a time', async () => {
    const moved = () => corrected('Physiotherapy Fri', 'Physiotherapy', { patch: { start: '16:00' } });
    expect(await slots((await moved()).type('Vet Fri'))).toEqual(['Vet 01-08 16:00']);
    expect(await slots(retype(await moved(), 'Physiotherapy', 'Vet'))).toEqual(['Vet 01-08 16:00']);
  });

  test('gives way to newer typing of the same thing', async () => {
    const patch = { start: '16:00', title: 'Hygienist' };
    const after = async (text) => slots((await corrected('Dentist Tuesday 3pm', 'Dentist', { patch })).type(text));
    expect(await after('Dentist Wednesday 3pm')).toEqual(['Hygienist 01-13 16:00']);
    expect(await after('Dentist Tuesday 5pm')).toEqual(['Hygienist 01-12 17:00']);
    expect(await after('Vet Tuesday 3pm')).toEqual(['Vet 01-12 16:00']);
  });

  test('passes to no other text', async () => {
    const box = await corrected('Piano Tue 3pm', 'Piano', { patch: { start: '16:00' } });
    expect(await slots(box.type('Vet Fri 3pm'))).toEqual(['Vet 01-08 15:00']);
    const dropped = await corrected('Swimming Mon 6pm\nSwimming Tue 6pm', 'Swimming', { included: false });
    expect(await slots(dropped.type('Swimming Tue 6pm'))).toEqual(['Swimming 01-12 18:00']);
  });
});

test('rows that share words each keep their own correction', async () => {
  const text = 'Trip on Friday, pay first';
  const slot = { date: '2027-01-08' };
  const box = new Capturing().type(text, {
    items: [{ title: 'Trip', ...slot }],
    maybes: [{ title: 'Pay', ...slot, words: 'pay' }],
  });
  await box.correct('Pay', { included: true });
  await box.correct('Pay', { patch: { start: '08:00' } });
  expect(await slots(box)).toEqual(['Pay 01-08 08:00', 'Trip 01-08 null']);
});

describe('“tomorrow” stays the day that it meant', () => {
  function overnight() {
    const box = new Capturing().type('Dentist tomorrow 3pm\nBuy milk');
    box.waitUntil('2027-01-08 08:00');
    return box;
  }

  test('in a draft kept overnight, where what has no day is still for today', async () => {
    expect(await slots(overnight())).toEqual(['Buy milk 01-08 null', 'Dentist 01-08 15:00']);
  });

  test('beside a new “tomorrow”, and when its time is retyped', async () => {
    const box = retype(overnight(), '3pm', '4pm');
    box.type(`${box.draft.text}\nGym tomorrow 6pm`);
    expect(await slots(box)).toEqual(['Buy milk 01-08 null', 'Dentist 01-08 16:00', 'Gym 01-09 18:00']);
  });

  test('until the word itself is retyped', async () => {
    expect(await slots(retype(overnight(), 'morrow', 'day'))).toContain('Dentist 01-08 15:00');
  });

  test('when Undo brings it back days later', async () => {
    const box = overnight();
    const id = await box.accept();
    box.waitUntil('2027-01-10 08:00');
    box.undo(id);
    box.draft = joinDrafts(draftOf(box.plan.find('captures', id)), box.type('Gym tomorrow 6pm').draft);
    expect(await slots(box)).toEqual(['Buy milk 01-10 null', 'Dentist 01-08 15:00', 'Gym 01-11 18:00']);
  });
});

test('a supplied reading stands beside typed lines, until its own text changes', async () => {
  const text = 'Recital Fri 6pm';
  const box = new Capturing().type(text, { items: [{ title: 'Winter recital', date: '2027-01-08', start: '18:00' }] });
  expect(await slots(box.type(`Gym Mon 6pm\n\n${text}`))).toEqual(['Gym 01-11 18:00', 'Winter recital 01-08 18:00']);
  expect(await slots(box.type(`Gym Mon 6pm\n\n${text}-8pm`))).toEqual(['Gym 01-11 18:00', 'Recital 01-08 18:00']);
});

test('past a limit there are no rows, and the limit is named', async () => {
  expect(await new Capturing().type('a'.repeat(100_001)).preview()).toMatchObject({
    refusal: 'captureChars',
    rows: [],
  });
});

test('a draft that is put back above a newer one keeps the corrections of both', async () => {
  const box = await corrected('Piano Tue 3pm', 'Piano', { patch: { title: 'Cello' } });
  box.draft = joinDrafts(box.draft, (await corrected('Gym Tue 6pm', 'Gym', { patch: { start: '19:00' } })).draft);
  expect(await slots(box)).toEqual(['Cello 01-12 15:00', 'Gym 01-12 19:00']);
});

describe('a photo’s page', () => {
  const pageOf = (text) => ({
    text,
    lines: text.split('\n').map((line) => ({
      ...spanOf(text, line),
      size: 1,
      sheet: 0,
      box: null,
      unclear: [{ ...spanOf(text, line.split(' ').at(-1)), other: null }],
    })),
  });
  const photographed = () => {
    const box = new Capturing().type('Gym Mon 6pm');
    box.draft = withPage(box.draft, 'letter', pageOf('Recital Fri 6pm\nTrip Tue 9:30am'), null, box.moment);
    return box;
  };
  const linesOf = ({ text, pages }) =>
    pages.flatMap((page) => {
      const slice = ({ start, end }) => pageIn(text, page).text.slice(start, end);
      return page.lines.map((line) => [slice(line), ...line.unclear.map(slice)]);
    });

  test('keeps its lines in place through corrections, and doubts only the words that were not corrected', () => {
    const box = retype(retype(photographed(), 'Recital', 'Winter concert'), '9:30am', '8:15am');
    box.type(`Buy milk\n${box.draft.text}`).type(`${box.draft.text}\nVet Wed 9am`);
    expect(linesOf(box.draft)).toEqual([['Winter concert Fri 6pm', '6pm'], ['Trip Tue 8:15am']]);
  });

  test('can be replaced by a part of itself, and goes when it is pasted over', async () => {
    const box = photographed();
    box.draft = withPage(box.draft, 'letter', pageOf('Trip Tue 9:30am'), null, box.moment);
    expect([box.draft.text, linesOf(box.draft)]).toEqual([
      'Gym Mon 6pm\n\nTrip Tue 9:30am',
      [['Trip Tue 9:30am', '9:30am']],
    ]);
    expect(box.type('Vet Wed 8am').draft.pages).toEqual([]);
  });
});

test('a draft of format 1 opens with its supplied reading, its corrections and the leftover that became an item', async () => {
  const text = 'Recital Fri 6pm\nLovely flowers';
  const [recital, leftover] = text.split('\n').map((line) => spanOf(text, line));
  const slot = { date: '2027-01-08', start: '18:00' };
  const item = { ...slot, title: 'Winter recital', durationMin: null, allDay: false, timeWords: null, link: null };
  const anchor = { isShared: false, nth: 0 };
  const box = new Capturing();
  box.draft = storedDraftSchema.parse({
    text,
    source: 'photo',
    edits: [
      {
        ...anchor,
        span: recital,
        asRead: { words: 'Recital Fri 6pm', ...slot },
        patch: { start: '18:30', doubts: [] },
      },
      { ...anchor, span: leftover, patch: { title: 'Thank Jo' }, included: true },
    ],
    supplied: {
      text,
      parser: 'cloud',
      reading: { items: [{ ...item, prep: ['Bring music'], doubts: [], source: [recital] }], leftovers: [leftover] },
    },
  });
  expect(await box.rows()).toEqual([
    'Winter recital, Fri 8 Jan 18:30–19:30, Bring music',
    'Thank Jo, Thu 7 Jan No time',
  ]);
  expect(storedDraftSchema.parse(JSON.parse(JSON.stringify(box.draft)))).toEqual(box.draft);
});

test('in a draft of format 1, what was done to one day of a repeat stays with that day', async () => {
  const text = 'Piano every Monday 4pm';
  const edit = (date, choices) => ({
    span: spanOf(text, text),
    isShared: true,
    nth: 0,
    asRead: { words: text, date, start: '16:00' },
    patch: {},
    ...choices,
  });
  const edits = [
    edit('2027-01-11', { patch: { title: 'Piano exam', start: '17:00', doubts: [] } }),
    edit('2027-01-25', { included: false }),
  ];
  const box = new Capturing();
  box.draft = storedDraftSchema.parse({ text, source: 'typed', edits, supplied: null });
  await box.accept();
  const lessonsOn = (day) => box.plan.itemsOn(day, ZONE).map(({ title, start }) => `${title} ${WORDING.time(start)}`);
  expect(['2027-01-11', '2027-01-18', '2027-01-25'].map(lessonsOn)).toEqual([
    ['Piano exam 17:00'],
    ['Piano 16:00'],
    [],
  ]);
});
