import { LIMITS } from '../model/limits';
import { unlessMalformed } from '../model/parsing';
import { LINK } from '../model/text';

const FULL_LINK = new RegExp(`(?=http)${LINK}`, 'i');

const parseUrl = (address: string): URL | undefined => unlessMalformed(() => new URL(address));

/** Apps often hand over a title, a text and an address of which one repeats another. */
export function joinSharedParts(parts: readonly (string | null)[]): string {
  const distinct = [...new Set(parts.map((part) => part?.trim() ?? ''))];
  return distinct.filter((part) => !distinct.some((other) => other !== part && other.includes(part))).join('\n');
}

/** What `dayleaf://share?text=…` or `/share?text=…` carries. Null for any other address. */
export function textOfShareLink(address: string): string | null {
  const url = parseUrl(address);
  if (!url) return null;
  const route = url.protocol.startsWith('http') ? url.pathname : url.hostname + url.pathname;
  if (route.replaceAll('/', '') !== 'share') return null;
  return joinSharedParts(['title', 'text', 'url'].map((name) => url.searchParams.get(name)));
}

export function siteOf(link: string): string {
  return parseUrl(link)?.hostname.replace(/^www\./, '') ?? link;
}

export function firstLinkIn(text: string): string | null {
  const link = FULL_LINK.exec(text)?.[0];
  return link && link.length <= LIMITS.linkChars && parseUrl(link) ? link : null;
}
