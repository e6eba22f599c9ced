import { groupBy } from '../model/collections';
import { LIMITS } from '../model/limits';
import { EMPTY_READING, type ReadingContext, readingSchema, type ReadItem, type TextResult } from '../model/reading';
import type { Day } from '../time/day';
import { dayOf } from '../time/zone';
import { componentsOf } from './components';
import { isOwnFile } from './events';
import { calendarsIn, familiesIn, type Found } from './families';
import { FileFault, orRefusal } from './file-fault';
import { RuleReader } from './rules';

const WHY_LEFT_OUT = {
  'past-day': 'This day has already passed.',
  done: 'The file says that this is done.',
  answer: 'This is a guest’s answer to an invitation, not the invitation itself.',
};

export function whyLeftOut({ item, state, lastDay }: Found, today: Day): keyof typeof WHY_LEFT_OUT | null {
  if (state === 'done' || state === 'answer') return state;
  // A task that is overdue is still to do.
  return lastDay !== null && lastDay < today && (item.kind === 'event' || item.repeat) ? 'past-day' : null;
}

function read(text: string, context: ReadingContext): TextResult {
  const root = componentsOf(text);
  const [calendars, rules] = [calendarsIn(root), new RuleReader()];
  const families = calendars.flatMap((calendar) => familiesIn(calendar, context, rules));
  if (families.length === 0) throw new FileFault('calendar-empty');
  const changes = families.flatMap((family) => family.changes);
  if (changes.length === 0 && families.every(({ events }) => events.every(({ when }) => !when)))
    throw new FileFault('calendar-damaged');

  const today = dayOf(context.now, context.zone);
  const found = families.flatMap((family) => family.found);
  // Someone who hands over one event, or their own plan, means the past too.
  const isOwn = calendars.some(isOwnFile);
  const keepsPast = found.length <= (isOwn ? LIMITS.captureItems : 1);
  const sorted = groupBy(found, (entry) => [null, keepsPast && 'past-day'].includes(whyLeftOut(entry, today)));
  const marked = (entry: Found): ReadItem => {
    const [{ item }, kind] = [entry, whyLeftOut(entry, today)];
    return kind ? { ...item, doubts: [...item.doubts, { kind, reason: WHY_LEFT_OUT[kind], other: null }] } : item;
  };
  const items = (sorted.get(true) ?? []).map((entry) => (isOwn ? entry.item : marked(entry)));
  if (items.length > LIMITS.captureItems) return { ok: false, limit: 'captureItems' };
  const maybes = (sorted.get(false) ?? [])
    .sort((left, right) => Date.parse(right.item.date) - Date.parse(left.item.date))
    .slice(0, LIMITS.captureItems)
    .map(marked);
  const unused = families.filter((family) => family.found.length + family.changes.length === 0);
  const leftovers = [...root.lines, ...unused.flatMap(({ events }) => events.map(({ source }) => source))];

  const { data: reading } = readingSchema.safeParse({ ...EMPTY_READING, items, maybes, changes, leftovers });
  if (!reading) throw new FileFault('calendar-damaged');
  return { ok: true, reading };
}

/** Reads the text of an .ics file (RFC 5545). */
export function readCalendar(text: string, context: ReadingContext): TextResult {
  return text.length > LIMITS.captureChars
    ? { ok: false, limit: 'captureChars' }
    : orRefusal(() => read(text, context));
}
