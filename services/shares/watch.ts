import { Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { joinSharedParts, textOfShareLink } from '@/core/shares/links';
import { onReturnToApp } from '../app-state';
import type { Arrival, ArrivingFile } from './arrival';

/** What expo-sharing opens the app with. */
const SHARE_SHEET_LINK = /^[\w.+-]+:\/\/expo-sharing/;

// Android calls a text file "text" too, and gives its address in place of its words.
const isFile = ({ value }: SharePayload): boolean => /^(file|content):\/\/\S+$/.test(value);

function fileOf({ value: uri, mimeType }: SharePayload): ArrivingFile {
  // An Android address often ends in a row number, which is no name.
  const name = /[^/:]+\.\w{3,4}$/.exec(Paths.basename(uri))?.[0];
  return { uri, mimeType, name: name ?? null };
}

/** Tells of each share once: one that opened the app, and all that come while it runs. */
export function watchArrivals(listener: (arrival: Arrival) => void): void {
  let announced: string | undefined;

  function checkSheet(isExpected: boolean): void {
    // The "resolved" payloads are not used, because resolving opens any shared link.
    const payloads = getSharedPayloads();
    const identity = JSON.stringify(payloads);
    if (identity === announced || (payloads.length === 0 && !isExpected)) return;
    announced = identity;
    listener({
      text: joinSharedParts(payloads.filter((payload) => !isFile(payload)).map(({ value }) => value)),
      files: payloads.filter(isFile).map(fileOf),
      release() {
        // A newer share may have taken its place.
        if (JSON.stringify(getSharedPayloads()) !== identity) return;
        announced = undefined;
        clearSharedPayloads();
      },
    });
  }

  function checkLink(url: string): void {
    const text = textOfShareLink(url);
    if (text !== null) listener({ text, files: [], release: clearInitialURL });
    checkSheet(SHARE_SHEET_LINK.test(url));
  }

  addEventListener('url', ({ url }) => checkLink(url));
  // iOS does not promise that a share extension can open its app.
  onReturnToApp(() => checkSheet(false));
  checkLink(getLinkingURL() ?? '');
}
