export const FORMAT_VERSION = 2;

export const KEY_PREFIX = {
  shelf: 'dayleaf/plan/',
  journal: 'dayleaf/journal/',
  value: 'dayleaf/value/',
  damaged: 'dayleaf/damaged/',
} as const;

/** Written by a wipe, so that other browser tabs forget the plan too. */
export const WIPED_KEY = 'dayleaf/wiped';

export function shelfOfKey(key: string): string {
  return key.slice(KEY_PREFIX.shelf.length, key.lastIndexOf('/'));
}
