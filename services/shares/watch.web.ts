import { textOfShareLink } from '@/core/shares/links';
import type { Arrival } from './arrival';

const ARRIVING_KEY = 'dayleaf/arriving-share';

export const openingLink = (): string | null => location.href;

export function watchArrivals(openedBy: string | null, listener: (arrival: Arrival) => void): void {
  const text = textOfShareLink(openedBy ?? '') ?? sessionStorage.getItem(ARRIVING_KEY);
  if (text === null) return;
  sessionStorage.setItem(ARRIVING_KEY, text);
  listener({ text, files: [], release: () => sessionStorage.removeItem(ARRIVING_KEY) });
}
