import './support/standalone-build';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Modal, Platform } from 'react-native';
import { ask } from '@/stores/question-store';
import { at } from '@/test/support/alerts';
import { anItem, aSeries, TODAY } from '@/test/support/records';
import { notificationCentre, ringWhatIsDue, tapReminder } from './support/notification-centre';
import { pass, tap } from './support/on-screen';
import { phone, resetPhone } from './support/phone-calendar';
import { nativeModule as shareSheet } from './support/share-sheet';
import { captureBox, openApp, openTab, setAppState, setRegion, spoken, type } from './support/whole-app';

const dentist = anItem('Dentist', `${TODAY} 15:00`, { reminderOffsetMin: 15 });
const openModals = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

async function pick(label, date) {
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  await tap(new RegExp(`^${label},`));
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

test('from a first open: add, move with the system pickers, visit each tab, undo', async () => {
  await openApp();
  expect(screen.queryByRole('tab')).toBeNull();

  await type(captureBox(), 'Dentist Tue 3pm, bring the card');
  await tap('Add to plan');
  expect(screen.getByRole('checkbox', { name: 'Bring the card' })).not.toBeChecked();

  await tap('Dentist, 1 h, 15:00, just added');
  await pick('Date', new Date('2027-01-08T12:00Z'));
  await pick('Start time', new Date('2026-01-15T08:45Z'));
  await pick('End time', new Date('2026-01-15T09:15Z'));
  await tap('Save');
  expect(screen.getByText('Tomorrow, 08:45–09:15')).toBeOnTheScreen();

  for (const [name, text] of [
    ['Timeline', '14 days'],
    ['Weekly', 'Create a weekly plan'],
    ['Settings', 'Cloud features aren’t set up in this copy of Dayleaf.'],
  ]) {
    await openTab(name);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await tap('Undo');
  await tap('Undo anyway');
  expect(captureBox()).toHaveDisplayValue('Dentist Tue 3pm, bring the card');
}, 240_000);

test('Undo brings a capture’s rows back as new, and without it they are gone', async () => {
  await openApp();
  await type(captureBox(), 'Dentist Tue 3pm, bring the card');
  await tap('Add to plan');
  await pass(500);
  await tap('Undo');
  expect(screen.getByRole('checkbox', { name: 'Include Dentist' })).toBeChecked();

  await tap('Add to plan');
  expect(screen.getByRole('checkbox', { name: 'Done: Dentist' })).toBeOnTheScreen();
  await openTab('Capture');
  expect(screen.queryByLabelText('Preview')).toBeNull();
  expect(screen.getByRole('button', { name: 'Add to plan' })).toBeDisabled();
});

test('3/4 is read and shown in the order of the phone’s region, whatever its language', async () => {
  await openApp();
  await type(captureBox(), 'Dentist 3/4 at 9am');
  for (const [region, language, shown] of [
    ['GB', 'en-US', 'Sat 3 Apr'],
    ['US', 'en-GB', 'Thu, Mar 4'],
    ['GR', 'en-US', 'Sat 3 Apr'],
    [null, 'en-US', 'Thu, Mar 4'],
    ['ZA', 'zh-Hans-CN', 'Sat 3 Apr'],
  ]) {
    setRegion(region, language);
    await setAppState('active');
    expect(screen.getByHintText('Offers other days and times')).toHaveTextContent(shown, { exact: false });
  }
});

test('a return from the background after midnight shows the new day, and reads “tomorrow” from it', async () => {
  await openApp({ items: [anItem('Post the form', TODAY), anItem('Swimming', '2027-01-08 09:00')] });
  expect(screen.getByRole('heading', { name: 'Thursday' })).toBeOnTheScreen();
  await setAppState('background');
  // No timer runs while the app sleeps.
  jest.setSystemTime(at('07:30', '2027-01-08'));
  await setAppState('active');
  expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('in 01:30');
  expect(screen.getByRole('button', { name: /^Move.* to today/ })).toBeOnTheScreen();

  await openTab('Capture');
  await type(captureBox(), 'Haircut tomorrow 11am');
  await tap('Add to plan');
  await pass(500);
  expect([...notificationCentre.pending.values()]).toMatchObject([
    { trigger: { timestamp: at('10:45', '2027-01-09') } },
  ]);
});

test('Undo outlasts the permission prompt, and takes the reminder back too', async () => {
  await openApp();
  let allow;
  notificationCentre.userAllows = new Promise((resolve) => (allow = () => resolve(true)));
  await type(captureBox(), 'Dentist Tue 3pm');
  await tap('Add to plan');
  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  expect(notificationCentre.prompts).toBe(1);
  await pass(45_000);
  allow();
  await setAppState('active');
  await pass(25_000);
  expect(notificationCentre.pending.size).toBe(1);

  await tap('Undo');
  await pass(500);
  expect(captureBox()).toHaveDisplayValue('Dentist Tue 3pm');
  expect(notificationCentre.pending.size).toBe(0);
});

test('a backup that leaves through the share sheet restores on another phone', async () => {
  await openApp({ items: [dentist, aSeries('Zoë’s club 🏊', `${TODAY} 17:00`, 'FREQ=WEEKLY')] });
  await openTab('Settings');
  await tap(/^Back up to a file/);
  const [uri, type] = shareSheet.shareAsync.mock.lastCall;
  expect([new File(uri).name, type.mimeType]).toEqual([`dayleaf-backup-${TODAY}.json`, 'application/json']);

  screen.unmount();
  await openApp();
  await tap('Skip for now');
  await openTab('Settings');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: new File(uri) });
  await tap(/^Restore from a file/);
  await tap('Restore');
  await openTab('Today');
  expect(screen.getByRole('button', { name: /^Dentist, 1 h, 15:00/ })).toBeOnTheScreen();
  expect(screen.getAllByText('Zoë’s club 🏊')).not.toEqual([]);
});

