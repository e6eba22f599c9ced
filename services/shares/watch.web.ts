import { textOfShareLink } from '@/core/shares/links';
import type { Arrival } from './arrival';

const ARRIVING_KEY = 'dayleaf/arriving-share';
/** Taken before the first screen replaces it. */
const OPENED_AT = location.href;

export function watchArrivals(listener: (arrival: Arrival) => void): void {
  const text = textOfShareLink(OPENED_AT) ?? sessionStorage.getItem(ARRIVING_KEY);
  if (text === null) return;
  sessionStorage.setItem(ARRIVING_KEY, text);
  listener({ text, files: [], release: () => sessionStorage.removeItem(ARRIVING_KEY) });
}
