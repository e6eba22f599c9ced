import type { ReadChange } from '../../model/reading';
import type { Item } from '../../model/records';
import type { Slot } from '../read-item';
import { isAmong, nameWordsOf, shareIn } from './names';
import type { Statement } from './statements';

/** Something in the plan or a calendar that a statement may be about. */
export interface Planned extends Slot, Pick<Item, 'title' | 'kind'> {
  name: string[];
  /** Null for a calendar's event. */
  item: Item | null;
}

/** A statement's name words: its own name for the thing, its sentences, and the whole message. */
export interface Naming {
  own: string[];
  near: string[];
  anywhere: string[];
  isAppointment: boolean;
}

/** What a sender calls anything of theirs. */
const NAMELESS = ['appointment', 'appt', 'booking', 'reservation', 'visit', 'reminder', 'it'];
const APPOINTMENTS = nameWordsOf(
  'dentist doctor dr gp vet physio optician hygienist hair barber clinic hospital therapy',
);

export function namingOf({ item, change, words }: Statement, anywhere: string[]): Naming {
  const name = nameWordsOf(change ? (change.title ?? '') : item.title);
  const own = change && name.every((word) => NAMELESS.includes(word)) ? [] : name;
  return { own, near: nameWordsOf(words), anywhere, isAppointment: own.length === 0 && /^app/.test(name[0] ?? '') };
}

const WEIGHT = { near: 0.8, anywhere: 0.6, sameDay: 0.4, sameSort: 0.3, sameStart: 0.5, otherStart: -0.6 };

/** From this score a change is taken to be about an item, and from the lower one it may be. */
export const SCORE = { sure: 0.6, possible: 0.35, lead: 0.1 };

/** From 0 to 1. It is 1 where each name is wholly in the other. */
export function nameLikeness({ own, near, anywhere }: Naming, { name }: Planned): number {
  const weightOf = (word: string): number =>
    isAmong(word, own) ? 1 : isAmong(word, near) ? WEIGHT.near : isAmong(word, anywhere) ? WEIGHT.anywhere : 0;
  const found = name.reduce((sum, word) => sum + weightOf(word), 0) / Math.max(1, name.length);
  return own.length === 0 ? found : (2 * found + shareIn(own, name)) / 3;
}

/** How likely it is that a change is about something planned. */
export function changeScore({ was }: ReadChange, naming: Naming, planned: Planned): number {
  const isThatDay = was.date !== undefined && was.date <= planned.date && planned.date <= (was.lastDay ?? was.date);
  const byStart = was.start && planned.start ? (was.start === planned.start ? WEIGHT.sameStart : WEIGHT.otherStart) : 0;
  const isThatSort = isThatDay && naming.isAppointment && shareIn(planned.name, APPOINTMENTS) > 0;
  return (
    nameLikeness(naming, planned) + (isThatDay ? WEIGHT.sameDay : 0) + (isThatSort ? WEIGHT.sameSort : 0) + byStart
  );
}

/** Whether a plain item, with no word of any change, is something that is planned for that day already. */
export function isSameThing({ item }: Statement, naming: Naming, planned: Planned): boolean {
  const [ofPlanned, ofRead] = [shareIn(planned.name, naming.own), shareIn(naming.own, planned.name)];
  const isSameName = (ofPlanned === 1 && ofRead === 1) || item.title === planned.title;
  if (item.start && planned.start) {
    const isNamed = isSameName || ofRead === 1 || shareIn(planned.name, naming.anywhere) === 1;
    return item.start === planned.start && isNamed && shareIn(planned.name, [...naming.own, ...naming.near]) > 0;
  }
  // "Call the dentist" is not "Dentist".
  const isOneEvent = item.kind === 'event' && (item.start !== null || planned.kind === 'event');
  return isSameName || (isOneEvent && (item.start ? ofPlanned : ofRead) === 1);
}
