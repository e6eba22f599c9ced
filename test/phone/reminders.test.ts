import { Platform } from 'react-native';
import { put } from '@/core/model/change';
import { removeItem } from '@/core/series/edit-item';
import { shiftDay } from '@/core/time/day';
import { at } from '@/test/support/alerts';
import { anItem, aPrep, TODAY } from '@/test/support/records';
import { notificationCentre } from './support/notification-centre';
import { launchRelease, settle, unboxPhone } from './support/release-app';

const dentist = anItem('Dentist', `${TODAY} 15:00`, { reminderOffsetMin: 15 });
const pending = () =>
  Array.from(notificationCentre.pending.values(), ({ content, trigger }) => [
    trigger.timestamp,
    content.title,
    content.body,
  ]);
const tap = (item) => require('./support/notification-centre').tapReminder(item.id);

beforeEach(unboxPhone);

describe('permission', () => {
  test('is not asked at launch or for an item with no reminder, but after the first reminder is saved', async () => {
    const app = await launchRelease();
    await app.saveItem(anItem('Book train', TODAY));
    await app.saveItem({ ...dentist, status: 'proposal' });
    expect(notificationCentre.prompts).toBe(0);

    await app.saveItem(dentist);
    expect(notificationCentre.prompts).toBe(1);
    expect(pending()).toEqual([[at('14:45'), 'Dentist', 'Today, 15:00–16:00']]);
    expect(app.notices()).toEqual([]);
  });

  test('is asked for reminders that come from a backup or another phone', async () => {
    await launchRelease();
    await require('@/stores/plan/plan-store').mergeEntries([{ collection: 'items', record: dentist }]);
    await settle();
    expect([notificationCentre.prompts, pending().length]).toEqual([1, 1]);
  });

  test('a prompt left open for a minute does not use up the undo time', async () => {
    let answer;
    notificationCentre.userAllows = new Promise((resolve) => (answer = resolve));
    const app = await launchRelease();
    await app.saveItem(dentist);
    await jest.advanceTimersByTimeAsync(60_000);
    answer(true);
    await jest.advanceTimersByTimeAsync(25_000);
    expect(pending()).toHaveLength(1);

    await app.undo();
    expect(pending()).toEqual([]);
  });

  test('refused, it shows one banner to system settings; given there, it sets the reminders', async () => {
    notificationCentre.userAllows = false;
    const app = await launchRelease();
    await app.saveItem(dentist);
    await app.saveItem(anItem('Swim', `${TODAY} 17:00`, { reminderOffsetMin: 0 }));
    expect([notificationCentre.prompts, app.notices().length, pending()]).toEqual([1, 1, []]);

    app.notices()[0].action.run();
    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
    notificationCentre.answer = 'granted';
    await app.returnAt(at('10:05'));
    expect([app.notices().length, pending().length]).toEqual([0, 2]);
  });
});

