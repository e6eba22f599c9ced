import fc from 'fast-check';
import { anItem } from '@/test/support/records';
import { MemoryDevice, MemoryServer } from '@/test/support/sync';
import { RemoteFailure } from './ports';
import { WRITE_LAG_MS } from './pull';

const ITEMS = ['a', 'b', 'c', 'd'].map((id) => anItem('Dentist', '2027-01-12 15:00', { id }));
const HOUR_MS = 3_600_000;

const device = fc.nat(2);
const item = fc.constantFrom(...ITEMS);
const kind = fc.constant;
const fate = fc.constantFrom('answered', 'answered', 'answered', 'answered', 'dropped', 'reply lost', 'repeated');
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: kind('edit'), device, item, title: fc.constantFrom('x', 'y', 'z') }) },
  { weight: 1, arbitrary: fc.record({ kind: kind('delete'), device, item }) },
  { weight: 4, arbitrary: fc.record({ kind: kind('sync'), device }) },
  { weight: 12, arbitrary: fc.record({ kind: kind('network'), device, fate }) },
  { weight: 1, arbitrary: fc.record({ kind: kind('stray request') }) },
  { weight: 1, arbitrary: fc.record({ kind: kind('restart'), device }) },
  { weight: 2, arbitrary: fc.record({ kind: kind('wait'), ms: fc.constantFrom(1, 100, 5000, WRITE_LAG_MS) }) },
);
const skews = fc.array(fc.constantFrom(0, 0, -100, -HOUR_MS, HOUR_MS), { minLength: 3, maxLength: 3 });

const settle = () => new Promise(setImmediate);

/** Three devices whose requests wait on the wire until a step decides their fate. */
function aWorld(clockSkews) {
  const server = Object.assign(new MemoryServer(), { pageSize: 2 });
  const wires = clockSkews.map(() => []);
  const strays = [];
  const devices = clockSkews.map((skew, number) => {
    const send = (perform) => new Promise((resolve, reject) => wires[number].push({ perform, resolve, reject }));
    const remote = {
      pull: (collection, after) => send(() => server.pull(collection, after)),
      // Stamped as it sets out, so it can show up after a write with a later stamp.
      push: (entries, sentAt = server.time) =>
        send(() => server.push(entries, Math.max(sentAt, server.time - WRITE_LAG_MS + 1))),
    };
    return new MemoryDevice(remote, () => server.time + skew);
  });

  /** The first waiting request meets this fate, and the others are answered. */
  async function deliver(number, firstFate) {
    for (const [place, { perform, resolve, reject }] of wires[number].splice(0).entries()) {
      const outcome = place === 0 ? firstFate : 'answered';
      if (outcome === 'repeated') strays.push(perform);
      if (outcome === 'reply lost') await perform().catch(() => undefined);
      if (outcome === 'reply lost' || outcome === 'dropped') reject(new RemoteFailure('unreachable'));
      else await perform().then(resolve, reject);
    }
    await settle();
  }

  function startSync(number) {
    if (wires[number].length === 0)
      devices[number].sync().catch((error) => expect(error).toBeInstanceOf(RemoteFailure));
  }

  return { server, devices, wires, strays, deliver, startSync };
}

test('three devices end on the newest edit of each record, whatever their clocks, requests and restarts do', async () => {
  await fc.assert(
    fc.asyncProperty(skews, fc.array(step, { maxLength: 90, size: 'max' }), async (clockSkews, steps) => {
      const { server, devices, wires, strays, deliver, startSync } = aWorld(clockSkews);
      const edits = [];
      for (const { kind, device: number, item, title, fate, ms } of steps) {
        if (kind === 'edit' || kind === 'delete') {
          const here = devices[number];
          const seen = here.record('items', item.id);
          edits.push(kind === 'edit' ? here.put('items', { ...item, title }) : here.remove('items', item.id));
          expect(edits.at(-1).updatedAt).toBeGreaterThan(seen?.updatedAt ?? 0);
        }
        if (kind === 'sync') startSync(number);
        if (kind === 'network') await deliver(number, fate);
        if (kind === 'stray request')
          await strays
            .shift()?.()
            .catch(() => undefined);
        if (kind === 'wait') server.time += ms;
        if (kind === 'restart') {
          strays.push(...wires[number].splice(0).map(({ perform }) => perform));
          devices[number].restart();
        }
      }

      for (const stray of strays) await stray().catch(() => undefined);
      for (let pass = 0; pass < 4; pass++) {
        for (const number of devices.keys()) {
          startSync(number);
          while (wires[number].length > 0) await deliver(number, 'answered');
        }
        server.time += WRITE_LAG_MS;
      }

      for (const id of new Set(edits.map((edit) => edit.id))) {
        const versions = edits.filter((edit) => edit.id === id);
        const newest = versions.filter((edit) => versions.every((other) => other.updatedAt <= edit.updatedAt));
        const deletions = newest.filter((edit) => edit.deletedAt !== null);
        const agreed = server.record('items', id);
        expect(deletions.length > 0 ? deletions : newest).toContainEqual(agreed);
        for (const each of devices) expect(each.record('items', id)).toEqual(agreed);
      }
      for (const each of devices) expect(each.unsent()).toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
