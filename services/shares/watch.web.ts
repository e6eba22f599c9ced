import { textOfShareLink } from '@/core/shares/links';
import type { Arrival } from './arrival';

export function watchArrivals(listener: (arrival: Arrival) => void): void {
  const text = textOfShareLink(location.href);
  if (text !== null) listener({ text, files: [], release: () => history.replaceState(null, '', '/') });
}
