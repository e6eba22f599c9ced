import { DomUtils } from 'htmlparser2';
import * as z from 'zod/mini';
import { LIMITS } from '../../model/limits';
import { parseJson } from '../../model/parsing';
import { newReadItem, type ReadItem, readItemSchema } from '../../model/reading';
import { oneLine, shorten } from '../../model/text';
import { MINUTE_MS } from '../../time/clock';
import { toInstant, toWallTime, type Zone } from '../../time/zone';
import { type Element, type Node, nodesOf } from './dom';

const { findAll, isTag, textContent } = DomUtils;

const EVENT_TYPE = /(?:Event|Festival|Hackathon|CourseInstance)$/;
const MOMENT = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)[\d:.]*(Z|[+-]\d\d:?\d\d)?)?$/;
const MAX_NESTING = 8;

/** Sites often leave tags and entities in their data. */
const words = z.catch(
  z.pipe(
    z.string(),
    z.transform((html) => oneLine(textContent(nodesOf(html)))),
  ),
  '',
);
const placeSchema = z.object({
  name: words,
  address: z.union([z.object({ streetAddress: words, addressLocality: words }), words]),
});
const eventSchema = z.object({
  '@type': z.union([z.string(), z.array(z.string())]),
  name: words,
  startDate: words,
  endDate: words,
  eventStatus: words,
  location: z.union([z.array(placeSchema), placeSchema, words]),
});

type WebEvent = z.infer<typeof eventSchema>;

/** Microdata, in the shape that JSON-LD has. */
function dataOf(scope: Element): Record<string, unknown> {
  const propertiesIn = ({ children }: Element): [string, unknown][] =>
    children.filter(isTag).flatMap((element): [string, unknown][] => {
      const { itemprop = '', itemscope, content, datetime } = element.attribs;
      if (itemscope !== undefined)
        return itemprop === 'location' || itemprop === 'address' ? [[itemprop, dataOf(element)]] : [];
      return [
        ...(itemprop ? [[itemprop, content ?? datetime ?? textContent(element)] as [string, unknown]] : []),
        ...propertiesIn(element),
      ];
    });
  return { '@type': scope.attribs.itemtype, ...Object.fromEntries(propertiesIn(scope).reverse()) };
}

function eventsIn(data: unknown, depth = 0): WebEvent[] {
  if (typeof data !== 'object' || !data || depth > MAX_NESTING) return [];
  const event = 'startDate' in data ? eventSchema.safeParse(data).data : undefined;
  if (event?.name && [event['@type']].flat().some((type) => EVENT_TYPE.test(type))) return [event];
  return Object.values(data).flatMap((inner) => eventsIn(inner, depth + 1));
}

function momentOf(written: string, zone: Zone): { day: string; clock?: string } | null {
  const [, day, clock, offset] = MOMENT.exec(written) ?? [];
  const instant = Date.parse(`${day}T${clock ?? '00:00'}${offset?.replace(/(\d\d)(\d\d)/, '$1:$2') ?? 'Z'}`);
  if (!day || Number.isNaN(instant)) return null;
  // Many sites give a whole day as midnight to a minute before the next.
  if (clock === '00:00' || clock === '23:59') return { day };
  return offset ? toWallTime(instant, zone) : { day, clock };
}

function placeOf({ location }: WebEvent): string | null {
  const [place = ''] = [location].flat();
  const parts =
    typeof place === 'string'
      ? [place]
      : [place.name, ...(typeof place.address === 'string' ? [place.address] : Object.values(place.address))];
  return shorten([...new Set(parts.filter(Boolean))].join(', '), LIMITS.placeChars) || null;
}

function itemOf(event: WebEvent, zone: Zone): ReadItem | undefined {
  const [start, end] = [momentOf(event.startDate, zone), momentOf(event.endDate, zone)];
  if (!start) return undefined;
  const lengthMs =
    start.clock && end ? toInstant(end.day, end.clock ?? '00:00', zone) - toInstant(start.day, start.clock, zone) : 0;
  const minutes = lengthMs / MINUTE_MS;
  const isSpan = end && end.day > start.day && (!start.clock || minutes > LIMITS.maxDurationMin);
  const timing: Partial<ReadItem> = isSpan
    ? { allDay: true, span: { lastDay: end.day, arrival: start.clock ?? null, leaving: end.clock ?? null } }
    : {
        allDay: !start.clock,
        start: start.clock ?? null,
        durationMin: minutes >= LIMITS.minDurationMin ? minutes : null,
      };
  const title = shorten(event.name, LIMITS.titleChars);
  return readItemSchema.safeParse(
    newReadItem({ title, date: start.day, place: placeOf(event), source: [{ start: 0, end: 0 }], ...timing }),
  ).data;
}

/** What a page's schema.org data says is on, and what it says is off. */
export function eventsOf(nodes: Node[], zone: Zone): { item: ReadItem; isOff: boolean }[] {
  const scripts = findAll(({ attribs }) => attribs.type === 'application/ld+json', nodes).map((script) =>
    parseJson(textContent(script).replace(/\s/g, ' ')),
  );
  const scopes = findAll(({ attribs }) => EVENT_TYPE.test(attribs.itemtype ?? ''), nodes).map(dataOf);
  return eventsIn([...scripts, ...scopes]).flatMap((event) => {
    const item = itemOf(event, zone);
    return item ? { item, isOff: /Cancelled|Postponed/.test(event.eventStatus) } : [];
  });
}
