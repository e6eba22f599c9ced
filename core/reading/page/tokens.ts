import { LINK } from '../../model/text';
import { MAIL_ADDRESS } from '../dates/look-alikes';
import type { DatePhrase } from '../dates/phrases';
import { hasClock, hasDay, isDated } from '../dates/when';
import { hashOf } from '../text/hash';
import { everyMatch, LETTERS, wordSet, piece } from '../text/patterns';
import { lookUpWord, type Tag, type Word } from '../words/lexicon';

/** A word, a mark, a link or a whole date phrase, by its offsets in a sentence. */
export interface Token {
  start: number;
  end: number;
  word: Word;
  isCapital: boolean;
  /** Its part of speech here, as far as the word before shows it. */
  use: Tag | 'participle';
  /** A small word itself; of any other, only its kind. Patterns of these hold across subjects. */
  form: number;
  phrase: DatePhrase | undefined;
}

/** Tokens by their indexes; `to` is exclusive. */
export interface Range {
  from: number;
  to: number;
}

/** "Meet.example.com/abc" is a link too, though "Amazon.com" is a name. */
const BARE_LINK = piece`(?<![\w.@-])(?:[\w-]{1,40}\.){1,4}(?:com|org|net|edu|gov|info|[a-z]{2})/(?<![ap]m/|\d\.\w+/)[^\s<>"]*[\w/]`;
const TOKEN = everyMatch`(${LINK}|${BARE_LINK})|\b(?:st|mt)\.(?= [a-z])|w/(?![a-z]\b)|[$£€₹]?[${LETTERS}\d]+(?:(?:['_&-]|(?<=\d)[.,:/](?=\d))[${LETTERS}\d]+)*(?:(?<=s)'(?= ))?|[^\s]|\t`;
const ADDRESS = everyMatch`${MAIL_ADDRESS}`;
const USES: Partial<Record<Token['use'], number>> = {
  noun: hashOf('noun'),
  verb: hashOf('verb'),
  participle: hashOf('participle'),
};
const NAME = hashOf('name');

function standInFor({ whens: [when], isFormer, inTitle }: DatePhrase): string {
  if (isFormer) return '<former>';
  if (when.repeat) return '<repeat>';
  if (hasDay(when)) return inTitle ? '<holiday>' : hasClock(when) ? '<day-time>' : '<day>';
  if (hasClock(when)) return '<time>';
  return (when.lengthMin ?? when.dayCount) ? '<length>' : '<loose>';
}

const BEFORE_A_VERB = wordSet`
  to will shall would should can could may might must don't can't won't please pls kindly i we you they let's i'll we'll you'll`;

function usageOf({ tag, canBeVerb, isTaskVerb, isEvent }: Word, earlier: Token[]): Token['use'] {
  const before = (earlier.at(-1)?.word.tag === 'adverb' ? earlier.at(-2) : earlier.at(-1))?.word;
  if (tag === 'past')
    return before && (before.isOpen || (before.tag === 'pronoun' && !before.text.includes("'"))) ? tag : 'participle';
  if (!canBeVerb) return tag;
  if (!before) return isTaskVerb ? 'verb' : tag;
  if (BEFORE_A_VERB.has(before.text)) return before.text === 'to' && isEvent && !isTaskVerb ? tag : 'verb';
  return tag === 'verb' && (before.tag === 'determiner' || before.tag === 'adjective') ? 'noun' : tag;
}

export function tokensOf(sentence: string, phrases: DatePhrase[]): Token[] {
  const tokens: Token[] = [];
  const push = (start: number, end: number, text: string, phrase?: DatePhrase): void => {
    const lowerCase = text.toLowerCase();
    const word = lookUpWord(lowerCase.length === 3 && lowerCase.endsWith('t.') ? lowerCase.slice(0, 2) : lowerCase);
    const isCapital = text.charCodeAt(0) !== lowerCase.charCodeAt(0);
    const isName = isCapital && (start > 0 ? word.isOpen : word.tag === 'unknown');
    const use = isName ? 'noun' : usageOf(word, tokens);
    const form = word.isOpen ? (isName ? NAME : (USES[use] ?? word.tagId)) : word.id;
    tokens.push({ start, end, word, isCapital, use, form, phrase });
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
export const isEvent = ({ word }: Token): boolean => word.isEvent;
