import fc from 'fast-check';
import { keyOf } from '@/core/model/entry';
import { idOnDay } from '@/core/model/occurrence-ids';
import { ownerKeyOf } from '@/core/model/owner';
import { WRITE_LAG_MS } from '@/core/sync/pull';
import { DAY_MS, MINUTE_MS } from '@/core/time/clock';
import { SEEDED } from '@/test/support/arbitraries';
import { World } from '@/test/support/devices';
import { anItem, aPrep, aRecord, aSeries, NOW, TODAY } from '@/test/support/records';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.mock('@/services/log', () => ({ logError() {}, logged: () => () => {} }));
jest.useFakeTimers();

const world = new World(3);

const dentist = anItem('Dentist', '2027-01-12 15:00', { id: 'dentist' });
const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY', { id: 'piano' });
const swim = aRecord({ id: 'swim', name: 'Swim', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const RECORDS = {
  items: [dentist, piano],
  preps: [aPrep(dentist, 'Card'), aPrep(dentist, 'Form', 1), aPrep(piano, 'Book')],
  plans: [swim],
  sessions: [aRecord({ planId: swim.id, date: TODAY, minutes: 30, itemId: null })],
};
const LESSONS = ['2027-01-18', '2027-01-25'].map((day) => idOnDay(piano.id, day));

/** What a user can do, given a device, what it shows, and a number that no other step has. */
const ACTIONS = {
  rename: (device, { item }, n) => item && device.edit(item, { title: `Title ${n}` }),
  move: (device, { item }, n) => item && device.move(item, NOW + (n + 1) * 90 * MINUTE_MS),
  tick: (device, { item }) => item && device.tick(item, item.status !== 'done'),
  delete: (device, { item }) => item && device.delete(item),
  addPrep: (device, { item }, n) => item && device.edit(item, { nextPrep: `Prep ${n}` }),
  tickPrep: (device, { prep }) => prep && device.tickPrep(prep, !prep.done),
  rewordPrep: (device, { item, prep }, n) =>
    prep &&
    device.edit(item, ({ preps }) => ({
      preps: preps.map((one) => (one.id === prep.id ? { ...one, text: `Prep ${n}` } : one)),
    })),
  deletePrep: (device, { item, prep }) =>
    prep && device.edit(item, ({ preps }) => ({ preps: preps.filter(({ id }) => id !== prep.id) })),
  renameSeries: (device, { item }, n) => item && device.edit(item, { title: `Title ${n}` }, 'All'),
  deleteSeries: (device, { item }) => item && device.delete(item, 'All'),
  renamePlan: (device, { weekly }, n) =>
    weekly && device.act((app) => app.saveWeeklyPlan({ ...weekly, name: `Plan ${n}` }, weekly)),
  deletePlan: (device, { weekly }) => weekly && device.act((app) => app.deleteWeeklyPlan(weekly)),
  logSession: (device, { weekly }) => weekly && device.act((app) => app.logSession(weekly)),
  removeSession: (device, { session }) => session && device.act((app) => app.removeSession(session.id)),
  switchConsent: (device) => device.set({ cloudConsent: !device.plan.settings.cloudConsent }),
  setReminder: (device, _, n) => device.set({ defaultReminderMin: 100 + n }),
  undo: (device) => device.undo(),
  takeOffer: (device) => device.offer?.action && device.takeOffer(),
};

/** Steps keep to one subject, so that they often collide. */
const SUBJECTS = [
  { ids: [dentist.id], actions: Object.keys(ACTIONS).slice(0, 8) },
  { ids: LESSONS, actions: Object.keys(ACTIONS).slice(0, 10) },
  { ids: [dentist.id], actions: Object.keys(ACTIONS).slice(10, 16) },
];

const scripts = fc.constantFrom(...SUBJECTS).chain(({ ids, actions }) => {
  const device = fc.nat(2);
  const action = fc.constantFrom(...actions, 'undo', 'takeOffer');
  const edit = fc.record({ device, action, id: fc.constantFrom(...ids), nth: fc.nat(2) });
  const plainSync = fc.record({ device, mishap: fc.constant('none') });
  const mishap = fc.constantFrom(
    'offline',
    'dropped',
    'reply lost',
    'delivered late',
    'slow to show',
    'killed',
    'overtaken',
  );
  const badSync = fc.record({
    device,
    mishap,
    at: fc.oneof(fc.nat(1), fc.nat(9)),
    meanwhile: fc.oneof(edit, plainSync),
  });
  const step = fc.oneof(
    { weight: 5, arbitrary: edit },
    { weight: 2, arbitrary: plainSync },
    { weight: 2, arbitrary: badSync },
  );
  return fc.array(step, { maxLength: 30, size: 'max' });
});

const skew = fc.constantFrom(0, -3000, -60 * MINUTE_MS, 60 * MINUTE_MS, 365 * DAY_MS);
const skews = fc.oneof(fc.constant([0, 0, 0]), fc.tuple(skew, skew, skew));

/** All that a device shows, by path: "piano", "piano/piano_2027-01-18", "piano/piano_2027-01-18/title"… */
function thingsOn({ plan }) {
  const things = {};
  const note = (path, record, fields, inherited = {}) => {
    things[path] = 'there';
    for (const field of fields)
      things[`${path}/${field}`] = record[field] === inherited[field] ? 'inherited' : record[field];
  };
  for (const item of [dentist.id, piano.id, ...LESSONS].flatMap((id) => plan.find('items', id) ?? [])) {
    const series = LESSONS.includes(item.id) ? plan.find('items', piano.id) : undefined;
    const path = series ? `${series.id}/${item.id}` : item.id;
    note(path, item, ['title', 'start', 'status'], { title: series?.title });
    for (const prep of plan.prepsOf(item.id)) note(`${path}/${prep.id}`, prep, ['text', 'done']);
  }
  for (const weekly of plan.weeklyPlans()) {
    note(weekly.id, weekly, ['name']);
    for (const session of plan.sessionsInWeekOf(TODAY)) note(`${weekly.id}/${session.id}`, session, []);
  }
  note('main', plan.settings, ['cloudConsent', 'defaultReminderMin']);
  return things;
}

const isWithin = (path, outer) => path.startsWith(`${outer}/`);

/** What an action changed. Of a thing that came or went, only that counts, and not its details. */
function effectsBetween(before, after) {
  const changed = Object.keys({ ...before, ...after }).filter((path) => before[path] !== after[path]);
  return changed
    .filter((path) => !changed.some((outer) => isWithin(path, outer)))
    .map((path) => ({ path, value: after[path], saw: before }));
}

async function play(script) {
  const effects = [];
  const told = [];
  const strays = [];
  const editedAt = new Map();

  async function edit({ action, id, nth }, device) {
    const [{ plan }, before, n] = [device, thingsOn(device), effects.length];
    const item = plan.find('items', id);
    const weekly = plan.find('plans', swim.id);
    const pick = (list) => list[nth % list.length];
    const shown = {
      item,
      weekly,
      prep: item && pick(plan.prepsOf(id)),
      session: weekly && pick(plan.sessionsInWeekOf(TODAY)),
    };
    await ACTIONS[action](device, shown, n);
    editedAt.set(device, world.server.time);
    effects.push(...effectsBetween(before, thingsOn(device)).map((effect) => ({ ...effect, action, device })));
  }

  async function sync({ mishap, at, meanwhile }, device) {
    const { server } = world;
    const fail = () => Promise.reject({ reason: 'unreachable' });
    let count = 0;
    device.wire = async (request, call) => {
      if (mishap === 'offline') return fail();
      if (count++ !== at) return request();
      if (mishap === 'delivered late') strays.push(request);
      if (mishap === 'dropped' || mishap === 'delivered late') return fail();
      if (mishap === 'reply lost') return request().then(fail, fail);
      if (mishap === 'overtaken')
        return request().finally(
          () => (meanwhile.action || world.devices[meanwhile.device] !== device) && take(meanwhile),
        );
      const longestLagMs = Math.min(WRITE_LAG_MS - 1000, server.time - (editedAt.get(device) ?? 0));
      server.lagMs = mishap === 'slow to show' && call === 'push' ? longestLagMs : 0;
      return request().finally(() => (server.lagMs = 0));
    };
    if (mishap === 'killed') device.disk.writesLeft = at;
    await device.sync();
    device.disk.writesLeft = Infinity;
    if (mishap === 'killed') await device.restart();
    if (device.notices.length > 0) told.push(...(await device.app.readLostEdits()).map((lost) => ({ device, lost })));
  }

  const take = (step) => (step.action ? edit : sync)(step, world.devices[step.device]);
  for (const step of script) await take(step);
  for (const stray of strays) await stray().catch(() => undefined);
  await world.settle(world.devices.map((device) => ({ sync: () => sync({ mishap: 'none' }, device) })));
  return { effects, told };
}

function wasTold({ device, path }, told) {
  const ids = path.split('/');
  return told.some((each) => each.device === device && each.lost.records.some(({ record }) => ids.includes(record.id)));
}

/** The same field, or a deletion and an edit within what it deleted. */
function isSameThing(one, other) {
  const deletes = (outer, inner) => outer.value === undefined && isWithin(inner.path, outer.path);
  return one.path === other.path || deletes(one, other) || deletes(other, one);
}

test('every action survives, unless a later one changed the same thing and its user saw that or the loser was told', () =>
  fc.assert(
    fc.asyncProperty(skews, scripts, async (clockSkews, script) => {
      await world.begin(RECORDS);
      world.server.pageSize = 3;
      world.devices.forEach((device, number) => (device.skewMs = clockSkews[number]));
      const { effects, told } = await play(script);

      const agreed = thingsOn(world.devices[0]);
      for (const device of world.devices) expect([thingsOn(device), await device.countUnsent()]).toEqual([agreed, 0]);

      const lostUnseen = effects.filter((effect, index) => {
        const { path, value } = effect;
        const later = effects.slice(index + 1).filter((other) => isSameThing(effect, other));
        if (agreed[path] === value || later.some(({ saw }) => saw[path] === value)) return false;
        // No one can tell which of two edits was later on clocks that disagree.
        const rivals = clockSkews.some(Boolean)
          ? effects.filter((other) => other !== effect && isSameThing(effect, other))
          : later;
        // Of two like actions, the later stands for both.
        if (rivals.some((other) => other.path === path && other.value === value)) return false;
        return rivals.length === 0 || !wasTold(effect, told);
      });
      expect(lostUnseen.map(({ action, path, value }) => ({ action, path, value }))).toEqual([]);

      const live = [...world.server.documents.values()].filter(({ record }) => record.deletedAt === null);
      expect(live.filter((entry) => !live.map(keyOf).includes(ownerKeyOf(entry)))).toEqual([]);
    }),
    SEEDED,
  ));
