// What a text's layout says of its titles, in log-odds. It holds more firmly in real texts than the corpus can teach.
import type { Anchor, Survey } from '../candidates/anchors';
import type { Block } from '../page/outline';
import type { Phrase } from './candidate';
import { labelOf } from './title-standing';

export function lineEvidence(block: Block, { sentence: { block: own } }: Anchor): number {
  if (own.listing && block.listing === own.listing) return block.record === own.record ? 1.5 : -2;
  return labelOf(block) === 'name' ? 2 : 0;
}

/** A stay is named after its hotel, and a delivery after its parcel. */
export function nameEvidence({ sentence, from, to }: Phrase, { role }: Anchor, { topic }: Survey): number {
  if (role !== 'stay' && topic !== 'delivery') return 0;
  const words = sentence.tokens.slice(from, to);
  if (words[0]?.word.cue === 'button') return -3;
  if (role === 'stay') return 2 * Number(words.some(({ word, isCapital }) => isCapital && word.topic === 'lodging'));
  return 3 * Number(words.some(({ word }) => /^(?:parcel|package|delivery|order)$/.test(word.text)));
}
