// What a text's layout says of its titles, in log-odds. It holds more firmly in real texts than the corpus can teach.
import type { Anchor, Survey } from '../candidates/anchors';
import { type Block, isListed, namesSomething, openingText } from '../page/outline';
import type { Token } from '../page/tokens';
import { pattern, wordSet } from '../text/patterns';
import { namesEvent } from '../words/events';
import { PLACE_WORDS } from '../words/places';
import type { Phrase } from './candidate';
import { labelOf } from './title-standing';

const LONG_TITLE_TOKENS = 7;
const MAX_TURNS = 40;
const GENERAL = wordSet`next new first last final phone meeting call session appointment seminar class party visit workshop lesson lessons trip`;
const MOVES = wordSet`move moved push pushed shift reschedule postpone`;
const OPENS_A_CLAUSE = wordSet`that if whether when which because`;
/** A button, or a note that nothing is on. */
const NAMES_NOTHING = pattern`^(?:(?:book|buy|get|order|register|read|learn|find out|view|add to|sign up)(?: \w+)? (?:tickets?|now|here|more|online|calendar|details)\W*$|no \w+ in\b)`;

/** In a calendar's list view, times and names take turns, and a time comes first. */
function isNamedBelow({ index }: Block, blocks: Block[]): boolean {
  let first = index;
  while (index - first < MAX_TURNS && blocks[first - 1]?.shape === 'name' && blocks[first - 2]?.shape === 'date')
    first -= 2;
  return first < index && blocks[first - 1]?.shape !== 'name' && blocks[index + 1]?.shape === 'name';
}

export function lineEvidence(block: Block, own: Block, { genre, blocks, lists }: Survey, isDue: boolean): number {
  if (block !== own && NAMES_NOTHING.test(openingText(block))) return -3;
  if (own.listing && block.listing === own.listing) return block.record === own.record ? 1.5 : -2;
  if (own.shape === 'date' && block.index === own.index - 1 && isNamedBelow(own, blocks)) return -3;
  const isItsLabel = own.shape === 'date' && block.index === own.index - 1 && block.shape === 'label';
  if (labelOf(block) === 'name' || (isItsLabel && namesEvent(openingText(block)))) return 2;
  if (block.parent === own && isListed(block) && (lists.get(block)?.entries.length ?? 0) > 2) return -2;
  if (genre === 'typed' || genre === 'chat' || block === own || isDue) return 0;
  if (block.index === 0) return !['prose', 'intro'].includes(block.shape) || block.role === 'subject' ? 1.3 : 0;
  return block === own.heading && block.shape === 'name' ? 0.8 : 0;
}

function isVenue({ sentence: { tokens }, from }: Phrase, words: Token[]): boolean {
  const lead = tokens[tokens[from - 1]?.word.text === 'the' ? from - 2 : from - 1]?.word.text;
  const isLedTo = (lead === 'at' || lead === 'in' || lead === '@') && words[0]?.isCapital === true;
  return isLedTo && !words.some(({ word }) => word.isEvent && !PLACE_WORDS.has(word.text));
}

/** "Ensure that your payment" stops before its clause's verb. */
function isCutShort(words: Token[], next: Token | undefined): boolean {
  if (!next || next.word.tag === 'mark' || next.phrase) return false;
  const opener = words.findLastIndex(({ word }) => OPENS_A_CLAUSE.has(word.text));
  return opener > 0 && !words.slice(opener, -1).some(({ use }) => /^(?:verbs?|past|auxiliary)$/.test(use));
}

const isSpecific = (token: Token): boolean =>
  namesSomething(token) && token.use !== 'verb' && !GENERAL.has(token.word.text);

/** A stay is named after its hotel, and a delivery after its parcel. No other thing is named after its venue. */
export function nameEvidence(phrase: Phrase, { role, sentence, clause }: Anchor, { topic }: Survey): number {
  const { from, to } = phrase;
  const [words, next] = [phrase.sentence.tokens.slice(from, to), phrase.sentence.tokens[to]];
  if (role === 'stay' || topic === 'delivery') {
    if (words[0]?.word.cue === 'button') return -3;
    if (role === 'stay') return 2 * Number(words.some(({ word, isCapital }) => isCapital && word.topic === 'lodging'));
    return 3 * Number(words.some(({ word }) => /^(?:parcel|package|delivery|order)$/.test(word.text)));
  }
  // The "Sam's" of "Maya's lesson is at 4 and Sam's is at 5".
  const isOwn = phrase.sentence === sentence && from >= clause.from && to < clause.to;
  if (isOwn && next?.word.text === 'is' && words.length === 1 && words[0]?.word.text.endsWith("'s")) return 10;
  if (MOVES.has(words[0]?.word.text ?? '') && next?.word.text === 'to' && phrase.sentence.tokens[to + 1]?.phrase)
    return -4;
  if (isVenue(phrase, words) || isCutShort(words, next)) return -2;
  return words.some(isSpecific) ? -0.4 * Math.max(0, words.length - LONG_TITLE_TOKENS) : -1.2;
}
