import { memoise } from '../../../model/collections';
import { isGeneral } from '../names';
import { topicsOf } from '../topics';
import type { Message } from './message';

const WORTH = { word: 2, otherForm: 1.5, kin: 1.7, cognate: 1.1, hint: 0.8, hints: 1.15, whole: 0.6, missing: -0.3 };
/** The share of its worth that a general word has, and any word after the best. */
const SHARE = { general: 0.35, further: 0.5 };

/** Words name a thing from this strength on. */
export const NAMED = 1.2;
/** A word that only looks like one of its own, as "lights" does "lighting", stays under this. */
export const WELL_NAMED = 1.6;
export const HINTED = WORTH.hint;

/** Tells how well some of a text's words name a thing: about 1 for a hint, 2 for a word of its name, 3 for all of it. */
export function namer(message: Message): (name: string[], words: ReadonlySet<string>) => number {
  const waysToSay = memoise((name: string[]) => {
    const inText = (words: string[]): string[] => words.filter((word) => message.words.has(word));
    const initials = name.map(([letter]) => letter).join('');
    return {
      parts: name.map((word) => ({
        word,
        forms: message.formsOf(word),
        cognates: message.cognatesOf(word),
        kin: inText(topicsOf([word]).flatMap(({ names }) => names)),
      })),
      hints: inText([...new Set(topicsOf(name).flatMap(({ hints }) => hints))]),
      initials: inText([initials]).filter(({ length }) => length > 2 && message.text.includes(initials.toUpperCase())),
    };
  });

  return (name, words) => {
    const { parts, hints, initials } = waysToSay(name);
    const hasAny = (some: string[]): boolean => some.some((word) => words.has(word));
    if (hasAny(initials)) return WORTH.word + WORTH.whole;
    const worths = parts.map(({ word, forms, kin, cognates }) => {
      const worth = words.has(word)
        ? WORTH.word
        : hasAny(kin)
          ? WORTH.kin
          : hasAny(forms)
            ? WORTH.otherForm
            : hasAny(cognates)
              ? WORTH.cognate
              : 0;
      return worth && isGeneral(word) ? worth * SHARE.general : worth;
    });
    const hint = Math.min(hints.filter((word) => words.has(word)).length * WORTH.hint, WORTH.hints);
    const best = Math.max(hint, ...worths);
    if (best === 0) return 0;
    const further = worths.reduce((sum, worth) => sum + worth, hint - best) * SHARE.further;
    const missing = best > hint ? name.filter((word, at) => worths[at] === 0 && !isGeneral(word)).length : 0;
    return Math.max(best / 2, best + further + missing * WORTH.missing + (worths.includes(0) ? 0 : WORTH.whole));
  };
}