describe('with permission', () => {
  beforeEach(() => {
    notificationCentre.answer = 'granted';
  });

  test('a reminder follows every edit, tick, delete and undo', async () => {
    const app = await launchRelease({ items: [dentist] });
    const moved = { ...dentist, title: 'Hygienist', start: at('16:00') };
    await app.edit(() => [put('items', moved), put('preps', aPrep(dentist, 'Bring the form'))]);
    const reminder = [at('15:45'), 'Hygienist', 'Today, 16:00–17:00\n• Bring the form'];
    expect(pending()).toEqual([reminder]);

    await app.tick(dentist, true);
    expect(pending()).toEqual([]);
    await app.tick(dentist, false);
    expect(pending()).toEqual([reminder]);
    await app.edit((plan) => removeItem(plan, dentist.id));
    expect(pending()).toEqual([]);
    await app.undo();
    expect(pending()).toEqual([reminder]);
  });

  test('it rings with a sound, on Android through a channel that pops up', async () => {
    await launchRelease({ items: [dentist] });
    const { content, trigger } = notificationCentre.pending.get(dentist.id);
    const { HIGH } = require('expo-notifications').AndroidImportance;
    expect(content.sound).toBe(true);
    expect(notificationCentre.channels[trigger.channelId]?.importance).toBe(Platform.select({ android: HIGH }));
  });

  test('the nearest 60 are set, and refilled as they ring', async () => {
    const items = Array.from({ length: 70 }, (_, index) =>
      anItem(`Run ${index}`, `${shiftDay(TODAY, index)} 18:00`, { reminderOffsetMin: 5 }),
    );
    const app = await launchRelease({ items });
    const ids = items.map(({ id }) => id);
    expect([...notificationCentre.pending.keys()]).toEqual(ids.slice(0, 60));

    for (const id of ids.slice(0, 3)) notificationCentre.pending.delete(id);
    await app.returnAt(at('09:00', shiftDay(TODAY, 3)));
    expect([...notificationCentre.pending.keys()]).toEqual(ids.slice(3, 63));
  });

  test('one that is due but has not rung yet is left to ring', async () => {
    const app = await launchRelease({ items: [dentist] });
    await app.returnAt(at('14:45'));
    expect(pending()).toHaveLength(1);
  });

  test('one saved after its moment rings at the start, also after a restart', async () => {
    const soon = { ...dentist, start: at('10:10') };
    await (await launchRelease()).saveItem(soon);
    expect(pending()).toEqual([[at('10:10'), 'Dentist', 'Today, 10:10–11:10']]);
    await launchRelease({ items: [soon] });
    expect(pending()).toHaveLength(1);
  });

  test('one that has rung stays silent through an edit, an undo and a restart, until its item moves', async () => {
    const app = await launchRelease({ items: [dentist] });
    notificationCentre.pending.clear();
    await app.returnAt(at('14:50'));
    await app.saveItem({ ...dentist, title: 'Hygienist' });
    await app.edit((plan) => removeItem(plan, dentist.id));
    await app.undo();
    expect(pending()).toEqual([]);

    const restarted = await launchRelease({ items: [dentist] });
    expect(pending()).toEqual([]);
    await restarted.saveItem({ ...dentist, start: at('14:55') });
    expect(pending()[0][0]).toBe(at('14:55'));
  });

  test('an unchanged one is left alone, except that each launch sets it afresh', async () => {
    const app = await launchRelease({ items: [dentist] });
    const first = notificationCentre.pending.get(dentist.id);
    await app.saveItem(anItem('Book train', TODAY));
    expect(notificationCentre.pending.get(dentist.id)).toBe(first);

    await launchRelease({ items: [dentist] });
    expect(notificationCentre.pending.get(dentist.id)).not.toBe(first);
    expect(pending()).toHaveLength(1);
  });

  test('wiping the device leaves nothing to ring', async () => {
    await launchRelease({ items: [dentist] });
    await require('@/test/support/features').erasePlanHere();
    await settle();
    expect(pending()).toEqual([]);
  });

  test('one that the system refuses is reported and tried again, and holds up no other', async () => {
    notificationCentre.refusedId = dentist.id;
    const app = await launchRelease({ items: [dentist, anItem('Swim', `${TODAY} 17:00`, { reminderOffsetMin: 0 })] });
    expect(pending()).toHaveLength(1);
    expect(app.notices()[0].text).toMatch(/reminder couldn’t be set/);

    notificationCentre.refusedId = null;
    await jest.advanceTimersByTimeAsync(60_000);
    expect([pending().length, app.notices()]).toEqual([2, []]);
  });

  test('a tap opens the item, or Today when it is gone', async () => {
    const app = await launchRelease({ items: [dentist] });
    const rung = notificationCentre.pending.get(dentist.id);
    tap(dentist);
    expect(app.opened).toEqual([['Editor', { itemId: dentist.id }]]);

    notificationCentre.lastTap = { notification: { request: rung } };
    expect((await launchRelease({ items: [dentist] })).opened).toEqual([['Editor', { itemId: dentist.id }]]);

    notificationCentre.lastTap = { notification: { request: rung } };
    expect((await launchRelease()).opened).toEqual([['Today', undefined]]);
  });
});
