import { getDocumentAsync } from 'expo-document-picker';
import { discardCopy } from '../photo/discard';
import type { Arrival } from './arrival';

/** Resolves to null where the user backed out. */
export async function pickArrival(): Promise<Arrival | null> {
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*', 'text/calendar'] });
  return assets && { text: '', files: assets, release: () => assets.forEach(({ uri }) => discardCopy(uri)) };
}
