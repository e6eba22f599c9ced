import fc from 'fast-check';
import { allowanceOf } from '@/core/cloud/quota';
import { put, remove } from '@/core/model/change';
import { newShare } from '@/core/shares/share';
import { bind } from '@/services/bindings';
import formatOne from '@/test/fixtures/stored-format-1.json';
import { phone, resetPhone } from '@/test/phone/support/phone-calendar';
import {
  add,
  answering,
  installCloud,
  notices,
  pass,
  signInAs,
  signOutAnd,
  titlesInView,
  titlesOf,
} from '@/test/support/accounts';
import { SEEDED } from '@/test/support/arbitraries';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, NOW } from '@/test/support/records';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { withSyncing } from '../calendars/with-syncing';
import { readDraftInCloud } from '../capture/cloud-text-store';
import { setDraftText, useDraftStore } from '../capture/draft-store';
import { currentAccount } from '../cloud/account-store';
import { currentEntitlement } from '../cloud/entitlement-store';
import { launch } from '../launch';
import { allEntries, currentPlan } from '../plan/plan-store';
import { save, saveSettings } from '../plan/save';
import { currentDiary } from '../schedule/diary';
import { keepShare, useInboxStore } from '../shares/inbox-store';
import { switchSync, syncNow } from '../sync/sync';
import { currentSyncStatus } from '../sync/sync-store';
import { deleteAccount } from './delete-account';
import { eraseOtherPlan, findOtherPlans } from './other-plans';

jest.mock('@/services/cloud/firebase', () => ({ connect: jest.fn() }));
jest.mock('@/services/cloud/settings', () => ({ isCloudSetUp: () => true, cloudSettings: () => ({}) }));
jest.mock('@/services/sync/account-remote');
jest.mock('@/services/shares/watch');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const [KEEP, ERASE, STAY] = ['Sign out and keep my plan', 'Sign out and erase it here', 'Stay signed in'];
const [ADD, APART] = ['Add it to this account', 'Keep it apart'];

let cloud;
let disk;

async function start(rows = []) {
  await pass();
  cloud = installCloud();
  disk = installFaultyStorage(rows);
  await answering(launch());
}

const onServer = (uid) => titlesOf(cloud.serverOf(uid).documents);
const draft = () => useDraftStore.getState().text;
const shared = () => useInboxStore.getState().shares.map(({ text }) => text);
const share = (text) => keepShare(newShare({ id: text, receivedAt: NOW, kind: 'text', text }));
const everythingStored = () => JSON.stringify([...disk.rows]);

beforeAll(() => jest.useFakeTimers({ now: NOW }));
beforeEach(() => start());

test('the first account takes what was made signed out, and gets it all back after another’s visit', async () => {
  cloud.entitlements.ada = { plan: 'trial', trialStartedAt: NOW, trialSuccessCount: 20 };
  await add('Ada’s');
  setDraftText('Ada’s draft');
  await share('note');
  await signInAs('ada');
  await answering(saveSettings({ cloudConsent: true }));
  await answering(switchSync(false));
  const view = () => [
    titlesInView(),
    draft(),
    shared(),
    currentPlan().settings.cloudConsent,
    allowanceOf(currentEntitlement(), NOW).runsLeft,
    currentAccount() && currentSyncStatus().phase,
  ];

  await signOutAnd(KEEP);
  expect(view()).toEqual([[], '', [], false, 0, null]);
  await signInAs('ben');
  expect(view()).toEqual([[], '', [], false, 20, 'synced']);
  await add('Ben’s');
  await signOutAnd(KEEP);
  await signInAs('ada');
  expect(view()).toEqual([['Ada’s'], 'Ada’s draft', ['note'], true, 0, 'off']);
  await answering(switchSync(true));
  expect([onServer('ada'), onServer('ben')]).toEqual([['Ada’s'], ['Ben’s']]);
  const verified = cloud.calls.filter(({ name }) => name === 'verifyCode');
  expect(verified.map(({ request }) => request.bringsGuest)).toEqual([true, false, false]);
});

