import type { Reading, ReadItem } from '../../../model/reading';
import type { Day } from '../../../time/day';
import type { Message } from './message';

const MAX_MAYBES = 2;

/** The reader may name something moved, and still miss its new day or time. */
function atItsNewTime(read: ReadItem[], { clauses }: Message): ReadItem[] {
  const mentions = clauses.flatMap((clause) => clause.mentions);
  const moved = mentions.filter(({ role, clause }) => role === 'new' && clause.stance === 'moved');
  const [day, [time], [named]] = [moved.find(({ date }) => date), moved, read];
  const isAtOldClock = mentions.some(({ role, start }) => role === 'old' && start && start === named?.start);
  if (named && !day && time?.start && isAtOldClock && !read.some(({ start }) => start === time.start))
    return [{ ...named, start: time.start, durationMin: time.durationMin, doubts: [], source: time.clause.source }];
  if (!named || !day?.date || read.some(({ date }) => date === day.date)) return [];
  const clock = mentions.find(({ order, start, date }) => start && (date ? order === day.order : order > day.order));
  const { start = null, durationMin = null } = clock ?? {};
  const slot = { date: day.date, start, durationMin, allDay: false, span: null, repeat: null, doubts: [] };
  return [{ ...named, ...slot, kind: start ? 'event' : named.kind, source: day.clause.source }];
}

/** What the reader left out of a brief message, and that may be wanted once its change is understood. */
export function maybesOf({ items, maybes }: Reading, message: Message, today: Day): ReadItem[] {
  if (message.isLong) return [];
  const dated = maybes.slice(0, MAX_MAYBES).filter(({ start, date }) => start ?? date !== today);
  return [...atItsNewTime([...items, ...dated], message), ...dated];
}
