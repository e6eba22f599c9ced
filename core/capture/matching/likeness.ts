import { isAmong, isGeneral, nameWordsOf, shareIn } from './names';
import type { Planned } from './planned';
import type { Statement } from './statements';
import { topicsOf } from './topics';

/** A statement's name words: its own name for the thing, its sentences, and the whole message. */
export interface Naming {
  own: string[];
  near: string[];
  anywhere: string[];
}

export function namingOf({ item, words }: Statement, anywhere: string[]): Naming {
  return { own: nameWordsOf(item.title), near: nameWordsOf(words), anywhere };
}

const WEIGHT = { near: 0.8, anywhere: 0.6 };

/** From 0 to 1. It is 1 where each name is wholly in the other. */
export function nameLikeness({ own, near, anywhere }: Naming, { name }: Planned): number {
  const weightOf = (word: string): number =>
    isAmong(word, own) ? 1 : isAmong(word, near) ? WEIGHT.near : isAmong(word, anywhere) ? WEIGHT.anywhere : 0;
  const found = name.reduce((sum, word) => sum + weightOf(word), 0) / Math.max(1, name.length);
  return own.length === 0 ? found : (2 * found + shareIn(own, name)) / 3;
}

/** "Your appointment" from Oak Dental is "Dentist". */
function isOfSort(name: string[], { own, near, anywhere }: Naming): boolean {
  const hasAny = (words: string[], some: string[]): boolean => some.some((word) => words.includes(word));
  const isNameless = (hints: string[]): boolean =>
    own.some((word) => hints.includes(word) && /^(?:app|reservation)/.test(word)) && topicsOf(own).length === 0;
  return topicsOf(name).some(
    ({ names, hints }) =>
      isNameless(hints) ||
      (hasAny(
        anywhere,
        names.filter((word) => !isGeneral(word)),
      ) &&
        hasAny(near, [...names, ...hints])),
  );
}

/** Whether a plain item, with no word of any change, is something that is planned for that day already. */
export function isSameThing({ item }: Statement, naming: Naming, planned: Planned): boolean {
  const [ofPlanned, ofRead] = [shareIn(planned.name, naming.own), shareIn(naming.own, planned.name)];
  const isSameName = (ofPlanned === 1 && ofRead === 1) || item.title === planned.title;
  if (item.start && planned.start) {
    const isNamed = isSameName || ofRead === 1 || shareIn(planned.name, naming.anywhere) === 1;
    const isOfItsSort = isOfSort(planned.name, naming);
    return (
      item.start === planned.start &&
      (isOfItsSort || (isNamed && shareIn(planned.name, [...naming.own, ...naming.near]) > 0))
    );
  }
  // "Call the dentist" is not "Dentist".
  const isOneEvent = item.kind === 'event' && (item.start !== null || planned.kind === 'event');
  return isSameName || (isOneEvent && (item.start ? ofPlanned : ofRead) === 1);
}