describe('with a plan put away, and another made signed out', () => {
  async function arrange() {
    await signInAs('ada');
    await add('Ada’s');
    await signOutAnd(KEEP);
    await add('Visitor’s');
    setDraftText('Visitor’s draft');
    await share('note');
    await answering(saveSettings({ cloudConsent: true }));
  }
  beforeEach(arrange);

  test('they join on the user’s word, without the visitor’s consent', async () => {
    const [question] = await signInAs('ada', ADD);
    expect(question.lines).toEqual(['Visitor’s', 'The text in Capture', '1 share']);
    expect([onServer('ada'), draft(), shared()]).toEqual([['Ada’s', 'Visitor’s'], 'Visitor’s draft', ['note']]);
    expect(currentPlan().settings.cloudConsent).toBe(false);
    await signOutAnd(KEEP);
    expect([titlesInView(), draft(), shared()]).toEqual([[], '', []]);
  });

  test('a calendar gets the changes that were still waiting for it, and until it is read, no time is called free', async () => {
    resetPhone();
    await answering(
      withSyncing((syncing) => syncing.linkCalendars('device')),
      'Add them',
    );
    const [swim, choir] = ['Swim', 'Choir'].map((title) =>
      anItem(title, '2027-02-01 15:00', { targetCalendarId: defaultTargetCalendarId() }),
    );
    await answering(save(() => [put('items', swim), put('items', choir)]));
    phone.isBroken = true;
    await answering(
      save((plan) => [put('items', { ...plan.find('items', swim.id), title: 'Gala' }), remove('items', choir.id)]),
    );
    await signInAs('ada', ADD);
    expect([phone.events.length, currentDiary().calendarsOn(swim.date)]).toEqual([2, 'unreadable']);
    phone.isBroken = false;
    await answering(withSyncing((syncing) => syncing.syncAll()));
    expect(phone.events).toMatchObject([{ title: 'Gala' }]);
  });

  test.each([
    ['signing out', () => signOutAnd(ERASE)],
    ['deleting the account', () => answering(deleteAccount('ada', 'DELETE', false))],
  ])('erasing by %s takes only that account’s things', async (_, erase) => {
    await signInAs('ada', APART);
    expect([titlesInView(), onServer('ada'), draft()]).toEqual([['Ada’s'], ['Ada’s'], '']);
    await erase();
    expect([titlesInView(), draft(), shared()]).toEqual([['Visitor’s'], 'Visitor’s draft', ['note']]);
    expect(everythingStored()).not.toMatch(/Ada’s|ada@/);
  });

  test('a deleted account’s plan stays beside the visitor’s', async () => {
    await signInAs('ada', APART);
    await answering(deleteAccount('ada', 'DELETE', true));
    expect(titlesInView()).toEqual(['Ada’s', 'Visitor’s']);
  });

  test('the one that is out of view can be erased', async () => {
    await answering(eraseOtherPlan((await findOtherPlans())[0]), 'Erase it from this device');
    expect([await findOtherPlans(), titlesInView()]).toEqual([[], ['Visitor’s']]);
    expect(everythingStored()).not.toMatch(/Ada’s|ada@/);
  });

  test('a put-away plan whose account was deleted is offered to the same address', async () => {
    cloud.deleted.add('ada');
    await signInAs('ada', APART, ADD);
    expect(onServer('new-ada')).toEqual(['Ada’s']);
  });

  test('damage to the list of people loses no plan and mixes none', async () => {
    disk.rows.set('dayleaf/people', '{"version":2,"val');
    await answering(launch());
    expect(titlesInView()).toEqual(['Visitor’s']);
    await signInAs('ada', APART);
    expect(titlesInView()).toEqual(['Ada’s']);
  });

  test('a kill at any write of their joining leaves them apart or joined', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const [rows, outcomes] = [[...disk.rows], new Set()];
    for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
      await start(rows);
      jest.spyOn(cloud.serverOf('ada'), 'pull').mockRejectedValue(new Error('unreachable'));
      disk.writesLeft = writes;
      await signInAs('ada', ADD);
      wasKilled = disk.writesLeft < 0;
      await start([...disk.rows]);
      outcomes.add([currentAccount()?.uid, titlesInView(), draft(), shared()].join(' | '));
    }
    expect([...outcomes]).toEqual([
      ' | Visitor’s | Visitor’s draft | note',
      'ada | Ada’s,Visitor’s | Visitor’s draft | note',
    ]);
  });
});

