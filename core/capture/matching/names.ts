import type { TextSpan } from '../../model/reading';

const FILLERS = new Set('a an and at for from in is it my of on our s the to up v vs w with your'.split(' '));
export const STEM_CHARS = 4;

export interface PlacedWord extends TextSpan {
  word: string;
}

/** The words that tell one thing from another, each with its place. */
export function placedWordsOf(text: string): PlacedWord[] {
  return Array.from(text.matchAll(/1:1|[\p{L}\p{M}\p{N}]+/gu), ({ 0: word, index }) => ({
    word: word.toLowerCase().replace(/(?<=ss)es$|(?<=\D{2}[^\ds])s$|(?<=\d)s$/, ''),
    start: index,
    end: index + word.length,
  })).filter(({ word }) => !FILLERS.has(word));
}

export const nameWordsOf = (text: string): string[] => [...new Set(placedWordsOf(text).map(({ word }) => word))];

const stemOf = (word: string): string => word.replace(/(?<=.{4})(?:(?<=(.))\1)?(?:ing|er)$|(?<=.{4})e$/, '');

/** "Swim" is "swimming" and "cleaner" is "cleaning". A name may be short for a word, as "derm" is. */
export function isSameWord(ofName: string, word: string): boolean {
  if (ofName === word || ofName[0] !== word[0] || /\d/.test(ofName + word)) return ofName === word;
  const isShortFor = (short: string, long: string, least: number): boolean =>
    short.length >= least && long.startsWith(short);
  return (
    stemOf(ofName) === stemOf(word) || isShortFor(ofName, word, STEM_CHARS) || isShortFor(word, ofName, STEM_CHARS + 2)
  );
}

export const isAmong = (word: string, words: readonly string[]): boolean =>
  words.some((other) => isSameWord(word, other));

/** How much of a name is found in some words, from 0 to 1. */
export function shareIn(name: readonly string[], words: readonly string[]): number {
  return name.length === 0 ? 0 : name.filter((word) => isAmong(word, words)).length / name.length;
}

const GENERAL = new Set(
  nameWordsOf(`appointment appt booking reservation visit reminder meeting call session class lesson club event day night
    evening morning week team group school work service check back out off new first home family kids due time year before after about all no not you us
    pay buy book send take get make do go see ring order finish pick drop return`),
);

/** A word that many things could be called by. */
export const isGeneral = (word: string): boolean => GENERAL.has(word) || /^\d{1,2}$|^.$/.test(word);
