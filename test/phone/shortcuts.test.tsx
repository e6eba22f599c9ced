import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ShortcutButtons } from '@/components/item/shortcut-buttons';
import { useNoticeStore } from '@/stores/notice-store';
import { openLink } from '@/stores/open-link';

const details = {
  title: 'Party',
  place: 'Bell & Sons, 2/4 Elm Rd',
  link: 'https://zoom.us/j/1',
  notes: 'Jo 07700 900123',
};
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('Join, Map and Call each hand one address to the phone, and no other kind of link opens', async () => {
  render(<ShortcutButtons details={details} />);
  for (const name of ['Join', 'Map', 'Call']) await press(name);
  await openLink('dayleaf://share?text=x');
  const search = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    details.link,
    `${search}Bell%20%26%20Sons%2C%202%2F4%20Elm%20Rd`,
    'tel:07700900123',
  ]);
});

test('a device that can’t make calls says so', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  render(<ShortcutButtons details={details} />);
  await press('Call');
  expect(useNoticeStore.getState().notices).toMatchObject([{ text: 'No app on this device can open that.' }]);
});