test('a screen reader hears a field’s error, Undo and a banner, once each', async () => {
  await openApp({ items: [dentist] });
  notificationCentre.userAllows = false;
  await tap(/^Dentist, 1 h/);
  await type(screen.getByLabelText('Title'), '');
  await tap('Save');
  expect(spoken()).toEqual([screen.getByRole('alert').props.children]);

  await type(screen.getByLabelText('Title'), 'Optician');
  await tap('Save');
  await pass(500);
  await tap(/^Optician, 1 h/);
  await tap('Delete');
  await openTab('Weekly');
  await openTab('Today');
  expect(spoken()).toEqual([
    'Saved, but notifications are off, so reminders won’t ring.',
    'Deleted “Optician”. Undo is available.',
  ]);
});

test('a banner within a page is heard too', async () => {
  await openApp();
  await type(captureBox(), 'x'.repeat(100_001));
  await type(captureBox(), 'x'.repeat(100_002));
  expect(spoken()).toEqual([expect.stringContaining('One capture takes up to 100,000 characters')]);
});

test('a question waits for the dialog that is open, and a dialog steps aside for a tapped reminder', async () => {
  await openApp({ items: [dentist] });
  notificationCentre.answer = 'granted';
  await setAppState('active');
  await openTab('Settings');
  await tap(/^Privacy policy/);
  act(() => void ask({ title: 'A late question', answers: ['OK'] }));
  expect(openModals()).toEqual(['Privacy policy']);
  await tap('Done');
  expect(openModals()).toEqual(['A late question']);
  await tap('OK');

  await tap(/^Privacy policy/);
  jest.setSystemTime(at('14:45'));
  ringWhatIsDue();
  act(() => tapReminder(dentist.id));
  await pass();
  expect(openModals()).toEqual([]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('Today says when a calendar can’t be read, and both it and the notice lead to the cause', async () => {
  resetPhone();
  await openApp({ items: [dentist] });
  await openTab('Settings');
  await tap(/^Calendars/);
  fireEvent.press(screen.getByText('This phone’s calendar'));
  await pass(500);
  await tap('Keep them in Dayleaf');
  await tap('Close');
  await openTab('Today');
  const warning = /^A calendar can’t be read/;
  expect(screen.queryByText(warning)).toBeNull();

  phone.isGranted = false;
  await setAppState('active');
  for (const way of ['Open Calendars', warning]) {
    await tap(way);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    await tap('Close');
  }
  phone.isGranted = true;
  await setAppState('active');
  expect(screen.queryByText(warning)).toBeNull();
});
