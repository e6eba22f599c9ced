import { render, screen, userEvent } from '@testing-library/react-native';
import { bindings as webBindings } from '@/modules/bindings.web';
import { bind } from '@/services/bindings';
import { ReminderField } from './reminder-field';

test('on the web the field says that reminders can’t ring, and still takes one for the phone', async () => {
  bind(webBindings);
  const onChange = jest.fn();
  render(<ReminderField value={15} hasStart onChange={onChange} />);
  expect(screen.getByText(/can’t ring here/)).toBeVisible();
  await userEvent.press(screen.getByRole('radio', { name: '1 day' }));
  expect(onChange).toHaveBeenCalledWith(1440);
});

test('for an item with no start, it says when in the day the reminder rings', () => {
  bind({ notifier: {} });
  render(<ReminderField value={0} hasStart={false} onChange={jest.fn()} />);
  expect(screen.getByRole('radio', { name: 'That morning' })).toBeChecked();
  expect(screen.getByText(/Rings at 0?7:00/)).toBeVisible();
});