test('signing out of an account that was deleted elsewhere keeps the only copy, but not its consent', async () => {
  await signInAs('ada');
  await add('Ada’s');
  await answering(saveSettings({ cloudConsent: true }));
  cloud.deleted.add('ada');
  cloud.isOffline = true;
  expect((await signOutAnd(STAY))[0].answers).not.toContain(ERASE);

  cloud.isOffline = false;
  expect(await signOutAnd(ERASE)).toEqual([]);
  expect([currentAccount(), titlesInView(), currentPlan().settings.cloudConsent]).toEqual([null, ['Ada’s'], false]);
  expect(notices()).toEqual([expect.stringContaining('Your account was deleted')]);
  await signInAs('ben', APART);
  expect(onServer('ben')).toEqual([]);
});

test('reminders follow the plan in view', async () => {
  const ringing = new Map();
  const notifier = {
    permission: async () => 'granted',
    scheduled: async () => [...ringing.values()],
    schedule: async (reminder) => ringing.set(reminder.id, reminder),
    cancel: async (id) => ringing.delete(id),
  };
  const dentist = anItem('Dentist', '2027-03-01 15:00', { reminderOffsetMin: 15 });
  bind({ notifier });
  await signInAs('ada');
  await answering(save(() => [put('items', dentist)]));
  await signOutAnd(KEEP);
  expect(ringing.size).toBe(0);
  await signInAs('ada');
  expect([...ringing.keys()]).toEqual([dentist.id]);
  bind({});
});

test('a cloud reply that comes after a change of account reaches nobody', async () => {
  let reply;
  cloud.functions.parseText = () => new Promise((_, reject) => (reply = reject));
  await signInAs('ada');
  setDraftText('Ada’s secret');
  await answering(void readDraftInCloud(), 'Send once');
  await signOutAnd(KEEP);
  await signInAs('ben');
  reply(new Error('nothing-found'));
  await pass(60);
  expect([draft(), allEntries()]).toEqual(['', []]);
  expect(cloud.calls.filter(({ uid, name }) => uid === 'ben' && /parse/i.test(name))).toEqual([]);
});

test('whatever three people do in turn, each item is only ever where its maker put it', async () => {
  const step = fc.constantFrom('ada', 'ben', KEEP, ERASE, 'add', 'add', 'relaunch');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      await start();
      await signInAs('ada');
      const made = { ada: [], ben: [], nobody: [] };
      const who = () => currentAccount()?.uid ?? 'nobody';
      for (const [index, action] of steps.entries()) {
        if (action === 'add') await add(made[who()][made[who()].push(`Item ${index + 10}`) - 1]);
        else if (action === 'relaunch') await answering(launch());
        else if (action in made && !currentAccount()) await signInAs(action, APART);
        else if (!(action in made) && currentAccount()) await Promise.all([signOutAnd(action), syncNow()]);
        expect([titlesInView(), onServer('ada'), onServer('ben')]).toEqual([made[who()], made.ada, made.ben]);
      }
    }),
    { ...SEEDED, numRuns: 15 },
  );
});

describe('a device that ran version 1.0', () => {
  const withAccount = (value) =>
    Object.entries({ ...formatOne, 'dayleaf/value/account': JSON.stringify({ version: 1, value }) });

  test('keeps its calendar link and default through signing out and in, and says so', async () => {
    await start(Object.entries(formatOne));
    const [{ uid }, titles, target] = [currentAccount(), titlesInView(), defaultTargetCalendarId()];
    const [{ lines }] = await signOutAnd(KEEP);
    expect(lines).toContainEqual(expect.stringContaining('Google Calendar stays linked'));
    expect(defaultTargetCalendarId()).toBeNull();
    await signInAs(uid);
    expect([titlesInView(), defaultTargetCalendarId()]).toEqual([titles, expect.stringContaining(target)]);
  });

  test.each([
    ['signed out', null],
    ['paused under another account', { uid: 'ben', email: 'ben@dayleaf.test' }],
  ])('and was left %s shows its plan, and sends it nowhere unasked', async (_, account) => {
    await start(withAccount(account));
    expect([currentAccount(), titlesInView().length]).toEqual([null, 7]);
    expect(await signInAs('ben', APART)).toHaveLength(1);
    expect(onServer('ben')).toEqual([]);
  });
});
