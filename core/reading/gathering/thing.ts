import { type Instant, dayOf, type Zone } from '../../time/zone';
import { hasClock, hasDay, isDated, type When } from '../mentions/when';
import { wordsOf } from '../patterns';
import { lengthOf } from '../resolving/clock';
import { EMPTY_WORDS } from '../words/grammar';
import type { Outline } from './headings';
import type { Note } from './notes';

/** Something to do or attend, as it stands after the notes read so far. */
export interface Thing {
  title: string;
  whens: When[];
  now: Instant;
  prep: string[];
  link?: string;
  /** The note that first gave it, and all that have added to it. */
  first: Note;
  notes: Note[];
  /** A `fallback` counts only if nothing is planned; a `quoted` thing only once the reply takes it up. */
  status: 'planned' | 'fallback' | 'quoted' | 'dropped';
}

export interface Gathering {
  things: Thing[];
  /** Undated notes since the last dated thing, any of which may name the next. */
  topics: Note[];
  subject?: Note;
  outline: Outline;
  zone: Zone;
  /** How many people speak in a chat. */
  speakers: number;
}

/** A later note refers to one of the last few things, which also keeps a long paste linear. */
const RECENT_THINGS = 12;

export const recentThings = ({ things }: Gathering): Thing[] => things.slice(-RECENT_THINGS).reverse();
export const lastNoteOf = (thing: Thing): Note => thing.notes.at(-1) ?? thing.first;
export const isScheduled = (thing: Thing): boolean => thing.whens.some(isDated);

export function keyWordsOf(title: string): string[] {
  return wordsOf(title)
    .filter((word) => !EMPTY_WORDS.has(word))
    .map((word) =>
      word
        .replace(/(?:'s|s|ing)$/, '')
        .replace(/^(?:appt|apt)$/, 'appointment')
        .replace(/^mtg$/, 'meet'),
    );
}

export function sharedWords(left: string, right: string): number {
  const words = keyWordsOf(left);
  return keyWordsOf(right).filter((word) => words.includes(word)).length;
}

export type Match = 'same' | 'different' | 'unknown';

/** How the time that a note gives compares with a thing's. */
export function compare(thing: Thing, { day, start }: When, now: Instant, zone: Zone): { day: Match; clock: Match } {
  const verdict = (matches: (boolean | undefined)[]): Match =>
    matches.includes(true) ? 'same' : matches.includes(false) ? 'different' : 'unknown';
  const sameDay = (when: When): boolean | undefined => {
    if (!day || !when.day) return undefined;
    return (
      when.day.on(dayOf(thing.now, zone)) === day.on(dayOf(now, zone)) ||
      (day.form === 'weekday' && day.weekday === when.day.weekday)
    );
  };
  return {
    day: verdict(thing.whens.map(sameDay)),
    clock: verdict(thing.whens.map((when) => start && when.start && (start.minutes - when.start.minutes) % 720 === 0)),
  };
}

export function attach(thing: Thing, note: Note): void {
  thing.notes.push(note);
  thing.link ??= note.clause.link;
  if (thing.status === 'quoted' && !note.segment.message.quoted && note.segment.role !== 'subject')
    thing.status = 'planned';
}

/** Adds what a note says to the parts of a thing's time that are still open. */
export function fillIn(thing: Thing, note: Note): void {
  const { whens } = note.clause;
  if (!thing.whens.some(hasDay) && whens.some(hasDay)) thing.now = note.now;
  const [own = {}] = thing.whens;
  thing.whens =
    thing.whens.length > 1 || whens.length === 0
      ? thing.whens.map((when) => ({ ...whens[0], ...when }))
      : whens.map((when) => ({ ...when, ...own }));
  if (thing.status === 'fallback') thing.status = 'planned';
  attach(thing, note);
}

function overwritten(old: When, change: When): When {
  const { start, end, minutesFromNow, zone, alternative, ...rest } = old;
  const time = hasClock(change)
    ? { lengthMin: lengthOf(old) ?? undefined, zone }
    : { start, end, minutesFromNow, zone };
  const wasEvening = start?.exact && start.minutes >= 17 * 60 && change.start && !change.start.exact;
  return {
    ...rest,
    ...time,
    ...(wasEvening && { loose: { words: '', half: 'pm' } }),
    ...(change.day && { lastDay: undefined }),
    ...change,
  };
}

/** The last word stands: what a note says of the time replaces what was said before, and the rest is kept. */
export function reschedule(thing: Thing, note: Note): void {
  const { whens } = note.clause;
  const [[old = {}], [change = {}]] = [thing.whens, whens];
  if (whens.some(hasDay)) thing.now = note.now;
  thing.whens = whens.some(hasDay)
    ? whens.map((when) => overwritten(old, when))
    : [old, ...thing.whens.slice(1)].map((when) => overwritten(when, change));
  thing.status = note.segment.message.quoted ? 'quoted' : 'planned';
  attach(thing, note);
}
