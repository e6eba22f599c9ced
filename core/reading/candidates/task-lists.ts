import { type Block, isListed, openingTokens } from '../page/outline';
import { pattern } from '../text/patterns';

/** Lines that stand side by side under one heading. */
export interface List {
  entries: Block[];
  /** What its heading says that they are. */
  of: keyof typeof HEADINGS | undefined;
}

const HEADINGS = {
  past: pattern`^(?:\S+ ){0,3}(?:(?:last|previous|prior|old) (?:week|meeting|action)|done|completed|taken|i did|accomplish\w+)\b(?<!get done)`,
  actions: pattern`^[\W\d]*(?:[\w-]+ ){0,3}(?:action(?:s| items?| points?| list)|next steps?|to[ -]?do'?s?(?: list)?|follow[ -]?ups|tasks|assignments)\b(?: (?:for|from|arising|before|this|\()[^.]{0,40})?\W*$`,
  plans: pattern`\b(?:goals|errands|chores|jobs|priorities|to[ -]?do|get done|(?:'ll|will) do|my (?:list|plans?)|plans? for)\b`,
  talk: pattern`^[\W\d]*(?:\w+ )?(?:agenda|topics|attend\w+|present|regrets|apologies|decisions?|discussion|summary)\b`,
};

function kindOf(head: Block | undefined): List['of'] {
  const words = head?.sentences.at(-1)?.wording.text ?? '';
  const introduces = head?.shape !== 'prose' || /(?:\.\.|[:…-])$/.test(words);
  const kinds = Object.keys(HEADINGS) as (keyof typeof HEADINGS)[];
  return introduces ? kinds.find((kind) => HEADINGS[kind].test(words)) : undefined;
}

/** The "Jake:" over one person's share of the actions. */
function namesAnOwner(head: Block | undefined): boolean {
  const tokens = openingTokens(head);
  return (
    tokens.length < 5 && !kindOf(head) && tokens.every(({ word }) => word.tag !== 'noun' || !word.text.endsWith('s'))
  );
}

function isBeside(block: Block, other: Block): boolean {
  if (block.diary && block.diary === other.diary && !isListed(block)) return true;
  if (isListed(block))
    return (
      isListed(other) &&
      block.indent === other.indent &&
      (openingTokens(other).length > 3 || kindOf(other) !== 'actions')
    );
  return block.role === other.role && block.paragraph === other.paragraph && !kindOf(other) && other !== block.parent;
}

/** The list that each line is in. */
export function listsIn(blocks: Block[]): Map<Block, List> {
  const lists = new Map<Block, List>();
  let section: List['of'];
  for (const block of blocks) {
    let above = blocks[block.index - 1];
    while (above && isListed(above) && above.indent > block.indent) above = above.parent;
    let list = above && isBeside(block, above) ? lists.get(above) : undefined;
    if (!list) {
      const isOwnersShare = section === 'actions' && isListed(block) && namesAnOwner(above);
      list = { entries: [], of: isOwnersShare ? section : kindOf(above) };
      if (above && isOwnersShare) lists.set(above, { entries: [above], of: undefined });
      if (!isListed(above) || list.of) section = list.of;
    }
    list.entries.push(block);
    lists.set(block, list);
  }
  return lists;
}
