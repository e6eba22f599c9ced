import AsyncStorage from '@react-native-async-storage/async-storage';

export const FORMAT_VERSION = 2;

/** It has format 1's keys, so an upgrade moves nothing. */
export const FIRST_PROFILE = 'first';

export type KeyPrefixes = Record<'shelf' | 'journal' | 'value' | 'damaged', string>;

export function prefixesOf(profileId: string): KeyPrefixes {
  const root = profileId === FIRST_PROFILE ? 'dayleaf/' : `dayleaf/~${profileId}/`;
  return { shelf: `${root}plan/`, journal: `${root}journal/`, value: `${root}value/`, damaged: `${root}damaged/` };
}

export const KEY_PREFIX = prefixesOf(FIRST_PROFILE);

/** These say nothing of anyone, so everybody shares them and no erase takes them. */
const DEVICE_KEYS = ['welcomed', 'calendar-installation'].map((name) => KEY_PREFIX.value + name);

export function keyOfValue(name: string, profileId: string): string {
  return DEVICE_KEYS.find((key) => key === KEY_PREFIX.value + name) ?? prefixesOf(profileId).value + name;
}

/** Undefined for a key of the device's own. */
export function profileOfKey(key: string): string | undefined {
  const match = /^dayleaf\/(?:~(\w+)\/)?(?:plan|journal|value|damaged)\//.exec(key);
  return match && !DEVICE_KEYS.includes(key) ? (match[1] ?? FIRST_PROFILE) : undefined;
}

export function shelfOfKey(key: string): string {
  return key.slice(key.indexOf('/plan/') + '/plan/'.length, key.lastIndexOf('/'));
}

export async function keysUnder(...prefixes: string[]): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

export async function removeUnder(...prefixes: string[]): Promise<void> {
  const keys = prefixes.length > 0 ? (await keysUnder(...prefixes)).filter(profileOfKey) : [];
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
