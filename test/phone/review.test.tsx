import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import CaptureScreen from '@/app/screens/capture-screen';
import InboxScreen from '@/app/screens/inbox-screen';
import { put } from '@/core/model/change';
import { newShare } from '@/core/shares/share';
import { setDraftText, startDraft, supplyReading } from '@/stores/capture/draft-store';
import { useClockStore } from '@/stores/clock-store';
import { endFirstOpen } from '@/stores/first-open-store';
import { commit, currentPlan, startPlan } from '@/stores/plan/plan-store';
import { startUndo } from '@/stores/plan/save';
import { keepShare } from '@/stores/shares/inbox-store';
import { readShare } from '@/stores/shares/read-share';
import { startShares } from '@/stores/shares/start';
import { listingOf, readingWith, WORDING } from '@/test/support/capturing';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { pass, showAsScreen, tap } from './support/on-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/services/navigation', () => ({ ...jest.requireActual('@/services/navigation'), openTab: jest.fn() }));

const slot = (when) => ({ date: `2027-${when.slice(0, 5)}`, ...(when.length > 5 && { start: when.slice(6) }) });
const plan = (...items) => commit(() => items.map(([title, when]) => put('items', anItem(title, `2027-${when}`))));
const listing = () => listingOf(currentPlan());

async function choose(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

async function paste(text, said) {
  await showAsScreen(CaptureScreen);
  act(() => {
    setDraftText(text);
    if (said) supplyReading({ text, reading: readingWith(text, said), parser: 'cloud' });
  });
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await runOnly(startPlan, startUndo, startDraft, startShares);
  await erasePlanHere();
  useClockStore.setState({ wording: WORDING, zone: ZONE, now: NOW, today: TODAY, locale: 'en-GB' });
  endFirstOpen();
});

test('a title, a day, a maybe and an unused date are each mended by taps', async () => {
  const text = 'Join us for the spring concert on 12 Jan at 6pm. Rehearsal 13 Jan at 4pm. Quiz 20 Jan. Raffle 22 Jan.';
  const times = [
    ['12 Jan at 6pm', '01-12 18:00'],
    ['13 Jan at 4pm', '01-13 16:00'],
    ['20 Jan', '01-20'],
    ['22 Jan', '01-22'],
  ];
  await paste(text, {
    items: [
      { title: 'Join us', ...slot('01-12 18:00'), words: 'Join us for the spring concert on 12 Jan at 6pm.' },
      { title: 'Practice', otherTitles: ['Rehearsal'], ...slot('01-20 16:00'), words: 'Rehearsal 13 Jan at 4pm.' },
    ],
    maybes: [{ title: 'Quiz', ...slot('01-20'), words: 'Quiz 20 Jan.' }],
    times: times.map(([words, when]) => ({ words, ...slot(when) })),
  });
  await tap(/^Join us/);
  await choose('checkbox', 'spring');
  await choose('checkbox', 'concert');
  await tap(/^Practice/);
  await choose('radio', 'Rehearsal');
  await tap(/16:00–17:00/);
  await choose('radio', 'Wed 13 Jan');
  await choose('checkbox', 'Include Quiz');
  await choose('radio', 'Message');
  await choose('link', /^Make an item of/);
  await tap('Add to plan');
  expect(listing()).toEqual(['01-12 18:00 Spring concert', '01-13 16:00 Rehearsal', '01-20 Quiz', '01-22 Raffle']);
});

test('other people’s actions are left out in one tap', async () => {
  const items = [
    ['Book the hall', 'Priya'],
    ['Order tickets', 'Tom'],
    ['Mail the caterer', 'Ana'],
    ['Next meeting', null],
  ];
  await paste(items.flat().join('\n'), {
    items: items.map(([title, owner]) => ({ title, owner, words: title, ...slot('01-08') })),
  });
  await tap('Only these: Priya');
  await tap('Add to plan');
  expect(listing()).toEqual(['01-08 Book the hall', '01-08 Next meeting']);
});

test('a clash offers the nearest free slots', async () => {
  await plan(['Dentist', '01-12 15:00']);
  await paste('Piano Tue 3:30pm');
  await tap('Move to Tue 12 Jan, 16:00');
  await tap('Add to plan');
  expect(listing()).toEqual(['01-12 15:00 Dentist', '01-12 16:00 Piano']);
});

test('a question shows which times fit; one tap books, and another copies the reply', async () => {
  await plan(['Dentist', '01-13 13:00']);
  const choices = ['01-13 13:00', '01-14 14:00'].map((when) => ({ ...slot(when), until: null }));
  await paste('Budget chat: Wed 1pm or Thu 2pm?', { questions: [{ title: 'Budget chat', durationMin: 30, choices }] });
  expect([screen.getAllByText('Conflicts with Dentist').length, screen.getAllByText('Fits').length]).toEqual([1, 1]);
  await tap('Book 14:00 on Thu 14 Jan');
  await tap('Copy reply');
  expect(listing()).toEqual(['01-13 13:00 Dentist', '01-14 14:00 Budget chat']);
  expect(setStringAsync).toHaveBeenCalledWith('Thu 14 Jan 14:00 works for me.');
});

test('an open tie is asked about before anything changes, and an older capture can be undone after a restart', async () => {
  await plan(['Mia swimming', '01-13 16:00'], ['Theo swimming', '01-13 17:00']);
  await paste('No swimming on Wednesday', { changes: [{ kind: 'cancelled', title: 'Swimming', was: slot('01-13') }] });
  await tap('Update plan');
  fireEvent.press(screen.getAllByRole('button', { name: /^Theo swimming/ }).at(-1));
  await pass();
  act(() => setDraftText('Buy milk'));
  await pass(1000);
  await tap('Add to plan');
  expect(listing()).toEqual(['01-07 Buy milk', '01-13 16:00 Mia swimming']);

  await act(() => runOnly(startPlan, startUndo, startDraft));
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo this capture' })[1]);
  await pass();
  expect(listing()).toEqual(['01-07 Buy milk', '01-13 16:00 Mia swimming', '01-13 17:00 Theo swimming']);
});

test('a share changes the plan in the same rows, and Undo brings the row back', async () => {
  await plan(['Dentist', '01-12 16:20']);
  const text = 'Dentist is moved to the 14th';
  const reading = readingWith(text, { changes: [{ kind: 'moved', title: 'Dentist', becomes: slot('01-14') }] });
  const share = newShare({ id: 'shared', receivedAt: NOW, kind: 'page', text, lines: [], reading });
  await keepShare(share).then(() => readShare(share));
  await showAsScreen(InboxScreen);
  await tap('Update plan');
  expect(listing()).toEqual(['01-14 16:20 Dentist']);
  expect(screen.getByText('Nothing is waiting')).toBeVisible();
  await tap('Undo');
  expect(listing()).toEqual(['01-12 16:20 Dentist']);
  expect(screen.getByText('Move Dentist')).toBeVisible();
});
