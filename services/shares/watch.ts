import { Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';
import { joinSharedParts, textOfShareLink } from '@/core/shares/links';
import { onReturnToApp } from '../app-state';
import type { Arrival, ArrivingFile } from './arrival';

/** What expo-sharing opens the app with. */
const SHARE_SHEET_LINK = /^[\w.+-]+:\/\/expo-sharing/;

// Android calls a text file "text" too, and gives its address in place of its words.
const isFile = ({ value }: SharePayload): boolean => /^(file|content):\/\/\S+$/.test(value);

/** How the Android activity hands over a subject, a caption or styled text. */
const WORDS_PREFIX = 'data:text/plain,';

const wordsOf = ({ value }: SharePayload): string =>
  Platform.OS === 'android' && value.startsWith(WORDS_PREFIX)
    ? decodeURIComponent(value.slice(WORDS_PREFIX.length))
    : value;

function fileOf({ value: uri, mimeType }: SharePayload): ArrivingFile {
  // An Android address often ends in a row number, which is no name.
  const name = /[^/:]+\.\w{3,4}$/.exec(Paths.basename(uri))?.[0];
  return { uri, mimeType, name: name ?? null };
}

export const openingLink = (): string | null => getLinkingURL();

/** Tells of each share once: one that opened the app, and all that come while it runs. */
export function watchArrivals(openedBy: string | null, listener: (arrival: Arrival) => void): void {
  let announcedPayloads: string | null = null;
  let announcedLink: string | null = null;

  function checkSheet(isExpected: boolean): void {
    // The "resolved" payloads are not used, because resolving opens any shared link.
    const payloads = getSharedPayloads();
    const identity = JSON.stringify(payloads);
    if (identity === announcedPayloads || (payloads.length === 0 && !isExpected)) return;
    announcedPayloads = identity;
    listener({
      text: joinSharedParts(payloads.filter((payload) => !isFile(payload)).map(wordsOf)),
      files: payloads.filter(isFile).map(fileOf),
      release() {
        // A newer share may have taken its place.
        if (JSON.stringify(getSharedPayloads()) !== identity) return;
        announcedPayloads = null;
        clearSharedPayloads();
      },
    });
  }

  function checkLink(url: string | null): void {
    const text = url === null || url === announcedLink ? null : textOfShareLink(url);
    if (text === null) return;
    announcedLink = url;
    listener({
      text,
      files: [],
      release() {
        announcedLink = null;
        clearInitialURL();
      },
    });
  }

  function onOpened(url: string | null): void {
    checkLink(url);
    checkSheet(SHARE_SHEET_LINK.test(url ?? ''));
  }

  addEventListener('url', ({ url }) => onOpened(url));
  // No link is announced when iOS keeps an extension from opening its app, or Android rebuilds a closed window.
  onReturnToApp(() => {
    checkLink(getLinkingURL());
    checkSheet(false);
  });
  onOpened(openedBy);
}
