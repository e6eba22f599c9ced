import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { launch } from '@/stores/launch';
import { NOW } from '@/test/support/records';
import { pass, tap } from './support/on-screen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

const box = () => screen.getByLabelText('What do you need to note this week?');

async function pick(label, date) {
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  await tap(new RegExp(`^${label},`));
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

test('from a first open: add, move with the system pickers, visit each tab, undo', async () => {
  jest.useFakeTimers({ now: NOW });
  await launch();
  render(<Root />);
  await pass(1000);
  expect(screen.queryByRole('tab')).toBeNull();

  fireEvent.changeText(box(), 'Dentist Tue 3pm, bring the card');
  await pass();
  await tap('Add to plan');
  expect(screen.getByRole('checkbox', { name: 'Bring the card' })).not.toBeChecked();

  await tap('Dentist, 1 h, 15:00, just added');
  await pick('Date', new Date('2027-01-08T12:00Z'));
  await pick('Start time', new Date('2026-01-15T08:45Z'));
  await tap('Save');
  expect(screen.getByText('Tomorrow, 08:45–09:45')).toBeOnTheScreen();

  for (const [name, text] of [
    ['Timeline', '14 days'],
    ['Weekly', 'Create a weekly plan'],
    ['Settings', 'Theme'],
  ]) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await pass();
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await tap('Undo');
  await tap('Undo anyway');
  expect(box()).toHaveDisplayValue('Dentist Tue 3pm, bring the card');
}, 240_000);
