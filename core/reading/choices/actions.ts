import { type Anchor, textOf } from '../candidates/anchors';
import type { Clues } from '../learned/clues';
import { type Block, isListed } from '../page/outline';
import type { Token } from '../page/tokens';
import { pattern } from '../text/patterns';
import { ACTION_MARK } from '../words/labels';

/** The words before a clause's verb that make it a thing to do, by how they do so. A name is written as X. */
const LEADS = Object.entries({
  order: pattern`^(?:and |then |also |so )*$`,
  request: pattern`\b(?:please|pls|kindly|(?:can|could|would|will) (?:you|u|someone|anyone)|(?:need|like|ask|want) you to)\b`,
  assigned: pattern`(?:\bX|\ball|everyone|person)(?: is| are)? to $|\b(?:agree[ds]|volunteer(?:ed|s)|offered|tasked|asked|directed|undertook) to $`,
  promised: pattern`\b(?:X|he|she|they) (?:will|shall|(?:is|are) going to) $`,
  owned: pattern`\b(?:X|all)\W+$`,
  needed: pattern`\b(?:needs? to|ha(?:ve|s) to|must|should|gotta|remember to|forget to) $`,
  own: pattern`\b(?:i|we)(?:'ll| will| can| plan to|'m going to|'re going to) $`,
});
const FINISHED = pattern`(?:^|[-:(] ?)(?:done|completed?|closed|dropped|resolved|sent|ordered)\b|@(?:done|cancelled)|\balready\b`;
const MAX_LEAD_TOKENS = 12;

const isName = ({ isCapital, word }: Token): boolean => (isCapital && word.isOpen) || word.tag === 'unknown';

const OPENS_AN_OBJECT = /^(?:the|an?|it|them|him|her|their|our|all|if|whether|how|on|out|up|into|about)$/;

function isPlainVerb({ use, word }: Token, at: number, tokens: Token[]): boolean {
  const [before, after] = [tokens[at - 1]?.word, tokens[at + 1]?.word];
  const isFree = !before || before.tag === 'adverb' || (!before.isOpen && before.tag !== 'determiner');
  return use === 'verb' || (isFree && (word.isTaskVerb || (word.canBeVerb && OPENS_AN_OBJECT.test(after?.text ?? ''))));
}

const HEADS_ACTIONS = pattern`^[\W\d]*(?:(?:new|open|summary of) )?(?:action(?:s| items?| points?)|next steps|to[ -]?do'?s?|follow[ -]?ups|tasks)\b.{0,16}$`;

/** An entry of the list under "Action items" or the like, that isn't marked as done. */
export function isListedAction(block: Block): boolean {
  const head = block.parent ?? block.heading;
  if (!head || (!isListed(block) && block.paragraph !== head.paragraph)) return false;
  return (
    HEADS_ACTIONS.test(head.sentences[0]?.wording.text ?? '') &&
    !/last|previous|old/i.test(head.sentences[0]?.wording.text ?? '') &&
    !block.sentences.some(({ wording }) => FINISHED.test(wording.text))
  );
}

/** Whether a clause gives someone something to do. */
export function addAction(clues: Clues, { sentence, clause }: Anchor, textMarksActions: boolean): void {
  const tokens = sentence.tokens.slice(clause.from, Math.min(clause.to, clause.from + MAX_LEAD_TOKENS));
  const verb = tokens.findIndex(isPlainVerb);
  const lead = tokens
    .slice(0, verb)
    .map((token) => `${isName(token) ? 'X' : token.word.text} `)
    .join('')
    .replace(/^\W+/, '');
  const kind = verb < 0 ? undefined : LEADS.find(([, words]) => words.test(lead))?.[0];
  const isMarked = ACTION_MARK.test(sentence.wording.text) || (isListedAction(sentence.block) && 'listed');
  const isProse = sentence.block.role === 'text' && sentence.block.shape === 'prose';
  clues
    .add('action', kind, isProse)
    .add('action verb', kind, tokens[verb]?.word.isTaskVerb)
    .add('marked', isMarked, textMarksActions, kind !== undefined);
  if (kind) clues.add('to do', tokens[verb]?.word.stem).add('to do with', tokens[verb + 1]?.form);
  if (FINISHED.test(textOf(sentence, { from: clause.from, to: sentence.tokens.length }))) clues.add('finished');
}
