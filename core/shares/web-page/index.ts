import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { format } from 'date-fns/format';
import sniffEncoding from 'html-encoding-sniffer';
import { uniqueBy } from '../../model/collections';
import { LIMITS } from '../../model/limits';
import type { Page } from '../../model/page';
import { EMPTY_READING, type Reading, type ReadingContext, type ReadItem } from '../../model/reading';
import { clockAfter } from '../../time/clock';
import { dayToDate } from '../../time/day';
import { dayOf } from '../../time/zone';
import { wordsOf } from './blocks';
import { nodesOf } from './dom';
import { eventsOf } from './events';

/** `reading` is there where the page states its events as data, which leaves the reader nothing to guess. */
type WebPage = Page & { reading: Reading | null };

/** By its byte-order mark, its header or its own `<meta>`, as a browser would. */
export function decodePage(bytes: Uint8Array, charset?: string): string {
  return legacyHookDecode(
    bytes,
    sniffEncoding(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'UTF-8' }),
  );
}

function describe({ title, date, start, durationMin, span, place }: ReadItem, isOff: boolean): string {
  const days = [date, ...(span ? [span.lastDay] : [])].map((day) => format(dayToDate(day), 'EEE d MMM yyyy'));
  const end = start && durationMin ? `-${clockAfter(start, durationMin)}` : '';
  return [
    isOff ? `Cancelled: ${title}` : title,
    `When: ${days.join(' to ')}${start ? `, ${start}${end}` : ''}`,
    place && `Where: ${place}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function webPageOf(html: string, { now, zone }: ReadingContext): WebPage {
  const nodes = nodesOf(html);
  const coming = eventsOf(nodes, zone).filter(({ item }) => (item.span?.lastDay ?? item.date) >= dayOf(now, zone));
  const events = uniqueBy(coming, ({ item }) => `${item.title} ${item.date} ${item.start}`);
  const page = wordsOf(nodes);
  const lacksItsTime =
    events.length === 1 &&
    events.every(({ item, isOff }) => item.allDay && !item.span && !isOff) &&
    /\d ?[ap]m\b|\d:\d\d/i.test(page.text);
  if (events.length === 0 || events.length > LIMITS.captureItems || lacksItsTime) return { ...page, reading: null };

  const reading: Reading = { ...EMPTY_READING, items: [], changes: [] };
  let text = '';
  for (const { item, isOff } of events) {
    if (text) text += '\n\n';
    const source = [{ start: text.length, end: (text += describe(item, isOff)).length }];
    if (isOff)
      reading.changes.push({
        kind: 'cancelled',
        title: item.title,
        uid: null,
        was: { date: item.date },
        reach: null,
        becomes: {},
        source,
      });
    else reading.items.push({ ...item, source });
  }
  return { text, lines: [], reading };
}
