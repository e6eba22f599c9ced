import LISTS from '../learned/lexicon.json';
import { hashOf } from '../text/hash';
import { lazily, remembering } from '../text/memo';
import { cueOf } from './cues';
import { isEventWord } from './events';
import { EMPTY_WORDS } from './grammar';
import { type Topic, topicOf } from './topics';
import { TASK_VERBS } from './verbs';

const OPEN_TAGS = ['noun', 'verb', 'verbs', 'past', 'ing', 'adjective', 'adverb', 'number', 'unknown'] as const;

/** A word's usual part of speech. */
export type Tag =
  | (typeof OPEN_TAGS)[number]
  | ('preposition' | 'determiner' | 'pronoun' | 'conjunction' | 'auxiliary' | 'courtesy')
  | ('mark' | 'date' | 'link');

/** What is known of a word out of context. The numbers are hashes, as the rankers take them. */
export interface Word {
  text: string;
  tag: Tag;
  id: number;
  stem: number;
  tagId: number;
  /** Its part of speech and broad meanings, which stand in for a word that training never met. */
  sense: number;
  /** It could be part of a name, unlike "the" or a comma. */
  isOpen: boolean;
  /** It says what something is, unlike "the" or "starts". */
  isTelling: boolean;
  cue: string | undefined;
  topic: Topic | undefined;
  canBeVerb: boolean;
  isTaskVerb: boolean;
  isEvent: boolean;
}

/** Each word's tag and meanings, as in "noun verb event". */
const entries = lazily(() => {
  const byWord = new Map<string, string>();
  for (const [entry, words] of Object.entries<string>(LISTS))
    for (const word of words.split(' ')) byWord.set(word, entry);
  return byWord;
});

const GUESSES: [RegExp, Tag][] = [
  [/^<(?:link|address)>$/, 'link'],
  [/^<.+>$/, 'date'],
  [/^[$£€₹]?\d/, 'number'],
  [/^[\0-@[-`{-\xbf\u2000-\u303f]+$/, 'mark'],
  [/...ing$/, 'ing'],
  [/...ed$/, 'past'],
];

export const stemOf = (text: string): string =>
  text.replace(/\d+/g, '0').replace(/(?<=...)(?:ings?|ed|es|(?<![s'])s|e)?(?:'s)?$/, '');

export function senseOf(text: string): string {
  const entry = entries().get(text) ?? GUESSES.find(([form]) => form.test(text))?.[1] ?? 'unknown';
  return `${entry}${isEventWord(text) ? ' occasion' : ''}${TASK_VERBS.has(text) ? ' task' : ''}`;
}

/** `text` is in lower case. */
export const lookUpWord = remembering((text): Word => {
  const sense = senseOf(text);
  const [tag, ...meanings] = sense.split(' ') as [Tag, ...string[]];
  const isOpen = OPEN_TAGS.some((open) => open === tag);
  const isTaskVerb = meanings.includes('task');
  return {
    text,
    tag,
    id: hashOf(tag === 'number' ? stemOf(text) : text),
    stem: hashOf(stemOf(text)),
    tagId: hashOf(tag),
    sense: hashOf(sense),
    isOpen,
    isTelling: isOpen && tag !== 'number' && !EMPTY_WORDS.has(text),
    cue: cueOf(text),
    topic: topicOf(text),
    canBeVerb: tag === 'verb' || isTaskVerb || meanings.includes('verb'),
    isTaskVerb,
    isEvent: meanings.includes('occasion'),
  };
}, 20_000);
