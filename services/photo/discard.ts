import { File } from 'expo-file-system';

/** Deletes a working copy from the app's cache. */
export function discardCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system empties the cache in its own time.
  }
}
