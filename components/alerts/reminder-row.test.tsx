import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { ringKey } from '@/core/alerts/ring-time';
import { timeWording } from '@/core/time/time-wording';
import { bindings as webBindings } from '@/modules/bindings.web';
import { bind } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';
import { useClockStore } from '@/stores/clock-store';
import { at, HABITS } from '@/test/support/alerts';
import { anItem, NOW, TODAY } from '@/test/support/records';
import { ReminderRow } from './reminder-row';

useClockStore.setState({ ...HABITS, now: NOW, wording: timeWording(HABITS) });

test('on the web the row says that reminders can’t ring, and still takes one for the phone', async () => {
  bind(webBindings);
  const onChange = jest.fn();
  render(<ReminderRow item={anItem('Call', `${TODAY} 15:00`, { reminderOffsetMin: 15 })} onChange={onChange} />, {
    wrapper: NavigationContainer,
  });
  expect(screen.getByText(/can’t ring here/)).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: /^Reminder: 15 min before/ }));
  await userEvent.press(screen.getByRole('radio', { name: '1 day before' }));
  expect(onChange).toHaveBeenCalledWith(1440);
});

test.each([
  [`${TODAY} 15:00`, 15, 'Rings today at 14:45.'],
  [`${TODAY} 10:10`, 15, 'That moment has passed, so it rings today at 10:10.'],
  [`${TODAY} 10:05`, 15, 'It was due today at 09:50, and won’t ring again.'],
  [`${TODAY} 09:00`, 15, 'Won’t ring: its time has passed.'],
  ['2027-01-12', 0, 'Rings on Tuesday 12 January at 07:00.'],
  ['2027-01-08', 1440, 'That moment has passed, so it rings tomorrow at 07:00.'],
])('for an item at %s with %d minutes’ notice, it says "%s"', (when, reminderOffsetMin, words) => {
  bind({ notifier: {} });
  const item = anItem('Call', when, { reminderOffsetMin });
  useAlertsStore.setState({ rung: new Set([ringKey(item.id, at('09:50'))]) });
  render(<ReminderRow item={item} onChange={jest.fn()} />);
  expect(screen.getByText(words)).toBeVisible();
});
