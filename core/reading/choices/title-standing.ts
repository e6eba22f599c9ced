import type { Survey } from '../candidates/anchors';
import type { Clues } from '../learned/clues';
import { type Block, type Sentence } from '../page/outline';
import { countIn, isTelling, type Token } from '../page/tokens';
import { mix } from '../text/hash';
import { wordSet } from '../text/patterns';
import { standingOf } from './surroundings';
import type { TitleRange } from './title-clues';

const pairOf = (first = 0, second = 0): number => mix(first, second >>> 1) >>> 2;

const LABELS_A_NAME = wordSet`
  what event title topic subject service activity class course session film movie show appointment reason treatment`;
const LABELS_A_PLACE = wordSet`where location venue address place room`;

export function labelOf({ label }: Block): string | undefined {
  if (label.length === 0) return undefined;
  const last = label.findLast(({ word }) => word.text !== 'name' && word.text !== 'type')?.word.text ?? '';
  return LABELS_A_NAME.has(last) ? 'name' : LABELS_A_PLACE.has(last) ? 'place' : 'other';
}

/** How often each word, and each pair of words, is in the text. */
function repeatsIn(sentences: Sentence[]): Map<number, number> {
  const counts = new Map<number, number>();
  const count = (key: number): unknown => counts.set(key, (counts.get(key) ?? 0) + 1);
  for (const { tokens } of sentences) {
    tokens.forEach(({ word }, index) => {
      const next = tokens[index + 1]?.word;
      if (word.isTelling) count(word.stem);
      if (word.isOpen && next?.isOpen) count(pairOf(word.stem, next.stem));
    });
  }
  return counts;
}

/** The words that name a sender, or someone greeted, addressed or signing. */
function peopleIn(sentences: Sentence[]): Set<string> {
  const people = new Set<string>();
  for (const { tokens, block } of sentences) {
    for (const name of block.message.sender?.toLowerCase().split(/,? /) ?? []) people.add(name);
    tokens.forEach(({ word, isCapital }, index) => {
      const isAddressed = /^(?:hi|hello|hey|dear|@|mr|mrs|ms)$/.test(tokens[index - 1]?.word.text ?? '');
      if ((isAddressed || (block.isSignature && tokens.length < 3)) && isCapital && word.tag === 'unknown')
        people.add(word.text);
    });
  }
  return people;
}

/** Whether a sentence stands where titles do. */
export function addLineStanding(clues: Clues, { block }: Sentence, { blocks, genre }: Survey): Clues {
  const [opens, closes] = [-1, 1].map((step) => blocks[block.index + step]?.paragraph !== block.paragraph);
  clues.add('line', block.role, block.shape, genre).add('standing', standingOf(block));
  return clues.add('opens paragraph', opens, closes, block.shape);
}

/** Returns a function that describes how a phrase fills its line, and how the rest of the text echoes it. */
export function phraseStanding({ sentences }: Survey): (clues: Clues, sentence: Sentence, phrase: TitleRange) => Clues {
  const [repeats, people] = [repeatsIn(sentences), peopleIn(sentences)];
  const isPerson = ({ word }: Token): boolean => people.has(word.text);
  const isRepeated = ({ word }: Token): boolean => word.isTelling && (repeats.get(word.stem) ?? 0) > 1;
  const timesOf = (tokens: Token[], left: number): number =>
    Math.min(repeats.get(pairOf(tokens[left]?.word.stem, tokens[left + 1]?.word.stem)) ?? 0, 3);

  return (clues, { tokens, block }, { from, to }) => {
    const valueFrom = tokens[block.label.length]?.word.text === ':' ? block.label.length : 0;
    const opens = from < valueFrom ? 'label' : countIn(tokens, valueFrom, from, isTelling) === 0;
    const closes = countIn(tokens, to, tokens.length, isTelling) === 0;
    const persons = countIn(tokens, from, to, isPerson);
    clues.add('fills', opens, closes, block.shape).add('fills role', opens, closes, block.role);
    clues.add('pairs repeat', to - from > 1 && timesOf(tokens, from), to - from > 1 && timesOf(tokens, to - 2));
    clues.add('cuts a pair', from > 0 && timesOf(tokens, from - 1), timesOf(tokens, to - 1));
    clues.add('labelled', labelOf(block), opens).add('names someone', Math.min(persons, 2), to - from < 3);
    const [telling, repeated] = [countIn(tokens, from, to, isTelling), countIn(tokens, from, to, isRepeated)];
    clues.add('words repeat', Math.min(repeated, 3), Math.min(telling - repeated, 3), block.shape === 'prose');
    return clues;
  };
}
