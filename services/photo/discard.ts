import { File } from 'expo-file-system';
import { logError } from '../log';

/** Deletes a working copy from the app's cache. */
export function discardCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    // The system empties the cache in its own time.
    logError('discarding a photo', error);
  }
}
