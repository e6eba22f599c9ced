import { type Anchor, type Survey, textOf } from '../candidates/anchors';
import type { Clues } from '../learned/clues';
import { type Block, isListed, openingTokens } from '../page/outline';
import type { Range, Token } from '../page/tokens';
import { pattern } from '../text/patterns';
import { ACTION_MARK } from '../words/labels';

/** The words before a verb that make it a thing to do, by how they do so. A name is written as X. */
const LEADS = Object.entries({
  order: pattern`^\W*(?:and |then |also |so )*$`,
  request: pattern`\b(?:please|pls|kindly|(?:can|could|would|will) (?:you|u|someone|anyone)|(?:need|like|ask|want) you to)\b`,
  assigned: pattern`(?:\bX|\ball|every\w+|person|\))(?: is| are)? to $|\b(?:agree[ds]|volunteer(?:ed|s)|offered|tasked|asked|directed|undertook)(?: X)* to $`,
  promised: pattern`\b(?:X|he|she|they)(?:'ll| will| would| shall| (?:is|are) going to) (?:also |\w+ly )?$`,
  owned: pattern`^\W*(?:(?:X|all|everyone|and)\W+)+$|: $`,
  needed: pattern`\b(?:needs? to|ha(?:ve|s) to|must|should|gotta|remember to|forget to) $`,
  own: pattern`\b(?:i|we)(?:'ll| will| can| plan to|'m going to|'re going to) $`,
});
const FINISHED = pattern`(?:^|[-:(] ?)(?:done|completed|complete\W*$|closed|dropped|resolved|sent|ordered|none|n/?a)\b|@(?:done|cancelled)|\balready\b`;
const MAX_LEAD_TOKENS = 7;
const MAX_TOKENS = 30;
const ENTRIES_COMPARED = 12;

const isName = ({ isCapital, word }: Token): boolean =>
  word.tag === 'unknown' || (isCapital && word.isTelling && word.text !== 'please');

const OPENS_AN_OBJECT = /^(?:the|an?|it|them|him|her|their|our|my|all|if|whether|how|what|on|out|up|into|about)$/;

function isPlainVerb({ use, word }: Token, before?: Token, after?: Token): boolean {
  const isFree = !before || before.word.tag === 'adverb' || (!before.word.isOpen && before.word.tag !== 'determiner');
  const takesAnObject = word.canBeVerb && OPENS_AN_OBJECT.test(after?.word.text ?? '');
  return word.isTelling && (use === 'verb' || (isFree && (word.isTaskVerb || takesAnObject)));
}

export interface Action {
  at: number;
  kind: string;
}

/** The first verb in a clause that gives someone something to do, and how it does. */
export function actionIn(tokens: Token[], { from, to }: Range): Action | undefined {
  for (let at = from; at < Math.min(to, from + MAX_TOKENS); at++) {
    const token = tokens[at];
    if (!token || !isPlainVerb(token, at > from ? tokens[at - 1] : undefined, tokens[at + 1])) continue;
    const lead = tokens
      .slice(Math.max(from, at - MAX_LEAD_TOKENS), at)
      .reduce((words, one) => `${words}${isName(one) ? 'X' : one.word.text} `, '');
    const kind = LEADS.find(([, words]) => words.test(lead))?.[0];
    if (kind) return { at, kind };
  }
  return undefined;
}

/** An empty checkbox, or an entry under "Action items" or the like that isn't marked as done. */
export function isListedTask(block: Block, { lists }: Survey): boolean {
  const { of, entries = [] } = lists.get(block) ?? {};
  const isEntry = of === 'actions' && (isListed(block) || entries.length > 1) && block.shape !== 'label';
  return block.role === 'box' || (isEntry && !block.sentences.some(({ wording }) => FINISHED.test(wording.text)));
}

/** What a line's list is of, and how many of its other entries open with an order. */
export function addList(clues: Clues, { sentence: { block }, sentence, clause }: Anchor, { lists }: Survey): void {
  const { entries = [], of } = lists.get(block) ?? {};
  const opensEntry = block.sentences[0] === sentence && clause.from === 0;
  const others = entries.slice(0, ENTRIES_COMPARED).filter((entry) => entry !== block);
  const orders = others.map(openingTokens).filter(([verb, after]) => verb && isPlainVerb(verb, undefined, after));
  clues.add('list of', of, opensEntry).add('list with', of, block.role, opensEntry);
  if (others.length > 1) clues.addLevel('orders', orders.length / others.length, [0, 0.2, 0.4, 0.6, 0.8], opensEntry);
}

/** Whether a clause gives someone something to do. */
export function addAction(clues: Clues, { sentence, clause }: Anchor, { marksActions, lists }: Survey): void {
  const { tokens, block, wording } = sentence;
  const { at = -1, kind } = actionIn(tokens, clause) ?? {};
  const isMarked = ACTION_MARK.test(wording.text) || lists.get(block)?.of;
  clues
    .add('action', kind)
    .add('action in', kind, block.role === 'text' && block.shape === 'prose', clause.from === 0)
    .add('action verb', kind, tokens[at]?.word.isTaskVerb)
    .add('marked', isMarked, marksActions, kind !== undefined);
  if (kind) clues.add('to do', tokens[at]?.word.stem);
  if (FINISHED.test(textOf(sentence, { from: clause.from, to: tokens.length }))) clues.add('finished');
}
