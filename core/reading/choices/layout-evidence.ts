// What a text's layout says of its titles, in log-odds. It holds more firmly in real texts than the corpus can teach.
import type { Anchor, Survey } from '../candidates/anchors';
import { type Block, namesSomething, openingText } from '../page/outline';
import { pattern } from '../text/patterns';
import { PLACE_WORDS } from '../words/places';
import type { Phrase } from './candidate';
import { labelOf } from './title-standing';

const LONG_TITLE_TOKENS = 7;
/** A button, or a note that nothing is on. */
const NAMES_NOTHING = pattern`^(?:(?:book|buy|get|order|register|read|learn|find out|view|add to|sign up)(?: \w+)? (?:tickets?|now|here|more|online|calendar|details)\W*$|no \w+ in\b)`;

export function lineEvidence(block: Block, { sentence: { block: own } }: Anchor, { genre }: Survey): number {
  if (block !== own && NAMES_NOTHING.test(openingText(block))) return -3;
  if (own.listing && block.listing === own.listing) return block.record === own.record ? 1.5 : -2;
  if (labelOf(block) === 'name') return 2;
  if (genre === 'typed' || genre === 'chat' || block === own) return 0;
  if (block.index === 0) return block.shape !== 'prose' || block.role === 'subject' ? 1.3 : 0;
  return block === own.heading && block.shape === 'name' ? 0.8 : 0;
}

/** A stay is named after its hotel, and a delivery after its parcel. Nothing else is named after its venue, or by vague words alone. */
export function nameEvidence({ sentence: { tokens }, from, to }: Phrase, { role }: Anchor, { topic }: Survey): number {
  const words = tokens.slice(from, to);
  if (role === 'stay' || topic === 'delivery') {
    if (words[0]?.word.cue === 'button') return -3;
    if (role === 'stay') return 2 * Number(words.some(({ word, isCapital }) => isCapital && word.topic === 'lodging'));
    return 3 * Number(words.some(({ word }) => /^(?:parcel|package|delivery|order)$/.test(word.text)));
  }
  const lead = tokens[tokens[from - 1]?.word.text === 'the' ? from - 2 : from - 1]?.word.text;
  const isVenue = (lead === 'at' || lead === 'in' || lead === '@') && words[0]?.isCapital;
  if (isVenue && !words.some(({ word }) => word.isEvent && !PLACE_WORDS.has(word.text))) return -2;
  const isVague = !words.some((token) => namesSomething(token) && token.use !== 'verb');
  return isVague ? -1.2 : -0.4 * Math.max(0, words.length - LONG_TITLE_TOKENS);
}
