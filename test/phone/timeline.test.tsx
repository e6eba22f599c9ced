import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
// Loaded up front, so that compiling it doesn't count against a test's time.
import 'react-native-calendars';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GRID } from '@/components/timeline/sizes';
import { Timeline } from '@/components/timeline/timeline';
import { timeWording } from '@/core/time/time-wording';
import { toInstant } from '@/core/time/zone';
import { storedRows } from '@/dev/sample-plan';
import { useEventsStore } from '@/stores/calendars/events-store';
import { useClockStore } from '@/stores/clock-store';
import { currentPlan, openPlan } from '@/stores/plan/plan-store';
import { useQuestionStore } from '@/stores/question-store';
import { showDay } from '@/stores/timeline-store';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, aSeries, entriesOf, NOW, TODAY, ZONE } from '@/test/support/records';

jest.useFakeTimers({ now: NOW });

const at = (clock, day = TODAY) => toInstant(day, clock, ZONE);
const dentist = anItem('Dentist', `${TODAY} 11:00`);
const piano = aSeries('Piano', '2026-12-31 19:00', 'FREQ=WEEKLY');
const board = {
  place: 'Room 4',
  key: 'work/1',
  seriesKey: 'work/1',
  title: 'Board',
  start: at('15:00'),
  end: at('18:00'),
  busy: true,
  color: '#8e24aa',
};

const settle = (action = () => {}) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(300);
  });
const answer = (reply) => settle(() => useQuestionStore.getState().questions[0].settle(reply));
const dentistStart = () => currentPlan().find('items', dentist.id).start;

/** Returns whether the drag took the touch. */
function touchAtHour(hour) {
  const manager = { fail: jest.fn() };
  const touch = { x: 200, y: hour * GRID.hourHeight, absoluteX: 250, absoluteY: 300 };
  getByGestureTestId('hold-and-drag').handlers.onTouchesDown({ allTouches: [touch] }, manager);
  return manager.fail.mock.calls.length === 0;
}

function dragDown(hours, state = State.END) {
  const finger = { absoluteX: 250, absoluteY: 300 + hours * GRID.hourHeight };
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, state].map((step) => ({ ...finger, state: step }));
  return settle(() => fireGestureHandler(getByGestureTestId('hold-and-drag'), events));
}

beforeEach(async () => {
  const habits = { today: TODAY, zone: ZONE, uses24Hours: true, monthFirst: false };
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  useClockStore.setState({ ...habits, now: NOW, wording: timeWording(habits) });
  useEventsStore.setState({ eventsOn: (day) => (day === TODAY ? [board] : []) });
  installFaultyStorage(storedRows(entriesOf({ items: [dentist, piano] })));
  await openPlan();
  showDay(TODAY);
  render(<Timeline />);
  fireEvent(screen.getByTestId('pages'), 'layout', { nativeEvent: { layout: { width: 382, height: 667 } } });
  await settle();
});

test('a held item is dragged, confirmed, and checked against calendar events', async () => {
  expect(touchAtHour(11.5)).toBe(true);
  await dragDown(3.5);
  await answer('Move');
  expect(useQuestionStore.getState().questions[0].lines).toEqual(['Board, Thu 7 Jan, 15:00–18:00']);
  expect(dentistStart()).toBe(at('11:00'));
  await answer('Save anyway');
  expect(screen.getByRole('button', { name: 'Dentist, 14:30–15:30' })).toBeOnTheScreen();
});

test('the overlap warning moves the item to the nearest free slot instead', async () => {
  touchAtHour(11.5);
  await dragDown(3.5);
  await answer('Move');
  expect(useQuestionStore.getState().questions[0].offers.answers).toEqual([
    '12:00–13:00',
    '13:00–14:00',
    '14:00–15:00',
  ]);
  await answer('14:00–15:00');
  expect(dentistStart()).toBe(at('14:00'));
});

test.each([
  ['This one', ['19:00', '20:00', '19:00']],
  ['This and following', ['19:00', '20:00', '20:00']],
  ['All', ['20:00', '20:00', '20:00']],
  ['Cancel', ['19:00', '19:00', '19:00']],
])('a dragged occurrence moves “%s”', async (reach, clocks) => {
  touchAtHour(19.5);
  await dragDown(1);
  await answer(reach);
  const days = ['2026-12-31', TODAY, '2027-01-14'];
  const lessons = days.flatMap((day) => currentPlan().itemsOn(day, ZONE)).filter(({ title }) => title === 'Piano');
  expect(lessons.map(({ start }) => start)).toEqual(days.map((day, nth) => at(clocks[nth], day)));
});

test('a tap on a calendar event shows its details', async () => {
  fireEvent.press(screen.getByRole('button', { name: /^Board/ }));
  expect(useQuestionStore.getState().questions).toMatchObject([
    { title: 'Board', message: 'Thu 7 Jan, 15:00–18:00', lines: ['Room 4', 'Read-only, from a linked calendar'] },
  ]);
  await answer('Close');
});

test('changing view keeps the day', async () => {
  await settle(() => showDay('2027-02-17'));
  for (const name of ['Week', '14 days', 'Month', 'Day']) {
    await settle(() => fireEvent.press(screen.getByRole('radio', { name })));
    expect(screen.getAllByRole('button', { name: /Wed 17 Feb/ })).not.toEqual([]);
  }
  expect(screen.getByText('Wednesday')).toBeOnTheScreen();
});

test('a drag that the system interrupts changes nothing', async () => {
  touchAtHour(11.5);
  await dragDown(2, State.CANCELLED);
  expect(useQuestionStore.getState().questions).toEqual([]);
  expect(screen.queryByTestId('drop-label')).toBeNull();
});

test('a calendar event and a blank line can’t be dragged', () => {
  expect(screen.getByLabelText('Board, 15:00–18:00, calendar event, read-only')).toBeOnTheScreen();
  expect([touchAtHour(16), touchAtHour(13)]).toEqual([false, false]);
});

test.each([
  ['Move 15 minutes later', at('11:15')],
  ['Move to the next day', at('11:00', '2027-01-08')],
])('a screen reader can “%s”', async (actionName, start) => {
  fireEvent(screen.getByRole('button', { name: /^Dentist/ }), 'accessibilityAction', { nativeEvent: { actionName } });
  await answer('Move');
  expect(dentistStart()).toBe(start);
});

test('the day scrolls to the present once it is measured', () => {
  fireEvent(screen.getByLabelText('Hours of Thu 7 Jan'), 'contentSizeChange');
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(Math.round(y / GRID.hourHeight)).toBe(9);
});

test('a swipe turns the page, and the month opens a day', async () => {
  await settle(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -150 }]));
  expect(screen.getByText('Friday')).toBeOnTheScreen();
  await settle(() => fireEvent.press(screen.getByRole('radio', { name: 'Month' })));
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Thu 7 Jan, today, Light day' })));
  expect(screen.getByText('Thursday')).toBeOnTheScreen();
});
