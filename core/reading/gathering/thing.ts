import { DAY_MINUTES } from '../../time/clock';
import { mondayOf, weekdayOf } from '../../time/day';
import { remembering } from '../memo';
import { stated } from '../mentions/combine-mentions';
import { type DayRule, hasClock, hasDay, isDated, isPeriod, type When } from '../mentions/when';
import { wordsOf } from '../patterns';
import { HALF_DAY, lengthOf, startOf } from '../resolving/clock';
import type { Moment } from '../resolving/sent-at';
import { EMPTY_WORDS } from '../words/grammar';
import type { Outline } from './headings';
import type { Note } from './notes';

/** Something to do or attend, as it stands after the notes read so far. */
export interface Thing {
  title: string;
  whens: When[];
  now: Moment;
  prep: string[];
  link?: string;
  /** The note that first gave it, and all that have added to it. */
  first: Note;
  notes: Note[];
  /** A `quoted` thing counts only once the reply takes it up. */
  status: 'open' | 'quoted' | 'dropped';
  /** How sure it is that this is the reader's to do; see evidence.ts. */
  evidence: number;
}

export interface Gathering {
  things: Thing[];
  /** Undated notes since the last dated thing, any of which may name the next. */
  topics: Note[];
  subject?: Note;
  /** The day last spoken of, for "by then" and "that evening". */
  lastDay?: When['day'];
  /** The clock time last spoken of, for "same time". */
  lastStart?: When['start'];
  outline: Outline;
  /** "All times ET". */
  statedZone?: When['zone'];
  /** How many people speak in a chat. */
  speakers: number;
}

/** Deals with a note and says so, or leaves it to the next rule. */
export type Rule = (note: Note, gathering: Gathering) => boolean;

/** A later note refers to one of the last few things, which also keeps a long paste linear. */
const RECENT_THINGS = 12;
const NEAR_CHARS = 200;

export const recentThings = ({ things }: Gathering): Thing[] => things.slice(-RECENT_THINGS).reverse();
export const lastNoteOf = (thing: Thing): Note => thing.notes.at(-1) ?? thing.first;
export const isScheduled = (thing: Thing): boolean => thing.whens.some(isDated);

export const isOnSameLine = (thing: Thing, note: Note): boolean => lastNoteOf(thing).segment.line === note.segment.line;

export const isNear = (thing: Thing, note: Note): boolean =>
  Math.abs(note.span.start - lastNoteOf(thing).span.end) <= NEAR_CHARS;

export const keyWordsOf = remembering((title): string[] =>
  wordsOf(title)
    .filter((word) => !EMPTY_WORDS.has(word))
    .map((word) =>
      word
        .replace(/(?:'s|s|ing)$/, '')
        .replace(/^(?:appt|apt)$/, 'appointment')
        .replace(/^mtg$/, 'meet'),
    ),
);

export function sharedWords(left: string, right: string): number {
  const words = keyWordsOf(left);
  return keyWordsOf(right).filter((word) => words.includes(word)).length;
}

/** The thing whose name has most words in common with these, if any has one. */
export function bestNamed(words: string, things: Thing[]): Thing | undefined {
  const scores = things.map(({ title }) => sharedWords(title, words));
  return things[scores.indexOf(Math.max(1, ...scores))];
}

type Match = 'same' | 'different' | 'unknown';

const knownWeekdayOf = remembering(weekdayOf);

function isSameDay(own: DayRule, thing: Thing, other: DayRule, now: Moment): boolean {
  const day = own.on(thing.now.day);
  if (own.form === 'week' || other.form === 'week') return mondayOf(other.on(now.day)) === mondayOf(day);
  return other.form === 'weekday' ? other.weekday === knownWeekdayOf(day) : other.on(now.day) === day;
}

/** How the time that a note gives compares with a thing's. A match with any one of its times is a match. */
export function compare(thing: Thing, other: When, now: Moment): { day: Match; clock: Match } {
  let [day, clock]: [Match, Match] = ['unknown', 'unknown'];
  for (const own of thing.whens) {
    if (own.day && other.day && day !== 'same') day = isSameDay(own.day, thing, other.day, now) ? 'same' : 'different';
    if (own.start && other.start && clock !== 'same') {
      clock = (own.start.minutes - other.start.minutes) % HALF_DAY === 0 ? 'same' : 'different';
    }
  }
  return { day, clock };
}

export function differs(thing: Thing, { clause, now }: Note): boolean {
  return Object.values(compare(thing, clause.whens[0] ?? {}, now)).includes('different');
}

export function attach(thing: Thing, note: Note): void {
  thing.notes.push(note);
  thing.link ??= note.clause.link;
  if (note.dated) thing.title ||= note.clause.title;
  if (thing.status === 'quoted' && !note.segment.message.quoted && note.segment.role !== 'subject')
    thing.status = 'open';
}

/** Adds what a note says to the parts of a thing's time that are still open. */
export function fillIn(thing: Thing, note: Note): void {
  const { whens } = note.clause;
  if (!thing.whens.some(hasDay) && whens.some(hasDay)) thing.now = note.now;
  // A meeting time on one day of a trip is not the time of every day.
  if (
    thing.whens.some(({ lastDay, repeat }) => lastDay && !repeat) &&
    whens.some(({ day, lastDay }) => day && !lastDay)
  )
    return attach(thing, note);
  // Of "Tuesday and Wednesday", "your slot is Wednesday at 4" picks one.
  if (thing.whens.length > 1 && !thing.whens.some(hasClock) && whens.some((when) => when.day && when.start))
    thing.whens = [];
  const [own = {}] = thing.whens;
  thing.whens =
    thing.whens.length > 1 || whens.length === 0
      ? thing.whens.map((when) => ({ ...whens[0], ...when }))
      : whens.map((when) => ({ ...when, ...own, ...(isPeriod(own.day) && when.day && { day: when.day }) }));
  attach(thing, note);
}

function overwritten(old: When, change: When): When {
  const { laterByMin = 0 } = change;
  if (laterByMin && old.start && !change.start) {
    const minutes = ((startOf(old, '')?.minutes ?? 0) + laterByMin + DAY_MINUTES) % DAY_MINUTES;
    return overwritten(old, { ...change, start: { minutes, exact: old.start.exact } });
  }
  // Of "Wed 6pm or Thu 11am", "Thursday" takes the whole second offer.
  if (change.day?.weekday && change.day.weekday === old.alternative?.day?.weekday) {
    return overwritten({ ...old, ...old.alternative, alternative: undefined }, change);
  }
  const { start, end, minutesFromNow, zone, alternative, ...rest } = old;
  const time = hasClock(change)
    ? { lengthMin: lengthOf(old) ?? undefined, zone }
    : { start, end, minutesFromNow, zone };
  const wasEvening = start?.exact && start.minutes >= 17 * 60 && change.start && !change.start.exact;
  return stated({
    ...rest,
    ...time,
    ...(wasEvening && { loose: { words: '', half: 'pm' } }),
    ...(change.day && { lastDay: undefined }),
    ...change,
  });
}

/** The last word stands: what a note says of the time replaces what was said before, and the rest is kept. */
export function reschedule(thing: Thing, note: Note): void {
  const { whens } = note.clause;
  const [[old = {}], [change = {}]] = [thing.whens, whens];
  if (whens.some(hasDay)) thing.now = note.now;
  thing.whens = whens.some(hasDay)
    ? whens.map((when) => overwritten(old, when))
    : [old, ...thing.whens.slice(1)].map((when) => overwritten(when, change));
  thing.status = note.segment.message.quoted ? 'quoted' : 'open';
  attach(thing, note);
}
