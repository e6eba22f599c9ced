import type { Anchor, Survey } from '../candidates/anchors';
import { type Clues, roughly, type Value } from '../learned/clues';
import { type Block, openingTokens, type Sentence } from '../page/outline';
import type { Token } from '../page/tokens';

/** Short texts and chats follow other habits than letters do, so their clues have weights of their own too. */
export function settingOf({ genre }: Survey): string | undefined {
  return genre === 'typed' || genre === 'brief' || genre === 'chat' ? genre : undefined;
}

/** A clue for each word in a stretch. */
export function addWords(clues: Clues, name: string, tokens: Token[], from = 0, to = 8, within?: Value): void {
  for (let index = Math.max(0, from); index < Math.min(to, tokens.length); index++)
    clues.add(name, tokens[index]?.word.stem, within);
}

/** Returns a function that describes the words on each side of an anchor, under names that begin with `whose`. */
export function neighbourClues(whose: string): (clues: Clues, anchor: Anchor) => void {
  const names = ['before', 'after', 'around', 'shortly before', 'shortly after', 'line'];
  const [before = '', after = '', around = '', earlier = '', later = '', line = ''] = names.map(
    (name) => `${whose} ${name}`,
  );
  return (clues, { sentence: { tokens, block }, at, kind, phrase, role }) => {
    const next = phrase ? at + 1 : at;
    const [left, right] = [tokens[at - 1], tokens[next]];
    clues.add(before, left?.word.id, kind).add(after, right?.word.id).add(around, left?.form, right?.form);
    clues
      .add(before, tokens[at - 2]?.word.stem, left?.word.id, 1)
      .add(before, tokens[at - 2]?.word.sense, left?.form, 2);
    clues.add(after, right?.form, tokens[next + 1]?.form, 1);
    addWords(clues, earlier, tokens, at - 5, at);
    addWords(clues, later, tokens, next, next + 3);
    addWords(clues, line, block.label, 0, 4, 'label');
    for (let index = Math.max(0, at - 6); index < next + 4; index++) {
      const cue = tokens[index]?.word.cue;
      if (cue) clues.add(around, cue, index < at, Math.abs(index - at) < 4);
    }
    clues
      .add(line, block.role, block.shape, kind)
      .add(line, standingOf(block))
      .add(line, role, kind)
      .add(line, block.diary !== undefined, kind);
  };
}

export const standingOf = ({ message, isSignature }: Block): string =>
  message.quoted ? 'quoted' : isSignature ? 'signature' : 'body';

/** The smallest part of the text that holds both sentences. */
export function nearness(left: Sentence, right: Sentence): string {
  const [first, second] = [left.block, right.block];
  if (first === second) return left === right ? 'sentence' : 'block';
  if (first.message !== second.message) return 'text';
  if (first.parent === second) return 'parent';
  if (first.heading === second) return 'heading';
  if (second.heading === first || second.parent === first) return 'under';
  if (first.paragraph === second.paragraph) return 'paragraph';
  return first.heading === second.heading ? 'section' : 'message';
}

export const distance = (from: Sentence, to: Sentence): number => roughly(to.index - from.index);

/** How many telling words of one stretch are in another. */
export function sharedWords(tokens: Token[], others: Token[], from = 0, to = tokens.length): number {
  let count = 0;
  for (let index = from; index < to; index++) {
    const word = tokens[index]?.word;
    if (word?.isTelling && others.some((other) => other.word.stem === word.stem)) count += word.isEvent ? 2 : 1;
  }
  return count;
}

export function addPlaceInText(clues: Clues, { sentence, kind }: Anchor, { blocks, sentences, genre }: Survey): void {
  const { block } = sentence;
  const [above, below] = [blocks[block.index - 1], blocks[block.index + 1]];
  clues.add('genre', genre, kind).add('genre and line', genre, block.role, block.shape);
  clues.add('above', above?.shape, block.shape, above?.paragraph === block.paragraph);
  clues.add('below', below?.shape, block.shape, below?.paragraph === block.paragraph);
  clues.add('roles', above?.role, block.role, below?.role).add('from top', roughly(block.index), block.shape);
  clues.addLevel('sentences', sentences.length, [2, 3, 5, 8, 14, 25, 45], kind);
  clues.add('opens block', block.sentences[0] === sentence, block.role, roughly(block.sentences.length));
  clues.add('has list', below?.parent === block, block.role);
  addWords(clues, 'heading word', openingTokens(block.heading), 0, 6);
  const intro = block.parent?.sentences.at(-1)?.tokens ?? [];
  addWords(clues, 'parent word', intro, intro.length - 7, intro.length);
  if (block.shape !== 'prose' && above && above.shape !== 'prose')
    addWords(clues, 'word above', openingTokens(above), 0, 4);
}
