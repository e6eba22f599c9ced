import { LINK } from '../../model/text';
import { MAIL_ADDRESS } from '../dates/look-alikes';
import type { DatePhrase } from '../dates/phrases';
import { hasClock, hasDay, isDated } from '../dates/when';
import { hashOf } from '../text/hash';
import { everyMatch, LETTERS } from '../text/patterns';
import { lookUpWord, type Word } from '../words/lexicon';

/** A word, a mark, a link or a whole date phrase, by its offsets in a sentence. */
export interface Token {
  start: number;
  end: number;
  word: Word;
  isCapital: boolean;
  /** A small word itself; of any other, only its kind. Patterns of these hold across subjects. */
  form: number;
  phrase: DatePhrase | undefined;
}

/** Tokens by their indexes; `to` is exclusive. */
export interface Range {
  from: number;
  to: number;
}

const TOKEN = everyMatch`(${LINK})|w/(?![a-z]\b)|[$£€₹]?[${LETTERS}\d]+(?:(?:['_&-]|(?<=\d)[.,:/](?=\d))[${LETTERS}\d]+)*(?:(?<=s)'(?= ))?|[^\s]|\t`;
const ADDRESS = everyMatch`${MAIL_ADDRESS}`;
const NAME = hashOf('name');

function standInFor({ whens: [when], isFormer, inTitle }: DatePhrase): string {
  if (isFormer) return '<former>';
  if (when.repeat) return '<repeat>';
  if (hasDay(when)) return inTitle ? '<holiday>' : hasClock(when) ? '<day-time>' : '<day>';
  if (hasClock(when)) return '<time>';
  return (when.lengthMin ?? when.dayCount) ? '<length>' : '<loose>';
}

export function tokensOf(sentence: string, phrases: DatePhrase[]): Token[] {
  const tokens: Token[] = [];
  const push = (start: number, end: number, text: string, phrase?: DatePhrase): void => {
    const lowerCase = text.toLowerCase();
    const word = lookUpWord(lowerCase);
    const isCapital = text.charCodeAt(0) !== lowerCase.charCodeAt(0);
    const form = word.isOpen ? (isCapital && start > 0 ? NAME : word.tagId) : word.id;
    tokens.push({ start, end, word, isCapital, form, phrase });
  };
  const masked = sentence.includes('@')
    ? sentence.replace(ADDRESS, (found) => 'www.'.padEnd(found.length, '_'))
    : sentence;
  let from = 0;
  for (const phrase of [...phrases, undefined]) {
    const part = masked.slice(from, phrase?.start);
    for (let match = TOKEN.exec(part); match; match = TOKEN.exec(part)) {
      const { 0: text, 1: link, index } = match;
      push(from + index, from + index + text.length, link ? (link.startsWith('www._') ? '<address>' : '<link>') : text);
    }
    if (phrase) push(phrase.start, (from = phrase.end), standInFor(phrase), phrase);
  }
  return tokens;
}

export const isDate = ({ phrase }: Token): boolean => phrase !== undefined && isDated(phrase.whens[0]);

export function countIn(tokens: Token[], from: number, to: number, holds: (token: Token) => boolean): number {
  let count = 0;
  for (let index = from; index < to; index++) {
    const token = tokens[index];
    if (token && holds(token)) count++;
  }
  return count;
}

export const isTelling = ({ word }: Token): boolean => word.isTelling;
