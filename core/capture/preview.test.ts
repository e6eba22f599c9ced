import { Capturing } from '@/test/support/capturing';
import { anItem, aSeries } from '@/test/support/records';
import { skipDay } from '../series/edit-item';

const football = aSeries('Football', '2027-01-08 17:00', 'FREQ=WEEKLY');
const fromThe22nd = { title: 'Football', was: { date: '2027-01-22' }, reach: 'following', words: 'Football' };
const moved = (becomes) => ({ ...fromThe22nd, kind: 'moved', becomes: { date: '2027-01-22', ...becomes } });

const clashesIn = async (box) =>
  (await box.preview()).rows.flatMap(
    ({ item, fit }) => fit?.with?.map(({ title }) => `${item.title} with ${title}`) ?? [],
  );

test('a move from one day on is checked on its later days, but not on those that it skips', async () => {
  const box = new Capturing({ items: [football, anItem('Concert', '2027-02-05 18:15')] });
  box.type('Football is later', { changes: [moved({ start: '17:30' })] });
  expect(await clashesIn(box)).toEqual(['Football with Concert']);
  box.apply((plan) => [skipDay(football.id, '2027-02-05', plan)]);
  expect(await clashesIn(box)).toEqual([]);
});

test.each([moved({ start: '19:00' }), { ...fromThe22nd, kind: 'cancelled' }])(
  'a series that is $kind from one day on frees its later days, and keeps the earlier',
  async (change) => {
    const items = [
      { title: 'Haircut', date: '2027-01-15', start: '17:15', words: 'Haircut' },
      { title: 'Piano', date: '2027-01-29', start: '17:15', words: 'Piano' },
    ];
    const box = new Capturing({ items: [football] }).type('Football\nHaircut\nPiano', { items, changes: [change] });
    expect(await clashesIn(box)).toEqual(['Haircut with Football']);
  },
);

test('a move whose new rule has ended by then still shows', async () => {
  const repeat = { rule: 'FREQ=WEEKLY;UNTIL=20270115', zone: null, skipped: [] };
  const box = new Capturing({ items: [football] }).type('Football', { changes: [moved({ start: '19:00', repeat })] });
  expect(await box.rows()).toEqual([expect.stringMatching(/^Move Football/)]);
});
