import { LIMITS } from '../model/limits';
import type { CalendarFault, ReadingContext } from '../model/reading';
import { dayOf } from '../time/zone';
import { isCalendarText } from './calendar-text';
import { type Component, componentsOf, textIn } from './components';
import { calendarsIn, familiesIn, type Family } from './families';
import { orRefusal } from './file-fault';
import { whyLeftOut } from './read-calendar';
import { RuleReader } from './rules';
import { zoneNamed } from './zones';

type Split = { ok: true; parts: string[]; leftOut: number } | { ok: false; limit: CalendarFault };

/** The bulk of most exports, and none of it is read. */
const UNREAD =
  /^(attendee|organizer|attach|created|dtstamp|last-modified|class|transp|x-alt-desc|x-apple-.*|x-moz-.*|)$/;
/** Past what an item can hold, even when every character is escaped. */
const LINE_CHARS = 3 * LIMITS.notesChars;

function written({ name, lines }: Component, inside = ''): string {
  const kept = lines.filter((line) => !UNREAD.test(line.name)).map(({ text }) => `${text.slice(0, LINE_CHARS)}\n`);
  return `BEGIN:${name.toUpperCase()}\n${kept.join('')}${inside}END:${name.toUpperCase()}\n`;
}

function partsOf(calendar: Component, families: Family[]): string[] {
  const zones = calendar.children
    .filter(({ name }) => name === 'vtimezone')
    .map((zone) =>
      written(zone, zoneNamed(textIn(zone, 'tzid')) ? '' : zone.children.map((child) => written(child)).join('')),
    );
  const wrapped = (events: string): string => written({ ...calendar, name: 'vcalendar' }, zones.join('') + events);
  const room = LIMITS.captureChars - wrapped('').length;
  const parts: { text: string; count: number }[] = [];
  for (const { events, found } of families) {
    const text = events.map(({ component }) => written(component)).join('');
    const last = parts.at(-1);
    if (last && last.text.length + text.length <= room && last.count + found.length <= LIMITS.captureItems)
      Object.assign(last, { text: last.text + text, count: last.count + found.length });
    else parts.push({ text, count: found.length });
  }
  return parts.map(({ text }) => wrapped(text));
}

/**
 * A file as texts that each fit in one capture, soonest first. Years of a calendar are far past that limit, so of a
 * large file only what is still to come is kept, and the rest is counted.
 */
export function splitCalendar(text: string, context: ReadingContext): Split {
  if (!isCalendarText(text)) return { ok: false, limit: 'calendar-damaged' };
  const fits = text.length <= LIMITS.captureChars && text.split(/^BEGIN:V[ET]/im).length <= LIMITS.captureItems;
  if (fits) return { ok: true, parts: [text], leftOut: 0 };
  const [today, rules] = [dayOf(context.now, context.zone), new RuleReader()];
  const isToCome = ({ found, changes, events }: Family): boolean =>
    found.some((entry) => !whyLeftOut(entry, today)) ||
    changes.some(({ was }) => (was.date ?? today) >= today || events.some((event) => event.rules.length > 0));
  const firstDay = ({ found }: Family): number => Date.parse(found[0]?.item.date ?? today);
  return orRefusal((): Split => {
    const calendars = calendarsIn(componentsOf(text)).map((calendar) => ({
      calendar,
      families: familiesIn(calendar, context, rules),
    }));
    const parts = calendars.flatMap(({ calendar, families }) =>
      partsOf(
        calendar,
        families.filter(isToCome).sort((left, right) => firstDay(left) - firstDay(right)),
      ),
    );
    const over = calendars.flatMap(({ families }) => families.filter((family) => !isToCome(family)));
    const leftOut = over.flatMap(({ found }) => found).length;
    return parts.length > 0 ? { ok: true, parts, leftOut } : { ok: false, limit: 'calendar-empty' };
  });
}
