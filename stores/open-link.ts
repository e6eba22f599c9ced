import { Linking, Platform } from 'react-native';
import { isOpenable } from '@/core/links/addresses';
import { logError } from '@/services/log';
import { showNotice } from './notice-store';

const MAP_SEARCH = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

async function handOver(addressOf: () => string): Promise<void> {
  try {
    await Linking.openURL(addressOf());
  } catch (error) {
    logError('opening a link', error);
    showNotice({ id: 'link-failed', tone: 'warning', isPassing: true, text: 'No app on this device can open that.' });
  }
}

/** Opens a web, mail or phone link, and no other kind. */
export async function openLink(address: string): Promise<void> {
  if (isOpenable(address)) await handOver(() => address);
}

export function openMap(place: string): Promise<void> {
  return handOver(() => MAP_SEARCH + encodeURIComponent(place));
}
